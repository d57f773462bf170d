import type { VirtualClock } from './virtual-clock';
import { SECOND_MS } from '../../src/domain/time/duration';
import type { Timestamp } from '../../src/domain/time/timestamp';
import type { WatchSignals } from '../../src/domain/watch/watch-message';
import type { CancelTimer } from '../../src/platform/clock';

export const BACKGROUND_REFRESH_INTERVAL_SEC = 15 * 60;

/** Holds the sleeper's readings, and hands them over at a fixed interval from a night's start. */
export class FakeWatchSensors {
  deliveryIntervalSec = BACKGROUND_REFRESH_INTERVAL_SEC;
  private unsentSignals: WatchSignals = { heartRate: [], motion: [] };
  private nightStartAt: Timestamp | null = null;
  private cancelTimer: CancelTimer | null = null;

  constructor(
    private readonly clock: VirtualClock,
    private readonly sendSignals: (signals: WatchSignals) => void,
  ) {}

  setSignals({ heartRate, motion }: WatchSignals, deliveryIntervalSec: number): void {
    this.unsentSignals = { heartRate: sortNewestFirst(heartRate), motion: sortNewestFirst(motion) };
    this.deliveryIntervalSec = deliveryIntervalSec;
    this.scheduleDelivery();
  }

  /** `null` stops the deliveries. */
  setNightStart(nightStartAt: Timestamp | null): void {
    if (nightStartAt === this.nightStartAt) return;
    this.nightStartAt = nightStartAt;
    this.scheduleDelivery();
  }

  private scheduleDelivery(): void {
    this.cancelTimer?.();
    const { heartRate, motion } = this.unsentSignals;
    const nextReadingAt = Math.min(heartRate.at(-1)?.at ?? Infinity, motion.at(-1)?.at ?? Infinity);
    if (this.nightStartAt === null || nextReadingAt === Infinity) return;

    const intervalMs = this.deliveryIntervalSec * SECOND_MS;
    const elapsedMs = Math.max(nextReadingAt, this.clock.now()) - this.nightStartAt;
    const intervalCount = Math.max(1, Math.ceil(elapsedMs / intervalMs));
    this.cancelTimer = this.clock.scheduleAt(this.nightStartAt + intervalCount * intervalMs, () => {
      const now = this.clock.now();
      this.sendSignals({ heartRate: removeUpTo(heartRate, now), motion: removeUpTo(motion, now) });
      this.scheduleDelivery();
    });
  }
}

function sortNewestFirst<Reading extends { at: Timestamp }>(
  readings: readonly Reading[],
): Reading[] {
  return [...readings].sort((first, second) => second.at - first.at);
}

/** Returns the removed readings in time order. */
function removeUpTo<Reading extends { at: Timestamp }>(
  newestFirst: Reading[],
  endAt: Timestamp,
): Reading[] {
  return newestFirst.splice(newestFirst.findLastIndex(({ at }) => at > endAt) + 1).reverse();
}
