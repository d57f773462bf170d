import type { Timestamp } from '../time/timestamp';

export const TRIGGER_STAGES = [
  'asleep_onset',
  'core',
  'deep',
  'rem',
  'awake',
  'wake_window',
] as const;
export type TriggerStage = (typeof TRIGGER_STAGES)[number];

export const ACTION_ATTRIBUTES = ['brightness', 'power', 'targetTemp', 'fanSpeed'] as const;
export type ActionAttribute = (typeof ACTION_ATTRIBUTES)[number];

export type ActionUnit = 'percent' | 'celsius' | 'fahrenheit' | 'bool';

export interface RecipeAction {
  id: string;
  deviceId: string;
  attribute: ActionAttribute;
  /** Percent, °C, or 0 or 1 for `power`. A temperature is in °C whatever `unit` is. */
  value: number;
  /** The unit in which the user entered `value`. */
  unit: ActionUnit;
}

export interface Recipe {
  id: string;
  name: string;
  triggerStage: TriggerStage;
  enabled: boolean;
  transitionSec: number;
  actions: RecipeAction[];
  createdAt: Timestamp;
  updatedAt: Timestamp;
}

export const MAX_NAME_LENGTH = 40;
export const MAX_TRANSITION_SEC = 900;
export const DEFAULT_TRANSITION_SEC = 120;

/** `unit` defaults to the attribute's own: percent, °C or bool. */
export type ActionInput = Omit<RecipeAction, 'id' | 'unit'> & { unit?: ActionUnit };

/** A recipe to save or to try. `id` is `null` for a new one. */
export interface RecipeInput extends Pick<
  Recipe,
  'name' | 'triggerStage' | 'enabled' | 'transitionSec'
> {
  id: string | null;
  actions: ActionInput[];
}

const DEFAULT_UNITS: Record<ActionAttribute, ActionUnit> = {
  brightness: 'percent',
  fanSpeed: 'percent',
  power: 'bool',
  targetTemp: 'celsius',
};

export function buildRecipe(
  input: RecipeInput,
  updatedAt: Timestamp,
  createId: () => string,
): Recipe {
  const { triggerStage, enabled, transitionSec } = input;
  return {
    id: input.id ?? createId(),
    name: input.name.trim(),
    triggerStage,
    enabled,
    transitionSec,
    actions: input.actions.map(
      ({ deviceId, attribute, value, unit = DEFAULT_UNITS[attribute] }) => ({
        id: createId(),
        deviceId,
        attribute,
        value,
        unit,
      }),
    ),
    createdAt: updatedAt,
    updatedAt,
  };
}

/** Power off and a level of 0% mean the same. No valid temperature is 0. */
export function isOffAction({ value }: Pick<RecipeAction, 'value'>): boolean {
  return value === 0;
}
