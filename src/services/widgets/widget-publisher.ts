import { dequal } from 'dequal';

import { readWidgetNights } from './read-widget-nights';
import { nightsTable } from '../../database/schema/nights';
import { createSnapshots } from '../../domain/widgets/create-snapshots';
import { listPendingMornings } from '../../domain/widgets/mornings';
import { LAST_NIGHT_PATH } from '../../domain/widgets/widget-notices';
import type { NotificationContent } from '../../platform/notifier';
import type { WidgetPublication } from '../../platform/widget-host';
import type { AlarmController } from '../alarm/alarm-controller';
import { createCoalescedTask } from '../coalesced-task';
import { createPhoneFormatter, type FormatterDependencies } from '../phone-formatter';
import type { ServiceContext } from '../service-context';
import { subscribeToFields } from '../subscribe-to-fields';
import type { SubscriptionManager } from '../subscription/subscription-manager';

const NIGHT_READY_NOTIFICATION: NotificationContent = {
  title: 'Your night is ready',
  body: 'See how you slept.',
  path: LAST_NIGHT_PATH,
};

type Dependencies = FormatterDependencies &
  Pick<ServiceContext, 'database' | 'errorReporter' | 'tasks' | 'widgetHost'> & {
    alarmController: AlarmController;
    subscription: SubscriptionManager;
  };

/** Keeps the widgets and complications equal to the nights, the alarm and the entitlement. */
export class WidgetPublisher {
  private readonly refreshWidgets = createCoalescedTask(() => this.publishChanges());
  private lastPublication: WidgetPublication | null | 'unknown' = 'unknown';
  private isRemoved = false;

  constructor(private readonly dependencies: Dependencies) {}

  start(): void {
    const { alarmController, database, settings, subscription, tasks } = this.dependencies;
    const requestRefresh = (): void =>
      tasks.runInBackground('widget_refresh_failed', this.refreshWidgets);

    settings.store.subscribe(requestRefresh);
    subscribeToFields(alarmController.store, ['alarm', 'nextWindow'], requestRefresh);
    subscribeToFields(
      subscription.store,
      ['entitlement', 'expiresAt', 'willRenew'],
      requestRefresh,
    );
    database.subscribeToTable(nightsTable, requestRefresh);
    tasks.runOnForeground('widget_refresh_failed', () => {
      // Swift may have switched to the stale snapshot in the background.
      this.lastPublication = 'unknown';
      return this.refreshWidgets();
    });
    requestRefresh();
  }

  removeExternalData(): Promise<void> {
    this.isRemoved = true;
    return this.refreshWidgets();
  }

  private async publishChanges(): Promise<void> {
    const { errorReporter, settings, widgetHost } = this.dependencies;
    const hasWidgets = settings.getSettings().isOnboarded && !this.isRemoved;
    const publication = hasWidgets ? await this.createPublication() : null;
    if (dequal(publication, this.lastPublication)) return;

    const result = await widgetHost.publishWidgets(publication);
    this.lastPublication = result.isOk() ? publication : 'unknown';
    if (result.isErr()) errorReporter.reportError(`widget_publish_${result.error.code}` as const);
  }

  private async createPublication(): Promise<WidgetPublication> {
    const { alarmController, clock, database, settings, subscription } = this.dependencies;
    const { firstLaunchAt, goalMin, isNightReadyNotificationEnabled } = settings.getSettings();
    const now = clock.now();
    const nights = await database.read((transaction) =>
      readWidgetNights(transaction, { firstLaunchAt, now }),
    );
    const snapshots = createSnapshots({
      ...nights,
      ...alarmController.store.getState(),
      formatter: createPhoneFormatter(this.dependencies),
      goalMin,
      now,
      subscription: subscription.store.getState(),
    });
    return {
      snapshotJson: JSON.stringify(snapshots.current),
      pendingMornings: listPendingMornings({ ...nights, now, timeZone: clock.getTimeZone() }),
      staleSnapshotJson: JSON.stringify(snapshots.stale),
      nightReadyNotification: isNightReadyNotificationEnabled ? NIGHT_READY_NOTIFICATION : null,
    };
  }
}
