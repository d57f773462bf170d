import { addUnique, type AutomationState, updateProgress } from './automation-state';
import type { RampOutcome } from '../devices/ramp';
import { findRestorePoint, listStateValues } from '../devices/restore-point';
import { type FiredAction, isWakeAction } from '../recipes/fired-action';
import type { ActionSelection, DeviceTask } from '../recipes/select-recipe-actions';
import type { Timestamp } from '../time/timestamp';

interface NightEvent {
  nightId: string;
  at: Timestamp;
}

/** Starts the cooldowns of the selection's recipes. */
export function recordFiring(
  state: AutomationState,
  { tasks, skippedActions }: ActionSelection,
  { nightId, at }: NightEvent,
): AutomationState {
  const runningActions = tasks.flatMap((task) => task.actions);
  const actions = [...runningActions, ...skippedActions];
  return updateProgress(state, nightId, (progress) => ({
    lastFiringTimes: {
      ...progress.lastFiringTimes,
      ...Object.fromEntries(actions.map(({ recipe }) => [recipe.id, at])),
    },
    finishedActionKeys: addUnique(progress.finishedActionKeys, listKeys(skippedActions)),
    cancelledOnsetActions: progress.cancelledOnsetActions.filter(
      ({ key }) => !listKeys(actions).includes(key),
    ),
    wakeDeviceIds: addUnique(progress.wakeDeviceIds, listDeviceIds(actions.filter(isWakeAction))),
    hubCancelledDeviceIds: addUnique(progress.hubCancelledDeviceIds, listDeviceIds(runningActions)),
  }));
}

export function recordOutcome(
  state: AutomationState,
  { device, actions }: DeviceTask,
  outcome: RampOutcome,
  { nightId, at }: NightEvent,
): AutomationState {
  const keys = listKeys(actions);
  const isManualLampChange = device.role === 'light' && outcome.reason === 'manual_change';
  const rerunActions = actions.filter(
    ({ recipe }) => isManualLampChange && recipe.triggerStage === 'asleep_onset',
  );
  // The hub keeps an action that the locked phone could not finish, or that is to run again.
  const isFinished = outcome.reason !== 'background' && rerunActions.length === 0;
  const nextState = updateProgress(state, nightId, (progress) => ({
    finishedActionKeys: addUnique(progress.finishedActionKeys, isFinished ? keys : []),
    unreachableActionKeys: addUnique(
      progress.unreachableActionKeys,
      outcome.result === 'unreachable' ? keys : [],
    ),
    cancelledOnsetActions: [
      ...progress.cancelledOnsetActions,
      ...rerunActions.map(({ key }) => ({ key, cancelledAt: at })),
    ],
  }));

  const { result, endState, lastWriteAt } = outcome;
  const isSetByWakeRecipe = actions.some(isWakeAction) && (lastWriteAt !== null || result === 'ok');
  if (isSetByWakeRecipe) return removeRestorePoints(nextState, device.id);
  if (result !== 'ok' || !endState) return nextState;
  const ownPoint = findRestorePoint(state.restorePoints, { ownerId: nightId, deviceId: device.id });
  const restorePoints = state.restorePoints.map((point) =>
    point === ownPoint ? { ...point, expectedValues: listStateValues(endState) } : point,
  );
  return { ...nextState, restorePoints };
}

/** The device is no longer restored. If the night had set it, stage recipes now skip it. */
export function recordManualChange(state: AutomationState, deviceId: string): AutomationState {
  const nextState = removeRestorePoints(state, deviceId);
  if (!state.progress) return nextState;

  const { nightId } = state.progress;
  const wasSet = findRestorePoint(state.restorePoints, { ownerId: nightId, deviceId }) !== null;
  return updateProgress(nextState, nightId, (progress) => ({
    manualDeviceIds: addUnique(progress.manualDeviceIds, wasSet ? [deviceId] : []),
    hubCancelledDeviceIds: addUnique(progress.hubCancelledDeviceIds, [deviceId]),
    hubPoweredDeviceIds: progress.hubPoweredDeviceIds.filter((id) => id !== deviceId),
  }));
}

export function removeRestorePoints(state: AutomationState, deviceId: string): AutomationState {
  return {
    ...state,
    restorePoints: state.restorePoints.filter((point) => point.deviceId !== deviceId),
  };
}

function listKeys(actions: readonly FiredAction[]): string[] {
  return actions.map(({ key }) => key);
}

function listDeviceIds(actions: readonly FiredAction[]): string[] {
  return actions.map(({ device }) => device.id);
}
