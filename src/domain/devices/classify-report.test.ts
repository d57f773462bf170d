import { classifyReport } from './classify-report';
import {
  AUTO_THERMOSTAT,
  createDevice,
  FAN,
  LAMP,
  THERMOSTAT,
} from '../../../dev/testing/home-fixtures';

const NOW = 100_000;

function classifyValues(definition, values, writes = []) {
  const device = createDevice(definition);
  const expectedWrites = writes.map((write) => ({
    deviceId: device.id,
    characteristic: 'brightness',
    origin: 'app',
    at: NOW - 5000,
    ...write,
  }));
  return classifyReport({ device, knownState: device.state, values, expectedWrites, now: NOW });
}

describe('classifyReport', () => {
  it('keeps the newer value when an earlier write is reported late', () => {
    const result = classifyValues({ ...LAMP, brightness: 40 }, { brightness: 50 }, [
      { value: 50 },
      { value: 40, at: NOW },
    ]);

    expect(result).toMatchObject({ source: null, state: { brightness: 40 } });
  });

  it('lets a write explain only one report', () => {
    expect(classifyValues(LAMP, { brightness: 50 }, [{ value: 50 }]).expectedWrites).toEqual([]);
  });

  it('takes a value that was written over 30 s ago as manual', () => {
    expect(classifyValues(LAMP, { brightness: 50 }, [{ value: 50, at: 0 }]).source).toBe('manual');
  });

  it.each([
    [0, 'hub'],
    [NOW + 1, 'manual'],
  ])('attributes the value of a hub scene due at %d to %s', (at, expectedSource) => {
    expect(
      classifyValues(LAMP, { brightness: 50 }, [{ value: 50, origin: 'hub', at }]).source,
    ).toBe(expectedSource);
  });

  it.each([
    ['a brightness rounded by one point', LAMP, { brightness: 99 }],
    ['a temperature rounded to whole °F', THERMOSTAT, { targetTemp: 22.2 }],
    ['speed 0 of a fan that is off', { ...FAN, power: false }, { fanSpeed: 0 }],
    ['a threshold copied to the target temperature', AUTO_THERMOSTAT, { targetTemp: 24 }],
  ])('ignores %s', (_, definition, values) => {
    expect(classifyValues(definition, values).source).toBeNull();
  });

  it.each([{ mode: 'heat' }, { coolingThreshold: 26 }, { targetTemp: 19 }])(
    'takes %j on a thermostat as manual',
    (values) => {
      expect(classifyValues(AUTO_THERMOSTAT, values).source).toBe('manual');
    },
  );
});
