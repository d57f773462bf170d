import {
  type NotificationContentInput,
  type NotificationRequestInput,
  type NotificationTriggerInput,
  SchedulableTriggerInputTypes,
} from 'expo-notifications';

import { convertToCalendarWeekday } from './calendar-weekday';
import { SECOND_MS } from '../../domain/time/duration';
import type { Schedule } from '../../domain/time/schedule';
import type { Timestamp } from '../../domain/time/timestamp';
import type { LocalNotification, NotificationGroup } from '../../platform/notifier';

const ID_SEPARATOR = ':';

/** `app.config.ts` copies `alarm.wav` into the app bundle. */
const GROUP_OPTIONS: Record<NotificationGroup, NotificationContentInput> = {
  alarm: { sound: 'alarm.wav', interruptionLevel: 'timeSensitive' },
  bedtime: { sound: true },
};

/** An iOS request has one weekday, so a weekly notification can become several. */
export function createRequests(
  group: NotificationGroup,
  notifications: readonly LocalNotification[],
  now: Timestamp,
): NotificationRequestInput[] {
  return notifications.flatMap(({ title, body, path, schedule }, notificationIndex) =>
    createTriggers(schedule, now).map((trigger, triggerIndex) => ({
      identifier: [group, notificationIndex, triggerIndex].join(ID_SEPARATOR),
      content: { title, body, data: { path }, ...GROUP_OPTIONS[group] },
      trigger,
    })),
  );
}

export function parseRequestId(identifier: string): { group: string; notificationIndex: number } {
  const [group = '', notificationIndex] = identifier.split(ID_SEPARATOR);
  return { group, notificationIndex: Number(notificationIndex) };
}

function createTriggers(schedule: Schedule, now: Timestamp): NotificationTriggerInput[] {
  if (schedule.type === 'weekly') {
    return schedule.weekdays.map((weekday) => ({
      type: SchedulableTriggerInputTypes.WEEKLY,
      weekday: convertToCalendarWeekday(weekday),
      hour: schedule.hour,
      minute: schedule.minute,
    }));
  }
  // The library truncates the date to a second, and fails if that is not in the future.
  const date = Math.ceil(schedule.at / SECOND_MS) * SECOND_MS;
  return schedule.at > now ? [{ type: SchedulableTriggerInputTypes.DATE, date }] : [];
}
