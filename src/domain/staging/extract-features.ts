import { EPOCHS_PER_MINUTE } from './epoch';
import { extractDeviationFeatures, extractHeartRateFeatures } from './heart-rate-features';
import { createStillSeries, removeSpikes } from './heart-rate-filters';
import { extractMotionFeatures } from './motion-features';
import type { NightSignals } from './night-signals';
import { createSeries, type Series } from './series';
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

type SignalName = 'meanBpm' | 'bpmDeviation' | 'motionPeakG';

export interface EpochFeatures {
  inputType: InputType;
  features: Features;
}

export function isSparseInput(inputType: InputType): boolean {
  return inputType === 'sparse' || inputType === 'sparseWithMotion';
}

/** Reads no epoch after `epochIndex`. Returns `null` without a recent signal. */
export function extractFeatures(signals: NightSignals, epochIndex: number): EpochFeatures | null {
  const getSeries = (name: SignalName, maxAgeMin: number): Series | null =>
    createSeries((index) => signals.getEpoch(index)?.[name] ?? null, epochIndex, maxAgeMin);
  const bpm = getSeries('meanBpm', HEART_RATE_MAX_AGE_MIN);
  const deviation = getSeries('bpmDeviation', CONTINUOUS_SIGNAL_MAX_AGE_MIN);
  const peakG = getSeries('motionPeakG', CONTINUOUS_SIGNAL_MAX_AGE_MIN);
  if (!bpm && !peakG) return null;

  const isDense = deviation !== null;
  const stillBpm = bpm && peakG && (createStillSeries(signals, epochIndex) ?? bpm);
  const features = {
    ...extractTimeFeatures((epochIndex + 1) / EPOCHS_PER_MINUTE),
    ...(bpm && extractHeartRateFeatures('bpm', bpm, isDense)),
    ...(bpm && extractHeartRateFeatures('despikedBpm', removeSpikes(bpm), isDense)),
    ...(stillBpm && extractHeartRateFeatures('stillBpm', stillBpm, isDense)),
    ...(deviation && extractDeviationFeatures(deviation)),
    ...(peakG && extractMotionFeatures(peakG)),
  };
  if (isDense) return { inputType: peakG ? 'denseWithMotion' : 'dense', features };
  if (bpm) return { inputType: peakG ? 'sparseWithMotion' : 'sparse', features };
  return { inputType: 'motion', features };
}
