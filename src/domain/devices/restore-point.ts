import { type Characteristic, CHARACTERISTICS, type Device, type DeviceState } from './device';
import {
  findLevelControl,
  isSameValue,
  listActiveCharacteristics,
  listSetpoints,
} from './device-state';
import type { RampPlan, RampStep } from './ramp';
import { clamp } from '../math/statistics';
import { MINUTE_MS } from '../time/duration';
import type { Timestamp } from '../time/timestamp';

/** Later than this, the user no longer expects a preview's lamp to come back, and may be asleep. */
const LIGHT_RESTORE_TIMEOUT_MS = 2 * MINUTE_MS;

type CharacteristicValue = Pick<RampStep, 'characteristic' | 'value'>;

/** A device's state before the first write of a night or a preview. */
export interface RestorePoint {
  /** The id of that night or preview. */
  ownerId: string;
  deviceId: string;
  createdAt: Timestamp;
  originalState: DeviceState;
  /**
   * Every value that our own writes may have left. Any other one reveals a manual change, even one
   * made while the app was not running.
   */
  expectedValues: CharacteristicValue[];
}

export type RestoreTarget = Pick<RestorePoint, 'ownerId' | 'deviceId'>;

export function listStateValues(state: DeviceState): CharacteristicValue[] {
  return CHARACTERISTICS.flatMap((characteristic) => {
    const value = state[characteristic];
    return value === undefined ? [] : [{ characteristic, value }];
  });
}

export function findRestorePoint(
  points: readonly RestorePoint[],
  { ownerId, deviceId }: RestoreTarget,
): RestorePoint | null {
  return points.find((point) => point.ownerId === ownerId && point.deviceId === deviceId) ?? null;
}

/** Records `writes` that are about to happen. Only the owner's first call stores `target`. */
export function addExpectedWrites(
  points: readonly RestorePoint[],
  target: Omit<RestorePoint, 'expectedValues'>,
  writes: readonly CharacteristicValue[],
): RestorePoint[] {
  const values = writes.map(({ characteristic, value }) => ({ characteristic, value }));
  const existingPoint = findRestorePoint(points, target);
  if (!existingPoint) {
    return [
      ...points,
      { ...target, expectedValues: [...listStateValues(target.originalState), ...values] },
    ];
  }
  return points.map((point) =>
    point === existingPoint
      ? { ...point, expectedValues: [...point.expectedValues, ...values] }
      : point,
  );
}

export function hasManualChange(device: Device, state: DeviceState, point: RestorePoint): boolean {
  const isExpected = (name: Characteristic): boolean =>
    point.expectedValues.some(
      ({ characteristic, value }) =>
        characteristic === name && isSameValue(device, name, value, state[name]),
    );
  return (
    state.mode !== point.originalState.mode ||
    !listActiveCharacteristics(device, state).every(isExpected)
  );
}

/** Only a restore that could light the room expires. */
export function isRestoreExpired(device: Device, point: RestorePoint, now: Timestamp): boolean {
  const wasLightOn = device.role === 'light' && point.originalState.power !== 0;
  return wasLightOn && now - point.createdAt > LIGHT_RESTORE_TIMEOUT_MS;
}

/**
 * Returns a device to its original state at once: the sleeper is up and about to lock the phone,
 * which would stop a ramp halfway. `point` is `null` once a manual change has removed it.
 */
export function planRestore(
  device: Device,
  state: DeviceState,
  point: RestorePoint | null,
): RampPlan {
  if (!point || hasManualChange(device, state, point))
    return { type: 'skipped', reason: 'manual_change' };

  const { originalState } = point;
  const level = findLevelControl(device);
  // Restoring the stored brightness of a lamp that was off would flash it.
  const wasLightOff = device.role === 'light' && originalState.power === 0;
  const controls = level ? [level] : listSetpoints(device, originalState);
  const steps: RampStep[] = (wasLightOff ? [] : controls).flatMap(({ characteristic, range }) => {
    const value = originalState[characteristic];
    if (value === undefined || value === state[characteristic]) return [];
    return [{ offsetMs: 0, characteristic, value: clamp(value, range.min, range.max) }];
  });
  // As in a ramp, a rising band moves its upper threshold first, so that the two never cross.
  const [firstStep] = steps;
  if (firstStep && firstStep.value > (state[firstStep.characteristic] ?? 0)) steps.reverse();

  const { power } = originalState;
  const mayTurnOn = power === 0 && steps.length > 0;
  if (power !== undefined && (power !== state.power || mayTurnOn)) {
    steps.push({ offsetMs: 0, characteristic: 'power', value: power });
  }
  return { type: 'ramp', steps };
}
