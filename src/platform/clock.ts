import type { TimeZone } from '../domain/time/local-time';
import type { Timestamp } from '../domain/time/timestamp';

export type CancelTimer = () => void;

export interface Clock {
  now(): Timestamp;
  /** The phone's current zone. It changes with travel, so do not cache it. */
  getTimeZone(): TimeZone;
  /**
   * Never calls back synchronously or before `at`. A timer that becomes due while JavaScript is
   * suspended fires when it resumes, possibly hours late.
   */
  scheduleAt(at: Timestamp, callback: () => void): CancelTimer;
  /** Lets the screen render between slices of a long computation. */
  yieldToEventLoop(): Promise<void>;
}
