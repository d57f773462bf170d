import { minimizeLoss, type LossEvaluation } from './minimize-loss';
import type { SlicedComputation } from './sliced-computation';
import { createStageValues, type StageModel } from '../stage-model';
import type { TrainingExample } from './training-examples';
import { addScaledInPlace, calculateDotProduct } from './vector';
import { calculateMean, calculateStandardDeviation, calculateSum } from '../../math/statistics';
import { SLEEP_STAGES } from '../../sleep/stages';

/** Relative to the mean loss per example. */
const L2_PENALTY = 0.003;
/** Probabilities are divided by the stage's share to this power, or core would nearly always win. */
const PRIOR_EXPONENT = 0.5;
/** Keeps a nearly constant feature from receiving a huge weight. */
const MIN_FEATURE_DEVIATION = 0.01;
const ROWS_PER_SLICE = 400;
const STAGE_COUNT = SLEEP_STAGES.length;

interface FeatureScale {
  name: string;
  mean: number;
  deviation: number;
}

interface Row {
  /** The standardized features, then 1 for the intercept. */
  values: Float64Array;
  stageIndex: number;
}

/** Fits a multinomial logistic regression with L2 regularization on `featureNames`. */
export function* trainStageModel(
  examples: readonly TrainingExample[],
  featureNames: readonly string[],
): SlicedComputation<StageModel> {
  const scales: FeatureScale[] = [];
  for (const name of featureNames) {
    scales.push(calculateScale(examples, name));
    yield;
  }
  const rows: Row[] = [];
  for (const example of examples) {
    rows.push(createRow(example, scales));
    if (rows.length % ROWS_PER_SLICE === 0) yield;
  }
  const parameters = yield* minimizeLoss(
    (candidate) => evaluateLoss(rows, candidate),
    STAGE_COUNT * (scales.length + 1),
  );
  return createModel(parameters, scales, rows);
}

function calculateScale(examples: readonly TrainingExample[], name: string): FeatureScale {
  const values = examples.map(({ features }) => features.get(name) ?? 0);
  const deviation = Math.max(calculateStandardDeviation(values), MIN_FEATURE_DEVIATION);
  return { name, mean: calculateMean(values) ?? 0, deviation };
}

function createRow({ features, stage }: TrainingExample, scales: readonly FeatureScale[]): Row {
  const values = scales.map(
    ({ name, mean, deviation }) => ((features.get(name) ?? 0) - mean) / deviation,
  );
  return { values: new Float64Array([...values, 1]), stageIndex: SLEEP_STAGES.indexOf(stage) };
}

/** A view of one stage's weights and intercept. */
function getStageVector(vector: Float64Array, stageIndex: number): Float64Array {
  const length = vector.length / STAGE_COUNT;
  return vector.subarray(stageIndex * length, (stageIndex + 1) * length);
}

/** The mean cross-entropy plus the penalty on the weights, with its gradient. */
function* evaluateLoss(
  rows: readonly Row[],
  parameters: Float64Array,
): SlicedComputation<LossEvaluation> {
  const gradient = new Float64Array(parameters.length);
  const stages = SLEEP_STAGES.map((_, index) => ({
    index,
    parameters: getStageVector(parameters, index),
    gradient: getStageVector(gradient, index),
    odds: 0,
  }));
  let loss = 0;
  for (let start = 0; start < rows.length; start += ROWS_PER_SLICE) {
    loss += accumulateCrossEntropy(rows.slice(start, start + ROWS_PER_SLICE), stages, rows.length);
    yield;
  }
  for (const stage of stages) {
    const weights = stage.parameters.subarray(0, -1);
    loss += (L2_PENALTY / 2) * calculateDotProduct(weights, weights);
    addScaledInPlace(stage.gradient.subarray(0, -1), weights, L2_PENALTY);
  }
  return { parameters, loss, gradient };
}

interface StageAccumulator {
  index: number;
  parameters: Float64Array;
  gradient: Float64Array;
  /** The unnormalized probability for the current row. */
  odds: number;
}

/** Adds the part of `rows` in the mean gradient to `stages`, and returns their part in the loss. */
function accumulateCrossEntropy(
  rows: readonly Row[],
  stages: readonly StageAccumulator[],
  totalRowCount: number,
): number {
  let loss = 0;
  for (const { values, stageIndex } of rows) {
    let oddsSum = 0;
    for (const stage of stages) {
      stage.odds = Math.exp(calculateDotProduct(stage.parameters, values));
      oddsSum += stage.odds;
    }
    for (const stage of stages) {
      const probability = stage.odds / oddsSum;
      const isLabel = stage.index === stageIndex;
      if (isLabel) loss -= Math.log(probability);
      addScaledInPlace(stage.gradient, values, (probability - (isLabel ? 1 : 0)) / totalRowCount);
    }
  }
  return loss / totalRowCount;
}

/** Folds the standardization and the prior correction into the weights and intercepts. */
function createModel(
  parameters: Float64Array,
  scales: readonly FeatureScale[],
  rows: readonly Row[],
): StageModel {
  const getParameter = (stageIndex: number, index: number): number =>
    getStageVector(parameters, stageIndex)[index] ?? 0;
  const features = scales.map((scale, index) => ({
    ...scale,
    weights: createStageValues(
      (_, stageIndex) => getParameter(stageIndex, index) / scale.deviation,
    ),
  }));
  const intercepts = createStageValues((stage, stageIndex) => {
    const rowCount = rows.filter((row) => row.stageIndex === stageIndex).length;
    const share = (rowCount + 1) / (rows.length + STAGE_COUNT);
    const meanLogit = calculateSum(features.map(({ weights, mean }) => weights[stage] * mean));
    return getParameter(stageIndex, scales.length) - meanLogit - PRIOR_EXPONENT * Math.log(share);
  });
  return {
    intercepts,
    weights: Object.fromEntries(features.map(({ name, weights }) => [name, weights])),
  };
}
