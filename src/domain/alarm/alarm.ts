import Joi from 'joi';

import { MINUTE_MS } from '../time/duration';
import type { Weekday } from '../time/local-time';
import type { Timestamp } from '../time/timestamp';

export const WINDOW_LENGTHS_MIN = [10, 20, 30] as const;
export const ALL_WEEKDAYS: readonly Weekday[] = [1, 2, 3, 4, 5, 6, 7];
export const SNOOZE_MIN = 9;
export const SNOOZE_MS = SNOOZE_MIN * MINUTE_MS;
export const HAPTIC_BACKUP_DELAY_MIN = 2;

export interface Alarm {
  /** Local wall-clock time as `HH:mm`. */
  targetTime: string;
  windowMin: number;
  weekdays: Weekday[];
  hapticOnly: boolean;
  enabled: boolean;
}

/** The interval in which the alarm may ring on one morning. */
export interface WakeWindow {
  startAt: Timestamp;
  targetAt: Timestamp;
}

export const DEFAULT_ALARM: Alarm = {
  targetTime: '07:00',
  windowMin: 30,
  weekdays: [...ALL_WEEKDAYS],
  hapticOnly: false,
  enabled: false,
};

export const alarmSchema = Joi.object<Alarm>({
  targetTime: Joi.string().pattern(/^([01]\d|2[0-3]):[0-5]\d$/, 'HH:mm'),
  windowMin: Joi.valid(...WINDOW_LENGTHS_MIN),
  weekdays: Joi.array()
    .items(Joi.valid(...ALL_WEEKDAYS).optional())
    .unique()
    .when('enabled', { is: true, then: Joi.array().min(1) }),
  hapticOnly: Joi.boolean(),
  enabled: Joi.boolean(),
}).prefs({ convert: false, presence: 'required' });

/** Returns a Joi `ValidationError` that names the field, or `null` for a valid alarm. */
export function findAlarmError(alarm: Alarm): Joi.ValidationError | null {
  return alarmSchema.validate(alarm).error ?? null;
}

export function getTargetMinuteOfDay({ targetTime }: Pick<Alarm, 'targetTime'>): number {
  return Number(targetTime.slice(0, 2)) * 60 + Number(targetTime.slice(3));
}

/** The inverse of `getTargetMinuteOfDay`. */
export function formatTargetTime(minuteOfDay: number): string {
  return [Math.floor(minuteOfDay / 60), minuteOfDay % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

/** How long the phone waits for the watch before it rings. */
export function getBackupDelayMs({ hapticOnly }: Pick<Alarm, 'hapticOnly'>): number {
  return hapticOnly ? HAPTIC_BACKUP_DELAY_MIN * MINUTE_MS : 0;
}

export function isSameAlarm(first: Alarm, second: Alarm): boolean {
  return (
    first.enabled === second.enabled &&
    first.targetTime === second.targetTime &&
    first.windowMin === second.windowMin &&
    first.hapticOnly === second.hapticOnly &&
    ALL_WEEKDAYS.every((day) => first.weekdays.includes(day) === second.weekdays.includes(day))
  );
}
