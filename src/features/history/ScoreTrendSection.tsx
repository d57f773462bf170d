import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScoreTrendView } from './ScoreTrendView';
import { nightsTable } from '../../database/schema/nights';
import { calculateScoreTrend } from '../../domain/reports/score-trend';
import { addDays, getZonedDate } from '../../domain/time/local-time';
import { readScoreTrend } from '../../services/history/history-queries';
import { useCurrentMinute } from '../../state/use-current-minute';
import { useDatabaseQuery } from '../../state/use-database-query';
import { useFormatter } from '../../state/use-formatter';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { spacing } from '../../ui/theme';

const PERIOD_OPTIONS = [7, 30, 90].map((dayCount) => ({
  value: dayCount,
  label: `${dayCount} days`,
}));

export function ScoreTrendSection(): ReactNode {
  const [dayCount, setDayCount] = useState(7);
  const now = useCurrentMinute();
  const today = getZonedDate(now, useFormatter().options.timeZone);
  const { data: trend, isError } = useDatabaseQuery({
    key: ['scoreTrend', today, dayCount],
    tables: [nightsTable],
    read: (transaction) => readScoreTrend(transaction, today, dayCount),
    keepsPreviousData: true,
  });
  // An empty chart holds the space, so that the list does not jump when the scores arrive.
  const emptyTrend = useMemo(
    () => ({
      ...calculateScoreTrend([], addDays(today, 1 - dayCount), dayCount),
      sentence: isError ? 'Your scores didn’t load.' : 'Loading your scores.',
    }),
    [today, dayCount, isError],
  );

  return (
    <View style={styles.section}>
      <SegmentedControl
        label="Period"
        options={PERIOD_OPTIONS}
        value={dayCount}
        onChange={setDayCount}
      />
      <ScoreTrendView trend={trend ?? emptyTrend} />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, marginTop: 10, marginBottom: spacing.md },
});
