import { createNanoEvents } from 'nanoevents';
import { err, ok } from 'neverthrow';

import type { AppProcess } from './app-process';
import type { LocalDate } from '../../src/domain/time/local-time';
import type { Timestamp } from '../../src/domain/time/timestamp';
import type { NotificationContent } from '../../src/platform/notifier';
import type { WidgetHost, WidgetPublication } from '../../src/platform/widget-host';

/** Mirrors `WidgetBridge.swift` and `WidgetStore.swift`. */
export class FakeWidgetHost {
  readonly events = createNanoEvents<{
    change: () => void;
    notification: (content: NotificationContent) => void;
  }>();
  snapshotJson: string | null = null;
  publication: WidgetPublication | null = null;
  publishCount = 0;
  reloadCount = 0;
  isFailing = false;
  private announcedWakeDate: LocalDate | null = null;

  /** What the health observer does in the background with the end of the newest sleep. */
  handleSleepDelivery(latestEndAt: Timestamp | null): void {
    if (!this.publication || latestEndAt === null) return;
    const { pendingMornings, staleSnapshotJson, nightReadyNotification } = this.publication;
    const morning = pendingMornings.find(
      ({ startAt, endAt }) => startAt <= latestEndAt && latestEndAt < endAt,
    );
    if (!morning) return;
    this.showSnapshot(staleSnapshotJson);
    if (!nightReadyNotification || morning.wakeDate === this.announcedWakeDate) return;
    this.announcedWakeDate = morning.wakeDate;
    this.events.emit('notification', nightReadyNotification);
  }

  connect(appProcess: AppProcess): WidgetHost {
    return {
      publishWidgets: (publication) =>
        appProcess.callNative(() => {
          if (this.isFailing) return err({ code: 'failed' as const });
          this.publishCount += 1;
          this.publication = publication;
          if (!publication) this.announcedWakeDate = null;
          this.showSnapshot(publication?.snapshotJson ?? null);
          return ok();
        }),
    };
  }

  private showSnapshot(json: string | null): void {
    if (json === this.snapshotJson) return;
    this.snapshotJson = json;
    this.reloadCount += 1;
    this.events.emit('change');
  }
}
