import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SectionProps } from './section-props';
import { formatDuration, formatLongDuration } from '../../domain/format/duration-format';
import { formatFrequency, formatPercent } from '../../domain/format/text-format';
import { calculateStageShares } from '../../domain/scoring/sleep-score';
import { getStageMinutes } from '../../domain/sleep/stage-minutes';
import { RECORDED_STAGES } from '../../domain/sleep/stages';
import { Card } from '../../ui/Card';
import { Dot } from '../../ui/Dot';
import { Separator } from '../../ui/Separator';
import { STAGE_LABELS } from '../../ui/stage-labels';
import { Text } from '../../ui/Text';
import { colors, spacing, stageColors } from '../../ui/theme';

export function StageTotals({ summary }: Pick<SectionProps, 'summary'>): ReactNode {
  const { night, awakeningCount } = summary;
  if (night.asleepMin === 0) return null;

  const stageMinutes = getStageMinutes(night);
  const isStaged = calculateStageShares(night) !== null;
  // In a staged night, 0 min of a stage is a measurement. Otherwise it is missing data.
  const stages = RECORDED_STAGES.filter(
    (stage) => stageMinutes[stage] > 0 || (isStaged && stage !== 'asleepUnspecified'),
  );

  return (
    <Card style={styles.card}>
      {stages.length > 1 && (
        <>
          <View style={styles.row}>
            {stages.map((stage) => (
              <View key={stage} accessible style={styles.total}>
                <View style={styles.legend}>
                  <Dot color={stageColors[stage]} />
                  <Text variant="note">{STAGE_LABELS[stage]}</Text>
                </View>
                <Text
                  variant="bodySerif"
                  color={colors.primary}
                  aria-label={formatLongDuration(stageMinutes[stage])}
                >
                  {formatDuration(stageMinutes[stage])}
                </Text>
                <Text variant="caption" color={colors.tertiary}>
                  {stage === 'awake'
                    ? describeAwakenings(awakeningCount)
                    : formatPercent((100 * stageMinutes[stage]) / night.asleepMin)}
                </Text>
              </View>
            ))}
          </View>
          <Separator />
        </>
      )}
      <View accessible style={[styles.row, styles.efficiency]}>
        <Text variant="rowTitle">{formatPercent(night.efficiency)} efficiency</Text>
        <Text variant="note" aria-label={`${formatLongDuration(night.inBedMin)} in bed`}>
          {formatDuration(night.asleepMin)} of {formatDuration(night.inBedMin)} in bed
        </Text>
      </View>
    </Card>
  );
}

function describeAwakenings(count: number): string {
  return count === 0 ? 'Slept through' : `Woke ${formatFrequency(count)}`;
}

const styles = StyleSheet.create({
  card: { gap: 14, marginTop: -spacing.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: spacing.xs },
  total: { flexGrow: 1, gap: 2 },
  legend: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  efficiency: { alignItems: 'center', rowGap: 0 },
});
