import { getBackupDelayMs, getTargetMinuteOfDay, SNOOZE_MS, type Alarm } from './alarm';
import { getWatchSnoozeMs } from './alarm-response';
import { type AlarmContext, getPhoneDueAt, type Occurrence } from './alarm-state';
import { SAME_MORNING_MS } from './occurrence';
import type { SystemAlarm, SystemAlarmPlan } from './system-alarm';
import { findWindowByTarget, listTargets } from './wake-window';
import { DAY_MS, HOUR_MS, MINUTE_MS, MINUTES_PER_DAY, SECOND_MS } from '../time/duration';
import type { TimeZone, Weekday } from '../time/local-time';
import type { Timestamp } from '../time/timestamp';

/**
 * A weekly alarm cannot skip one morning, so fixed alarms replace that weekday for this long. The
 * weekly alarm returns the next time that the app runs or any system alarm is stopped.
 */
export const REPLACEMENT_WEEK_COUNT = 8;
const REPLACEMENT_LENGTH_MS = (REPLACEMENT_WEEK_COUNT * 7 + 1) * DAY_MS;

/** iOS can alert this long after an alarm's time, so a weekly alarm still counts as pending. */
const ALERT_LATENCY_MS = MINUTE_MS;

/** A wall-clock time this close to a daylight-saving change may be skipped or repeated. */
const OFFSET_CHANGE_MARGIN_MS = 2 * HOUR_MS;

/** Returns what iOS must hold now, and what Swift replaces it with when this morning is answered. */
export function planSystemAlarms(
  occurrence: Occurrence | null,
  context: AlarmContext,
): SystemAlarmPlan {
  const snoozeSec = SNOOZE_MS / SECOND_MS;
  if (!occurrence) return { current: [], dismissal: null, snoozeSec };

  const { alarm, timeZone } = context;
  const { startAt, targetAt } = occurrence.wakeWindow;
  const afterDismissal = planMorningsAfter(targetAt, context);
  const regularAlarms = canUseWeeklyAlarm(occurrence, context)
    ? planMorningsAfter(targetAt - 1, context)
    : [createFixedAlarm(getPhoneDueAt(occurrence, alarm)), ...afterDismissal];
  return {
    current: [...planEarlyRing(occurrence), ...regularAlarms],
    dismissal: {
      armedAt: occurrence.armedAt,
      windowStartAt: startAt,
      targetAt,
      afterDismissal,
      weekly: alarm.weekdays.map((weekday) => createWeeklyAlarm(alarm, weekday)),
      weeklyAfterAt: targetAt + getBackupDelayMs(alarm) + getRepeatMarginMs(targetAt, timeZone),
      watchSnoozeSec: getWatchSnoozeMs(alarm) / SECOND_MS,
      watchExpiresAt: targetAt + SAME_MORNING_MS,
    },
    snoozeSec,
  };
}

/** Returns alarms for every target after `afterAt`, and for none before it. */
function planMorningsAfter(afterAt: Timestamp, context: AlarmContext): SystemAlarm[] {
  const { alarm, timeZone, now } = context;
  const delayMs = getBackupDelayMs(alarm);
  const pendingMs = delayMs + ALERT_LATENCY_MS + getRepeatMarginMs(now, timeZone);
  const skippedTargets = listTargets(alarm, timeZone, now - pendingMs, afterAt);
  const skippedWeekdays = skippedTargets.map(({ weekday }) => weekday);
  const replacedTargets = listTargets(
    { ...alarm, weekdays: skippedWeekdays },
    timeZone,
    afterAt,
    afterAt + REPLACEMENT_LENGTH_MS,
  );
  return [
    ...alarm.weekdays
      .filter((weekday) => !skippedWeekdays.includes(weekday))
      .map((weekday) => createWeeklyAlarm(alarm, weekday)),
    ...replacedTargets.map(({ at }) => createFixedAlarm(at + delayMs)),
  ];
}

/** An early ring that began in the background is a system alarm of its own. */
function planEarlyRing({ ring, snooze, wakeWindow }: Occurrence): SystemAlarm[] {
  if (ring?.source !== 'phone' || ring.isInApp || snooze) return [];
  return ring.at < wakeWindow.targetAt ? [createFixedAlarm(ring.at)] : [];
}

/** Apple does not document a weekly alarm at a skipped or repeated time, so it is not used there. */
function canUseWeeklyAlarm(
  { snooze, wakeWindow: { targetAt } }: Occurrence,
  { alarm, timeZone }: AlarmContext,
): boolean {
  if (snooze || isNearOffsetChange(targetAt, timeZone)) return false;
  return findWindowByTarget(alarm, timeZone, targetAt) !== null;
}

/** How long after its time a weekly alarm could fire again because the wall clock repeats. */
function getRepeatMarginMs(at: Timestamp, timeZone: TimeZone): number {
  return isNearOffsetChange(at, timeZone) ? HOUR_MS : 0;
}

function isNearOffsetChange(at: Timestamp, timeZone: TimeZone): boolean {
  return (
    timeZone.getUtcOffsetMin(at - OFFSET_CHANGE_MARGIN_MS) !==
    timeZone.getUtcOffsetMin(at + OFFSET_CHANGE_MARGIN_MS)
  );
}

function createFixedAlarm(at: Timestamp): SystemAlarm {
  return { id: createAlarmId(0, Math.round(at)), schedule: { type: 'fixed', at } };
}

/** One alarm per weekday, so that skipping a morning leaves the other days untouched. */
function createWeeklyAlarm(alarm: Alarm, targetWeekday: Weekday): SystemAlarm {
  const minuteCount = getTargetMinuteOfDay(alarm) + getBackupDelayMs(alarm) / MINUTE_MS;
  const minuteOfDay = minuteCount % MINUTES_PER_DAY;
  const weekday =
    minuteCount < MINUTES_PER_DAY ? targetWeekday : (((targetWeekday % 7) + 1) as Weekday);
  const [hour, minute] = [Math.floor(minuteOfDay / 60), minuteOfDay % 60];
  return {
    id: createAlarmId(weekday, minuteOfDay),
    schedule: { type: 'weekly', hour, minute, weekdays: [weekday] },
  };
}

/** Encodes a schedule as a UUID. `weekday` is 0 for a fixed alarm. */
function createAlarmId(weekday: Weekday | 0, time: number): string {
  return `00000000-000${weekday}-4000-8000-${time.toString(16).padStart(12, '0')}`;
}
