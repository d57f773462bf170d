import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useTransitionValue } from './animation';
import { colors, motion, radii } from './theme';

interface ProgressBarProps {
  /** Spoken by VoiceOver. */
  label: string;
  /** 0 to 1. */
  progress: number;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({ label, progress, style }: ProgressBarProps): ReactNode {
  const percent = Math.round(progress * 100);
  const widthPercent = useTransitionValue(percent, motion.selectionMs);
  const fillStyle = useAnimatedStyle(() => ({ width: `${widthPercent.get()}%` }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <Animated.View style={[styles.fill, fillStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radii.capsule, backgroundColor: colors.track, overflow: 'hidden' },
  fill: { height: 6, borderRadius: radii.capsule, backgroundColor: colors.selected },
});
