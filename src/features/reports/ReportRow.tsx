import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { formatReportTitle } from './report-title';
import { formatDuration } from '../../domain/format/duration-format';
import type { WeeklyReport } from '../../domain/reports/weekly-report';
import { useFormatter } from '../../state/use-formatter';
import { ListRow } from '../../ui/ListRow';

export function ReportRow({ report }: { report: WeeklyReport }): ReactNode {
  const formatter = useFormatter();
  const { id, headline, averageAsleepMin } = report;
  return (
    <ListRow
      title={formatReportTitle(report, formatter)}
      subtitle={headline}
      value={averageAsleepMin === null ? undefined : formatDuration(averageAsleepMin)}
      hasChevron
      onPress={() => router.navigate(`/report/${id}`)}
    />
  );
}
