import { EPOCHS_PER_MINUTE } from '../epoch';
import { NightSignals } from '../night-signals';
import { SHIPPED_MODELS } from '../shipped-models';
import type { SlicedComputation } from './sliced-computation';
import type { StageModel } from '../stage-model';
import { thinHeartRate } from './thin-heart-rate';
import { trainStageModel } from './train-stage-model';
import { createTrainingExamples, type TrainingExample } from './training-examples';
import type { HeartRateReading, StageSegment } from '../../sleep/health-samples';
import { SLEEP_STAGES } from '../../sleep/stages';
import { MINUTE_MS } from '../../time/duration';
import type { Timestamp } from '../../time/timestamp';

export const MIN_TRAINING_NIGHT_COUNT = 7;

/** A night needs this much staged time with heart rate to count. */
export const MIN_TRAINING_NIGHT_MIN = 120;

export const PERSONAL_FEATURE_NAMES = Object.keys(SHIPPED_MODELS.sparse.weights);

/** The watch's first stage is at sleep onset, which is about this long after a Start tap. */
const ASSUMED_SLEEP_LATENCY_MS = 15 * MINUTE_MS;
/** Just under the background interval, so that only continuous tracking is thinned. */
const MIN_READING_INTERVAL_MS = 4 * MINUTE_MS;
const EPOCH_STRIDE = 4;
const MIN_STAGE_COUNT = 3;
const MIN_STAGE_SHARE = 0.01;

export interface RecordedNight {
  /** `null` for a night that was recorded without Start night. */
  startTapAt: Timestamp | null;
  segments: readonly StageSegment[];
  heartRate: readonly HeartRateReading[];
}

/** Returns `null` for a night with too little staged time or heart rate to learn from. */
export function* createNightExamples({
  startTapAt,
  segments,
  heartRate,
}: RecordedNight): SlicedComputation<TrainingExample[] | null> {
  const firstStageAt = segments[0]?.startAt;
  if (firstStageAt === undefined) return null;

  const signals = new NightSignals(startTapAt ?? firstStageAt - ASSUMED_SLEEP_LATENCY_MS);
  signals.addReadings({ heartRate: thinHeartRate(heartRate, MIN_READING_INTERVAL_MS), motion: [] });
  const examples = yield* createTrainingExamples(signals, segments, {
    inputType: 'sparse',
    epochStride: EPOCH_STRIDE,
    firstEpochIndex: 0,
  });
  const coveredMin = (examples.length * EPOCH_STRIDE) / EPOCHS_PER_MINUTE;
  return coveredMin >= MIN_TRAINING_NIGHT_MIN ? examples : null;
}

/** Returns `null`, which keeps the shipped model, for too few nights or too few distinct stages. */
export function* trainPersonalModel(
  examplesByNight: readonly TrainingExample[][],
): SlicedComputation<StageModel | null> {
  if (examplesByNight.length < MIN_TRAINING_NIGHT_COUNT) return null;
  const examples = examplesByNight.flat();
  const observedStages = SLEEP_STAGES.filter((stage) => {
    const exampleCount = examples.filter((example) => example.stage === stage).length;
    return exampleCount >= MIN_STAGE_SHARE * examples.length;
  });
  if (observedStages.length < MIN_STAGE_COUNT) return null;
  return yield* trainStageModel(examples, PERSONAL_FEATURE_NAMES);
}
