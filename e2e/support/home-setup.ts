import type { AppDriver } from './app-driver';
import type { Recipe, RecipeInput } from '../../src/domain/recipes/recipe';

/** Confirms the suggested roles of devices in the sample home. */
export async function mapDevices(
  app: AppDriver,
  deviceIds = ['lamp', 'thermostat', 'fan'],
): Promise<void> {
  await app.evaluate(async ({ services: { deviceRegistry } }, ids) => {
    for (const { id, suggestedRole } of deviceRegistry.store.getState().devices) {
      if (ids.includes(id)) await deviceRegistry.setRole(id, suggestedRole);
    }
  }, deviceIds);
}

export async function removeAllDevices(app: AppDriver): Promise<void> {
  await app.evaluate(async ({ phone, services }) => {
    for (const { id } of phone.home.listDevices()) phone.home.removeDevice(id);
    await services.deviceRegistry.refreshDevices();
  });
}

export async function saveRecipes(app: AppDriver, recipes: RecipeInput[]): Promise<void> {
  await app.evaluate(async ({ services }, inputs) => {
    for (const input of inputs) await services.recipeLibrary.saveRecipe(input);
  }, recipes);
}

export function listSavedRecipes(app: AppDriver): Promise<Recipe[]> {
  return app.evaluate(({ services }) => services.recipeLibrary.store.getState().recipes);
}

/** Opens the Recipes tab of a subscriber whose lamp, thermostat and fan are mapped. */
export async function openRecipes(app: AppDriver, recipes: RecipeInput[] = []): Promise<void> {
  await app.open({ path: '/recipes', entitlement: 'active' });
  await mapDevices(app);
  await saveRecipes(app, recipes);
}
