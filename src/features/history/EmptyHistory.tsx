import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ImportButton } from './ImportButton';
import { ImportCard } from './ImportCard';
import { SleepDebtCard } from './SleepDebtCard';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';

export function EmptyHistory(): ReactNode {
  return (
    <>
      <ImportCard />
      <EmptyState
        isLarge
        artwork="empty-history"
        title={'Your nights will\ngather here'}
        message="Wear your watch to bed and your first score arrives in the morning."
      >
        <Button label="Go to Tonight" onPress={() => router.navigate('/')} />
        <ImportButton />
      </EmptyState>
      <SleepDebtCard />
    </>
  );
}
