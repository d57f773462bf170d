import { randomUUID } from 'node:crypto';

import type {
  Device,
  DeviceCatalog,
  DeviceRole,
  DeviceState,
} from '../../src/domain/devices/device';
import { mergeDevices } from '../../src/domain/devices/device-roles';
import {
  type ActionAttribute,
  buildRecipe,
  DEFAULT_TRANSITION_SEC,
  type Recipe,
  type TriggerStage,
} from '../../src/domain/recipes/recipe';
import {
  createFakeDevice,
  DEFAULT_HOME_ID,
  type DeviceDefinition,
} from '../fakes/fake-home-device';

/** Without `role`, the device is mapped to its suggested one. */
export type MappedDeviceDefinition = DeviceDefinition & { role?: DeviceRole };

export const LAMP: DeviceDefinition = {
  id: 'lamp',
  name: 'Bedside lamp',
  serviceType: 'lightbulb',
  power: true,
  brightness: 100,
};
export const THERMOSTAT: DeviceDefinition = {
  id: 'thermostat',
  name: 'Thermostat',
  serviceType: 'thermostat',
  mode: 'cool',
  targetTemp: 22,
};
export const AUTO_THERMOSTAT: DeviceDefinition = {
  ...THERMOSTAT,
  mode: 'auto',
  heatingThreshold: 20,
  coolingThreshold: 24,
};
export const FAN: DeviceDefinition = {
  id: 'fan',
  name: 'Ceiling fan',
  serviceType: 'fan',
  power: true,
  fanSpeed: 50,
};
export const THREE_SPEED_FAN: DeviceDefinition = {
  ...FAN,
  fanSpeed: 3,
  range: { min: 0, max: 3, step: 1 },
};
export const OUTLET: DeviceDefinition = {
  id: 'outlet',
  name: 'Smart plug',
  serviceType: 'outlet',
  power: true,
};

/** The device as the app knows it, with its state. */
export function createDevice(definition: MappedDeviceDefinition): Device & { state: DeviceState } {
  const service = createFakeDevice(definition);
  const home = { id: service.homeId, name: 'Home', hasHub: true, isAdministrator: true };
  const [device] = mergeDevices([], [{ ...home, services: [service] }]);
  if (!device) throw new Error('mergeDevices returned no device.');
  return { ...device, role: definition.role ?? device.suggestedRole, state: service.state };
}

export function createCatalog(
  definitions: readonly MappedDeviceDefinition[] = [LAMP, THERMOSTAT, FAN],
): DeviceCatalog {
  return { homeId: DEFAULT_HOME_ID, knownDevices: definitions.map(createDevice) };
}

/** `actions` maps `deviceId.attribute` to a value, such as `{ 'lamp.brightness': 5 }`. */
export function createRecipe(
  triggerStage: TriggerStage,
  actions: Record<`${string}.${ActionAttribute}`, number>,
  overrides: Partial<Recipe> = {},
): Recipe {
  const input = {
    id: null,
    name: triggerStage,
    triggerStage,
    enabled: true,
    transitionSec: DEFAULT_TRANSITION_SEC,
    actions: Object.entries<number>(actions).map(([target, value]) => {
      const [deviceId, attribute] = target.split('.') as [string, ActionAttribute];
      return { deviceId, attribute, value };
    }),
  };
  return { ...buildRecipe(input, 0, randomUUID), ...overrides };
}
