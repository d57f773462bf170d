import type { SleepHomeModule } from '../../../modules/sleep-home/sleep-home-module';
import { DAY_MS } from '../../domain/time/duration';
import type { TimeZone } from '../../domain/time/local-time';
import type { Timestamp } from '../../domain/time/timestamp';
import type { AppLifecycle } from '../../platform/app-lifecycle';
import type { CancelTimer, Clock } from '../../platform/clock';

/** Well below 2^31 ms, above which a `setTimeout` delay can overflow. */
const MAX_DELAY_MS = DAY_MS;

interface ClockDependencies {
  nativeModule: SleepHomeModule;
  lifecycle: AppLifecycle;
}

interface Timer {
  at: Timestamp;
  callback: () => void;
}

/**
 * Keeps one `setTimeout` for the earliest deadline, so that timers that are overdue after a
 * suspension fire in order. A delay is relative, so it is set again whenever the time may have jumped.
 */
export class IosClock implements Clock {
  /** Sorted by `at`, then by creation. */
  private timers: Timer[] = [];
  private timeoutId: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly dependencies: ClockDependencies) {
    dependencies.lifecycle.subscribe(() => this.restartTimeout());
    dependencies.nativeModule.addListener('onClockChange', () => this.restartTimeout());
  }

  now(): Timestamp {
    return Date.now();
  }

  /** Asks iOS, because Hermes keeps the offsets of the zone in which the app was launched. */
  getTimeZone(): TimeZone {
    const { nativeModule } = this.dependencies;
    const id = nativeModule.getTimeZoneId();
    return { id, getUtcOffsetMin: (at) => nativeModule.getUtcOffsetMin(id, at) };
  }

  scheduleAt(at: Timestamp, callback: () => void): CancelTimer {
    const timer = { at, callback };
    const index = this.timers.findLastIndex((other) => other.at <= at) + 1;
    this.timers.splice(index, 0, timer);
    if (index === 0) this.restartTimeout();
    return () => this.removeTimer(timer);
  }

  yieldToEventLoop(): Promise<void> {
    // React Native's `setImmediate` is a microtask, which would not let the screen render.
    return new Promise((resolve) => setTimeout(resolve, 0));
  }

  private removeTimer(timer: Timer): void {
    const isEarliest = timer === this.timers[0];
    this.timers = this.timers.filter((other) => other !== timer);
    if (isEarliest) this.restartTimeout();
  }

  private restartTimeout(): void {
    clearTimeout(this.timeoutId);
    const [timer] = this.timers;
    if (!timer) return;
    const delayMs = Math.min(Math.max(Math.ceil(timer.at - this.now()), 0), MAX_DELAY_MS);
    this.timeoutId = setTimeout(() => this.fireIfDue(timer), delayMs);
  }

  private fireIfDue(timer: Timer): void {
    if (this.now() < timer.at) {
      this.restartTimeout();
      return;
    }
    this.removeTimer(timer);
    timer.callback();
  }
}
