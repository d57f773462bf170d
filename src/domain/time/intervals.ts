import type { Interval } from './timestamp';

export function getDurationMs({ startAt, endAt }: Interval): number {
  return endAt - startAt;
}

/** Intervals that only touch do not overlap. */
export function hasOverlap(first: Interval, second: Interval): boolean {
  return first.startAt < second.endAt && second.startAt < first.endAt;
}

export function containsInterval(outer: Interval, inner: Interval): boolean {
  return outer.startAt <= inner.startAt && inner.endAt <= outer.endAt;
}

export function padInterval({ startAt, endAt }: Interval, paddingMs: number): Interval {
  return { startAt: startAt - paddingMs, endAt: endAt + paddingMs };
}

/** The result ends before it starts when `interval` lies outside `bounds`. */
export function clipInterval(interval: Interval, bounds: Interval): Interval {
  return {
    startAt: Math.max(interval.startAt, bounds.startAt),
    endAt: Math.min(interval.endAt, bounds.endAt),
  };
}

/** From the earliest start to the latest end. `intervals` must not be empty. */
export function getSpan(intervals: readonly Interval[]): Interval {
  return {
    startAt: intervals.reduce((at, { startAt }) => Math.min(at, startAt), Infinity),
    endAt: intervals.reduce((at, { endAt }) => Math.max(at, endAt), -Infinity),
  };
}

export function sortByStart<T extends Interval>(intervals: readonly T[]): T[] {
  return [...intervals].sort((first, second) => first.startAt - second.startAt);
}

/** Counts each instant once. */
export function calculateUnionMs(intervals: readonly Interval[]): number {
  let unionMs = 0;
  let coveredUntilAt = -Infinity;
  for (const { startAt, endAt } of sortByStart(intervals)) {
    unionMs += Math.max(0, endAt - Math.max(startAt, coveredUntilAt));
    coveredUntilAt = Math.max(coveredUntilAt, endAt);
  }
  return unionMs;
}
