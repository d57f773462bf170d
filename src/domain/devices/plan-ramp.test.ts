import { planRamp } from './plan-ramp';
import {
  AUTO_THERMOSTAT,
  createDevice,
  FAN,
  LAMP,
  OUTLET,
  THERMOSTAT,
  THREE_SPEED_FAN,
} from '../../../dev/testing/home-fixtures';

function planCommand(definition, command) {
  const device = createDevice(definition);
  return planRamp(device, device.state, {
    power: 'keep',
    value: null,
    transitionSec: 120,
    ...command,
  });
}

const listValues = (plan) => plan.steps.map((step) => step.value);
const listWrites = (plan) => plan.steps.map((step) => `${step.characteristic} ${step.value}`);
const listOffsetsSec = (plan) => plan.steps.map((step) => step.offsetMs / 1000);

describe('planRamp for a lamp', () => {
  it('moves 1% a write, evenly over the transition', () => {
    const plan = planCommand(LAMP, { value: 96 });

    expect(listValues(plan)).toEqual([99, 98, 97, 96]);
    expect(listOffsetsSec(plan)).toEqual([30, 60, 90, 120]);
  });

  it('lengthens a transition that would put writes under 0.5 s apart', () => {
    expect(listOffsetsSec(planCommand(LAMP, { value: 96, transitionSec: 1 }))).toEqual([
      0.5, 1, 1.5, 2,
    ]);
  });

  it.each([
    [{ value: 5 }, 'brightness 5'],
    [{ power: 'off' }, 'power 0'],
  ])('writes %j once when the transition is 0', (command, expectedWrite) => {
    expect(listWrites(planCommand(LAMP, { ...command, transitionSec: 0 }))).toEqual([
      expectedWrite,
    ]);
  });

  it('skips a brightness when the lamp is off', () => {
    expect(planCommand({ ...LAMP, power: false }, { value: 5 })).toEqual({
      type: 'skipped',
      reason: 'light_off',
    });
  });

  it('writes the minimum level, then power, then the ramp', () => {
    const plan = planCommand({ ...LAMP, power: false }, { power: 'on', value: 3 });

    expect(listWrites(plan)).toEqual(['brightness 1', 'power 1', 'brightness 2', 'brightness 3']);
  });

  it('ramps to the stored level when a power-on has no level', () => {
    expect(
      listValues(planCommand({ ...LAMP, power: false, brightness: 3 }, { power: 'on' })),
    ).toEqual([1, 1, 2, 3]);
  });

  it('turns off through the minimum level and never writes brightness 0', () => {
    const plan = planCommand({ ...LAMP, brightness: 3 }, { power: 'off' });

    expect(listWrites(plan)).toEqual(['brightness 2', 'brightness 1', 'power 0']);
  });

  it('stops at a minimum brightness above 1', () => {
    expect(
      listValues(planCommand({ ...LAMP, brightness: 12, range: { min: 10 } }, { value: 5 })),
    ).toEqual([11, 10]);
  });

  it("uses the lamp's step when it is larger than 1%, from a start off the grid", () => {
    expect(
      listValues(planCommand({ ...LAMP, brightness: 34, range: { step: 10 } }, { value: 4 })),
    ).toEqual([30, 20, 10]);
  });

  it('scales to a range that ends at 255, at no more than 1% a write', () => {
    const plan = planCommand({ ...LAMP, brightness: 133, range: { max: 255 } }, { value: 50 });

    expect(listValues(plan)).toEqual([131, 129, 128]);
  });

  it('switches an outlet at once', () => {
    expect(planCommand({ ...OUTLET, role: 'light' }, { power: 'off' }).steps).toEqual([
      { offsetMs: 0, characteristic: 'power', value: 0 },
    ]);
  });
});

describe('planRamp for a fan', () => {
  it('writes 2, then 1, for 10% on a three-speed fan at 3', () => {
    expect(listWrites(planCommand(THREE_SPEED_FAN, { power: 'on', value: 10 }))).toEqual([
      'fanSpeed 2',
      'fanSpeed 1',
    ]);
  });

  it('writes once per 10 s and ends with the transition', () => {
    const plan = planCommand(FAN, { power: 'on', value: 10, transitionSec: 40 });

    expect(listValues(plan)).toEqual([40, 30, 20, 10]);
    expect(listOffsetsSec(plan)).toEqual([10, 20, 30, 40]);
  });

  it('takes 100 as the third of the steps of 33.33', () => {
    const fan = { ...FAN, fanSpeed: 100, range: { step: 33.33 } };

    expect(listValues(planCommand(fan, { power: 'on', value: 5 }))).toEqual([66.66, 33.33]);
    expect(listValues(planCommand(fan, { power: 'on', value: 100 }))).toEqual([]);
  });

  it('starts a fan that is off at its lowest speed', () => {
    const plan = planCommand({ ...THREE_SPEED_FAN, power: false }, { power: 'on', value: 60 });

    expect(listWrites(plan)).toEqual(['fanSpeed 1', 'power 1', 'fanSpeed 2']);
  });

  it('does not repeat the lowest speed when it is already stored', () => {
    const plan = planCommand(
      { ...THREE_SPEED_FAN, power: false, fanSpeed: 1 },
      { power: 'on', value: 10 },
    );

    expect(listWrites(plan)).toEqual(['power 1']);
  });

  it('slows to the lowest speed before power off', () => {
    expect(listWrites(planCommand(THREE_SPEED_FAN, { power: 'off' }))).toEqual([
      'fanSpeed 2',
      'fanSpeed 1',
      'power 0',
    ]);
  });
});

describe('planRamp for a thermostat', () => {
  const HEATER_COOLER = {
    id: 'unit',
    serviceType: 'heaterCooler',
    heatingThreshold: 20,
    coolingThreshold: 24,
  };

  it('goes from 22 to 18 °C in 8 writes on the 10 s grid', () => {
    const plan = planCommand(THERMOSTAT, { value: 18 });

    expect(listValues(plan)).toEqual([21.5, 21, 20.5, 20, 19.5, 19, 18.5, 18]);
    expect(listOffsetsSec(plan)).toEqual([10, 30, 40, 60, 70, 90, 100, 120]);
  });

  it('keeps the step size when the transition is too short', () => {
    expect(listOffsetsSec(planCommand(THERMOSTAT, { value: 20, transitionSec: 15 }))).toEqual([
      10, 20, 30, 40,
    ]);
  });

  it.each([
    [1, 22, [21, 20]],
    [0.5, 21.3, [21, 20.5, 20]],
    [0.1, 21.3, [20.8, 20.3, 20]],
  ])('with a step of %d goes from %d to 20 °C through %j', (step, targetTemp, expectedValues) => {
    expect(
      listValues(planCommand({ ...THERMOSTAT, targetTemp, range: { step } }, { value: 20 })),
    ).toEqual(expectedValues);
  });

  it('writes once when the transition is 0', () => {
    expect(listValues(planCommand(THERMOSTAT, { value: 18, transitionSec: 0 }))).toEqual([18]);
  });

  it("clamps the target to the device's range", () => {
    expect(listValues(planCommand({ ...THERMOSTAT, range: { min: 21 } }, { value: 18 }))).toEqual([
      21.5, 21,
    ]);
  });

  it.each([
    [18, ['heatingThreshold 16', 'coolingThreshold 20']],
    [15, ['heatingThreshold 15', 'coolingThreshold 17']],
    [28, ['coolingThreshold 28', 'heatingThreshold 25']],
  ])('centers both thresholds on %d °C in auto, within the limits', (value, expectedWrites) => {
    expect(listWrites(planCommand(AUTO_THERMOSTAT, { value, transitionSec: 0 }))).toEqual(
      expectedWrites,
    );
  });

  it('moves both thresholds in the same 10 s slots', () => {
    const plan = planCommand(AUTO_THERMOSTAT, { value: 21 });

    expect(listValues(plan)).toEqual([19.5, 23.5, 19, 23]);
    expect(listOffsetsSec(plan)).toEqual([60, 60, 120, 120]);
  });

  it.each([
    ['heat', 'heatingThreshold 18'],
    ['cool', 'coolingThreshold 18'],
  ])('sets one threshold of a heater-cooler in %s mode', (mode, expectedWrite) => {
    expect(
      listWrites(planCommand({ ...HEATER_COOLER, mode }, { value: 18, transitionSec: 0 })),
    ).toEqual([expectedWrite]);
  });

  it.each([
    { ...THERMOSTAT, mode: 'off' },
    { ...HEATER_COOLER, power: false },
  ])('skips a $serviceType that is off', (definition) => {
    expect(planCommand(definition, { value: 18 })).toEqual({
      type: 'skipped',
      reason: 'thermostat_off',
    });
  });
});
