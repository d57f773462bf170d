import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { WeekChart } from './WeekChart';
import type { WeeklyReport } from '../../domain/reports/weekly-report';
import { DurationValue } from '../../ui/DisplayValue';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';

interface WeekOverviewProps {
  report: WeeklyReport;
  variant?: 'displayLarge' | 'displaySmall';
}

/** The nightly average beside the week's bars. */
export function WeekOverview({ report, variant }: WeekOverviewProps): ReactNode {
  if (report.averageAsleepMin === null) return null;
  return (
    <View style={styles.overview}>
      <View accessible>
        <Text variant="secondary">Nightly average</Text>
        <DurationValue durationMin={report.averageAsleepMin} variant={variant} />
      </View>
      <WeekChart report={report} />
    </View>
  );
}

const styles = StyleSheet.create({
  overview: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.sm,
  },
});
