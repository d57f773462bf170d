import type { Device, DeviceState } from './device';
import { type Control, findLevelControl } from './device-state';
import { planThermostatRamp } from './plan-thermostat-ramp';
import {
  countGridSlots,
  getGridOffsetMs,
  POWER_OFF,
  POWER_ON,
  type DeviceCommand,
  type RampPlan,
  type RampStep,
} from './ramp';
import { convertPercentToLevel, getMinimumLevel, listRampValues, snapToRange } from './value-range';
import { SECOND_MS } from '../time/duration';

const MIN_WRITE_INTERVAL_MS = 500;

interface LevelChange {
  startLevel: number;
  targetLevel: number;
  transitionSec: number;
  endsWithPowerOff: boolean;
}

/** Plans the writes that take `device` from `state` to what `command` asks. */
export function planRamp(
  device: Pick<Device, 'role' | 'ranges'>,
  state: DeviceState,
  command: DeviceCommand,
): RampPlan {
  if (device.role === 'thermostat') return planThermostatRamp(device, state, command);

  const control = findLevelControl(device);
  if (command.power === 'off') {
    return { type: 'ramp', steps: planPowerOff(control, state, command.transitionSec) };
  }
  if (command.power === 'keep' && state.power === 0)
    return { type: 'skipped', reason: 'light_off' };
  return { type: 'ramp', steps: planLevel(control, state, command) };
}

function planPowerOff(
  control: Control | null,
  state: DeviceState,
  transitionSec: number,
): RampStep[] {
  if (state.power === 0) return [];
  if (!control || transitionSec === 0) return [POWER_OFF];
  // Level 0 is never written, because some lamps take it for 100.
  const targetLevel = getMinimumLevel(control.range);
  const startLevel = state[control.characteristic] ?? targetLevel;
  if (startLevel <= targetLevel) return [POWER_OFF];
  return planLevelChange(control, {
    startLevel,
    targetLevel,
    transitionSec,
    endsWithPowerOff: true,
  });
}

function planLevel(
  control: Control | null,
  state: DeviceState,
  command: DeviceCommand,
): RampStep[] {
  const isOff = state.power === 0;
  if (!control) return isOff ? [POWER_ON] : [];

  const { characteristic, range } = control;
  const minimumLevel = getMinimumLevel(range);
  const storedLevel = state[characteristic] ?? 0;
  const targetLevel =
    command.value === null
      ? Math.max(minimumLevel, snapToRange(storedLevel, range))
      : convertPercentToLevel(command.value, range);
  const steps = planLevelChange(control, {
    startLevel: isOff ? minimumLevel : storedLevel,
    targetLevel,
    transitionSec: command.transitionSec,
    endsWithPowerOff: false,
  });
  if (!isOff) return steps;

  // Power-on applies the stored level, so that is lowered first. A lamp's is always written,
  // because a wrong report of it would mean a flash.
  const isStoredLevelSafe = characteristic === 'fanSpeed' && storedLevel === minimumLevel;
  return [
    ...(isStoredLevelSafe ? [] : [{ offsetMs: 0, characteristic, value: minimumLevel }]),
    POWER_ON,
    ...steps.map((step) => ({ ...step, offsetMs: Math.max(step.offsetMs, MIN_WRITE_INTERVAL_MS) })),
  ];
}

function planLevelChange({ characteristic, range }: Control, change: LevelChange): RampStep[] {
  const { startLevel, targetLevel, transitionSec, endsWithPowerOff } = change;
  const allValues = listRampValues(startLevel, targetLevel, range, range.max / 100);
  if (transitionSec === 0) {
    return allValues.slice(-1).map((value) => ({ offsetMs: 0, characteristic, value }));
  }

  const isFan = characteristic === 'fanSpeed';
  const freeSlotCount = countGridSlots(transitionSec) - Number(endsWithPowerOff);
  const values = isFan ? thinValues(allValues, Math.max(1, freeSlotCount)) : allValues;
  const writes = [
    ...values.map((value) => ({ characteristic, value })),
    ...(endsWithPowerOff ? [POWER_OFF] : []),
  ];
  const getOffsetMs = isFan ? getGridOffsetMs : getEvenOffsetMs;
  return writes.map((write, index) => ({
    ...write,
    offsetMs: getOffsetMs(index, writes.length, transitionSec),
  }));
}

function getEvenOffsetMs(index: number, stepCount: number, transitionSec: number): number {
  const intervalMs = Math.max(MIN_WRITE_INTERVAL_MS, (transitionSec * SECOND_MS) / stepCount);
  return Math.round((index + 1) * intervalMs);
}

/** Keeps at most `maxCount` evenly spaced values, the last one included. */
function thinValues(values: readonly number[], maxCount: number): number[] {
  const countKept = (length: number): number => Math.floor((length * maxCount) / values.length);
  return values.filter((_, index) => countKept(index + 1) > countKept(index));
}
