import { calculateMedian } from '../math/statistics';
import type { StageSegment } from '../sleep/health-samples';
import type { Night } from '../sleep/night';
import { isAsleep } from '../sleep/stages';
import { MINUTE_MS } from '../time/duration';

export const PREDICTION_NIGHT_COUNT = 14;
const MIN_NIGHT_COUNT = 3;

export interface StagePredictions {
  onsetAfterStartMs: number;
  deepAfterOnsetMs: number;
  remAfterOnsetMs: number;
}

export interface PastNight extends Pick<Night, 'startAt' | 'isStarted'> {
  segments: readonly StageSegment[];
}

const DEFAULT_PREDICTIONS: StagePredictions = {
  onsetAfterStartMs: 20 * MINUTE_MS,
  deepAfterOnsetMs: 20 * MINUTE_MS,
  remAfterOnsetMs: 80 * MINUTE_MS,
};

/** Each prediction is the median of the nights that show it, or a default with fewer than 3. */
export function predictStageTimes(nights: readonly PastNight[]): StagePredictions {
  const measurements = nights.map(measureStageTimes);
  const predictTime = (name: keyof StagePredictions): number => {
    const values = measurements.flatMap((measurement) => measurement[name] ?? []);
    const medianMs = values.length >= MIN_NIGHT_COUNT ? calculateMedian(values) : null;
    return medianMs ?? DEFAULT_PREDICTIONS[name];
  };
  return {
    onsetAfterStartMs: predictTime('onsetAfterStartMs'),
    deepAfterOnsetMs: predictTime('deepAfterOnsetMs'),
    remAfterOnsetMs: predictTime('remAfterOnsetMs'),
  };
}

function measureStageTimes({ startAt, isStarted, segments }: PastNight): Partial<StagePredictions> {
  const onset = segments.find(({ stage }) => isAsleep(stage));
  if (!onset) return {};
  const deep = segments.find(({ stage }) => stage === 'deep');
  const rem = segments.find(({ stage }) => stage === 'rem');
  // An unstarted night that begins asleep does not show how long falling asleep took.
  const showsLatency = isStarted || onset.startAt > startAt;
  return {
    onsetAfterStartMs: showsLatency ? onset.startAt - startAt : undefined,
    deepAfterOnsetMs: deep && deep.startAt - onset.startAt,
    remAfterOnsetMs: rem && rem.startAt - onset.startAt,
  };
}
