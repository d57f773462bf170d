import { isValidSleepSample, type SleepSample } from './health-samples';
import type { RecordedStage } from './stages';
import { HOUR_MS, MINUTE_MS } from '../time/duration';
import { getDurationMs, getSpan } from '../time/intervals';
import type { Timestamp } from '../time/timestamp';

/** Without a newer observation, the live stage becomes unknown after this long. */
export const OBSERVATION_TIMEOUT_MS = 45 * MINUTE_MS;

const MORNING_BATCH_MIN_SPAN_MS = 3 * HOUR_MS;

export interface StageObservation {
  stage: RecordedStage;
  source: 'health' | 'estimate';
  /** The end of a health sample, or the time of an estimate's newest signal. */
  observedAt: Timestamp;
  /** When this stage began according to the same source. Tells how long an estimate has held. */
  stageStartAt: Timestamp;
}

interface HealthObservation {
  observation: StageObservation;
  /** The watch writes a whole night after waking. That delivery must not drive devices. */
  isMorningBatch: boolean;
}

type StageSample = SleepSample & { stage: RecordedStage };

/** Reduces one delivery of new samples to its newest observation, or `null` if it holds none. */
export function getHealthObservation(
  newSamples: readonly SleepSample[],
  nightStartAt: Timestamp,
  now: Timestamp,
): HealthObservation | null {
  const samples = newSamples
    .filter((sample): sample is StageSample => sample.stage !== 'inBed')
    .filter((sample) => isValidSleepSample(sample, now))
    .sort(compareByRecency);
  const newest = samples.at(-1);
  if (!newest || newest.endAt <= nightStartAt) return null;

  return {
    observation: {
      stage: newest.stage,
      source: 'health',
      observedAt: Math.min(newest.endAt, now),
      stageStartAt: newest.startAt,
    },
    isMorningBatch: getDurationMs(getSpan(samples)) > MORNING_BATCH_MIN_SPAN_MS,
  };
}

/** At the same instant, an estimate does not replace a health sample. */
export function isNewerObservation(
  candidate: StageObservation,
  current: StageObservation | null,
): boolean {
  if (!current || candidate.observedAt > current.observedAt) return true;
  if (candidate.observedAt < current.observedAt) return false;
  return candidate.source === 'health' || current.source === 'estimate';
}

export function isObservationFresh(observation: StageObservation, now: Timestamp): boolean {
  return now - observation.observedAt < OBSERVATION_TIMEOUT_MS;
}

/** Among samples that end together, a stage wins over `asleepUnspecified`, then the watch. */
function compareByRecency(first: StageSample, second: StageSample): number {
  return (
    first.endAt - second.endAt ||
    Number(first.stage !== 'asleepUnspecified') - Number(second.stage !== 'asleepUnspecified') ||
    Number(first.source === 'watch') - Number(second.source === 'watch') ||
    first.startAt - second.startAt
  );
}
