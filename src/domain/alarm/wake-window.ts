import { type Alarm, getTargetMinuteOfDay, type WakeWindow } from './alarm';
import { DAY_MS, MINUTE_MS } from '../time/duration';
import {
  addDays,
  getLocalDate,
  getWeekday,
  getZonedDate,
  resolveLocalTime,
  type TimeZone,
  type Weekday,
} from '../time/local-time';
import type { Timestamp } from '../time/timestamp';

/** A week, and a day for a daylight-saving change. */
const SEARCH_LENGTH_MS = 8 * DAY_MS;

interface AlarmTarget {
  at: Timestamp;
  weekday: Weekday;
}

/** Returns the alarm's targets in `(afterAt, untilAt]`, whether or not it is enabled. */
export function listTargets(
  alarm: Alarm,
  timeZone: TimeZone,
  afterAt: Timestamp,
  untilAt: Timestamp,
): AlarmTarget[] {
  const firstDate = getLocalDate(afterAt - DAY_MS, timeZone.getUtcOffsetMin(afterAt));
  const lastDate = getZonedDate(untilAt, timeZone);
  const targets: AlarmTarget[] = [];
  for (let date = firstDate; date <= lastDate; date = addDays(date, 1)) {
    const weekday = getWeekday(date);
    if (!alarm.weekdays.includes(weekday)) continue;
    const at = resolveLocalTime(date, getTargetMinuteOfDay(alarm), timeZone);
    if (at > afterAt && at <= untilAt) targets.push({ at, weekday });
  }
  return targets;
}

/** Returns the first window whose target is after `afterAt`, or `null` while the alarm is off. */
export function findNextWindow(
  alarm: Alarm,
  timeZone: TimeZone,
  afterAt: Timestamp,
): WakeWindow | null {
  if (!alarm.enabled) return null;
  const [target] = listTargets(alarm, timeZone, afterAt, afterAt + SEARCH_LENGTH_MS);
  return target ? { startAt: target.at - alarm.windowMin * MINUTE_MS, targetAt: target.at } : null;
}

/** Returns the window whose target is exactly `targetAt`, if the alarm has one. */
export function findWindowByTarget(
  alarm: Alarm,
  timeZone: TimeZone,
  targetAt: Timestamp,
): WakeWindow | null {
  const wakeWindow = findNextWindow(alarm, timeZone, targetAt - 1);
  return wakeWindow?.targetAt === targetAt ? wakeWindow : null;
}

/** Returns `count` windows from `nextWindow`, which already leaves out a skipped morning. */
export function listUpcomingWindows(
  { alarm, nextWindow }: { alarm: Alarm; nextWindow: WakeWindow | null },
  timeZone: TimeZone,
  count: number,
): WakeWindow[] {
  const wakeWindows: WakeWindow[] = [];
  let wakeWindow = nextWindow;
  while (wakeWindow && wakeWindows.length < count) {
    wakeWindows.push(wakeWindow);
    wakeWindow = findNextWindow(alarm, timeZone, wakeWindow.targetAt);
  }
  return wakeWindows;
}
