import { describeDeviceStatus, summarizeRooms } from './device-status';
import { groupByRoom } from './rooms';
import { createFormatter } from '../../../dev/testing/format-fixtures';
import {
  AUTO_THERMOSTAT,
  createDevice,
  FAN,
  LAMP,
  OUTLET,
  THERMOSTAT,
  THREE_SPEED_FAN,
} from '../../../dev/testing/home-fixtures';

const createMappedDevice = (definition) => ({ ...createDevice(definition), isRoleConfirmed: true });
const createNewDevice = (definition) => createDevice({ ...definition, role: 'ignore' });

describe('describeDeviceStatus', () => {
  it.each([
    ['a new lamp', createNewDevice(LAMP), 'Suggested: light'],
    ['a new outlet', createNewDevice(OUTLET), 'Never changed at night'],
    ['a lamp that is on', createMappedDevice({ ...LAMP, brightness: 30 }), 'On · 30%'],
    ['a lamp that is off', createMappedDevice({ ...LAMP, power: false }), 'Off'],
    ['a three-speed fan', createMappedDevice(THREE_SPEED_FAN), 'On · 100%'],
    ['a mapped outlet', createMappedDevice({ ...OUTLET, role: 'fan' }), 'On'],
    ['a thermostat', createMappedDevice(THERMOSTAT), 'Set to 22 °C'],
    ['a thermostat in auto', createMappedDevice(AUTO_THERMOSTAT), 'Set to 20–24 °C'],
    ['a thermostat that is off', createMappedDevice({ ...THERMOSTAT, mode: 'off' }), 'Off'],
  ])('describes %s', (_, device, expected) => {
    expect(describeDeviceStatus(device, device.state, createFormatter())).toBe(expected);
  });

  it('reports no state before the device has answered', () => {
    const status = describeDeviceStatus(createMappedDevice(LAMP), null, createFormatter());

    expect(status).toBe('Waiting for a response');
  });
});

describe('summarizeRooms', () => {
  const summarizeWithLamp = (device) =>
    summarizeRooms(groupByRoom([createMappedDevice(LAMP), device]));

  it('does not count an unreachable device as ready', () => {
    const summary = summarizeWithLamp(createMappedDevice({ ...FAN, reachable: false }));

    expect(summary).toEqual({ readyCount: 1, message: 'One can’t be reached. Check its power.' });
  });

  it('asks for a tap on an unconfirmed bedroom device', () => {
    const summary = summarizeWithLamp(createNewDevice(FAN));

    expect(summary.message).toBe('One more needs a tap to join tonight.');
  });

  it('does not ask for a tap on a device in another room', () => {
    const summary = summarizeWithLamp(createNewDevice({ ...FAN, room: 'Kitchen' }));

    expect(summary.message).toBe('Your bedroom is set for tonight.');
  });
});
