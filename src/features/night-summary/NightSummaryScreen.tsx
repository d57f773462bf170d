import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { NightMenu } from './NightMenu';
import { NightSummaryContent } from './NightSummaryContent';
import { useNightSummary } from './use-night-summary';
import { UNLOCK_LABEL } from '../../domain/subscription/subscription-description';
import { useFormatter } from '../../state/use-formatter';
import { openPaywall, useIsUnlocked } from '../../state/use-paywall-gate';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { ErrorState } from '../../ui/ErrorState';
import { LoadingState } from '../../ui/LoadingState';
import { Screen } from '../../ui/Screen';
import { Toolbar } from '../../ui/Toolbar';

export function NightSummaryScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const formatter = useFormatter();
  const hasHistory = useIsUnlocked('history');
  const { data: summary, isError, refetch } = useNightSummary(id);
  const isLocked = !hasHistory && summary?.isBeforeLastNight === true;

  const renderContent = (): ReactNode => {
    if (isError) return <ErrorState title="This night didn’t load" onRetry={() => refetch()} />;
    if (summary === undefined) return <LoadingState label="Loading your night" />;
    if (summary === null) return <MissingNight />;
    return isLocked ? <LockedNight /> : <NightSummaryContent key={id} summary={summary} />;
  };

  return (
    <Screen
      backdrop={isError || isLocked || summary === null ? 'gradient' : 'sky-night'}
      toolbar={
        <Toolbar
          title={summary && formatter.formatDate(summary.night.wakeDate, 'medium')}
          trailing={summary && <NightMenu night={summary.night} />}
        />
      }
    >
      {renderContent()}
    </Screen>
  );
}

function MissingNight(): ReactNode {
  return (
    <EmptyState
      artwork="empty-history"
      title="This night isn’t here"
      message="It was deleted, or joined with the rest of that night’s sleep."
    >
      <Button
        label="Open History"
        variant="secondary"
        onPress={() => router.dismissTo('/history')}
      />
    </EmptyState>
  );
}

function LockedNight(): ReactNode {
  return (
    <EmptyState
      isLarge
      artwork="empty-history"
      title="This night is saved"
      message="Your latest night is always free. Sleep&nbsp;Home&nbsp;Plus opens all the others."
    >
      <Button label={UNLOCK_LABEL} onPress={() => openPaywall()} />
    </EmptyState>
  );
}
