import {
  type AlarmReadiness,
  findRecipeBlocker,
  type ReadinessInput,
  type RecipeBlocker,
} from './readiness';
import { getBackupDelayMs } from '../alarm/alarm';
import type { Formatter } from '../format/formatter';

const BLOCKER_SENTENCES: Record<RecipeBlocker, string> = {
  away: 'You’re away, so your home is left alone.',
  locked: 'Recipes need Sleep Home Plus, so your room stays as it is.',
  home_denied: 'Without Home access, your room stays as it is.',
  no_devices: 'No devices are chosen, so your room stays as it is.',
  no_recipes: 'No recipe is on, so your room stays as it is.',
  no_health_data: 'No recipe runs until sleep data arrives.',
};

/** What happens in the night while the app stays in the foreground. */
export function describeOpenOutcome(input: ReadinessInput, formatter: Formatter): string {
  const { alarm, watch } = input;
  const recipeSentence = describeLiveRecipes(input);
  if (!alarm) return recipeSentence;
  if (alarm.hapticOnly) return `${recipeSentence} ${describeAlarmWithoutApp(alarm, formatter)}`;
  const timing = describeTiming(alarm, watch.isPaired, formatter);
  return `${recipeSentence} The alarm wakes you ${timing}.`;
}

/** What happens in the night once the phone is locked or shows another app. */
export function describeLockedOutcome(input: ReadinessInput, formatter: Formatter): string {
  const recipeSentence = describeHubRecipes(input);
  if (!input.alarm) return recipeSentence;
  return `${recipeSentence} ${describeAlarmWithoutApp(input.alarm, formatter)}`;
}

function describeLiveRecipes(input: ReadinessInput): string {
  const blocker = findRecipeBlocker(input);
  if (blocker) return BLOCKER_SENTENCES[blocker];
  if (!input.watch.isPaired) return 'Without a watch, recipes can’t follow your sleep.';
  return input.recipeCount === 1
    ? 'Your recipe follows your sleep.'
    : `Your ${input.recipeCount} recipes follow your sleep.`;
}

function describeHubRecipes(input: ReadinessInput): string {
  if (findRecipeBlocker(input)) return 'Nothing changes at home.';
  return input.hubStatus === 'ready'
    ? 'Your home hub runs your recipes once, at your usual times instead of by stage.'
    : 'Recipes stop, because iOS lets only the open app control your home.';
}

/** Only a watch that has confirmed the alarm can ring it without the phone's app. */
function describeAlarmWithoutApp(alarm: AlarmReadiness, formatter: Formatter): string {
  if (alarm.isWatchConfirmed) {
    return `Your watch taps you awake ${describeTiming(alarm, true, formatter)}.`;
  }
  const time = formatter.formatShortTime(alarm.wakeWindow.targetAt + getBackupDelayMs(alarm));
  if (alarm.delivery === 'failed') return 'The alarm may not ring.';
  if (alarm.delivery === 'notification') return `Your iPhone rings at ${time}, unless it’s muted.`;
  return `Your iPhone rings at ${time}.`;
}

function describeTiming(
  { wakeWindow: { startAt, targetAt } }: AlarmReadiness,
  hasSleepSignals: boolean,
  formatter: Formatter,
): string {
  const time = formatter.formatShortTime(targetAt);
  return hasSleepSignals && startAt < targetAt ? `in light sleep, by ${time}` : `at ${time}`;
}
