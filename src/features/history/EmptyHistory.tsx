import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ImportButton } from './ImportButton';
import { ImportCard } from './ImportCard';
import { SleepDebtCard } from './SleepDebtCard';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { layout } from '../../ui/theme';

export function EmptyHistory(): ReactNode {
  return (
    <>
      <EmptyState
        isLarge
        artwork="empty-history"
        title={'Your nights will\ngather here'}
        message="Wear your watch to bed and your first score arrives in the morning."
      >
        <Button label="Go to Tonight" onPress={() => router.navigate('/')} />
        <ImportButton />
      </EmptyState>
      <ImportCard style={styles.importCard} />
      <SleepDebtCard />
    </>
  );
}

const styles = StyleSheet.create({ importCard: { marginBottom: layout.gridGap } });
