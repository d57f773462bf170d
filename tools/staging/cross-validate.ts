import { calculateKappa, type EpochOutcome } from './calculate-kappa';
import { DatasetError } from './read-csv';
import type { LabeledNight } from './read-dataset';
import { PHASES_MS, selectReadings } from './select-readings';
import { simulateNight, type DeliverySchedule } from './simulate-night';
import { createExamplesByInput, trainModels } from './train-models';
import { calculateMean } from '../../src/domain/math/statistics';
import {
  isSparseInput,
  type InputType,
} from '../../src/domain/staging/extraction/extract-features';
import { MINUTE_MS } from '../../src/domain/time/duration';

const BACKGROUND_DELAY_MS = 15 * MINUTE_MS;

interface Condition extends DeliverySchedule {
  name: string;
  inputType: InputType;
}

const CONDITIONS: readonly Condition[] = [
  { name: '5 s heart rate, motion', inputType: 'denseWithMotion' },
  { name: '5 s heart rate', inputType: 'dense' },
  { name: '5 min heart rate, motion', inputType: 'sparseWithMotion' },
  { name: '5 min heart rate', inputType: 'sparse' },
  { name: 'Motion', inputType: 'motion' },
  {
    name: '5 min heart rate 15 min late, motion',
    inputType: 'sparseWithMotion',
    heartRateDelayMs: BACKGROUND_DELAY_MS,
  },
  {
    name: '5 min heart rate, motion, sent every 15 min',
    inputType: 'sparseWithMotion',
    deliveryIntervalMs: BACKGROUND_DELAY_MS,
  },
  {
    name: '5 min heart rate, sent every 15 min',
    inputType: 'sparse',
    deliveryIntervalMs: BACKGROUND_DELAY_MS,
  },
];

export interface ConditionResult {
  name: string;
  /** Over the epochs of all subjects together. */
  kappa: number;
  subjectKappas: number[];
  meanChangeCount: number;
  maxChangeCount: number;
}

/** Estimates each subject's night with models that were trained on all the other subjects. */
export function crossValidate(nights: readonly LabeledNight[]): ConditionResult[] {
  if (nights.length < 2) {
    throw new DatasetError(
      `Cross-validation needs at least 2 subjects, but found ${nights.length}.`,
    );
  }
  const examples = nights.map(createExamplesByInput);
  const folds = nights.map((night, heldOutIndex) => ({
    night,
    models: {
      shipped: trainModels(examples.filter((_, index) => index !== heldOutIndex)),
      personal: null,
    },
  }));
  return CONDITIONS.map(({ name, inputType, ...schedule }) => {
    const runsBySubject = folds.map(({ night, models }) =>
      (isSparseInput(inputType) ? PHASES_MS : [0]).map((phaseMs) =>
        simulateNight(night, selectReadings(night, inputType, phaseMs), models, schedule),
      ),
    );
    return summarizeRuns(name, runsBySubject);
  });
}

function summarizeRuns(name: string, runsBySubject: EpochOutcome[][][]): ConditionResult {
  const changeCounts = runsBySubject.flat().map(countStageChanges);
  return {
    name,
    kappa: calculateKappa(runsBySubject.flat(2)),
    subjectKappas: runsBySubject.map((runs) => calculateKappa(runs.flat())),
    meanChangeCount: calculateMean(changeCounts) ?? 0,
    maxChangeCount: Math.max(...changeCounts),
  };
}

function countStageChanges(outcomes: readonly EpochOutcome[]): number {
  const stages = outcomes.flatMap(({ estimated }) => estimated ?? []);
  return stages.filter((stage, index) => index > 0 && stage !== stages[index - 1]).length;
}
