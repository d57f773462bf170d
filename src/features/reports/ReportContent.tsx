import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { WeekOverview } from './WeekOverview';
import type { WeeklyReport } from '../../domain/reports/weekly-report';
import { attachUnits } from '../../ui/attach-units';
import { EmptyState } from '../../ui/EmptyState';
import { SectionHeader } from '../../ui/SectionHeader';
import { Separator } from '../../ui/Separator';
import { Text } from '../../ui/Text';
import { colors, spacing } from '../../ui/theme';

export function ReportContent({ report }: { report: WeeklyReport }): ReactNode {
  const { headline, summary, recommendations } = report;
  if (recommendations.length === 0) {
    return <EmptyState artwork="empty-report" title={headline} message={summary} />;
  }
  return (
    <View style={styles.content}>
      <WeekOverview report={report} />
      <Text variant="summaryTitle" role="heading" style={styles.headline}>
        {headline}
      </Text>
      <Text variant="secondary" style={styles.paragraph}>
        {attachUnits(summary)}
      </Text>
      <SectionHeader title="Three things to try" style={styles.listHeader} />
      <View role="list">
        {recommendations.map(({ title, text }, index) => (
          <Fragment key={title}>
            {index > 0 && <Separator />}
            <View accessible role="listitem" style={styles.recommendation}>
              <Text variant="displaySmall" color={colors.tertiary} style={styles.number}>
                {index + 1}
              </Text>
              <View style={styles.advice}>
                <Text variant="rowTitle">{attachUnits(title)}</Text>
                <Text variant="secondary" style={styles.adviceText}>
                  {attachUnits(text)}
                </Text>
              </View>
            </View>
          </Fragment>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.sm },
  headline: { marginTop: spacing.xl, marginBottom: 6 },
  paragraph: { lineHeight: 22 },
  listHeader: { marginTop: spacing.lg, marginBottom: -spacing.xxs },
  recommendation: { flexDirection: 'row', gap: spacing.sm, paddingVertical: 18 },
  number: { minWidth: 22 },
  advice: { flex: 1, gap: 2 },
  adviceText: { fontSize: 14 },
});
