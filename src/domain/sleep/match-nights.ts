import { getSessionSpan, type Night, type TrackingPeriod } from './night';
import type { SleepSession } from './sessions';
import { hasOverlap } from '../time/intervals';
import type { Interval } from '../time/timestamp';

/** What one row should show: a session, or a tracking period that has no samples. */
export interface NightCandidate {
  session: SleepSession | null;
  periods: TrackingPeriod[];
  interval: Interval;
}

export interface NightMatch extends NightCandidate {
  /** The row that the candidate recomputes. `null` for a new night. */
  storedNight: Night | null;
  /** Other rows that turned out to be the same night. */
  mergedNights: Night[];
}

/** Assigns each stored row to at most one candidate, so that a night keeps its id and its log. */
export function matchNights(
  candidates: readonly NightCandidate[],
  storedNights: readonly Night[],
): NightMatch[] {
  const unmatchedNights = new Set(storedNights);
  const claimNights = (candidate: NightCandidate, limit: number): Night[] => {
    const nights = listRelatedNights(candidate, [...unmatchedNights]).slice(0, limit);
    for (const night of nights) unmatchedNights.delete(night);
    return nights;
  };
  // Every candidate claims its own row before any of them merges a second one.
  return [...candidates]
    .sort(compareByPriority)
    .map((candidate) => ({ ...candidate, storedNight: claimNights(candidate, 1)[0] ?? null }))
    .map((match) => ({ ...match, mergedNights: claimNights(match, Infinity) }));
}

/** The row of the latest Start comes first, because screens and services still hold its id. */
function listRelatedNights(
  { session, periods }: NightCandidate,
  nights: readonly Night[],
): Night[] {
  const startedNights = [...periods]
    .sort((first, second) => second.startAt - first.startAt)
    .flatMap(({ nightId }) => nights.filter(({ id }) => id === nightId));
  const overlappingNights = nights
    .filter((night) => {
      const span = getSessionSpan(night);
      return span !== null && session !== null && hasOverlap(span, session.span);
    })
    .sort((first, second) => second.asleepMin - first.asleepMin);
  return [...new Set([...startedNights, ...overlappingNights])];
}

/** When a night splits, its row stays with the started part, or else with the longer part. */
function compareByPriority(first: NightCandidate, second: NightCandidate): number {
  return (
    Number(second.periods.length > 0) - Number(first.periods.length > 0) ||
    (second.session?.totals.asleepMin ?? 0) - (first.session?.totals.asleepMin ?? 0)
  );
}
