import Joi from 'joi';

import { type Scenario, SIMPLE_EVENT_TYPES } from './scenario';
import { alarmSchema } from '../../src/domain/alarm/alarm';
import { CHARACTERISTICS, SERVICE_TYPES, THERMOSTAT_MODES } from '../../src/domain/devices/device';
import { DEFAULT_TRANSITION_SEC } from '../../src/domain/recipes/recipe';
import { recipeSchema } from '../../src/domain/recipes/recipe-schema';
import { DEFAULT_GOAL_MIN, goalMinSchema } from '../../src/domain/settings/settings';
import { SLEEP_STAGES } from '../../src/domain/sleep/stages';
import { addDays } from '../../src/domain/time/local-time';
import { createTimeZone } from '../fakes/time-zone';

const ISO_TIME_PATTERN = /^(\d{4}-\d\d-\d\d)[T ]\d\d:\d\d(:\d\d(\.\d+)?)? ?(Z|[+-]\d\d:?\d\d)$/i;
const DEFAULT_DELIVERY_INTERVAL_SEC = 30;

const timeSchema = Joi.string()
  .trim()
  .custom((text: string, helpers) => {
    const date = ISO_TIME_PATTERN.exec(text)?.[1];
    const at = Date.parse(text);
    // `Date.parse` would roll February 30 over into March.
    if (date && !Number.isNaN(at) && addDays(date, 0) === date) return at;
    return helpers.message({
      custom: 'must be an ISO 8601 time with an offset, such as 2027-01-10T22:00:00-05:00',
    });
  });

const requiredTime = timeSchema.required();
const requiredNumber = Joi.number().required();

function createListSchema(item: Joi.SchemaLike): Joi.ArraySchema {
  return Joi.array().items(item).empty(null).default([]);
}

const deviceFields = {
  ...Object.fromEntries(CHARACTERISTICS.map((name) => [name, Joi.number()])),
  power: Joi.boolean().truthy(1).falsy(0),
  mode: Joi.valid(...THERMOSTAT_MODES),
  reachable: Joi.boolean(),
  writeLatencyMs: Joi.number().min(0),
};

const deviceSchema = Joi.object({
  ...deviceFields,
  id: Joi.string().required(),
  name: Joi.string(),
  serviceType: Joi.valid(...SERVICE_TYPES).required(),
  range: {
    min: Joi.number(),
    max: Joi.number().when('min', { is: Joi.exist(), then: Joi.number().greater(Joi.ref('min')) }),
    step: Joi.number().positive(),
  },
});

export const sleepSampleSchema = Joi.object({
  stage: Joi.valid('inBed', 'asleepUnspecified', ...SLEEP_STAGES).required(),
  start: requiredTime,
  end: requiredTime,
  source: Joi.string().default('watch'),
  createdAt: timeSchema,
});

const healthSchema = Joi.object({
  sleepSamples: createListSchema(sleepSampleSchema),
  heartRate: createListSchema({ at: requiredTime, bpm: requiredNumber, createdAt: timeSchema }),
  hrv: createListSchema({ at: requiredTime, sdnnMs: requiredNumber, createdAt: timeSchema }),
  wristTemperature: createListSchema({
    start: requiredTime,
    end: requiredTime,
    celsius: requiredNumber,
    createdAt: timeSchema,
  }),
});

const watchSchema = Joi.object({
  deliveryIntervalSec: Joi.number().min(1).default(DEFAULT_DELIVERY_INTERVAL_SEC),
  heartRate: createListSchema({ at: requiredTime, bpm: requiredNumber }),
  motion: createListSchema({ at: requiredTime, motionPeakG: requiredNumber }),
});

const onlyForChangeDevice = {
  is: 'changeDevice',
  then: Joi.required(),
  otherwise: Joi.forbidden(),
};

const eventSchema = Joi.object({
  at: requiredTime,
  type: Joi.valid(...SIMPLE_EVENT_TYPES, 'changeDevice').required(),
  deviceId: Joi.string().when('type', onlyForChangeDevice),
  changes: Joi.object(deviceFields).when('type', onlyForChangeDevice),
});

export const scenarioSchema = Joi.object<Scenario>({
  timeZone: Joi.string()
    .required()
    .custom((id: string) => createTimeZone(id).id)
    .messages({ 'any.custom': 'must be an IANA time zone, such as America/New_York' }),
  startAt: requiredTime,
  endAt: requiredTime,
  goalMin: goalMinSchema.default(DEFAULT_GOAL_MIN),
  entitlementExpiresAt: timeSchema.empty(null),
  hubScheduleEnabled: Joi.boolean().default(false),
  devices: createListSchema(deviceSchema).unique('id'),
  recipes: createListSchema(
    recipeSchema
      .fork('transitionSec', (schema) => schema.optional().default(DEFAULT_TRANSITION_SEC))
      .optional(),
  ),
  alarm: alarmSchema
    .fork(['windowMin', 'hapticOnly', 'weekdays', 'enabled'], (schema) => schema.optional())
    .optional()
    .empty(null),
  health: healthSchema.empty(null).default(),
  watch: watchSchema.empty(null),
  events: createListSchema(eventSchema),
});
