import type { BiometricReading, BiometricSample, BiometricType } from './health-samples';
import type { Night } from './night';
import { calculateMean, clamp } from '../math/statistics';
import { MINUTE_MS } from '../time/duration';
import type { Interval } from '../time/timestamp';

export interface NightBiometric extends BiometricReading {
  type: BiometricType;
  sampleId: string;
}

export type BiometricAverages = Pick<Night, 'avgHr' | 'hrv' | 'wristTemp'>;

/**
 * Keeps the first sample of each type in each minute of `span`. A workout session writes heart
 * rate every 5 s, which would outweigh the rest of the night and multiply the stored rows.
 */
export function selectNightBiometrics(
  samples: readonly BiometricSample[],
  span: Interval,
): NightBiometric[] {
  const sortedSamples = samples
    .filter(({ startAt, endAt }) => endAt >= span.startAt && startAt <= span.endAt)
    .filter(({ value }) => value > 0)
    .sort((first, second) => first.startAt - second.startAt || first.value - second.value);
  const biometricsByMinute = new Map<string, NightBiometric>();
  for (const { id, type, startAt, value } of sortedSamples) {
    const at = clamp(startAt, span.startAt, span.endAt);
    const key = `${type} ${Math.floor(at / MINUTE_MS)}`;
    if (!biometricsByMinute.has(key))
      biometricsByMinute.set(key, { type, at, value, sampleId: id });
  }
  return [...biometricsByMinute.values()];
}

export function calculateBiometricAverages(
  biometrics: readonly NightBiometric[],
): BiometricAverages {
  const calculateAverage = (type: BiometricType): number | null =>
    calculateMean(biometrics.filter((reading) => reading.type === type).map(({ value }) => value));
  return {
    avgHr: calculateAverage('heartRate'),
    hrv: calculateAverage('hrv'),
    wristTemp: calculateAverage('wristTemperature'),
  };
}
