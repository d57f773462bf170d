import { findNextWindow } from './wake-window';
import { createAlarm } from '../../../dev/testing/alarm-fixtures';
import { parseTime, TEST_TIME_ZONE } from '../../../dev/testing/test-phone';

function findWindow(overrides, afterAt) {
  return findNextWindow(createAlarm(overrides), TEST_TIME_ZONE, afterAt);
}

it('opens the window windowMin before the target', () => {
  expect(findWindow({ windowMin: 20 }, parseTime('23:00'))).toEqual({
    startAt: parseTime('06:40'),
    targetAt: parseTime('07:00'),
  });
});

it('returns the next day once the target is reached', () => {
  expect(findWindow({}, parseTime('07:00')).targetAt).toBe(parseTime('07:00', 1));
});

it('has no window on a weekday that is not chosen', () => {
  expect(findWindow({ weekdays: [3] }, parseTime('23:00')).targetAt).toBe(parseTime('07:00', 2));
});

it('takes the weekday from the target when the window spans midnight', () => {
  const wakeWindow = findWindow({ targetTime: '00:10', weekdays: [1] }, parseTime('22:00'));

  expect(wakeWindow).toEqual({ startAt: parseTime('23:40'), targetAt: parseTime('00:10') });
});

it('has no window while the alarm is off', () => {
  expect(findWindow({ enabled: false }, parseTime('23:00'))).toBeNull();
});

it.each([
  ['07:00', '2027-03-14T04:00Z', '2027-03-14T11:00Z'],
  ['07:00', '2027-11-07T03:00Z', '2027-11-07T12:00Z'],
  ['02:30', '2027-03-14T04:00Z', '2027-03-14T07:30Z'],
  ['01:30', '2027-11-07T03:00Z', '2027-11-07T05:30Z'],
  ['01:30', '2027-11-07T05:30Z', '2027-11-08T06:30Z'],
])('resolves %s after %s to %s in New York', (targetTime, after, expected) => {
  expect(findWindow({ targetTime }, Date.parse(after)).targetAt).toBe(Date.parse(expected));
});
