import { getDeviceValue } from '../../../src/domain/devices/device-state';
import type { Formatter } from '../../../src/domain/format/formatter';
import { formatPercent } from '../../../src/domain/format/text-format';
import type { FakeDevice } from '../../fakes/fake-home-device';

/** `80%`, `17.5°`, `Off` or `Unplugged`. */
export function describeDevice(device: FakeDevice, formatter: Formatter): string {
  if (!device.reachable) return 'Unplugged';
  const value = getDeviceValue(device, device.state);
  if (!value) return 'Off';
  if (device.serviceType === 'thermostat') return formatter.formatDegrees(value);
  return device.serviceType === 'outlet' ? 'On' : formatPercent(value);
}
