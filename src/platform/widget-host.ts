import type { NotificationContent } from './notifier';
import type { PlatformResult } from './platform-result';
import type { Morning } from '../domain/widgets/mornings';

/** The widgets' snapshot, and what Swift does when sleep arrives while JavaScript does not run. */
export interface WidgetPublication {
  snapshotJson: string;
  pendingMornings: Morning[];
  /** Replaces the snapshot when the newest sleep ends in one of `pendingMornings`. */
  staleSnapshotJson: string;
  /** Posted along with that, once for each morning. */
  nightReadyNotification: NotificationContent | null;
}

export interface WidgetHost {
  /**
   * Hands the snapshot to the widgets and the watch complications, which reload only if it differs
   * from the one that they show. `null` removes the publication.
   */
  publishWidgets(publication: WidgetPublication | null): PlatformResult;
}
