import type { SleepSample, StageSegment } from './health-samples';
import type { Night } from './night';
import { isAsleep, type RecordedStage, SLEEP_STAGES } from './stages';
import { calculateSum } from '../math/statistics';
import { MINUTE_MS } from '../time/duration';
import { getDurationMs, sortByStart } from '../time/intervals';

export type StageSample = StageSegment & Pick<SleepSample, 'source'>;

export type StageTotals = Pick<Night, 'asleepMin' | 'deepMin' | 'coreMin' | 'remMin' | 'awakeMin'>;

/** Lighter stages first, so that a contradiction between equal sources never adds sleep. */
const STAGE_PRECEDENCE: readonly RecordedStage[] = [...SLEEP_STAGES, 'asleepUnspecified'];

const MIN_AWAKENING_MS = MINUTE_MS;

/** Gives each instant one stage, however the samples are ordered, repeated or split. */
export function resolveTimeline(samples: readonly StageSample[]): StageSegment[] {
  const boundaries = [...new Set(samples.flatMap(({ startAt, endAt }) => [startAt, endAt]))];
  boundaries.sort((first, second) => first - second);
  const sortedSamples = sortByStart(samples);
  const segments: StageSegment[] = [];
  let openSamples: StageSample[] = [];
  let nextIndex = 0;

  for (const [boundaryIndex, startAt] of boundaries.entries()) {
    openSamples = openSamples.filter((sample) => sample.endAt > startAt);
    const firstNewIndex = nextIndex;
    while (sortedSamples[nextIndex]?.startAt === startAt) nextIndex += 1;
    openSamples.push(...sortedSamples.slice(firstNewIndex, nextIndex));

    const stage = openSamples.sort(compareByPrecedence)[0]?.stage;
    const endAt = boundaries[boundaryIndex + 1];
    if (stage === undefined || endAt === undefined) continue;
    const previous = segments.at(-1);
    if (previous?.stage === stage && previous.endAt === startAt) previous.endAt = endAt;
    else segments.push({ stage, startAt, endAt });
  }
  return segments;
}

export function calculateStageTotals(segments: readonly StageSegment[]): StageTotals {
  const sumMinutes = (isIncluded: (stage: RecordedStage) => boolean): number => {
    const durationsMs = segments.filter(({ stage }) => isIncluded(stage)).map(getDurationMs);
    return Math.round(calculateSum(durationsMs) / MINUTE_MS);
  };
  return {
    asleepMin: sumMinutes(isAsleep),
    deepMin: sumMinutes((stage) => stage === 'deep'),
    coreMin: sumMinutes((stage) => stage === 'core'),
    remMin: sumMinutes((stage) => stage === 'rem'),
    awakeMin: sumMinutes((stage) => stage === 'awake'),
  };
}

/** Counts the interruptions between falling asleep and the final waking. */
export function countAwakenings(segments: readonly StageSegment[]): number {
  const sleepSegments = segments.filter(({ stage }) => isAsleep(stage));
  return sleepSegments.filter((segment, index) => {
    const previous = sleepSegments[index - 1];
    return previous !== undefined && segment.startAt - previous.endAt >= MIN_AWAKENING_MS;
  }).length;
}

function compareByPrecedence(first: StageSample, second: StageSample): number {
  return (
    Number(first.stage === 'asleepUnspecified') - Number(second.stage === 'asleepUnspecified') ||
    Number(second.source === 'watch') - Number(first.source === 'watch') ||
    STAGE_PRECEDENCE.indexOf(first.stage) - STAGE_PRECEDENCE.indexOf(second.stage)
  );
}
