import { getDeviceValue } from '../../../src/domain/devices/device-state';
import { convertLevelToPercent } from '../../../src/domain/devices/value-range';
import type { Formatter } from '../../../src/domain/format/formatter';
import { formatPercent } from '../../../src/domain/format/text-format';
import type { DeviceWrite } from '../../fakes/fake-home';
import type { FakeDevice } from '../../fakes/fake-home-device';

/** `80%`, `17.5°`, `Off` or `Unplugged`. */
export function describeDevice(device: FakeDevice, formatter: Formatter): string {
  if (!device.reachable) return 'Unplugged';
  const value = getDeviceValue(device, device.state);
  if (!value) return 'Off';
  if (device.serviceType === 'thermostat') return formatter.formatDegrees(value);
  return device.serviceType === 'outlet' ? 'On' : formatPercent(value);
}

/** `Bedside lamp to 60%`, `Bedside lamp off` or `Bedside lamp not reached`. */
export function describeWrite(
  device: FakeDevice,
  { accepted, attribute, value }: DeviceWrite,
  formatter: Formatter,
): string {
  const range = device.ranges[attribute];
  if (!accepted || !range) return `${device.name} not reached`;
  if (attribute === 'power') return `${device.name} ${value === 0 ? 'off' : 'on'}`;
  const valueText =
    device.serviceType === 'thermostat'
      ? formatter.formatDegrees(value)
      : formatPercent(convertLevelToPercent(value, range));
  return `${device.name} to ${valueText}`;
}
