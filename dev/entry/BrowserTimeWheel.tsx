import { type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { MINUTES_PER_DAY } from '../../src/domain/time/duration';
import type { TimeWheelProps } from '../../src/platform/native-controls';
import { Text } from '../../src/ui/Text';
import { colors, radii } from '../../src/ui/theme';

const MINUTE_STEP = 5;
const NOON_MINUTE = MINUTES_PER_DAY / 2;
const SCROLL_DISTANCE_PER_STEP = 40;
const SELECTED_ROW_HEIGHT = 48;
const KEY_OFFSETS: Partial<Record<string, number>> = { ArrowUp: 1, ArrowDown: -1 };

const ROWS = [
  { offset: -2, height: 28, fontSize: 16, color: colors.tertiary },
  { offset: -1, height: 34, fontSize: 20, color: colors.secondary },
  { offset: 0, height: SELECTED_ROW_HEIGHT, fontSize: 26, color: colors.primary },
  { offset: 1, height: 34, fontSize: 20, color: colors.secondary },
  { offset: 2, height: 28, fontSize: 16, color: colors.tertiary },
];

/** Stands in for the iOS time picker. It takes clicks, the scroll wheel and the arrow keys. */
export function BrowserTimeWheel({
  label,
  minuteOfDay,
  locale,
  onChange,
}: TimeWheelProps): ReactNode {
  const hour = Math.floor(minuteOfDay / 60);
  const minute = minuteOfDay % 60;

  const getHourOption = (offset: number): WheelOption => {
    const nextHour = (hour + offset + 24) % 24;
    const text = locale.uses24HourClock ? padDigits(nextHour) : String(nextHour % 12 || 12);
    return { text, minuteOfDay: nextHour * 60 + minute };
  };
  const getMinuteOption = (offset: number): WheelOption => {
    const nextMinute = (minute + offset * MINUTE_STEP + 60) % 60;
    return { text: padDigits(nextMinute), minuteOfDay: hour * 60 + nextMinute };
  };
  const getPeriodOption = (offset: number): WheelOption | null => {
    const nextMinuteOfDay = minuteOfDay + offset * NOON_MINUTE;
    if (nextMinuteOfDay < 0 || nextMinuteOfDay >= MINUTES_PER_DAY) return null;
    return { text: nextMinuteOfDay < NOON_MINUTE ? 'AM' : 'PM', minuteOfDay: nextMinuteOfDay };
  };

  return (
    <View role="group" aria-label={label} style={styles.wheel}>
      <View style={styles.selection} />
      <WheelColumn label="Hour" getOption={getHourOption} onChange={onChange} />
      <WheelColumn label="Minute" getOption={getMinuteOption} onChange={onChange} />
      {!locale.uses24HourClock && (
        <WheelColumn label="AM or PM" getOption={getPeriodOption} onChange={onChange} />
      )}
    </View>
  );
}

interface WheelOption {
  text: string;
  minuteOfDay: number;
}

interface WheelColumnProps extends Pick<TimeWheelProps, 'label' | 'onChange'> {
  /** Returns the option that is `offset` rows below the selected one. */
  getOption: (offset: number) => WheelOption | null;
}

function WheelColumn({ label, getOption, onChange }: WheelColumnProps): ReactNode {
  const elementRef = useRef<HTMLDivElement>(null);
  const selectOffset = (offset: number): void => {
    const option = getOption(offset);
    if (option && offset !== 0) onChange(option.minuteOfDay);
  };
  const handleScrollStep = useEffectEvent(selectOffset);

  useEffect(() => {
    const element = elementRef.current;
    let scrollDistance = 0;
    // React's own wheel listeners are passive, so they cannot keep the sheet from scrolling.
    const handleWheel = (event: WheelEvent): void => {
      event.preventDefault();
      scrollDistance += event.deltaY;
      if (Math.abs(scrollDistance) < SCROLL_DISTANCE_PER_STEP) return;
      handleScrollStep(Math.sign(scrollDistance));
      scrollDistance = 0;
    };
    element?.addEventListener('wheel', handleWheel);
    return () => element?.removeEventListener('wheel', handleWheel);
  }, []);

  return (
    <div
      ref={elementRef}
      role="spinbutton"
      tabIndex={0}
      aria-label={label}
      aria-valuetext={getOption(0)?.text}
      onKeyDown={({ key }) => selectOffset(KEY_OFFSETS[key] ?? 0)}
    >
      {ROWS.map(({ offset, height, fontSize, color }) => (
        <Pressable
          key={offset}
          tabIndex={-1}
          onPress={() => selectOffset(offset)}
          style={[styles.row, { height }]}
        >
          <Text color={color} maxFontSizeMultiplier={1} style={{ fontSize, lineHeight: height }}>
            {getOption(offset)?.text}
          </Text>
        </Pressable>
      ))}
    </div>
  );
}

function padDigits(value: number): string {
  return String(value).padStart(2, '0');
}

const styles = StyleSheet.create({
  wheel: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  selection: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: SELECTED_ROW_HEIGHT,
    borderRadius: radii.tile,
    backgroundColor: colors.fill,
  },
  row: { width: 70, alignItems: 'center' },
});
