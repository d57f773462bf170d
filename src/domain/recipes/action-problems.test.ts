import { listDeviceAttributes, listInvalidActions } from './action-problems';
import {
  createDevice,
  createRecipe,
  FAN,
  LAMP,
  OUTLET,
  THERMOSTAT,
} from '../../../dev/testing/home-fixtures';

describe('listDeviceAttributes', () => {
  it.each([
    ['a lamp', LAMP, ['brightness', 'power']],
    ['a lamp that cannot dim', { ...LAMP, brightness: undefined }, ['power']],
    ['a fan', FAN, ['fanSpeed', 'power']],
    ['a heater-cooler', { ...THERMOSTAT, serviceType: 'heaterCooler' }, ['targetTemp']],
    ['an outlet mapped as a fan', { ...OUTLET, role: 'fan' }, ['power']],
    ['an ignored outlet', OUTLET, []],
  ])('offers only what %s has', (_, definition, expectedAttributes) => {
    expect(listDeviceAttributes(createDevice(definition))).toEqual(expectedAttributes);
  });
});

describe('listInvalidActions', () => {
  it.each([
    [{ isDeleted: true }, ['Bedside lamp was removed from Home']],
    [{ role: 'ignore' }, ['Bedside lamp is set to Ignore in Devices']],
    [{ homeId: 'cabin' }, ['Bedside lamp is in another home']],
    [{ ranges: {} }, ['Bedside lamp no longer has this control']],
    [{ reachable: false }, []],
  ])('for a lamp with %j reports %j', (changes, expectedMessages) => {
    const catalog = { homeId: 'home', knownDevices: [{ ...createDevice(LAMP), ...changes }] };

    const invalidActions = listInvalidActions(
      createRecipe('deep', { 'lamp.brightness': 5 }),
      catalog,
    );

    expect(invalidActions.map(({ message }) => message)).toEqual(expectedMessages);
  });
});
