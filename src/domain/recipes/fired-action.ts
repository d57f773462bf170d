import type { ActionLogEntry } from './action-log';
import type { Recipe, RecipeAction } from './recipe';
import type { Device, DeviceCatalog } from '../devices/device';
import { findDevice } from '../devices/device-roles';

export interface FiredAction {
  /** Identifies the action for a night. Unlike `action.id`, it survives an edit of the recipe. */
  key: string;
  recipe: Recipe;
  action: RecipeAction;
  device: Device;
}

type LogFields = Pick<ActionLogEntry, 'id' | 'nightId' | 'at' | 'result' | 'detail'> &
  Partial<Pick<ActionLogEntry, 'endAt' | 'startValue' | 'endValue'>>;

export function listFiredActions(
  recipes: readonly Recipe[],
  catalog: DeviceCatalog,
): FiredAction[] {
  return recipes.flatMap((recipe) =>
    recipe.actions.flatMap((action) => {
      const device = findDevice(catalog, action.deviceId);
      const key = `${recipe.id}/${action.deviceId}/${action.attribute}`;
      return device ? [{ key, recipe, action, device }] : [];
    }),
  );
}

export function isWakeAction({ recipe }: FiredAction): boolean {
  return recipe.triggerStage === 'wake_window';
}

export function createLogEntry(
  { recipe, action, device }: FiredAction,
  fields: LogFields,
): ActionLogEntry {
  return {
    recipeId: recipe.id,
    recipeName: recipe.name,
    deviceId: device.id,
    deviceName: device.name,
    deviceRole: device.role,
    attribute: action.attribute,
    startValue: null,
    endValue: null,
    endAt: fields.at,
    ...fields,
  };
}
