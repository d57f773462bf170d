import { selectRecommendations } from './recommendations';
import { calculateAverage, calculateWeekMetrics } from './week-metrics';
import { writeHeadline, writeSummary } from './week-summary';
import { MIN_REPORT_NIGHT_COUNT, type WeeklyReport } from './weekly-report';
import type { Formatter } from '../format/formatter';
import type { Night } from '../sleep/night';
import type { LocalDate } from '../time/local-time';

export interface ReportInput {
  /** The wake dates that the report's chart shows. */
  dates: readonly LocalDate[];
  /** The complete nights of those dates, oldest first. */
  nights: readonly Night[];
  /** The complete nights of the week before, for the debt trend. */
  previousNights: readonly Night[];
  goalMin: number;
}

export type ReportContent = Omit<WeeklyReport, 'id' | 'weekStart' | 'weekEnd' | 'createdAt'>;

export function writeReport(input: ReportInput, formatter: Formatter): ReportContent {
  const { dates, nights, previousNights, goalMin } = input;
  const figures = {
    nightCount: nights.length,
    goalMin,
    averageAsleepMin:
      nights.length > 0 ? calculateAverage(nights, (night) => night.asleepMin) : null,
    days: dates.map((wakeDate) => ({
      wakeDate,
      asleepMin: nights.find((night) => night.wakeDate === wakeDate)?.asleepMin ?? null,
    })),
  };
  if (nights.length < MIN_REPORT_NIGHT_COUNT) {
    return {
      ...figures,
      headline: 'Not enough nights yet',
      highlightDate: null,
      summary: `A report needs ${MIN_REPORT_NIGHT_COUNT} complete nights. You have ${nights.length || 'none'}.`,
      recommendations: [],
    };
  }

  const metrics = calculateWeekMetrics(nights, previousNights, goalMin);
  return {
    ...figures,
    ...writeHeadline(metrics),
    summary: writeSummary(metrics, formatter),
    recommendations: selectRecommendations(metrics, formatter),
  };
}
