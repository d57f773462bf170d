import type { Device, DeviceCatalog, DeviceState } from './device';
import { listMappedDevices } from './device-roles';
import { isSameValue } from './device-state';
import { POWER_OFF, POWER_ON, type RampPlan, type RampStep } from './ramp';
import { convertPercentToLevel } from './value-range';
import { MINUTE_MS } from '../time/duration';

export const NIGHT_LIGHT_PERCENT = 5;
export const NIGHT_LIGHT_DURATION_MS = 10 * MINUTE_MS;

/** A light that cannot dim would come on at full brightness, so it is no candidate. */
export function listNightLightCandidates(catalog: DeviceCatalog): Device[] {
  return listMappedDevices(catalog).filter((device) => device.ranges.brightness);
}

/** The chosen lamp, or the first candidate until the user has chosen one. */
export function selectNightLight(
  catalog: DeviceCatalog,
  chosenDeviceId: string | null,
): Device | null {
  const candidates = listNightLightCandidates(catalog);
  if (chosenDeviceId === null) return candidates[0] ?? null;
  return candidates.find(({ id }) => id === chosenDeviceId) ?? null;
}

export function planNightLightOn(lamp: Device): RampPlan {
  return { type: 'ramp', steps: listOnSteps(lamp) };
}

/** Leaves the lamp alone if it was changed while the app was suspended or not running. */
export function planNightLightOff(lamp: Device, state: DeviceState): RampPlan {
  const isUnchanged = listOnSteps(lamp).every(({ characteristic, value }) =>
    isSameValue(lamp, characteristic, value, state[characteristic]),
  );
  if (!isUnchanged) return { type: 'skipped', reason: 'manual_change' };
  return { type: 'ramp', steps: [POWER_OFF] };
}

function listOnSteps({ ranges }: Device): RampStep[] {
  if (!ranges.brightness) return [POWER_ON];
  const value = convertPercentToLevel(NIGHT_LIGHT_PERCENT, ranges.brightness);
  return [{ offsetMs: 0, characteristic: 'brightness', value }, POWER_ON];
}
