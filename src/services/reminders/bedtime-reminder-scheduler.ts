import { dequal } from 'dequal';

import { listLatestCompleteNights } from '../../database/repositories/night-repository';
import { nightsTable } from '../../database/schema/nights';
import { planBedtimeReminders } from '../../domain/reminders/bedtime-reminders';
import type { LocalNotification } from '../../platform/notifier';
import type { AlarmController } from '../alarm/alarm-controller';
import { createCoalescedTask } from '../coalesced-task';
import type { NightController } from '../night/night-controller';
import { createPhoneFormatter, type FormatterDependencies } from '../phone-formatter';
import type { ServiceContext } from '../service-context';
import { subscribeToFields } from '../subscribe-to-fields';

const USUAL_BEDTIME_NIGHT_COUNT = 14;

type Dependencies = FormatterDependencies &
  Pick<ServiceContext, 'database' | 'errorReporter' | 'notifier' | 'tasks'> & {
    alarmController: AlarmController;
    nightController: Pick<NightController, 'store'>;
  };

/** Keeps the scheduled bedtime notifications equal to the plan. */
export class BedtimeReminderScheduler {
  private readonly refreshReminders = createCoalescedTask(() => this.scheduleChanges());
  /** `null` when unknown: at launch, and after a failure. */
  private scheduledNotifications: LocalNotification[] | null = null;
  private isRemoved = false;

  constructor(private readonly dependencies: Dependencies) {}

  start(): void {
    const { alarmController, database, nightController, settings, tasks } = this.dependencies;
    const requestRefresh = (): void =>
      tasks.runInBackground('reminder_refresh_failed', this.refreshReminders);

    subscribeToFields(settings.store, ['goalMin', 'isBedtimeReminderEnabled'], requestRefresh);
    subscribeToFields(alarmController.store, ['alarm', 'nextWindow'], requestRefresh);
    subscribeToFields(nightController.store, ['night'], requestRefresh);
    database.subscribeToTable(nightsTable, requestRefresh);
    tasks.runOnForeground('reminder_refresh_failed', this.refreshReminders);
    requestRefresh();
  }

  removeExternalData(): Promise<void> {
    this.isRemoved = true;
    return this.refreshReminders();
  }

  private async scheduleChanges(): Promise<void> {
    const { errorReporter, notifier, settings } = this.dependencies;
    const isEnabled = settings.getSettings().isBedtimeReminderEnabled && !this.isRemoved;
    const notifications = isEnabled ? await this.planNotifications() : [];
    if (dequal(notifications, this.scheduledNotifications)) return;

    const result = await notifier.replaceNotifications('bedtime', notifications);
    this.scheduledNotifications = result.isOk() ? notifications : null;
    if (result.isErr() && result.error.code !== 'denied') {
      errorReporter.reportError(`reminder_schedule_${result.error.code}` as const);
    }
  }

  private async planNotifications(): Promise<LocalNotification[]> {
    const { alarmController, clock, database, nightController, settings } = this.dependencies;
    const completeNights = await database.read((transaction) =>
      listLatestCompleteNights(transaction, USUAL_BEDTIME_NIGHT_COUNT),
    );
    const reminders = planBedtimeReminders({
      ...alarmController.store.getState(),
      activeNight: nightController.store.getState().night,
      completeNights,
      formatter: createPhoneFormatter(this.dependencies),
      goalMin: settings.getSettings().goalMin,
      now: clock.now(),
    });
    return reminders.map(({ at, message }) => ({
      title: 'Time to wind down',
      body: message,
      path: '/',
      schedule: { type: 'fixed', at },
    }));
  }
}
