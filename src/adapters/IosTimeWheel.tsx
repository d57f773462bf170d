import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MINUTE_MS } from '../domain/time/duration';
import { getMinuteOfDay } from '../domain/time/local-time';
import type { TimeWheelProps } from '../platform/native-controls';

/** The picker edits a date. In UTC, every day has every wall-clock time exactly once. */
const REFERENCE_MIDNIGHT_AT = Date.UTC(2000, 0, 1);

export function IosTimeWheel({ label, minuteOfDay, onChange }: TimeWheelProps): ReactNode {
  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode="time"
      display="spinner"
      themeVariant="dark"
      timeZoneName="GMT"
      value={new Date(REFERENCE_MIDNIGHT_AT + minuteOfDay * MINUTE_MS)}
      onValueChange={(_event, date) => onChange(getMinuteOfDay(date.getTime(), 0))}
      style={styles.wheel}
    />
  );
}

const styles = StyleSheet.create({ wheel: { height: 172, alignSelf: 'center' } });
