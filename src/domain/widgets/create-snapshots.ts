import { clipTimeline } from './clip-timeline';
import {
  createDebtTimeline,
  createNightTimeline,
  type SleepTimelineInput,
} from './sleep-timelines';
import { createWakeWindowTimeline, type WakeWindowTimelineInput } from './wake-window-timeline';
import { WIDGET_NOTICES } from './widget-notices';
import { SNAPSHOT_VERSION, type WidgetSnapshot } from './widget-snapshot';
import { isFeatureUnlocked } from '../subscription/entitlement';
import type { Subscription } from '../subscription/subscription';
import type { Timestamp } from '../time/timestamp';

export interface SnapshotInput extends SleepTimelineInput, WakeWindowTimelineInput {
  subscription: Omit<Subscription, 'planId'>;
  now: Timestamp;
}

interface WidgetSnapshots {
  current: WidgetSnapshot;
  /** For when the health store has a night that the app has not read yet. */
  stale: WidgetSnapshot;
}

export function createSnapshots(input: SnapshotInput): WidgetSnapshots {
  const { now } = input;
  const lockAt = getLockAt(input);
  const debtTimeline = createDebtTimeline(input);
  const current: WidgetSnapshot = {
    version: SNAPSHOT_VERSION,
    night: clipTimeline(createNightTimeline(input), now, lockAt),
    debt: clipTimeline(debtTimeline, now, lockAt),
    wakeWindow: clipTimeline(createWakeWindowTimeline(input), now, lockAt),
  };
  const stale: WidgetSnapshot = {
    ...current,
    night: clipTimeline([{ endAt: null, notice: WIDGET_NOTICES.newNight }], now, lockAt),
    debt: clipTimeline(debtTimeline.slice(-1), now, lockAt),
  };
  return { current, stale };
}

/** A subscription renews while the app does not run, so only one that ends has a deadline. */
function getLockAt({ subscription, now }: SnapshotInput): Timestamp | null {
  if (!isFeatureUnlocked(subscription.entitlement, 'widgets')) return now;
  return subscription.willRenew ? null : subscription.expiresAt;
}
