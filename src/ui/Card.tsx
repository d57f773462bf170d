import { createContext, type ReactNode, use } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, layout, radii, shadows } from './theme';

/** A sheet provides a lighter color, so that its cards stand out from it. */
export const CardColorContext = createContext(colors.card);

export function Card({ style, ...props }: ViewProps): ReactNode {
  const backgroundColor = use(CardColorContext);
  return <View style={[styles.card, { backgroundColor }, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: { padding: layout.cardPadding, borderRadius: radii.card, boxShadow: shadows.topHighlight },
});
