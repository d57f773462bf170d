import type Joi from 'joi';
import { err, ok, Result } from 'neverthrow';

import { describeActionProblem, findActionProblem } from './action-problems';
import type { ActionInput, RecipeInput } from './recipe';
import {
  type ActionDraft,
  getValueAttribute,
  type RecipeDraft,
  type ValueFormat,
} from './recipe-draft';
import {
  actionListSchema,
  createValueSchema,
  nameSchema,
  transitionSecSchema,
  type ValueAttribute,
} from './recipe-schema';
import type { DeviceCatalog } from '../devices/device';
import { findDevice } from '../devices/device-roles';
import { convertToCelsius } from '../settings/temperature';

/** The number pad types these in Arabic and Persian regions. The low four bits are the digit. */
const EASTERN_ARABIC_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;

/** A message for the user beside each invalid field. */
export interface DraftErrors {
  name: string | null;
  transitionSec: string | null;
  actionList: string | null;
  /** In the order of the draft's rows. */
  actions: (string | null)[];
}

export function validateDraft(
  draft: RecipeDraft,
  catalog: DeviceCatalog,
  format: ValueFormat,
): Result<RecipeInput, DraftErrors> {
  const name = validateField(nameSchema, draft.name);
  const transitionSec = validateField(transitionSecSchema, draft.transitionSec);
  const actionList = validateField(actionListSchema, draft.actions);
  const rows = draft.actions.map((row, index) =>
    draft.actions.slice(0, index).some(({ deviceId }) => deviceId === row.deviceId)
      ? err('This device is already in the recipe')
      : validateRow(row, catalog, format),
  );
  return Result.combine([name, transitionSec, actionList])
    .andThen(() => Result.combine(rows))
    .map((actions) => ({ ...draft, name: draft.name.trim(), actions: actions.flat() }))
    .mapErr(() => ({
      name: getMessage(name),
      transitionSec: getMessage(transitionSec),
      actionList: getMessage(actionList),
      actions: rows.map(getMessage),
    }));
}

export function validateRow(
  row: ActionDraft,
  catalog: DeviceCatalog,
  format: ValueFormat,
): Result<ActionInput[], string> {
  const { deviceId } = row;
  const device = findDevice(catalog, deviceId);
  const problem = findActionProblem(row, catalog);
  if (problem || !device) return err(describeActionProblem(problem ?? 'device_deleted', device));

  const powerActions: ActionInput[] =
    row.attribute === 'power' ? [{ deviceId, attribute: 'power', value: Number(row.isOn) }] : [];
  const attribute = getValueAttribute(row, device);
  if (!attribute) return ok(powerActions);

  const isFahrenheit = attribute === 'targetTemp' && format.tempUnit === 'F';
  return parseValue(row.valueText, attribute, format).map((value) => [
    ...powerActions,
    isFahrenheit
      ? { deviceId, attribute, value: convertToCelsius(value, 'F'), unit: 'fahrenheit' }
      : { deviceId, attribute, value },
  ]);
}

/** Accepts the displayed unit as a suffix, and a period as well as the locale's separator. */
function parseValue(
  text: string,
  attribute: ValueAttribute,
  { tempUnit, decimalSeparator }: ValueFormat,
): Result<number, string> {
  const isTemperature = attribute === 'targetTemp';
  const numberText = text
    .normalize('NFKC')
    .trim()
    .replace(isTemperature ? new RegExp(`°?\\s?${tempUnit}?$`, 'i') : /%$/, '')
    .replace(EASTERN_ARABIC_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(decimalSeparator, '.');
  const schema = createValueSchema(attribute, tempUnit);
  return validateField(
    isTemperature && tempUnit === 'C' ? schema.precision(1) : schema.integer(),
    numberText,
  );
}

function validateField<T>(schema: Joi.AnySchema<T>, input: unknown): Result<T, string> {
  const result = schema.validate(input);
  return result.error ? err(result.error.message) : ok(result.value);
}

function getMessage(result: Result<unknown, string>): string | null {
  return result.isErr() ? result.error : null;
}
