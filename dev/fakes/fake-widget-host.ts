import { ok } from 'neverthrow';

import type { AppProcess } from './app-process';
import type { NotificationContent } from '../../src/platform/notifier';
import type { WidgetHost } from '../../src/platform/widget-host';

export class FakeWidgetHost {
  snapshotJson: string | null = null;
  nightReadyNotification: NotificationContent | null = null;

  connect(appProcess: AppProcess): WidgetHost {
    return {
      publishSnapshot: (json) =>
        appProcess.callNative(() => {
          this.snapshotJson = json;
          return ok();
        }),
      setNightReadyNotification: (content) =>
        appProcess.callNative(() => {
          this.nightReadyNotification = content;
          return ok();
        }),
    };
  }
}
