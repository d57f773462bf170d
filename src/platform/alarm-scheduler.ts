import type { Permission } from './permission';
import type { PlatformResult, Unsubscribe } from './platform-result';
import type { SystemAlarm, SystemAlarmPlan } from '../domain/alarm/system-alarm';
import type { Timestamp } from '../domain/time/timestamp';

export interface ScheduledSystemAlarm extends SystemAlarm {
  state: 'scheduled' | 'alerting' | 'snoozed';
}

/** Stop on a system alarm, or a watch message with `dismissedTargetAt`, as Swift recorded it. */
export interface AlarmDismissal {
  at: Timestamp;
  source: 'phone' | 'watch';
}

/** System alarms (AlarmKit). They ring with the app terminated and the phone muted. */
export interface AlarmScheduler {
  getPermission(): PlatformResult<Permission>;
  requestPermission(): PlatformResult<Permission>;
  /**
   * Schedules the alarms of `plan.current` that do not exist yet, then cancels all others, ringing
   * ones included. A fixed time that is not in the future is accepted and never fires.
   */
  applyPlan(plan: SystemAlarmPlan): PlatformResult;
  listAlarms(): PlatformResult<ScheduledSystemAlarm[]>;
  getLastDismissal(): PlatformResult<AlarmDismissal | null>;
  /** Reports that an alarm changed its state or was dismissed. */
  subscribe(listener: () => void): Unsubscribe;
}
