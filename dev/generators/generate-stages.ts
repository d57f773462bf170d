import type { Random } from './random';
import type { SleepStage } from '../../src/domain/sleep/stages';
import { EPOCH_MS } from '../../src/domain/staging/epoch';
import { MINUTE_MS } from '../../src/domain/time/duration';
import type { Interval } from '../../src/domain/time/timestamp';

export interface GeneratedSegment extends Interval {
  stage: SleepStage;
}

type StageRun = [stage: SleepStage, durationMin: number];

/** By cycle: deep sleep fades over the night while REM grows. */
const TYPICAL_DEEP_MIN = [36, 24, 10];
const TYPICAL_REM_MIN = [11, 20, 26, 31];
const LATE_REM_MIN = 30;

/** Fills `interval` with sleep cycles, between falling asleep and a last awake run. */
export function generateStages(
  random: Random,
  interval: Interval,
  restlessness: number,
): GeneratedSegment[] {
  const segments: GeneratedSegment[] = [];
  const sleepEndAt = interval.endAt - random.nextInteger(2, 8) * EPOCH_MS;
  let cursorAt = interval.startAt;
  const appendSegment = (stage: SleepStage, endAt: number): void => {
    if (endAt <= cursorAt) return;
    const previous = segments.at(-1);
    if (previous?.stage === stage) previous.endAt = endAt;
    else segments.push({ stage, startAt: cursorAt, endAt });
    cursorAt = endAt;
  };
  const appendRun = ([stage, durationMin]: StageRun): void => {
    const durationMs = Math.round((durationMin * MINUTE_MS) / EPOCH_MS) * EPOCH_MS;
    appendSegment(stage, Math.min(cursorAt + durationMs, sleepEndAt));
  };

  appendRun(['awake', random.nextFloat(6, 14) + 20 * restlessness]);
  const deepScale = random.nextFloat(0.8, 1.35) - 0.3 * restlessness;
  for (let cycleIndex = 0; cursorAt < sleepEndAt; cycleIndex += 1) {
    generateCycle(random, cycleIndex, deepScale, restlessness).forEach(appendRun);
  }
  appendSegment('awake', interval.endAt);
  return segments;
}

function generateCycle(
  random: Random,
  cycleIndex: number,
  deepScale: number,
  restlessness: number,
): StageRun[] {
  const generateWakeMin = (probability: number): number =>
    random.nextBoolean(probability) ? random.nextFloat(1, 4 + 22 * restlessness ** 2) : 0;
  return [
    ['core', random.nextFloat(12, 22) + 5 * cycleIndex],
    ['deep', (TYPICAL_DEEP_MIN[cycleIndex] ?? 0) * deepScale * random.nextFloat(0.75, 1.25)],
    ['core', random.nextFloat(10, 22)],
    ['awake', generateWakeMin(0.08 + 0.5 * restlessness)],
    ['core', random.nextFloat(8, 20)],
    ['rem', (TYPICAL_REM_MIN[cycleIndex] ?? LATE_REM_MIN) * random.nextFloat(0.7, 1.3)],
    ['awake', generateWakeMin(0.35 + 0.5 * restlessness)],
  ];
}
