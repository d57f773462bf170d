import { describeLockedOutcome, describeOpenOutcome } from './describe-outcomes';
import { createFormatter } from '../../../dev/testing/format-fixtures';
import { createReadinessInput } from '../../../dev/testing/readiness-fixtures';
import { parseTime } from '../../../dev/testing/test-phone';

const formatter = createFormatter();
const EMPTY_WINDOW = { startAt: parseTime('07:00'), targetAt: parseTime('07:00') };

describe('with the app open', () => {
  it.each([
    ['live recipes', {}, 'Your 4 recipes follow your sleep.'],
    ['an early ring', {}, 'The alarm wakes you in light sleep, by 7:00.'],
    [
      'an alarm that cannot ring early',
      { alarm: { wakeWindow: EMPTY_WINDOW } },
      'The alarm wakes you at 7:00.',
    ],
    [
      'a missing watch',
      { watch: { isPaired: false } },
      'recipes can’t follow your sleep. The alarm wakes you at 7:00.',
    ],
    ['an unconfirmed silent alarm', { alarm: { hapticOnly: true } }, 'Your iPhone rings at 7:02.'],
    ['a night away', { isAway: true }, 'your home is left alone'],
    ['locked recipes', { areRecipesUnlocked: false }, 'Recipes need Sleep Home Plus'],
    ['denied Home access', { homeStatus: 'denied' }, 'Without Home access'],
    ['no mapped device', { mappedDevices: [], recipeCount: 0 }, 'No devices are chosen'],
    ['no enabled recipe', { recipeCount: 0 }, 'No recipe is on'],
    ['missing health data', { hasHealthData: false }, 'No recipe runs until sleep data arrives.'],
  ])('describes %s', (_description, overrides, expectedText) => {
    expect(describeOpenOutcome(createReadinessInput(overrides), formatter)).toContain(expectedText);
  });
});

describe('with the phone locked', () => {
  it.each([
    ['no hub schedule', {}, 'Recipes stop'],
    ['a failing hub schedule', { hubStatus: 'failing' }, 'Recipes stop'],
    ['the hub schedule', { hubStatus: 'ready' }, 'Your home hub runs your recipes'],
    [
      'the hub schedule while away',
      { hubStatus: 'ready', isAway: true },
      'Nothing changes at home.',
    ],
    ['the system alarm', {}, 'Your iPhone rings at 7:00.'],
    [
      'a confirmed watch alarm',
      { alarm: { isWatchConfirmed: true } },
      'Your watch taps you awake in light sleep',
    ],
    ['the notification fallback', { alarm: { delivery: 'notification' } }, 'unless it’s muted'],
    ['an unscheduled alarm', { alarm: { delivery: 'failed' } }, 'The alarm may not ring.'],
  ])('describes %s', (_description, overrides, expectedText) => {
    expect(describeLockedOutcome(createReadinessInput(overrides), formatter)).toContain(
      expectedText,
    );
  });
});
