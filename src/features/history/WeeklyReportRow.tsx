import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { listReports } from '../../database/repositories/report-repository';
import { weeklyReportsTable } from '../../database/schema/reports';
import { RECENT_REPORT_ID } from '../../domain/reports/weekly-report';
import { useDatabaseQuery } from '../../state/use-database-query';
import { useFormatter } from '../../state/use-formatter';
import { ListRow } from '../../ui/ListRow';
import { ReportThumbnail } from '../../ui/ReportThumbnail';

/** Opens the latest week's report, or "Last 7 nights" if that week had too few nights. */
export function WeeklyReportRow(): ReactNode {
  const formatter = useFormatter();
  const { data: latestReports } = useDatabaseQuery({
    key: ['latestReport'],
    tables: [weeklyReportsTable],
    read: (transaction) => listReports(transaction, 1),
  });
  const report = latestReports?.find(({ recommendations }) => recommendations.length > 0);
  return (
    <ListRow
      title="Weekly report"
      subtitle={
        report
          ? `${formatter.formatDateRange(report.weekStart, report.weekEnd)} · three things to try`
          : 'Your latest nights'
      }
      leading={<ReportThumbnail />}
      hasChevron
      onPress={() => router.navigate(`/report/${report?.id ?? RECENT_REPORT_ID}`)}
    />
  );
}
