import { calculateRecentMean, mapValues, type Series } from './series';
import type { Features } from './stage-model';

/** Noise floors differ between watches, so smaller values carry no information. */
const NOISE_FLOOR_G = 0.01;

export function extractMotionFeatures(peakG: Series): Features {
  const features: Features = {};
  for (const age of [0, 1, 2]) {
    features[`motionLag${age}`] = Math.log(Math.max(1, (peakG[age] ?? 0) / NOISE_FLOOR_G));
  }
  const movements = mapValues(peakG, (value) => Number(value > 0.02));
  for (const halfLifeMin of [1, 3, 10, 30]) {
    features[`movementShare${halfLifeMin}Min`] = Math.sqrt(
      calculateRecentMean(movements, halfLifeMin),
    );
  }
  for (const thresholdG of [0.02, 0.1]) {
    const age = peakG.slice(0, 120).findIndex((value) => value !== null && value > thresholdG);
    features[`stillnessBelow${thresholdG}G`] = Math.log1p(age === -1 ? 120 : age);
  }
  return features;
}
