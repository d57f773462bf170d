import type { Transaction } from '../../database/database';
import { listBiometrics } from '../../database/repositories/biometric-repository';
import {
  findNight,
  listCompleteNightsBetween,
  listEndedNights,
  listLatestCompleteNights,
  type NightCursor,
} from '../../database/repositories/night-repository';
import { listStageSegments } from '../../database/repositories/stage-repository';
import { describeNight } from '../../domain/reports/describe-night';
import { calculateScoreTrend, type ScoreTrend } from '../../domain/reports/score-trend';
import {
  BASELINE_NIGHT_COUNT,
  type Baselines,
  calculateBaselines,
} from '../../domain/scoring/baselines';
import {
  calculateSleepDebt,
  DEBT_NIGHT_COUNT,
  type SleepDebt,
} from '../../domain/scoring/sleep-debt';
import type { BiometricReading, StageSegment } from '../../domain/sleep/health-samples';
import type { Night } from '../../domain/sleep/night';
import { selectLastNight } from '../../domain/sleep/night-lifecycle';
import { countAwakenings } from '../../domain/sleep/timeline';
import { addDays, listDates, type LocalDate } from '../../domain/time/local-time';

const NIGHT_PAGE_SIZE = 30;
/** Reaches past the naps and accidental Starts that followed the last night. */
const LAST_NIGHT_SEARCH_COUNT = 10;
const WRIST_TEMPERATURE_DAY_COUNT = 14;

interface NightPage {
  /** Newest first, in every state but `active`. */
  nights: Night[];
  nextCursor: NightCursor | null;
}

export interface NightDetail {
  night: Night;
  sentence: string;
  segments: StageSegment[];
  awakeningCount: number;
  heartRate: BiometricReading[];
  hrv: BiometricReading[];
  baselines: Baselines;
  /** The 14 wake dates up to the night's own, each against its own baseline. */
  wristTemperatures: { wakeDate: LocalDate; deltaCelsius: number | null }[];
}

export async function readNightPage(
  transaction: Transaction,
  cursor: NightCursor | null = null,
): Promise<NightPage> {
  const rows = await listEndedNights(transaction, NIGHT_PAGE_SIZE + 1, cursor);
  const nights = rows.slice(0, NIGHT_PAGE_SIZE);
  const lastNight = rows.length > nights.length ? nights.at(-1) : undefined;
  return {
    nights,
    nextCursor: lastNight ? { startAt: lastNight.startAt, id: lastNight.id } : null,
  };
}

export async function readLastNight(transaction: Transaction): Promise<Night | null> {
  return selectLastNight(await listEndedNights(transaction, LAST_NIGHT_SEARCH_COUNT));
}

export async function readScoreTrend(
  transaction: Transaction,
  today: LocalDate,
  dayCount: number,
): Promise<ScoreTrend> {
  const firstDate = addDays(today, 1 - dayCount);
  const nights = await listCompleteNightsBetween(transaction, firstDate, today);
  return calculateScoreTrend(nights, firstDate, dayCount);
}

export async function readSleepDebt(transaction: Transaction, goalMin: number): Promise<SleepDebt> {
  const nights = await listLatestCompleteNights(transaction, DEBT_NIGHT_COUNT);
  return calculateSleepDebt(nights.reverse(), goalMin);
}

export async function readNightDetail(
  transaction: Transaction,
  nightId: string,
): Promise<NightDetail | null> {
  const night = await findNight(transaction, nightId);
  if (!night) return null;

  const segments = await listStageSegments(transaction, nightId);
  const earlierNights = await listLatestCompleteNights(
    transaction,
    BASELINE_NIGHT_COUNT,
    night.wakeDate,
  );
  const nightsByDate = new Map([...earlierNights, night].map((other) => [other.wakeDate, other]));
  const temperatureDates = listDates(
    addDays(night.wakeDate, 1 - WRIST_TEMPERATURE_DAY_COUNT),
    WRIST_TEMPERATURE_DAY_COUNT,
  );
  return {
    night,
    sentence: describeNight(night, segments),
    segments,
    awakeningCount: countAwakenings(segments),
    heartRate: await listBiometrics(transaction, nightId, 'heartRate'),
    hrv: await listBiometrics(transaction, nightId, 'hrv'),
    baselines: calculateBaselines(earlierNights.reverse()),
    wristTemperatures: temperatureDates.map((wakeDate) => ({
      wakeDate,
      deltaCelsius: nightsByDate.get(wakeDate)?.wristTempDelta ?? null,
    })),
  };
}
