import { DEFAULT_RANGES } from '../../src/domain/devices/default-ranges';
import {
  type Characteristic,
  CHARACTERISTICS,
  type DeviceRanges,
  type DeviceState,
  type HomeService,
  type ServiceType,
  type ValueRange,
} from '../../src/domain/devices/device';

export const DEFAULT_HOME_ID = 'home';

export interface DeviceFields extends Omit<DeviceState, 'power'> {
  power?: boolean | number;
  reachable?: boolean;
  /** A write takes effect at once and is acknowledged after this long. */
  writeLatencyMs?: number;
}

/** The device has a level characteristic only if its value is given. */
export interface DeviceDefinition extends DeviceFields {
  id: string;
  serviceType: ServiceType;
  name?: string;
  room?: string;
  homeId?: string;
  /** Applies to every characteristic except `power`. */
  range?: Partial<ValueRange>;
  /** The app's own write is reported back after this long. `null` never reports it. */
  echoDelayMs?: number | null;
  /** Whether a level write also turns the device on. Defaults to true, the worst case. */
  turnsOnWithLevel?: boolean;
}

export interface FakeDevice extends HomeService {
  homeId: string;
  state: DeviceState;
  writeLatencyMs: number;
  echoDelayMs: number | null;
  turnsOnWithLevel: boolean;
}

export function createFakeDevice(definition: DeviceDefinition): FakeDevice {
  const { id, serviceType } = definition;
  const state = { ...getDefaultState(serviceType), ...convertToState(definition) };
  const ranges: DeviceRanges = {};
  for (const characteristic of CHARACTERISTICS.filter((name) => name in state)) {
    const overrides = characteristic === 'power' ? {} : definition.range;
    ranges[characteristic] = { ...DEFAULT_RANGES[characteristic], ...overrides };
  }
  return {
    id,
    serviceType,
    state,
    ranges,
    name: definition.name ?? id,
    room: definition.room ?? 'Bedroom',
    homeId: definition.homeId ?? DEFAULT_HOME_ID,
    reachable: definition.reachable ?? true,
    writeLatencyMs: definition.writeLatencyMs ?? 0,
    echoDelayMs: definition.echoDelayMs === undefined ? 0 : definition.echoDelayMs,
    turnsOnWithLevel: definition.turnsOnWithLevel ?? true,
  };
}

export function convertToState(fields: DeviceFields): DeviceState {
  const state: DeviceState = fields.mode ? { mode: fields.mode } : {};
  for (const characteristic of CHARACTERISTICS) {
    const value = fields[characteristic];
    if (value !== undefined) state[characteristic] = Number(value);
  }
  return state;
}

/** Returns what a write changes, side effects included, or `null` if the accessory rejects it. */
export function getWriteEffect(
  device: FakeDevice,
  characteristic: Characteristic,
  value: number,
): DeviceState | null {
  const range = device.ranges[characteristic];
  if (!range || !(value >= range.min && value <= range.max)) return null;
  if (characteristic !== 'brightness' && characteristic !== 'fanSpeed') {
    return { [characteristic]: value };
  }
  // Some lamps treat brightness 0 as full brightness.
  const level = characteristic === 'brightness' && value === 0 ? range.max : value;
  const turnsOn = device.turnsOnWithLevel && level > 0 && device.state.power === 0;
  return { [characteristic]: level, ...(turnsOn && { power: 1 }) };
}

function getDefaultState(serviceType: ServiceType): DeviceState {
  if (serviceType === 'thermostat') return { mode: 'heat', targetTemp: 21 };
  if (serviceType === 'heaterCooler') return { power: 1, mode: 'auto' };
  return { power: 0 };
}
