import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import {
  deleteRecipe,
  listRecipes,
  saveRecipe,
} from '../../database/repositories/recipe-repository';
import { buildRecipe, type Recipe, type RecipeInput } from '../../domain/recipes/recipe';
import { assertValidRecipe } from '../../domain/recipes/recipe-schema';
import type { ServiceContext } from '../service-context';

/** The user's recipes, oldest first. A method that cannot store its change rejects without it. */
export class RecipeLibrary {
  readonly store = createStore<{ recipes: Recipe[] }>(() => ({ recipes: [] }));
  private readonly mutex = new Mutex();

  constructor(
    private readonly dependencies: Pick<ServiceContext, 'clock' | 'createId' | 'database'>,
  ) {}

  async start(): Promise<void> {
    this.store.setState({ recipes: await this.dependencies.database.read(listRecipes) });
  }

  listEnabledRecipes(): Recipe[] {
    return this.store.getState().recipes.filter((recipe) => recipe.enabled);
  }

  /** Rejects with a Joi `ValidationError` when `input` is invalid. */
  saveRecipe(input: RecipeInput): Promise<Recipe> {
    const { clock, createId } = this.dependencies;
    return this.mutex.runExclusive(async () => {
      assertValidRecipe(input);
      // `updatedAt` decides conflicts, so it increases even if the clock was set back.
      const updatedAt = this.store
        .getState()
        .recipes.reduce((at, recipe) => Math.max(at, recipe.updatedAt + 1), clock.now());
      const createdAt = this.findRecipe(input.id)?.createdAt ?? updatedAt;
      const recipe = { ...buildRecipe(input, updatedAt, createId), createdAt };
      await this.storeRecipe(recipe);
      return recipe;
    });
  }

  /** Keeps `updatedAt`: switching a recipe off and on does not change which one wins a conflict. */
  setEnabled(recipeId: string, enabled: boolean): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const recipe = this.findRecipe(recipeId);
      if (recipe) await this.storeRecipe({ ...recipe, enabled });
    });
  }

  deleteRecipe(recipeId: string): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await this.dependencies.database.write((transaction) => deleteRecipe(transaction, recipeId));
      this.store.setState(({ recipes }) => ({
        recipes: recipes.filter(({ id }) => id !== recipeId),
      }));
    });
  }

  private findRecipe(recipeId: string | null): Recipe | null {
    return this.store.getState().recipes.find(({ id }) => id === recipeId) ?? null;
  }

  private async storeRecipe(recipe: Recipe): Promise<void> {
    await this.dependencies.database.write((transaction) => saveRecipe(transaction, recipe));
    this.store.setState(({ recipes }) => ({
      recipes: [...recipes.filter(({ id }) => id !== recipe.id), recipe].sort(
        (first, second) => first.createdAt - second.createdAt,
      ),
    }));
  }
}
