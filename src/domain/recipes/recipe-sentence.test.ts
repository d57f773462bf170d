import { describeRecipe } from './recipe-sentence';
import { createFormatter } from '../../../dev/testing/format-fixtures';
import {
  createCatalog,
  createRecipe,
  FAN,
  LAMP,
  OUTLET,
  THERMOSTAT,
} from '../../../dev/testing/home-fixtures';

const FLOOR_LAMP = { ...LAMP, id: 'floor', name: 'Floor lamp' };

function getSentence(recipe, { devices = [LAMP, THERMOSTAT, FAN], tempUnit = 'C' } = {}) {
  return describeRecipe(recipe, createCatalog(devices), createFormatter({ tempUnit }))
    .map((part) => part.text)
    .join('');
}

it.each([
  ['asleep_onset', 'When I fall asleep, run the fan at 40%.'],
  ['core', 'In core sleep, run the fan at 40%.'],
  ['deep', 'In deep sleep, run the fan at 40%.'],
  ['rem', 'In REM, run the fan at 40%.'],
  ['awake', 'If I’m awake, run the fan at 40%.'],
  ['wake_window', 'In my wake window, run the fan at 40%.'],
])('opens with the %s trigger', (trigger, expected) => {
  expect(getSentence(createRecipe(trigger, { 'fan.fanSpeed': 40 }))).toBe(expected);
});

it.each([
  [{ 'lamp.brightness': 5 }, 'set the lamp to 5%'],
  [{ 'lamp.brightness': 0 }, 'fade the lamp off'],
  [{ 'lamp.power': 0 }, 'fade the lamp off'],
  [{ 'lamp.power': 1, 'lamp.brightness': 10 }, 'turn the lamp on at 10%'],
  [{ 'lamp.power': 1, 'lamp.brightness': 0 }, 'fade the lamp off'],
  [{ 'fan.fanSpeed': 0 }, 'turn the fan off'],
  [{ 'fan.power': 1, 'fan.fanSpeed': 15 }, 'run the fan at 15%'],
  [{ 'thermostat.targetTemp': 17.5 }, 'bring the room to 17.5°'],
])('describes %j as "%s"', (actions, expected) => {
  expect(getSentence(createRecipe('rem', actions))).toBe(`In REM, ${expected}.`);
});

it('says "turn off" for a recipe without a transition', () => {
  const recipe = createRecipe('rem', { 'lamp.power': 0 }, { transitionSec: 0 });

  expect(getSentence(recipe)).toBe('In REM, turn the lamp off.');
});

it.each([
  [1, 'In REM, turn the light on.'],
  [0, 'In REM, turn the light off.'],
])('describes power %i on an outlet without a level', (value, expected) => {
  const recipe = createRecipe('rem', { 'outlet.power': value });

  expect(getSentence(recipe, { devices: [{ ...OUTLET, role: 'light' }] })).toBe(expected);
});

it('shows a temperature in the displayed unit', () => {
  const recipe = createRecipe('rem', { 'thermostat.targetTemp': 20 });

  expect(getSentence(recipe, { tempUnit: 'F' })).toBe('In REM, bring the room to 68°.');
});

it('says a verb once when all clauses share it', () => {
  const recipe = createRecipe('wake_window', {
    'lamp.brightness': 60,
    'thermostat.targetTemp': 21,
  });

  expect(getSentence(recipe)).toBe('In my wake window, bring the lamp to 60% and the room to 21°.');
});

it('joins three clauses with a comma and "and"', () => {
  const actions = { 'lamp.power': 0, 'thermostat.targetTemp': 18, 'fan.fanSpeed': 40 };

  expect(getSentence(createRecipe('rem', actions))).toBe(
    'In REM, fade the lamp off, bring the room to 18° and run the fan at 40%.',
  );
});

it('merges lights that have the same target', () => {
  const recipe = createRecipe('rem', { 'lamp.power': 0, 'floor.brightness': 0 });

  expect(getSentence(recipe, { devices: [LAMP, FLOOR_LAMP] })).toBe('In REM, fade the lights off.');
});

it('names lights that have different targets', () => {
  const recipe = createRecipe('rem', { 'lamp.brightness': 5, 'floor.brightness': 10 });

  expect(getSentence(recipe, { devices: [LAMP, FLOOR_LAMP] })).toBe(
    'In REM, set the bedside lamp to 5% and the floor lamp to 10%.',
  );
});

it('still describes the action of an unmapped device', () => {
  const recipe = createRecipe('rem', { 'fan.fanSpeed': 40 });

  expect(getSentence(recipe, { devices: [{ ...FAN, role: 'ignore' }] })).toBe(
    'In REM, run the ceiling fan at 40%.',
  );
});

it('marks the trigger and each device with its subject', () => {
  const recipe = createRecipe('deep', { 'lamp.power': 0, 'fan.fanSpeed': 40 });

  const parts = describeRecipe(recipe, createCatalog(), createFormatter());

  expect(parts.filter((part) => part.subject)).toEqual([
    { text: 'deep sleep', subject: 'deep' },
    { text: 'lamp off', subject: 'light' },
    { text: 'fan at 40%', subject: 'fan' },
  ]);
});
