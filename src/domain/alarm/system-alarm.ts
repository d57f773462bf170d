import type { Schedule } from '../time/schedule';
import type { Timestamp } from '../time/timestamp';

export interface SystemAlarm {
  /** A lowercase UUID that identifies the schedule: an alarm whose id exists is left untouched. */
  id: string;
  schedule: Schedule;
}

/** Swift swaps `current` for `afterDismissal`, so skipping a morning needs no JavaScript. */
export interface SystemAlarmPlan {
  /** The morning that `afterDismissal` skips. A dismissal of another morning swaps nothing. */
  targetAt: Timestamp | null;
  current: SystemAlarm[];
  afterDismissal: SystemAlarm[];
  snoozeSec: number;
}
