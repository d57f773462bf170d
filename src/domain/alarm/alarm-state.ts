import { type Alarm, getBackupDelayMs, type WakeWindow } from './alarm';
import type { AlarmFiring } from './alarm-firing';
import { MINUTE_MS } from '../time/duration';
import type { TimeZone } from '../time/local-time';
import type { Timestamp } from '../time/timestamp';

/** An unanswered occurrence is over this long after the phone was due. */
const RING_TIMEOUT_MS = 30 * MINUTE_MS;

export type AlarmPhase = 'idle' | 'ringing' | 'snoozed';

export interface Ring extends AlarmFiring {
  /** The app plays the tone itself. Otherwise iOS or the watch rings. */
  isInApp: boolean;
}

interface Snooze {
  startAt: Timestamp;
  endAt: Timestamp;
  /** When the phone rings: after `endAt` if the watch rings first. */
  backupAt: Timestamp;
}

/** One morning of the alarm, from being scheduled until it is stopped, skipped or times out. */
export interface Occurrence {
  wakeWindow: WakeWindow;
  /** The zone in which `wakeWindow` was resolved. */
  timeZoneId: string;
  /** When the alarm was saved or the previous occurrence finished. */
  armedAt: Timestamp;
  /** The ring that has not been answered yet. */
  ring: Ring | null;
  /** The latest snooze, also after it has ended. */
  snooze: Snooze | null;
}

export interface FinishedOccurrence {
  wakeWindow: WakeWindow;
  finishedAt: Timestamp;
}

export interface AlarmState {
  /** `null` while the alarm is off. */
  occurrence: Occurrence | null;
  previous: FinishedOccurrence | null;
  /** The latest Stop. It ends a night that started before it. */
  stoppedAt: Timestamp | null;
  /** Firings that wait for the next successful database write. */
  unsavedFirings: AlarmFiring[];
}

export interface AlarmContext {
  alarm: Alarm;
  timeZone: TimeZone;
  now: Timestamp;
}

export const INITIAL_ALARM_STATE: AlarmState = {
  occurrence: null,
  previous: null,
  stoppedAt: null,
  unsavedFirings: [],
};

export function getPhase(occurrence: Occurrence | null): AlarmPhase {
  if (occurrence?.ring) return 'ringing';
  return occurrence?.snooze ? 'snoozed' : 'idle';
}

/** The time of the next ring that depends on the clock alone. */
export function getDueAt({ snooze, wakeWindow }: Occurrence): Timestamp {
  return snooze?.endAt ?? wakeWindow.targetAt;
}

/** The time of the system alarm. */
export function getPhoneDueAt({ snooze, wakeWindow }: Occurrence, alarm: Alarm): Timestamp {
  return snooze?.backupAt ?? wakeWindow.targetAt + getBackupDelayMs(alarm);
}

export function getTimeoutAt(occurrence: Occurrence, alarm: Alarm): Timestamp {
  return getPhoneDueAt(occurrence, alarm) + RING_TIMEOUT_MS;
}
