import { createNanoEvents } from 'nanoevents';
import { err, ok } from 'neverthrow';

import type { AppProcess } from './app-process';
import { HealthSampleLog } from './health-sample-log';
import type { PhoneLock } from './phone-lock';
import type { VirtualClock } from './virtual-clock';
import type {
  BiometricSample,
  HealthSample,
  HealthSampleType,
  SleepSample,
} from '../../src/domain/sleep/health-samples';
import { DAY_MS } from '../../src/domain/time/duration';
import type { Timestamp } from '../../src/domain/time/timestamp';
import type { CancelTimer } from '../../src/platform/clock';
import type { HealthChanges, HealthStore } from '../../src/platform/health-store';
import type { PlatformErrorCode, PlatformResult } from '../../src/platform/platform-result';

export type NewSleepSample = Omit<SleepSample, 'id'>;
export type NewBiometricSample = Omit<BiometricSample, 'id'>;
export type NewHealthSample = NewSleepSample | NewBiometricSample;

interface PendingDelivery {
  createdAt: Timestamp;
  samples: HealthSample[];
}

/** HealthKit: unreadable while the phone is locked, and silently empty when access is denied. */
export class FakeHealthStore {
  readonly events = createNanoEvents<{
    change: () => void;
    samplesChange: (type: HealthSampleType) => void;
  }>();
  isAccessDenied = false;
  isAccessRequested = false;
  /** While set, every query fails with this code. */
  failureCode: PlatformErrorCode | null = null;
  /** The most changes that one anchored query returns. */
  pageSize = 1000;
  /** How many samples the app has received, over all queries. */
  readSampleCount = 0;
  private readonly logs: Record<HealthSampleType, HealthSampleLog> = {
    sleep: new HealthSampleLog(),
    heartRate: new HealthSampleLog(),
    hrv: new HealthSampleLog(),
    wristTemperature: new HealthSampleLog(),
  };
  /** Sorted by `createdAt`. They share one timer, since a long scenario has many thousands. */
  private readonly pendingDeliveries: PendingDelivery[] = [];
  private cancelDeliveryTimer: CancelTimer | null = null;
  private sampleCount = 0;

  constructor(
    private readonly clock: VirtualClock,
    private readonly lock: PhoneLock,
  ) {}

  /** Returns the new ids. Samples with one `createdAt` appear together, as one delivery. */
  addSamples(newSamples: readonly NewHealthSample[], createdAt = this.clock.now()): string[] {
    const samples = newSamples.map((sample) => ({ ...sample, id: `sample-${++this.sampleCount}` }));
    const index = this.pendingDeliveries.findLastIndex((other) => other.createdAt <= createdAt) + 1;
    this.pendingDeliveries.splice(index, 0, { createdAt, samples });
    if (index === 0 || createdAt <= this.clock.now()) this.deliverDueSamples();
    return samples.map(({ id }) => id);
  }

  deleteSamples(ids: readonly string[]): void {
    this.notifyObservers(Object.values(this.logs).flatMap((log) => log.deleteSamples(ids)));
  }

  setAccessDenied(isAccessDenied: boolean): void {
    this.isAccessDenied = isAccessDenied;
    this.events.emit('change');
  }

  /** The Swift health observer's query: the end of the newest sleep of the last day. */
  findLatestSleepEndAt(): Timestamp | null {
    const now = this.clock.now();
    const endTimes = this.logs.sleep
      .listSamples({ startAt: now - DAY_MS, endAt: now })
      .filter((sample) => sample.type === 'sleep' && !['inBed', 'awake'].includes(sample.stage))
      .map(({ endAt }) => endAt);
    return endTimes.length > 0 ? Math.max(...endTimes) : null;
  }

  connect(appProcess: AppProcess): HealthStore {
    const runQuery = <T>(query: () => T): PlatformResult<T> =>
      appProcess.callNative(() => {
        const code = this.lock.isHealthDataReadable() ? this.failureCode : 'locked';
        return code ? err({ code }) : ok(query());
      });
    return {
      requestAccess: () =>
        appProcess.callNative(() => {
          this.isAccessRequested = true;
          return ok();
        }),
      querySamples: (interval, types, limitPerType) =>
        runQuery(() =>
          this.readSamples(
            types.flatMap((type) => this.logs[type].listSamples(interval).slice(0, limitPerType)),
          ),
        ),
      queryChanges: (type, anchor, sinceAt) =>
        runQuery((): HealthChanges => {
          const changes = this.logs[type].listChanges(anchor, sinceAt, this.pageSize);
          // The anchor moves on under a denial too, so an app that stores it loses these samples.
          const deletedIds = this.isAccessDenied ? [] : changes.deletedIds;
          return { ...changes, samples: this.readSamples(changes.samples), deletedIds };
        }),
      subscribe: (listener) =>
        appProcess.subscribe((guarded) => this.events.on('samplesChange', guarded), listener),
    };
  }

  private readSamples(samples: HealthSample[]): HealthSample[] {
    if (this.isAccessDenied) return [];
    this.readSampleCount += samples.length;
    return samples;
  }

  private deliverDueSamples(): void {
    const deliveries = this.pendingDeliveries;
    const futureIndex = deliveries.findIndex(({ createdAt }) => createdAt > this.clock.now());
    const dueSamples = deliveries
      .splice(0, futureIndex === -1 ? deliveries.length : futureIndex)
      .flatMap(({ samples }) => samples);
    for (const sample of dueSamples) this.logs[sample.type].addSample(sample);

    const [nextDelivery] = deliveries;
    this.cancelDeliveryTimer?.();
    this.cancelDeliveryTimer = nextDelivery
      ? this.clock.scheduleAt(nextDelivery.createdAt, () => this.deliverDueSamples())
      : null;
    this.notifyObservers(dueSamples);
  }

  private notifyObservers(changedSamples: readonly HealthSample[]): void {
    if (changedSamples.length === 0) return;
    this.events.emit('change');
    if (this.isAccessDenied) return;
    for (const type of new Set(changedSamples.map((sample) => sample.type))) {
      this.events.emit('samplesChange', type);
    }
  }
}
