/** Milliseconds since the Unix epoch. Names of this type end in `At`, or are `at` or `now`. */
export type Timestamp = number;

/** The half-open interval `[startAt, endAt)`. */
export interface Interval {
  startAt: Timestamp;
  endAt: Timestamp;
}

export function sortByTime<T extends { at: Timestamp }>(items: readonly T[]): T[] {
  return [...items].sort((first, second) => first.at - second.at);
}

export function findEarliestAfter(
  times: readonly Timestamp[],
  afterAt: Timestamp,
): Timestamp | null {
  const laterTimes = times.filter((at) => at > afterAt);
  return laterTimes.length > 0 ? Math.min(...laterTimes) : null;
}
