import { createNanoEvents } from 'nanoevents';
import { ok } from 'neverthrow';

import type { AppProcess } from './app-process';
import type { VirtualClock } from './virtual-clock';
import type { Timestamp } from '../../src/domain/time/timestamp';
import type { Shortcuts } from '../../src/platform/shortcuts';

export class FakeShortcuts {
  private readonly events = createNanoEvents<{ request: () => void }>();
  private requestedAt: Timestamp | null = null;

  constructor(private readonly clock: VirtualClock) {}

  /** Performs the intent. Opening the app, which iOS also does, is up to the caller. */
  runStartNight(): void {
    this.requestedAt = this.clock.now();
    this.events.emit('request');
  }

  connect(appProcess: AppProcess): Shortcuts {
    return {
      takeStartNightRequest: () =>
        appProcess.callNative(() => {
          const { requestedAt } = this;
          this.requestedAt = null;
          return ok(requestedAt);
        }),
      subscribe: (listener) =>
        appProcess.subscribe((guarded) => this.events.on('request', guarded), listener),
    };
  }
}
