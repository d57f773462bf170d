import type { PlatformResult } from './platform-result';
import type { HubScene } from '../domain/hub/hub-scene';
import type { Timestamp } from '../domain/time/timestamp';

export interface HubInventory {
  homeId: string;
  /** Keys of this app's scenes and triggers, including those that an interrupted install left. */
  sceneKeys: string[];
  /** The user's own scenes, which count toward the home's limit. */
  otherSceneCount: number;
}

/** Scenes and timer triggers that a home hub runs without the phone. Never touches the user's. */
export interface HomeHub {
  listScenes(): PlatformResult<HubInventory[]>;
  installScene(homeId: string, scene: HubScene): PlatformResult;
  rescheduleScene(homeId: string, key: string, fireAt: Timestamp): PlatformResult;
  /** Succeeds when the scene does not exist. */
  removeScene(homeId: string, key: string): PlatformResult;
}
