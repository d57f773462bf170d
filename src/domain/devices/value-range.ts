import type { ValueRange } from './device';
import { clamp, roundToDecimals } from '../math/statistics';

/** A share of one step. With steps of 33.33, the value 100 counts as the third step. */
const GRID_TOLERANCE = 0.01;
const VALUE_DECIMAL_COUNT = 4;

/** Clamps `value` to `range` and rounds it to the nearest step. */
export function snapToRange(value: number, range: ValueRange): number {
  return getGridValue(Math.round(getGridPosition(value, range)), range);
}

/** The lowest level at which a lamp or fan is still on. */
export function getMinimumLevel(range: ValueRange): number {
  return range.min > 0 ? range.min : getGridValue(1, range);
}

/** Never returns off: 10% on a fan with speeds 0 to 3 is 1. */
export function convertPercentToLevel(percent: number, range: ValueRange): number {
  return Math.max(getMinimumLevel(range), snapToRange((percent * range.max) / 100, range));
}

export function convertLevelToPercent(level: number, range: ValueRange): number {
  return Math.max(level > 0 ? 1 : 0, Math.round((level / range.max) * 100));
}

/**
 * Lists the values that lead from `start` (excluded, and possibly off the grid) to `target`.
 * Neighbors differ by at most `maxChange`, or by one step of `range` if that is larger.
 */
export function listRampValues(
  start: number,
  target: number,
  range: ValueRange,
  maxChange = range.step,
): number[] {
  const targetIndex = Math.round(getGridPosition(target, range));
  const maxStride = Math.max(1, maxChange / range.step) + GRID_TOLERANCE;
  const values = new Set<number>();
  let position = getGridPosition(start, range);
  while (Math.abs(targetIndex - position) > GRID_TOLERANCE) {
    position =
      targetIndex > position
        ? Math.min(targetIndex, Math.floor(position + maxStride))
        : Math.max(targetIndex, Math.ceil(position - maxStride));
    values.add(getGridValue(position, range));
  }
  return [...values];
}

function getGridPosition(value: number, range: ValueRange): number {
  return (value - range.min) / range.step;
}

function getGridValue(index: number, range: ValueRange): number {
  const lastIndex = Math.floor(getGridPosition(range.max, range) + GRID_TOLERANCE);
  const value = range.min + clamp(index, 0, lastIndex) * range.step;
  return clamp(roundToDecimals(value, VALUE_DECIMAL_COUNT), range.min, range.max);
}
