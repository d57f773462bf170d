import { EPOCHS_PER_MINUTE } from '../epoch';
import { mapSeries, WINDOW_MIN, type Series } from './series';
import { calculateRank, calculateRecentMean, getQuantile, sortWindow } from './series-statistics';
import type { Feature } from '../stage-model';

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
export function extractHeartRateFeatures(prefix: string, bpm: Series, isDense: boolean): Feature[] {
  const lagsMin = isDense ? DENSE_LAGS_MIN : SPARSE_LAGS_MIN;
  return [
    ...extractLevelFeatures(bpm),
    ...lagsMin.flatMap((lagMin) => extractChangeFeatures(bpm, lagMin)),
    ...(isDense ? extractSpreadFeatures(bpm) : []),
  ].map(([name, value]) => [`${prefix}.${name}`, value]);
}

/** The irregularity within an epoch, which only dense heart rate shows. */
export function extractDeviationFeatures(bpmDeviation: Series): Feature[] {
  const logarithms = mapSeries(bpmDeviation, (value) => Math.log(DEVIATION_FLOOR_BPM + value));
  return DEVIATION_HALF_LIVES_MIN.map((halfLifeMin) => [
    `bpmDeviation.${halfLifeMin}min`,
    calculateRecentMean(logarithms, halfLifeMin),
  ]);
}

function extractLevelFeatures(bpm: Series): Feature[] {
  const recentBpm = calculateRecentMean(bpm, 2);
  const medianBpm = getQuantile(sortWindow(bpm, WINDOW_MIN), 0.5);
  return [
    ['newestAboveMedian', compressDifference((bpm.values[0] ?? recentBpm) - medianBpm)],
    ['aboveMedian', compressDifference(recentBpm - medianBpm)],
    ['aboveLow', compressDifference(recentBpm - getQuantile(sortWindow(bpm, 60), 0.1))],
    ['rank', calculateRank(bpm, recentBpm, 90)],
    ['trend.5min', compressDifference(recentBpm - calculateRecentMean(bpm, 5))],
    ['trend.30min', compressDifference(recentBpm - calculateRecentMean(bpm, 30))],
  ];
}

function extractChangeFeatures(bpm: Series, lagMin: number): Feature[] {
  const changes = calculateChanges(bpm, lagMin * EPOCHS_PER_MINUTE);
  return HALF_LIVES_MIN.map((halfLifeMin) => [
    `changeIn${lagMin * 60}s.${halfLifeMin}min`,
    Math.log1p(calculateRecentMean(changes, halfLifeMin)),
  ]);
}

function extractSpreadFeatures(bpm: Series): Feature[] {
  return SPREAD_WINDOWS_MIN.map((windowMin) => {
    const sortedBpm = sortWindow(bpm, windowMin);
    const spreadBpm = getQuantile(sortedBpm, 0.8) - getQuantile(sortedBpm, 0.2);
    return [`spread.${windowMin}min`, Math.log1p(spreadBpm)];
  });
}

/** Linear up to about 2 bpm and logarithmic beyond, so that one outlier cannot decide a stage. */
function compressDifference(differenceBpm: number): number {
  return Math.asinh(differenceBpm / 2);
}

/** The absolute difference between each value and the newest one at least the lag before it. */
function calculateChanges({ epochIndexes, values }: Series, lagEpochCount: number): Series {
  const changes: number[] = [];
  let index = 0;
  let earlierIndex = 1;
  while (earlierIndex < values.length) {
    if ((epochIndexes[index] ?? 0) - (epochIndexes[earlierIndex] ?? 0) < lagEpochCount) {
      earlierIndex += 1;
    } else {
      const change = Math.abs((values[index] ?? 0) - (values[earlierIndex] ?? 0));
      changes.push(change < MAX_CHANGE_BPM ? change : MAX_CHANGE_BPM);
      index += 1;
    }
  }
  return { epochIndexes: epochIndexes.slice(0, changes.length), values: changes };
}
