import { calculateRecentMean, listValues, mapValues, type Series } from './series';
import type { Features } from './stage-model';

/** Noise floors differ between watches, so smaller values carry no information. */
const NOISE_FLOOR_G = 0.01;
const TWITCH_G = 0.012;
const MOVEMENT_G = 0.02;
const LARGE_MOVEMENT_G = 0.1;
const MAX_STILLNESS_MIN = 60;
const SHARE_HALF_LIVES_MIN = [1, 3, 10, 30];
const ONSET_HALF_LIVES_MIN = [3, 10, 90];

/** Movement is sustained while awake, brief and frequent in REM sleep, and absent in deep sleep. */
export function extractMotionFeatures(peakG: Series): Features {
  const recentPeaksG = listValues(peakG, MAX_STILLNESS_MIN);
  const features: Features = {
    'motion.sinceMovement': Math.log1p(countEpochsSince(recentPeaksG, MOVEMENT_G)),
    'motion.sinceLargeMovement': Math.log1p(countEpochsSince(recentPeaksG, LARGE_MOVEMENT_G)),
  };
  for (const age of [0, 1, 2]) {
    const clampedG = Math.max(recentPeaksG[age] ?? 0, NOISE_FLOOR_G);
    features[`motion.peak.age${age}`] = Math.log(clampedG / NOISE_FLOOR_G);
  }
  const movements = mapValues(peakG, (value) => (value > MOVEMENT_G ? 1 : 0));
  for (const halfLifeMin of SHARE_HALF_LIVES_MIN) {
    const share = calculateRecentMean(movements, halfLifeMin);
    features[`motion.share.${halfLifeMin}min`] = Math.sqrt(share);
  }
  const onsets = mapValues(peakG, (value, age) =>
    value > TWITCH_G && (peakG[age + 1] ?? 0) <= TWITCH_G ? 1 : 0,
  );
  for (const halfLifeMin of ONSET_HALF_LIVES_MIN) {
    const share = calculateRecentMean(onsets, halfLifeMin);
    features[`motion.onsets.${halfLifeMin}min`] = Math.sqrt(share);
  }
  return features;
}

function countEpochsSince(peaksG: readonly number[], thresholdG: number): number {
  const age = peaksG.findIndex((value) => value > thresholdG);
  return age === -1 ? peaksG.length : age;
}
