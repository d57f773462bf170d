import { Mutex } from 'async-mutex';
import { createNanoEvents } from 'nanoevents';

import type { AppProcess } from './app-process';
import type { TimeZone } from '../../src/domain/time/local-time';
import type { Timestamp } from '../../src/domain/time/timestamp';
import type { CancelTimer, Clock } from '../../src/platform/clock';

interface Timer {
  at: Timestamp;
  callback: () => void;
}

export interface VirtualClockOptions {
  startAt: Timestamp;
  timeZone: TimeZone;
  /** Resolves after the runtime has drained its microtask queue. */
  waitForMacrotask: () => Promise<void>;
}

/** The simulated world's time. It moves only in `advanceTo`, and runs on without the app. */
export class VirtualClock {
  readonly events = createNanoEvents<{ advance: () => void }>();
  timeZone: TimeZone;
  private currentAt: Timestamp;
  /** Sorted by `at`, and by creation among equal times. */
  private timers: Timer[] = [];
  private readonly pendingOperations = new Set<Promise<unknown>>();
  private readonly mutex = new Mutex();

  constructor(private readonly options: VirtualClockOptions) {
    this.currentAt = options.startAt;
    this.timeZone = options.timeZone;
  }

  now(): Timestamp {
    return this.currentAt;
  }

  scheduleAt(at: Timestamp, callback: () => void): CancelTimer {
    const timer = { at, callback };
    const laterIndex = this.timers.findIndex((other) => other.at > at);
    this.timers.splice(laterIndex === -1 ? this.timers.length : laterIndex, 0, timer);
    return () => {
      const index = this.timers.indexOf(timer);
      if (index !== -1) this.timers.splice(index, 1);
    };
  }

  /** Fires each timer up to and including `targetAt`, and lets the app become idle after each. */
  advanceTo(targetAt: Timestamp): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await this.waitForIdle();
      for (let timer = this.timers[0]; timer && timer.at <= targetAt; timer = this.timers[0]) {
        this.timers.shift();
        this.currentAt = Math.max(this.currentAt, timer.at);
        timer.callback();
        await this.waitForIdle();
      }
      this.currentAt = Math.max(this.currentAt, targetAt);
      this.events.emit('advance');
    });
  }

  advanceBy(durationMs: number): Promise<void> {
    return this.advanceTo(this.currentAt + durationMs);
  }

  /** Resolves when everything that needs no virtual time has finished. */
  async waitForIdle(): Promise<void> {
    do {
      await Promise.allSettled(this.pendingOperations);
      await this.options.waitForMacrotask();
    } while (this.pendingOperations.size > 0);
  }

  /** Holds virtual time still during an operation that takes real time, such as a query. */
  async trackOperation<T>(operation: Promise<T>): Promise<T> {
    this.pendingOperations.add(operation);
    try {
      return await operation;
    } finally {
      this.pendingOperations.delete(operation);
    }
  }

  connect(appProcess: AppProcess): Clock {
    return {
      now: () => this.currentAt,
      getTimeZone: () => this.timeZone,
      scheduleAt: (at, callback) =>
        appProcess.subscribe((listener) => this.scheduleAt(at, listener), callback),
      yieldToEventLoop: () =>
        appProcess.callNative(() => this.trackOperation(this.options.waitForMacrotask())),
    };
  }
}
