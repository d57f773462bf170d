import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';

export function NotFoundScreen(): ReactNode {
  return (
    <Screen>
      <EmptyState
        isLarge
        artwork="empty-history"
        title="Nothing here"
        message="That link doesn’t lead anywhere."
      >
        <Button label="Go to Tonight" onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}
