import { ok } from 'neverthrow';

import type { ScheduledScene } from '../../domain/hub/hub-scene';
import type { HomeHub, HubInventory } from '../../platform/home-hub';
import type { PlatformResult } from '../../platform/platform-result';

interface InstalledScene {
  homeId: string;
  /** `null` for a scene that the stored schedule does not list. */
  scene: ScheduledScene | null;
  /** False for a scene of an earlier process, which may have died before it set the trigger. */
  isTriggerConfirmed: boolean;
}

/** Makes the hub's scenes match a schedule, with as few HomeKit calls as possible. */
export class SceneInstaller {
  private installedScenes = new Map<string, InstalledScene>();
  private inventories: HubInventory[] | null = null;

  constructor(private readonly homeHub: HomeHub) {}

  /** Asks the hub what it holds, on the first call and after a failure or `expireInventory`. */
  async loadInventory(storedScenes: readonly ScheduledScene[]): PlatformResult {
    if (this.inventories) return ok();
    return (await this.homeHub.listScenes()).map((inventories) => {
      this.inventories = inventories;
      this.installedScenes = new Map();
      for (const { homeId, sceneKeys } of inventories) {
        for (const key of sceneKeys) {
          const scene = storedScenes.find((stored) => stored.key === key) ?? null;
          this.installedScenes.set(key, { homeId, scene, isTriggerConfirmed: false });
        }
      }
    });
  }

  expireInventory(): void {
    this.inventories = null;
  }

  countOtherScenes(homeId: string): number {
    return this.inventories?.find((inventory) => inventory.homeId === homeId)?.otherSceneCount ?? 0;
  }

  listInstalledScenes(): ScheduledScene[] {
    return [...this.installedScenes.values()].flatMap(({ scene }) => scene ?? []);
  }

  /**
   * Stops at the first failure. An obsolete scene is removed just before each new one is added, so
   * the count stays within the limit and a lock in between leaves a nearly complete schedule.
   */
  async installSchedule(scenes: readonly ScheduledScene[]): PlatformResult {
    const obsoleteKeys = this.listObsoleteKeys(scenes);
    const newSceneCount = scenes.filter(({ key }) => !this.installedScenes.has(key)).length;
    // Surplus scenes go first: they belong to recipes that must not run again.
    for (const key of obsoleteKeys.splice(0, obsoleteKeys.length - newSceneCount)) {
      const result = await this.removeScene(key);
      if (result.isErr()) return result;
    }
    for (const scene of this.orderUpdates(scenes)) {
      const installed = this.installedScenes.get(scene.key);
      const result = installed
        ? await this.updateScene(scene, installed)
        : await this.addScene(scene, obsoleteKeys.shift());
      if (result.isErr()) return result;
    }
    return ok();
  }

  /**
   * Latest first, and the restore last. An interrupted removal then leaves neither a sunrise's
   * power without its minimum level, nor a change without its restore.
   */
  private listObsoleteKeys(scenes: readonly ScheduledScene[]): string[] {
    const getPriority = ({ scene }: InstalledScene): number =>
      scene && scene.group !== 'restore' ? scene.fireAt : 0;
    return [...this.installedScenes]
      .filter(([key]) => !scenes.some((scene) => scene.key === key))
      .sort(([, first], [, second]) => getPriority(second) - getPriority(first))
      .map(([key]) => key);
  }

  /**
   * Postponed scenes move last to first. An interrupted update then keeps the steps of a ramp in
   * order, so a sunrise never has its power before its minimum level.
   */
  private orderUpdates(scenes: readonly ScheduledScene[]): ScheduledScene[] {
    const isPostponed = ({ key, fireAt }: ScheduledScene): boolean =>
      fireAt > (this.installedScenes.get(key)?.scene?.fireAt ?? Infinity);
    return [
      ...scenes.filter(isPostponed).reverse(),
      ...scenes.filter((scene) => !isPostponed(scene)),
    ];
  }

  private async addScene(scene: ScheduledScene, replacedKey?: string): PlatformResult {
    const removal = replacedKey === undefined ? ok() : await this.removeScene(replacedKey);
    if (removal.isErr()) return removal;
    const { homeId, key, fireAt, writes } = scene;
    return (await this.homeHub.installScene(homeId, { key, fireAt, writes })).map(() =>
      this.confirmScene(scene),
    );
  }

  private async updateScene(scene: ScheduledScene, installed: InstalledScene): PlatformResult {
    const isCurrent = installed.isTriggerConfirmed && installed.scene?.fireAt === scene.fireAt;
    const result = isCurrent
      ? ok()
      : await this.homeHub.rescheduleScene(scene.homeId, scene.key, scene.fireAt);
    if (result.isOk() || result.error.code !== 'not_found')
      return result.map(() => this.confirmScene(scene));

    // The scene lost its trigger, to an interrupted install or in the Home app.
    return this.addScene(scene, scene.key);
  }

  private async removeScene(key: string): PlatformResult {
    const installed = this.installedScenes.get(key);
    const result = installed ? await this.homeHub.removeScene(installed.homeId, key) : ok();
    if (result.isOk()) this.installedScenes.delete(key);
    return result;
  }

  private confirmScene(scene: ScheduledScene): void {
    this.installedScenes.set(scene.key, { homeId: scene.homeId, scene, isTriggerConfirmed: true });
  }
}
