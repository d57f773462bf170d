import { createNanoEvents } from 'nanoevents';
import { err, ok, type Result } from 'neverthrow';

import type { AppProcess } from './app-process';
import {
  convertToState,
  createFakeDevice,
  DEFAULT_HOME_ID,
  type DeviceDefinition,
  type DeviceFields,
  type FakeDevice,
  getWriteEffect,
} from './fake-home-device';
import type { VirtualClock } from './virtual-clock';
import type {
  Characteristic,
  CharacteristicWrite,
  Home,
  HomeSummary,
} from '../../src/domain/devices/device';
import type { Timestamp } from '../../src/domain/time/timestamp';
import type { HomeClient, HomeEvent } from '../../src/platform/home-client';
import type { PlatformError, PlatformResult } from '../../src/platform/platform-result';

/** A write with a longer latency fails with `timeout`. */
const WRITE_TIMEOUT_MS = 15_000;

export interface DeviceWrite {
  at: Timestamp;
  deviceId: string;
  attribute: Characteristic;
  value: number;
  origin: 'app' | 'hub';
  accepted: boolean;
}

/** The user's HomeKit homes and their accessories. */
export class FakeHome {
  readonly events = createNanoEvents<{ change: () => void; report: (event: HomeEvent) => void }>();
  /** Every attempt, in time order. */
  readonly writes: DeviceWrite[] = [];
  isAccessDenied = false;
  hasShownPrompt = false;
  private readonly homes = new Map<string, HomeSummary>();
  private readonly devices = new Map<string, FakeDevice>();

  constructor(private readonly clock: VirtualClock) {
    this.setHome({ name: 'Home' });
  }

  listHomes(): HomeSummary[] {
    return [...this.homes.values()];
  }

  listDevices(): FakeDevice[] {
    return [...this.devices.values()];
  }

  getDevice(deviceId: string): FakeDevice {
    const device = this.devices.get(deviceId);
    if (!device) throw new RangeError(`Unknown deviceId "${deviceId}".`);
    return device;
  }

  /** Adds a home or changes one. Without `id` it changes the default home. */
  setHome({ id = DEFAULT_HOME_ID, ...changes }: Partial<HomeSummary>): void {
    const home = this.homes.get(id) ?? { id, name: id, hasHub: true, isAdministrator: true };
    this.homes.set(id, { ...home, ...changes });
    this.reportEvent({ type: 'homesChanged' });
  }

  addDevice(definition: DeviceDefinition): void {
    this.devices.set(definition.id, createFakeDevice(definition));
    this.reportEvent({ type: 'homesChanged' });
  }

  removeDevice(deviceId: string): void {
    this.devices.delete(deviceId);
    this.reportEvent({ type: 'homesChanged' });
  }

  /** A change by a person, at the device or in another app. */
  changeDevice(deviceId: string, fields: DeviceFields): void {
    const device = this.getDevice(deviceId);
    const changes = convertToState(fields);
    device.writeLatencyMs = fields.writeLatencyMs ?? device.writeLatencyMs;
    device.state = { ...device.state, ...changes };
    if (Object.keys(changes).length > 0) {
      this.reportEvent({ type: 'deviceChanged', deviceId, changes });
    }
    if (fields.reachable !== undefined) this.setReachable(deviceId, fields.reachable);
  }

  setReachable(deviceId: string, isReachable: boolean): void {
    this.getDevice(deviceId).reachable = isReachable;
    this.reportEvent({ type: 'homesChanged' });
  }

  setAccessDenied(isDenied: boolean): void {
    this.isAccessDenied = isDenied;
    this.reportEvent({ type: 'homesChanged' });
  }

  /** Logs the attempt, and applies it if the accessory accepts it. */
  applyWrite(
    write: CharacteristicWrite,
    origin: DeviceWrite['origin'],
    permission: Result<void, PlatformError> = ok(),
  ): Result<void, PlatformError> {
    const { deviceId, characteristic: attribute, value } = write;
    const attempt = { at: this.clock.now(), deviceId, attribute, value, origin, accepted: false };
    this.writes.push(attempt);
    const reachableDevice = permission.andThen(() => this.findReachableDevice(deviceId));
    if (reachableDevice.isErr()) return err(reachableDevice.error);
    const device = reachableDevice.value;
    if (device.writeLatencyMs > WRITE_TIMEOUT_MS) return err({ code: 'timeout' });
    const changes = getWriteEffect(device, attribute, value);
    if (!changes) return err({ code: 'failed' });

    attempt.accepted = true;
    device.state = { ...device.state, ...changes };
    this.events.emit('change');
    const reportWrite = (): void =>
      this.events.emit('report', { type: 'deviceChanged', deviceId, changes });
    const delayMs = origin === 'hub' ? 0 : device.echoDelayMs;
    if (delayMs === 0) reportWrite();
    else if (delayMs !== null) this.clock.scheduleAt(attempt.at + delayMs, reportWrite);
    return ok();
  }

  /** HomeKit accepts changes only from an authorized app in the foreground. */
  checkWritePermission(appProcess: AppProcess): Result<void, PlatformError> {
    return appProcess.isForeground() ? this.checkAccess() : err({ code: 'background' });
  }

  checkAccess(): Result<void, PlatformError> {
    this.hasShownPrompt = true;
    return this.isAccessDenied ? err({ code: 'denied' }) : ok();
  }

  connect(appProcess: AppProcess): HomeClient {
    let observedIds: readonly string[] = [];
    const callWithAccess = <T>(operation: () => Result<T, PlatformError>): PlatformResult<T> =>
      appProcess.callNative(() => this.checkAccess().andThen(operation));
    return {
      requestAccess: () => callWithAccess(() => ok()),
      listHomes: () => callWithAccess(() => ok(this.listHomesWithServices())),
      readDevice: (deviceId) =>
        callWithAccess(() => this.findReachableDevice(deviceId).map((device) => device.state)),
      writeCharacteristic: (write) =>
        appProcess.callNative(() => this.writeFromApp(write, appProcess)),
      observeDevices: (deviceIds) =>
        callWithAccess(() => {
          observedIds = deviceIds;
          return ok();
        }),
      subscribe: (listener) =>
        appProcess.subscribe(
          (guarded) => this.events.on('report', guarded),
          (event: HomeEvent) => {
            if (event.type === 'homesChanged' || observedIds.includes(event.deviceId)) {
              listener(event);
            }
          },
        ),
    };
  }

  private async writeFromApp(write: CharacteristicWrite, appProcess: AppProcess): PlatformResult {
    const result = this.applyWrite(write, 'app', this.checkWritePermission(appProcess));
    const latencyMs = this.devices.get(write.deviceId)?.writeLatencyMs ?? 0;
    if (latencyMs > 0 && (result.isOk() || result.error.code === 'timeout')) {
      const responseAt = this.clock.now() + Math.min(latencyMs, WRITE_TIMEOUT_MS);
      await new Promise<void>((resolve) => this.clock.scheduleAt(responseAt, resolve));
    }
    return result;
  }

  private findReachableDevice(deviceId: string): Result<FakeDevice, PlatformError> {
    const device = this.devices.get(deviceId);
    if (!device) return err({ code: 'not_found' });
    return device.reachable ? ok(device) : err({ code: 'unreachable' });
  }

  private listHomesWithServices(): Home[] {
    return this.listHomes().map((home) => ({
      ...home,
      services: this.listDevices()
        .filter((device) => device.homeId === home.id)
        .map(({ id, name, room, serviceType, reachable, ranges }) => {
          return { id, name, room, serviceType, reachable, ranges };
        }),
    }));
  }

  private reportEvent(event: HomeEvent): void {
    this.events.emit('change');
    this.events.emit('report', event);
  }
}
