import type { PlatformResult, Unsubscribe } from './platform-result';
import type { Timestamp } from '../domain/time/timestamp';

/** The "Start night" App Intent, which Siri, Shortcuts and automations run. */
export interface Shortcuts {
  /** Returns when the intent last ran, and clears the request. `null` without a request. */
  takeStartNightRequest(): PlatformResult<Timestamp | null>;
  /** Reports each new request. One that launched the app precedes the subscription. */
  subscribe(listener: () => void): Unsubscribe;
}
