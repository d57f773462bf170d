import { SCORE_PART_NAMES, SCORE_WEIGHTS, type ScorePartName } from './sleep-score';
import { calculateSum } from '../math/statistics';
import type { ScoreParts } from '../sleep/night';

/** Lengths are along the ring, clockwise from the top. */
export interface ScoreArc {
  part: ScorePartName;
  startOffset: number;
  trackLength: number;
  filledLength: number;
}

/** Gives each part an arc in proportion to its weight. A missing part has no arc. */
export function layOutScoreArcs(
  parts: ScoreParts,
  circumference: number,
  gapLength: number,
): ScoreArc[] {
  const presentParts = SCORE_PART_NAMES.flatMap((part) => {
    const value = parts[part];
    return value === null ? [] : [{ part, value, weight: SCORE_WEIGHTS[part] }];
  });
  const weights = presentParts.map(({ weight }) => weight);
  const lengthPerWeight = circumference / calculateSum(weights);

  return presentParts.map(({ part, value, weight }, index) => {
    const startOffset = calculateSum(weights.slice(0, index)) * lengthPerWeight + gapLength / 2;
    const trackLength = weight * lengthPerWeight - gapLength;
    return { part, startOffset, trackLength, filledLength: (trackLength * value) / 100 };
  });
}
