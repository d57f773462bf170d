import { parseTime } from './test-phone';
import type {
  BiometricType,
  SleepSample,
  StageSegment,
} from '../../src/domain/sleep/health-samples';
import type { Night, NightEndReason, TrackingPeriod } from '../../src/domain/sleep/night';
import { addDays } from '../../src/domain/time/local-time';
import type { NewBiometricSample, NewSleepSample } from '../fakes/fake-health-store';

interface SampleOptions {
  source?: SleepSample['source'];
  dayOffset?: number;
}

/** Times are those of `parseTime`. */
export function createSleepSample(
  stage: SleepSample['stage'],
  startTime: string,
  endTime: string,
  { source = 'watch', dayOffset = 0 }: SampleOptions = {},
): NewSleepSample {
  const startAt = parseTime(startTime, dayOffset);
  return { type: 'sleep', stage, source, startAt, endAt: parseTime(endTime, dayOffset) };
}

export function createSegment(
  stage: StageSegment['stage'],
  startTime: string,
  endTime: string,
): StageSegment {
  return { stage, startAt: parseTime(startTime), endAt: parseTime(endTime) };
}

export function createBiometricSample(
  type: BiometricType,
  time: string,
  value: number,
  dayOffset = 0,
): NewBiometricSample {
  const at = parseTime(time, dayOffset);
  return { type, startAt: at, endAt: at, value };
}

/** A complete night from 23:00 to 07:20 that meets its goal: the test night, moved by `dayOffset`. */
export function createNight(overrides: Partial<Night> = {}, dayOffset = 0): Night {
  const startAt = parseTime('23:00', dayOffset);
  const endAt = parseTime('07:20', dayOffset);
  const wakeDate = addDays('2027-01-11', dayOffset);
  return {
    id: `night-${wakeDate}`,
    state: 'complete',
    wakeDate,
    isStarted: true,
    startAt,
    endAt,
    sessionStartAt: startAt,
    sessionEndAt: endAt,
    startUtcOffsetMin: -300,
    endUtcOffsetMin: -300,
    inBedMin: 500,
    asleepMin: 480,
    deepMin: 96,
    coreMin: 278,
    remMin: 106,
    awakeMin: 20,
    efficiency: 96,
    goalMin: 480,
    score: 99,
    scoreParts: { duration: 100, balance: 100, efficiency: 96, biometrics: null },
    avgHr: null,
    hrv: null,
    wristTemp: null,
    wristTempDelta: null,
    ...overrides,
  };
}

export function createTrackingPeriod(
  startTime: string,
  endTime: string,
  endReason: NightEndReason = 'user',
): TrackingPeriod {
  const id = `started-${startTime}`;
  const endAt = parseTime(endTime);
  return {
    id,
    nightId: id,
    startAt: parseTime(startTime),
    automaticEndAt: parseTime('14:00'),
    endAt,
    endReason,
  };
}
