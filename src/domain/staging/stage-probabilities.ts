import { isSparseInput, type EpochFeatures, type InputType } from './extraction/extract-features';
import {
  calculateLogits,
  calculateSoftmax,
  createStageValues,
  type StageModel,
  type StageValues,
} from './stage-model';

export interface StageModels {
  shipped: Record<InputType, StageModel>;
  /** Trained on the sleeper's own nights, with the features of the `sparse` input type. */
  personal: StageModel | null;
}

export function calculateStageProbabilities(
  { shipped, personal }: StageModels,
  { inputType, features }: EpochFeatures,
): StageValues {
  const shippedLogits = calculateLogits(shipped[inputType], features);
  // Dense heart rate tells more than the background readings that the personal model knows.
  if (!personal || !isSparseInput(inputType)) return calculateSoftmax(shippedLogits);

  // Past nights have no motion, so its effect is the difference between the two shipped models.
  const personalLogits = calculateLogits(personal, features);
  const sparseLogits = calculateLogits(shipped.sparse, features);
  return calculateSoftmax(
    createStageValues(
      (stage) => personalLogits[stage] + shippedLogits[stage] - sparseLogits[stage],
    ),
  );
}
