import Joi from 'joi';

import {
  ACTION_ATTRIBUTES,
  type ActionAttribute,
  MAX_NAME_LENGTH,
  MAX_TRANSITION_SEC,
  type RecipeInput,
  TRIGGER_STAGES,
} from './recipe';
import { TEMPERATURE_LIMITS_CELSIUS } from '../devices/plan-thermostat-ramp';
import type { TemperatureUnit } from '../settings/settings';
import { convertToDisplayUnit } from '../settings/temperature';

export type ValueAttribute = Exclude<ActionAttribute, 'power'>;

export const ATTRIBUTE_LABELS: Record<ActionAttribute, string> = {
  brightness: 'Brightness',
  fanSpeed: 'Speed',
  power: 'Power',
  targetTemp: 'Temperature',
};

const TRANSITION_MESSAGE = `Transition must be 0–${MAX_TRANSITION_SEC} seconds`;

// The pattern counts an emoji as one character, where `max` would count two.
export const nameSchema = Joi.string()
  .trim()
  .pattern(new RegExp(`^[^]{1,${MAX_NAME_LENGTH}}$`, 'u'))
  .messages({
    'string.empty': 'Give the recipe a name',
    'string.pattern.base': `Name must be 1–${MAX_NAME_LENGTH} characters`,
  });

export const transitionSecSchema = Joi.number()
  .integer()
  .min(0)
  .max(MAX_TRANSITION_SEC)
  .messages({ '*': TRANSITION_MESSAGE });

export const actionListSchema = Joi.array()
  .min(1)
  .messages({ 'array.min': 'Add at least one action' });

/** Validates a level, or a temperature in `tempUnit`. */
export function createValueSchema(
  attribute: ValueAttribute,
  tempUnit: TemperatureUnit,
): Joi.NumberSchema {
  const isTemperature = attribute === 'targetTemp';
  const convertLimit = (celsius: number): number =>
    Math.round(convertToDisplayUnit(celsius, tempUnit));
  const min = isTemperature ? convertLimit(TEMPERATURE_LIMITS_CELSIUS.min) : 0;
  const max = isTemperature ? convertLimit(TEMPERATURE_LIMITS_CELSIUS.max) : 100;
  const label = ATTRIBUTE_LABELS[attribute];
  const rangeText = `${min}–${max}${isTemperature ? ` °${tempUnit}` : ''}`;
  return Joi.number()
    .min(min)
    .max(max)
    .messages({
      'number.base': `${label} must be a number, ${rangeText}`,
      'number.integer': `${label} must be a whole number`,
      '*': `${label} must be ${rangeText}`,
    });
}

const actionSchema = Joi.object({
  deviceId: Joi.string(),
  attribute: Joi.valid(...ACTION_ATTRIBUTES),
  value: Joi.when('attribute', {
    switch: ACTION_ATTRIBUTES.map((attribute) => ({
      is: attribute,
      then: attribute === 'power' ? Joi.valid(0, 1) : createValueSchema(attribute, 'C'),
    })),
  }),
});

export const recipeSchema = Joi.object({
  name: nameSchema,
  triggerStage: Joi.valid(...TRIGGER_STAGES),
  transitionSec: transitionSecSchema,
  actions: actionListSchema.items(actionSchema.optional()),
}).prefs({ allowUnknown: true, presence: 'required' });

/** Throws a Joi `ValidationError`. */
export function assertValidRecipe(input: RecipeInput): void {
  const { error } = recipeSchema.validate(input);
  if (error) throw error;
}
