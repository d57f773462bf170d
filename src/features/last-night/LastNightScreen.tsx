import { useQuery } from '@tanstack/react-query';
import { router, useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback } from 'react';

import { readLastNight } from '../../services/history/history-queries';
import { useActiveNight } from '../../state/use-active-night';
import { useServices } from '../../state/use-services';
import { ErrorState } from '../../ui/ErrorState';
import { LoadingState } from '../../ui/LoadingState';
import { Screen } from '../../ui/Screen';
import { Toolbar } from '../../ui/Toolbar';

/** Reads the health store, and then opens the night that a widget or notification announced. */
export function LastNightScreen(): ReactNode {
  const { database, healthSync } = useServices();
  const isNightActive = useActiveNight() !== null;
  const {
    data: lastNight,
    isError,
    refetch,
  } = useQuery({
    queryKey: ['syncedLastNight'],
    gcTime: 0,
    queryFn: async () => {
      await healthSync.syncNow();
      return database.read(readLastNight);
    },
  });

  useFocusEffect(
    useCallback(() => {
      // An active night has no summary until the sleeper ends it.
      if (isNightActive) router.dismissTo('/bedside');
      else if (lastNight) router.dismissTo(`/night/${lastNight.id}`);
      else if (lastNight === null) router.dismissTo('/history');
    }, [isNightActive, lastNight]),
  );

  return (
    <Screen backdrop={isError ? 'gradient' : 'sky-night'} toolbar={<Toolbar title="Last night" />}>
      {isError ? (
        <ErrorState title="Your night didn’t load" onRetry={() => refetch()} />
      ) : (
        <LoadingState label="Loading your night" />
      )}
    </Screen>
  );
}
