import type { ActionAttribute } from './recipe';
import type { DeviceRole } from '../devices/device';
import type { Timestamp } from '../time/timestamp';

export type ActionResult = 'ok' | 'unreachable' | 'failed' | 'skipped' | 'cancelled' | 'scheduled';

/** Why an action cannot run on its device. */
export type ActionProblem = 'device_deleted' | 'device_unmapped' | 'other_home' | 'unsupported';

/** Each comment begins with the results that the reason accompanies. */
export type ActionReason =
  /** `skipped` */
  | ActionProblem
  /** `ok`: the device already had the value, so nothing was written. */
  | 'already_set'
  /** `skipped`: brightness alone never turns a lamp on. */
  | 'light_off'
  /** `skipped`: the thermostat's mode is never changed. */
  | 'thermostat_off'
  /** `skipped`: a more recently updated recipe fired at the same time. */
  | 'overridden'
  /** `skipped`: a wake window recipe has taken over the device. */
  | 'wake_window'
  /** `skipped`: this action was unreachable earlier in the night. */
  | 'unreachable_earlier'
  /** `cancelled` or `skipped`: a person changed the device. */
  | 'manual_change'
  /** `cancelled` or `skipped`: the lamp is in use as the night light. */
  | 'night_light'
  /** `cancelled`: a later firing took over the device. */
  | 'superseded'
  /** `cancelled` */
  | 'night_ended'
  /** `cancelled`: the app was terminated during the ramp. */
  | 'interrupted'
  /** `unreachable`: neither the attempt nor its retry got a response. */
  | 'no_response'
  /** `failed`: the phone was locked or showed another app. */
  | 'background'
  /** `failed`: Home access is denied. */
  | 'access_denied'
  /** `failed`: the device rejected the write. */
  | 'device_error'
  /** `scheduled`: left to the home hub, which reports no outcome. */
  | 'hub';

/** One row per action. It copies the names so that it outlives a deleted recipe or device. */
export interface ActionLogEntry {
  id: string;
  nightId: string;
  recipeId: string;
  recipeName: string;
  deviceId: string;
  deviceName: string;
  deviceRole: DeviceRole;
  attribute: ActionAttribute;
  /** Percent with 0 for off (100 for on without a level), or °C. `null` when the device was never read. */
  startValue: number | null;
  endValue: number | null;
  at: Timestamp;
  endAt: Timestamp;
  result: ActionResult;
  detail: ActionReason | null;
}
