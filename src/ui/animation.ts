import { useEffect } from 'react';
import { Easing, type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';

import { motion } from './theme';

const EASING = Easing.bezier(...motion.easingCurve);

/** With Reduce Motion, Reanimated jumps to `targetValue`. */
export function animateTo(targetValue: number, durationMs: number): number {
  return withTiming(targetValue, { duration: durationMs, easing: EASING });
}

/** Returns a value that starts at `initialValue` and follows `targetValue`. */
export function useTransitionValue(
  targetValue: number,
  durationMs: number,
  initialValue = targetValue,
): SharedValue<number> {
  const value = useSharedValue(initialValue);
  useEffect(() => value.set(animateTo(targetValue, durationMs)), [value, targetValue, durationMs]);
  return value;
}
