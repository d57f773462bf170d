import { calculateQuantile, calculateRank, calculateRecentMean, type Series } from './series';
import type { Features } from './stage-model';
import { clamp } from '../math/statistics';

const MAX_DIFFERENCE_BPM = 15;

/** Heart rate relative to the sleeper's own night. */
export function extractHeartRateFeatures(bpm: Series): Features {
  const currentBpm = calculateRecentMean(bpm, 2);
  const compareWith = (referenceBpm: number): number =>
    clamp(currentBpm - referenceBpm, -MAX_DIFFERENCE_BPM, MAX_DIFFERENCE_BPM);
  return {
    bpmAboveMedian: compareWith(calculateQuantile(bpm, 0.5, 180)),
    bpmAboveLow: compareWith(calculateQuantile(bpm, 0.1, 60)),
    bpmRank: calculateRank(bpm, currentBpm, 90),
    bpmTrend5Min: compareWith(calculateRecentMean(bpm, 5)),
    bpmTrend15Min: compareWith(calculateRecentMean(bpm, 15)),
    bpmTrend45Min: compareWith(calculateRecentMean(bpm, 45)),
  };
}

/** Heart rate is steady in deep sleep and irregular in REM sleep. */
export function extractDenseHeartRateFeatures(deviation: Series): Features {
  const features: Features = {};
  for (const halfLifeMin of [1, 5, 15, 60]) {
    features[`bpmDeviation${halfLifeMin}Min`] = Math.log(
      0.1 + calculateRecentMean(deviation, halfLifeMin),
    );
  }
  return features;
}
