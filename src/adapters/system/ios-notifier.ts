import { Mutex } from 'async-mutex';
import {
  addNotificationResponseReceivedListener,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  getAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  type NotificationResponse,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { err } from 'neverthrow';

import { createRequests, parseRequestId } from './notification-requests';
import type { Clock } from '../../platform/clock';
import type { LocalNotification, NotificationGroup, Notifier } from '../../platform/notifier';
import type { Permission } from '../../platform/permission';
import type { PlatformResult, Unsubscribe } from '../../platform/platform-result';
import { captureErrors } from '../capture-errors';

export function createIosNotifier(clock: Pick<Clock, 'now'>): Notifier {
  const mutex = new Mutex();
  presentOnlyAlarmsInForeground();

  const replaceNotifications = async (
    group: NotificationGroup,
    notifications: readonly LocalNotification[],
  ): PlatformResult => {
    // iOS accepts a request without permission and then never shows it.
    if (notifications.length > 0 && (await getPermission()).unwrapOr('granted') !== 'granted') {
      return err({ code: 'denied' });
    }
    return captureErrors(async () => {
      // A request replaces the one with its identifier, so the group is never empty in between.
      const requests = createRequests(group, notifications, clock.now());
      const scheduledIds = await Promise.all(
        requests.map((request) => scheduleNotificationAsync(request)),
      );
      const obsoleteIds = (await listRequestIds(group)).filter((id) => !scheduledIds.includes(id));
      await Promise.all(obsoleteIds.map((id) => cancelScheduledNotificationAsync(id)));
    });
  };

  return {
    getPermission,
    requestPermission,
    replaceNotifications: (group, notifications) =>
      mutex.runExclusive(() => replaceNotifications(group, notifications)),
    countScheduled,
    subscribeToTaps,
  };
}

/** The open app already shows what the other notifications say, and a banner would light the room. */
function presentOnlyAlarmsInForeground(): void {
  setNotificationHandler({
    handleNotification: ({ request }) => {
      const isAlarm = parseRequestId(request.identifier).group === 'alarm';
      return Promise.resolve({
        shouldShowBanner: isAlarm,
        shouldShowList: isAlarm,
        shouldPlaySound: isAlarm,
        shouldSetBadge: false,
      });
    },
  });
}

function getPermission(): PlatformResult<Permission> {
  return captureErrors(async () => (await getPermissionsAsync()).status);
}

function requestPermission(): PlatformResult<Permission> {
  const ios = { allowAlert: true, allowSound: true };
  return captureErrors(async () => (await requestPermissionsAsync({ ios })).status);
}

function countScheduled(group: NotificationGroup): PlatformResult<number> {
  return captureErrors(async () => {
    const requestIds = await listRequestIds(group);
    return new Set(requestIds.map((id) => parseRequestId(id).notificationIndex)).size;
  });
}

async function listRequestIds(group: NotificationGroup): Promise<string[]> {
  const requests = await getAllScheduledNotificationsAsync();
  return requests
    .map(({ identifier }) => identifier)
    .filter((id) => parseRequestId(id).group === group);
}

function subscribeToTaps(listener: (path: string) => void): Unsubscribe {
  const handleResponse = ({ notification }: NotificationResponse): void => {
    clearLastNotificationResponse();
    const path = notification.request.content.data?.path;
    if (typeof path === 'string') listener(path);
  };
  const subscription = addNotificationResponseReceivedListener(handleResponse);
  // Deferred, because the subscriber is a layout whose navigator is still mounting.
  const launchTimeoutId = setTimeout(() => {
    const launchResponse = getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
  }, 0);
  return () => {
    clearTimeout(launchTimeoutId);
    subscription.remove();
  };
}
