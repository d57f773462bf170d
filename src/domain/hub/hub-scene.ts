import type { CharacteristicWrite, DeviceState } from '../devices/device';
import type { ActionLogEntry } from '../recipes/action-log';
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

/** In the order in which they occur in a night. `awake` cannot be predicted. */
export const HUB_TRIGGERS = ['asleep_onset', 'core', 'deep', 'rem', 'wake_window'] as const;
export type HubTrigger = (typeof HUB_TRIGGERS)[number];

/** A scene with what the app must record once its time has passed. */
export interface PlannedScene extends Omit<HubScene, 'key'> {
  nightId: string;
  /** The recipes of one trigger share their scenes, so that any number of recipes fits. */
  group: HubTrigger | 'restore';
  /** The group's `scheduled` rows. Only its first scene has them. */
  logEntries: ActionLogEntry[];
  /** Each thermostat and fan that the group sets, with its state before. First scene only. */
  priorStates: Record<string, DeviceState>;
}

export interface ScheduledScene extends PlannedScene, HubScene {
  homeId: string;
}

/** One scene, at the later time, that leaves the devices as the two would. */
export function mergeScenes<Scene extends PlannedScene>(earlier: Scene, later: Scene): Scene {
  const writes = new Map(
    [...earlier.writes, ...later.writes].map((write) => [
      `${write.deviceId}/${write.characteristic}`,
      write,
    ]),
  );
  return { ...earlier, fireAt: later.fireAt, writes: [...writes.values()] };
}
