import { type Device, type DeviceRole, MAPPED_ROLES } from '../../domain/devices/device';

interface RoleCount {
  role: DeviceRole;
  count: number;
}

/** Omits the roles that no device suggests. */
export function countSuggestedRoles(devices: readonly Device[]): RoleCount[] {
  return MAPPED_ROLES.map((role) => ({
    role,
    count: devices.filter((device) => device.suggestedRole === role).length,
  })).filter(({ count }) => count > 0);
}

/** Counts outlets and switches only in a home that has nothing else, so that the roles add up. */
export function countFoundDevices(devices: readonly Device[]): number {
  return devices.filter((device) => device.suggestedRole !== 'ignore').length || devices.length;
}
