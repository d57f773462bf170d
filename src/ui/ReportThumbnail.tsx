import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Artwork } from './Artwork';
import { radii, sizes } from './theme';

/** The sunrise of the dawn sky, cropped to an icon tile. */
export function ReportThumbnail(): ReactNode {
  return (
    <View style={styles.tile}>
      <Artwork name="sky-dawn" fit="cover" style={styles.sky} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.field,
    overflow: 'hidden',
  },
  sky: { position: 'absolute', width: 118, height: 138, left: -37, top: -68 },
});
