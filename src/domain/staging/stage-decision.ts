import { calculateDecay } from './extraction/series-statistics';
import { createStageValues, type StageValues } from './stage-model';
import { SLEEP_STAGES, type SleepStage } from '../sleep/stages';

/** Nearly every other stage ends in core sleep, so returning to it needs little evidence. */
const CORE_THRESHOLD = 0.5;
const BASE_THRESHOLD = 1;
/** Each recent change beyond this count raises the threshold, which bounds a restless night. */
const USUAL_RECENT_CHANGE_COUNT = 6;
const CHANGE_HALF_LIFE_MIN = 120;

export interface StageDecision {
  stage: SleepStage;
  /** Each stage's accumulated lead in probability over `stage`. Never negative. */
  evidence: StageValues;
  /** The number of stage changes, each weighted by its exponential decay. */
  recentChangeCount: number;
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
  if (!previous) return enterStage(findLeadingStage(probabilities), 0);

  const recentChangeCount =
    previous.recentChangeCount * calculateDecay(CHANGE_HALF_LIFE_MIN) ** epochCount;
  const evidence = createStageValues((stage) => {
    const lead = probabilities[stage] - probabilities[previous.stage];
    return Math.max(0, previous.evidence[stage] + lead * epochCount);
  });
  const progress = createStageValues(
    (stage) => evidence[stage] / getThreshold(stage, recentChangeCount),
  );
  const candidate = findLeadingStage(progress);
  return progress[candidate] >= 1
    ? enterStage(candidate, recentChangeCount + 1)
    : { stage: previous.stage, evidence, recentChangeCount };
}

function getThreshold(stage: SleepStage, recentChangeCount: number): number {
  if (stage === 'core') return CORE_THRESHOLD;
  return BASE_THRESHOLD + Math.max(0, recentChangeCount - USUAL_RECENT_CHANGE_COUNT);
}

function enterStage(stage: SleepStage, recentChangeCount: number): StageDecision {
  return { stage, evidence: createStageValues(() => 0), recentChangeCount };
}

function findLeadingStage(values: StageValues): SleepStage {
  return SLEEP_STAGES.reduce((best, stage) => (values[stage] > values[best] ? stage : best));
}
