import type { Device } from '../../domain/devices/device';

/** HomeKit has no room type, so the name is the only hint. */
const BEDROOM_PATTERN = /\bbed|\bsleep/i;
const nameCollator = new Intl.Collator(undefined, { numeric: true });

export interface Room {
  name: string;
  /** True for every room of a home in which no name suggests a bedroom. */
  isLikelyBedroom: boolean;
  devices: Device[];
}

/** Sorts bedrooms first, then by name. Roles have no effect, so a row never moves when tapped. */
export function groupByRoom(devices: readonly Device[]): Room[] {
  const roomNames = [...new Set(devices.map((device) => device.room))];
  const hasBedroom = roomNames.some((name) => BEDROOM_PATTERN.test(name));
  return roomNames
    .map((name) => ({
      name,
      isLikelyBedroom: !hasBedroom || BEDROOM_PATTERN.test(name),
      devices: devices.filter((device) => device.room === name).sort(compareNames),
    }))
    .sort(
      (first, second) =>
        Number(second.isLikelyBedroom) - Number(first.isLikelyBedroom) ||
        compareNames(first, second),
    );
}

function compareNames(first: { name: string }, second: { name: string }): number {
  return nameCollator.compare(first.name, second.name);
}
