import Joi from 'joi';

import { NativeBridge, type NativeDependencies } from './native-bridge';
import type { Timestamp } from '../domain/time/timestamp';
import type { Shortcuts } from '../platform/shortcuts';

const requestedAtSchema = Joi.number<Timestamp | null>().allow(null);

export function createIosShortcuts(dependencies: NativeDependencies): Shortcuts {
  const { nativeModule } = dependencies;
  const bridge = new NativeBridge(dependencies, 'shortcut_payload_invalid');

  return {
    takeStartNightRequest: () =>
      bridge.runQuery(requestedAtSchema, () => nativeModule.takeStartNightRequest()),
    subscribe: (listener) => bridge.addListeners({ onStartNightRequest: listener }),
  };
}
