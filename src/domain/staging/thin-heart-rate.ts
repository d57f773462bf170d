import type { HeartRateReading } from '../sleep/health-samples';

/** Keeps each reading that is at least `minIntervalMs` after the previous one kept. */
export function thinHeartRate(
  readings: readonly HeartRateReading[],
  minIntervalMs: number,
): HeartRateReading[] {
  const thinned: HeartRateReading[] = [];
  for (const reading of [...readings].sort((first, second) => first.at - second.at)) {
    if (reading.at - (thinned.at(-1)?.at ?? -Infinity) >= minIntervalMs) thinned.push(reading);
  }
  return thinned;
}
