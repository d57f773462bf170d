import type { PlatformResult, Unsubscribe } from './platform-result';
import type { Timestamp } from '../domain/time/timestamp';
import type { WatchContext } from '../domain/watch/watch-context';

export interface WatchConnection {
  isPaired: boolean;
  isAppInstalled: boolean;
  /** Background refresh needs one of our complications on the active watch face. */
  isComplicationEnabled: boolean;
  isReachable: boolean;
}

export interface WatchInboxEntry {
  /** Unique per delivery: two copies of one message are two entries. */
  entryId: string;
  receivedAt: Timestamp;
  /** Unvalidated JSON text of a `WatchMessage`. */
  json: string;
}

export interface WatchSession {
  getConnection(): PlatformResult<WatchConnection>;
  /** Returns one page of the stored entries, oldest first, without removing them. */
  readInbox(offset: number, limit: number): PlatformResult<WatchInboxEntry[]>;
  removeInboxEntries(entryIds: readonly string[]): PlatformResult;
  /** Succeeds without a watch too: the newest context is sent when one becomes available. */
  updateContext(context: WatchContext): PlatformResult;
  /** Rings the watch. Fails with `unreachable` unless the watch app is running and rang. */
  sendHaptic(): PlatformResult;
  subscribe(listener: (event: 'inboxChanged' | 'connectionChanged') => void): Unsubscribe;
}
