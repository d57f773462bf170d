import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';
import { useStore } from 'zustand';

import { parseNextPath } from './next-path';
import { isSubscribed } from '../../domain/subscription/entitlement';
import { useServices } from '../../state/use-services';
import { navigateBack } from '../../ui/navigate-back';

/** Watches the entitlement, because an approval or a retry grants it without a tap. */
export function useLeaveWhenSubscribed(): void {
  const { subscription } = useServices();
  const hasAccess = useStore(subscription.store, ({ entitlement }) => isSubscribed(entitlement));
  const nextPath = parseNextPath(useLocalSearchParams().next);

  useFocusEffect(
    useCallback(() => {
      if (!hasAccess) return;
      if (nextPath === null) navigateBack();
      else router.dismissTo(nextPath);
    }, [hasAccess, nextPath]),
  );
}
