import { MAPPED_ROLES, type MappedRole } from '../../domain/devices/device';
import type { Formatter } from '../../domain/format/formatter';
import type { ActionLogEntry } from '../../domain/recipes/action-log';
import { formatLogValue } from '../../domain/recipes/describe-log-entry';
import type { Interval, Timestamp } from '../../domain/time/timestamp';
import { createLinearScale } from '../../ui/charts/chart-scale';

export const LANE_TITLES: Record<MappedRole, string> = {
  light: 'Lamp',
  thermostat: 'Room',
  fan: 'Fan',
};

interface LanePoint {
  at: Timestamp;
  /** Percent with 0 for off, or °C. */
  value: number;
}

export interface DeviceLane {
  role: MappedRole;
  deviceName: string;
  /** `power` for a device whose level no recipe set. */
  attribute: ActionLogEntry['attribute'];
  /** Whether the log has other devices of this role. */
  hasOtherDevices: boolean;
  /** Whether it includes changes that were left to the hub, which reports no outcome. */
  hasScheduledChanges: boolean;
  /** The vertices of the line, in time order, up to the end of the night. */
  points: LanePoint[];
}

/** One lane for each role, which shows its most active device. `entries` are in time order. */
export function buildDeviceLanes(
  entries: readonly ActionLogEntry[],
  interval: Interval,
): DeviceLane[] {
  return MAPPED_ROLES.flatMap((role) => {
    const roleEntries = entries.filter(({ deviceRole }) => deviceRole === role);
    const laneEntries = selectMostActiveDevice(
      roleEntries.filter(({ at, endValue }) => endValue !== null && at < interval.endAt),
    );
    const [firstEntry] = laneEntries;
    if (!firstEntry) return [];
    return {
      role,
      deviceName: firstEntry.deviceName,
      attribute: laneEntries.find(({ attribute }) => attribute !== 'power')?.attribute ?? 'power',
      hasOtherDevices: roleEntries.some(({ deviceId }) => deviceId !== firstEntry.deviceId),
      hasScheduledChanges: laneEntries.some(({ result }) => result === 'scheduled'),
      points: clipPoints(listLanePoints(laneEntries, interval.startAt), interval),
    };
  });
}

/** Returns `null` before the first point, where the device's state is unknown. */
export function getLaneValue(points: readonly LanePoint[], at: Timestamp): number | null {
  const previous = points.findLast((point) => point.at <= at);
  const next = points.find((point) => point.at > at);
  if (!previous || !next) return previous?.value ?? null;
  return createLinearScale([previous.at, next.at], [previous.value, next.value])(at);
}

export function formatLaneValue(lane: DeviceLane, value: number, formatter: Formatter): string {
  return formatLogValue(value, lane.attribute, formatter);
}

/** Returns the entries of the device that changed most often. */
function selectMostActiveDevice(entries: readonly ActionLogEntry[]): ActionLogEntry[] {
  const countChanges = (deviceEntries: readonly ActionLogEntry[]): number =>
    deviceEntries.filter(({ startValue, endValue }) => startValue !== endValue).length;
  const [mostActiveEntries = []] = [...new Set(entries.map(({ deviceId }) => deviceId))]
    .map((id) => entries.filter(({ deviceId }) => deviceId === id))
    .sort((first, second) => countChanges(second) - countChanges(first));
  return mostActiveEntries;
}

/** The log has no manual changes, so a value holds until the next action reads another. */
function listLanePoints(entries: readonly ActionLogEntry[], nightStartAt: Timestamp): LanePoint[] {
  const points: LanePoint[] = [];
  const addPoint = (at: Timestamp, value: number | null): void => {
    // The last write of a cancelled ramp can complete after the next action has begun.
    if (value !== null) points.push({ at: Math.max(at, points.at(-1)?.at ?? at), value });
  };
  for (const { at, endAt, startValue, endValue } of entries) {
    const previous = points.at(-1);
    if (previous) addPoint(at, previous.value);
    else addPoint(Math.min(at, nightStartAt), startValue);
    if (startValue !== previous?.value) addPoint(at, startValue);
    addPoint(endAt, endValue);
  }
  return points;
}

function clipPoints(points: readonly LanePoint[], { startAt, endAt }: Interval): LanePoint[] {
  const createEdgePoints = (at: Timestamp): LanePoint[] => {
    const value = getLaneValue(points, at);
    return value === null ? [] : [{ at, value }];
  };
  return [
    ...createEdgePoints(startAt),
    ...points.filter(({ at }) => at > startAt && at < endAt),
    ...createEdgePoints(endAt),
  ];
}
