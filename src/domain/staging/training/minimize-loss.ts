import type { SlicedComputation } from './sliced-computation';
import { addScaled, calculateDotProduct } from './vector';

const MAX_ITERATION_COUNT = 100;
const HISTORY_LENGTH = 20;
const LOSS_TOLERANCE = 1e-6;
const SUFFICIENT_DECREASE = 1e-4;
const MIN_STEP_SIZE = 1e-6;

export interface LossEvaluation {
  parameters: Float64Array;
  loss: number;
  gradient: Float64Array;
}

type LossFunction = (parameters: Float64Array) => SlicedComputation<LossEvaluation>;

interface Correction {
  parameterChange: Float64Array;
  gradientChange: Float64Array;
  curvature: number;
}

/** Minimizes a smooth convex function with L-BFGS, starting from zero. Deterministic. */
export function* minimizeLoss(
  evaluateLoss: LossFunction,
  parameterCount: number,
): SlicedComputation<Float64Array> {
  let current = yield* evaluateLoss(new Float64Array(parameterCount));
  let history: Correction[] = [];
  let scale = 1;
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration += 1) {
    const ascent = applyInverseHessian(current.gradient, history, scale);
    const next = yield* searchLine(evaluateLoss, current, ascent);
    if (current.loss - next.loss < LOSS_TOLERANCE) return next.parameters;

    const parameterChange = addScaled(next.parameters, current.parameters, -1);
    const gradientChange = addScaled(next.gradient, current.gradient, -1);
    const curvature = calculateDotProduct(parameterChange, gradientChange);
    history = [{ parameterChange, gradientChange, curvature }, ...history].slice(0, HISTORY_LENGTH);
    scale = curvature / calculateDotProduct(gradientChange, gradientChange);
    current = next;
  }
  return current.parameters;
}

/** The L-BFGS recursion. `history` is newest first, and `scale` is the initial inverse Hessian. */
function applyInverseHessian(
  vector: Float64Array,
  history: readonly Correction[],
  scale: number,
): Float64Array {
  const [newest, ...older] = history;
  if (!newest) return vector.map((value) => value * scale);

  const { parameterChange, gradientChange, curvature } = newest;
  const alpha = calculateDotProduct(parameterChange, vector) / curvature;
  const result = applyInverseHessian(addScaled(vector, gradientChange, -alpha), older, scale);
  const beta = calculateDotProduct(gradientChange, result) / curvature;
  return addScaled(result, parameterChange, alpha - beta);
}

/** Halves the step against `ascent` until it meets the Armijo condition, or returns `start`. */
function* searchLine(
  evaluateLoss: LossFunction,
  start: LossEvaluation,
  ascent: Float64Array,
): SlicedComputation<LossEvaluation> {
  const slope = calculateDotProduct(start.gradient, ascent);
  for (let stepSize = 1; stepSize >= MIN_STEP_SIZE; stepSize /= 2) {
    const candidate = yield* evaluateLoss(addScaled(start.parameters, ascent, -stepSize));
    if (candidate.loss <= start.loss - SUFFICIENT_DECREASE * stepSize * slope) return candidate;
  }
  return start;
}
