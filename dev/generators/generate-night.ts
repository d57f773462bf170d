import { generateStages, type GeneratedSegment } from './generate-stages';
import { Random } from './random';
import { clamp } from '../../src/domain/math/statistics';
import type { HeartRateReading, MotionReading } from '../../src/domain/sleep/health-samples';
import type { SleepStage } from '../../src/domain/sleep/stages';
import { EPOCH_MS } from '../../src/domain/staging/epoch';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../src/domain/time/duration';
import type { Interval, Timestamp } from '../../src/domain/time/timestamp';
import type { NewBiometricSample, NewSleepSample } from '../fakes/fake-health-store';

export interface NightOptions {
  seed: number;
  bedtimeAt: Timestamp;
  /** Defaults to 6.5 to 9 h after `bedtimeAt`. */
  wakeAt?: Timestamp;
  /** 0 is a calm night and 1 a broken one. Defaults to a value that is usually low. */
  restlessness?: number;
}

export interface GeneratedNight {
  bedtimeAt: Timestamp;
  wakeAt: Timestamp;
  /** The true stages, without gaps. */
  segments: GeneratedSegment[];
  /** `segments` as the watch writes them to the health store after waking. */
  sleepSamples: NewSleepSample[];
  /** Heart rate every 5 min, HRV about every 2 h and one wrist temperature. */
  biometricSamples: NewBiometricSample[];
  /** Every 5 s, as a workout session measures it. */
  heartRate: HeartRateReading[];
  /** One reading for each 30 s epoch. */
  motion: MotionReading[];
}

interface StagePhysiology {
  offsetBpm: number;
  variationBpm: number;
  movementProbability: number;
}

const PHYSIOLOGY: Record<SleepStage, StagePhysiology> = {
  awake: { offsetBpm: 12, variationBpm: 4, movementProbability: 0.75 },
  rem: { offsetBpm: 5, variationBpm: 2.8, movementProbability: 0.03 },
  core: { offsetBpm: 0, variationBpm: 1.4, movementProbability: 0.04 },
  deep: { offsetBpm: -2, variationBpm: 0.6, movementProbability: 0.003 },
};

const DENSE_HEART_RATE_INTERVAL_MS = 5 * SECOND_MS;
const HEALTH_HEART_RATE_STRIDE = (5 * MINUTE_MS) / DENSE_HEART_RATE_INTERVAL_MS;
const HRV_INTERVAL_MS = 2 * HOUR_MS;

/** One seed always gives the same night. */
export function generateNight({ seed, bedtimeAt, ...options }: NightOptions): GeneratedNight {
  const random = new Random(seed);
  const inBedMin = Math.round(clamp(random.nextGaussian(480, 35), 390, 540));
  const wakeAt = options.wakeAt ?? bedtimeAt + inBedMin * MINUTE_MS;
  const restlessness = options.restlessness ?? random.nextFloat() ** 3;
  const interval = { startAt: bedtimeAt, endAt: wakeAt };
  const segments = generateStages(random, interval, restlessness);
  const heartRate = generateHeartRate(random, segments, bedtimeAt, restlessness);
  const celsius = Math.round(random.nextGaussian(35.6 + 0.3 * restlessness, 0.15) * 100) / 100;
  return {
    bedtimeAt,
    wakeAt,
    segments,
    sleepSamples: segments.map((segment) => ({ type: 'sleep', source: 'watch', ...segment })),
    biometricSamples: [
      ...heartRate
        .filter((_, index) => index % HEALTH_HEART_RATE_STRIDE === 0)
        .map(({ at, bpm }) => ({ type: 'heartRate' as const, startAt: at, endAt: at, value: bpm })),
      ...generateHrv(random, interval, restlessness),
      { type: 'wristTemperature', ...interval, value: celsius },
    ],
    heartRate,
    motion: segments.flatMap((segment) => generateMotion(random, segment)),
  };
}

function generateHeartRate(
  random: Random,
  segments: readonly GeneratedSegment[],
  bedtimeAt: Timestamp,
  restlessness: number,
): HeartRateReading[] {
  const restingBpm = random.nextGaussian(51.5 + 4 * restlessness, 1.2);
  const readings: HeartRateReading[] = [];
  let stageBpm = PHYSIOLOGY.awake.offsetBpm;
  let noise = 0;
  for (const { stage, startAt, endAt } of segments) {
    const { offsetBpm, variationBpm } = PHYSIOLOGY[stage];
    for (let at = startAt; at < endAt; at += DENSE_HEART_RATE_INTERVAL_MS) {
      // The rate follows a stage change within a minute, and settles over the first hours.
      stageBpm += 0.12 * (offsetBpm - stageBpm);
      const eveningBpm = 5 * Math.exp((bedtimeAt - at) / (2.5 * HOUR_MS));
      // First-order autoregressive noise with a variance near 1.
      noise = 0.85 * noise + random.nextFloat(-0.9, 0.9);
      readings.push({
        at,
        bpm: Math.round(restingBpm + eveningBpm + stageBpm + noise * variationBpm),
      });
    }
  }
  return readings;
}

function generateMotion(random: Random, segment: GeneratedSegment): MotionReading[] {
  const { stage, startAt, endAt } = segment;
  return Array.from({ length: Math.floor((endAt - startAt) / EPOCH_MS) }, (_, index) => {
    // Sleepers often turn over when they leave deep sleep or REM.
    const isTurning = index === 0 && stage === 'core';
    const isMoving = random.nextBoolean(isTurning ? 0.7 : PHYSIOLOGY[stage].movementProbability);
    const peakG = isMoving
      ? random.nextFloat(0.05, stage === 'awake' ? 0.9 : 0.35)
      : random.nextFloat(0.002, 0.006);
    return { at: startAt + (index + 1) * EPOCH_MS, motionPeakG: Math.round(peakG * 1e4) / 1e4 };
  });
}

function generateHrv(
  random: Random,
  { startAt, endAt }: Interval,
  restlessness: number,
): NewBiometricSample[] {
  const meanSdnnMs = random.nextGaussian(50 - 10 * restlessness, 3);
  const firstAt = startAt + random.nextInteger(15, 60) * MINUTE_MS;
  const samples: NewBiometricSample[] = [];
  for (let at = firstAt; at < endAt; at += HRV_INTERVAL_MS) {
    const value = Math.round(random.nextGaussian(meanSdnnMs, 5));
    samples.push({ type: 'hrv', startAt: at, endAt: at, value });
  }
  return samples;
}
