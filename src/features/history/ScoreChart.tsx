import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { SCORE_AXIS_WIDTH, SCORE_PLOT_BOTTOM, type ScoreChartLayout } from './score-chart-layout';
import { DAYS_PER_WEEK } from '../../domain/time/duration';
import { ChartFrame } from '../../ui/charts/ChartFrame';
import { ChartLabel } from '../../ui/charts/ChartLabel';
import { GridLine } from '../../ui/charts/GridLine';
import { TrendLine } from '../../ui/charts/TrendLine';
import { colors } from '../../ui/theme';

const DATE_LABEL_Y = SCORE_PLOT_BOTTOM + 17;
const CHART_HEIGHT = SCORE_PLOT_BOTTOM + 28;

const MARK_PROPS = {
  ring: { r: 3, fill: colors.background, stroke: colors.trendLine, strokeWidth: 1.5 },
  dot: { r: 2.2, fill: colors.trendLine },
  faintDot: { r: 1.5, fill: colors.chartBar },
};

interface ScoreChartProps {
  layout: ScoreChartLayout;
  width: number;
  /** The spoken summary. */
  label: string;
}

export function ScoreChart({ layout, width, label }: ScoreChartProps): ReactNode {
  const { marks, runs, isAveraged, ticks, dateLabels } = layout;
  const latestMark = marks.at(-1);
  const dailyMarkProps = marks.length <= DAYS_PER_WEEK ? MARK_PROPS.ring : MARK_PROPS.dot;
  const markProps = isAveraged ? MARK_PROPS.faintDot : dailyMarkProps;
  return (
    <ChartFrame label={label} width={width} height={CHART_HEIGHT}>
      <TrendLine runs={runs} width={width} height={SCORE_PLOT_BOTTOM} />
      <Svg width={width} height={CHART_HEIGHT} style={StyleSheet.absoluteFill}>
        {ticks.map(({ score, y }) => (
          <GridLine key={score} left={0} right={width - SCORE_AXIS_WIDTH} y={y} />
        ))}
        {marks.slice(0, -1).map(({ wakeDate, x, y }) => (
          <Circle key={wakeDate} cx={x} cy={y} {...markProps} />
        ))}
        {latestMark && (
          <Circle
            cx={latestMark.x}
            cy={latestMark.y}
            r={4.5}
            fill={colors.primary}
            stroke={colors.primary}
            strokeOpacity={0.16}
            strokeWidth={9}
          />
        )}
      </Svg>
      {ticks.map(({ score, y }) => (
        <ChartLabel key={score} text={String(score)} x={width} y={y} align="right" />
      ))}
      {dateLabels.map((dateLabel, index) => (
        <ChartLabel
          key={dateLabel.text}
          {...dateLabel}
          y={DATE_LABEL_Y}
          color={index === 0 ? colors.primary : undefined}
        />
      ))}
    </ChartFrame>
  );
}
