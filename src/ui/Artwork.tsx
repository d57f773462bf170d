import type { ReactNode } from 'react';
import { Image, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { ARTWORK_IMAGES, type ArtworkName } from './artwork-images';

interface ArtworkProps {
  name: ArtworkName;
  /** Fits the image to the box that `style` gives. Without it, the height follows the width. */
  fit?: 'cover' | 'contain';
  style?: StyleProp<ViewStyle>;
}

export function Artwork({ name, fit, style }: ArtworkProps): ReactNode {
  const { source, width, height } = ARTWORK_IMAGES[name];
  return (
    <View
      aria-hidden
      style={[styles.box, !fit && { width: '100%', aspectRatio: width / height }, style]}
    >
      <Image
        source={source}
        resizeMode={fit}
        accessibilityIgnoresInvertColors
        style={styles.image}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { overflow: 'hidden', pointerEvents: 'none' },
  image: { position: 'absolute', width: '100%', height: '100%' },
});
