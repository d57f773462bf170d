import { describeLogEntry, mergePowerEntries } from './describe-log-entry';
import { createActionLogEntry } from '../../../dev/testing/action-log-fixtures';
import { createFormatter } from '../../../dev/testing/format-fixtures';
import { parseTime } from '../../../dev/testing/test-phone';

const formatter = createFormatter();

describe('describeLogEntry', () => {
  it.each([
    ['Bedside lamp faded off', 'lamp', { startValue: 30, endValue: 0 }],
    ['Bedside lamp turned off', 'lamp', { startValue: 30, endValue: 0, endAt: parseTime('23:00') }],
    ['Bedside lamp dimmed to 5%', 'lamp', { startValue: 30, endValue: 5 }],
    ['Bedside lamp brightened to 100%', 'lamp', { startValue: 30, endValue: 100 }],
    ['Bedside lamp came on at 60%', 'lamp', { startValue: 0, endValue: 60 }],
    ['Bedside lamp was already off', 'lamp', { endValue: 0, detail: 'already_set' }],
    ['Thermostat eased to 18.5°', 'thermostat', { startValue: 21, endValue: 18.5 }],
    ['Thermostat was already at 18°', 'thermostat', { endValue: 18, detail: 'already_set' }],
    ['Ceiling fan rose to 67%', 'fan', { startValue: 33.33, endValue: 66.67 }],
    ['Ceiling fan eased to 40%', 'fan', { startValue: 80, endValue: 40 }],
    ['Ceiling fan turned on', 'fan', { attribute: 'power', startValue: 0, endValue: 100 }],
    ['Ceiling fan turned off', 'fan', { startValue: 40, endValue: 0 }],
  ])('describes a success as "%s"', (title, deviceId, fields) => {
    const entry = createActionLogEntry(deviceId, '23:00', fields);

    expect(describeLogEntry(entry, formatter)).toEqual({ title, reason: null });
  });

  it.each([
    ['unreachable', 'no_response', 'was unreachable', 'tried twice'],
    ['failed', 'access_denied', 'couldn’t be changed', 'Home access was off'],
    ['skipped', 'light_off', 'stayed off', 'dimming never turns a light on'],
    ['skipped', 'device_deleted', 'was left alone', 'no longer in your home'],
    ['cancelled', 'interrupted', 'was interrupted', 'Sleep Home was closed'],
  ])('explains the result %s with the reason %s', (result, detail, phrase, reason) => {
    const entry = createActionLogEntry('lamp', '23:00', { result, detail });

    expect(describeLogEntry(entry, formatter)).toEqual({ title: `Bedside lamp ${phrase}`, reason });
  });

  it('says how far a cancelled ramp got', () => {
    const entry = createActionLogEntry('lamp', '23:00', {
      result: 'cancelled',
      detail: 'night_ended',
      startValue: 80,
      endValue: 42,
    });

    expect(describeLogEntry(entry, formatter).title).toBe('Bedside lamp stopped at 42%');
  });

  it('does not claim that the hub ran an action', () => {
    const entry = createActionLogEntry('fan', '23:00', {
      result: 'scheduled',
      detail: 'hub',
      endValue: 40,
    });

    expect(describeLogEntry(entry, formatter).title).toBe('Ceiling fan was due to go to 40%');
  });

  it('uses the temperature unit of the formatter', () => {
    const entry = createActionLogEntry('thermostat', '23:00', { startValue: 22, endValue: 20 });

    const { title } = describeLogEntry(entry, createFormatter({ tempUnit: 'F' }));

    expect(title).toBe('Thermostat eased to 68°');
  });
});

describe('mergePowerEntries', () => {
  const powerEntry = createActionLogEntry('lamp', '06:30', { attribute: 'power' });

  it('drops a power row that fired together with a level row', () => {
    const levelEntry = createActionLogEntry('lamp', '06:30');

    expect(mergePowerEntries([powerEntry, levelEntry])).toEqual([levelEntry]);
  });

  it('keeps a power row beside the level row of another device', () => {
    const entries = [powerEntry, createActionLogEntry('fan', '06:30')];

    expect(mergePowerEntries(entries)).toEqual(entries);
  });
});
