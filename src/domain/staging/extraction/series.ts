import { EPOCHS_PER_MINUTE } from '../epoch';
import type { NightSignals } from '../night-signals';

/** No feature looks further back, which bounds the cost of an epoch however long the night is. */
export const WINDOW_MIN = 180;

/**
 * The epochs that have a value, newest first. A window of it ends at its newest value.
 * Parallel arrays and indexed loops are several times faster than objects without a JIT compiler.
 */
export interface Series {
  epochIndexes: readonly number[];
  values: readonly number[];
}

/**
 * Returns the window that ends at the signal's newest value up to `lastIndex`, since one signal
 * can lag another. Returns `null` if that value is older than `maxAgeMin`.
 */
export function createSeries(
  signals: NightSignals,
  signalName: 'meanBpm' | 'bpmDeviation' | 'motionPeakG',
  lastIndex: number,
  maxAgeMin: number,
): Series | null {
  const epochIndexes: number[] = [];
  const values: number[] = [];
  let firstIndex = lastIndex - maxAgeMin * EPOCHS_PER_MINUTE;
  for (let epochIndex = lastIndex; epochIndex >= firstIndex; epochIndex -= 1) {
    const value = signals.getEpoch(epochIndex)?.[signalName] ?? null;
    if (value === null) continue;
    if (values.length === 0) firstIndex = epochIndex - WINDOW_MIN * EPOCHS_PER_MINUTE + 1;
    epochIndexes.push(epochIndex);
    values.push(value);
  }
  return values.length > 0 ? { epochIndexes, values } : null;
}

export function mapSeries(
  { epochIndexes, values }: Series,
  transform: (value: number, index: number) => number,
): Series {
  return { epochIndexes, values: values.map(transform) };
}

/** `isKept` is called once for each value, oldest first. */
export function filterSeries(
  series: Series,
  isKept: (value: number, epochIndex: number) => boolean,
): Series {
  const epochIndexes: number[] = [];
  const values: number[] = [];
  for (let index = series.values.length - 1; index >= 0; index -= 1) {
    const epochIndex = series.epochIndexes[index] ?? 0;
    const value = series.values[index] ?? 0;
    if (!isKept(value, epochIndex)) continue;
    epochIndexes.push(epochIndex);
    values.push(value);
  }
  return { epochIndexes: epochIndexes.reverse(), values: values.reverse() };
}

export function listValues({ epochIndexes, values }: Series, windowMin: number): number[] {
  const epochCount = windowMin * EPOCHS_PER_MINUTE;
  const firstIndex = (epochIndexes[0] ?? 0) - epochCount + 1;
  let count = Math.min(epochCount, values.length);
  while ((epochIndexes[count - 1] ?? firstIndex) < firstIndex) count -= 1;
  return values.slice(0, count);
}
