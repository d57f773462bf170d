import { formatDuration } from '../../domain/format/duration-format';
import type { ActionLogEntry } from '../../domain/recipes/action-log';
import { mergePowerEntries } from '../../domain/recipes/describe-log-entry';
import type { StageObservation } from '../../domain/sleep/live-stage';
import { MINUTE_MS } from '../../domain/time/duration';
import type { Timestamp } from '../../domain/time/timestamp';

const SOURCE_PHRASES: Record<StageObservation['source'], string> = {
  estimate: 'estimated',
  health: 'from Health',
};

/** `estimated 2 min ago` or `from Health just now`. */
export function describeObservationSource(
  { source, observedAt }: StageObservation,
  now: Timestamp,
): string {
  const ageMin = countClockMinutes(observedAt, now);
  return `${SOURCE_PHRASES[source]} ${ageMin === 0 ? 'just now' : `${ageMin} min ago`}`;
}

export function describeElapsedTime(nightStartAt: Timestamp, now: Timestamp): string {
  const elapsedMin = countClockMinutes(nightStartAt, now);
  return elapsedMin === 0
    ? 'Your night has just started'
    : `${formatDuration(elapsedMin)} since you started`;
}

/**
 * Returns the entry that ended last. One that had nothing to change counts only while
 * there is no other. The hub's entries are stored in advance, and count from their time on.
 */
export function selectLastAction(
  entries: readonly ActionLogEntry[],
  now: Timestamp,
): ActionLogEntry | null {
  const pastEntries = mergePowerEntries(entries)
    .filter(({ result, at }) => result !== 'scheduled' || at <= now)
    .sort((first, second) => second.endAt - first.endAt);
  return (
    pastEntries.find(({ result, detail }) => result !== 'skipped' && detail !== 'already_set') ??
    pastEntries[0] ??
    null
  );
}

/** Counts how often the clock's minute has changed, so that the result agrees with the clock. */
function countClockMinutes(startAt: Timestamp, endAt: Timestamp): number {
  return Math.max(0, Math.floor(endAt / MINUTE_MS) - Math.floor(startAt / MINUTE_MS));
}
