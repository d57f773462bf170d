import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DeficitBars } from './DeficitBars';
import { nightsTable } from '../../database/schema/nights';
import {
  formatHoursAndMinutes,
  formatLongDuration,
  formatShortDuration,
} from '../../domain/format/duration-format';
import { DEBT_NIGHT_COUNT } from '../../domain/scoring/sleep-debt';
import { readSleepDebt } from '../../services/history/history-queries';
import { useDatabaseQuery } from '../../state/use-database-query';
import { useSettings } from '../../state/use-settings';
import { Card } from '../../ui/Card';
import { Separator } from '../../ui/Separator';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';

export function SleepDebtCard({ footer }: { footer?: ReactNode }): ReactNode {
  const { goalMin } = useSettings();
  const { data: debt } = useDatabaseQuery({
    key: ['sleepDebt', goalMin],
    tables: [nightsTable],
    read: (transaction) => readSleepDebt(transaction, goalMin),
    keepsPreviousData: true,
  });
  const deficits = debt?.deficits ?? [];

  return (
    <Card style={styles.card}>
      <View style={styles.debt}>
        <View
          accessible
          role="group"
          aria-label={debt && `Sleep debt ${formatLongDuration(debt.debtMin)}`}
          style={styles.total}
        >
          <Text variant="label">Sleep debt</Text>
          <Text variant="displaySmall">{debt ? formatHoursAndMinutes(debt.debtMin) : '–'}</Text>
        </View>
        <View style={styles.chart}>
          <DeficitBars deficits={deficits} />
          <Text variant="caption">{describeDeficits(deficits.length, goalMin)}</Text>
        </View>
      </View>
      {footer && <Separator />}
      {footer}
    </Card>
  );
}

function describeDeficits(nightCount: number, goalMin: number): string {
  if (nightCount === 0) return `Counts your last ${DEBT_NIGHT_COUNT} nights`;
  const period = nightCount === 1 ? 'last night' : `last ${nightCount} nights`;
  return `Short of ${formatShortDuration(goalMin)}, ${period}`;
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
  debt: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: 14,
  },
  total: { minWidth: 108, flexGrow: 1 },
  chart: { flexBasis: 184, flexGrow: 1, gap: 6 },
});
