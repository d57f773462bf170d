import { describeNightRow } from './describe-night-row';
import { createFormatter } from '../../../dev/testing/format-fixtures';
import { createNight } from '../../../dev/testing/sleep-fixtures';

describe('describeNightRow', () => {
  it.each([
    ['8 hours asleep, score 99', {}],
    ['40 minutes asleep, Nap', { state: 'nap', asleepMin: 40, score: null }],
    ['40 minutes asleep, Incomplete', { state: 'incomplete', asleepMin: 40, score: null }],
    [
      '8 hours 20 minutes in bed, Waiting for your watch',
      { state: 'processing', asleepMin: 0, score: null },
    ],
  ])('speaks "%s"', (expectedText, fields) => {
    const { spokenLabel } = describeNightRow(createNight(fields), createFormatter());

    expect(spokenLabel).toBe(`Monday, January 11, ${expectedText}`);
  });
});
