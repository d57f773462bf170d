import type { PlatformResult, Unsubscribe } from './platform-result';
import type { CharacteristicWrite, DeviceState, Home } from '../domain/devices/device';

export type HomeEvent =
  /** A home, room or accessory was added, removed or renamed, or reachability or access changed. */
  | { type: 'homesChanged' }
  /** A manual change, a hub scene, or a late report of this app's own write. */
  | { type: 'deviceChanged'; deviceId: string; changes: DeviceState };

/** The first call of any method that loads homes shows the permission prompt. */
export interface HomeClient {
  /** Fails with `denied` when the user refuses. */
  requestAccess(): PlatformResult;
  listHomes(): PlatformResult<Home[]>;
  /** Reads from the accessory, not from HomeKit's cache. */
  readDevice(deviceId: string): PlatformResult<DeviceState>;
  writeCharacteristic(write: CharacteristicWrite): PlatformResult;
  /** Replaces the set of devices that report `deviceChanged`. */
  observeDevices(deviceIds: readonly string[]): PlatformResult;
  subscribe(listener: (event: HomeEvent) => void): Unsubscribe;
}
