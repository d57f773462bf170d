import { spellCount } from './phrases';
import { calculateAverage } from './week-metrics';
import { calculateMedian } from '../math/statistics';
import { isShortNight } from '../scoring/sleep-debt';
import type { Night } from '../sleep/night';
import { listDates, type LocalDate } from '../time/local-time';

const MIN_TREND_NIGHT_COUNT = 3;

/** Comparing halves needs a few nights in each. */
const MIN_HALF_NIGHT_COUNT = 3;
const MIN_SCORE_CHANGE = 5;

/** The mean distance from the average score at which nights are no longer steady. */
const UNEVEN_SCORE_DEVIATION = 6;

export interface ScoreTrend {
  /** One for each date, oldest first. A date without a complete night has `null` values. */
  points: { wakeDate: LocalDate; nightId: string | null; score: number | null }[];
  averageScore: number | null;
  /** Such as `Steady, apart from two short nights.` */
  sentence: string;
}

/** `nights` are the complete nights of the `dayCount` dates from `firstDate`, oldest first. */
export function calculateScoreTrend(
  nights: readonly Night[],
  firstDate: LocalDate,
  dayCount: number,
): ScoreTrend {
  const nightsByDate = new Map(nights.map((night) => [night.wakeDate, night]));
  return {
    points: listDates(firstDate, dayCount).map((wakeDate) => {
      const night = nightsByDate.get(wakeDate);
      return { wakeDate, nightId: night?.id ?? null, score: night?.score ?? null };
    }),
    averageScore: nights.length > 0 ? calculateAverageScore(nights) : null,
    sentence: describeTrend(nights),
  };
}

function describeTrend(nights: readonly Night[]): string {
  if (nights.length === 0) return 'No scored nights in this period.';
  if (nights.length < MIN_TREND_NIGHT_COUNT)
    return `From ${spellCount(nights.length, 'night')} so far.`;

  const fullNights = nights.filter((night) => !isShortNight(night, night.goalMin));
  const shortCount = nights.length - fullNights.length;
  if (shortCount > nights.length / 2) return 'Most nights were short of your goal.';

  const halfCount = Math.floor(nights.length / 2);
  const change =
    calculateMedianScore(nights.slice(-halfCount)) -
    calculateMedianScore(nights.slice(0, halfCount));
  if (halfCount >= MIN_HALF_NIGHT_COUNT && Math.abs(change) >= MIN_SCORE_CHANGE) {
    return change > 0
      ? `Rising, up ${change} points lately.`
      : `Slipping, down ${-change} points lately.`;
  }
  if (shortCount > nights.length / 3)
    return `Mixed, with ${spellCount(shortCount, 'short night')}.`;

  const usualScore = calculateAverageScore(fullNights);
  const deviation = calculateAverage(fullNights, ({ score }) =>
    Math.abs((score ?? usualScore) - usualScore),
  );
  if (deviation >= UNEVEN_SCORE_DEVIATION) return 'Up and down from night to night.';
  if (shortCount > 0) return `Steady, apart from ${spellCount(shortCount, 'short night')}.`;
  return 'Steady from night to night.';
}

function calculateAverageScore(nights: readonly Night[]): number {
  return calculateAverage(nights, ({ score }) => score);
}

/** One bad night moves a mean, and would read as a trend. */
function calculateMedianScore(nights: readonly Night[]): number {
  return Math.round(calculateMedian(nights.flatMap(({ score }) => score ?? [])) ?? 0);
}
