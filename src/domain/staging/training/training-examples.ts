import type { StageSegment } from '../../sleep/health-samples';
import type { SleepStage } from '../../sleep/stages';
import { EPOCH_MS, getEpochEndAt } from '../epoch';
import { extractFeatures, type InputType } from '../extraction/extract-features';
import type { NightSignals } from '../night-signals';
import type { SlicedComputation } from './sliced-computation';
import type { Features } from '../stage-model';

const EXAMPLES_PER_SLICE = 16;

export interface TrainingExample {
  features: Features;
  stage: SleepStage;
}

interface ExampleSelection {
  inputType: InputType;
  /** Neighboring epochs are nearly identical, so only one in this many becomes an example. */
  epochStride: number;
  firstEpochIndex: number;
}

/** Pairs the features of an epoch with the stage that was recorded at its midpoint. */
export function* createTrainingExamples(
  signals: NightSignals,
  segments: readonly StageSegment[],
  { inputType, epochStride, firstEpochIndex }: ExampleSelection,
): SlicedComputation<TrainingExample[]> {
  const examples: TrainingExample[] = [];
  for (let index = firstEpochIndex; index < signals.epochCount; index += epochStride) {
    const midpointAt = getEpochEndAt(signals.startAt, index) - EPOCH_MS / 2;
    const segment = segments.find(
      ({ startAt, endAt }) => startAt <= midpointAt && midpointAt < endAt,
    );
    if (!segment || segment.stage === 'asleepUnspecified') continue;

    const epoch = extractFeatures(signals, index);
    if (epoch?.inputType !== inputType) continue;
    examples.push({ features: epoch.features, stage: segment.stage });
    if (examples.length % EXAMPLES_PER_SLICE === 0) yield;
  }
  return examples;
}
