import { eq, sql } from 'drizzle-orm';

import type { Recipe } from '../../domain/recipes/recipe';
import type { Transaction } from '../database';
import { recipeActionsTable, recipesTable } from '../schema/recipes';
import { splitIntoBatches } from '../split-into-batches';

/** Lists the recipes, oldest first. */
export async function listRecipes(transaction: Transaction): Promise<Recipe[]> {
  const recipeRows = await transaction.select().from(recipesTable).orderBy(recipesTable.createdAt);
  const actionRows = await transaction
    .select()
    .from(recipeActionsTable)
    .orderBy(sql`rowid`);
  const recipes = new Map<string, Recipe>(
    recipeRows.map((row) => [row.id, { ...row, actions: [] }]),
  );
  for (const { recipeId, ...action } of actionRows) recipes.get(recipeId)?.actions.push(action);
  return [...recipes.values()];
}

export async function saveRecipe(transaction: Transaction, recipe: Recipe): Promise<void> {
  const { actions, ...row } = recipe;
  await deleteRecipe(transaction, recipe.id);
  await transaction.insert(recipesTable).values(row);
  for (const batch of splitIntoBatches(actions)) {
    await transaction
      .insert(recipeActionsTable)
      .values(batch.map((action) => ({ ...action, recipeId: recipe.id })));
  }
}

export async function deleteRecipe(transaction: Transaction, recipeId: string): Promise<void> {
  await transaction.delete(recipesTable).where(eq(recipesTable.id, recipeId));
}
