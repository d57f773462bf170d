import { DAY_MS, MINUTE_MS, MINUTES_PER_DAY } from './duration';
import type { Timestamp } from './timestamp';

/** A calendar date as `yyyy-MM-dd`. String order is date order. */
export type LocalDate = string;

/** ISO 8601 weekday: 1 is Monday and 7 is Sunday. */
export type Weekday = 1 | 2 | 3 | 4 | 5 | 6 | 7;

/**
 * A zone is passed as an offset function because Hermes rejects valid zone names, which breaks the
 * date libraries. `id` is only compared, never parsed.
 */
export interface TimeZone {
  id: string;
  /** Minutes east of UTC at `at`: -300 for New York in winter. */
  getUtcOffsetMin(at: Timestamp): number;
}

export function getLocalDate(at: Timestamp, utcOffsetMin: number): LocalDate {
  return new Date(at + utcOffsetMin * MINUTE_MS).toISOString().slice(0, 10);
}

export function getZonedDate(
  at: Timestamp,
  timeZone: Pick<TimeZone, 'getUtcOffsetMin'>,
): LocalDate {
  return getLocalDate(at, timeZone.getUtcOffsetMin(at));
}

/** Whole minutes since local midnight, 0 to 1439. */
export function getMinuteOfDay(at: Timestamp, utcOffsetMin: number): number {
  return Math.floor(at / MINUTE_MS + utcOffsetMin) % MINUTES_PER_DAY;
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return getLocalDate(Date.parse(date) + dayCount * DAY_MS, 0);
}

export function listDates(firstDate: LocalDate, dayCount: number): LocalDate[] {
  return Array.from({ length: dayCount }, (_, index) => addDays(firstDate, index));
}

/** Positive when `endDate` is after `startDate`. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

export function getWeekday(date: LocalDate): Weekday {
  return (new Date(date).getUTCDay() || 7) as Weekday;
}

/**
 * Returns the instant at which the wall clock of `timeZone` shows `minuteOfDay` on `date`.
 * A repeated time resolves to its first occurrence. A skipped time moves forward by the length of
 * the gap, so 02:30 becomes 03:30.
 */
export function resolveLocalTime(
  date: LocalDate,
  minuteOfDay: number,
  timeZone: TimeZone,
): Timestamp {
  const wallClockMs = Date.parse(date) + minuteOfDay * MINUTE_MS;
  const offsetBeforeMin = timeZone.getUtcOffsetMin(wallClockMs - DAY_MS);
  const offsetAfterMin = timeZone.getUtcOffsetMin(wallClockMs + DAY_MS);
  const validOffsetMin = [offsetBeforeMin, offsetAfterMin].find(
    (offsetMin) => timeZone.getUtcOffsetMin(wallClockMs - offsetMin * MINUTE_MS) === offsetMin,
  );
  return wallClockMs - (validOffsetMin ?? offsetBeforeMin) * MINUTE_MS;
}
