import { HUB_TRIGGERS, type HubTrigger, type PlannedScene } from './hub-scene';
import type { StagePredictions } from './predict-stage-times';
import type { WakeWindow } from '../alarm/alarm';
import { HOUR_MS, MINUTE_MS } from '../time/duration';
import { findEarliestAfter, type Timestamp } from '../time/timestamp';

const POSTPONE_LEAD_MS = 2 * MINUTE_MS;
const POSTPONE_STEP_MS = 10 * MINUTE_MS;
const RESTORE_AFTER_ALARM_MS = 30 * MINUTE_MS;
const RESTORE_AFTER_START_MS = 10 * HOUR_MS;

export interface HubTiming {
  /** When each trigger's recipes begin on the hub, postponements included. Whole minutes. */
  startTimes: Partial<Record<HubTrigger, Timestamp>>;
  /** The window that `startTimes.wake_window` derives from. */
  wakeWindow: WakeWindow | null;
}

/** A schedule that is installed after the predicted onset begins shortly after `now`. */
export function createHubTiming(
  predictions: StagePredictions,
  nightStartAt: Timestamp,
  now: Timestamp,
): HubTiming {
  const onsetAt = roundUpToMinute(
    Math.max(nightStartAt + predictions.onsetAfterStartMs, now + MINUTE_MS),
  );
  return {
    startTimes: {
      asleep_onset: onsetAt,
      core: onsetAt,
      deep: roundUpToMinute(onsetAt + predictions.deepAfterOnsetMs),
      rem: roundUpToMinute(onsetAt + predictions.remAfterOnsetMs),
    },
    wakeWindow: null,
  };
}

/** Follows a change of the alarm. An unchanged window keeps its postponements. */
export function applyWakeWindow(timing: HubTiming, wakeWindow: WakeWindow | null): HubTiming {
  if (timing.wakeWindow?.startAt === wakeWindow?.startAt) return { ...timing, wakeWindow };
  return { startTimes: { ...timing.startTimes, wake_window: wakeWindow?.startAt }, wakeWindow };
}

export function delayOnset(timing: HubTiming, earliestAt: Timestamp | null): HubTiming {
  if (earliestAt === null) return timing;
  const onsetAt = Math.max(timing.startTimes.asleep_onset ?? 0, roundUpToMinute(earliestAt));
  return { ...timing, startTimes: { ...timing.startTimes, asleep_onset: onsetAt } };
}

/** Keeps the hub from running `liveTriggers`, which the app can run at the true time. */
export function postponeTriggers(
  timing: HubTiming,
  liveTriggers: readonly HubTrigger[],
  now: Timestamp,
): HubTiming {
  const startTimes = { ...timing.startTimes };
  for (const trigger of liveTriggers) {
    const startAt = startTimes[trigger];
    if (startAt === undefined || startAt - now > POSTPONE_LEAD_MS) continue;
    const stepCount = Math.floor((now + POSTPONE_LEAD_MS - startAt) / POSTPONE_STEP_MS) + 1;
    startTimes[trigger] = startAt + stepCount * POSTPONE_STEP_MS;
  }
  return { ...timing, startTimes };
}

export function getNextPostponementAt(
  timing: HubTiming,
  scenes: readonly PlannedScene[],
  now: Timestamp,
): Timestamp | null {
  const deadlines = HUB_TRIGGERS.filter((trigger) => scenes.some(({ group }) => group === trigger))
    .flatMap((trigger) => timing.startTimes[trigger] ?? [])
    .map((startAt) => startAt - POSTPONE_LEAD_MS);
  return findEarliestAfter(deadlines, now);
}

export function getRestoreAt({ wakeWindow }: HubTiming, nightStartAt: Timestamp): Timestamp {
  return roundUpToMinute(
    wakeWindow
      ? wakeWindow.targetAt + RESTORE_AFTER_ALARM_MS
      : nightStartAt + RESTORE_AFTER_START_MS,
  );
}

function roundUpToMinute(at: Timestamp): Timestamp {
  return Math.ceil(at / MINUTE_MS) * MINUTE_MS;
}
