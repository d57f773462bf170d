import { SLEEP_STAGES, type SleepStage } from '../sleep/stages';

export type Feature = [name: string, value: number];

export type Features = ReadonlyMap<string, number>;

export type StageValues = Record<SleepStage, number>;

/** A multinomial logistic regression. The weights apply to features in their own units. */
export interface StageModel {
  intercepts: StageValues;
  weights: Record<string, StageValues>;
}

export function createStageValues(
  getValue: (stage: SleepStage, stageIndex: number) => number,
): StageValues {
  return Object.fromEntries(
    SLEEP_STAGES.map((stage, stageIndex) => [stage, getValue(stage, stageIndex)]),
  ) as StageValues;
}

export function calculateLogits(model: StageModel, features: Features): StageValues {
  const logits = { ...model.intercepts };
  for (const [name, weights] of Object.entries(model.weights)) {
    const value = features.get(name) ?? 0;
    for (const stage of SLEEP_STAGES) logits[stage] += weights[stage] * value;
  }
  return logits;
}

export function calculateSoftmax(logits: StageValues): StageValues {
  const maxLogit = Math.max(...Object.values(logits));
  const sum = SLEEP_STAGES.reduce((total, stage) => total + Math.exp(logits[stage] - maxLogit), 0);
  return createStageValues((stage) => Math.exp(logits[stage] - maxLogit) / sum);
}
