import { type GeneratedNight, generateNight, type NightOptions } from './generate-night';
import { Random } from './random';
import {
  addDays,
  getWeekday,
  type LocalDate,
  resolveLocalTime,
  type TimeZone,
} from '../../src/domain/time/local-time';
import type { NewHealthSample } from '../fakes/fake-health-store';

export interface HistoryOptions {
  nightCount: number;
  lastWakeDate: LocalDate;
  timeZone: TimeZone;
  seed?: number;
}

/** Relative to midnight of the wake date. */
const USUAL_BEDTIME_MINUTE = -75;
const USUAL_WAKE_MINUTE = 6 * 60 + 50;
const SATURDAY = 6;

/** Consecutive nights of one sleeper, oldest first: later on weekends, and sometimes very late. */
export function planHistory({
  nightCount,
  lastWakeDate,
  timeZone,
  seed = 1,
}: HistoryOptions): NightOptions[] {
  const random = new Random(seed);
  // Drawn newest first, so that the latest nights are the same for every `nightCount`.
  return Array.from({ length: nightCount }, (_, index): NightOptions => {
    const wakeDate = addDays(lastWakeDate, -index);
    const isWeekend = getWeekday(wakeDate) >= SATURDAY;
    const delayMin = random.nextBoolean(isWeekend ? 0.3 : 0.07) ? random.nextInteger(70, 130) : 0;
    const bedtimeMinute = random.nextGaussian(USUAL_BEDTIME_MINUTE + (isWeekend ? 20 : 0), 16);
    const wakeMinute = random.nextGaussian(USUAL_WAKE_MINUTE + (isWeekend ? 50 : 0), 13);
    return {
      seed: random.nextInteger(0, 2 ** 30),
      bedtimeAt: resolveLocalTime(wakeDate, Math.round(bedtimeMinute) + delayMin, timeZone),
      wakeAt: resolveLocalTime(wakeDate, Math.round(wakeMinute), timeZone),
    };
  }).reverse();
}

export function listHealthSamples(night: GeneratedNight): NewHealthSample[] {
  return [...night.sleepSamples, ...night.biometricSamples];
}

/** What the health store holds after these nights. */
export function generateHealthHistory(options: HistoryOptions): NewHealthSample[] {
  return planHistory(options).flatMap((nightOptions) =>
    listHealthSamples(generateNight(nightOptions)),
  );
}
