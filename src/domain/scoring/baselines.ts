import { calculateMedian } from '../math/statistics';
import type { BiometricAverages } from '../sleep/biometrics';

export const BASELINE_NIGHT_COUNT = 30;
export const MIN_BASELINE_NIGHT_COUNT = 5;

/** The sleeper's usual values. Each is `null` until enough nights have measured it. */
export type Baselines = BiometricAverages;

/** `earlierNights` are the complete nights before the one to compare, oldest first. */
export function calculateBaselines(earlierNights: readonly BiometricAverages[]): Baselines {
  const baselineNights = earlierNights.slice(-BASELINE_NIGHT_COUNT);
  const calculateBaseline = (field: keyof Baselines): number | null => {
    const values = baselineNights.flatMap((night) => night[field] ?? []);
    return values.length < MIN_BASELINE_NIGHT_COUNT ? null : calculateMedian(values);
  };
  return {
    avgHr: calculateBaseline('avgHr'),
    hrv: calculateBaseline('hrv'),
    wristTemp: calculateBaseline('wristTemp'),
  };
}
