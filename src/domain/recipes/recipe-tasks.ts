import { listFiredActions } from './fired-action';
import type { Recipe } from './recipe';
import { createDeviceTasks, type DeviceTask, findConflicts } from './select-recipe-actions';
import type { DeviceCatalog } from '../devices/device';

/** What `recipe` alone asks of each of its devices, including deleted and unmapped ones. */
export function listRecipeTasks(recipe: Recipe, catalog: DeviceCatalog): DeviceTask[] {
  const actions = listFiredActions([recipe], catalog);
  const conflicts = findConflicts(actions);
  return createDeviceTasks(actions.filter((action) => !conflicts.has(action)));
}
