import type { TimeZone } from '../../src/domain/time/local-time';

/** None has daylight saving time, because Hermes cannot resolve a zone's offsets by name. */
export const TRAVEL_ZONES: readonly (TimeZone & { city: string })[] = [
  { id: 'Pacific/Honolulu', city: 'Honolulu', getUtcOffsetMin: () => -600 },
  { id: 'Asia/Kolkata', city: 'Kolkata', getUtcOffsetMin: () => 330 },
  { id: 'Asia/Tokyo', city: 'Tokyo', getUtcOffsetMin: () => 540 },
];

export function findTravelZone(zoneId: string | null): TimeZone | null {
  return TRAVEL_ZONES.find(({ id }) => id === zoneId) ?? null;
}
