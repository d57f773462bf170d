import { parseTime } from './test-phone';
import type { HeartRateReading } from '../../src/domain/sleep/health-samples';
import type { SleepStage } from '../../src/domain/sleep/stages';
import { calculateEstimateAgreement } from '../../src/domain/staging/estimate-agreement';
import {
  collapseRuns,
  estimateStages,
  type StageEstimate,
} from '../../src/domain/staging/estimate-stages';
import { NightSignals, type SignalReadings } from '../../src/domain/staging/night-signals';
import { SHIPPED_MODELS } from '../../src/domain/staging/shipped-models';
import type { StageModel } from '../../src/domain/staging/stage-model';
import { thinHeartRate } from '../../src/domain/staging/training/thin-heart-rate';
import { DAY_MS, MINUTE_MS } from '../../src/domain/time/duration';
import type { Timestamp } from '../../src/domain/time/timestamp';
import { generateNight, type GeneratedNight } from '../generators/generate-night';
import { Random } from '../generators/random';

/** The reverse of the laboratory's order: highest in deep sleep and lowest in REM sleep. */
const ATYPICAL_BPM: Record<SleepStage, number> = { awake: 72, rem: 52, core: 58, deep: 64 };

/** Keeps one heart rate reading in 5 min, as the watch measures it in the background. */
export function convertToSparseNight(night: GeneratedNight): GeneratedNight {
  return { ...night, heartRate: thinHeartRate(night.heartRate, 5 * MINUTE_MS) };
}

/** A night with background heart rate, of a sleeper whom the shipped model misreads. */
export function generateAtypicalNight(dayOffset: number): GeneratedNight {
  const seed = 1000 + dayOffset;
  const random = new Random(seed);
  const night = convertToSparseNight(
    generateNight({ seed, bedtimeAt: parseTime('23:00', dayOffset) }),
  );
  const heartRate = night.heartRate.map(({ at }): HeartRateReading => {
    const stage = night.segments.find(({ endAt }) => at < endAt)?.stage ?? 'awake';
    return { at, bpm: Math.round(random.nextGaussian(ATYPICAL_BPM[stage], 1.5)) };
  });
  const biometricSamples = heartRate.map(({ at, bpm }) => ({
    type: 'heartRate' as const,
    startAt: at,
    endAt: at,
    value: bpm,
  }));
  return { ...night, heartRate, biometricSamples };
}

/** The readings after `afterAt`, up to and including `untilAt`. */
export function sliceReadings(
  { heartRate, motion }: SignalReadings,
  afterAt: Timestamp,
  untilAt: Timestamp,
): SignalReadings {
  const isIncluded = ({ at }: { at: Timestamp }): boolean => at > afterAt && at <= untilAt;
  return { heartRate: heartRate.filter(isIncluded), motion: motion.filter(isIncluded) };
}

/** Estimates a night from one delivery of all its readings. */
export function estimateNight(
  night: SignalReadings & { bedtimeAt: Timestamp },
  personal: StageModel | null = null,
): StageEstimate[] {
  const signals = new NightSignals(night.bedtimeAt);
  signals.addReadings(night);
  const models = { shipped: SHIPPED_MODELS, personal };
  return estimateStages({ signals, models, previous: null, now: night.bedtimeAt + DAY_MS });
}

export function calculateAgreementPercent(
  night: GeneratedNight,
  personal: StageModel | null = null,
): number {
  const runs = collapseRuns(estimateNight(night, personal));
  return calculateEstimateAgreement(runs, night.segments)?.agreementPercent ?? 0;
}
