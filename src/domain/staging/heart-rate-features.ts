import { EPOCHS_PER_MINUTE } from './epoch';
import {
  calculateQuantile,
  calculateRank,
  calculateRecentMean,
  mapValues,
  WINDOW_MIN,
  type Series,
} from './series';
import type { Features } from './stage-model';

/** The longest half-life is the sleeper's own baseline, which the model weighs the others against. */
const HALF_LIVES_MIN = [3, 10, 90];
const DENSE_LAGS_MIN = [0.5, 2];
/** Just under one and two background readings. */
const SPARSE_LAGS_MIN = [4, 8];
const SPREAD_WINDOWS_MIN = [10, 20, 40];
const DEVIATION_HALF_LIVES_MIN = [0.25, 1.5, 5, 15, 90];
const DEVIATION_FLOOR_BPM = 0.3;
const MAX_CHANGE_BPM = 7;

/**
 * Heart rate is low and steady in deep sleep, and higher and irregular in REM sleep. No feature
 * holds the rate itself, which differs more between people than between stages.
 */
export function extractHeartRateFeatures(prefix: string, bpm: Series, isDense: boolean): Features {
  const features = extractLevelFeatures(prefix, bpm);
  for (const lagMin of isDense ? DENSE_LAGS_MIN : SPARSE_LAGS_MIN) {
    const changes = calculateChanges(bpm, lagMin);
    for (const halfLifeMin of HALF_LIVES_MIN) {
      const meanChange = calculateRecentMean(changes, halfLifeMin);
      features[`${prefix}.changeIn${lagMin * 60}s.${halfLifeMin}min`] = Math.log1p(meanChange);
    }
  }
  for (const windowMin of isDense ? SPREAD_WINDOWS_MIN : []) {
    const spread = calculateQuantile(bpm, 0.8, windowMin) - calculateQuantile(bpm, 0.2, windowMin);
    features[`${prefix}.spread.${windowMin}min`] = Math.log1p(spread);
  }
  return features;
}

/** The irregularity within an epoch, which only dense heart rate shows. */
export function extractDeviationFeatures(bpmDeviation: Series): Features {
  const logarithms = mapValues(bpmDeviation, (value) => Math.log(DEVIATION_FLOOR_BPM + value));
  return Object.fromEntries(
    DEVIATION_HALF_LIVES_MIN.map((halfLifeMin) => [
      `bpmDeviation.${halfLifeMin}min`,
      calculateRecentMean(logarithms, halfLifeMin),
    ]),
  );
}

function extractLevelFeatures(prefix: string, bpm: Series): Features {
  const recentBpm = calculateRecentMean(bpm, 2);
  const medianBpm = calculateQuantile(bpm, 0.5, WINDOW_MIN);
  return {
    [`${prefix}.newestAboveMedian`]: compressDifference((bpm[0] ?? recentBpm) - medianBpm),
    [`${prefix}.aboveMedian`]: compressDifference(recentBpm - medianBpm),
    [`${prefix}.aboveLow`]: compressDifference(recentBpm - calculateQuantile(bpm, 0.1, 60)),
    [`${prefix}.rank`]: calculateRank(bpm, recentBpm, 90),
    [`${prefix}.trend.5min`]: compressDifference(recentBpm - calculateRecentMean(bpm, 5)),
    [`${prefix}.trend.30min`]: compressDifference(recentBpm - calculateRecentMean(bpm, 30)),
  };
}

/** Linear up to about 2 bpm and logarithmic beyond, so that one outlier cannot decide a stage. */
function compressDifference(differenceBpm: number): number {
  return Math.asinh(differenceBpm / 2);
}

/** The absolute difference between each value and the newest one at least `lagMin` before it. */
function calculateChanges(bpm: Series, lagMin: number): Series {
  const lag = lagMin * EPOCHS_PER_MINUTE;
  const changes: (number | null)[] = [];
  let earlierBpm: number | null = null;
  for (let age = bpm.length - 1; age >= 0; age -= 1) {
    earlierBpm = bpm[age + lag] ?? earlierBpm;
    const value = bpm[age] ?? null;
    if (value === null || earlierBpm === null) changes.push(null);
    else changes.push(Math.min(Math.abs(value - earlierBpm), MAX_CHANGE_BPM));
  }
  return changes.reverse();
}
