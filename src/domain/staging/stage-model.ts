import { SLEEP_STAGES, type SleepStage } from '../sleep/stages';

/** Feature values by name. */
export type Features = Record<string, number>;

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
  const entries = Object.entries(model.weights);
  return createStageValues((stage) =>
    entries.reduce(
      (sum, [name, weights]) => sum + weights[stage] * (features[name] ?? 0),
      model.intercepts[stage],
    ),
  );
}

export function calculateSoftmax(logits: StageValues): StageValues {
  const maxLogit = Math.max(...Object.values(logits));
  const sum = SLEEP_STAGES.reduce((total, stage) => total + Math.exp(logits[stage] - maxLogit), 0);
  return createStageValues((stage) => Math.exp(logits[stage] - maxLogit) / sum);
}
