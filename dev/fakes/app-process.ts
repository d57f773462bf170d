import { createNanoEvents } from 'nanoevents';

import type { AppLifecycle } from '../../src/platform/app-lifecycle';
import type { Unsubscribe } from '../../src/platform/platform-result';

/** JavaScript runs in `foreground` and `background`. */
type ProcessState = 'foreground' | 'background' | 'suspended' | 'terminated';

/**
 * One launch of the app. Every call from the app to a fake, and every callback into the app,
 * passes through it, so that suspension delays them and termination drops them, as iOS does.
 */
export class AppProcess {
  readonly events = createNanoEvents<{ stateChange: (state: ProcessState) => void }>();
  private readonly lifecycleEvents = createNanoEvents<{
    change: (isForeground: boolean) => void;
  }>();
  private state: ProcessState = 'foreground';
  private queuedCallbacks: (() => void)[] = [];
  private remainingCallCount = Infinity;

  getState(): ProcessState {
    return this.state;
  }

  isForeground(): boolean {
    return this.state === 'foreground';
  }

  setState(state: ProcessState): void {
    if (this.state === 'terminated' || this.state === state) return;
    const wasForeground = this.isForeground();
    this.state = state;
    // On a phone, overdue timers also run before the lifecycle event arrives.
    for (const callback of this.queuedCallbacks.splice(0)) this.dispatch(callback);
    if (wasForeground !== this.isForeground()) this.lifecycleEvents.emit('change', !wasForeground);
    this.events.emit('stateChange', state);
  }

  /** Simulates a crash in the middle of an operation: the call after `callCount` never runs. */
  terminateAfterCalls(callCount: number): void {
    this.remainingCallCount = callCount;
  }

  /** Runs `operation` for the app. After termination it does not run and never settles. */
  callNative<T>(operation: () => T | Promise<T>): Promise<T> {
    this.remainingCallCount -= 1;
    if (this.remainingCallCount < 0) this.setState('terminated');
    return new Promise((resolve) => {
      if (this.state === 'terminated') return;
      const outcome = (async () => operation())();
      const deliverOutcome = (): void => this.dispatch(() => resolve(outcome));
      outcome.then(deliverOutcome, deliverOutcome);
    });
  }

  /** Registers the app's `listener` through `register`, behind this process's state. */
  subscribe<Arguments extends unknown[]>(
    register: (listener: (...args: Arguments) => void) => Unsubscribe,
    listener: (...args: Arguments) => void,
  ): Unsubscribe {
    let isSubscribed = true;
    const unregister = register((...args) =>
      this.dispatch(() => {
        if (isSubscribed) listener(...args);
      }),
    );
    return () => {
      isSubscribed = false;
      unregister();
    };
  }

  createLifecycle(): AppLifecycle {
    return {
      isForeground: () => this.isForeground(),
      subscribe: (listener) =>
        this.subscribe((guarded) => this.lifecycleEvents.on('change', guarded), listener),
    };
  }

  private dispatch(callback: () => void): void {
    if (this.state === 'suspended') this.queuedCallbacks.push(callback);
    else if (this.state !== 'terminated') callback();
  }
}
