import type {
  AlarmDelivery,
  AlarmResponse,
  SystemAlarm,
  SystemAlarmPlan,
} from '../../domain/alarm/system-alarm';
import type { NotificationContent } from '../../platform/notifier';
import type { Permission } from '../../platform/permission';
import type { ServiceContext } from '../service-context';

const ALARM_NOTIFICATION: NotificationContent = {
  title: 'Time to wake up',
  body: 'Tap to snooze or stop your alarm.',
  path: '/ringing',
};

export interface SystemSnapshot {
  permission: Permission;
  /** The system alarms that are alerting or snoozed. */
  activeIds: string[];
  isSystemAlerting: boolean;
  isScheduled: boolean;
  responses: AlarmResponse[];
}

export type SystemAlarmSyncDependencies = Pick<
  ServiceContext,
  'alarmScheduler' | 'clock' | 'errorReporter' | 'notifier'
>;

/** Hands a plan to iOS: as system alarms, or as notifications when those cannot be scheduled. */
export class SystemAlarmSync {
  private confirmedNotificationsJson: string | null = null;

  constructor(private readonly dependencies: SystemAlarmSyncDependencies) {}

  async readSnapshot(): Promise<SystemSnapshot> {
    const { alarmScheduler, notifier } = this.dependencies;
    const [permission, alarmList, responses, notificationCount] = await Promise.all([
      alarmScheduler.getPermission(),
      alarmScheduler.listAlarms(),
      alarmScheduler.listResponses(),
      notifier.countScheduled('alarm'),
    ]);
    const alarms = alarmList.unwrapOr([]);
    return {
      // If the permission cannot be read, scheduling is attempted and its result decides.
      permission: permission.unwrapOr('granted'),
      activeIds: alarms.filter(({ state }) => state !== 'scheduled').map(({ id }) => id),
      isSystemAlerting: alarms.some(({ state }) => state === 'alerting'),
      isScheduled: alarms.length + notificationCount.unwrapOr(0) > 0,
      responses: responses.unwrapOr([]),
    };
  }

  async applyPlan(
    plan: SystemAlarmPlan,
    permission: Permission,
    idsToStop: readonly string[],
  ): Promise<AlarmDelivery> {
    const isGranted = permission === 'granted';
    const isConfirmed = isGranted && (await this.replaceSystemAlarms(plan, idsToStop));
    const areNotificationsConfirmed = await this.replaceNotifications(
      isConfirmed ? [] : plan.current,
    );
    if (plan.current.length === 0) {
      return (isConfirmed || !isGranted) && areNotificationsConfirmed ? 'off' : 'failed';
    }
    if (isConfirmed) return 'system';
    return areNotificationsConfirmed ? 'notification' : 'failed';
  }

  /** Returns whether iOS lists every alarm of the plan afterwards. */
  private async replaceSystemAlarms(
    plan: SystemAlarmPlan,
    idsToStop: readonly string[],
  ): Promise<boolean> {
    const { alarmScheduler, errorReporter } = this.dependencies;
    const result = await alarmScheduler.applyPlan(plan, idsToStop);
    const listedIds = (await alarmScheduler.listAlarms()).unwrapOr([]).map(({ id }) => id);
    const isConfirmed =
      result.isOk() && this.filterPending(plan.current).every(({ id }) => listedIds.includes(id));
    if (!isConfirmed) errorReporter.reportError('alarm_schedule_failed');
    return isConfirmed;
  }

  /** Returns whether iOS holds exactly these notifications afterwards, and may show them. */
  private async replaceNotifications(alarms: readonly SystemAlarm[]): Promise<boolean> {
    const { notifier } = this.dependencies;
    const isPermitted =
      alarms.length === 0 || (await notifier.getPermission()).unwrapOr('granted') === 'granted';
    const notifications = this.filterPending(isPermitted ? alarms : []).map(({ schedule }) => ({
      ...ALARM_NOTIFICATION,
      schedule,
    }));
    // Replacing an unchanged list at the target would cancel the notification that is due.
    const json = JSON.stringify(notifications);
    if (json !== this.confirmedNotificationsJson) {
      await notifier.replaceNotifications('alarm', notifications);
    }
    const count = await notifier.countScheduled('alarm');
    const isConfirmed = count.unwrapOr(0) === notifications.length;
    this.confirmedNotificationsJson = isConfirmed ? json : null;
    return isPermitted && isConfirmed;
  }

  private filterPending(alarms: readonly SystemAlarm[]): SystemAlarm[] {
    const now = this.dependencies.clock.now();
    return alarms.filter(({ schedule }) => schedule.type === 'weekly' || schedule.at > now);
  }
}
