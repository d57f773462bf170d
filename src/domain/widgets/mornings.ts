import type { Night } from '../sleep/night';
import { getUsualWakeMinute } from '../sleep/usual-times';
import { HOUR_MS } from '../time/duration';
import {
  getZonedDate,
  listDates,
  resolveLocalTime,
  type LocalDate,
  type TimeZone,
} from '../time/local-time';
import type { Interval, Timestamp } from '../time/timestamp';

const MORNING_COUNT = 30;
const MAX_EARLY_WAKE_MS = 3 * HOUR_MS;
const MAX_LATE_WAKE_MS = 7 * HOUR_MS;

/** Sleep that ends in the interval is the night of `wakeDate`, not a nap or a bathroom trip. */
export interface Morning extends Interval {
  wakeDate: LocalDate;
}

export interface MorningInput {
  completeNights: readonly Night[];
  /** The app has seen, or does not record, the sleep that ends up to this time. */
  knownSleepEndAt: Timestamp;
  now: Timestamp;
  timeZone: TimeZone;
}

/** Lists the mornings whose night the app has not recorded yet. */
export function listPendingMornings(input: MorningInput): Morning[] {
  const { completeNights, knownSleepEndAt, now, timeZone } = input;
  const today = getZonedDate(now, timeZone);
  const wakeMinute = getUsualWakeMinute(completeNights);
  return listDates(today, MORNING_COUNT)
    .filter((wakeDate) => !completeNights.some((night) => night.wakeDate === wakeDate))
    .map((wakeDate) => {
      const usualWakeAt = resolveLocalTime(wakeDate, wakeMinute, timeZone);
      const startAt = Math.max(usualWakeAt - MAX_EARLY_WAKE_MS, knownSleepEndAt + 1);
      return { wakeDate, startAt, endAt: usualWakeAt + MAX_LATE_WAKE_MS };
    })
    .filter(({ startAt, endAt }) => startAt < endAt);
}
