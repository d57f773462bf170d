import { getBedtimeMinute, type Night } from './night';
import { calculateClockTimeSpread } from '../time/clock-times';
import { getMinuteOfDay } from '../time/local-time';

const MIN_NIGHT_COUNT = 3;
const DEFAULT_WAKE_MINUTE = 7 * 60;

/** The median start as a minute of the day, or `null` with fewer than 3 nights. */
export function findUsualBedtimeMinute(completeNights: readonly Night[]): number | null {
  return findUsualMinute(completeNights.map(getBedtimeMinute));
}

/** The median end of sleep as a minute of the day, or 07:00 with fewer than 3 nights. */
export function getUsualWakeMinute(completeNights: readonly Night[]): number {
  const wakeMinutes = completeNights.flatMap(({ sessionEndAt, endUtcOffsetMin }) =>
    sessionEndAt === null ? [] : [getMinuteOfDay(sessionEndAt, endUtcOffsetMin)],
  );
  return findUsualMinute(wakeMinutes) ?? DEFAULT_WAKE_MINUTE;
}

function findUsualMinute(minutesOfDay: readonly number[]): number | null {
  if (minutesOfDay.length < MIN_NIGHT_COUNT) return null;
  return calculateClockTimeSpread(minutesOfDay).usualMinute;
}
