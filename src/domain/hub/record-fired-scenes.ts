import { mergeScenes, type PlannedScene } from './hub-scene';
import { addUnique, type AutomationState, updateProgress } from '../automation/automation-state';
import { removeRestorePoints } from '../automation/automation-transitions';
import { addExpectedWrites, findRestorePoint } from '../devices/restore-point';
import type { Timestamp } from '../time/timestamp';

/**
 * The hub reports nothing, so a scene whose time has passed counts as its recipes' firing and as
 * a write to its devices.
 */
export function recordFiredScenes(state: AutomationState, now: Timestamp): AutomationState {
  const firedScenes = state.hubScenes.filter((scene) => scene.fireAt <= now);
  if (firedScenes.length === 0) return state;

  firedScenes.sort((first, second) => first.fireAt - second.fireAt);
  let nextState = { ...state, hubScenes: state.hubScenes.filter((scene) => scene.fireAt > now) };
  for (const group of new Set(firedScenes.map((scene) => scene.group))) {
    // Merged, so that a person who later chooses one of the ramp's earlier values is noticed.
    const scene = firedScenes.filter((other) => other.group === group).reduce(mergeScenes);
    nextState = recordWrites(recordSceneFiring(nextState, scene), scene);
  }
  return nextState;
}

/** An outdated scene may or may not have run, so its writes are restorable but it is no firing. */
export function recordOutdatedScenes(state: AutomationState, now: Timestamp): AutomationState {
  const dueScenes = state.outdatedHubScenes.filter((scene) => scene.fireAt <= now);
  if (dueScenes.length === 0) return state;

  const outdatedHubScenes = state.outdatedHubScenes.filter((scene) => scene.fireAt > now);
  return dueScenes
    .filter(({ group }) => group !== 'wake_window')
    .reduce(recordWrites, { ...state, outdatedHubScenes });
}

function recordSceneFiring(state: AutomationState, scene: PlannedScene): AutomationState {
  const { group, logEntries, writes } = scene;
  const powerOnWrites = writes.filter(
    ({ characteristic, value }) => characteristic === 'power' && value === 1,
  );
  const wakeEntries = group === 'wake_window' ? logEntries : [];
  return updateProgress(state, scene.nightId, (progress) => ({
    lastFiringTimes: {
      ...progress.lastFiringTimes,
      ...Object.fromEntries(logEntries.map(({ recipeId, at }) => [recipeId, at])),
    },
    wakeDeviceIds: addUnique(
      progress.wakeDeviceIds,
      wakeEntries.map(({ deviceId }) => deviceId),
    ),
    hubStartedGroups: addUnique(progress.hubStartedGroups, [group]),
    hubCancelledDeviceIds: logEntries.length > 0 ? [] : progress.hubCancelledDeviceIds,
    hubPoweredDeviceIds: addUnique(
      progress.hubPoweredDeviceIds,
      powerOnWrites.map(({ deviceId }) => deviceId),
    ),
  }));
}

function recordWrites(state: AutomationState, scene: PlannedScene): AutomationState {
  const writtenDeviceIds = scene.writes.map(({ deviceId }) => deviceId);
  if (scene.group === 'wake_window') return writtenDeviceIds.reduce(removeRestorePoints, state);

  let { restorePoints } = state;
  for (const deviceId of addUnique(writtenDeviceIds, Object.keys(scene.priorStates))) {
    const target = { ownerId: scene.nightId, deviceId };
    const originalState =
      findRestorePoint(restorePoints, target)?.originalState ?? scene.priorStates[deviceId];
    if (!originalState) continue;
    const point = { ...target, createdAt: scene.fireAt, originalState };
    const writes = scene.writes.filter((write) => write.deviceId === deviceId);
    restorePoints = addExpectedWrites(restorePoints, point, writes);
  }
  return { ...state, restorePoints };
}
