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
