import { isOffAction, type RecipeInput, type TriggerStage } from './recipe';
import type { StageObservation } from '../sleep/live-stage';
import { isAsleep, type RecordedStage } from '../sleep/stages';
import { MINUTE_MS } from '../time/duration';
import type { Timestamp } from '../time/timestamp';

const ESTIMATE_HOLD_MS = 5 * MINUTE_MS;
const COOLDOWN_MS = 15 * MINUTE_MS;
/** An opening of the wake window that is older than this was missed, and is not replayed. */
const WAKE_WINDOW_TOLERANCE_MS = MINUTE_MS;

export interface TriggerState {
  /** The last observed stage. It outlasts `unknown`, so a return to it is not an entry. */
  stage: RecordedStage | null;
  /** The start of the current run of sleep stages, or `null` while awake. */
  asleepSinceAt: Timestamp | null;
  hasOnsetFired: boolean;
  /** Whether `awake` has fired since the stage last changed. */
  hasAwakeFired: boolean;
}

export const INITIAL_TRIGGER_STATE: TriggerState = {
  stage: null,
  asleepSinceAt: null,
  hasOnsetFired: false,
  hasAwakeFired: false,
};

/** Returns the triggers that `observation` fires together, and the state for the next call. */
export function detectTriggers(
  state: TriggerState,
  { stage, source, observedAt, stageStartAt }: StageObservation,
): { state: TriggerState; triggers: TriggerStage[] } {
  const hasHeldSince = (at: Timestamp): boolean =>
    source === 'health' || observedAt - at >= ESTIMATE_HOLD_MS;
  const isEntry = stage !== state.stage;
  const asleepSinceAt = isAsleep(stage) ? (state.asleepSinceAt ?? stageStartAt) : null;
  const hasAwakeFired = state.hasAwakeFired && !isEntry;
  const firesOnset = !state.hasOnsetFired && asleepSinceAt !== null && hasHeldSince(asleepSinceAt);
  // Every night's estimates begin with awake, which is not an awakening.
  const isAwakening = stage === 'awake' && (source === 'health' || state.hasOnsetFired);
  const firesAwake = isAwakening && !hasAwakeFired && hasHeldSince(stageStartAt);

  const triggers: TriggerStage[] = [];
  if (firesOnset) triggers.push('asleep_onset');
  if (firesAwake) triggers.push('awake');
  if (isEntry && stage !== 'awake' && stage !== 'asleepUnspecified') triggers.push(stage);
  return {
    triggers,
    state: {
      stage,
      asleepSinceAt,
      hasOnsetFired: state.hasOnsetFired || firesOnset,
      hasAwakeFired: hasAwakeFired || firesAwake,
    },
  };
}

/** Whether a triggered recipe fires, given its last firing of the night, live or on the hub. */
export function canRecipeFire(
  { triggerStage, actions }: Pick<RecipeInput, 'triggerStage' | 'actions'>,
  lastFiredAt: Timestamp | null,
  now: Timestamp,
): boolean {
  if (lastFiredAt === null) return true;
  if (triggerStage === 'asleep_onset' || triggerStage === 'wake_window') return false;
  const onlyTurnsOff = actions.length > 0 && actions.every(isOffAction);
  return onlyTurnsOff || now - lastFiredAt >= COOLDOWN_MS;
}

/** False for a window that opened before the night, or while the app was not running. */
export function canWakeWindowFire(
  windowStartAt: Timestamp,
  nightStartAt: Timestamp,
  now: Timestamp,
): boolean {
  return windowStartAt >= nightStartAt && now - windowStartAt < WAKE_WINDOW_TOLERANCE_MS;
}
