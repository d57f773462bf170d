import { createScenario } from '../../../dev/testing/automation-scenario';
import { createRecipe } from '../../../dev/testing/home-fixtures';

const DIM = createRecipe(
  'deep',
  { 'lamp.brightness': 5, 'thermostat.targetTemp': 55 / 3 },
  { name: "Sam's; --" },
);
const BREEZE = createRecipe('rem', { 'fan.fanSpeed': 40 });

const listRecipes = (scenario) => scenario.services.recipeLibrary.store.getState().recipes;

describe('RecipeLibrary', () => {
  it('reloads saved, disabled and deleted recipes as they were', async () => {
    const scenario = await createScenario({ recipes: [DIM, BREEZE] });
    await scenario.services.recipeLibrary.setEnabled(DIM.id, false);
    await scenario.services.recipeLibrary.deleteRecipe(BREEZE.id);
    const expectedRecipes = listRecipes(scenario);

    await scenario.launchApp();

    expect(listRecipes(scenario)).toEqual(expectedRecipes);
    expect(expectedRecipes).toMatchObject([{ name: DIM.name, enabled: false }]);
  });

  it('makes an edited recipe the most recent without moving it, while the clock stands still', async () => {
    const scenario = await createScenario({ recipes: [DIM, BREEZE] });

    await scenario.services.recipeLibrary.saveRecipe({ ...DIM, name: 'Edited' });

    const [editedRecipe, otherRecipe] = listRecipes(scenario);
    expect(editedRecipe.name).toBe('Edited');
    expect(editedRecipe.updatedAt).toBeGreaterThan(otherRecipe.updatedAt);
  });

  it('rejects a value out of range', async () => {
    const { recipeLibrary } = (await createScenario()).services;

    await expect(
      recipeLibrary.saveRecipe(createRecipe('deep', { 'lamp.brightness': 120 })),
    ).rejects.toThrow('0–100');
  });

  it('keeps the stored recipe when an edit cannot be saved', async () => {
    const scenario = await createScenario({ recipes: [DIM] });
    scenario.phone.storage.isDiskFull = true;

    await expect(
      scenario.services.recipeLibrary.saveRecipe({ ...DIM, name: 'Edited' }),
    ).rejects.toThrow('full');

    expect(listRecipes(scenario)).toMatchObject([{ name: DIM.name }]);
  });
});
