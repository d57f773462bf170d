export const SERVICE_TYPES = [
  'lightbulb',
  'fan',
  'airPurifier',
  'thermostat',
  'heaterCooler',
  'outlet',
  'switch',
] as const;
export type ServiceType = (typeof SERVICE_TYPES)[number];

export const CHARACTERISTICS = [
  'power',
  'brightness',
  'fanSpeed',
  'targetTemp',
  'heatingThreshold',
  'coolingThreshold',
] as const;

/** A writable value of a HomeKit service. `power` is 0 or 1; temperatures are in °C. */
export type Characteristic = (typeof CHARACTERISTICS)[number];

export const THERMOSTAT_MODES = ['off', 'heat', 'cool', 'auto'] as const;
export type ThermostatMode = (typeof THERMOSTAT_MODES)[number];

export interface ValueRange {
  min: number;
  max: number;
  step: number;
}

/** The keys are the characteristics that the device has. */
export type DeviceRanges = Partial<Record<Characteristic, ValueRange>>;

/** Current values in the device's own units: a three-speed fan reports `fanSpeed` 0 to 3. */
export interface DeviceState extends Partial<Record<Characteristic, number>> {
  mode?: ThermostatMode;
}

export interface CharacteristicWrite {
  deviceId: string;
  characteristic: Characteristic;
  value: number;
}

/** One HomeKit service. An accessory can hold several, such as a fan with a light. */
export interface HomeService {
  id: string;
  name: string;
  room: string;
  serviceType: ServiceType;
  reachable: boolean;
  ranges: DeviceRanges;
}

export interface HomeSummary {
  id: string;
  name: string;
  hasHub: boolean;
  isAdministrator: boolean;
}

export interface Home extends HomeSummary {
  services: HomeService[];
}

export const MAPPED_ROLES = ['light', 'thermostat', 'fan'] as const;
export type MappedRole = (typeof MAPPED_ROLES)[number];

export type DeviceKind = MappedRole | 'other';
export type DeviceRole = MappedRole | 'ignore';

export interface Device extends HomeService {
  homeId: string;
  kind: DeviceKind;
  /** `ignore` until the user confirms a role. */
  role: DeviceRole;
  suggestedRole: DeviceRole;
  isRoleConfirmed: boolean;
  /** A successful home load omitted it. The row stays so that recipes can still name it. */
  isDeleted: boolean;
}

/** What recipes are checked against. The device registry's state is one. */
export interface DeviceCatalog {
  /** The selected home. */
  homeId: string | null;
  /** The devices of all homes, deleted ones included. */
  knownDevices: readonly Device[];
}

/** The last known state of each device, by id. */
export type DeviceStates = Readonly<Partial<Record<string, DeviceState>>>;
