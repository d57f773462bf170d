import fc from 'fast-check';

import {
  AUTO_THERMOSTAT,
  createRecipe,
  FAN,
  LAMP,
  type MappedDeviceDefinition,
  OUTLET,
} from './home-fixtures';
import { THERMOSTAT_MODES, type ValueRange } from '../../src/domain/devices/device';
import { type Recipe, TRIGGER_STAGES } from '../../src/domain/recipes/recipe';
import { SLEEP_STAGES } from '../../src/domain/sleep/stages';

const createRange = (min: number, max: number, step: number): ValueRange => ({ min, max, step });

const quirks = {
  writeLatencyMs: fc.constantFrom(0, 0, 300, 4000, 60_000),
  echoDelayMs: fc.constantFrom(0, 5000, null),
  turnsOnWithLevel: fc.boolean(),
};

const lampArbitrary = fc.record({
  ...quirks,
  power: fc.boolean(),
  brightness: fc.integer({ min: 10, max: 100 }),
  range: fc.constantFrom(
    createRange(0, 100, 1),
    createRange(10, 100, 1),
    createRange(0, 100, 5),
    createRange(0, 255, 1),
  ),
});

const thermostatArbitrary = fc.record({
  ...quirks,
  mode: fc.constantFrom(...THERMOSTAT_MODES),
  targetTemp: fc.integer({ min: 170, max: 250 }).map((tenths) => tenths / 10),
  range: fc.constantFrom(
    createRange(10, 38, 0.1),
    createRange(17, 25, 0.5),
    createRange(10, 32, 1),
  ),
});

const fanArbitrary = fc
  .constantFrom(
    createRange(0, 100, 1),
    createRange(0, 3, 1),
    createRange(0, 100, 25),
    createRange(0, 100, 33.33),
  )
  .chain((range) =>
    fc.record({
      ...quirks,
      power: fc.boolean(),
      fanSpeed: fc.integer({ min: 0, max: range.max }),
      range: fc.constant(range),
    }),
  );

/** A lamp, a thermostat, a fan and an outlet mapped as a light, often with values off their grids. */
export const devicesArbitrary: fc.Arbitrary<MappedDeviceDefinition[]> = fc
  .tuple(lampArbitrary, thermostatArbitrary, fanArbitrary, fc.boolean())
  .map(([lamp, thermostat, fan, isOutletOn]) => [
    { ...LAMP, ...lamp },
    { ...AUTO_THERMOSTAT, ...thermostat },
    { ...FAN, ...fan },
    { ...OUTLET, role: 'light', power: isOutletOn },
  ]);

const percentArbitrary = fc.integer({ min: 0, max: 100 });
const powerArbitrary = fc.constantFrom(0, 0, 1);

const actionsArbitrary = fc
  .record(
    {
      'lamp.brightness': percentArbitrary,
      'lamp.power': powerArbitrary,
      'thermostat.targetTemp': fc.integer({ min: 150, max: 280 }).map((tenths) => tenths / 10),
      'fan.fanSpeed': percentArbitrary,
      'fan.power': powerArbitrary,
      'outlet.power': powerArbitrary,
    },
    { requiredKeys: [] },
  )
  .filter((actions) => Object.keys(actions).length > 0);

/** Never with a transition of 0, which is exempt from the step limits. */
export const recipeArbitrary: fc.Arbitrary<Recipe> = fc
  .tuple(fc.constantFrom(...TRIGGER_STAGES), actionsArbitrary, fc.integer({ min: 1, max: 900 }))
  .map(([triggerStage, actions, transitionSec]) =>
    createRecipe(triggerStage, actions, { transitionSec }),
  );

/** A stage observation or a fault, `delaySec` after the event before it. */
export const nightEventArbitrary = fc.record({
  delaySec: fc.integer({ min: 0, max: 600 }),
  deviceId: fc.constantFrom('lamp', 'thermostat', 'fan'),
  type: fc.oneof(
    { weight: 2, arbitrary: fc.constantFrom(...SLEEP_STAGES) },
    {
      weight: 1,
      arbitrary: fc.constantFrom('disconnect', 'switchOff', 'lock', 'background', 'restart'),
    },
  ),
});
