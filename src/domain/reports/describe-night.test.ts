import { describeNight } from './describe-night';
import { createNight, createSleepSample } from '../../../dev/testing/sleep-fixtures';

it('leads with the duration of a short night, however well it scored', () => {
  const night = createNight({ asleepMin: 240, deepMin: 60, remMin: 53, coreMin: 127, score: 78 });

  expect(describeNight(night, [])).toBe('A very short night, 4 hours under your goal.');
});

it('names early deep sleep', () => {
  const night = createNight({ asleepMin: 444, deepMin: 76, remMin: 102, coreMin: 266 });

  const sentence = describeNight(night, [createSleepSample('deep', '23:30', '00:30')]);

  expect(sentence).toBe('A settled night with early deep sleep, 36 minutes under your goal.');
});

it('says nothing about a low share of deep sleep', () => {
  expect(describeNight(createNight({ deepMin: 40, coreMin: 334 }), [])).toBe(
    'A settled night, right on your goal.',
  );
});

it('calls a long night with low efficiency restless', () => {
  expect(describeNight(createNight({ goalMin: 450, efficiency: 80 }), [])).toBe(
    'A restless night, 30 minutes over your goal.',
  );
});

it.each([
  ['processing', 0, 'Waiting for your watch.'],
  ['incomplete', 0, 'No sleep was recorded'],
  ['incomplete', 45, 'Only 45 minutes of sleep'],
  ['nap', 70, 'A nap of 1 hour 10 minutes.'],
])('explains the state %s with %i min asleep', (state, asleepMin, expectedText) => {
  expect(describeNight(createNight({ state, asleepMin }), [])).toContain(expectedText);
});
