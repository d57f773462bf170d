import Joi from 'joi';

import { DEFAULT_RANGES } from '../../domain/devices/default-ranges';
import {
  type Characteristic,
  CHARACTERISTICS,
  type DeviceRanges,
  type DeviceState,
  type Home,
  type HomeService,
  type HomeSummary,
  SERVICE_TYPES,
  type ThermostatMode,
  type ValueRange,
} from '../../domain/devices/device';

/** Each list is indexed by the characteristic's value. */
const MODE_ENCODINGS = {
  thermostatMode: ['off', 'heat', 'cool', 'auto'],
  heaterCoolerMode: ['auto', 'heat', 'cool'],
} as const satisfies Record<string, ThermostatMode[]>;
const MODE_CHARACTERISTICS = ['thermostatMode', 'heaterCoolerMode'] as const;

export const NATIVE_CHARACTERISTICS = [...CHARACTERISTICS, ...MODE_CHARACTERISTICS];
type NativeCharacteristic = (typeof NATIVE_CHARACTERISTICS)[number];

/** HomeKit's floats have 32 bits, so a step of 0.1 arrives as 0.10000000149. */
const FLOAT_DIGIT_COUNT = 6;

type RangePayload = Record<keyof ValueRange, number | null>;
type ValuesPayload = Partial<Record<NativeCharacteristic, number>>;

interface ServicePayload extends Omit<HomeService, 'ranges'> {
  ranges: Partial<Record<NativeCharacteristic, RangePayload>>;
}

interface HomePayload extends HomeSummary {
  services: ServicePayload[];
}

const characteristicSchema = Joi.valid(...NATIVE_CHARACTERISTICS);
const nameSchema = Joi.string().allow('');
/** One accessory's faulty metadata must not hide the whole home. */
const boundSchema = Joi.number().failover(null);

const serviceSchema = Joi.object<ServicePayload>({
  id: Joi.string(),
  name: nameSchema,
  room: nameSchema,
  serviceType: Joi.valid(...SERVICE_TYPES),
  reachable: Joi.boolean(),
  ranges: Joi.object().pattern(
    characteristicSchema,
    Joi.object({ min: boundSchema, max: boundSchema, step: boundSchema }),
  ),
});

/** Validated as a whole, because a device that a successful load omits counts as deleted. */
export const homesSchema = Joi.array<HomePayload[]>().items(
  Joi.object<HomePayload>({
    id: Joi.string(),
    name: nameSchema,
    hasHub: Joi.boolean(),
    isAdministrator: Joi.boolean(),
    services: Joi.array().items(serviceSchema),
  }),
);

export const valuesSchema = Joi.object<ValuesPayload>().pattern(characteristicSchema, Joi.number());

export const deviceEventSchema = Joi.object<{ deviceId: string; values: ValuesPayload }>({
  deviceId: Joi.string(),
  values: valuesSchema,
});

export function convertToHome(home: HomePayload): Home {
  const services = home.services.map((service) => ({
    ...service,
    ranges: convertToRanges(service.ranges),
  }));
  return { ...home, services };
}

export function convertToDeviceState(values: ValuesPayload): DeviceState {
  const state: DeviceState = {};
  for (const characteristic of CHARACTERISTICS) {
    const value = values[characteristic];
    if (value !== undefined) state[characteristic] = roundFloat(value);
  }
  for (const characteristic of MODE_CHARACTERISTICS) {
    const value = values[characteristic];
    // An unknown mode counts as off, in which no recipe changes the device.
    if (value !== undefined) state.mode = MODE_ENCODINGS[characteristic][value] ?? 'off';
  }
  return state;
}

function convertToRanges(payloads: ServicePayload['ranges']): DeviceRanges {
  const ranges: DeviceRanges = {};
  for (const characteristic of CHARACTERISTICS) {
    const payload = payloads[characteristic];
    if (payload) ranges[characteristic] = convertToRange(characteristic, payload);
  }
  return ranges;
}

/** The bounds are not rounded, since HomeKit rejects a write that is just outside them. */
function convertToRange(characteristic: Characteristic, payload: RangePayload): ValueRange {
  const defaults = DEFAULT_RANGES[characteristic];
  const min = payload.min ?? defaults.min;
  const max = payload.max ?? defaults.max;
  const step = payload.step !== null && payload.step > 0 ? roundFloat(payload.step) : defaults.step;
  return min <= max ? { min, max, step } : defaults;
}

function roundFloat(value: number): number {
  return Number(value.toPrecision(FLOAT_DIGIT_COUNT));
}
