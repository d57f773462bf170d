import { DAYS_PER_WEEK } from '../time/duration';
import { addDays, getWeekday, type LocalDate } from '../time/local-time';
import type { Timestamp } from '../time/timestamp';

export const MIN_REPORT_NIGHT_COUNT = 3;

/** The id of "Last 7 nights", which is written on demand and never stored. */
export const RECENT_REPORT_ID = 'recent';

export interface Recommendation {
  title: string;
  text: string;
}

export interface ReportDay {
  wakeDate: LocalDate;
  /** `null` when the date has no complete night. */
  asleepMin: number | null;
}

export interface WeeklyReport {
  id: string;
  weekStart: LocalDate;
  weekEnd: LocalDate;
  createdAt: Timestamp;
  nightCount: number;
  goalMin: number;
  averageAsleepMin: number | null;
  days: ReportDay[];
  /** The wake date of the night that the headline is about. */
  highlightDate: LocalDate | null;
  headline: string;
  summary: string;
  /** Exactly three, or none when `nightCount` is below `MIN_REPORT_NIGHT_COUNT`. */
  recommendations: Recommendation[];
}

/** Returns the Monday of the last week that has ended. */
export function getPreviousWeekStart(today: LocalDate): LocalDate {
  return addDays(today, 1 - getWeekday(today) - DAYS_PER_WEEK);
}

export function getWeekEnd(weekStart: LocalDate): LocalDate {
  return addDays(weekStart, DAYS_PER_WEEK - 1);
}
