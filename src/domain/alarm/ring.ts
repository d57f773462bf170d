import type { Alarm } from './alarm';
import type { AlarmFiring, RingReason } from './alarm-firing';
import {
  type AlarmState,
  getDueAt,
  getPhoneDueAt,
  type Occurrence,
  type Ring,
} from './alarm-state';
import { MINUTE_MS } from '../time/duration';
import type { Timestamp } from '../time/timestamp';
import type { AlarmRangMessage } from '../watch/watch-message';

/** A watch deadline farther than this from the target is the end of a snooze. */
const WATCH_DEADLINE_TOLERANCE_MS = MINUTE_MS;

export function startRing(state: AlarmState, ring: Ring): AlarmState {
  if (!state.occurrence) return state;
  return recordFiring({ ...state, occurrence: { ...state.occurrence, ring } }, ring);
}

/** Records the system alarm's ring once `at` has reached its time. iOS makes the sound. */
export function startDuePhoneRing(state: AlarmState, alarm: Alarm, at: Timestamp): AlarmState {
  const { occurrence } = state;
  if (!occurrence) return state;
  const dueAt = getPhoneDueAt(occurrence, alarm);
  const phoneRing = occurrence.ring?.source === 'phone' ? occurrence.ring : null;
  if (at < dueAt || (phoneRing && phoneRing.at >= dueAt)) return state;

  const isBackup = phoneRing !== null || dueAt > getDueAt(occurrence);
  const reason = isBackup ? 'backup' : getDueReason(occurrence);
  return startRing(state, { at: dueAt, source: 'phone', reason, isInApp: false });
}

/** Returns the reason to ring the watch now: it is due, silent, and the phone is not due yet. */
export function findDueWatchReason(
  occurrence: Occurrence | null,
  alarm: Alarm,
  now: Timestamp,
): RingReason | null {
  if (!occurrence || occurrence.ring) return null;
  const isDue = getDueAt(occurrence) <= now && now < getPhoneDueAt(occurrence, alarm);
  return isDue ? getDueReason(occurrence) : null;
}

/** A report that arrives after the ring was answered is recorded and changes nothing else. */
export function applyWatchRing(state: AlarmState, message: AlarmRangMessage): AlarmState {
  // The phone has already recorded a ring that it requested.
  if (message.reason === 'phone') return state;
  const firing: AlarmFiring = {
    at: message.sentAt,
    source: 'watch',
    reason: getWatchReason(message),
  };
  const { occurrence } = state;
  const isUnanswered =
    occurrence?.wakeWindow.targetAt === message.targetAt &&
    occurrence.ring === null &&
    message.sentAt > (occurrence.snooze?.startAt ?? occurrence.armedAt);
  return isUnanswered
    ? startRing(state, { ...firing, isInApp: false })
    : recordFiring(state, firing);
}

function recordFiring(state: AlarmState, firing: AlarmFiring): AlarmState {
  return { ...state, unsavedFirings: [...state.unsavedFirings, firing] };
}

function getDueReason({ snooze }: Occurrence): RingReason {
  return snooze ? 'snooze' : 'target';
}

function getWatchReason({ reason, sentAt, targetAt }: AlarmRangMessage): RingReason {
  if (reason === 'motion') return 'motion';
  return Math.abs(sentAt - targetAt) <= WATCH_DEADLINE_TOLERANCE_MS ? 'target' : 'snooze';
}
