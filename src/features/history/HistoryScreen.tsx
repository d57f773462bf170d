import type { ReactNode } from 'react';

import { EmptyHistory } from './EmptyHistory';
import { FreeHistory } from './FreeHistory';
import { NightList } from './NightList';
import type { NightCursor } from '../../database/repositories/night-repository';
import { nightsTable } from '../../database/schema/nights';
import { readNightPage } from '../../services/history/history-queries';
import { useDatabasePages } from '../../state/use-database-pages';
import { useIsUnlocked } from '../../state/use-paywall-gate';
import { ErrorState } from '../../ui/ErrorState';
import { LoadingState } from '../../ui/LoadingState';
import { Screen } from '../../ui/Screen';
import { TabHeader } from '../../ui/TabHeader';

export function HistoryScreen(): ReactNode {
  const isUnlocked = useIsUnlocked('history');
  const {
    data: nights,
    isError,
    refetch,
    fetchNextPage,
  } = useDatabasePages({
    key: ['nights'],
    tables: [nightsTable],
    readPage: async (transaction, cursor: NightCursor | null) => {
      const page = await readNightPage(transaction, cursor);
      return { items: page.nights, nextCursor: page.nextCursor };
    },
  });

  if (!isError && isUnlocked && nights && nights.length > 0) {
    return (
      <NightList
        nights={nights}
        onEndReached={() => void fetchNextPage({ cancelRefetch: false })}
      />
    );
  }

  const renderContent = (): ReactNode => {
    if (isError) return <ErrorState title="Your nights didn’t load" onRetry={() => refetch()} />;
    if (!nights) return <LoadingState label="Loading your nights" />;
    return nights.length === 0 ? <EmptyHistory /> : <FreeHistory />;
  };
  return (
    <Screen>
      <TabHeader title="History" />
      {renderContent()}
    </Screen>
  );
}
