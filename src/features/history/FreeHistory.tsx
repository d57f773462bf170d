import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { HistoryOffer } from './HistoryOffer';
import { ImportCard } from './ImportCard';
import { NightRow } from './NightRow';
import { SleepDebtCard } from './SleepDebtCard';
import { useLastNight } from '../../state/use-last-night';
import { SectionHeader } from '../../ui/SectionHeader';
import { layout, spacing } from '../../ui/theme';

/** History without a subscription: last night, the debt, and what the rest would add. */
export function FreeHistory(): ReactNode {
  const { data: lastNight } = useLastNight();
  return (
    <>
      <ImportCard />
      <View style={styles.sections}>
        {lastNight && (
          <View>
            <SectionHeader title="Latest night" />
            <NightRow night={lastNight.night} />
          </View>
        )}
        <SleepDebtCard />
        <HistoryOffer />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ sections: { gap: layout.gridGap, marginTop: spacing.sm } });
