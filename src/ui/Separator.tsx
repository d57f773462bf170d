import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { colors } from './theme';

export function Separator({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  return <View style={[styles.separator, style]} />;
}

const styles = StyleSheet.create({ separator: { height: 1, backgroundColor: colors.separator } });
