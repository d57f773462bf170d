import { createNanoEvents } from 'nanoevents';
import { err, ok } from 'neverthrow';

import type { AppProcess } from './app-process';
import type { WatchFiring } from './fake-watch-alarm';
import { FakeWatchApp } from './fake-watch-app';
import { FakeWatchTransport } from './fake-watch-transport';
import type { VirtualClock } from './virtual-clock';
import type { Timestamp } from '../../src/domain/time/timestamp';
import type { CommandMessage } from '../../src/domain/watch/watch-message';
import type {
  WatchConnection,
  WatchInboxEntry,
  WatchSession,
} from '../../src/platform/watch-session';

type WatchSetup = Omit<WatchConnection, 'isReachable'>;

/** The phone's native side of the watch link, connected to a simulated watch app. */
export class FakeWatch {
  readonly events = createNanoEvents<{
    change: () => void;
    /** A message with `dismissedTargetAt` reached Swift, whether or not JavaScript runs. */
    alarmDismissal: (targetAt: Timestamp, sentAt: Timestamp) => void;
    /** The same for a `snoozeAlarm` command. */
    alarmSnooze: (sentAt: Timestamp) => void;
    sessionEvent: (event: 'inboxChanged' | 'connectionChanged') => void;
  }>();
  readonly transport: FakeWatchTransport;
  readonly app: FakeWatchApp;
  setup: WatchSetup = { isPaired: true, isAppInstalled: true, isComplicationEnabled: true };
  inbox: WatchInboxEntry[] = [];
  private receivedEntryCount = 0;

  constructor(private readonly clock: VirtualClock) {
    this.transport = new FakeWatchTransport(clock);
    this.app = new FakeWatchApp(clock, this.transport);
    this.app.events.on('change', () => this.events.emit('change'));
    this.app.events.on('stateChange', () => this.events.emit('sessionEvent', 'connectionChanged'));
    this.transport.events.on('messageArrival', (message) => {
      if (message.type === 'command') this.emitAlarmCommand(message);
      this.receiveJson(JSON.stringify(message));
    });
  }

  get firings(): readonly WatchFiring[] {
    return this.app.alarm.firings;
  }

  changeSetup(changes: Partial<WatchSetup>): void {
    this.setup = { ...this.setup, ...changes };
    if (!this.setup.isPaired || !this.setup.isAppInstalled) this.app.setState('not_running');
    this.events.emit('sessionEvent', 'connectionChanged');
    this.events.emit('change');
  }

  /** Stores any text as an inbox entry, as Swift does. */
  receiveJson(json: string): void {
    this.receivedEntryCount += 1;
    const entryId = `entry-${this.receivedEntryCount}`;
    this.inbox.push({ entryId, receivedAt: this.clock.now(), json });
    this.events.emit('sessionEvent', 'inboxChanged');
  }

  connect(appProcess: AppProcess): WatchSession {
    return {
      getConnection: () =>
        appProcess.callNative(() => ok({ ...this.setup, isReachable: this.app.isReachable() })),
      readInbox: (offset, limit) =>
        appProcess.callNative(() => ok(this.inbox.slice(offset, offset + limit))),
      removeInboxEntries: (entryIds) =>
        appProcess.callNative(() => {
          const removedIds = new Set(entryIds);
          this.inbox = this.inbox.filter(({ entryId }) => !removedIds.has(entryId));
          return ok();
        }),
      updateContext: (context) =>
        appProcess.callNative(() => {
          this.transport.sendContext(context);
          return ok();
        }),
      sendHaptic: () =>
        appProcess.callNative(() =>
          this.transport.canDeliverRingRequest() && this.app.alarm.startRinging('phone')
            ? ok()
            : err({ code: 'unreachable' as const }),
        ),
      subscribe: (listener) =>
        appProcess.subscribe((guarded) => this.events.on('sessionEvent', guarded), listener),
    };
  }

  private emitAlarmCommand({ command, dismissedTargetAt, sentAt }: CommandMessage): void {
    if (dismissedTargetAt !== null) this.events.emit('alarmDismissal', dismissedTargetAt, sentAt);
    else if (command === 'snoozeAlarm') this.events.emit('alarmSnooze', sentAt);
  }
}
