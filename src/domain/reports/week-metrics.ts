import { MIN_REPORT_NIGHT_COUNT } from './weekly-report';
import { calculateMean, calculateMedian, calculateSum } from '../math/statistics';
import { getDeficitMin } from '../scoring/sleep-debt';
import { SCORE_PART_NAMES, type ScorePartName } from '../scoring/sleep-score';
import { getBedtimeMinute, getNightInterval, type Night } from '../sleep/night';
import { calculateClockTimeSpread, type ClockTimeSpread } from '../time/clock-times';
import { getMinuteOfDay } from '../time/local-time';

/** Bedtimes or wake times that span this much are irregular. */
export const IRREGULAR_RANGE_MIN = 90;

/** A smaller change in the nightly deficit is not a trend. */
const DEBT_TREND_THRESHOLD_MIN = 15;

/** A late night starts this long after every other night of its week. */
const LATE_NIGHT_GAP_MIN = 60;

export interface WeekMetrics {
  nights: readonly Night[];
  goalMin: number;
  averageScore: number;
  averageAsleepMin: number;
  goalMetCount: number;
  debtMin: number;
  /** The change in the nightly deficit since the week before. 0 when it is small or unknown. */
  debtTrendMin: number;
  /** The night that caused more than half of the debt. */
  mainDebtNight: Night | null;
  bedtimes: ClockTimeSpread;
  wakeTimes: ClockTimeSpread;
  /** The one late bedtime of an otherwise regular week. */
  lateNight: { night: Night; delayMin: number } | null;
  lowestPart: { name: ScorePartName; percent: number } | null;
}

/** `nights` and `previousNights` are complete nights. `nights` must not be empty. */
export function calculateWeekMetrics(
  nights: readonly Night[],
  previousNights: readonly Night[],
  goalMin: number,
): WeekMetrics {
  const getNightDeficitMin = (night: Night): number => getDeficitMin(night, goalMin);
  const debtMin = calculateSum(nights.map(getNightDeficitMin));
  const deficitChangeMin =
    calculateAverage(nights, getNightDeficitMin) -
    calculateAverage(previousNights, getNightDeficitMin);
  const hasTrend =
    previousNights.length >= MIN_REPORT_NIGHT_COUNT &&
    Math.abs(deficitChangeMin) >= DEBT_TREND_THRESHOLD_MIN;
  const bedtimes = calculateClockTimeSpread(nights.map(getBedtimeMinute));
  return {
    nights,
    goalMin,
    averageScore: calculateAverage(nights, (night) => night.score),
    averageAsleepMin: calculateAverage(nights, (night) => night.asleepMin),
    goalMetCount: nights.filter((night) => night.asleepMin >= goalMin).length,
    debtMin,
    debtTrendMin: hasTrend ? deficitChangeMin : 0,
    mainDebtNight: nights.find((night) => getNightDeficitMin(night) > debtMin / 2) ?? null,
    bedtimes,
    wakeTimes: calculateClockTimeSpread(
      nights.map((night) => getMinuteOfDay(getNightInterval(night).endAt, night.endUtcOffsetMin)),
    ),
    lateNight: findLateNight(nights, bedtimes),
    lowestPart: findLowestPart(nights),
  };
}

/** Rounded, over the nights that have a value. 0 when none has. */
export function calculateAverage(
  nights: readonly Night[],
  getValue: (night: Night) => number | null | undefined,
): number {
  return Math.round(calculateMean(nights.flatMap((night) => getValue(night) ?? [])) ?? 0);
}

function findLateNight(
  nights: readonly Night[],
  { offsetsMin }: ClockTimeSpread,
): WeekMetrics['lateNight'] {
  const latestOffsetMin = Math.max(...offsetsMin);
  const latestIndex = offsetsMin.indexOf(latestOffsetMin);
  const night = nights[latestIndex];
  const otherOffsetsMin = offsetsMin.filter((_, index) => index !== latestIndex);
  const nextOffsetMin = Math.max(...otherOffsetsMin);
  const isOutlier =
    latestOffsetMin - nextOffsetMin >= LATE_NIGHT_GAP_MIN &&
    nextOffsetMin - Math.min(...otherOffsetsMin) < IRREGULAR_RANGE_MIN;
  if (!night || !isOutlier) return null;
  return { night, delayMin: latestOffsetMin - (calculateMedian(otherOffsetsMin) ?? 0) };
}

function findLowestPart(nights: readonly Night[]): WeekMetrics['lowestPart'] {
  const parts = SCORE_PART_NAMES.flatMap((name) => {
    const percent = calculateMean(nights.flatMap((night) => night.scoreParts?.[name] ?? []));
    return percent === null ? [] : { name, percent };
  });
  return parts.sort((first, second) => first.percent - second.percent)[0] ?? null;
}
