import type { Permission } from './permission';
import type { PlatformResult, Unsubscribe } from './platform-result';
import type { Schedule } from '../domain/time/schedule';

export type NotificationGroup = 'alarm' | 'bedtime';

export interface NotificationContent {
  title: string;
  body: string;
  /** The route that a tap opens. */
  path: string;
}

export interface LocalNotification extends NotificationContent {
  schedule: Schedule;
}

export interface Notifier {
  getPermission(): PlatformResult<Permission>;
  requestPermission(): PlatformResult<Permission>;
  /** The `alarm` group is time sensitive and plays the alarm tone. */
  replaceNotifications(
    group: NotificationGroup,
    notifications: readonly LocalNotification[],
  ): PlatformResult;
  countScheduled(group: NotificationGroup): PlatformResult<number>;
  /** Reports the `path` of each tapped notification, including the one that launched the app. */
  subscribeToTaps(listener: (path: string) => void): Unsubscribe;
}
