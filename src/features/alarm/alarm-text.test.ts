import {
  describeAlarm,
  describeTarget,
  describeWatchStatus,
  describeWeekdays,
  listOrderedWeekdays,
} from './alarm-text';
import { createAlarm } from '../../../dev/testing/alarm-fixtures';
import { parseTime, TEST_TIME_ZONE } from '../../../dev/testing/test-phone';
import { Formatter } from '../../domain/format/formatter';

const formatter = new Formatter({
  locale: { languageTag: 'en-US', uses24HourClock: false, firstWeekday: 7 },
  timeZone: TEST_TIME_ZONE,
});

it('orders the weekdays from the first one of the locale', () => {
  expect(listOrderedWeekdays(6)).toEqual([6, 7, 1, 2, 3, 4, 5]);
});

it.each([
  [[5, 4, 3, 2, 1], 'Weekdays'],
  [[1, 3, 7], 'Sun, Mon, Wed'],
])('describes the weekdays %j as %s', (weekdays, expected) => {
  expect(describeWeekdays(weekdays, formatter)).toBe(expected);
});

it.each([
  ['07:00', '6:30 and 7:00 AM.'],
  ['00:10', '11:40 PM and 12:10 AM.'],
])('describes the window of %s', (targetTime, expected) => {
  expect(describeAlarm(createAlarm({ targetTime }), formatter)).toMatch(expected);
});

it.each([
  ['01:00', 0, 'today at 7:00\u00a0AM'],
  ['23:00', 0, 'tomorrow at 7:00\u00a0AM'],
  ['23:00', 7, 'Monday, Jan 18 at 7:00\u00a0AM'],
])('at %s, describes the target with day offset %i', (time, dayOffset, expected) => {
  expect(describeTarget(parseTime('07:00', dayOffset), parseTime(time), formatter)).toBe(expected);
});

it.each([
  [{}, 'Set on your watch · 82% battery'],
  [{ isSaved: false }, 'Save, then open the watch app'],
  [{ isConfirmed: false }, 'Open the watch app to set it'],
  [{ connection: { isPaired: false } }, 'No Apple Watch is paired'],
])('describes the watch status %j', (overrides, expected) => {
  const connection = { isPaired: true, isAppInstalled: true };
  const status = { connection, batteryPercent: 82, isSaved: true, isConfirmed: true };

  expect(describeWatchStatus({ ...status, ...overrides })).toBe(expected);
});
