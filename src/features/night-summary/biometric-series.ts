import { calculateSum } from '../../domain/math/statistics';
import type { BiometricReading } from '../../domain/sleep/health-samples';
import { MINUTE_MS } from '../../domain/time/duration';
import { getDurationMs } from '../../domain/time/intervals';
import type { Interval } from '../../domain/time/timestamp';
import { splitIntoRuns } from '../../ui/charts/line-runs';

/** The watch measures about every 5 min, and often skips one or two measurements. */
const MAX_READING_GAP_MS = 20 * MINUTE_MS;

/** About 10 min each in a full night. A phone's width cannot resolve more. */
const BUCKET_COUNT = 48;

/** Splits `readings` at their gaps, and averages each run in equal buckets of `interval`. */
export function buildReadingRuns(
  readings: readonly BiometricReading[],
  interval: Interval,
): BiometricReading[][] {
  const getBucketIndex = ({ at }: BiometricReading): number =>
    Math.floor((BUCKET_COUNT * (at - interval.startAt)) / getDurationMs(interval));
  return splitIntoRuns(
    readings,
    (previous, next) => next.at - previous.at > MAX_READING_GAP_MS,
  ).map((run) =>
    splitIntoRuns(run, (previous, next) => getBucketIndex(previous) !== getBucketIndex(next)).map(
      averageReadings,
    ),
  );
}

/** `Average, 2 above your usual 54`. It compares the rounded values, which are the ones shown. */
export function describeAverage(average: number, baseline: number | null): string {
  if (baseline === null) return 'Average, still learning your usual';
  const usual = Math.round(baseline);
  const difference = Math.round(average) - usual;
  if (difference === 0) return 'Average, the same as your usual';
  return `Average, ${Math.abs(difference)} ${difference > 0 ? 'above' : 'below'} your usual ${usual}`;
}

function averageReadings(readings: readonly BiometricReading[]): BiometricReading {
  return {
    at: calculateSum(readings.map(({ at }) => at)) / readings.length,
    value: calculateSum(readings.map(({ value }) => value)) / readings.length,
  };
}
