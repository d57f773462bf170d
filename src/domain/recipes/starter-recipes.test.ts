import { recipeSchema } from './recipe-schema';
import { listStarterRecipes } from './starter-recipes';
import { createCatalog, createRecipe, LAMP, OUTLET } from '../../../dev/testing/home-fixtures';

const listKeys = (catalog, recipes = []) =>
  listStarterRecipes(catalog, recipes).map(({ key }) => key);

describe('listStarterRecipes', () => {
  it('builds valid recipes from the mapped devices', () => {
    const starters = listStarterRecipes(createCatalog(), []);

    expect(
      starters.map(({ key, recipe }) => [
        key,
        recipe.actions[0].deviceId,
        recipeSchema.validate(recipe).error,
      ]),
    ).toEqual([
      ['lightsOff', 'lamp', undefined],
      ['cooling', 'thermostat', undefined],
      ['sunrise', 'lamp', undefined],
      ['morningFan', 'fan', undefined],
    ]);
  });

  it('offers nothing without a mapped device', () => {
    expect(listKeys(createCatalog([{ ...LAMP, role: 'ignore' }]))).toEqual([]);
  });

  it('offers no sunrise for a light that cannot dim', () => {
    expect(listKeys(createCatalog([{ ...OUTLET, role: 'light' }]))).toEqual(['lightsOff']);
  });

  it('leaves out a starter that an existing recipe covers', () => {
    expect(
      listKeys(createCatalog([LAMP]), [createRecipe('asleep_onset', { 'lamp.brightness': 0 })]),
    ).toEqual(['sunrise']);
  });
});
