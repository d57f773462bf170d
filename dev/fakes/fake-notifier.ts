import { createNanoEvents } from 'nanoevents';
import { err, ok, type Result } from 'neverthrow';

import type { AppProcess } from './app-process';
import { ScheduleTimer } from './schedule-timer';
import type { VirtualClock } from './virtual-clock';
import type { Timestamp } from '../../src/domain/time/timestamp';
import type {
  LocalNotification,
  NotificationContent,
  NotificationGroup,
  Notifier,
} from '../../src/platform/notifier';
import type { Permission } from '../../src/platform/permission';
import type { PlatformError } from '../../src/platform/platform-result';

interface DeliveredNotification extends NotificationContent {
  /** Swift posts `nightReady` without the notifier. */
  group: NotificationGroup | 'nightReady';
  at: Timestamp;
}

interface Entry {
  notification: LocalNotification;
  timer: ScheduleTimer;
}

export class FakeNotifier {
  readonly events = createNanoEvents<{ change: () => void; tap: (path: string) => void }>();
  readonly deliveries: DeliveredNotification[] = [];
  permission: Permission = 'undetermined';
  private readonly entriesByGroup = new Map<NotificationGroup, Entry[]>();

  constructor(private readonly clock: VirtualClock) {}

  setPermission(permission: Permission): void {
    this.permission = permission;
    this.events.emit('change');
  }

  listScheduled(group: NotificationGroup): LocalNotification[] {
    return (this.entriesByGroup.get(group) ?? [])
      .filter(({ timer }) => timer.nextAt !== null)
      .map(({ notification }) => notification);
  }

  tapLatestDelivery(): void {
    const delivery = this.deliveries.at(-1);
    if (delivery) this.events.emit('tap', delivery.path);
  }

  /** Call after changing `clock.timeZone`. */
  handleTimeZoneChange(): void {
    for (const { timer } of [...this.entriesByGroup.values()].flat()) timer.restart();
  }

  connect(appProcess: AppProcess): Notifier {
    return {
      getPermission: () => appProcess.callNative(() => ok(this.permission)),
      requestPermission: () =>
        appProcess.callNative(() => {
          if (this.permission === 'undetermined') this.setPermission('granted');
          return ok(this.permission);
        }),
      replaceNotifications: (group, notifications) =>
        appProcess.callNative(() => this.replaceNotifications(group, notifications)),
      countScheduled: (group) => appProcess.callNative(() => ok(this.listScheduled(group).length)),
      subscribeToTaps: (listener) =>
        appProcess.subscribe((guarded) => this.events.on('tap', guarded), listener),
    };
  }

  private replaceNotifications(
    group: NotificationGroup,
    notifications: readonly LocalNotification[],
  ): Result<void, PlatformError> {
    if (this.permission !== 'granted' && notifications.length > 0) return err({ code: 'denied' });
    for (const { timer } of this.entriesByGroup.get(group) ?? []) timer.cancel();
    const entries = notifications.map((notification) => ({
      notification,
      timer: new ScheduleTimer(this.clock, notification.schedule, () =>
        this.deliverNotification(group, notification),
      ),
    }));
    this.entriesByGroup.set(group, entries);
    this.events.emit('change');
    return ok();
  }

  deliverNotification(
    group: DeliveredNotification['group'],
    { title, body, path }: NotificationContent,
  ): void {
    if (this.permission !== 'granted') return;
    this.deliveries.push({ group, at: this.clock.now(), title, body, path });
    this.events.emit('change');
  }
}
