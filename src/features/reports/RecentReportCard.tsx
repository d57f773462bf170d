import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatReportTitle } from './report-title';
import { useReport } from './use-report';
import { WeekOverview } from './WeekOverview';
import { RECENT_REPORT_ID } from '../../domain/reports/weekly-report';
import { useFormatter } from '../../state/use-formatter';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { ReportThumbnail } from '../../ui/ReportThumbnail';
import { Separator } from '../../ui/Separator';
import { spacing } from '../../ui/theme';

export function RecentReportCard(): ReactNode {
  const formatter = useFormatter();
  const { data: report } = useReport(RECENT_REPORT_ID);
  if (!report) return null;
  return (
    <Card style={styles.card}>
      {report.recommendations.length > 0 && (
        <View style={styles.overview}>
          <WeekOverview report={report} variant="displaySmall" />
          <Separator />
        </View>
      )}
      <ListRow
        title={formatReportTitle(report, formatter)}
        subtitle={report.headline}
        leading={<ReportThumbnail />}
        hasChevron
        onPress={() => router.navigate(`/report/${report.id}`)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.sm, paddingVertical: spacing.xxs },
  overview: { gap: spacing.sm, paddingTop: spacing.sm, paddingBottom: spacing.xxs },
});
