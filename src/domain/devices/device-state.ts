import type { Characteristic, DeviceState, HomeService, ValueRange } from './device';
import { convertLevelToPercent } from './value-range';
import { calculateMean } from '../math/statistics';

/**
 * How far a report can be from the written value. A thermostat that works in whole °F is off by up
 * to 0.28 °C, and a lamp with its own brightness scale by one point.
 */
const REPORT_TOLERANCES: Record<Characteristic, number> = {
  power: 0,
  brightness: 1,
  fanSpeed: 0,
  targetTemp: 0.3,
  heatingThreshold: 0.3,
  coolingThreshold: 0.3,
};

type DeviceWithRanges = Pick<HomeService, 'ranges'>;

export interface Control<Name extends Characteristic = Characteristic> {
  characteristic: Name;
  range: ValueRange;
}

type Setpoint = Control & { value: number };

export function findLevelControl({
  ranges,
}: DeviceWithRanges): Control<'brightness' | 'fanSpeed'> | null {
  if (ranges.brightness) return { characteristic: 'brightness', range: ranges.brightness };
  return ranges.fanSpeed ? { characteristic: 'fanSpeed', range: ranges.fanSpeed } : null;
}

/** The temperatures that a thermostat follows in its current mode, lowest first. */
export function listSetpoints({ ranges }: DeviceWithRanges, state: DeviceState): Setpoint[] {
  if (state.mode === 'off' || state.power === 0) return [];
  const readSetpoint = (characteristic: Characteristic): Setpoint[] => {
    const range = ranges[characteristic];
    const value = state[characteristic];
    return range && value !== undefined ? [{ characteristic, range, value }] : [];
  };
  const target = readSetpoint('targetTemp');
  const heating = readSetpoint('heatingThreshold');
  const cooling = readSetpoint('coolingThreshold');
  const thresholds = [...heating, ...cooling];
  if (state.mode === 'auto' && thresholds.length === 2) return thresholds;
  if (target.length > 0) return target;
  if (state.mode === 'auto') return thresholds;
  return state.mode === 'heat' ? heating : cooling;
}

/** The characteristics that affect the room in `state`. */
export function listActiveCharacteristics(
  device: DeviceWithRanges,
  state: DeviceState,
): Characteristic[] {
  const level = state.power === 0 ? null : findLevelControl(device);
  return [
    ...(device.ranges.power ? ['power' as const] : []),
    ...(level ? [level] : listSetpoints(device, state)).map((control) => control.characteristic),
  ];
}

/** Percent with 0 for off and 100 for on without a level, or °C. `null` for a thermostat that is off. */
export function getDeviceValue(device: DeviceWithRanges, state: DeviceState): number | null {
  if (state.mode !== undefined || state.power === undefined) {
    return calculateMean(listSetpoints(device, state).map((setpoint) => setpoint.value));
  }
  if (state.power === 0) return 0;
  const control = findLevelControl(device);
  const level = control ? state[control.characteristic] : undefined;
  return control && level !== undefined ? convertLevelToPercent(level, control.range) : 100;
}

/** Allows for the rounding in an accessory's reports, such as 33 for a written 33.33. */
export function isSameValue(
  { ranges }: DeviceWithRanges,
  characteristic: Characteristic,
  first: number | undefined,
  second: number | undefined,
): boolean {
  if (first === undefined || second === undefined) return first === second;
  const difference = Math.abs(first - second);
  return (
    difference <= REPORT_TOLERANCES[characteristic] ||
    difference < (ranges[characteristic]?.step ?? 0) / 2
  );
}
