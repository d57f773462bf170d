import { EPOCHS_PER_MINUTE, getEpochEndAt, getEpochIndex } from './epoch';
import { extractFeatures } from './extraction/extract-features';
import type { NightSignals } from './night-signals';
import { decideStage, type StageDecision } from './stage-decision';
import { calculateStageProbabilities, type StageModels } from './stage-probabilities';
import type { Timestamp } from '../time/timestamp';

/** After a longer gap in the signals, nothing shows that the previous stage has held. */
export const MAX_GAP_MIN = 20;

/** One reading stands for at most the interval of background heart rate. */
const MAX_EPOCHS_PER_ESTIMATE = 5 * EPOCHS_PER_MINUTE;

/** The result for one epoch. With the signals, it is all the state that the next one needs. */
export interface StageEstimate extends StageDecision {
  /** The time of the newest signal used. */
  observedAt: Timestamp;
  /** `observedAt` of the first estimate in this uninterrupted run of `stage`. */
  stageStartAt: Timestamp;
}

interface EstimationInput {
  signals: NightSignals;
  models: StageModels;
  previous: StageEstimate | null;
  now: Timestamp;
}

/**
 * Estimates each epoch after `previous` that holds a signal, oldest first. A late reading is
 * history for these estimates, and never revises an earlier one.
 */
export function estimateStages(input: EstimationInput): StageEstimate[] {
  const { signals, previous, now } = input;
  const firstIndex = previous ? getEpochIndex(signals.startAt, previous.observedAt) + 1 : 0;
  const newestIndex = Math.min(signals.epochCount - 1, getEpochIndex(signals.startAt, now));
  const lastIndex = isEpochIncomplete(signals, newestIndex, now) ? newestIndex - 1 : newestIndex;

  const estimates: StageEstimate[] = [];
  for (let epochIndex = firstIndex; epochIndex <= lastIndex; epochIndex += 1) {
    const estimate = estimateEpoch(
      { ...input, previous: estimates.at(-1) ?? previous },
      epochIndex,
    );
    if (estimate) estimates.push(estimate);
  }
  return estimates;
}

/** Keeps the last estimate of each run of one stage, which describes the whole run. */
export function collapseRuns(estimates: readonly StageEstimate[]): StageEstimate[] {
  return estimates.filter(
    (estimate, index) => estimate.stageStartAt !== estimates[index + 1]?.stageStartAt,
  );
}

function estimateEpoch(
  { signals, models, previous, now }: EstimationInput,
  epochIndex: number,
): StageEstimate | null {
  const epoch = signals.getEpoch(epochIndex);
  const features = epoch && extractFeatures(signals, epochIndex);
  if (!epoch || !features) return null;

  const elapsedEpochCount =
    epochIndex - getEpochIndex(signals.startAt, previous?.observedAt ?? signals.startAt);
  const current = elapsedEpochCount <= MAX_GAP_MIN * EPOCHS_PER_MINUTE ? previous : null;
  const decision = decideStage(
    current,
    calculateStageProbabilities(models, features),
    Math.min(elapsedEpochCount, MAX_EPOCHS_PER_ESTIMATE),
  );
  const observedAt = Math.min(epoch.newestAt, now);
  const stageStartAt = current?.stage === decision.stage ? current.stageStartAt : observedAt;
  return { ...decision, observedAt, stageStartAt };
}

/** Whether a signal of the preceding epoch is still expected to add readings to this one. */
function isEpochIncomplete(signals: NightSignals, epochIndex: number, now: Timestamp): boolean {
  const epoch = signals.getEpoch(epochIndex);
  const preceding = signals.getEpoch(epochIndex - 1);
  if (!epoch || !preceding) return false;

  const isMotionPending = preceding.motionPeakG !== null && epoch.motionPeakG === null;
  const isHeartRatePending =
    preceding.bpmDeviation !== null && now < getEpochEndAt(signals.startAt, epochIndex);
  return isMotionPending || isHeartRatePending;
}
