import {
  type ActiveNight,
  getNightInterval,
  getSessionSpan,
  type Night,
  type NightBounds,
  type NightEnd,
} from './night';
import { MAX_SESSION_GAP_MS } from './sessions';
import { clamp } from '../math/statistics';
import { HOUR_MS, MINUTE_MS } from '../time/duration';
import { getDurationMs, padInterval } from '../time/intervals';
import {
  addDays,
  getLocalDate,
  getZonedDate,
  resolveLocalTime,
  type TimeZone,
} from '../time/local-time';
import type { Interval, Timestamp } from '../time/timestamp';

/** A night with less sleep, or with less time from Start to End, is incomplete. */
export const MIN_NIGHT_DURATION_MIN = 60;

const AUTOMATIC_END_MINUTE_OF_DAY = 14 * 60;
const AUTOMATIC_END_MIN_DELAY_MS = 8 * HOUR_MS;
const PROCESSING_TIMEOUT_MS = 6 * HOUR_MS;

export const NO_SCORE = { score: null, scoreParts: null, wristTempDelta: null };

/** The measurements of a night without samples. */
export const NO_MEASUREMENTS = {
  ...NO_SCORE,
  sessionStartAt: null,
  sessionEndAt: null,
  inBedMin: 0,
  asleepMin: 0,
  deepMin: 0,
  coreMin: 0,
  remMin: 0,
  awakeMin: 0,
  efficiency: 0,
  avgHr: null,
  hrv: null,
  wristTemp: null,
} satisfies Partial<Night>;

export function getAutomaticEndAt(startAt: Timestamp, timeZone: TimeZone): Timestamp {
  const earliestAt = startAt + AUTOMATIC_END_MIN_DELAY_MS;
  const date = getZonedDate(earliestAt, timeZone);
  const sameDayAt = resolveLocalTime(date, AUTOMATIC_END_MINUTE_OF_DAY, timeZone);
  if (sameDayAt >= earliestAt) return sameDayAt;
  return resolveLocalTime(addDays(date, 1), AUTOMATIC_END_MINUTE_OF_DAY, timeZone);
}

/** The wake date and the end offset are provisional until the night ends. */
export function createStartedNight(
  { id, startAt, automaticEndAt }: ActiveNight,
  goalMin: number,
  timeZone: TimeZone,
): Night {
  const endUtcOffsetMin = timeZone.getUtcOffsetMin(automaticEndAt);
  return {
    ...NO_MEASUREMENTS,
    id,
    state: 'active',
    wakeDate: getLocalDate(automaticEndAt, endUtcOffsetMin),
    isStarted: true,
    startAt,
    endAt: null,
    startUtcOffsetMin: timeZone.getUtcOffsetMin(startAt),
    endUtcOffsetMin,
    goalMin,
  };
}

export function applyNightEnd(night: Night, { reason, at }: NightEnd, timeZone: TimeZone): Night {
  // A tap happens where the sleeper woke. An automatic end may be noticed only after travel.
  const endUtcOffsetMin =
    reason === 'automatic'
      ? getRecordedZone(timeZone, night.startAt, night.startUtcOffsetMin).getUtcOffsetMin(at)
      : timeZone.getUtcOffsetMin(at);
  return {
    ...night,
    state: isTooShortForNight({ startAt: night.startAt, endAt: at }) ? 'incomplete' : 'processing',
    wakeDate: getLocalDate(at, endUtcOffsetMin),
    endAt: at,
    endUtcOffsetMin,
  };
}

/**
 * Returns `currentZone` if it agrees with the offset that was stored for `recordedAt`. Otherwise
 * the phone has travelled, and the result is the stored offset as a fixed zone.
 */
export function getRecordedZone(
  currentZone: TimeZone,
  recordedAt: Timestamp,
  recordedOffsetMin: number,
): Pick<TimeZone, 'getUtcOffsetMin'> {
  const isSameZone = currentZone.getUtcOffsetMin(recordedAt) === recordedOffsetMin;
  return isSameZone ? currentZone : { getUtcOffsetMin: () => recordedOffsetMin };
}

export function isTooShortForNight(interval: Interval): boolean {
  return getDurationMs(interval) < MIN_NIGHT_DURATION_MIN * MINUTE_MS;
}

export function getProcessingDeadline(night: NightBounds): Timestamp {
  return getNightInterval(night).endAt + PROCESSING_TIMEOUT_MS;
}

/**
 * Returns the interval whose samples would bring a deleted `night` back. An accidental Start has
 * none, and none reaches into the future, so that a deletion never suppresses another night.
 */
export function getDeletedInterval(night: Night, now: Timestamp): Interval | null {
  const span = getSessionSpan(night);
  if (span) {
    const { startAt, endAt } = padInterval(span, MAX_SESSION_GAP_MS);
    return { startAt, endAt: clamp(now, span.endAt, endAt) };
  }
  const interval = getNightInterval(night);
  return isTooShortForNight(interval) ? null : interval;
}

/** `nights` is newest first. Neither a nap nor an accidental Start hides the night before it. */
export function selectLastNight(nights: readonly Night[]): Night | null {
  const completeDates = new Set(
    nights.filter(({ state }) => state === 'complete').map(({ wakeDate }) => wakeDate),
  );
  const lastNight = nights.find((night) =>
    night.state === 'incomplete'
      ? !isTooShortForNight(getNightInterval(night)) && !completeDates.has(night.wakeDate)
      : night.state === 'complete' || night.state === 'processing',
  );
  return lastNight ?? null;
}
