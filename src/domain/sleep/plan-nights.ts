import { buildNights, type BuiltNight, type NightDefaults } from './build-nights';
import type { SleepSample } from './health-samples';
import { matchNights, type NightCandidate } from './match-nights';
import { getNightInterval, type Night, type TrackingPeriod } from './night';
import { buildSessions, getPeriodInterval, MAX_SESSION_GAP_MS } from './sessions';
import { DAY_MS } from '../time/duration';
import { getDurationMs, getSpan, hasOverlap, padInterval } from '../time/intervals';
import type { Interval, Timestamp } from '../time/timestamp';

/** Everything that is stored about one stretch of time. */
interface SleepRecords {
  samples: readonly Omit<SleepSample, 'id'>[];
  periods: readonly TrackingPeriod[];
  storedNights: readonly Night[];
  deletedIntervals: readonly Interval[];
  /** Sleep without a Start is recorded only if it ends after this time. */
  recordingStartAt: Timestamp;
}

export interface NightPlan {
  nights: BuiltNight[];
  /** Stored nights whose samples no longer exist. */
  obsoleteNights: Night[];
  /** The plan is valid only if the records cover this interval. */
  requiredInterval: Interval;
}

/** Returns the nights that a change of the records in `changedInterval` can affect. */
export function planNights(
  records: SleepRecords,
  changedInterval: Interval,
  defaults: NightDefaults,
): NightPlan {
  const matches = matchNights(listCandidates(records), records.storedNights);
  const matchedNights = new Set(
    matches.flatMap(({ storedNight, mergedNights }) => [storedNight, ...mergedNights]),
  );
  const longestNightMs = [
    ...matches.map(({ interval, periods }) =>
      getSpan([interval, ...periods.map(getPeriodInterval)]),
    ),
    ...records.storedNights.map(getNightInterval),
  ].reduce((longestMs, interval) => Math.max(longestMs, getDurationMs(interval)), 0);
  const affectedInterval = getAffectedInterval(changedInterval, longestNightMs);
  // The rows of a night in progress stay as they are until it ends.
  const endedMatches = matches.filter(({ periods }) =>
    periods.every(({ endAt }) => endAt !== null),
  );

  return {
    nights: buildNights(endedMatches, defaults)
      .filter(({ interval }) => hasOverlap(interval, affectedInterval))
      .filter(
        ({ night, storedNight, interval }) =>
          night.isStarted || storedNight !== null || interval.endAt > records.recordingStartAt,
      ),
    obsoleteNights: records.storedNights.filter(
      (night) => !matchedNights.has(night) && hasOverlap(getNightInterval(night), affectedInterval),
    ),
    requiredInterval: getRequiredInterval(changedInterval, longestNightMs),
  };
}

/** The nights at the edge of the affected interval depend on their own neighbors in turn. */
export function getRequiredInterval(changedInterval: Interval, longestNightMs = DAY_MS): Interval {
  return getAffectedInterval(getAffectedInterval(changedInterval, longestNightMs), longestNightMs);
}

/** A change reaches across a gap, through a session, to the other sessions of its wake date. */
function getAffectedInterval(changedInterval: Interval, longestNightMs: number): Interval {
  return padInterval(changedInterval, MAX_SESSION_GAP_MS + longestNightMs + DAY_MS);
}

function listCandidates({ samples, periods, deletedIntervals }: SleepRecords): NightCandidate[] {
  const sessions = buildSessions(samples, periods).filter((session) => {
    const isDeleted = deletedIntervals.some((interval) => hasOverlap(interval, session.span));
    return session.periods.length > 0 || (session.totals.asleepMin > 0 && !isDeleted);
  });
  const periodsWithSamples = new Set(sessions.flatMap((session) => session.periods));
  return [
    ...sessions.map((session) => ({
      session,
      periods: session.periods,
      interval: session.interval,
    })),
    ...periods
      .filter((period) => !periodsWithSamples.has(period))
      .map((period) => ({ session: null, periods: [period], interval: getPeriodInterval(period) })),
  ];
}
