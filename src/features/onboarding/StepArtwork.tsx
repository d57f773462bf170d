import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Artwork } from '../../ui/Artwork';
import type { ArtworkName } from '../../ui/artwork-images';
import { layout, sizes, spacing } from '../../ui/theme';

/** Reaches up beside the Back button, and shrinks when a step shows a card. */
export function StepArtwork({ name }: { name: ArtworkName }): ReactNode {
  return <Artwork name={name} fit="contain" style={styles.artwork} />;
}

const styles = StyleSheet.create({
  artwork: {
    flexGrow: 1,
    minHeight: 120,
    marginTop: -sizes.touchTarget,
    marginBottom: spacing.xs,
    marginHorizontal: -layout.screenMargin,
  },
});
