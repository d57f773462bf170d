import { Mutex } from 'async-mutex';
import { createNanoEvents } from 'nanoevents';
import { err, ok } from 'neverthrow';

import type { HealthAccessMonitor } from './health-access-monitor';
import { isAccessError, reportHealthError } from './health-errors';
import { QUERY_MARGIN_MS, queryHealthChanges } from './query-health-changes';
import { refreshBiometricsBatch } from './refresh-biometrics';
import { storeBiometricChanges, storeSleepChanges } from './store-health-changes';
import {
  filterUnstoredSamples,
  insertSleepSamples,
} from '../../database/repositories/sleep-sample-repository';
import {
  BIOMETRIC_TYPES,
  isValidSleepSample,
  listHeartRateReadings,
  type BiometricType,
  type HealthSample,
  type HealthSampleType,
  type HeartRateReading,
  type SleepSample,
} from '../../domain/sleep/health-samples';
import { getSpan, padInterval } from '../../domain/time/intervals';
import type { Interval } from '../../domain/time/timestamp';
import type { PlatformResult } from '../../platform/platform-result';
import { type RebuildDependencies, rebuildNights } from '../history/rebuild-nights';
import type { ServiceContext } from '../service-context';

interface HealthSyncEvents {
  /** One delivery. It is emitted before it is stored, so a full disk cannot delay an alarm. */
  sleepSamples: (newSamples: SleepSample[]) => void;
  /** In time order. */
  heartRate: (readings: HeartRateReading[]) => void;
  nightsChanged: () => void;
}

type Dependencies = RebuildDependencies &
  Pick<ServiceContext, 'database' | 'errorReporter' | 'healthStore' | 'tasks'> & {
    healthAccess: HealthAccessMonitor;
  };

/** Keeps the stored nights equal to what the health store holds. */
export class HealthSync {
  readonly events = createNanoEvents<HealthSyncEvents>();
  private readonly mutex = new Mutex();
  private hasPendingChangeEvent = false;

  constructor(private readonly dependencies: Dependencies) {}

  start(): void {
    const { healthAccess, healthStore, tasks } = this.dependencies;
    const syncInBackground = (types?: HealthSampleType[]): void =>
      tasks.runInBackground('health_sync_failed', () => this.syncNow(types));
    tasks.addSubscription(healthStore.subscribe((type) => syncInBackground([type])));
    tasks.runOnForeground('health_sync_failed', () => this.syncNow());
    healthAccess.events.on('accessRequested', syncInBackground);
    syncInBackground();
  }

  /** A failed query changes nothing, and the next sync reads the same changes again. */
  async syncNow(
    types: readonly HealthSampleType[] = ['sleep', ...BIOMETRIC_TYPES],
  ): PlatformResult {
    const result = await this.runUpdate(async () => {
      for (const type of types) {
        const typeResult = await (type === 'sleep' ? this.syncSleep() : this.syncBiometrics(type));
        if (typeResult.isErr()) return typeResult;
      }
      return ok();
    });
    // Emitted last, so that listeners read a score that includes the biometrics.
    if (this.hasPendingChangeEvent) {
      this.hasPendingChangeEvent = false;
      this.events.emit('nightsChanged');
    }
    return result;
  }

  /** Records the nights of `interval`, whatever the anchors say. Emits no event. */
  importInterval(interval: Interval): PlatformResult {
    const { database, healthStore } = this.dependencies;
    return this.runUpdate(async () => {
      const queriedInterval = padInterval(interval, QUERY_MARGIN_MS);
      const result = await healthStore.querySamples(queriedInterval, ['sleep']);
      if (result.isErr()) return isAccessError(result.error) ? ok() : err(result.error);

      const samples = await this.selectNewSleepSamples(result.value);
      await database.write(async (transaction) => {
        await insertSleepSamples(transaction, samples);
        await rebuildNights(transaction, interval, this.dependencies);
      });
      return ok();
    });
  }

  /** Runs one update at a time, and then reads the biometrics of the nights that it marked. */
  private runUpdate(update: () => PlatformResult): PlatformResult {
    return this.mutex.runExclusive(async () => {
      const updateResult = await update();
      const result = updateResult.isOk() ? await this.refreshBiometrics() : updateResult;
      if (result.isErr()) reportHealthError(this.dependencies.errorReporter, result.error);
      return result;
    });
  }

  private async syncSleep(): PlatformResult {
    const { clock, database, healthAccess } = this.dependencies;
    const queriedAt = clock.now();
    const result = await queryHealthChanges('sleep', this.dependencies);
    if (result.isErr()) return err(result.error);

    const samples = await this.selectNewSleepSamples(result.value.samples);
    if (samples.length > 0) {
      healthAccess.recordSample(getSpan(samples).endAt);
      this.events.emit('sleepSamples', samples);
    }
    const hasChanged = await database.write((transaction) =>
      storeSleepChanges(transaction, { ...result.value, samples, queriedAt }, this.dependencies),
    );
    this.hasPendingChangeEvent ||= hasChanged;
    return ok();
  }

  private async syncBiometrics(type: BiometricType): PlatformResult {
    const result = await queryHealthChanges(type, this.dependencies);
    if (result.isErr()) return err(result.error);
    const changes = result.value;
    if (changes.anchor === null) return ok();

    if (type === 'heartRate') this.emitHeartRate(changes.samples);
    await this.dependencies.database.write((transaction) =>
      storeBiometricChanges(transaction, type, changes),
    );
    return ok();
  }

  private async refreshBiometrics(): PlatformResult {
    const result = await refreshBiometricsBatch(this.dependencies);
    if (result.isErr()) return err(result.error);
    if (result.value === 0) return ok();
    this.hasPendingChangeEvent = true;
    return this.refreshBiometrics();
  }

  private selectNewSleepSamples(samples: readonly HealthSample[]): Promise<SleepSample[]> {
    const { clock, database } = this.dependencies;
    const validSamples = samples
      .filter((sample) => sample.type === 'sleep')
      .filter((sample) => isValidSleepSample(sample, clock.now()));
    return database.read((transaction) => filterUnstoredSamples(transaction, validSamples));
  }

  private emitHeartRate(samples: readonly HealthSample[]): void {
    const { clock, healthAccess } = this.dependencies;
    const readings = listHeartRateReadings(samples).filter(({ at }) => at <= clock.now());
    const newestReading = readings.at(-1);
    if (!newestReading) return;
    healthAccess.recordSample(newestReading.at);
    this.events.emit('heartRate', readings);
  }
}
