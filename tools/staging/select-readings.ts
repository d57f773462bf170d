import type { LabeledNight } from './read-dataset';
import type { HeartRateReading } from '../../src/domain/sleep/health-samples';
import type { InputType } from '../../src/domain/staging/extraction/extract-features';
import type { SignalReadings } from '../../src/domain/staging/night-signals';
import { thinHeartRate } from '../../src/domain/staging/training/thin-heart-rate';
import { MINUTE_MS } from '../../src/domain/time/duration';

const SPARSE_INTERVAL_MS = 5 * MINUTE_MS;

/** A night is sampled at several phases, so that no model fits one choice of sparse readings. */
export const PHASES_MS = [0, 0.2, 0.4, 0.6, 0.8].map((share) => share * SPARSE_INTERVAL_MS);

/** Reduces a night's signals to those of `inputType`. Sparse heart rate starts at `phaseMs`. */
export function selectReadings(
  { heartRate, motion }: LabeledNight,
  inputType: InputType,
  phaseMs = 0,
): SignalReadings {
  switch (inputType) {
    case 'denseWithMotion':
      return { heartRate, motion };
    case 'dense':
      return { heartRate, motion: [] };
    case 'sparseWithMotion':
      return { heartRate: sampleHeartRate(heartRate, phaseMs), motion };
    case 'sparse':
      return { heartRate: sampleHeartRate(heartRate, phaseMs), motion: [] };
    case 'motion':
      return { heartRate: [], motion };
  }
}

function sampleHeartRate(
  readings: readonly HeartRateReading[],
  phaseMs: number,
): HeartRateReading[] {
  return thinHeartRate(
    readings.filter(({ at }) => at >= phaseMs),
    SPARSE_INTERVAL_MS,
  );
}
