import { getAutomaticEndAt, selectLastNight } from './night-lifecycle';
import { createNight } from '../../../dev/testing/sleep-fixtures';
import { parseTime, TEST_TIME_ZONE } from '../../../dev/testing/test-phone';

it.each([
  ['2027-01-10T23:00-05:00', '2027-01-11T14:00-05:00'],
  ['2027-01-11T00:30-05:00', '2027-01-11T14:00-05:00'],
  ['2027-01-11T06:00-05:00', '2027-01-11T14:00-05:00'],
  ['2027-01-11T06:01-05:00', '2027-01-12T14:00-05:00'],
  ['2027-03-13T23:00-05:00', '2027-03-14T14:00-04:00'],
  ['2027-11-06T23:00-04:00', '2027-11-07T14:00-05:00'],
])('ends a night from %s automatically at %s', (start, expectedEnd) => {
  expect(getAutomaticEndAt(Date.parse(start), TEST_TIME_ZONE)).toBe(Date.parse(expectedEnd));
});

describe('selectLastNight', () => {
  const previousNight = createNight({}, -1);

  it.each([
    ['a nap', { state: 'nap' }],
    ['an accidental Start', { state: 'incomplete', endAt: parseTime('23:01') }],
    [
      'an incomplete night of the same wake date',
      { state: 'incomplete', wakeDate: previousNight.wakeDate },
    ],
  ])('skips %s', (_name, overrides) => {
    expect(selectLastNight([createNight(overrides), previousNight])).toBe(previousNight);
  });

  it.each(['processing', 'incomplete'])('selects a whole night that is %s', (state) => {
    const night = createNight({ state });

    expect(selectLastNight([night, previousNight])).toBe(night);
  });
});
