import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  findNearestMark,
  layOutScoreChart,
  SCORE_AXIS_WIDTH,
  SCORE_PLOT_BOTTOM,
} from './score-chart-layout';
import { ScoreChart } from './ScoreChart';
import type { ScoreTrend } from '../../domain/reports/score-trend';
import { useFormatter } from '../../state/use-formatter';
import { ScrubbableChart, type ScrubSelection } from '../../ui/charts/ScrubbableChart';
import { Text } from '../../ui/Text';
import { colors, spacing } from '../../ui/theme';
import { useLayoutWidth } from '../../ui/use-layout-width';

/** The average score over its chart. Touching the chart shows one night's score instead. */
export const ScoreTrendView = memo(function ScoreTrendView({
  trend,
}: {
  trend: ScoreTrend;
}): ReactNode {
  const formatter = useFormatter();
  const { width, onLayout } = useLayoutWidth();
  const layout = layOutScoreChart(trend.points, width, formatter);

  const getSelection = (x: number): ScrubSelection | null => {
    const mark = findNearestMark(layout.marks, x);
    if (!mark) return null;
    const date = formatter.formatDate(mark.wakeDate, 'medium');
    const readout = <ScoreHeader score={mark.score} title="Score" subtitle={date} />;
    return { key: mark.wakeDate, x: mark.x, markerYs: [mark.y], readout };
  };

  return (
    <View onLayout={onLayout}>
      <ScrubbableChart
        header={
          <ScoreHeader score={trend.averageScore} title="Average score" subtitle={trend.sentence} />
        }
        plot={{ left: 0, width: Math.max(0, width - SCORE_AXIS_WIDTH), height: SCORE_PLOT_BOTTOM }}
        getSelection={getSelection}
      >
        <ScoreChart
          key={trend.points.length}
          layout={layout}
          width={width}
          label={describeChart(trend)}
        />
      </ScrubbableChart>
      {layout.isAveraged && layout.marks.length > 0 && (
        <Text variant="caption" color={colors.tertiary} style={styles.legend}>
          Each dot is a night. The line is your 7-day average.
        </Text>
      )}
    </View>
  );
});

interface ScoreHeaderProps {
  score: number | null;
  title: string;
  subtitle: string;
}

function ScoreHeader({ score, title, subtitle }: ScoreHeaderProps): ReactNode {
  return (
    <View accessible style={styles.header}>
      <Text variant="displayLarge">{score ?? '–'}</Text>
      <View style={styles.titles}>
        <Text variant="rowTitle">{title}</Text>
        <Text variant="note">{subtitle}</Text>
      </View>
    </View>
  );
}

function describeChart({ points, sentence }: ScoreTrend): string {
  const scores = points.flatMap(({ score }) => score ?? []);
  const latestScore = scores.at(-1);
  const summary = `Sleep scores of the last ${points.length} days. ${sentence}`;
  if (latestScore === undefined) return summary;
  return `${summary} Lowest ${Math.min(...scores)}, highest ${Math.max(...scores)}, latest ${latestScore}.`;
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingBottom: spacing.xxs,
  },
  titles: { flex: 1 },
  legend: { marginTop: spacing.xxs },
});
