import { err, ok } from 'neverthrow';

import { createIosHomeClient } from './ios-home-client';
import { connectAdapter } from '../../../dev/testing/adapter-fixtures';

const HOME = { id: 'H', name: 'Home', hasHub: true, isAdministrator: true };
const SERVICE = {
  id: 'S',
  name: 'Fan',
  room: 'Bedroom',
  serviceType: 'fan',
  reachable: true,
  ranges: {},
};

async function loadRanges(ranges) {
  const { adapter, native } = connectAdapter(createIosHomeClient);
  native.setPayload('listAccessories', [{ ...HOME, services: [{ ...SERVICE, ranges }] }]);
  const [home] = (await adapter.listHomes())._unsafeUnwrap();
  return home.services[0].ranges;
}

function readDevice(values) {
  const { adapter, native } = connectAdapter(createIosHomeClient);
  native.setPayload('readCharacteristics', values);
  return adapter.readDevice('S');
}

it.each([
  ['its own range', { min: 0, max: 3, step: 1 }, { min: 0, max: 3, step: 1 }],
  ['no metadata', {}, { min: 0, max: 100, step: 1 }],
  ['only a 32-bit step', { step: Math.fround(33.33) }, { min: 0, max: 100, step: 33.33 }],
  ['a step of 0', { max: 6, step: 0 }, { min: 0, max: 6, step: 1 }],
  ['reversed bounds', { min: 100, max: 0 }, { min: 0, max: 100, step: 1 }],
  ['an infinite bound', { min: 10, max: 'Infinity' }, { min: 10, max: 100, step: 1 }],
])('gives a fan with %s a usable range', async (_description, fanSpeed, expectedRange) => {
  expect(await loadRanges({ fanSpeed })).toEqual({ fanSpeed: expectedRange });
});

it('does not offer the mode as a writable characteristic', async () => {
  expect(Object.keys(await loadRanges({ targetTemp: {}, thermostatMode: {} }))).toEqual([
    'targetTemp',
  ]);
});

it('fails the whole load for a malformed service, so that no device counts as deleted', async () => {
  const { adapter, native, reportedCodes } = connectAdapter(createIosHomeClient);
  native.setPayload('listAccessories', [{ ...HOME, services: [SERVICE, { id: 'T' }] }]);

  expect(await adapter.listHomes()).toEqual(err({ code: 'invalid_payload' }));
  expect(reportedCodes).toEqual(['home_payload_invalid']);
});

it.each([
  ['thermostatMode', 0, 'off'],
  ['thermostatMode', 1, 'heat'],
  ['thermostatMode', 2, 'cool'],
  ['thermostatMode', 3, 'auto'],
  ['heaterCoolerMode', 0, 'auto'],
  ['heaterCoolerMode', 1, 'heat'],
  ['heaterCoolerMode', 2, 'cool'],
  ['heaterCoolerMode', 3, 'off'],
])('reads %s %i as %s', async (characteristic, value, mode) => {
  expect(await readDevice({ [characteristic]: value })).toEqual(ok({ mode }));
});

it('reads a 32-bit temperature as the value that was written', async () => {
  expect(await readDevice({ targetTemp: Math.fround(18.3) })).toEqual(ok({ targetTemp: 18.3 }));
});

it('writes by device id, characteristic and value', async () => {
  const { adapter, native } = connectAdapter(createIosHomeClient);

  await adapter.writeCharacteristic({ deviceId: 'S', characteristic: 'fanSpeed', value: 2 });

  expect(native.calls).toEqual([['writeCharacteristic', 'S', 'fanSpeed', 2]]);
});

it('does not touch HomeKit for a subscriber, which would show the permission prompt', () => {
  const { adapter, native } = connectAdapter(createIosHomeClient);

  adapter.subscribe(() => undefined);

  expect(native.calls).toEqual([]);
});

it('forwards valid events and drops a malformed one', () => {
  const { adapter, native } = connectAdapter(createIosHomeClient);
  const events = [];
  adapter.subscribe((event) => events.push(event));

  native.events.emit('onHomesChange', {});
  native.events.emit('onDeviceChange', { deviceId: 'S', values: { brightness: NaN } });
  native.events.emit('onDeviceChange', { deviceId: 'S', values: { power: 0 } });

  expect(events).toEqual([
    { type: 'homesChanged' },
    { type: 'deviceChanged', deviceId: 'S', changes: { power: 0 } },
  ]);
});
