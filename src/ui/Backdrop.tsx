import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Artwork } from './Artwork';
import { gradients, skyTopColors } from './theme';
import { useScreenInsets } from './use-screen-insets';

const GRADIENT_HEIGHT = 280;
const OVERSCROLL_HEIGHT = 1000;
/** The toolbar position for which the skies are drawn. */
const REFERENCE_TOOLBAR_TOP = 60;

export type BackdropName = 'gradient' | keyof typeof skyTopColors;

interface BackdropProps {
  name: BackdropName;
  /** Moves a sky vertically, in points. */
  offset?: number;
}

/** The gradient or sky behind the top of a screen's content. */
export function Backdrop({ name, offset = 0 }: BackdropProps): ReactNode {
  const insets = useScreenInsets();
  const isGradient = name === 'gradient';
  const top = offset + Math.min(0, insets.top - REFERENCE_TOOLBAR_TOP);
  const topColor = isGradient ? gradients.header[0] : skyTopColors[name];
  return (
    <View style={[styles.backdrop, { top }]}>
      <View style={[styles.overscroll, { backgroundColor: topColor }]} />
      {isGradient ? (
        <LinearGradient colors={gradients.header} style={{ height: GRADIENT_HEIGHT }} />
      ) : (
        <Artwork name={name} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  overscroll: { height: OVERSCROLL_HEIGHT, marginTop: -OVERSCROLL_HEIGHT },
});
