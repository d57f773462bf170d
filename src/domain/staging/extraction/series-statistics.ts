import { EPOCHS_PER_MINUTE } from '../epoch';
import { listValues, type Series } from './series';

const NEGLIGIBLE_WEIGHT = 0.01;
/** Keeps the floating-point error of a mean from breaking a tie. */
const TIE_TOLERANCE = 1e-6;

/** The factor by which a weight shrinks from one epoch to the next. */
export function calculateDecay(halfLifeMin: number): number {
  return 0.5 ** (1 / (halfLifeMin * EPOCHS_PER_MINUTE));
}

/** The exponentially weighted mean, or 0 for an empty series. */
export function calculateRecentMean({ epochIndexes, values }: Series, halfLifeMin: number): number {
  const decay = calculateDecay(halfLifeMin);
  const { length } = values;
  let weightEpochIndex = epochIndexes[0] ?? 0;
  let weight = 1;
  let weightSum = 0;
  let sum = 0;
  for (let index = 0; index < length && weight > NEGLIGIBLE_WEIGHT; index += 1) {
    const epochIndex = epochIndexes[index] ?? 0;
    for (; weightEpochIndex > epochIndex; weightEpochIndex -= 1) weight *= decay;
    sum += weight * (values[index] ?? 0);
    weightSum += weight;
  }
  return length === 0 ? 0 : sum / weightSum;
}

export function sortWindow(series: Series, windowMin: number): Float64Array {
  return new Float64Array(listValues(series, windowMin)).sort();
}

export function getQuantile(sortedValues: Float64Array, quantile: number): number {
  return sortedValues[Math.floor(quantile * (sortedValues.length - 1))] ?? 0;
}

/** The share of the window that is below `value`. Ties count half. */
export function calculateRank(series: Series, value: number, windowMin: number): number {
  const values = listValues(series, windowMin);
  let lowerCount = 0;
  for (const other of values) {
    if (other < value - TIE_TOLERANCE) lowerCount += 1;
    else if (other <= value + TIE_TOLERANCE) lowerCount += 0.5;
  }
  return lowerCount / values.length;
}
