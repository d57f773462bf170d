export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export function roundToDecimals(value: number, decimalCount: number): number {
  return Number(value.toFixed(decimalCount));
}

export function calculateSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns `null` when `values` is empty. */
export function calculateMean(values: readonly number[]): number | null {
  return values.length === 0 ? null : calculateSum(values) / values.length;
}

/** Returns `null` when `values` is empty. */
export function calculateMedian(values: readonly number[]): number | null {
  const sorted = [...values].sort((first, second) => first - second);
  const middleIndex = (sorted.length - 1) / 2;
  return calculateMean(sorted.slice(Math.floor(middleIndex), Math.ceil(middleIndex) + 1));
}

/** Of the whole population. Returns 0 when `values` is empty. */
export function calculateStandardDeviation(values: readonly number[]): number {
  const mean = calculateMean(values) ?? 0;
  return Math.sqrt(calculateMean(values.map((value) => (value - mean) ** 2)) ?? 0);
}
