import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { formatReportTitle } from './report-title';
import { formatDuration, formatLongDuration } from '../../domain/format/duration-format';
import type { WeeklyReport } from '../../domain/reports/weekly-report';
import { useFormatter } from '../../state/use-formatter';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';

export function ReportRow({ report }: { report: WeeklyReport }): ReactNode {
  const formatter = useFormatter();
  const { id, headline, averageAsleepMin } = report;
  return (
    <ListRow
      title={formatReportTitle(report, formatter)}
      subtitle={headline}
      trailing={
        averageAsleepMin !== null && (
          <Text
            variant="bodySerif"
            maxFontSizeMultiplier={1.2}
            aria-label={`${formatLongDuration(averageAsleepMin)} a night`}
          >
            {formatDuration(averageAsleepMin)}
          </Text>
        )
      }
      hasChevron
      onPress={() => router.navigate(`/report/${id}`)}
    />
  );
}
