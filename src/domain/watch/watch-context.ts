import type { WATCH_PROTOCOL_VERSION } from './watch-message';
import type { StageObservation } from '../sleep/live-stage';
import type { Timestamp } from '../time/timestamp';

export interface WatchAlarm {
  windowStartAt: Timestamp;
  /** Motion rings the watch from this time on, so that the sunrise comes first. */
  motionStartAt: Timestamp;
  targetAt: Timestamp;
  hapticOnly: boolean;
  phase: 'scheduled' | 'ringing' | 'snoozed';
  snoozeEndAt: Timestamp | null;
}

/** The phone's state as the watch shows it. Each context replaces the previous one. */
export interface WatchContext {
  version: typeof WATCH_PROTOCOL_VERSION;
  sentAt: Timestamp;
  night: { startAt: Timestamp; observation: StageObservation | null } | null;
  /** The next morning that is not dismissed. A new `targetAt` stops a ring for the old one. */
  alarm: WatchAlarm | null;
  recipeCount: number;
  nightLight: 'unavailable' | 'off' | 'on';
  /** The ids of the latest commands that JavaScript has handled. */
  acknowledgedCommandIds: string[];
}

export type WatchContextContent = Omit<
  WatchContext,
  'version' | 'sentAt' | 'acknowledgedCommandIds'
>;
