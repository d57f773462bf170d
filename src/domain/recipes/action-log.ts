import type { ActionAttribute } from './recipe';
import type { DeviceRole } from '../devices/device';
import type { Timestamp } from '../time/timestamp';

export type ActionResult = 'ok' | 'unreachable' | 'failed' | 'skipped' | 'cancelled' | 'scheduled';

export type ActionReason = 'light_off' | 'manual_change' | 'background' | 'hub';

/** One row per action. It copies the names so that it outlives a deleted recipe or device. */
export interface ActionLogEntry {
  id: string;
  nightId: string;
  recipeId: string | null;
  recipeName: string | null;
  deviceId: string;
  deviceName: string;
  deviceRole: DeviceRole;
  attribute: ActionAttribute;
  /** Percent with 0 for off, or °C. `null` when the device was never read. */
  startValue: number | null;
  endValue: number | null;
  at: Timestamp;
  endAt: Timestamp;
  result: ActionResult;
  detail: ActionReason | null;
}
