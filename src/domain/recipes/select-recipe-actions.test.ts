import { listFiredActions } from './fired-action';
import { selectRecipeActions } from './select-recipe-actions';
import { createCatalog, createRecipe } from '../../../dev/testing/home-fixtures';

/** Each argument is the actions of one recipe. A later recipe was updated more recently. */
function selectActions(...actionsByRecipe) {
  const catalog = createCatalog();
  const recipes = actionsByRecipe.map((actions, updatedAt) =>
    createRecipe('deep', actions, { updatedAt }),
  );
  const { tasks, skippedActions } = selectRecipeActions(
    listFiredActions(recipes.reverse(), catalog),
    catalog,
  );
  return {
    commands: tasks.map(({ device, command }) => `${device.id} ${command.power} ${command.value}`),
    skipped: skippedActions.map(
      ({ action, reason }) => `${action.attribute} ${action.value} ${reason}`,
    ),
  };
}

describe('selectRecipeActions', () => {
  it('lets the most recently updated recipe win, per device attribute', () => {
    expect(
      selectActions(
        { 'lamp.brightness': 5, 'thermostat.targetTemp': 18 },
        { 'lamp.brightness': 20 },
      ),
    ).toEqual({
      commands: ['lamp keep 20', 'thermostat keep 18'],
      skipped: ['brightness 5 overridden'],
    });
  });

  it('combines a power-on and its level into one command', () => {
    expect(selectActions({ 'lamp.power': 1, 'lamp.brightness': 10 }).commands).toEqual([
      'lamp on 10',
    ]);
  });

  it('turns a fan on for a nonzero speed', () => {
    expect(selectActions({ 'fan.fanSpeed': 10 }).commands).toEqual(['fan on 10']);
  });

  it('turns a lamp off although a newer recipe sets its brightness', () => {
    expect(selectActions({ 'lamp.power': 0 }, { 'lamp.brightness': 5 }).commands).toEqual([
      'lamp off null',
    ]);
  });

  it.each([
    [{ 'fan.power': 0 }, { 'fan.fanSpeed': 40 }, 'fan on 40'],
    [{ 'fan.fanSpeed': 40 }, { 'fan.power': 0 }, 'fan off null'],
  ])('settles %j against a newer %j by recency', (olderActions, newerActions, expectedCommand) => {
    expect(selectActions(olderActions, newerActions).commands).toEqual([expectedCommand]);
  });

  it('takes a power-on at 0% as off', () => {
    expect(selectActions({ 'lamp.power': 1, 'lamp.brightness': 0 }).commands).toEqual([
      'lamp off 0',
    ]);
  });
});
