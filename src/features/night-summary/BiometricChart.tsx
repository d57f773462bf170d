import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { AXIS_HEIGHT, AxisLabels } from './AxisLabels';
import { buildReadingRuns, describeAverage } from './biometric-series';
import { MetricHeader } from './MetricHeader';
import { GUTTER_WIDTH, type TimeAxis } from './time-axis';
import { clamp } from '../../domain/math/statistics';
import type { BiometricReading } from '../../domain/sleep/health-samples';
import { calculateValueAxis, createLinearScale } from '../../ui/charts/chart-scale';
import { ChartFrame } from '../../ui/charts/ChartFrame';
import { ChartLabel } from '../../ui/charts/ChartLabel';
import { GridLine } from '../../ui/charts/GridLine';
import { TrendLine } from '../../ui/charts/TrendLine';
import { colors } from '../../ui/theme';

const METRICS = {
  heartRate: { title: 'Heart rate', unit: 'bpm', spokenUnit: 'beats per minute', hasLine: true },
  hrv: { title: 'Heart rate variability', unit: 'ms', spokenUnit: 'milliseconds', hasLine: false },
};

const PLOT_HEIGHT = 80;
const PLOT_INSET = 9;
const AXIS_STEP = 10;
const DOT_RADIUS = 3.5;

interface BiometricChartProps {
  metric: keyof typeof METRICS;
  /** In time order, and not empty. */
  readings: readonly BiometricReading[];
  average: number;
  baseline: number | null;
  axis: TimeAxis;
}

/** Heart rate as a line, or HRV as points, against the sleeper's baseline. */
export function BiometricChart(props: BiometricChartProps): ReactNode {
  const { metric, readings, average, baseline, axis } = props;
  const { title, unit, spokenUnit } = METRICS[metric];
  const values = readings.map(({ value }) => Math.round(value));
  const label = `${title} ranged from ${Math.min(...values)} to ${Math.max(...values)} ${spokenUnit}.`;
  return (
    <View>
      <MetricHeader
        title={title}
        subtitle={describeAverage(average, baseline)}
        value={String(Math.round(average))}
        unit={unit}
      />
      <ChartFrame label={label} width={axis.width} height={PLOT_HEIGHT + AXIS_HEIGHT}>
        <BiometricPlot {...props} />
      </ChartFrame>
    </View>
  );
}

function BiometricPlot({ metric, readings, baseline, axis }: BiometricChartProps): ReactNode {
  const { hasLine } = METRICS[metric];
  const { width, getX, interval, labels } = axis;
  const runs = hasLine ? buildReadingRuns(readings, interval) : [readings];
  const values = runs.flat().map(({ value }) => value);
  const { min, max, ticks } = calculateValueAxis(values.concat(baseline ?? []), AXIS_STEP);
  const getY = createLinearScale([min, max], [PLOT_HEIGHT - PLOT_INSET, PLOT_INSET]);
  const pointRuns = runs.map((run) =>
    run.map(({ at, value }) => ({ x: getX(at), y: getY(value) })),
  );

  return (
    <>
      <Svg width={width} height={PLOT_HEIGHT}>
        {ticks.map((tick) => (
          <GridLine key={tick} left={GUTTER_WIDTH} right={width} y={getY(tick)} />
        ))}
        {baseline !== null && (
          <GridLine isBaseline left={GUTTER_WIDTH} right={width} y={getY(baseline)} />
        )}
        {!hasLine &&
          pointRuns
            .flat()
            .map(({ x, y }, index) => (
              <Circle
                key={index}
                cx={clamp(x, GUTTER_WIDTH, width - 2 * DOT_RADIUS)}
                cy={y}
                r={DOT_RADIUS}
                fill={colors.trendLine}
                stroke={colors.trendLine}
                strokeOpacity={0.14}
                strokeWidth={2 * DOT_RADIUS}
              />
            ))}
      </Svg>
      {hasLine && <TrendLine runs={pointRuns} width={width} height={PLOT_HEIGHT} lineWidth={1.5} />}
      {ticks.map((tick) => (
        <ChartLabel key={tick} text={String(tick)} x={0} y={getY(tick)} align="left" />
      ))}
      <AxisLabels labels={labels} plotHeight={PLOT_HEIGHT} />
    </>
  );
}
