import fc from 'fast-check';

import { parseWatchMessage } from './parse-watch-message';
import { parseTime } from '../../../dev/testing/test-phone';
import { readWatchFixture } from '../../../dev/testing/watch-fixtures';

function parseChangedFixture(name, changes) {
  const message = JSON.parse(readWatchFixture(`message-${name}`));
  return parseWatchMessage(JSON.stringify({ ...message, ...changes }));
}

it.each([
  'signals',
  'status',
  'status-unknown',
  'start-night',
  'stop-alarm',
  'snooze-alarm',
  'alarm-rang',
])('accepts the %s message that Swift encodes', (name) => {
  const json = readWatchFixture(`message-${name}`);

  expect(parseWatchMessage(json)).toEqual({ type: 'valid', message: JSON.parse(json) });
});

it('accepts signals without motion', () => {
  expect(parseChangedFixture('signals', { motion: [] }).type).toBe('valid');
});

it('accepts signals that hold a heart rate of 0', () => {
  const heartRate = [{ at: parseTime('02:00'), bpm: 0 }];

  expect(parseChangedFixture('signals', { heartRate }).type).toBe('valid');
});

it('accepts an additional field', () => {
  expect(parseChangedFixture('status', { isCharging: true }).type).toBe('valid');
});

it('ignores an unknown type', () => {
  expect(parseChangedFixture('status', { type: 'constructor' })).toEqual({ type: 'unsupported' });
});

it('ignores a newer version, whatever its fields are', () => {
  const parsed = parseChangedFixture('signals', { version: 2, heartRate: 'packed' });

  expect(parsed).toEqual({ type: 'unsupported' });
});

it.each([
  ['no version', 'status', { version: undefined }],
  ['no id', 'status', { id: undefined }],
  ['a time as text', 'status', { sentAt: '1799640000000' }],
  ['a battery above 100%', 'status', { batteryPercent: 101 }],
  ['an unknown command', 'start-night', { command: 'reboot' }],
  ['a missing nullable field', 'stop-alarm', { dismissedTargetAt: undefined }],
  ['a reading without a value', 'signals', { motion: [{ at: parseTime('02:00') }] }],
  ['a null reading', 'signals', { motion: [null] }],
  ['a future reading', 'signals', { heartRate: [{ at: parseTime('05:00'), bpm: 54 }] }],
])('rejects a message with %s', (_description, name, changes) => {
  expect(parseChangedFixture(name, changes)).toEqual({ type: 'malformed' });
});

it('rejects arbitrary text and JSON without throwing', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.json()), (text) => {
      expect(parseWatchMessage(text)).toEqual({ type: 'malformed' });
    }),
    { seed: 1 },
  );
});
