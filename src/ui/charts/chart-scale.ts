/** A position in points, from the top left of a chart. */
export interface Point {
  x: number;
  y: number;
}

export type Scale = (value: number) => number;

interface ValueAxis {
  min: number;
  max: number;
  ticks: number[];
}

const MAX_STEP_COUNT = 3;

export function createLinearScale(
  [inputStart, inputEnd]: readonly [number, number],
  [outputStart, outputEnd]: readonly [number, number],
): Scale {
  return (value) =>
    outputStart + ((value - inputStart) / (inputEnd - inputStart)) * (outputEnd - outputStart);
}

/** Covers `values`, which must not be empty, with 2 to 4 ticks at multiples of `step`. */
export function calculateValueAxis(values: readonly number[], step: number): ValueAxis {
  const min = Math.floor(Math.min(...values) / step) * step;
  const stepCount = Math.max(1, Math.ceil((Math.max(...values) - min) / step));
  if (stepCount > MAX_STEP_COUNT) return calculateValueAxis(values, 2 * step);
  return createValueAxis(min, min + stepCount * step, step);
}

export function createValueAxis(min: number, max: number, step: number): ValueAxis {
  const ticks = Array.from({ length: (max - min) / step + 1 }, (_, index) => min + index * step);
  return { min, max, ticks };
}
