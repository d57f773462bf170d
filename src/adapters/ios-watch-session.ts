import Joi from 'joi';

import { captureErrors } from './capture-errors';
import { NativeBridge, type NativeDependencies } from './native-bridge';
import type { WatchConnection, WatchInboxEntry, WatchSession } from '../platform/watch-session';

const connectionSchema = Joi.object<WatchConnection>({
  isPaired: Joi.boolean(),
  isAppInstalled: Joi.boolean(),
  isComplicationEnabled: Joi.boolean(),
  isReachable: Joi.boolean(),
});

const entriesSchema = Joi.array<WatchInboxEntry[]>().items(
  Joi.object<WatchInboxEntry>({
    entryId: Joi.string(),
    receivedAt: Joi.number(),
    // Any text passes, so that the caller can remove a malformed message from the inbox.
    json: Joi.string().allow(''),
  }),
);

export function createIosWatchSession(dependencies: NativeDependencies): WatchSession {
  const { nativeModule } = dependencies;
  const bridge = new NativeBridge(dependencies, 'watch_payload_invalid');

  return {
    getConnection: () => bridge.runQuery(connectionSchema, () => nativeModule.getWatchConnection()),
    readInbox: (offset, limit) =>
      bridge.runQuery(entriesSchema, () => nativeModule.readWatchInbox(offset, limit)),
    removeInboxEntries: (entryIds) =>
      captureErrors(() => nativeModule.removeWatchInboxEntries(entryIds)),
    updateContext: (context) =>
      captureErrors(() => nativeModule.updateWatchContext(JSON.stringify(context))),
    sendHaptic: () => captureErrors(() => nativeModule.sendWatchHaptic()),
    subscribe: (listener) =>
      bridge.addListeners({
        onWatchInboxChange: () => listener('inboxChanged'),
        onWatchConnectionChange: () => listener('connectionChanged'),
      }),
  };
}
