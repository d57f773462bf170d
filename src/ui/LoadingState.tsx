import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { colors, spacing } from './theme';

export function LoadingState({ label }: { label: string }): ReactNode {
  return (
    <View accessible role="progressbar" aria-label={label} aria-busy style={styles.container}>
      <ActivityIndicator aria-hidden color={colors.secondary} />
      <Text variant="secondary" align="center">
        {label}…
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm, padding: spacing.xxl },
});
