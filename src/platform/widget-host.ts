import type { NotificationContent } from './notifier';
import type { PlatformResult } from './platform-result';

export interface WidgetHost {
  /** Hands the snapshot to the widgets and the watch complications. `null` removes it. */
  publishSnapshot(json: string | null): PlatformResult;
  /** Sets what the Swift health observer posts when sleep arrives in the background. */
  setNightReadyNotification(content: NotificationContent | null): PlatformResult;
}
