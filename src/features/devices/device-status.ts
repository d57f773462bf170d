import type { Room } from './rooms';
import type { Device, DeviceState } from '../../domain/devices/device';
import { findLevelControl, getDeviceValue, listSetpoints } from '../../domain/devices/device-state';
import type { Formatter } from '../../domain/format/formatter';
import { formatPercent } from '../../domain/format/text-format';

/** An outlet's suggestion is `ignore`, which it already has, so there is nothing to confirm. */
export function needsConfirmation({ isRoleConfirmed, suggestedRole }: Device): boolean {
  return !isRoleConfirmed && suggestedRole !== 'ignore';
}

/** `state` is `null` until the device has answered a read. */
export function describeDeviceStatus(
  device: Device,
  state: DeviceState | null,
  formatter: Formatter,
): string {
  if (needsConfirmation(device)) return `Suggested: ${device.suggestedRole}`;
  if (device.role === 'ignore') return 'Never changed at night';
  if (!state) return 'Waiting for a response';
  if (device.role === 'thermostat') return describeSetpoints(device, state, formatter);

  const percent = getDeviceValue(device, state);
  if (!percent) return 'Off';
  return findLevelControl(device) ? `On · ${formatPercent(percent)}` : 'On';
}

/** Devices outside the bedroom are not counted as pending: few of them belong in a recipe. */
export function summarizeRooms(rooms: readonly Room[]): { readyCount: number; message: string } {
  const mappedDevices = rooms
    .flatMap((room) => room.devices)
    .filter(({ role }) => role !== 'ignore');
  const readyCount = mappedDevices.filter((device) => device.reachable).length;
  const pendingCount = rooms
    .filter((room) => room.isLikelyBedroom)
    .flatMap((room) => room.devices.filter(needsConfirmation)).length;
  return { readyCount, message: describeCounts(mappedDevices.length, readyCount, pendingCount) };
}

function describeCounts(mappedCount: number, readyCount: number, pendingCount: number): string {
  const unreachableCount = mappedCount - readyCount;
  if (mappedCount === 0) return 'Choose the devices that follow your sleep.';
  if (pendingCount === 1) return 'One more needs a tap to join tonight.';
  if (pendingCount > 1) return `${pendingCount} more need a tap to join tonight.`;
  if (unreachableCount === 1) return 'One can’t be reached. Check its power.';
  if (unreachableCount > 1) return `${unreachableCount} can’t be reached. Check their power.`;
  return 'Your bedroom is set for tonight.';
}

function describeSetpoints(device: Device, state: DeviceState, formatter: Formatter): string {
  const values = listSetpoints(device, state).map(({ value }) =>
    formatter.formatTemperatureValue(value),
  );
  if (values.length === 0) return 'Off';
  return `Set to ${values.join('–')} ${formatter.formatTemperatureUnit()}`;
}
