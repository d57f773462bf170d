import { dequal } from 'dequal';

import type { Entitlement } from '../subscription/entitlement';
import { getMinuteOfDay, type LocalDate } from '../time/local-time';
import type { Interval, Timestamp } from '../time/timestamp';

export type NightState = 'active' | 'processing' | 'complete' | 'incomplete' | 'nap';

export type NightEndReason = 'user' | 'alarm' | 'automatic';

export interface NightEnd {
  reason: NightEndReason;
  at: Timestamp;
}

/** Each part is 0 to 100. A `null` part is missing, and its weight is spread over the others. */
export interface ScoreParts {
  duration: number;
  balance: number | null;
  efficiency: number;
  biometrics: number | null;
}

export interface Night {
  id: string;
  state: NightState;
  wakeDate: LocalDate;
  /** Whether the sleeper tapped Start night. */
  isStarted: boolean;
  /** Start or the first sample, whichever is earlier. */
  startAt: Timestamp;
  /** End or the last sample. `null` while the night is active. */
  endAt: Timestamp | null;
  /** The span of the sleep session. Both are `null` until samples arrive. */
  sessionStartAt: Timestamp | null;
  sessionEndAt: Timestamp | null;
  startUtcOffsetMin: number;
  endUtcOffsetMin: number;
  inBedMin: number;
  asleepMin: number;
  deepMin: number;
  coreMin: number;
  remMin: number;
  awakeMin: number;
  /** Percent, 0 to 100. */
  efficiency: number;
  /** The goal that `score` was calculated against. */
  goalMin: number;
  score: number | null;
  scoreParts: ScoreParts | null;
  avgHr: number | null;
  hrv: number | null;
  wristTemp: number | null;
  wristTempDelta: number | null;
}

export type NightBounds = Pick<Night, 'id' | 'startAt' | 'endAt'>;

/** A night between Start and its end. */
export interface ActiveNight {
  id: string;
  startAt: Timestamp;
  /** The first local 14:00 at least 8 h after `startAt`. */
  automaticEndAt: Timestamp;
  /** The entitlement at Start, which holds for the whole night. */
  entitlement: Entitlement;
  /** "Away tonight": the home is left alone. */
  isAway: boolean;
}

/** One Start and its end. A night has several when the sleeper ended it and started again. */
export interface TrackingPeriod {
  id: string;
  nightId: string;
  startAt: Timestamp;
  automaticEndAt: Timestamp;
  /** Both are `null` while the night is active. */
  endAt: Timestamp | null;
  endReason: NightEndReason | null;
}

export function getSessionSpan({ sessionStartAt, sessionEndAt }: Night): Interval | null {
  if (sessionStartAt === null || sessionEndAt === null) return null;
  return { startAt: sessionStartAt, endAt: sessionEndAt };
}

/** The interval of an active night is empty. */
export function getNightInterval({ startAt, endAt }: NightBounds): Interval {
  return { startAt, endAt: endAt ?? startAt };
}

export function getBedtimeMinute({ startAt, startUtcOffsetMin }: Night): number {
  return getMinuteOfDay(startAt, startUtcOffsetMin);
}

export function hasNightChanged(night: Night, changes: Partial<Night>): boolean {
  return !dequal({ ...night, ...changes }, night);
}
