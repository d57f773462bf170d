import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { buildDeviceLanes, getLaneValue } from './device-lanes';
import { getRowCenterY, layOutNightChart, type NightChartLayout } from './night-chart-layout';
import { describeInstant, describeLaneSources, describeNightChart } from './night-chart-text';
import { NightPlot } from './NightPlot';
import type { SectionProps } from './section-props';
import { StageReadout } from './StageReadout';
import { GUTTER_WIDTH } from './time-axis';
import { ScrubbableChart, type ScrubSelection } from '../../ui/charts/ScrubbableChart';
import { SectionHeader } from '../../ui/SectionHeader';
import { Text } from '../../ui/Text';
import { colors, spacing } from '../../ui/theme';

export function NightChart({ summary, axis, formatter }: SectionProps): ReactNode {
  const { night, segments, logEntries, heartRate } = summary;
  const lanes = buildDeviceLanes(logEntries, axis.interval);
  if (segments.length === 0 && lanes.length === 0) return null;

  const layout = layOutNightChart(segments, lanes, axis, formatter);
  const footnote = describeLaneSources(lanes);

  const getSelection = (x: number): ScrubSelection => {
    // Segments are half-open, so the last one does not contain the end of the axis.
    const at = Math.min(axis.getTime(x), axis.interval.endAt - 1);
    const segment = segments.find(({ startAt, endAt }) => startAt <= at && at < endAt) ?? null;
    const laneYs = layout.lanes.flatMap(({ lane, getY }) => {
      const value = getLaneValue(lane.points, at);
      return value === null ? [] : getY(value);
    });
    return {
      key: segment?.startAt ?? 'gap',
      x,
      markerYs: segment ? [getRowCenterY(layout, segment.stage), ...laneYs] : laneYs,
      readout: (
        <StageReadout
          stage={segment?.stage ?? null}
          time={segment ? formatter.formatTimeRange(segment) : formatter.formatTime(at)}
          detail={describeInstant({ at, segment, lanes, heartRate }, formatter)}
        />
      ),
    };
  };

  return (
    <View style={styles.section}>
      <ScrubbableChart
        header={<SectionHeader {...getHeading(layout)} style={styles.header} />}
        plot={{
          left: GUTTER_WIDTH,
          width: Math.max(0, axis.width - GUTTER_WIDTH),
          height: layout.plotHeight,
        }}
        getSelection={getSelection}
      >
        <NightPlot layout={layout} label={describeNightChart(night, lanes, formatter)} />
      </ScrubbableChart>
      {footnote !== null && (
        <Text variant="caption" color={colors.tertiary}>
          {footnote}
        </Text>
      )}
    </View>
  );
}

function getHeading({ rows, lanes, hasStages }: NightChartLayout): {
  title: string;
  subtitle: string;
} {
  if (rows.length === 0) return { title: 'Your room', subtitle: 'What your recipes changed' };
  return {
    title: lanes.length > 0 ? 'You and your room' : 'Your sleep',
    subtitle: hasStages ? 'Stages measured by your watch' : 'Recorded without sleep stages',
  };
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
  header: { marginBottom: spacing.sm },
});
