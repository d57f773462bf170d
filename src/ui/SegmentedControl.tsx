import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useTransitionValue } from './animation';
import { playHaptic } from './haptics';
import { Text } from './Text';
import { colors, motion, radii, sizes, spacing } from './theme';
import { Touchable } from './Touchable';

/** Six segments must fit one line of the narrowest phone. */
const MAX_FONT_SCALE = 1.5;

interface Segment<Value> {
  value: Value;
  label: string;
  /** Spoken in place of an abbreviated `label`. */
  accessibilityLabel?: string;
}

interface SegmentedControlProps<Value> {
  /** Names the group for VoiceOver. */
  label: string;
  options: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => unknown;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>): ReactNode {
  const selectedIndex = options.findIndex((option) => option.value === value);
  const widthPercent = 100 / options.length;
  const leftPercent = useTransitionValue(selectedIndex * widthPercent, motion.selectionMs);
  const positionStyle = useAnimatedStyle(() => ({
    left: `${leftPercent.get()}%`,
    width: `${widthPercent}%`,
  }));

  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {selectedIndex !== -1 && (
        <Animated.View style={[styles.indicatorSlot, positionStyle]}>
          <View style={styles.indicator} />
        </Animated.View>
      )}
      {options.map((option, index) => (
        <Touchable
          key={option.label}
          role="radio"
          aria-label={option.accessibilityLabel ?? option.label}
          aria-checked={index === selectedIndex}
          onPress={() => {
            playHaptic('selection');
            return onChange(option.value);
          }}
          style={styles.segment}
        >
          <Text
            variant="label"
            align="center"
            color={index === selectedIndex ? colors.primary : colors.secondary}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {option.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radii.capsule, backgroundColor: colors.fill },
  indicatorSlot: { position: 'absolute', top: 0, bottom: 0, padding: 3 },
  indicator: { flex: 1, borderRadius: radii.capsule, backgroundColor: colors.segmentSelected },
  segment: {
    flex: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    padding: spacing.xxs,
  },
});
