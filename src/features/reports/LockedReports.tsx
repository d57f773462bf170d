import type { ReactNode } from 'react';

import { UNLOCK_LABEL } from '../../domain/subscription/subscription-description';
import { openPaywall } from '../../state/use-paywall-gate';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { Toolbar } from '../../ui/Toolbar';

export function LockedReports(): ReactNode {
  return (
    <Screen toolbar={<Toolbar title="Weekly reports" />}>
      <EmptyState
        isLarge
        artwork="empty-report"
        title="Your week, explained"
        message="Each Monday, a summary of your nights and&nbsp;three things to try."
      >
        <Button label={UNLOCK_LABEL} onPress={() => openPaywall()} />
      </EmptyState>
    </Screen>
  );
}
