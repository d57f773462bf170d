import { listDeviceAttributes } from './action-problems';
import type { ActionAttribute, Recipe, RecipeInput } from './recipe';
import type { DeviceCatalog, DeviceRole } from '../devices/device';
import { listMappedDevices } from '../devices/device-roles';

export type StarterKey = 'lightsOff' | 'cooling' | 'sunrise' | 'morningFan';

export interface StarterRecipe {
  key: StarterKey;
  /** What each action sets: percent, °C, or 0 for off. */
  value: number;
  recipe: RecipeInput;
}

interface StarterTemplate extends Pick<Recipe, 'name' | 'triggerStage' | 'transitionSec'> {
  key: StarterKey;
  role: DeviceRole;
  attribute: ActionAttribute;
  value: number;
}

const TEMPLATES: StarterTemplate[] = [
  {
    key: 'lightsOff',
    name: 'Drift off',
    triggerStage: 'asleep_onset',
    transitionSec: 120,
    role: 'light',
    attribute: 'power',
    value: 0,
  },
  {
    key: 'cooling',
    name: 'Cool depths',
    triggerStage: 'deep',
    transitionSec: 120,
    role: 'thermostat',
    attribute: 'targetTemp',
    value: 17.5,
  },
  {
    key: 'sunrise',
    name: 'Sunrise',
    triggerStage: 'wake_window',
    transitionSec: 480,
    role: 'light',
    attribute: 'brightness',
    value: 60,
  },
  {
    key: 'morningFan',
    name: 'Fresh morning',
    triggerStage: 'wake_window',
    transitionSec: 120,
    role: 'fan',
    attribute: 'fanSpeed',
    value: 50,
  },
];

/** Offers each starter that has a mapped device, unless a recipe already sets one on its trigger. */
export function listStarterRecipes(
  catalog: DeviceCatalog,
  recipes: readonly Recipe[],
): StarterRecipe[] {
  return TEMPLATES.flatMap(({ key, role, attribute, value, ...fields }) => {
    const deviceIds = listMappedDevices(catalog)
      .filter((device) => device.role === role && listDeviceAttributes(device).includes(attribute))
      .map((device) => device.id);
    const isCovered = recipes
      .filter((recipe) => recipe.triggerStage === fields.triggerStage)
      .some((recipe) => recipe.actions.some((action) => deviceIds.includes(action.deviceId)));
    if (deviceIds.length === 0 || isCovered) return [];
    const actions = deviceIds.map((deviceId) => ({ deviceId, attribute, value }));
    return [{ key, value, recipe: { ...fields, id: null, enabled: true, actions } }];
  });
}
