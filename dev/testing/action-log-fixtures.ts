import { parseTime } from './test-phone';
import type { ActionLogEntry } from '../../src/domain/recipes/action-log';
import { MINUTE_MS } from '../../src/domain/time/duration';
import { DEVICE_FIELDS } from '../generators/generate-action-log';

/** A successful 2 min ramp in the test night. `time` is that of `parseTime`. */
export function createActionLogEntry(
  deviceId: keyof typeof DEVICE_FIELDS,
  time: string,
  overrides: Partial<ActionLogEntry> = {},
): ActionLogEntry {
  const at = parseTime(time);
  return {
    id: `${deviceId}-${time}`,
    nightId: 'night-2027-01-11',
    recipeId: 'recipe',
    recipeName: 'Drift off',
    deviceId,
    ...DEVICE_FIELDS[deviceId],
    startValue: null,
    endValue: null,
    at,
    endAt: at + 2 * MINUTE_MS,
    result: 'ok',
    detail: null,
    ...overrides,
  };
}
