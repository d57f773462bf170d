import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { HistoryOffer } from './HistoryOffer';
import { ImportCard } from './ImportCard';
import { LatestNightCard } from './LatestNightCard';
import { SleepDebtCard } from './SleepDebtCard';
import { layout, spacing } from '../../ui/theme';

/** History without a subscription: last night, the debt, and what the rest would add. */
export function FreeHistory(): ReactNode {
  return (
    <View style={styles.cards}>
      <ImportCard />
      <LatestNightCard />
      <SleepDebtCard />
      <HistoryOffer />
    </View>
  );
}

const styles = StyleSheet.create({ cards: { gap: layout.gridGap, marginTop: spacing.sm } });
