import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LockedReports } from './LockedReports';
import { RecentReportCard } from './RecentReportCard';
import { ReportRow } from './ReportRow';
import { listReports } from '../../database/repositories/report-repository';
import { weeklyReportsTable } from '../../database/schema/reports';
import type { LocalDate } from '../../domain/time/local-time';
import { useDatabasePages } from '../../state/use-database-pages';
import { useIsUnlocked } from '../../state/use-paywall-gate';
import { EmptyState } from '../../ui/EmptyState';
import { ErrorState } from '../../ui/ErrorState';
import { ListScreen } from '../../ui/ListScreen';
import { LoadingState } from '../../ui/LoadingState';
import { SectionHeader } from '../../ui/SectionHeader';
import { Separator } from '../../ui/Separator';
import { spacing } from '../../ui/theme';
import { Toolbar } from '../../ui/Toolbar';

const PAGE_SIZE = 26;

export function ReportListScreen(): ReactNode {
  const isUnlocked = useIsUnlocked('weeklyReports');
  const {
    data: reports,
    isError,
    refetch,
    fetchNextPage,
  } = useDatabasePages({
    key: ['reports'],
    tables: [weeklyReportsTable],
    readPage: async (transaction, cursor: LocalDate | null) => {
      const items = await listReports(transaction, PAGE_SIZE, cursor);
      return { items, nextCursor: items[PAGE_SIZE - 1]?.weekStart ?? null };
    },
  });
  if (!isUnlocked) return <LockedReports />;

  const renderEmptyList = (): ReactNode => {
    if (isError) return <ErrorState title="Your reports didn’t load" onRetry={() => refetch()} />;
    if (!reports) return <LoadingState label="Loading your reports" />;
    return (
      <EmptyState
        artwork="empty-report"
        title="No past weeks yet"
        message="A new report arrives here each Monday."
      />
    );
  };

  return (
    <ListScreen
      toolbar={<Toolbar title="Weekly reports" />}
      header={
        <>
          <RecentReportCard />
          {reports?.length ? (
            <SectionHeader title="Past weeks" style={styles.heading} />
          ) : (
            <View style={styles.emptyList}>{renderEmptyList()}</View>
          )}
        </>
      }
      data={reports}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <ReportRow report={item} />}
      ItemSeparatorComponent={Separator}
      onEndReached={() => void fetchNextPage({ cancelRefetch: false })}
    />
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.lg },
  emptyList: { marginTop: 2 * spacing.xxl },
});
