import type { Alarm } from './alarm';
import {
  type AlarmContext,
  type AlarmState,
  type FinishedOccurrence,
  getPhase,
  type Occurrence,
} from './alarm-state';
import { findNextWindow, findWindowByTarget } from './wake-window';
import { HOUR_MS } from '../time/duration';
import type { Timestamp } from '../time/timestamp';

/** Two targets this close are one morning, seen from two time zones. */
export const SAME_MORNING_MS = 12 * HOUR_MS;

/** Schedules the first morning after `armedAt` that is not the morning of `previous`. */
export function scheduleOccurrence(
  state: AlarmState,
  { armedAt, previous }: { armedAt: Timestamp; previous: FinishedOccurrence | null },
  { alarm, timeZone }: AlarmContext,
): AlarmState {
  const previousEndAt = previous ? previous.wakeWindow.targetAt + SAME_MORNING_MS : armedAt;
  const wakeWindow = findNextWindow(alarm, timeZone, Math.max(armedAt, previousEndAt));
  const occurrence: Occurrence | null = wakeWindow
    ? { wakeWindow, timeZoneId: timeZone.id, armedAt, ring: null, snooze: null }
    : null;
  return { ...state, occurrence, previous };
}

/** Ends the current morning and schedules the next one. */
export function finishOccurrence(
  state: AlarmState,
  finishedAt: Timestamp,
  context: AlarmContext,
): AlarmState {
  if (!state.occurrence) return state;
  const previous = { wakeWindow: state.occurrence.wakeWindow, finishedAt };
  return scheduleOccurrence(state, { armedAt: finishedAt, previous }, context);
}

/**
 * Applies a saved alarm. A new time starts over. With the same time, a ring or snooze continues, a
 * stopped morning stays stopped, and a morning that was skipped in advance is scheduled again.
 */
export function applyAlarmEdit(
  state: AlarmState,
  previousAlarm: Alarm,
  context: AlarmContext,
): AlarmState {
  const { alarm, timeZone, now } = context;
  const { occurrence, previous } = state;
  if (occurrence && getPhase(occurrence) !== 'idle') {
    const wakeWindow = findWindowByTarget(alarm, timeZone, occurrence.wakeWindow.targetAt);
    if (wakeWindow) return { ...state, occurrence: { ...occurrence, wakeWindow } };
  }
  const isSameTime = alarm.enabled && alarm.targetTime === previousAlarm.targetTime;
  const staysFinished = isSameTime && previous !== null && previous.wakeWindow.startAt <= now;
  const options = { armedAt: now, previous: staysFinished ? previous : null };
  return scheduleOccurrence(state, options, context);
}

/**
 * Moves a morning that has not rung to the wall-clock time of the phone's new zone. If that time
 * has passed and iOS did not ring, a sleeper keeps the original instant; anybody else gets the next
 * morning, as in the Clock app.
 */
export function applyTimeZoneChange(
  state: AlarmState,
  { isNightActive, hasSystemRung }: { isNightActive: boolean; hasSystemRung: boolean },
  context: AlarmContext,
): AlarmState {
  const { occurrence, previous } = state;
  const { timeZone, now } = context;
  if (!occurrence || occurrence.timeZoneId === timeZone.id) return state;
  if (getPhase(occurrence) !== 'idle') return state;

  const moved = scheduleOccurrence(state, { armedAt: occurrence.armedAt, previous }, context);
  if (hasSystemRung || (moved.occurrence?.wakeWindow.targetAt ?? Infinity) > now) return moved;
  if (isNightActive) return { ...state, occurrence: { ...occurrence, timeZoneId: timeZone.id } };
  return scheduleOccurrence(state, { armedAt: now, previous }, context);
}
