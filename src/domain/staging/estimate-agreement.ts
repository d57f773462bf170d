import { MAX_GAP_MIN, type StageEstimate } from './estimate-stages';
import type { StageSegment } from '../sleep/health-samples';
import { MINUTE_MS } from '../time/duration';
import { clipInterval, getDurationMs } from '../time/intervals';

const MIN_COMPARED_MS = 60 * MINUTE_MS;

export interface EstimateAgreement {
  /** The share of the compared time, 0 to 100, in which both had the same stage. */
  agreementPercent: number;
  comparedMin: number;
}

/**
 * Compares a night's runs of estimates, oldest first, with its recorded stages. Returns `null`
 * if they overlap too briefly for a meaningful figure.
 */
export function calculateEstimateAgreement(
  runs: readonly StageEstimate[],
  recordedSegments: readonly StageSegment[],
): EstimateAgreement | null {
  const stagedSegments = recordedSegments.filter(({ stage }) => stage !== 'asleepUnspecified');
  let comparedMs = 0;
  let agreedMs = 0;
  for (const estimated of convertRunsToSegments(runs)) {
    for (const recorded of stagedSegments) {
      const overlapMs = getDurationMs(clipInterval(estimated, recorded));
      if (overlapMs <= 0) continue;
      comparedMs += overlapMs;
      if (estimated.stage === recorded.stage) agreedMs += overlapMs;
    }
  }
  if (comparedMs < MIN_COMPARED_MS) return null;
  return {
    agreementPercent: Math.round((100 * agreedMs) / comparedMs),
    comparedMin: Math.round(comparedMs / MINUTE_MS),
  };
}

/** A run lasts until the next one begins, unless a gap in the signals separates them. */
function convertRunsToSegments(runs: readonly StageEstimate[]): StageSegment[] {
  return runs.map(({ stage, stageStartAt, observedAt }, index) => {
    const nextStartAt = runs[index + 1]?.stageStartAt ?? Infinity;
    const isContiguous = nextStartAt - observedAt <= MAX_GAP_MIN * MINUTE_MS;
    return { stage, startAt: stageStartAt, endAt: isContiguous ? nextStartAt : observedAt };
  });
}
