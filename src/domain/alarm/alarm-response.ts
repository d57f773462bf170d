import { getBackupDelayMs, SNOOZE_MS, type Alarm } from './alarm';
import type { AlarmContext, AlarmState, Occurrence } from './alarm-state';
import { finishOccurrence } from './occurrence';
import { applyWatchRing } from './ring';
import { type AlarmResponse, IMMEDIATE_ALARM_DELAY_MS } from './system-alarm';
import type { WatchEventMessage } from '../watch/watch-message';

/** From Snooze on the watch to the phone's ring. */
export function getWatchSnoozeMs(alarm: Alarm): number {
  return SNOOZE_MS + getBackupDelayMs(alarm);
}

/** Idempotent: a response that is repeated, reordered or for another morning silences nothing. */
export function applyResponse(
  state: AlarmState,
  response: AlarmResponse,
  context: AlarmContext,
): AlarmState {
  return response.type === 'stop'
    ? applyStop(state, response, context)
    : applySnooze(state, response, context.alarm);
}

export function applyWatchMessage(
  state: AlarmState,
  message: WatchEventMessage,
  context: AlarmContext,
): AlarmState {
  if (message.type === 'alarmRang') return applyWatchRing(state, message);
  const { command, sentAt: at, dismissedTargetAt: targetAt } = message;
  if (targetAt !== null) {
    return applyResponse(state, { type: 'stop', source: 'watch', at, targetAt }, context);
  }
  // A snooze that arrives after its own end would move the backup into the past.
  const isInTime = at + getWatchSnoozeMs(context.alarm) >= context.now + IMMEDIATE_ALARM_DELAY_MS;
  if (command !== 'snoozeAlarm' || !isInTime) return state;
  return applyResponse(state, { type: 'snooze', source: 'watch', at, targetAt }, context);
}

function applyStop(state: AlarmState, response: AlarmResponse, context: AlarmContext): AlarmState {
  const isCurrent = state.occurrence !== null && isResponseTo(state.occurrence, response);
  const nextState = isCurrent ? finishOccurrence(state, response.at, context) : state;

  // A Stop after the ring's timeout still ends the night. A skip before the window does not.
  const finishedWindow = nextState.previous?.wakeWindow;
  const endsNight =
    response.source === 'phone' ||
    (finishedWindow?.targetAt === response.targetAt && response.at >= finishedWindow.startAt);
  const isLatest = response.at > (state.stoppedAt ?? -Infinity);
  return endsNight && isLatest ? { ...nextState, stoppedAt: response.at } : nextState;
}

function applySnooze(state: AlarmState, response: AlarmResponse, alarm: Alarm): AlarmState {
  const { occurrence } = state;
  if (!occurrence || !isResponseTo(occurrence, response)) return state;
  if (occurrence.snooze && response.at <= occurrence.snooze.startAt) return state;

  const isWatchRinging = response.source === 'watch' || occurrence.ring?.source === 'watch';
  const snooze = {
    startAt: response.at,
    endAt: response.at + SNOOZE_MS,
    backupAt: response.at + (isWatchRinging ? getWatchSnoozeMs(alarm) : SNOOZE_MS),
  };
  return { ...state, occurrence: { ...occurrence, ring: null, snooze } };
}

function isResponseTo(
  { armedAt, wakeWindow }: Occurrence,
  { at, targetAt }: AlarmResponse,
): boolean {
  if (at <= armedAt) return false;
  return targetAt === null ? at >= wakeWindow.startAt : targetAt === wakeWindow.targetAt;
}
