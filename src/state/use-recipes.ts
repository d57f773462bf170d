import { useStore } from 'zustand';

import { useServices } from './use-services';
import type { Recipe } from '../domain/recipes/recipe';

export function useRecipes(): Recipe[] {
  return useStore(useServices().recipeLibrary.store, (state) => state.recipes);
}
