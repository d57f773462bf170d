import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Artwork } from './Artwork';
import type { ArtworkName } from './artwork-images';
import { Text } from './Text';
import { spacing } from './theme';

interface EmptyStateProps {
  artwork: ArtworkName;
  title: string;
  message: string;
  /** For a state that is the whole screen. */
  isLarge?: boolean;
  /** The buttons that say what to do next. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function EmptyState({
  artwork,
  title,
  message,
  isLarge = false,
  children,
  style,
}: EmptyStateProps): ReactNode {
  return (
    <View style={[styles.container, style]}>
      <View style={[styles.artwork, { maxWidth: isLarge ? 353 : 280 }]}>
        <Artwork name={artwork} />
      </View>
      <Text variant={isLarge ? 'displaySmall' : 'summaryTitle'} role="heading" align="center">
        {title}
      </Text>
      <Text variant={isLarge ? 'body' : 'secondary'} align="center" style={styles.message}>
        {message}
      </Text>
      {children && (
        <View style={[styles.actions, { minWidth: isLarge ? 288 : 224 }]}>{children}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingBottom: spacing.md,
  },
  artwork: { width: '100%', marginBottom: spacing.xs },
  message: { maxWidth: 344 },
  actions: { maxWidth: '100%', gap: spacing.xs, marginTop: spacing.md },
});
