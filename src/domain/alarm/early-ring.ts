import type { Alarm } from './alarm';
import type { RingReason } from './alarm-firing';
import type { Occurrence } from './alarm-state';
import { IMMEDIATE_ALARM_DELAY_MS } from './system-alarm';
import type { StageObservation } from '../sleep/live-stage';
import type { ActiveNight } from '../sleep/night';
import { type Entitlement, isFeatureUnlocked } from '../subscription/entitlement';
import { SECOND_MS } from '../time/duration';
import type { Timestamp } from '../time/timestamp';

export interface EarlyRingConditions {
  alarm: Alarm;
  night: ActiveNight | null;
  /** The current entitlement. A night's own takes precedence. */
  entitlement: Entitlement;
  /** The longest transition of the `wake_window` recipes that will run. */
  sunriseSec: number;
}

/** From when an estimate or watch motion may ring the alarm. The target if neither may. */
export function getSignalStartAt(
  occurrence: Occurrence,
  conditions: EarlyRingConditions,
): Timestamp {
  const { startAt, targetAt } = occurrence.wakeWindow;
  if (!isEarlyRingAllowed(occurrence, conditions)) return targetAt;
  const sunriseMs = conditions.night ? conditions.sunriseSec * SECOND_MS : 0;
  return startAt + Math.min(sunriseMs, (targetAt - startAt) / 2);
}

/** Returns why `observation` rings the alarm now, or `null` if it does not. */
export function findEarlyRingReason(
  occurrence: Occurrence | null,
  { stage, source, observedAt }: StageObservation,
  conditions: EarlyRingConditions,
  now: Timestamp,
): RingReason | null {
  if (!occurrence || !conditions.night || !isEarlyRingAllowed(occurrence, conditions)) return null;
  if (hasRung(occurrence, conditions.alarm)) return null;

  const { startAt, targetAt } = occurrence.wakeWindow;
  const earliestAt = source === 'health' ? startAt : getSignalStartAt(occurrence, conditions);
  // The last moments belong to the system alarm, so that the two never ring together.
  const isInWindow =
    Math.min(observedAt, now) >= earliestAt && now + IMMEDIATE_ALARM_DELAY_MS < targetAt;
  if (!isInWindow) return null;
  if (stage === 'core') return 'light_sleep';
  return stage === 'awake' ? 'awake' : null;
}

/** Somebody who starts a night or saves the alarm inside the window is awake, not waking. */
function isEarlyRingAllowed(
  { armedAt, wakeWindow }: Occurrence,
  { night, entitlement }: EarlyRingConditions,
): boolean {
  if (!isFeatureUnlocked(night?.entitlement ?? entitlement, 'smartAlarm')) return false;
  return Math.max(armedAt, night?.startAt ?? armedAt) < wakeWindow.startAt;
}

/** The watch's own motion ring does not replace the phone's ring of an audible alarm. */
function hasRung({ ring, snooze }: Occurrence, alarm: Alarm): boolean {
  return snooze !== null || (ring !== null && (alarm.hapticOnly || ring.source === 'phone'));
}
