import { DatasetError } from './read-csv';
import type { LabeledNight } from './read-dataset';
import { PHASES_MS, selectReadings } from './select-readings';
import { INPUT_TYPES, type InputType } from '../../src/domain/staging/extraction/extract-features';
import { NightSignals } from '../../src/domain/staging/night-signals';
import type { StageModel } from '../../src/domain/staging/stage-model';
import { runToCompletion } from '../../src/domain/staging/training/sliced-computation';
import { trainStageModel } from '../../src/domain/staging/training/train-stage-model';
import {
  createTrainingExamples,
  type TrainingExample,
} from '../../src/domain/staging/training/training-examples';

/** Shares no factor with the 10 epochs between sparse readings, so examples cover every age. */
const EPOCH_STRIDE = 11;

type ExamplesByInput = Record<InputType, TrainingExample[]>;

export function createExamplesByInput(night: LabeledNight): ExamplesByInput {
  return mapInputTypes((inputType) =>
    PHASES_MS.flatMap((phaseMs, phaseIndex) => {
      const signals = new NightSignals(0);
      signals.addReadings(selectReadings(night, inputType, phaseMs));
      const selection = { inputType, epochStride: EPOCH_STRIDE, firstEpochIndex: 2 * phaseIndex };
      return runToCompletion(createTrainingExamples(signals, night.segments, selection));
    }),
  );
}

export function trainModels(nights: readonly ExamplesByInput[]): Record<InputType, StageModel> {
  return mapInputTypes((inputType) => {
    const examples = nights.flatMap((night) => night[inputType]);
    if (!examples[0]) {
      throw new DatasetError(`No scored epoch has the signals of the ${inputType} model.`);
    }
    return runToCompletion(trainStageModel(examples, [...examples[0].features.keys()]));
  });
}

function mapInputTypes<Value>(getValue: (inputType: InputType) => Value): Record<InputType, Value> {
  const entries = INPUT_TYPES.map((inputType) => [inputType, getValue(inputType)]);
  return Object.fromEntries(entries) as Record<InputType, Value>;
}
