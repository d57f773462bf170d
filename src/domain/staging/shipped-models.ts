import type { InputType } from './extraction/extract-features';
import shippedWeights from './shipped-weights.json';
import type { StageModel } from './stage-model';

/** Written by `npm run stages:train`. */
export const SHIPPED_MODELS: Record<InputType, StageModel> = shippedWeights;

/** The license of the training data requires this notice. */
export const TRAINING_DATA_CREDIT =
  'Live stage estimates were trained on “Motion and heart rate from a wrist-worn wearable and ' +
  'labeled sleep from polysomnography” (Walch O., 2019, PhysioNet, doi:10.13026/hmhs-py35), ' +
  'available under the ODC Attribution License.';
