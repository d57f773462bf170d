import type { Formatter } from '../format/formatter';
import type { Night } from '../sleep/night';
import { HOUR_MS } from '../time/duration';
import { getLocalDate, type LocalDate } from '../time/local-time';

const NUMBER_WORDS = ['no', 'one', 'two', 'three', 'four', 'five', 'six', 'seven', 'eight', 'nine'];

/** People count a bedtime before 06:00 to the evening before. */
const EVENING_END_MS = 6 * HOUR_MS;

const ROUNDING_STEP_MIN = 5;

/** `one night`, `two short nights` or `12 nights`. */
export function spellCount(count: number, noun: string): string {
  return `${NUMBER_WORDS[count] ?? count} ${noun}${count === 1 ? '' : 's'}`;
}

/** Advice reads better as `11:00` or `25 minutes` than to the minute. */
export function roundMinutes(minutes: number): number {
  return Math.round(minutes / ROUNDING_STEP_MIN) * ROUNDING_STEP_MIN;
}

/** `Friday`, for the night from Friday into Saturday. */
export function formatBedtimeWeekday(night: Night, formatter: Formatter): string {
  return formatter.formatDate(getBedtimeDate(night), 'weekday');
}

/** `from Friday into Saturday`, or `on Friday` for sleep during the day. */
export function formatNightWeekdays(night: Night, formatter: Formatter): string {
  const bedtimeWeekday = formatBedtimeWeekday(night, formatter);
  if (getBedtimeDate(night) === night.wakeDate) return `on ${bedtimeWeekday}`;
  return `from ${bedtimeWeekday} into ${formatter.formatDate(night.wakeDate, 'weekday')}`;
}

function getBedtimeDate({ startAt, startUtcOffsetMin }: Night): LocalDate {
  return getLocalDate(startAt - EVENING_END_MS, startUtcOffsetMin);
}
