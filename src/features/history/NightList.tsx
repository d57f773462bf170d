import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ImportButton } from './ImportButton';
import { ImportCard } from './ImportCard';
import { NightRow } from './NightRow';
import { ScoreTrendSection } from './ScoreTrendSection';
import { SleepDebtCard } from './SleepDebtCard';
import { WeeklyReportRow } from './WeeklyReportRow';
import type { Night } from '../../domain/sleep/night';
import { ListScreen } from '../../ui/ListScreen';
import { SectionHeader } from '../../ui/SectionHeader';
import { Separator } from '../../ui/Separator';
import { TabHeader } from '../../ui/TabHeader';
import { spacing } from '../../ui/theme';

interface NightListProps {
  /** Newest first. */
  nights: readonly Night[];
  onEndReached: () => void;
}

/** A subscriber's History: the trend, the debt and every night. */
export function NightList({ nights, onEndReached }: NightListProps): ReactNode {
  return (
    <ListScreen
      header={
        <>
          <TabHeader title="History" />
          <ImportCard style={styles.importCard} />
          <ScoreTrendSection />
          <SleepDebtCard footer={<WeeklyReportRow />} />
          <SectionHeader title="Nights" style={styles.heading} />
        </>
      }
      data={nights}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <View>
          <NightDivider night={item} newerNight={nights[index - 1]} />
          <NightRow night={item} />
        </View>
      )}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      ListFooterComponent={ImportButton}
      ListFooterComponentStyle={styles.footer}
    />
  );
}

/** A row's date has no year, so a heading marks where the year changes. */
function NightDivider({ night, newerNight }: { night: Night; newerNight?: Night }): ReactNode {
  if (!newerNight) return null;
  const year = night.wakeDate.slice(0, 4);
  if (newerNight.wakeDate.startsWith(year)) return <Separator />;
  return <SectionHeader title={year} style={styles.heading} />;
}

const styles = StyleSheet.create({
  importCard: { marginTop: spacing.sm },
  heading: { marginTop: spacing.xs, marginBottom: -spacing.xs },
  footer: { paddingTop: spacing.md },
});
