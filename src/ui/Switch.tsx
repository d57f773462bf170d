import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { interpolateColor, useAnimatedStyle } from 'react-native-reanimated';

import { useTransitionValue } from './animation';
import { playHaptic } from './haptics';
import { colors, motion, radii, sizes } from './theme';
import { Touchable } from './Touchable';

const TRACK_WIDTH = 51;
const TRACK_PADDING = 2;
const THUMB_SIZE = 27;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

interface SwitchProps {
  /** Spoken by VoiceOver. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => unknown;
  disabled?: boolean;
}

export function Switch({ label, value, onChange, disabled }: SwitchProps): ReactNode {
  const progress = useTransitionValue(value ? 1 : 0, motion.selectionMs);
  const trackStyle = useAnimatedStyle(() => ({
    backgroundColor: interpolateColor(progress.get(), [0, 1], [colors.track, colors.switchOn]),
  }));
  const thumbStyle = useAnimatedStyle(() => ({
    backgroundColor: interpolateColor(progress.get(), [0, 1], [colors.tertiary, colors.thumb]),
    transform: [{ translateX: progress.get() * THUMB_TRAVEL }],
  }));

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => {
        playHaptic('selection');
        return onChange(!value);
      }}
      style={styles.target}
    >
      <Animated.View style={[styles.track, trackStyle]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </Animated.View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { width: TRACK_WIDTH, height: sizes.touchTarget, justifyContent: 'center' },
  track: { padding: TRACK_PADDING, borderRadius: radii.capsule },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radii.capsule },
});
