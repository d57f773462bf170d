import { changeActionDevice, changeActionMode, listActionModes } from './action-modes';
import { createDevice, FAN, LAMP, OUTLET, THERMOSTAT } from '../../../../dev/testing/home-fixtures';

const FORMAT = { tempUnit: 'C', decimalSeparator: '.' };
const LAMP_ROW = { deviceId: 'lamp', attribute: 'brightness', isOn: true, valueText: '12' };

it.each([
  { device: LAMP, expected: ['brightness', 'turnOn', 'turnOff'] },
  { device: FAN, expected: ['fanSpeed', 'turnOn', 'turnOff'] },
  { device: THERMOSTAT, expected: ['targetTemp'] },
  { device: { ...OUTLET, role: 'light' }, expected: ['turnOn', 'turnOff'] },
])('offers only the modes of a $device.serviceType', ({ device, expected }) => {
  expect(listActionModes(createDevice(device))).toEqual(expected);
});

it('keeps the typed level when a row changes to turning on', () => {
  const row = changeActionMode(LAMP_ROW, 'turnOn', createDevice(LAMP), FORMAT);

  expect(row).toEqual({ ...LAMP_ROW, attribute: 'power' });
});

it('pairs turning on with the default level when the row had none', () => {
  const offRow = { ...LAMP_ROW, attribute: 'power', isOn: false, valueText: '' };

  const row = changeActionMode(offRow, 'turnOn', createDevice(LAMP), FORMAT);

  expect(row).toMatchObject({ isOn: true, valueText: '5' });
});

it('keeps the value when the new device has the same attribute', () => {
  const row = changeActionDevice(LAMP_ROW, createDevice({ ...LAMP, id: 'floor' }), FORMAT);

  expect(row).toEqual({ ...LAMP_ROW, deviceId: 'floor' });
});

it('starts from the default when the new device lacks the attribute', () => {
  const row = changeActionDevice(LAMP_ROW, createDevice(THERMOSTAT), FORMAT);

  expect(row).toMatchObject({ attribute: 'targetTemp', valueText: '18' });
});
