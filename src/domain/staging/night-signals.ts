import { getEpochIndex } from './epoch';
import { calculateMean, calculateStandardDeviation } from '../math/statistics';
import type { HeartRateReading, MotionReading } from '../sleep/health-samples';
import { DAY_MS, SECOND_MS } from '../time/duration';
import { sortByTime, type Timestamp } from '../time/timestamp';

export const MIN_BPM = 25;
export const MAX_BPM = 250;
const DENSE_MIN_READING_COUNT = 3;
/** The watch and the health store may round the time of one reading differently. */
const DUPLICATE_TOLERANCE_MS = SECOND_MS / 2;
/** Longer than any night, so that a corrupt timestamp cannot allocate years of epochs. */
const MAX_NIGHT_MS = 2 * DAY_MS;

export interface SignalReadings {
  heartRate: readonly HeartRateReading[];
  motion: readonly MotionReading[];
}

interface EpochSignals {
  newestAt: Timestamp;
  /** Sorted by time. */
  heartRate: HeartRateReading[];
  meanBpm: number | null;
  /** The standard deviation within the epoch. `null` unless heart rate is dense. */
  bpmDeviation: number | null;
  motionPeakG: number | null;
}

/** One night's readings by epoch. Their order of arrival and their duplicates have no effect. */
export class NightSignals {
  private readonly epochs: (EpochSignals | null)[] = [];

  constructor(readonly startAt: Timestamp) {}

  /** The number of epochs up to and including the newest one with a signal. */
  get epochCount(): number {
    return this.epochs.length;
  }

  /** Ignores readings from before `startAt` and values that no sensor can measure. */
  addReadings({ heartRate, motion }: SignalReadings): void {
    for (const reading of heartRate) {
      const isPlausible = reading.bpm >= MIN_BPM && reading.bpm <= MAX_BPM;
      if (isPlausible && this.isInNight(reading.at)) this.addHeartRate(reading);
    }
    for (const reading of motion) {
      const isPlausible = Number.isFinite(reading.motionPeakG) && reading.motionPeakG >= 0;
      if (isPlausible && this.isInNight(reading.at)) this.addMotion(reading);
    }
  }

  /** Returns `null` for an epoch without a signal. */
  getEpoch(epochIndex: number): Readonly<EpochSignals> | null {
    return epochIndex < 0 ? null : (this.epochs[epochIndex] ?? null);
  }

  private isInNight(at: Timestamp): boolean {
    return at >= this.startAt && at - this.startAt <= MAX_NIGHT_MS;
  }

  private addHeartRate(reading: HeartRateReading): void {
    if (this.hasHeartRateNear(reading.at)) return;
    const epoch = this.upsertEpoch(reading.at);
    epoch.heartRate = sortByTime([...epoch.heartRate, reading]);

    const values = epoch.heartRate.map(({ bpm }) => bpm);
    epoch.meanBpm = calculateMean(values);
    epoch.bpmDeviation =
      values.length >= DENSE_MIN_READING_COUNT ? calculateStandardDeviation(values) : null;
  }

  private hasHeartRateNear(at: Timestamp): boolean {
    return [at - DUPLICATE_TOLERANCE_MS, at + DUPLICATE_TOLERANCE_MS].some((boundaryAt) =>
      this.getEpoch(getEpochIndex(this.startAt, boundaryAt))?.heartRate.some(
        (reading) => Math.abs(reading.at - at) <= DUPLICATE_TOLERANCE_MS,
      ),
    );
  }

  private addMotion({ at, motionPeakG }: MotionReading): void {
    const epoch = this.upsertEpoch(at);
    epoch.motionPeakG = Math.max(epoch.motionPeakG ?? 0, motionPeakG);
  }

  private upsertEpoch(at: Timestamp): EpochSignals {
    const epochIndex = getEpochIndex(this.startAt, at);
    while (this.epochs.length <= epochIndex) this.epochs.push(null);
    const epoch = (this.epochs[epochIndex] ??= {
      newestAt: at,
      heartRate: [],
      meanBpm: null,
      bpmDeviation: null,
      motionPeakG: null,
    });
    epoch.newestAt = Math.max(epoch.newestAt, at);
    return epoch;
  }
}
