import type { Baselines } from './baselines';
import { calculateMean, calculateSum, clamp } from '../math/statistics';
import type { Night, ScoreParts } from '../sleep/night';
import type { StageTotals } from '../sleep/timeline';

export const SCORE_PART_NAMES = ['duration', 'balance', 'efficiency', 'biometrics'] as const;
export type ScorePartName = (typeof SCORE_PART_NAMES)[number];

/** Points out of 100. */
export const SCORE_WEIGHTS: Record<ScorePartName, number> = {
  duration: 35,
  balance: 25,
  efficiency: 25,
  biometrics: 15,
};

/** Texts call sleep restless below this efficiency. */
export const RESTLESS_EFFICIENCY_PERCENT = 85;

/** Percent of staged sleep. */
interface StageShares {
  deep: number;
  rem: number;
  core: number;
}

const TARGET_SHARES: StageShares = { deep: 20, rem: 22, core: 58 };
const HEART_RATE_PENALTY_PER_PERCENT = 5;
const HRV_PENALTY_PER_PERCENT = 2;

interface NightScore {
  score: number;
  scoreParts: ScoreParts;
  wristTempDelta: number | null;
}

export function calculateSleepScore(night: Night, baselines: Baselines): NightScore {
  const scoreParts: ScoreParts = {
    duration: Math.min(100, (100 * night.asleepMin) / night.goalMin),
    balance: calculateBalancePart(night),
    efficiency: night.efficiency,
    biometrics: calculateBiometricsPart(night, baselines),
  };
  const weightedSum = calculateSum(
    SCORE_PART_NAMES.map((name) => SCORE_WEIGHTS[name] * (scoreParts[name] ?? 0)),
  );
  const { wristTemp } = night;
  return {
    score: Math.round(weightedSum / sumPresentWeights(scoreParts)),
    scoreParts,
    wristTempDelta:
      wristTemp === null || baselines.wristTemp === null ? null : wristTemp - baselines.wristTemp,
  };
}

/** Dividing by this sum spreads a missing part's weight proportionally over the others. */
export function sumPresentWeights(scoreParts: ScoreParts): number {
  const presentNames = SCORE_PART_NAMES.filter((name) => scoreParts[name] !== null);
  return calculateSum(presentNames.map((name) => SCORE_WEIGHTS[name]));
}

/** Returns `null` when less than half of the sleep is staged. */
export function calculateStageShares(totals: StageTotals): StageShares | null {
  const { asleepMin, deepMin, remMin, coreMin } = totals;
  const stagedMin = deepMin + remMin + coreMin;
  if (stagedMin === 0 || stagedMin < asleepMin / 2) return null;
  return {
    deep: (100 * deepMin) / stagedMin,
    rem: (100 * remMin) / stagedMin,
    core: (100 * coreMin) / stagedMin,
  };
}

function calculateBalancePart(totals: StageTotals): number | null {
  const shares = calculateStageShares(totals);
  if (!shares) return null;
  const totalGap =
    Math.abs(shares.deep - TARGET_SHARES.deep) +
    Math.abs(shares.rem - TARGET_SHARES.rem) +
    Math.abs(shares.core - TARGET_SHARES.core);
  return Math.max(0, 100 - totalGap);
}

function calculateBiometricsPart({ avgHr, hrv }: Night, baselines: Baselines): number | null {
  const parts = [
    scoreDeviation(avgHr, baselines.avgHr, -HEART_RATE_PENALTY_PER_PERCENT),
    scoreDeviation(hrv, baselines.hrv, HRV_PENALTY_PER_PERCENT),
  ];
  return calculateMean(parts.filter((part) => part !== null));
}

function scoreDeviation(
  value: number | null,
  baseline: number | null,
  pointsPerPercentAbove: number,
): number | null {
  if (value === null || baseline === null) return null;
  const percentAbove = (100 * (value - baseline)) / baseline;
  return clamp(100 + pointsPerPercentAbove * percentAbove, 0, 100);
}
