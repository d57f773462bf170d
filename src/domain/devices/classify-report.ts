import {
  type Characteristic,
  CHARACTERISTICS,
  type CharacteristicWrite,
  type Device,
  type DeviceState,
} from './device';
import {
  getDeviceValue,
  isSameValue,
  listActiveCharacteristics,
  listSetpoints,
} from './device-state';
import { SECOND_MS } from '../time/duration';
import type { Timestamp } from '../time/timestamp';

/** Bridges report a write back seconds later, when a ramp has moved on. Others never do. */
const ECHO_TIMEOUT_MS = 30 * SECOND_MS;

export type ChangeSource = 'manual' | 'hub';

/** A write by the app or by one of its hub scenes that the device has not reported yet. */
export interface ExpectedWrite extends CharacteristicWrite {
  at: Timestamp;
  origin: 'app' | 'hub';
}

interface DeviceReport {
  device: Device;
  knownState: DeviceState;
  values: DeviceState;
  expectedWrites: readonly ExpectedWrite[];
  now: Timestamp;
}

interface ReportClassification {
  state: DeviceState;
  /** `null` when the report is an echo of the app's own writes, or changes nothing in the room. */
  source: ChangeSource | null;
  /** Each expected write explains one report. These are the ones that are left. */
  expectedWrites: ExpectedWrite[];
}

/** Adds the side effect of a level write, which turns some devices on. */
export function includePowerOn(write: ExpectedWrite): ExpectedWrite[] {
  const isLevel = write.characteristic === 'brightness' || write.characteristic === 'fanSpeed';
  return isLevel ? [write, { ...write, characteristic: 'power', value: 1 }] : [write];
}

/** Decides who caused the `values` that a device reported. */
export function classifyReport(report: DeviceReport): ReportClassification {
  const { device, knownState, values, now } = report;
  const state = { ...knownState, ...values };
  const sources = new Set<ChangeSource>(state.mode === knownState.mode ? [] : ['manual']);
  let expectedWrites = report.expectedWrites.filter(
    (write) => write.origin === 'hub' || now - write.at <= ECHO_TIMEOUT_MS,
  );

  for (const characteristic of CHARACTERISTICS.filter((name) => name in values)) {
    const isReported = (value: number | undefined): boolean =>
      isSameValue(device, characteristic, value, values[characteristic]);
    const isCandidate = (write: ExpectedWrite): boolean =>
      write.deviceId === device.id && write.characteristic === characteristic && write.at <= now;
    const cause = expectedWrites.find((write) => isCandidate(write) && isReported(write.value));
    if (cause) {
      // Reports arrive in order, so the writes before `cause` will not be reported any more.
      expectedWrites = expectedWrites.filter(
        (write) => write !== cause && !(isCandidate(write) && write.at < cause.at),
      );
      const isOutdated = expectedWrites.some(isCandidate);
      if (cause.origin === 'hub') sources.add('hub');
      else if (isOutdated) state[characteristic] = knownState[characteristic];
    } else if (!isReported(knownState[characteristic]) && !isSideEffect(report, characteristic)) {
      sources.add('manual');
    }
  }

  const source = (['manual', 'hub'] as const).find((name) => sources.has(name)) ?? null;
  return { state, source, expectedWrites };
}

/**
 * Accessories also change values that are not in effect: a fan reports speed 0 once it is off, and
 * a thermostat copies its setpoint to the characteristics of its other modes.
 */
function isSideEffect(report: DeviceReport, characteristic: Characteristic): boolean {
  const { device, knownState, values, expectedWrites, now } = report;
  const state = { ...knownState, ...values };
  if (listActiveCharacteristics(device, state).includes(characteristic)) return false;
  if (device.role !== 'thermostat') return true;

  const ownWrites = expectedWrites.filter(
    ({ deviceId, at }) => deviceId === device.id && at <= now,
  );
  const center = { value: getDeviceValue(device, state) ?? undefined };
  return [center, ...listSetpoints(device, state), ...ownWrites].some(({ value }) =>
    isSameValue(device, characteristic, value, values[characteristic]),
  );
}
