import { createNanoEvents } from 'nanoevents';

import { rebuildNights } from './rebuild-nights';
import { rescoreNights } from './rescore-nights';
import {
  deleteNight,
  findNight,
  listProcessingNights,
  saveNight,
} from '../../database/repositories/night-repository';
import { markIntervalDeleted } from '../../database/repositories/sleep-sample-repository';
import {
  endTrackingPeriod,
  findActiveNight,
  insertTrackingPeriod,
  listTrackingPeriods,
} from '../../database/repositories/tracking-period-repository';
import { type ActiveNight, getNightInterval, type NightEnd } from '../../domain/sleep/night';
import {
  applyNightEnd,
  createStartedNight,
  getAutomaticEndAt,
  getDeletedInterval,
  getProcessingDeadline,
} from '../../domain/sleep/night-lifecycle';
import { findEarliestAfter } from '../../domain/time/timestamp';
import type { HealthSync } from '../health/health-sync';
import type { ServiceContext } from '../service-context';
import type { DeadlineTimer } from '../task-runner';

type Dependencies = Pick<
  ServiceContext,
  'clock' | 'createId' | 'database' | 'settings' | 'tasks'
> & {
  healthSync: HealthSync;
};

/** Stores what the sleeper does to a night: Start, End and delete. */
export class NightRecorder {
  readonly events = createNanoEvents<{ nightsChanged: () => void }>();
  private readonly processingTimer: DeadlineTimer;

  constructor(private readonly dependencies: Dependencies) {
    this.processingTimer = dependencies.tasks.createTimer('night_processing_failed', () =>
      this.processNights(),
    );
  }

  async start(): Promise<void> {
    const { healthSync, tasks } = this.dependencies;
    healthSync.events.on('nightsChanged', () => {
      tasks.runInBackground('night_processing_failed', () => this.scheduleProcessingDeadline());
      this.events.emit('nightsChanged');
    });
    await this.scheduleProcessingDeadline();
  }

  findActiveNight(): Promise<ActiveNight | null> {
    return this.dependencies.database.read(findActiveNight);
  }

  /** Returns the active night if there is one, so that a double tap starts one night. */
  startNight({
    entitlement,
    isAway,
  }: Pick<ActiveNight, 'entitlement' | 'isAway'>): Promise<ActiveNight> {
    const { clock, createId, database, settings } = this.dependencies;
    const startAt = clock.now();
    const timeZone = clock.getTimeZone();
    return database.write(async (transaction) => {
      const activeNight = await findActiveNight(transaction);
      if (activeNight) return activeNight;

      const automaticEndAt = getAutomaticEndAt(startAt, timeZone);
      const night = { id: createId(), startAt, automaticEndAt, entitlement, isAway };
      const { goalMin } = settings.getSettings();
      await saveNight(transaction, createStartedNight(night, goalMin, timeZone));
      await insertTrackingPeriod(transaction, night);
      return night;
    });
  }

  /** Resolves once the end is stored. The night leaves `processing` in the background. */
  async endNight({ id, startAt }: ActiveNight, { reason, at }: NightEnd): Promise<void> {
    const { clock, database, settings } = this.dependencies;
    const end = { reason, at: Math.max(at, startAt) };
    await database.write(async (transaction) => {
      const activeNight = await findNight(transaction, id);
      if (activeNight?.state !== 'active') return;

      const night = applyNightEnd(activeNight, end, clock.getTimeZone());
      await saveNight(transaction, { ...night, goalMin: settings.getSettings().goalMin });
      await endTrackingPeriod(transaction, id, end);
      // No sync revisits a period this short, but it may be the last part of a longer night.
      if (night.state === 'incomplete') {
        await rebuildNights(transaction, getNightInterval(night), this.dependencies);
      }
    });
    this.handleStoredEnd();
  }

  /** Applies a tap that preceded an automatic end but reached the app after it. Ignores others. */
  async replaceAutomaticEnd(end: NightEnd): Promise<void> {
    const { clock, database } = this.dependencies;
    const isReplaced = await database.write(async (transaction) => {
      const periods = await listTrackingPeriods(transaction, { startAt: end.at, endAt: end.at });
      const period = periods.find(({ endReason }) => endReason === 'automatic');
      const night = period && (await findNight(transaction, period.nightId));
      if (!night) return false;

      await saveNight(transaction, applyNightEnd(night, end, clock.getTimeZone()));
      await endTrackingPeriod(transaction, period.id, end);
      await rebuildNights(transaction, getNightInterval(night), this.dependencies);
      return true;
    });
    if (isReplaced) this.handleStoredEnd();
  }

  /** The health store keeps its samples, but they make no night again. Ignores an active night. */
  async deleteNight(id: string): Promise<void> {
    const { clock, database } = this.dependencies;
    await database.write(async (transaction) => {
      const night = await findNight(transaction, id);
      if (!night || night.state === 'active') return;

      await deleteNight(transaction, id);
      const deletedInterval = getDeletedInterval(night, clock.now());
      if (deletedInterval) await markIntervalDeleted(transaction, deletedInterval);
      await rebuildNights(transaction, getNightInterval(night), this.dependencies);
      await rescoreNights(transaction, [night.wakeDate]);
    });
    this.events.emit('nightsChanged');
  }

  private handleStoredEnd(): void {
    this.events.emit('nightsChanged');
    this.dependencies.tasks.runInBackground('night_processing_failed', () => this.processNights());
  }

  private async processNights(): Promise<void> {
    await this.scheduleProcessingDeadline();
    await this.dependencies.healthSync.syncNow();
  }

  /** A deadline that has passed needs no timer: the next successful sync applies it. */
  private async scheduleProcessingDeadline(): Promise<void> {
    const { clock, database } = this.dependencies;
    const nights = await database.read(listProcessingNights);
    const deadlines = nights.map(getProcessingDeadline);
    this.processingTimer.setDeadline(findEarliestAfter(deadlines, clock.now()));
  }
}
