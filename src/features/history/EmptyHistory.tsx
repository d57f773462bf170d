import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { ImportButton } from './ImportButton';
import { ImportCard } from './ImportCard';
import { SleepDebtCard } from './SleepDebtCard';
import { useServices } from '../../state/use-services';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { layout } from '../../ui/theme';

export function EmptyHistory(): ReactNode {
  const status = useStore(useServices().historyImporter.store, (state) => state.status);
  return (
    <>
      <EmptyState
        isLarge
        artwork="empty-history"
        title={'Your nights will\ngather here'}
        message="Wear your watch to bed and your first score arrives in the morning."
      >
        <Button label="Go to Tonight" onPress={() => router.navigate('/')} />
        {status !== 'importing' && status !== 'failed' && <ImportButton />}
      </EmptyState>
      <ImportCard style={styles.importCard} />
      <SleepDebtCard />
    </>
  );
}

const styles = StyleSheet.create({ importCard: { marginBottom: layout.gridGap } });
