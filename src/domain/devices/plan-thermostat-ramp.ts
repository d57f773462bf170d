import type { Device, DeviceState, ValueRange } from './device';
import { listSetpoints } from './device-state';
import { type DeviceCommand, getGridOffsetMs, type RampPlan } from './ramp';
import { listRampValues, snapToRange } from './value-range';
import { calculateMean, clamp } from '../math/statistics';

export const TEMPERATURE_LIMITS_CELSIUS = { min: 15, max: 28 };
const MAX_STEP_CELSIUS = 0.5;

/** Moves the setpoints of the current mode so that they are centered on `command.value`. */
export function planThermostatRamp(
  device: Pick<Device, 'ranges'>,
  state: DeviceState,
  { value: targetCelsius, transitionSec }: DeviceCommand,
): RampPlan {
  const setpoints = listSetpoints(device, state);
  const centerCelsius = calculateMean(setpoints.map((setpoint) => setpoint.value));
  if (centerCelsius === null) return { type: 'skipped', reason: 'thermostat_off' };

  const shiftCelsius = (targetCelsius ?? centerCelsius) - centerCelsius;
  // The leading threshold moves first, because thermostats reject a band that is too narrow.
  if (shiftCelsius > 0) setpoints.reverse();
  const ramps = setpoints.map(({ characteristic, range, value }) => {
    const target = snapToLimits(value + shiftCelsius, range);
    const values = listRampValues(value, target, range, MAX_STEP_CELSIUS);
    return { characteristic, values: transitionSec === 0 ? values.slice(-1) : values };
  });
  const stepCount = Math.max(...ramps.map(({ values }) => values.length));
  const steps = ramps.flatMap(({ characteristic, values }) =>
    values.map((value, index) => ({
      offsetMs: transitionSec === 0 ? 0 : getGridOffsetMs(index, stepCount, transitionSec),
      characteristic,
      value,
    })),
  );
  return { type: 'ramp', steps: steps.sort((first, second) => first.offsetMs - second.offsetMs) };
}

function snapToLimits(celsius: number, range: ValueRange): number {
  const { min, max } = TEMPERATURE_LIMITS_CELSIUS;
  const nearest = snapToRange(clamp(celsius, min, max), range);
  // The nearest step can lie just outside the limits.
  if (nearest < min) return snapToRange(nearest + range.step, range);
  return nearest > max ? snapToRange(nearest - range.step, range) : nearest;
}
