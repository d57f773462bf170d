import { EPOCHS_PER_MINUTE } from './epoch';
import type { NightSignals } from './night-signals';

/** No feature looks further back, which bounds the cost of an epoch however long the night is. */
const WINDOW_EPOCH_COUNT = 180 * EPOCHS_PER_MINUTE;

/** One value per epoch, newest first, so an index is an age. `null` is an epoch without one. */
export type Series = readonly (number | null)[];

type SignalName = 'meanBpm' | 'bpmDeviation' | 'motionPeakG';

/**
 * Returns the window that ends at the signal's newest value up to `epochIndex`, since one signal
 * can lag another. Returns `null` if that value is older than `maxAgeMin`.
 */
export function getSeries(
  signals: NightSignals,
  signalName: SignalName,
  epochIndex: number,
  maxAgeMin: number,
): Series | null {
  const getValue = (index: number): number | null => signals.getEpoch(index)?.[signalName] ?? null;
  let newestIndex = epochIndex;
  while (getValue(newestIndex) === null) {
    newestIndex -= 1;
    if (epochIndex - newestIndex > maxAgeMin * EPOCHS_PER_MINUTE) return null;
  }
  const series: (number | null)[] = [];
  for (let age = 0; age < WINDOW_EPOCH_COUNT; age += 1) series.push(getValue(newestIndex - age));
  return series;
}

/** The exponentially weighted mean of the values present, or 0 if there is none. */
export function calculateRecentMean(series: Series, halfLifeMin: number): number {
  const decay = 0.5 ** (1 / (halfLifeMin * EPOCHS_PER_MINUTE));
  let weight = 1;
  let weightSum = 0;
  let sum = 0;
  for (const value of series) {
    if (value !== null) {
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
  const signSum = values.reduce((sum, other) => sum + Math.sign(value - other), 0);
  return (1 + signSum / values.length) / 2;
}

export function mapValues(series: Series, transform: (value: number) => number): Series {
  return series.map((value) => (value === null ? null : transform(value)));
}

function listValues(series: Series, windowMin: number): number[] {
  return series.slice(0, windowMin * EPOCHS_PER_MINUTE).filter((value) => value !== null);
}
