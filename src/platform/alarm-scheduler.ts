import type { Permission } from './permission';
import type { PlatformResult, Unsubscribe } from './platform-result';
import type { AlarmResponse, SystemAlarm, SystemAlarmPlan } from '../domain/alarm/system-alarm';

export interface ScheduledSystemAlarm extends Pick<SystemAlarm, 'id'> {
  state: 'scheduled' | 'alerting' | 'snoozed';
}

/**
 * System alarms (AlarmKit). They ring with the app terminated and the phone muted. Swift stores
 * `plan.dismissal` and handles Stop and Snooze with it: see "Without JavaScript" in docs/alarm.md.
 */
export interface AlarmScheduler {
  getPermission(): PlatformResult<Permission>;
  requestPermission(): PlatformResult<Permission>;
  /**
   * In this order: schedules the alarms of `plan.current` that do not exist yet, except fixed ones
   * whose time has passed; stops `idsToStop` without recording a response; cancels the alarms that
   * are not in `plan.current` and are neither alerting nor snoozed.
   */
  applyPlan(plan: SystemAlarmPlan, idsToStop: readonly string[]): PlatformResult;
  listAlarms(): PlatformResult<ScheduledSystemAlarm[]>;
  /** The latest 20 responses that Swift recorded, oldest first, until the alarm is off. */
  listResponses(): PlatformResult<AlarmResponse[]>;
  /** Reports that an alarm changed its state or a response was recorded. */
  subscribe(listener: () => void): Unsubscribe;
}
