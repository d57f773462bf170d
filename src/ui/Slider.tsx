import NativeSlider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { colors, sizes } from './theme';

const THUMB_SIZE = 26;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface SliderProps {
  /** Spoken by VoiceOver, followed by `valueText`. */
  label: string;
  valueText: string;
  value: number;
  min: number;
  max: number;
  step: number;
  onChange: (value: number) => void;
  /** Called once with the final value of a drag. */
  onComplete?: (value: number) => void;
  style?: StyleProp<ViewStyle>;
}

export function Slider({
  label,
  valueText,
  value,
  min,
  max,
  step,
  onChange,
  onComplete,
  style,
}: SliderProps): ReactNode {
  const adjustValue = (delta: number): void => {
    const nextValue = Math.min(max, Math.max(min, value + delta));
    onChange(nextValue);
    onComplete?.(nextValue);
  };

  // The wrapper is the accessibility element, because the native slider speaks only a percentage.
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={valueText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        adjustValue(nativeEvent.actionName === 'increment' ? step : -step)
      }
      style={style}
    >
      <View aria-hidden>
        <NativeSlider
          value={value}
          minimumValue={min}
          maximumValue={max}
          step={step}
          onValueChange={onChange}
          onSlidingComplete={onComplete}
          tapToSeek
          minimumTrackTintColor={colors.selected}
          maximumTrackTintColor={colors.track}
          thumbTintColor={colors.thumb}
          thumbSize={THUMB_SIZE}
          style={styles.slider}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ slider: { height: sizes.touchTarget } });
