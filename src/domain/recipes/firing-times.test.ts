import { listFiringTimes } from './firing-times';
import { createRecipe } from '../../../dev/testing/home-fixtures';
import { createSleepSample } from '../../../dev/testing/sleep-fixtures';
import { parseTime } from '../../../dev/testing/test-phone';

const SEGMENTS = [
  createSleepSample('awake', '22:30', '23:00'),
  createSleepSample('core', '23:00', '23:20'),
  createSleepSample('deep', '23:20', '23:25'),
  createSleepSample('awake', '23:25', '23:27'),
  createSleepSample('deep', '23:27', '01:00'),
  createSleepSample('awake', '01:00', '01:10'),
  createSleepSample('deep', '01:10', '02:00'),
];

describe('listFiringTimes', () => {
  it.each([
    ['asleep_onset', ['23:05']],
    ['deep', ['23:20', '01:10']],
    ['awake', ['01:05']],
    ['rem', []],
    ['wake_window', ['06:30']],
  ])("applies the night's holds and cooldown to a %s recipe", (trigger, expectedTimes) => {
    const recipe = createRecipe(trigger, { 'fan.fanSpeed': 40 });

    expect(listFiringTimes(recipe, SEGMENTS, parseTime('06:30'))).toEqual(
      expectedTimes.map((time) => parseTime(time)),
    );
  });

  it('does not fire a wake window recipe without an alarm', () => {
    expect(
      listFiringTimes(createRecipe('wake_window', { 'fan.fanSpeed': 40 }), SEGMENTS, null),
    ).toEqual([]);
  });
});
