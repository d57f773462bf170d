import type { RecordedStage } from './stages';
import { sortByStart } from '../time/intervals';
import type { Interval, Timestamp } from '../time/timestamp';

/** A sleep analysis sample as the health store holds it. Samples overlap and repeat. */
export interface SleepSample extends Interval {
  type: 'sleep';
  id: string;
  stage: RecordedStage | 'inBed';
  /** `watch` is Apple's own sleep tracking on an Apple Watch; `other` is a third-party app. */
  source: 'watch' | 'phone' | 'other';
}

export const BIOMETRIC_TYPES = ['heartRate', 'hrv', 'wristTemperature'] as const;
export type BiometricType = (typeof BIOMETRIC_TYPES)[number];

export interface BiometricSample extends Interval {
  type: BiometricType;
  id: string;
  /** Beats per minute, SDNN in milliseconds, or absolute degrees Celsius, according to `type`. */
  value: number;
}

export type HealthSample = SleepSample | BiometricSample;
export type HealthSampleType = HealthSample['type'];

/** Part of a night's resolved timeline. Segments are sorted and do not overlap. */
export interface StageSegment extends Interval {
  stage: RecordedStage;
}

export interface BiometricReading {
  at: Timestamp;
  value: number;
}

export interface HeartRateReading {
  at: Timestamp;
  bpm: number;
}

export interface MotionReading {
  /** The end of the 30 s epoch. */
  at: Timestamp;
  motionPeakG: number;
}

export function isValidSleepSample({ startAt, endAt }: Interval, now: Timestamp): boolean {
  return endAt > startAt && startAt <= now;
}

/** The heart rate among `samples`, in time order. */
export function listHeartRateReadings(samples: readonly HealthSample[]): HeartRateReading[] {
  return sortByStart(samples).flatMap((sample) =>
    sample.type === 'heartRate' ? [{ at: sample.startAt, bpm: sample.value }] : [],
  );
}
