import { listConflictWarnings, listRecipeWarnings } from './recipe-warnings';
import { createCatalog, createRecipe, LAMP } from '../../../dev/testing/home-fixtures';
import { listRecipeOverrides } from '../../domain/recipes/recipe-overrides';

const older = createRecipe('deep', { 'fan.fanSpeed': 40 }, { name: 'Breeze', updatedAt: 1 });
const newer = createRecipe('deep', { 'fan.fanSpeed': 10 }, { name: 'Still air', updatedAt: 2 });

describe('listRecipeWarnings', () => {
  function listWarnings(recipe, { others = [], catalog = createCatalog(), isAlarmEnabled = true }) {
    const overrides = listRecipeOverrides([recipe, ...others], catalog);
    return listRecipeWarnings(recipe, { catalog, overrides, isAlarmEnabled });
  }

  it('warns once about an unmapped device that has two actions', () => {
    const recipe = createRecipe('awake', { 'lamp.power': 1, 'lamp.brightness': 5 });

    const warnings = listWarnings(recipe, {
      catalog: createCatalog([{ ...LAMP, role: 'ignore' }]),
    });

    expect(warnings).toEqual(['Bedside lamp is set to Ignore in Devices']);
  });

  it('counts more than two unusable devices', () => {
    const recipe = createRecipe('deep', {
      'lamp.power': 0,
      'fan.power': 0,
      'thermostat.targetTemp': 18,
    });

    const warnings = listWarnings(recipe, { catalog: { ...createCatalog(), homeId: 'cabin' } });

    expect(warnings).toEqual(['3 of its devices can’t be used']);
  });

  it('names the overriding recipe', () => {
    expect(listWarnings(older, { others: [newer] })).toEqual([
      'Overridden by “Still air” for Ceiling fan',
    ]);
  });

  it('has no warning for the winning recipe', () => {
    expect(listWarnings(newer, { others: [older] })).toEqual([]);
  });

  it('warns about a wake window recipe without an alarm', () => {
    const recipe = createRecipe('wake_window', { 'lamp.brightness': 60 });

    expect(listWarnings(recipe, { isAlarmEnabled: false })).toEqual(['Won’t run without an alarm']);
  });
});

describe('listConflictWarnings', () => {
  const listWarnings = (recipe, savedRecipes) =>
    listConflictWarnings({ ...recipe, updatedAt: 3 }, savedRecipes, createCatalog());

  it('does not compare a recipe with its own saved version', () => {
    expect(listWarnings(older, [older])).toEqual([]);
  });

  it('names the recipe that a new one overrides', () => {
    expect(listWarnings(newer, [older])).toEqual([
      'This recipe overrides “Breeze” for Ceiling fan. The one saved last wins.',
    ]);
  });

  it('says that saving reverses an existing override', () => {
    expect(listWarnings(older, [older, newer])).toEqual([
      '“Still air” overrides this recipe for Ceiling fan. Save to let this one win.',
    ]);
  });

  it('says that a brightness loses to an older power-off action', () => {
    const lightsOff = createRecipe('deep', { 'lamp.power': 0 }, { name: 'Dark' });

    expect(listWarnings(createRecipe('deep', { 'lamp.brightness': 5 }), [lightsOff])).toEqual([
      '“Dark” overrides this recipe: it turns Bedside lamp off at the same time.',
    ]);
  });
});
