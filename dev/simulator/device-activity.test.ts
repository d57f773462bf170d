import { listDeviceActivity } from './device-activity';
import { parseTime } from '../testing/test-phone';

function createWrite(time, fields = {}) {
  return {
    at: parseTime(time),
    deviceId: 'lamp',
    attribute: 'brightness',
    value: 5,
    origin: 'app',
    accepted: true,
    ...fields,
  };
}

it('groups interleaved ramps by device, newest first', () => {
  const writes = [
    createWrite('23:00'),
    createWrite('23:00', { deviceId: 'fan' }),
    createWrite('23:01'),
  ];

  expect(listDeviceActivity(writes)).toEqual([
    { startAt: parseTime('23:00'), writeCount: 1, lastWrite: writes[1] },
    { startAt: parseTime('23:00'), writeCount: 2, lastWrite: writes[2] },
  ]);
});

it.each([
  ['a pause', createWrite('23:03')],
  ['a refusal', createWrite('23:01', { accepted: false })],
  ['a write by the hub', createWrite('23:01', { origin: 'hub' })],
])('begins a new activity at %s', (_name, write) => {
  expect(listDeviceActivity([createWrite('23:00'), write])).toHaveLength(2);
});
