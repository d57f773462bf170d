import type Joi from 'joi';
import { err, ok, Result } from 'neverthrow';

import type { Scenario } from './scenario';
import { scenarioSchema } from './scenario-schema';
import { DAY_MS } from '../../src/domain/time/duration';

const MAX_DURATION_DAYS = 3660;

export const parseJson = Result.fromThrowable(
  (text: string): unknown => JSON.parse(text),
  (error) => `Not valid JSON: ${(error as SyntaxError).message}`,
);

/** The error names the invalid field, such as `recipes[0].actions[1].value`. */
export function parseScenario(text: string): Result<Scenario, string> {
  return parseJson(text)
    .andThen((json) => validateFields(scenarioSchema, json))
    .andThen(validateDuration)
    .andThen(validateEventTimes)
    .andThen(validateDeviceIds);
}

/** The error begins with the path of the invalid field. */
export function validateFields<T>(schema: Joi.AnySchema<T>, json: unknown): Result<T, string> {
  const result = schema.validate(json, { errors: { label: false } });
  if (!result.error) return ok(result.value);
  const field = (result.error.details[0]?.path ?? [])
    .map((key) => (typeof key === 'number' ? `[${key}]` : `.${key}`))
    .join('')
    .replace(/^\./, '');
  return err(`${field || 'scenario'}: ${result.error.message}`);
}

function validateDuration(scenario: Scenario): Result<Scenario, string> {
  const durationMs = scenario.endAt - scenario.startAt;
  if (durationMs < 0) return err('endAt: must not be before startAt');
  if (durationMs > MAX_DURATION_DAYS * DAY_MS) {
    return err(`endAt: must be at most ${MAX_DURATION_DAYS} days after startAt`);
  }
  return ok(scenario);
}

function validateEventTimes(scenario: Scenario): Result<Scenario, string> {
  const index = scenario.events.findIndex(({ at }) => at < scenario.startAt);
  return index === -1 ? ok(scenario) : err(`events[${index}].at: must not be before startAt`);
}

function validateDeviceIds(scenario: Scenario): Result<Scenario, string> {
  const references = [
    ...scenario.recipes.flatMap(({ actions }, recipeIndex) =>
      actions.map(({ deviceId }, index) => ({
        field: `recipes[${recipeIndex}].actions[${index}]`,
        deviceId,
      })),
    ),
    ...scenario.events.flatMap((event, index) =>
      event.type === 'changeDevice' ? { field: `events[${index}]`, deviceId: event.deviceId } : [],
    ),
  ];
  const invalid = references.find(
    ({ deviceId }) => !scenario.devices.some(({ id }) => id === deviceId),
  );
  return invalid
    ? err(`${invalid.field}.deviceId: "${invalid.deviceId}" is not in devices`)
    : ok(scenario);
}
