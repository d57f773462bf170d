import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { SECOND_MS } from '../../domain/time/duration';
import type { Timestamp } from '../../domain/time/timestamp';
import { useServices } from '../../state/use-services';
import { Backdrop } from '../../ui/Backdrop';
import { colors, motion } from '../../ui/theme';

/** A sleeper who returns to the screen later in the night must not see the bright sky again. */
const MAX_NIGHT_AGE_MS = 3 * SECOND_MS;

/** Fades from Tonight's dusk, through the night sky, to the black screen beneath it. */
export function StartTransition({ nightStartAt }: { nightStartAt: Timestamp }): ReactNode {
  const { clock } = useServices();
  const [hasJustStarted] = useState(() => clock.now() - nightStartAt < MAX_NIGHT_AGE_MS);
  const progress = useSharedValue(0);
  const nightSkyStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.5], [0, 1], 'clamp'),
  }));
  const overlayStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0.5, 1], [1, 0], 'clamp'),
  }));

  useEffect(() => progress.set(withTiming(1, { duration: motion.startNightMs })), [progress]);

  if (!hasJustStarted) return null;
  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay, overlayStyle]}>
      <Backdrop name="sky-dusk" />
      <Animated.View style={[StyleSheet.absoluteFill, nightSkyStyle]}>
        <Backdrop name="sky-night" />
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  overlay: { backgroundColor: colors.background, pointerEvents: 'none' },
});
