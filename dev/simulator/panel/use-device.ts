import { getDeviceValue } from '../../../src/domain/devices/device-state';
import type { FakeDevice } from '../../fakes/fake-home-device';
import { useSimulatorState } from '../use-simulator';

/** `null` after the device was deleted. */
export function useDevice(deviceId: string): FakeDevice | null {
  return useSimulatorState(({ world }) => world.devices.find(({ id }) => id === deviceId) ?? null);
}

/** The output of a light or fan from 0 to 1, or `null` after the device was deleted. */
export function useDeviceLevel(deviceId: string): number | null {
  const device = useDevice(deviceId);
  if (!device) return null;
  return device.reachable ? (getDeviceValue(device, device.state) ?? 0) / 100 : 0;
}
