import { MINUTE_MS } from '../../src/domain/time/duration';
import type { Timestamp } from '../../src/domain/time/timestamp';
import type { DeviceWrite } from '../fakes/fake-home';

const MAX_WRITE_GAP_MS = 2 * MINUTE_MS;

/** A run of writes to one device, with one origin and one outcome: usually a ramp. */
export interface DeviceActivity {
  startAt: Timestamp;
  writeCount: number;
  lastWrite: DeviceWrite;
}

/** Newest first. */
export function listDeviceActivity(writes: readonly DeviceWrite[]): DeviceActivity[] {
  const activities: DeviceActivity[] = [];
  for (const write of writes) {
    const activity = activities.find(({ lastWrite }) => lastWrite.deviceId === write.deviceId);
    if (activity && isSameRun(activity.lastWrite, write)) {
      activity.writeCount += 1;
      activity.lastWrite = write;
    } else {
      activities.unshift({ startAt: write.at, writeCount: 1, lastWrite: write });
    }
  }
  return activities;
}

function isSameRun(previous: DeviceWrite, next: DeviceWrite): boolean {
  const hasSameOutcome = previous.origin === next.origin && previous.accepted === next.accepted;
  return hasSameOutcome && next.at - previous.at <= MAX_WRITE_GAP_MS;
}
