import { createStageValues, type StageValues } from './stage-model';
import { SLEEP_STAGES, type SleepStage } from '../sleep/stages';

const SWITCH_THRESHOLD = 1;

export interface StageDecision {
  stage: SleepStage;
  /** Each stage's accumulated lead in probability over `stage`. Never negative. */
  evidence: StageValues;
}

/**
 * Changes the stage only once another has led for long enough (a CUSUM test), because each change
 * can drive a device. `epochCount` is the number of epochs that `probabilities` stands for.
 */
export function decideStage(
  previous: StageDecision | null,
  probabilities: StageValues,
  epochCount: number,
): StageDecision {
  if (!previous) return createDecision(findLeadingStage(probabilities));

  const evidence = createStageValues((stage) => {
    const lead = probabilities[stage] - probabilities[previous.stage];
    return Math.max(0, previous.evidence[stage] + lead * epochCount);
  });
  const candidate = findLeadingStage(evidence);
  return evidence[candidate] >= SWITCH_THRESHOLD
    ? createDecision(candidate)
    : { stage: previous.stage, evidence };
}

function createDecision(stage: SleepStage): StageDecision {
  return { stage, evidence: createStageValues(() => 0) };
}

function findLeadingStage(values: StageValues): SleepStage {
  return SLEEP_STAGES.reduce((best, stage) => (values[stage] > values[best] ? stage : best));
}
