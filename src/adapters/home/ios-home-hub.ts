import Joi from 'joi';

import type { HomeHub, HubInventory } from '../../platform/home-hub';
import { captureErrors } from '../capture-errors';
import { NativeBridge, type NativeDependencies } from '../native-bridge';

const inventoriesSchema = Joi.array<HubInventory[]>().items(
  Joi.object<HubInventory>({
    homeId: Joi.string(),
    sceneKeys: Joi.array().items(Joi.string()),
    otherSceneCount: Joi.number().integer().min(0),
  }),
);

export function createIosHomeHub(dependencies: NativeDependencies): HomeHub {
  const { nativeModule } = dependencies;
  const bridge = new NativeBridge(dependencies, 'hub_payload_invalid');

  return {
    listScenes: () => bridge.runQuery(inventoriesSchema, () => nativeModule.listHubScenes()),
    installScene: (homeId, scene) =>
      captureErrors(() => nativeModule.installHubScene(homeId, JSON.stringify(scene))),
    rescheduleScene: (homeId, key, fireAt) =>
      captureErrors(() => nativeModule.rescheduleHubScene(homeId, key, fireAt)),
    removeScene: (homeId, key) => captureErrors(() => nativeModule.removeHubScene(homeId, key)),
  };
}
