import { listActiveRecipes } from './active-recipes';
import { createCatalog, createRecipe, FAN, LAMP } from '../../../dev/testing/home-fixtures';

const catalog = createCatalog([LAMP, { ...FAN, role: 'ignore' }]);

it('omits a disabled recipe', () => {
  const recipe = createRecipe('deep', { 'lamp.power': 0 }, { enabled: false });

  expect(listActiveRecipes([recipe], catalog)).toEqual([]);
});

it('omits a recipe without a valid action', () => {
  expect(listActiveRecipes([createRecipe('deep', { 'fan.power': 0 })], catalog)).toEqual([]);
});

it('keeps only the valid actions of a recipe', () => {
  const recipe = createRecipe('deep', { 'lamp.power': 0, 'fan.power': 0 });

  expect(listActiveRecipes([recipe], catalog)).toMatchObject([{ actions: [{ deviceId: 'lamp' }] }]);
});
