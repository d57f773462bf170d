import type { Entitlement } from '../subscription/entitlement';
import type { LocalDate } from '../time/local-time';
import type { Timestamp } from '../time/timestamp';

export type NightState = 'active' | 'processing' | 'complete' | 'incomplete' | 'nap';

export type NightEndReason = 'user' | 'alarm' | 'automatic';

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
  startAt: Timestamp;
  endAt: Timestamp | null;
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
