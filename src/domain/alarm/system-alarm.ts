import type { Schedule } from '../time/schedule';
import type { Timestamp } from '../time/timestamp';

/** A system alarm whose time is not in the future never fires, so an immediate one is this late. */
export const IMMEDIATE_ALARM_DELAY_MS = 2000;

export interface SystemAlarm {
  /** A lowercase UUID that identifies the schedule: an alarm whose id exists is left untouched. */
  id: string;
  schedule: Schedule;
}

/** What Swift needs to handle Stop and Snooze for one morning without JavaScript. */
export interface DismissalPlan {
  /** A response up to this time belongs to an earlier morning or an earlier setting. */
  armedAt: Timestamp;
  windowStartAt: Timestamp;
  targetAt: Timestamp;
  /** Every later morning, without this one. */
  afterDismissal: SystemAlarm[];
  /** Used instead of `afterDismissal` after `weeklyAfterAt`, when nothing is left to skip. */
  weekly: SystemAlarm[];
  weeklyAfterAt: Timestamp;
  /** From Snooze on the watch to the phone's backup. */
  watchSnoozeSec: number;
  /** A watch message that arrives from this time on is ignored. */
  watchExpiresAt: Timestamp;
}

export interface SystemAlarmPlan {
  current: SystemAlarm[];
  /** `null` while the alarm is off. */
  dismissal: DismissalPlan | null;
  snoozeSec: number;
}

/** Stop or Snooze on either device. Skipping the alarm from the watch is a `stop`. */
export interface AlarmResponse {
  type: 'stop' | 'snooze';
  source: 'phone' | 'watch';
  /** The time of the tap: `sentAt` for a watch message. */
  at: Timestamp;
  /** A watch message's `dismissedTargetAt`. Other responses are matched to a morning by `at`. */
  targetAt: Timestamp | null;
}

/**
 * What was read back from iOS. `notification` is silenced by a muted phone. With `failed`, an
 * enabled alarm rings only while the app runs, and a disabled one may still ring.
 */
export type AlarmDelivery = 'unknown' | 'off' | 'system' | 'notification' | 'failed';
