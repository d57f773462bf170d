import type { CharacteristicWrite } from '../devices/device';
import type { Timestamp } from '../time/timestamp';

/** HomeKit's limit for one home, the user's own scenes included. */
export const HOME_SCENE_LIMIT = 100;

/** A HomeKit scene with its one-time timer trigger. */
export interface HubScene {
  /** Unique among this app's scenes; letters and digits only, because it ends the scene's name. */
  key: string;
  /** A whole minute in the future. */
  fireAt: Timestamp;
  /** The hub runs these in no defined order and with no transition. */
  writes: CharacteristicWrite[];
}
