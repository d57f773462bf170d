import { EPOCHS_PER_MINUTE } from '../epoch';
import { extractDeviationFeatures, extractHeartRateFeatures } from './heart-rate-features';
import { removeMovement, removeSpikes } from './heart-rate-filters';
import { extractMotionFeatures } from './motion-features';
import type { NightSignals } from '../night-signals';
import { createSeries } from './series';
import type { Features } from '../stage-model';
import { extractTimeFeatures } from './time-features';

/** With older heart rate, motion alone gives better estimates. */
const HEART_RATE_MAX_AGE_MIN = 14;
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

export function isSparseInput(inputType: InputType): boolean {
  return inputType === 'sparse' || inputType === 'sparseWithMotion';
}

/** Reads no epoch after `epochIndex`. Returns `null` without a recent signal. */
export function extractFeatures(signals: NightSignals, epochIndex: number): EpochFeatures | null {
  const bpm = createSeries(signals, 'meanBpm', epochIndex, HEART_RATE_MAX_AGE_MIN);
  const deviation = createSeries(
    signals,
    'bpmDeviation',
    epochIndex,
    CONTINUOUS_SIGNAL_MAX_AGE_MIN,
  );
  const peakG = createSeries(signals, 'motionPeakG', epochIndex, CONTINUOUS_SIGNAL_MAX_AGE_MIN);
  if (!bpm && !peakG) return null;

  const isDense = deviation !== null;
  const stillBpm = bpm && peakG && removeMovement(bpm, signals);
  // With dense heart rate, a second filter costs a third more time and gains no accuracy.
  const despikedBpm = isDense && stillBpm ? null : bpm && removeSpikes(bpm);
  const features = new Map([
    ...extractTimeFeatures((epochIndex + 1) / EPOCHS_PER_MINUTE),
    ...Object.entries({ bpm, despikedBpm, stillBpm }).flatMap(([name, series]) =>
      series ? extractHeartRateFeatures(name, series, isDense) : [],
    ),
    ...(deviation ? extractDeviationFeatures(deviation) : []),
    ...(peakG ? extractMotionFeatures(peakG) : []),
  ]);
  if (isDense) return { inputType: peakG ? 'denseWithMotion' : 'dense', features };
  if (bpm) return { inputType: peakG ? 'sparseWithMotion' : 'sparse', features };
  return { inputType: 'motion', features };
}
