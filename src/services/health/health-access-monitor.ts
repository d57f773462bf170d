import { createNanoEvents } from 'nanoevents';
import { createStore } from 'zustand/vanilla';

import { isAccessError, reportHealthError } from './health-errors';
import {
  findWatchHeartRateAt,
  saveWatchHeartRateAt,
} from '../../database/repositories/health-sync-repository';
import { DAY_MS, HOUR_MS } from '../../domain/time/duration';
import type { Timestamp } from '../../domain/time/timestamp';
import type { ServiceContext } from '../service-context';

/** `unknown` lasts until the first query that succeeds. */
export type HealthAccess = 'unknown' | 'receiving' | 'no_data';

const RECENT_DATA_WINDOW_MS = 30 * DAY_MS;

/** The watch sends heart rate every 30 s, and the stored time matters only to the day. */
const WATCH_SAVE_INTERVAL_MS = 12 * HOUR_MS;

type Dependencies = Pick<
  ServiceContext,
  'clock' | 'database' | 'errorReporter' | 'healthStore' | 'tasks'
>;

/** HealthKit does not reveal a denial, so the absence of recent data stands for one. */
export class HealthAccessMonitor {
  readonly store = createStore<{ access: HealthAccess }>(() => ({ access: 'unknown' }));
  readonly events = createNanoEvents<{ accessRequested: () => void }>();
  private latestDataAt = -Infinity;
  private savedWatchHeartRateAt = -Infinity;

  constructor(private readonly dependencies: Dependencies) {}

  async start(): Promise<void> {
    const { database, tasks } = this.dependencies;
    this.savedWatchHeartRateAt = (await database.read(findWatchHeartRateAt)) ?? -Infinity;
    this.recordSample(this.savedWatchHeartRateAt);
    tasks.runOnForeground('health_access_failed', () => this.refreshAccess());
    tasks.runInBackground('health_access_failed', () => this.refreshAccess());
  }

  /** Shows the system's permission sheet, unless the sleeper has answered it before. */
  async requestAccess(): Promise<void> {
    const { errorReporter, healthStore } = this.dependencies;
    const result = await healthStore.requestAccess();
    if (result.isErr()) reportHealthError(errorReporter, result.error);
    await this.refreshAccess();
    this.events.emit('accessRequested');
  }

  /** A locked store or a failed query leaves `access` as it is. */
  async refreshAccess(): Promise<void> {
    const { clock, errorReporter, healthStore } = this.dependencies;
    const interval = { startAt: clock.now() - RECENT_DATA_WINDOW_MS, endAt: clock.now() };
    // Earlier samples must not hide a revocation. Those that arrive during the query still count.
    this.latestDataAt = this.savedWatchHeartRateAt;
    const result = await healthStore.querySamples(interval, ['sleep', 'heartRate'], 1);
    if (result.isErr() && !isAccessError(result.error)) {
      reportHealthError(errorReporter, result.error);
      return;
    }
    const hasData = result.unwrapOr([]).length > 0 || this.latestDataAt >= interval.startAt;
    this.setAccess(hasData ? 'receiving' : 'no_data');
  }

  /** Records a sleep or heart rate sample from the health store. */
  recordSample(at: Timestamp): void {
    this.latestDataAt = Math.max(this.latestDataAt, at);
    if (at >= this.dependencies.clock.now() - RECENT_DATA_WINDOW_MS) this.setAccess('receiving');
  }

  /** Records heart rate from the watch, which no later health query would find. */
  recordHeartRate(at: Timestamp): void {
    const { database, tasks } = this.dependencies;
    this.recordSample(at);
    if (at - this.savedWatchHeartRateAt < WATCH_SAVE_INTERVAL_MS) return;
    this.savedWatchHeartRateAt = at;
    tasks.runInBackground('health_access_failed', () =>
      database.write((transaction) => saveWatchHeartRateAt(transaction, at)),
    );
  }

  private setAccess(access: HealthAccess): void {
    if (access !== this.store.getState().access) this.store.setState({ access });
  }
}
