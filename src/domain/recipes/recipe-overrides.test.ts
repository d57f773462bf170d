import { listRecipeOverrides } from './recipe-overrides';
import { createCatalog, createRecipe } from '../../../dev/testing/home-fixtures';

const OLDER_RECIPE = createRecipe('core', { 'fan.power': 1, 'fan.fanSpeed': 20 });

describe('listRecipeOverrides', () => {
  it.each(['core', 'asleep_onset'])('names a newer %s recipe once per device', (trigger) => {
    const newerRecipe = createRecipe(
      trigger,
      { 'fan.power': 1, 'fan.fanSpeed': 40 },
      { updatedAt: 1 },
    );

    expect(listRecipeOverrides([newerRecipe, OLDER_RECIPE], createCatalog())).toMatchObject([
      { overriddenRecipe: OLDER_RECIPE, winningRecipe: newerRecipe, device: { id: 'fan' } },
    ]);
  });

  it.each([
    ['has another trigger', createRecipe('deep', { 'fan.fanSpeed': 40 })],
    ['sets another device', createRecipe('core', { 'lamp.power': 0 })],
    ['is disabled', createRecipe('core', { 'fan.fanSpeed': 40 }, { enabled: false })],
  ])('ignores a recipe that %s', (_, otherRecipe) => {
    expect(listRecipeOverrides([OLDER_RECIPE, otherRecipe], createCatalog())).toEqual([]);
  });
});
