import type { Timestamp } from '../domain/time/timestamp';
import type { CancelTimer } from '../platform/clock';
import type { ErrorCode } from '../platform/error-reporter';
import type { Platform } from '../platform/platform';
import type { Unsubscribe } from '../platform/platform-result';

type Task = () => unknown;

export interface DeadlineTimer {
  /** Replaces the previous deadline. `null` cancels it. */
  setDeadline(at: Timestamp | null): void;
}

/**
 * Owns the background work of all services: it reports a failed task by code, and `dispose` ends
 * every timer and subscription, so that no service needs its own teardown.
 */
export class TaskRunner {
  private readonly cleanups = new Set<() => void>();
  private isDisposed = false;

  constructor(
    private readonly dependencies: Pick<Platform, 'clock' | 'errorReporter' | 'lifecycle'>,
  ) {}

  /** Runs `task` and reports `errorCode` if it throws. Never rejects. */
  async runGuarded(errorCode: ErrorCode, task: Task): Promise<void> {
    if (this.isDisposed) return;
    try {
      await task();
    } catch (error) {
      this.reportFailure(errorCode, error);
    }
  }

  /** `runGuarded` for a caller that does not wait. */
  runInBackground(errorCode: ErrorCode, task: Task): void {
    void this.runGuarded(errorCode, task);
  }

  runOnForeground(errorCode: ErrorCode, task: Task): void {
    this.addSubscription(
      this.dependencies.lifecycle.subscribe((isForeground) => {
        if (isForeground) this.runInBackground(errorCode, task);
      }),
    );
  }

  createTimer(errorCode: ErrorCode, task: Task): DeadlineTimer {
    let cancelTimer: CancelTimer | null = null;
    return {
      setDeadline: (at) => {
        cancelTimer?.();
        cancelTimer =
          at === null ? null : this.scheduleAt(at, () => this.runInBackground(errorCode, task));
      },
    };
  }

  /** Resolves at `at`, or as soon as `signal` aborts. */
  waitUntil(at: Timestamp, signal?: AbortSignal): Promise<void> {
    if (signal?.aborted || at <= this.dependencies.clock.now()) return Promise.resolve();
    return new Promise((resolve) => {
      const finishWaiting = (): void => {
        cancelTimer();
        signal?.removeEventListener('abort', finishWaiting);
        resolve();
      };
      const cancelTimer = this.scheduleAt(at, finishWaiting);
      signal?.addEventListener('abort', finishWaiting);
    });
  }

  /** Registers a subscription to the platform, which outlives the services. */
  addSubscription(unsubscribe: Unsubscribe): void {
    if (this.isDisposed) unsubscribe();
    else this.cleanups.add(unsubscribe);
  }

  dispose(): void {
    this.isDisposed = true;
    for (const cleanup of this.cleanups) cleanup();
    this.cleanups.clear();
  }

  private scheduleAt(at: Timestamp, callback: () => void): CancelTimer {
    const cancelClockTimer = this.dependencies.clock.scheduleAt(at, () => {
      this.cleanups.delete(cancelClockTimer);
      callback();
    });
    this.addSubscription(cancelClockTimer);
    return () => {
      this.cleanups.delete(cancelClockTimer);
      cancelClockTimer();
    };
  }

  private reportFailure(errorCode: ErrorCode, error: unknown): void {
    // A task that was in flight during `dispose` fails on the closed database, as intended.
    if (!this.isDisposed) this.dependencies.errorReporter.reportError(errorCode, error);
  }
}
