import { EPOCHS_PER_MINUTE } from './epoch';

/** No feature looks further back, which bounds the cost of an epoch however long the night is. */
export const WINDOW_MIN = 180;

const NEGLIGIBLE_WEIGHT_SHARE = 0.0001;

/** One value per epoch, newest first, so an index is an age. `null` is an epoch without one. */
export type Series = readonly (number | null)[];

/**
 * Returns the window that ends at the newest value up to `epochIndex`, since one signal can lag
 * another. Returns `null` if that value is older than `maxAgeMin`.
 */
export function createSeries(
  getValue: (epochIndex: number) => number | null,
  epochIndex: number,
  maxAgeMin: number,
): Series | null {
  let newestIndex = epochIndex;
  while (getValue(newestIndex) === null) {
    newestIndex -= 1;
    if (epochIndex - newestIndex > maxAgeMin * EPOCHS_PER_MINUTE) return null;
  }
  const oldestIndex = newestIndex - WINDOW_MIN * EPOCHS_PER_MINUTE + 1;
  const series: (number | null)[] = [];
  for (let index = newestIndex; index >= oldestIndex; index -= 1) series.push(getValue(index));
  return series;
}

/** The factor by which a weight shrinks from one epoch to the next. */
export function calculateDecay(halfLifeMin: number): number {
  return 0.5 ** (1 / (halfLifeMin * EPOCHS_PER_MINUTE));
}

/** The exponentially weighted mean of the values present, or 0 if there is none. */
export function calculateRecentMean(series: Series, halfLifeMin: number): number {
  const decay = calculateDecay(halfLifeMin);
  let weight = 1;
  let weightSum = 0;
  let sum = 0;
  for (const value of series) {
    if (value !== null) {
      if (weight < NEGLIGIBLE_WEIGHT_SHARE * weightSum) break;
      sum += weight * value;
      weightSum += weight;
    }
    weight *= decay;
  }
  return weightSum === 0 ? 0 : sum / weightSum;
}

export function calculateQuantile(series: Series, quantile: number, windowMin: number): number {
  const sorted = new Float64Array(listValues(series, windowMin)).sort();
  return sorted[Math.floor(quantile * (sorted.length - 1))] ?? 0;
}

/** The share of the window that is below `value`. Ties count half. */
export function calculateRank(series: Series, value: number, windowMin: number): number {
  const values = listValues(series, windowMin);
  // Rounding keeps the floating-point error of a mean from breaking a tie.
  const signSum = values.reduce(
    (sum, other) => sum + Math.sign(Math.round(100 * (value - other))),
    0,
  );
  return (1 + signSum / values.length) / 2;
}

export function mapValues(
  series: Series,
  transform: (value: number, age: number) => number | null,
): Series {
  return series.map((value, age) => (value === null ? null : transform(value, age)));
}

export function listValues(series: Series, windowMin: number): number[] {
  return series.slice(0, windowMin * EPOCHS_PER_MINUTE).filter((value) => value !== null);
}
