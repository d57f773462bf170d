import { Mutex } from 'async-mutex';
import { createNanoEvents } from 'nanoevents';
import { createStore } from 'zustand/vanilla';

import { WatchContextPublisher } from './watch-context-publisher';
import { readWatchInbox } from './watch-inbox';
import {
  deleteWatchMessagesBefore,
  insertWatchMessages,
  listWatchMessages,
} from '../../database/repositories/watch-message-repository';
import {
  deleteWatchSignalsBefore,
  insertWatchSignals,
} from '../../database/repositories/watch-signal-repository';
import { DAY_MS } from '../../domain/time/duration';
import type { Timestamp } from '../../domain/time/timestamp';
import { isCommandStale } from '../../domain/watch/stale-command';
import type { WatchContextContent } from '../../domain/watch/watch-context';
import {
  isEventMessage,
  mergeSignals,
  type AlarmRangMessage,
  type CommandMessage,
  type ReceivedWatchMessage,
  type WatchEventMessage,
  type WatchMessage,
  type WatchSignals,
} from '../../domain/watch/watch-message';
import type { WatchConnection } from '../../platform/watch-session';
import type { ServiceContext } from '../service-context';

const RETENTION_MS = 14 * DAY_MS;

interface WatchLinkState {
  connection: WatchConnection;
  batteryPercent: number | null;
  /** When the watch sent its latest status, or `null` if it has sent none. */
  statusAt: Timestamp | null;
  isContinuousTracking: boolean;
  confirmedTargetAt: Timestamp | null;
}

/** Keeps the message in the inbox, and unacknowledged, until the listener's `task` settles. */
type WaitUntil = (task: Promise<unknown>) => void;

interface WatchLinkEvents {
  /** The new readings of one inbox drain, in time order. Those that cannot be stored repeat. */
  signals: (signals: WatchSignals) => void;
  command: (message: CommandMessage, waitUntil: WaitUntil) => void;
  alarmRang: (message: AlarmRangMessage, waitUntil: WaitUntil) => void;
}

type Dependencies = Pick<
  ServiceContext,
  'clock' | 'database' | 'errorReporter' | 'tasks' | 'watchSession'
>;

/** Turns the watch's late, repeated and reordered messages into ordered events. */
export class WatchLink {
  readonly store = createStore<WatchLinkState>(() => ({
    connection: {
      isPaired: false,
      isAppInstalled: false,
      isComplicationEnabled: false,
      isReachable: false,
    },
    batteryPercent: null,
    statusAt: null,
    isContinuousTracking: false,
    confirmedTargetAt: null,
  }));
  readonly events = createNanoEvents<WatchLinkEvents>();
  private readonly contextPublisher: WatchContextPublisher;
  private readonly inboxMutex = new Mutex();
  private readonly handledMessages = new Map<string, WatchEventMessage>();
  private isInboxEnabled = false;

  constructor(private readonly dependencies: Dependencies) {
    this.contextPublisher = new WatchContextPublisher(dependencies);
  }

  async start(): Promise<void> {
    const { database, tasks, watchSession } = this.dependencies;
    const storedMessages = await database.read(listWatchMessages);
    this.applyLatestStatus(storedMessages);
    for (const message of storedMessages.filter(isEventMessage)) {
      this.handledMessages.set(message.id, message);
    }
    await this.contextPublisher.acknowledgeCommands(this.listHandledCommands().map(({ id }) => id));

    const processEnabledInbox = async (): Promise<void> => {
      if (this.isInboxEnabled) await this.processInbox();
    };
    tasks.addSubscription(
      watchSession.subscribe((event) => {
        if (event === 'inboxChanged') {
          tasks.runInBackground('watch_inbox_failed', processEnabledInbox);
        } else {
          tasks.runInBackground('watch_connection_failed', () => this.refreshConnection());
        }
      }),
    );
    tasks.runOnForeground('watch_inbox_failed', processEnabledInbox);
    tasks.runOnForeground('watch_connection_failed', () => this.refreshConnection());
    tasks.runOnForeground('watch_prune_failed', () => this.deleteExpiredRows());
    tasks.runInBackground('watch_prune_failed', () => this.deleteExpiredRows());
    await this.refreshConnection();
  }

  /**
   * Emits the waiting messages, and from then on each new one, so attach listeners first.
   * Never rejects: entries that could not be stored stay in the inbox for the next call.
   */
  processInbox(): Promise<void> {
    this.isInboxEnabled = true;
    return this.inboxMutex.runExclusive(() =>
      this.dependencies.tasks.runGuarded('watch_inbox_failed', () => this.drainInbox()),
    );
  }

  publishContext(content: WatchContextContent): Promise<void> {
    return this.contextPublisher.publishContent(content);
  }

  private async drainInbox(): Promise<void> {
    const { errorReporter, watchSession } = this.dependencies;
    const { entryIds, receivedMessages } = await readWatchInbox(this.dependencies);
    if (entryIds.length === 0) return;

    // Commands come before the write, so that a full disk cannot block Stop, and before the
    // signals, so that an estimate cannot ring an alarm that the sleeper has stopped.
    const messages = receivedMessages.map(({ message }) => message);
    this.applyLatestStatus(messages);
    for (const message of messages.filter(isEventMessage)) await this.dispatchOnce(message);

    await this.storeAndEmitSignals(receivedMessages);

    const removal = await watchSession.removeInboxEntries(entryIds);
    if (removal.isErr()) errorReporter.reportError('watch_inbox_remove_failed', removal.error);
  }

  private async dispatchOnce(message: WatchEventMessage): Promise<void> {
    if (this.handledMessages.has(message.id)) return;
    this.handledMessages.set(message.id, message);

    const listenerTasks: Promise<unknown>[] = [];
    const waitUntil: WaitUntil = (task) => listenerTasks.push(task);
    const now = this.dependencies.clock.now();
    if (message.type === 'alarmRang') {
      this.events.emit('alarmRang', message, waitUntil);
    } else if (!isCommandStale(message, this.listHandledCommands(), now)) {
      this.events.emit('command', message, waitUntil);
    }
    await Promise.allSettled(listenerTasks);

    // A stale command is acknowledged too, which ends the watch's request to open the app.
    if (message.type === 'command') await this.contextPublisher.acknowledgeCommands([message.id]);
  }

  private async storeAndEmitSignals(
    receivedMessages: readonly ReceivedWatchMessage[],
  ): Promise<void> {
    let signals = mergeSignals(receivedMessages.map(({ message }) => message));
    try {
      signals = await this.dependencies.database.write(async (transaction) => {
        await insertWatchMessages(transaction, receivedMessages);
        return insertWatchSignals(transaction, signals);
      });
    } finally {
      // A full disk must not stop the estimates, on which recipes and the early ring depend.
      if (signals.heartRate.length + signals.motion.length > 0)
        this.events.emit('signals', signals);
    }
  }

  private listHandledCommands(): CommandMessage[] {
    return [...this.handledMessages.values()].filter((message) => message.type === 'command');
  }

  private applyLatestStatus(sortedMessages: readonly WatchMessage[]): void {
    const status = sortedMessages.findLast((message) => message.type === 'status');
    if (!status || status.sentAt < (this.store.getState().statusAt ?? 0)) return;
    const { batteryPercent, confirmedTargetAt, isContinuousTracking, sentAt: statusAt } = status;
    this.store.setState({ batteryPercent, confirmedTargetAt, isContinuousTracking, statusAt });
  }

  private async refreshConnection(): Promise<void> {
    const { errorReporter, watchSession } = this.dependencies;
    const connection = await watchSession.getConnection();
    if (connection.isOk()) this.store.setState({ connection: connection.value });
    else errorReporter.reportError('watch_connection_failed', connection.error);
    await this.contextPublisher.sendChanges();
  }

  private deleteExpiredRows(): Promise<void> {
    const cutoffAt = this.dependencies.clock.now() - RETENTION_MS;
    return this.dependencies.database.write(async (transaction) => {
      await deleteWatchMessagesBefore(transaction, cutoffAt);
      await deleteWatchSignalsBefore(transaction, cutoffAt);
    });
  }
}
