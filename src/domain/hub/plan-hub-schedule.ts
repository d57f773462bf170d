import { fitSceneLimit } from './fit-scene-limit';
import { HOME_SCENE_LIMIT, type PlannedScene } from './hub-scene';
import { getRestoreAt } from './hub-timing';
import { listStateSteps } from './plan-hub-ramp';
import { planRecipeScenes, type RecipeSceneInput } from './plan-recipe-scenes';
import type { CharacteristicWrite, Device } from '../devices/device';
import { listMappedDevices } from '../devices/device-roles';
import { findRestorePoint, type RestorePoint } from '../devices/restore-point';
import type { Timestamp } from '../time/timestamp';

export const APP_SCENE_LIMIT = 20;

interface HubScheduleInput extends RecipeSceneInput {
  nightStartAt: Timestamp;
  restorePoints: readonly RestorePoint[];
  /** The current schedule's scenes that have not fired yet. */
  hubScenes: readonly PlannedScene[];
  /** The user's own scenes in the home. */
  otherSceneCount: number;
}

/** Returns every scene that the hub should hold now, or `null` if the home has no room for them. */
export function planHubSchedule(input: HubScheduleInput): PlannedScene[] | null {
  const { timing, progress } = input;
  const restoreAt = getRestoreAt(timing, input.nightStartAt);
  if (restoreAt <= input.now) return [];

  const stageEndAt = timing.wakeWindow?.startAt ?? restoreAt;
  const wakeEndAt = timing.wakeWindow ? restoreAt : input.now;
  const recipeScenes = [...listStartedScenes(input), ...planRecipeScenes(input)].filter(
    ({ group, fireAt }) => fireAt < (group === 'wake_window' ? wakeEndAt : stageEndAt),
  );
  const restoreScene: PlannedScene = {
    nightId: progress.nightId,
    group: 'restore',
    fireAt: restoreAt,
    writes: listMappedDevices(input.catalog).flatMap((device) =>
      listRestoreWrites(device, recipeScenes, input),
    ),
    logEntries: [],
    priorStates: {},
  };
  const scenes = [...recipeScenes, restoreScene].filter((scene) => scene.writes.length > 0);
  const sceneLimit = Math.min(
    APP_SCENE_LIMIT,
    Math.max(0, HOME_SCENE_LIMIT - input.otherSceneCount),
  );
  return fitSceneLimit(scenes, sceneLimit)?.map(dropSpeedsAtPowerOff) ?? null;
}

/** The rest of the groups that the hub has begun. They keep their times. */
function listStartedScenes({ hubScenes, progress }: HubScheduleInput): PlannedScene[] {
  return hubScenes
    .filter((scene) => progress.hubStartedGroups.includes(scene.group))
    .map((scene) => ({
      ...scene,
      writes: scene.writes.filter(
        ({ deviceId }) => !progress.hubCancelledDeviceIds.includes(deviceId),
      ),
    }));
}

function listRestoreWrites(
  device: Device,
  scenes: readonly PlannedScene[],
  { progress, restorePoints, states }: HubScheduleInput,
): CharacteristicWrite[] {
  const deviceId = device.id;
  const deviceScenes = scenes.filter(({ writes }) =>
    writes.some((write) => write.deviceId === deviceId),
  );
  if (device.role === 'light') {
    const isTurnedOnByHub =
      progress.hubPoweredDeviceIds.includes(deviceId) ||
      deviceScenes.some((scene) => setsPower(scene, deviceId, 1));
    return isTurnedOnByHub ? [{ deviceId, characteristic: 'power', value: 0 }] : [];
  }

  const isWakeDevice =
    progress.wakeDeviceIds.includes(deviceId) ||
    deviceScenes.some(({ group }) => group === 'wake_window');
  const originalState =
    findRestorePoint(restorePoints, { ownerId: progress.nightId, deviceId })?.originalState ??
    (deviceScenes.length > 0 ? states[deviceId] : undefined);
  if (isWakeDevice || !originalState) return [];
  return listStateSteps(device, originalState).map(({ characteristic, value }) => ({
    deviceId,
    characteristic,
    value,
  }));
}

/** A speed that the hub wrote after power-off would turn some fans on again. */
function dropSpeedsAtPowerOff(scene: PlannedScene): PlannedScene {
  const writes = scene.writes.filter(
    ({ deviceId, characteristic }) =>
      characteristic !== 'fanSpeed' || !setsPower(scene, deviceId, 0),
  );
  return { ...scene, writes };
}

function setsPower({ writes }: PlannedScene, deviceId: string, value: number): boolean {
  return writes.some(
    (write) =>
      write.deviceId === deviceId && write.characteristic === 'power' && write.value === value,
  );
}
