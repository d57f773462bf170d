import type { Device, DeviceCatalog, DeviceRole } from './device';
import { listMappedDevices } from './device-roles';
import { formatList } from '../format/text-format';

const MAX_NAMED_DEVICE_COUNT = 2;

const PLURAL_NOUNS: Record<DeviceRole, string> = {
  light: 'lights',
  thermostat: 'thermostats',
  fan: 'fans',
  ignore: 'devices',
};

/** Excludes acronyms, digits and possessives, whose case must be kept. */
const PLAIN_WORDS_PATTERN = /^[A-Za-z][a-z]*( [A-Za-z][a-z]+)*$/;
const COMMON_NOUN_PATTERN = /\b(lamps?|lights?|fan|purifier|thermostat|heater|plug|outlet)$/i;

export interface DeviceNoun {
  article: 'the' | null;
  text: string;
}

/** The role to show for a device in a recipe, even after the user has unmapped it. */
export function getDisplayRole({ role, suggestedRole }: Device): DeviceRole {
  return role === 'ignore' ? suggestedRole : role;
}

/** The shortest unambiguous noun for `devices`, which all have the display role `role`. */
export function getDeviceNoun(
  devices: readonly Device[],
  role: DeviceRole,
  catalog: DeviceCatalog,
): DeviceNoun {
  const mappedDevices = listMappedDevices(catalog).filter((device) => device.role === role);
  const coversRole =
    devices.length === mappedDevices.length &&
    devices.every((device) => mappedDevices.includes(device));
  const names = devices.map((device) => device.name);

  if (coversRole) return { article: 'the', text: getRoleNoun(role, names) };
  if (devices.length > MAX_NAMED_DEVICE_COUNT) {
    return { article: null, text: `${devices.length} ${PLURAL_NOUNS[role]}` };
  }
  return names.every(isCommonNoun)
    ? { article: 'the', text: formatList(names).toLowerCase() }
    : { article: null, text: formatList(names) };
}

function getRoleNoun(role: DeviceRole, names: readonly string[]): string {
  if (names.length > 1) return PLURAL_NOUNS[role];
  if (role === 'thermostat') return 'room';
  return role === 'light' && names.some((name) => /lamp/i.test(name)) ? 'lamp' : role;
}

/** True for "Floor lamp", false for "Hue Go" and "Anna’s lamp". */
function isCommonNoun(name: string): boolean {
  return PLAIN_WORDS_PATTERN.test(name) && COMMON_NOUN_PATTERN.test(name);
}
