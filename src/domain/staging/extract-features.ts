import { EPOCHS_PER_MINUTE } from './epoch';
import { extractDenseHeartRateFeatures, extractHeartRateFeatures } from './heart-rate-features';
import { extractMotionFeatures } from './motion-features';
import type { NightSignals } from './night-signals';
import { getSeries } from './series';
import type { Features } from './stage-model';
import { extractTimeFeatures } from './time-features';

/** Background heart rate is measured every 5 min and reaches the phone up to 15 min later. */
const HEART_RATE_MAX_AGE_MIN = 25;
const CONTINUOUS_SIGNAL_MAX_AGE_MIN = 2;

/** The combinations of signals that an epoch can have. Each has its own model. */
export const INPUT_TYPES = [
  'denseWithMotion',
  'dense',
  'sparseWithMotion',
  'sparse',
  'motion',
] as const;
export type InputType = (typeof INPUT_TYPES)[number];

export interface EpochFeatures {
  inputType: InputType;
  features: Features;
}

/** Reads no epoch after `epochIndex`. Returns `null` without a recent signal. */
export function extractFeatures(signals: NightSignals, epochIndex: number): EpochFeatures | null {
  const bpm = getSeries(signals, 'meanBpm', epochIndex, HEART_RATE_MAX_AGE_MIN);
  const deviation = getSeries(signals, 'bpmDeviation', epochIndex, CONTINUOUS_SIGNAL_MAX_AGE_MIN);
  const peakG = getSeries(signals, 'motionPeakG', epochIndex, CONTINUOUS_SIGNAL_MAX_AGE_MIN);
  if (!bpm && !peakG) return null;

  const features = {
    ...extractTimeFeatures((epochIndex + 1) / EPOCHS_PER_MINUTE),
    ...(bpm && extractHeartRateFeatures(bpm)),
    ...(deviation && extractDenseHeartRateFeatures(deviation)),
    ...(peakG && extractMotionFeatures(peakG)),
  };
  if (deviation) return { inputType: peakG ? 'denseWithMotion' : 'dense', features };
  if (bpm) return { inputType: peakG ? 'sparseWithMotion' : 'sparse', features };
  return { inputType: 'motion', features };
}
