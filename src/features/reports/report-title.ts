import type { Formatter } from '../../domain/format/formatter';
import { RECENT_REPORT_ID, type WeeklyReport } from '../../domain/reports/weekly-report';
import { DAYS_PER_WEEK } from '../../domain/time/duration';

/** `Last 7 nights`, `January 4–10` or `Dec 28 – Jan 3`. */
export function formatReportTitle(
  { id, weekStart, weekEnd }: WeeklyReport,
  formatter: Formatter,
): string {
  if (id === RECENT_REPORT_ID) return `Last ${DAYS_PER_WEEK} nights`;
  const isOneMonth = weekStart.slice(0, 7) === weekEnd.slice(0, 7);
  return formatter.formatDateRange(weekStart, weekEnd, isOneMonth ? 'longMonthDay' : 'monthDay');
}
