import type { Point } from './chart-scale';

/** Splits `items` between each two neighbors for which `hasGap` is true. */
export function splitIntoRuns<Item>(
  items: readonly Item[],
  hasGap: (previous: Item, next: Item) => boolean,
): Item[][] {
  const runs: Item[][] = [];
  items.forEach((item, index) => {
    const previous = items[index - 1];
    if (previous === undefined || hasGap(previous, item)) runs.push([]);
    runs.at(-1)?.push(item);
  });
  return runs;
}

/**
 * Samples a monotone cubic curve through `run` at even steps of at least `minStep`. The curve passes
 * through every point and never overshoots one. `x` must increase strictly.
 */
export function resampleRun(run: readonly Point[], minStep: number): Point[] {
  const [first, second] = run;
  const last = run.at(-1);
  if (!first || !second || !last) return [...run];

  const stepCount = Math.max(1, Math.floor((last.x - first.x) / minStep));
  return Array.from({ length: stepCount + 1 }, (_, stepIndex) => {
    const x = Math.min(last.x, first.x + ((last.x - first.x) * stepIndex) / stepCount);
    return { x, y: interpolateRun(run, x) };
  });
}

function interpolateRun(run: readonly Point[], x: number): number {
  const endIndex = run.findIndex((point, index) => index > 0 && point.x >= x);
  const [start, end] = run.slice(endIndex - 1);
  if (!start || !end) throw new RangeError(`x ${x} is outside of the run.`);

  const width = end.x - start.x;
  const startTangent = width * calculateSlope(run[endIndex - 2], start, end);
  const endTangent = width * calculateSlope(start, end, run[endIndex + 1]);
  const fraction = (x - start.x) / width;
  const remainder = 1 - fraction;
  // The cubic Hermite polynomial.
  return (
    start.y +
    (end.y - start.y) * fraction ** 2 * (3 - 2 * fraction) +
    fraction * remainder * (startTangent * remainder - endTangent * fraction)
  );
}

/** The harmonic mean of both sides' slopes. It is 0 at an extremum and at either end of a run. */
function calculateSlope(
  previous: Point | undefined,
  point: Point,
  next: Point | undefined,
): number {
  if (!previous || !next) return 0;
  const leftSlope = (point.y - previous.y) / (point.x - previous.x);
  const rightSlope = (next.y - point.y) / (next.x - point.x);
  return leftSlope * rightSlope > 0 ? (2 * leftSlope * rightSlope) / (leftSlope + rightSlope) : 0;
}
