import type { Random } from './random';
import type { StoredNight } from './store-generated-nights';
import type { ActionLogEntry } from '../../src/domain/recipes/action-log';
import { listFiringTimes } from '../../src/domain/recipes/firing-times';
import type { TriggerStage } from '../../src/domain/recipes/recipe';
import { getNightInterval } from '../../src/domain/sleep/night';
import { MINUTE_MS } from '../../src/domain/time/duration';

export const DEVICE_FIELDS = {
  lamp: { deviceName: 'Bedside lamp', deviceRole: 'light', attribute: 'brightness' },
  thermostat: { deviceName: 'Thermostat', deviceRole: 'thermostat', attribute: 'targetTemp' },
  fan: { deviceName: 'Ceiling fan', deviceRole: 'fan', attribute: 'fanSpeed' },
} as const;

interface LoggedRecipe {
  name: string;
  trigger: TriggerStage;
  deviceId: keyof typeof DEVICE_FIELDS;
  value: number;
  rampMin: number;
}

const RECIPES: readonly LoggedRecipe[] = [
  { name: 'Drift off', trigger: 'asleep_onset', deviceId: 'lamp', value: 0, rampMin: 2 },
  { name: 'Cool depths', trigger: 'deep', deviceId: 'thermostat', value: 17.5, rampMin: 2 },
  { name: 'Deep breeze', trigger: 'deep', deviceId: 'fan', value: 40, rampMin: 2 },
  { name: 'Quiet dreams', trigger: 'rem', deviceId: 'fan', value: 15, rampMin: 2 },
  { name: 'Sunrise', trigger: 'wake_window', deviceId: 'lamp', value: 60, rampMin: 8 },
];

const UNREACHABLE_PROBABILITY = 0.02;

/** The device log that five typical recipes would have left in the sample home. */
export function generateActionLog(
  { night, segments }: Pick<StoredNight, 'night' | 'segments'>,
  random: Random,
): ActionLogEntry[] {
  const windowStartAt = getNightInterval(night).endAt - random.nextInteger(10, 28) * MINUTE_MS;
  const firings = RECIPES.flatMap((recipe) => {
    const { trigger: triggerStage, deviceId, value } = recipe;
    const actions = [{ deviceId, value, attribute: DEVICE_FIELDS[deviceId].attribute }];
    const firingTimes = listFiringTimes({ triggerStage, actions }, segments, windowStartAt);
    return firingTimes.map((at) => ({ ...recipe, at }));
  }).sort((first, second) => first.at - second.at);

  const values = { lamp: random.nextInteger(3, 8) * 10, thermostat: 21, fan: 0 };
  const unreachableRecipeNames = new Set<string>();
  return firings.map(({ name, deviceId, value, rampMin, at }, index): ActionLogEntry => {
    const entry = {
      ...DEVICE_FIELDS[deviceId],
      id: `${night.id}-${index}`,
      nightId: night.id,
      recipeId: name,
      recipeName: name,
      deviceId,
      at,
      endAt: at,
      startValue: null,
      endValue: null,
    };
    if (unreachableRecipeNames.has(name)) {
      return { ...entry, result: 'skipped', detail: 'unreachable_earlier' };
    }
    if (random.nextBoolean(UNREACHABLE_PROBABILITY)) {
      unreachableRecipeNames.add(name);
      return { ...entry, result: 'unreachable', detail: 'no_response' };
    }
    const change = { startValue: values[deviceId], endValue: value, result: 'ok' } as const;
    values[deviceId] = value;
    return change.startValue === value
      ? { ...entry, ...change, detail: 'already_set' }
      : { ...entry, ...change, detail: null, endAt: at + rampMin * MINUTE_MS };
  });
}
