import {
  SCORE_PART_NAMES,
  SCORE_WEIGHTS,
  type ScorePartName,
  sumPresentWeights,
} from './sleep-score';
import { calculateSum } from '../math/statistics';
import type { ScoreParts } from '../sleep/night';

export const SCORE_PART_LABELS: Record<ScorePartName, string> = {
  duration: 'Duration',
  balance: 'Stage balance',
  efficiency: 'Efficiency',
  biometrics: 'Biometrics',
};

export interface ScorePartPoints {
  name: ScorePartName;
  /** 0 to 100. A missing part is `null`, with 0 of 0 points. */
  percent: number | null;
  points: number;
  maxPoints: number;
}

/** Whole points for display, such as 32 of 35. They add up to `score`, and the maximums to 100. */
export function calculateScoreBreakdown(score: number, scoreParts: ScoreParts): ScorePartPoints[] {
  const weightScale = 100 / sumPresentWeights(scoreParts);
  const parts = SCORE_PART_NAMES.map((name) => {
    const percent = scoreParts[name];
    return { name, percent, weight: percent === null ? 0 : SCORE_WEIGHTS[name] * weightScale };
  });
  const maxPoints = apportionTotal(
    100,
    parts.map(({ weight }) => ({ exact: weight, limit: Math.ceil(weight) })),
  );
  const points = apportionTotal(
    score,
    parts.map(({ weight, percent }, index) => ({
      exact: (weight * (percent ?? 0)) / 100,
      limit: maxPoints[index] ?? 0,
    })),
  );
  return parts.map(({ name, percent }, index) => ({
    name,
    percent,
    points: points[index] ?? 0,
    maxPoints: maxPoints[index] ?? 0,
  }));
}

/** Rounds by the largest remainder method. */
function apportionTotal(total: number, shares: { exact: number; limit: number }[]): number[] {
  const remainingCount = total - calculateSum(shares.map(({ exact }) => Math.floor(exact)));
  const roundedUpShares = shares
    .filter(({ exact, limit }) => Math.floor(exact) < limit)
    .sort((first, second) => (second.exact % 1) - (first.exact % 1))
    .slice(0, Math.max(0, remainingCount));
  return shares.map((share) => Math.floor(share.exact) + Number(roundedUpShares.includes(share)));
}
