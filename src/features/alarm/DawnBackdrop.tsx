import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useTransitionValue } from '../../ui/animation';
import { Artwork } from '../../ui/Artwork';
import { colors, gradients, motion } from '../../ui/theme';

interface DawnBackdropProps {
  isVisible: boolean;
  /** The height of the plain ground below the landscape. */
  groundHeight: number;
}

/** Fades in from the black screen behind it. */
export function DawnBackdrop({ isVisible, groundHeight }: DawnBackdropProps): ReactNode {
  const opacity = useTransitionValue(isVisible ? 1 : 0, motion.ringingMs, 0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, fadeStyle]}>
      <LinearGradient colors={gradients.ringing} style={styles.sky} />
      <Artwork name="sky-dawn" />
      <View style={{ height: groundHeight }} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  backdrop: { justifyContent: 'flex-end', overflow: 'hidden', backgroundColor: colors.background },
  // The overlap hides the seam at a fractional artwork height.
  sky: { flex: 1, marginBottom: -1 },
});
