import { findActionProblem } from './action-problems';
import { listFiredActions } from './fired-action';
import type { Recipe, TriggerStage } from './recipe';
import { findConflicts } from './select-recipe-actions';
import type { Device, DeviceCatalog } from '../devices/device';

/** Sleep begins with the core stage, so those two triggers can fire together. */
const SIMULTANEOUS_TRIGGERS: TriggerStage[][] = [
  ['asleep_onset', 'core'],
  ['deep'],
  ['rem'],
  ['awake'],
  ['wake_window'],
];

export interface RecipeOverride {
  overriddenRecipe: Recipe;
  winningRecipe: Recipe;
  device: Device;
}

/** Lists where one enabled recipe keeps another from setting a device. */
export function listRecipeOverrides(
  recipes: readonly Recipe[],
  catalog: DeviceCatalog,
): RecipeOverride[] {
  const validActions = listFiredActions(recipes, catalog).filter(
    ({ recipe, action }) => recipe.enabled && !findActionProblem(action, catalog),
  );
  const overrides = new Map<string, RecipeOverride>();
  for (const triggers of SIMULTANEOUS_TRIGGERS) {
    const actions = validActions.filter(({ recipe }) => triggers.includes(recipe.triggerStage));
    for (const [{ recipe, device }, winner] of findConflicts(actions)) {
      if (recipe === winner.recipe) continue;
      overrides.set(`${recipe.id}/${device.id}`, {
        overriddenRecipe: recipe,
        winningRecipe: winner.recipe,
        device,
      });
    }
  }
  return [...overrides.values()];
}
