import { listRecipeSteps } from './recipe-steps';
import { createFormatter } from '../../../dev/testing/format-fixtures';
import {
  createCatalog,
  createRecipe,
  FAN,
  LAMP,
  THERMOSTAT,
} from '../../../dev/testing/home-fixtures';

const CEILING_LIGHT = { ...LAMP, id: 'ceiling', name: 'Ceiling light' };
const catalog = createCatalog([LAMP, CEILING_LIGHT, THERMOSTAT, FAN]);

function listStepTexts(recipes, formatter = createFormatter()) {
  return listRecipeSteps(recipes, catalog, formatter).map(({ text }) => text);
}

it.each([
  ['Lamp off, 18°', { 'thermostat.targetTemp': 18, 'lamp.power': 0 }],
  ['Room 18°', { 'thermostat.targetTemp': 18 }],
  ['Fan 40%', { 'fan.fanSpeed': 40 }],
  ['Light 10%', { 'ceiling.power': 1, 'ceiling.brightness': 10 }],
  ['Lights off', { 'lamp.power': 0, 'ceiling.brightness': 0 }],
  ['2 lights', { 'lamp.brightness': 5, 'ceiling.power': 0 }],
])('abbreviates a recipe as "%s"', (expectedText, actions) => {
  expect(listStepTexts([createRecipe('deep', actions)])).toEqual([expectedText]);
});

it('shows a temperature in the display unit', () => {
  const recipe = createRecipe('deep', { 'thermostat.targetTemp': 20 });

  expect(listStepTexts([recipe], createFormatter({ tempUnit: 'F' }))).toEqual(['Room 68°']);
});

it('orders the steps by trigger', () => {
  const recipes = [
    createRecipe('wake_window', { 'lamp.brightness': 60 }),
    createRecipe('asleep_onset', { 'lamp.power': 0 }),
  ];

  expect(listStepTexts(recipes)).toEqual(['Lamp off', 'Lamp 60%']);
});

it('shows the value of the most recently updated recipe of a trigger', () => {
  const recipes = [
    createRecipe('deep', { 'fan.fanSpeed': 40 }, { updatedAt: 2 }),
    createRecipe('deep', { 'fan.fanSpeed': 10, 'lamp.power': 0 }, { updatedAt: 1 }),
  ];

  expect(listStepTexts(recipes)).toEqual(['Lamp off, fan 40%']);
});

it('shows a lamp as off when a newer recipe only sets its brightness', () => {
  const recipes = [
    createRecipe('deep', { 'lamp.power': 0 }, { id: 'older', updatedAt: 1 }),
    createRecipe('deep', { 'lamp.brightness': 5 }, { id: 'newer', updatedAt: 2 }),
  ];

  expect(listStepTexts(recipes)).toEqual(['Lamp off']);
});
