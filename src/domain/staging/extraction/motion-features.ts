import { listValues, mapSeries, type Series } from './series';
import { calculateRecentMean } from './series-statistics';
import { clamp } from '../../math/statistics';
import type { Feature } from '../stage-model';

/** Noise floors differ between watches, so smaller values carry no information. */
const NOISE_FLOOR_G = 0.01;
const TWITCH_G = 0.012;
const MOVEMENT_G = 0.02;
const LARGE_MOVEMENT_G = 0.1;
const MAX_PEAK_G = 2;
const MAX_STILLNESS_MIN = 60;
const SHARE_HALF_LIVES_MIN = [1, 3, 10, 30];
const ONSET_HALF_LIVES_MIN = [3, 10, 90];

/** Movement is sustained while awake, brief and frequent in REM sleep, and absent in deep sleep. */
export function extractMotionFeatures(peakG: Series): Feature[] {
  const recentPeaksG = listValues(peakG, MAX_STILLNESS_MIN);
  const movements = mapSeries(peakG, (value) => (value > MOVEMENT_G ? 1 : 0));
  const onsets = mapSeries(peakG, (value, index) =>
    value > TWITCH_G && (peakG.values[index + 1] ?? 0) <= TWITCH_G ? 1 : 0,
  );
  return [
    ['motion.sinceMovement', Math.log1p(countEpochsSince(recentPeaksG, MOVEMENT_G))],
    ['motion.sinceLargeMovement', Math.log1p(countEpochsSince(recentPeaksG, LARGE_MOVEMENT_G))],
    ...[0, 1, 2].map((age): Feature => {
      const clampedG = clamp(recentPeaksG[age] ?? 0, NOISE_FLOOR_G, MAX_PEAK_G);
      return [`motion.peak.age${age}`, Math.log(clampedG / NOISE_FLOOR_G)];
    }),
    ...extractShareFeatures('motion.share', movements, SHARE_HALF_LIVES_MIN),
    ...extractShareFeatures('motion.onsets', onsets, ONSET_HALF_LIVES_MIN),
  ];
}

function extractShareFeatures(
  prefix: string,
  indicators: Series,
  halfLivesMin: readonly number[],
): Feature[] {
  return halfLivesMin.map((halfLifeMin) => [
    `${prefix}.${halfLifeMin}min`,
    Math.sqrt(calculateRecentMean(indicators, halfLifeMin)),
  ]);
}

function countEpochsSince(peaksG: readonly number[], thresholdG: number): number {
  const age = peaksG.findIndex((value) => value > thresholdG);
  return age === -1 ? peaksG.length : age;
}
