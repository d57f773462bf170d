import type { RestorePoint } from '../devices/restore-point';
import type { PlannedScene, ScheduledScene } from '../hub/hub-scene';
import type { HubTiming } from '../hub/hub-timing';
import type { ActionLogEntry, ActionReason } from '../recipes/action-log';
import { type FiredAction, isWakeAction } from '../recipes/fired-action';
import { INITIAL_TRIGGER_STATE, type TriggerState } from '../recipes/recipe-triggers';
import { MINUTE_MS } from '../time/duration';
import type { Timestamp } from '../time/timestamp';

const ONSET_RERUN_DELAY_MS = 15 * MINUTE_MS;

/** What has happened so far in the active night. Actions are named by `FiredAction.key`. */
export interface NightProgress {
  nightId: string;
  triggerState: TriggerState;
  /** By recipe id. */
  lastFiringTimes: Partial<Record<string, Timestamp>>;
  /** Actions that need no hub scene any more. */
  finishedActionKeys: string[];
  unreachableActionKeys: string[];
  /** `asleep_onset` actions on lamps that a manual change cancelled. */
  cancelledOnsetActions: { key: string; cancelledAt: Timestamp }[];
  /** Thermostats and fans that a person changed after we had set them. */
  manualDeviceIds: string[];
  wakeDeviceIds: string[];
  /** `null` while the hub schedule is not in use. */
  hubTiming: HubTiming | null;
  /** The groups whose first scene is in the past. */
  hubStartedGroups: PlannedScene['group'][];
  /** Devices that a person or a live firing has taken from the group that the hub is running. */
  hubCancelledDeviceIds: string[];
  hubPoweredDeviceIds: string[];
}

/** Stored on every change, so that a restart continues where the last process stopped. */
export interface AutomationState {
  progress: NightProgress | null;
  /** The rows to log if the process dies before these actions end. */
  runningActions: ActionLogEntry[];
  /** Oldest first. A point outlives its night until the restore succeeds. */
  restorePoints: RestorePoint[];
  /** The scenes on the hub that have not fired yet. */
  hubScenes: ScheduledScene[];
  /** The earlier schedule, until its update on the hub is complete. After a crash it may still run. */
  outdatedHubScenes: ScheduledScene[];
}

export const INITIAL_AUTOMATION_STATE: AutomationState = {
  progress: null,
  runningActions: [],
  restorePoints: [],
  hubScenes: [],
  outdatedHubScenes: [],
};

export function createNightProgress(nightId: string): NightProgress {
  return {
    nightId,
    triggerState: INITIAL_TRIGGER_STATE,
    lastFiringTimes: {},
    finishedActionKeys: [],
    unreachableActionKeys: [],
    cancelledOnsetActions: [],
    manualDeviceIds: [],
    wakeDeviceIds: [],
    hubTiming: null,
    hubStartedGroups: [],
    hubCancelledDeviceIds: [],
    hubPoweredDeviceIds: [],
  };
}

/** Changes nothing unless `nightId` is the active night. */
export function updateProgress(
  state: AutomationState,
  nightId: string,
  getChanges: (progress: NightProgress) => Partial<NightProgress>,
): AutomationState {
  const { progress } = state;
  return progress?.nightId === nightId
    ? { ...state, progress: { ...progress, ...getChanges(progress) } }
    : state;
}

export function addUnique<T>(items: readonly T[], newItems: readonly T[]): T[] {
  return [...new Set([...items, ...newItems])];
}

/** The reason, from earlier in the night, why an action runs neither live nor on the hub. */
export function findNightSkipReason(
  progress: NightProgress,
  fired: FiredAction,
): ActionReason | null {
  if (progress.unreachableActionKeys.includes(fired.key)) return 'unreachable_earlier';
  if (isWakeAction(fired)) return null;
  if (progress.wakeDeviceIds.includes(fired.device.id)) return 'wake_window';
  return progress.manualDeviceIds.includes(fired.device.id) ? 'manual_change' : null;
}

/** The keys of the cancelled onset actions that a sleep observation at `observedAt` runs again. */
export function listOnsetRerunKeys(progress: NightProgress, observedAt: Timestamp): string[] {
  return progress.cancelledOnsetActions
    .filter(({ cancelledAt }) => observedAt - cancelledAt >= ONSET_RERUN_DELAY_MS)
    .map(({ key }) => key);
}

/** The time from which every cancelled onset action may run again, or `null` without one. */
export function getOnsetRerunAt({ cancelledOnsetActions }: NightProgress): Timestamp | null {
  const latest = cancelledOnsetActions.at(-1);
  return latest ? latest.cancelledAt + ONSET_RERUN_DELAY_MS : null;
}
