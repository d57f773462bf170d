import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { clamp } from '../../../src/domain/math/statistics';
import type { StageSegment } from '../../../src/domain/sleep/health-samples';
import { getDurationMs, getSpan } from '../../../src/domain/time/intervals';
import type { Interval } from '../../../src/domain/time/timestamp';
import { Card } from '../../../src/ui/Card';
import { Hypnogram } from '../../../src/ui/Hypnogram';
import { LONG_STAGE_LABELS } from '../../../src/ui/stage-labels';
import { Text } from '../../../src/ui/Text';
import { applyOpacity, colors, spacing, stageTextColors } from '../../../src/ui/theme';
import { useSimulatorFormatter, useSimulatorState } from '../use-simulator';

const SOURCE_LABELS = { estimate: 'Estimated by the app', health: 'From a Health sample' };

/** The simulated time, the app's live stage, and the position in the night that is playing. */
export function TimelineCard(): ReactNode {
  const plan = useSimulatorState((state) => state.plan);
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <ClockReadout />
        <StageReadout />
      </View>
      {plan && plan.segments.length > 0 && (
        <PlanChart title={plan.title} segments={plan.segments} />
      )}
    </Card>
  );
}

function ClockReadout(): ReactNode {
  const minuteAt = useSimulatorState((state) => state.minuteAt);
  const formatter = useSimulatorFormatter();
  return (
    <View accessible>
      <Text testID="clock-readout" variant="sectionTitle">
        {formatter.formatTime(minuteAt)}
      </Text>
      <Text variant="caption">{formatter.formatDateAt(minuteAt, 'medium')}</Text>
    </View>
  );
}

function StageReadout(): ReactNode {
  const liveStage = useSimulatorState((state) => state.liveStage);
  const isNightActive = useSimulatorState(({ night }) => night !== null);
  const placeholder = isNightActive ? 'Unknown' : 'No night';
  return (
    <View accessible>
      <Text
        testID="stage-readout"
        variant="sectionTitle"
        align="right"
        color={liveStage ? stageTextColors[liveStage.stage] : colors.tertiary}
      >
        {liveStage ? LONG_STAGE_LABELS[liveStage.stage] : placeholder}
      </Text>
      <Text variant="caption" align="right">
        {liveStage ? SOURCE_LABELS[liveStage.source] : 'Live stage'}
      </Text>
    </View>
  );
}

interface PlanChartProps {
  title: string;
  segments: readonly StageSegment[];
}

const PlanChart = memo(function PlanChart({ title, segments }: PlanChartProps): ReactNode {
  const interval = getSpan(segments);
  return (
    <View style={styles.chart}>
      <View>
        <Hypnogram segments={segments} interval={interval} variant="compact" />
        <Playhead interval={interval} />
      </View>
      <Text variant="caption" color={colors.tertiary} numberOfLines={1}>
        {title}
      </Text>
    </View>
  );
});

function Playhead({ interval }: { interval: Interval }): ReactNode {
  const minuteAt = useSimulatorState((state) => state.minuteAt);
  const progress = clamp((minuteAt - interval.startAt) / getDurationMs(interval), 0, 1);
  return <View style={[styles.playhead, { left: `${progress * 100}%` }]} />;
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.sm },
  header: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  chart: { gap: spacing.xxs },
  playhead: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    borderLeftWidth: 1,
    borderColor: colors.primary,
    backgroundColor: applyOpacity(colors.cardOnSheet, 0.65),
  },
});
