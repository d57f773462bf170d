import { describeLastNight } from './last-night-text';
import { createFormatter } from '../../../dev/testing/format-fixtures';
import { createNight } from '../../../dev/testing/sleep-fixtures';
import { parseTime } from '../../../dev/testing/test-phone';

const formatter = createFormatter();

it.each([
  ['7h 24m asleep', { asleepMin: 444 }],
  ['Waiting for your watch', { state: 'processing', asleepMin: 0 }],
  ['No sleep recorded', { state: 'incomplete', asleepMin: 0 }],
])('describes a night as "%s"', (expectedValue, overrides) => {
  expect(describeLastNight(createNight(overrides), parseTime('09:00'), formatter).value).toBe(
    expectedValue,
  );
});

it('keeps the label "Last night" past the next midnight', () => {
  expect(describeLastNight(createNight(), parseTime('00:30', 1), formatter).label).toBe(
    'Last night',
  );
});

it('labels an older night with its wake date', () => {
  expect(describeLastNight(createNight(), parseTime('07:00', 1), formatter).label).toBe(
    'Mon, Jan 11',
  );
});
