import type { Alarm, WakeWindow } from './alarm';
import {
  type AlarmPhase,
  type AlarmState,
  getPhase,
  type Occurrence,
  type Ring,
} from './alarm-state';
import { type EarlyRingConditions, getSignalStartAt } from './early-ring';
import type { ActiveNight } from '../sleep/night';
import type { Timestamp } from '../time/timestamp';
import type { WatchAlarm } from '../watch/watch-context';

/** What screens, the watch and other services see of the alarm. */
export interface AlarmStatus {
  alarm: Alarm;
  /** The first morning that is not stopped, skipped or timed out. It stays while ringing. */
  nextWindow: WakeWindow | null;
  /** The active night's own morning, also after it has rung. */
  nightWindow: WakeWindow | null;
  phase: AlarmPhase;
  ring: Ring | null;
  /** `null` unless the phase is `snoozed`. */
  snoozeEndAt: Timestamp | null;
  watchAlarm: WatchAlarm | null;
}

export function getAlarmStatus(state: AlarmState, conditions: EarlyRingConditions): AlarmStatus {
  const { occurrence } = state;
  const watchAlarm = occurrence && getWatchAlarm(occurrence, conditions);
  return {
    alarm: conditions.alarm,
    nextWindow: occurrence?.wakeWindow ?? null,
    nightWindow: conditions.night && findNightWindow(state, conditions.night),
    phase: getPhase(occurrence),
    ring: occurrence?.ring ?? null,
    snoozeEndAt: watchAlarm?.snoozeEndAt ?? null,
    watchAlarm,
  };
}

/** Whether the next ring belongs to `night`, so that ending the night can skip it. */
export function isNightAlarmPending({
  nextWindow,
  nightWindow,
}: Pick<AlarmStatus, 'nextWindow' | 'nightWindow'>): boolean {
  return nightWindow !== null && nightWindow.targetAt === nextWindow?.targetAt;
}

function findNightWindow(
  { occurrence, previous }: AlarmState,
  night: ActiveNight,
): WakeWindow | null {
  const hasFinishedInNight =
    previous !== null &&
    Math.min(previous.finishedAt, previous.wakeWindow.targetAt) > night.startAt;
  const wakeWindow = (hasFinishedInNight ? previous : occurrence)?.wakeWindow;
  return wakeWindow && wakeWindow.targetAt <= night.automaticEndAt ? wakeWindow : null;
}

function getWatchAlarm(occurrence: Occurrence, conditions: EarlyRingConditions): WatchAlarm {
  const phase = getPhase(occurrence);
  return {
    windowStartAt: occurrence.wakeWindow.startAt,
    motionStartAt: getSignalStartAt(occurrence, conditions),
    targetAt: occurrence.wakeWindow.targetAt,
    hapticOnly: conditions.alarm.hapticOnly,
    phase: phase === 'idle' ? 'scheduled' : phase,
    snoozeEndAt: phase === 'snoozed' ? (occurrence.snooze?.endAt ?? null) : null,
  };
}
