import { listDeviceAttributes } from './action-problems';
import {
  type ActionAttribute,
  type ActionInput,
  DEFAULT_TRANSITION_SEC,
  type RecipeInput,
} from './recipe';
import type { ValueAttribute } from './recipe-schema';
import type { Device } from '../devices/device';
import { findLevelControl } from '../devices/device-state';
import { roundToDecimals } from '../math/statistics';
import type { TemperatureUnit } from '../settings/settings';
import { convertToDisplayUnit } from '../settings/temperature';

const DEFAULT_VALUES: Record<ValueAttribute, number> = {
  brightness: 5,
  fanSpeed: 40,
  targetTemp: 18,
};

/** One row of the editor. A recipe has at most one row per device. */
export interface ActionDraft {
  deviceId: string;
  attribute: ActionAttribute;
  /** The value of a `power` row. */
  isOn: boolean;
  /** As typed, in the displayed unit. In a `power` row, the level to turn on at. */
  valueText: string;
}

export interface RecipeDraft extends Omit<RecipeInput, 'actions'> {
  actions: ActionDraft[];
}

export interface ValueFormat {
  tempUnit: TemperatureUnit;
  decimalSeparator: string;
}

export function createEmptyDraft(): RecipeDraft {
  return {
    id: null,
    name: '',
    triggerStage: 'deep',
    enabled: true,
    transitionSec: DEFAULT_TRANSITION_SEC,
    actions: [],
  };
}

/** Opens a saved or starter recipe. A power-on action and its level become one row. */
export function convertToDraft(recipe: RecipeInput, format: ValueFormat): RecipeDraft {
  const rows = new Map<string, ActionDraft>();
  for (const action of recipe.actions) {
    const { deviceId, attribute } = action;
    const row = rows.get(deviceId) ?? { deviceId, attribute, isOn: true, valueText: '' };
    rows.set(
      deviceId,
      attribute === 'power'
        ? { ...row, attribute, isOn: action.value === 1 }
        : { ...row, valueText: formatValueText(action, format) },
    );
  }
  const { id, name, triggerStage, enabled, transitionSec } = recipe;
  return { id, name, triggerStage, enabled, transitionSec, actions: [...rows.values()] };
}

/** A valid row for `device`, for "Add action" and for a change of device or attribute. */
export function createActionDraft(
  device: Device,
  format: ValueFormat,
  attribute: ActionAttribute = listDeviceAttributes(device)[0] ?? 'power',
): ActionDraft {
  const row = { deviceId: device.id, attribute, isOn: true, valueText: '' };
  const valueAttribute = getValueAttribute(row, device);
  if (!valueAttribute) return row;
  const defaultAction = { attribute: valueAttribute, value: DEFAULT_VALUES[valueAttribute] };
  return { ...row, valueText: formatValueText(defaultAction, format) };
}

/** What a row's text field sets, or `null` if it has none. Turning on always needs a level. */
export function getValueAttribute(row: ActionDraft, device: Device): ValueAttribute | null {
  if (row.attribute !== 'power') return row.attribute;
  return row.isOn ? (findLevelControl(device)?.characteristic ?? null) : null;
}

function formatValueText(
  { attribute, value }: Pick<ActionInput, 'attribute' | 'value'>,
  { tempUnit, decimalSeparator }: ValueFormat,
): string {
  const isTemperature = attribute === 'targetTemp';
  const displayedValue = isTemperature ? convertToDisplayUnit(value, tempUnit) : value;
  const decimalCount = isTemperature && tempUnit === 'C' ? 1 : 0;
  return String(roundToDecimals(displayedValue, decimalCount)).replace('.', decimalSeparator);
}
