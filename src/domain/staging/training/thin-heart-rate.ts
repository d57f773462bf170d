import type { HeartRateReading } from '../../sleep/health-samples';
import { sortByTime } from '../../time/timestamp';

/** Keeps each reading that is at least `minIntervalMs` after the previous one kept. */
export function thinHeartRate(
  readings: readonly HeartRateReading[],
  minIntervalMs: number,
): HeartRateReading[] {
  const thinned: HeartRateReading[] = [];
  for (const reading of sortByTime(readings)) {
    if (reading.at - (thinned.at(-1)?.at ?? -Infinity) >= minIntervalMs) thinned.push(reading);
  }
  return thinned;
}
