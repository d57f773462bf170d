import type { Weekday } from '../time/local-time';
import type { Timestamp } from '../time/timestamp';

export const WINDOW_LENGTHS_MIN = [10, 20, 30] as const;

export interface Alarm {
  /** Local wall-clock time as `HH:mm`. */
  targetTime: string;
  windowMin: number;
  weekdays: Weekday[];
  hapticOnly: boolean;
  enabled: boolean;
}

/** One morning's occurrence of the alarm. */
export interface WakeWindow {
  startAt: Timestamp;
  targetAt: Timestamp;
}
