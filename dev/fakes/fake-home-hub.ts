import { createNanoEvents } from 'nanoevents';
import { err, ok, type Result } from 'neverthrow';

import type { AppProcess } from './app-process';
import type { FakeHome } from './fake-home';
import type { VirtualClock } from './virtual-clock';
import { HOME_SCENE_LIMIT, type HubScene } from '../../src/domain/hub/hub-scene';
import { MINUTE_MS } from '../../src/domain/time/duration';
import type { CancelTimer } from '../../src/platform/clock';
import type { HomeHub, HubInventory } from '../../src/platform/home-hub';
import type { PlatformError, PlatformResult } from '../../src/platform/platform-result';

const SCENE_KEY_PATTERN = /^[a-z0-9]+$/i;

interface InstalledScene extends HubScene {
  homeId: string;
  cancelTrigger: CancelTimer;
}

/** Runs timer triggers without the phone. A scene stays installed after its trigger has fired. */
export class FakeHomeHub {
  readonly events = createNanoEvents<{ change: () => void }>();
  /** The app's scenes. */
  scenes: InstalledScene[] = [];
  maximumSceneCount = 0;
  /** The user's own scenes in each home. */
  otherSceneCount = 0;
  /** Every change times out, as it does while the hub is offline. */
  isFailing = false;

  constructor(
    private readonly clock: VirtualClock,
    private readonly home: FakeHome,
  ) {}

  connect(appProcess: AppProcess): HomeHub {
    const changeHome = (
      homeId: string,
      operation: () => Result<void, PlatformError>,
    ): PlatformResult =>
      appProcess.callNative(() => {
        const home = this.home.listHomes().find(({ id }) => id === homeId);
        if (!home) return err({ code: 'not_found' as const });
        if (this.isFailing) return err({ code: 'timeout' as const });
        if (!home.isAdministrator) return err({ code: 'denied' as const });
        return this.home.checkWritePermission(appProcess).andThen(operation);
      });
    return {
      listScenes: () =>
        appProcess.callNative(() => this.home.checkAccess().map(() => this.listInventories())),
      installScene: (homeId, scene) => changeHome(homeId, () => this.installScene(homeId, scene)),
      rescheduleScene: (homeId, key, fireAt) =>
        changeHome(homeId, () => {
          const scene = this.findScene(homeId, key);
          return scene ? this.setTrigger(homeId, { ...scene, fireAt }) : err({ code: 'not_found' });
        }),
      removeScene: (homeId, key) =>
        changeHome(homeId, () => {
          this.removeScene(homeId, key);
          return ok();
        }),
    };
  }

  private listInventories(): HubInventory[] {
    return this.home.listHomes().map(({ id }) => ({
      homeId: id,
      sceneKeys: this.scenes.filter(({ homeId }) => homeId === id).map(({ key }) => key),
      otherSceneCount: this.otherSceneCount,
    }));
  }

  private installScene(homeId: string, scene: HubScene): Result<void, PlatformError> {
    const hasHub = this.home.listHomes().some((home) => home.id === homeId && home.hasHub);
    if (!hasHub) return err({ code: 'unavailable' });
    if (this.scenes.length + this.otherSceneCount >= HOME_SCENE_LIMIT) {
      return err({ code: 'limit_reached' });
    }
    const targets = new Set(scene.writes.map((write) => write.deviceId + write.characteristic));
    const hasValidWrites = targets.size > 0 && targets.size === scene.writes.length;
    const hasValidKey = SCENE_KEY_PATTERN.test(scene.key) && !this.findScene(homeId, scene.key);
    return hasValidWrites && hasValidKey ? this.setTrigger(homeId, scene) : err({ code: 'failed' });
  }

  private setTrigger(homeId: string, scene: HubScene): Result<void, PlatformError> {
    const { key, fireAt, writes } = scene;
    if (fireAt <= this.clock.now() || fireAt % MINUTE_MS !== 0) return err({ code: 'failed' });
    this.removeScene(homeId, key);
    const cancelTrigger = this.clock.scheduleAt(fireAt, () => {
      // The order is undefined on a real hub. Reversing it exposes a plan that depends on it.
      for (const write of [...writes].reverse()) this.home.applyWrite(write, 'hub');
    });
    this.scenes = [...this.scenes, { homeId, key, fireAt, writes, cancelTrigger }];
    this.maximumSceneCount = Math.max(this.maximumSceneCount, this.scenes.length);
    this.events.emit('change');
    return ok();
  }

  private removeScene(homeId: string, key: string): void {
    const removedScene = this.findScene(homeId, key);
    if (!removedScene) return;
    removedScene.cancelTrigger();
    this.scenes = this.scenes.filter((scene) => scene !== removedScene);
    this.events.emit('change');
  }

  private findScene(homeId: string, key: string): InstalledScene | undefined {
    return this.scenes.find((scene) => scene.homeId === homeId && scene.key === key);
  }
}
