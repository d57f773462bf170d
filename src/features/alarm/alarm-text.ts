import { type Alarm, ALL_WEEKDAYS, getTargetMinuteOfDay } from '../../domain/alarm/alarm';
import type { Formatter } from '../../domain/format/formatter';
import { formatPercent, NO_BREAK_SPACE } from '../../domain/format/text-format';
import { DAY_MS, MINUTE_MS } from '../../domain/time/duration';
import { countDaysBetween, getZonedDate, type Weekday } from '../../domain/time/local-time';
import type { Timestamp } from '../../domain/time/timestamp';
import type { WatchConnection } from '../../platform/watch-session';

const WEEKDAY_SET_NAMES: Record<string, string> = {
  '1234567': 'Every day',
  '12345': 'Weekdays',
  '67': 'Weekends',
};

export function listOrderedWeekdays(firstWeekday: Weekday): Weekday[] {
  return [...ALL_WEEKDAYS.slice(firstWeekday - 1), ...ALL_WEEKDAYS.slice(0, firstWeekday - 1)];
}

/** `Weekdays`, or `Mon, Wed` in the locale's order. */
export function describeWeekdays(weekdays: readonly Weekday[], formatter: Formatter): string {
  return (
    WEEKDAY_SET_NAMES[[...weekdays].sort().join('')] ??
    listOrderedWeekdays(formatter.options.locale.firstWeekday)
      .filter((weekday) => weekdays.includes(weekday))
      .map((weekday) => formatter.formatWeekday(weekday, 'shortWeekday'))
      .join(', ')
  );
}

export function describeAlarm(alarm: Alarm, formatter: Formatter): string {
  if (!alarm.enabled) return 'Your alarm is off.\nSwitch it on to wake in light sleep.';
  // A day is added so that a window that begins before midnight has a positive start.
  const endAt = DAY_MS + getTargetMinuteOfDay(alarm) * MINUTE_MS;
  const range = formatter.formatTimeRange(
    { startAt: endAt - alarm.windowMin * MINUTE_MS, endAt },
    0,
  );
  return `Wakes you in light sleep between\n${range.replace('–', ' and ')}.`;
}

/** `tomorrow at 7:00 AM` or `Monday, Jan 18 at 7:00 AM`. */
export function describeTarget(targetAt: Timestamp, now: Timestamp, formatter: Formatter): string {
  const { timeZone } = formatter.options;
  const dayCount = countDaysBetween(getZonedDate(now, timeZone), getZonedDate(targetAt, timeZone));
  const day = ['today', 'tomorrow'][dayCount] ?? formatter.formatDateAt(targetAt, 'medium');
  return `${day} at ${formatter.formatTime(targetAt).replace(' ', NO_BREAK_SPACE)}`;
}

interface WatchAlarmStatus {
  connection: Pick<WatchConnection, 'isPaired' | 'isAppInstalled'>;
  batteryPercent: number | null;
  /** The sheet shows an enabled alarm without unsaved changes. */
  isSaved: boolean;
  isConfirmed: boolean;
}

export function describeWatchStatus({ connection, ...status }: WatchAlarmStatus): string {
  if (!connection.isPaired) return 'No Apple Watch is paired';
  if (!connection.isAppInstalled) return 'Install Sleep Home on your watch';
  if (!status.isSaved) return 'Save, then open the watch app';
  if (!status.isConfirmed) return 'Open the watch app to set it';
  if (status.batteryPercent === null) return 'Set on your watch';
  return `Set on your watch · ${formatPercent(status.batteryPercent)} battery`;
}
