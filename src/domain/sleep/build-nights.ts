import type { NightMatch } from './match-nights';
import { getNightInterval, type Night, type NightState } from './night';
import {
  getRecordedZone,
  isTooShortForNight,
  MIN_NIGHT_DURATION_MIN,
  NO_MEASUREMENTS,
  NO_SCORE,
} from './night-lifecycle';
import { MINUTE_MS } from '../time/duration';
import { getDurationMs } from '../time/intervals';
import { getZonedDate, type TimeZone } from '../time/local-time';

const MIN_UNSTARTED_NIGHT_ASLEEP_MIN = 180;

/** What a new night takes from the phone. A stored night keeps its own. */
export interface NightDefaults {
  goalMin: number;
  timeZone: TimeZone;
  createId: () => string;
}

export interface BuiltNight extends NightMatch {
  night: Night;
}

/** Computes each match's row. The score and the biometrics are carried over, not recalculated. */
export function buildNights(matches: readonly NightMatch[], defaults: NightDefaults): BuiltNight[] {
  const builtNights = matches.map((match) => ({ ...match, night: buildNight(match, defaults) }));
  const longestFirst = builtNights
    .filter(({ session }) => session !== null)
    .map(({ night }) => night)
    .sort((first, second) => second.asleepMin - first.asleepMin);

  return builtNights.map((builtNight) => {
    const { night, session } = builtNight;
    if (!session) return builtNight;
    const isLongest = longestFirst.find(({ wakeDate }) => wakeDate === night.wakeDate) === night;
    const state = isLongest ? classifyLongestSession(night) : 'nap';
    return { ...builtNight, night: { ...night, state, ...(state !== 'complete' && NO_SCORE) } };
  });
}

function classifyLongestSession({ isStarted, asleepMin }: Night): NightState {
  if (!isStarted && asleepMin < MIN_UNSTARTED_NIGHT_ASLEEP_MIN) return 'nap';
  return asleepMin < MIN_NIGHT_DURATION_MIN ? 'incomplete' : 'complete';
}

function buildNight(match: NightMatch, { goalMin, timeZone, createId }: NightDefaults): Night {
  const { session, periods, interval, storedNight } = match;
  const isIncomplete = storedNight?.state === 'incomplete' || isTooShortForNight(interval);
  const header = {
    ...interval,
    ...getLocalTimes(match, timeZone),
    id: storedNight?.id ?? createId(),
    state: isIncomplete ? 'incomplete' : 'processing',
    isStarted: periods.length > 0,
    goalMin: storedNight?.goalMin ?? goalMin,
  } satisfies Partial<Night>;
  if (!session) {
    const inBedMin = Math.round(getDurationMs(interval) / MINUTE_MS);
    return { ...NO_MEASUREMENTS, ...header, inBedMin };
  }

  const { span, totals, inBedMin } = session;
  return {
    ...(storedNight ?? NO_MEASUREMENTS),
    ...header,
    ...totals,
    sessionStartAt: span.startAt,
    sessionEndAt: span.endAt,
    inBedMin,
    efficiency: inBedMin === 0 ? 0 : (100 * totals.asleepMin) / inBedMin,
  };
}

function getLocalTimes(
  { session, interval, storedNight }: NightMatch,
  timeZone: TimeZone,
): Pick<Night, 'wakeDate' | 'startUtcOffsetMin' | 'endUtcOffsetMin'> {
  const startZone = storedNight
    ? getRecordedZone(timeZone, storedNight.startAt, storedNight.startUtcOffsetMin)
    : timeZone;
  const endZone = storedNight
    ? getRecordedZone(timeZone, getNightInterval(storedNight).endAt, storedNight.endUtcOffsetMin)
    : timeZone;
  const wakeAt = (session?.span ?? interval).endAt;
  return {
    wakeDate: getZonedDate(wakeAt, endZone),
    startUtcOffsetMin: startZone.getUtcOffsetMin(interval.startAt),
    endUtcOffsetMin: endZone.getUtcOffsetMin(interval.endAt),
  };
}
