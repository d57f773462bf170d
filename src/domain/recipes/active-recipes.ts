import { findActionProblem } from './action-problems';
import type { Recipe } from './recipe';
import type { DeviceCatalog } from '../devices/device';

/** Returns the enabled recipes that have a valid action, without their invalid actions. */
export function listActiveRecipes(recipes: readonly Recipe[], catalog: DeviceCatalog): Recipe[] {
  return recipes
    .map((recipe) => ({
      ...recipe,
      actions: recipe.actions.filter((action) => !findActionProblem(action, catalog)),
    }))
    .filter(({ enabled, actions }) => enabled && actions.length > 0);
}
