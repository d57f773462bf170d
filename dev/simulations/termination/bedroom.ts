import type { RecipeInput } from '../../../src/domain/recipes/recipe';
import type { DeviceDefinition } from '../../fakes/fake-home-device';

export const INITIAL_TEMPERATURE = 21;

export const DEVICES: DeviceDefinition[] = [
  { id: 'lamp', serviceType: 'lightbulb', power: true, brightness: 30 },
  { id: 'thermostat', serviceType: 'thermostat', mode: 'heat', targetTemp: INITIAL_TEMPERATURE },
  { id: 'fan', serviceType: 'fan', power: false, fanSpeed: 50 },
];

const COMMON_FIELDS = { id: null, enabled: true, transitionSec: 300 };

export const RECIPES: RecipeInput[] = [
  {
    ...COMMON_FIELDS,
    name: 'Drift off',
    triggerStage: 'asleep_onset',
    actions: [
      { deviceId: 'lamp', attribute: 'power', value: 0 },
      { deviceId: 'thermostat', attribute: 'targetTemp', value: 18 },
    ],
  },
  {
    ...COMMON_FIELDS,
    name: 'Deep breeze',
    triggerStage: 'deep',
    actions: [{ deviceId: 'fan', attribute: 'fanSpeed', value: 40 }],
  },
  {
    ...COMMON_FIELDS,
    name: 'Still air',
    triggerStage: 'rem',
    actions: [{ deviceId: 'fan', attribute: 'fanSpeed', value: 15 }],
  },
  {
    ...COMMON_FIELDS,
    name: 'Sunrise',
    triggerStage: 'wake_window',
    actions: [{ deviceId: 'lamp', attribute: 'brightness', value: 60 }],
  },
];
