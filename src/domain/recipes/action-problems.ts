import type { ActionProblem } from './action-log';
import type { ActionAttribute, ActionInput, Recipe, RecipeAction } from './recipe';
import type { Device, DeviceCatalog } from '../devices/device';
import { findDevice } from '../devices/device-roles';
import { findLevelControl } from '../devices/device-state';

interface InvalidAction {
  action: RecipeAction;
  problem: ActionProblem;
  /** For the user: "Floor lamp was removed from Home". */
  message: string;
}

const PROBLEM_PHRASES: Record<ActionProblem, string> = {
  device_deleted: 'was removed from Home',
  device_unmapped: 'is set to Ignore in Devices',
  other_home: 'is in another home',
  unsupported: 'no longer has this control',
};

/** The attributes that the editor offers for `device`, its default first. */
export function listDeviceAttributes(device: Device): ActionAttribute[] {
  if (device.role === 'ignore') return [];
  if (device.role === 'thermostat') return ['targetTemp'];
  const level = findLevelControl(device);
  return level ? [level.characteristic, 'power'] : ['power'];
}

export function findActionProblem(
  { deviceId, attribute }: Pick<ActionInput, 'deviceId' | 'attribute'>,
  catalog: DeviceCatalog,
): ActionProblem | null {
  const device = findDevice(catalog, deviceId);
  if (!device || device.isDeleted) return 'device_deleted';
  if (device.homeId !== catalog.homeId) return 'other_home';
  if (device.role === 'ignore') return 'device_unmapped';
  return listDeviceAttributes(device).includes(attribute) ? null : 'unsupported';
}

export function describeActionProblem(problem: ActionProblem, device: Device | null): string {
  return `${device?.name ?? 'A device'} ${PROBLEM_PHRASES[problem]}`;
}

export function listInvalidActions(recipe: Recipe, catalog: DeviceCatalog): InvalidAction[] {
  return recipe.actions.flatMap((action) => {
    const problem = findActionProblem(action, catalog);
    if (!problem) return [];
    const message = describeActionProblem(problem, findDevice(catalog, action.deviceId));
    return [{ action, problem, message }];
  });
}
