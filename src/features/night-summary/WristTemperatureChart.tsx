import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { AXIS_HEIGHT, AxisLabels } from './AxisLabels';
import { MetricHeader } from './MetricHeader';
import type { SectionProps } from './section-props';
import { GUTTER_WIDTH } from './time-axis';
import { convertDeltaToDisplayUnit, convertToDisplayUnit } from '../../domain/settings/temperature';
import { Bar } from '../../ui/charts/Bar';
import { createLinearScale } from '../../ui/charts/chart-scale';
import { ChartFrame } from '../../ui/charts/ChartFrame';
import { ChartLabel } from '../../ui/charts/ChartLabel';
import { GridLine } from '../../ui/charts/GridLine';
import type { PositionedLabel } from '../../ui/charts/label-layout';
import { colors } from '../../ui/theme';

const TITLE = 'Wrist temperature';
const PLOT_HEIGHT = 70;
const PLOT_INSET = 9;
const AXIS_STEP_DEGREES = 0.5;
const BAR_WIDTH = 9;
const MIN_BAR_HEIGHT = 2;

/** One bar for each of the latest nights, above or below the baseline. */
export function WristTemperatureChart(props: SectionProps): ReactNode {
  const { summary, axis, formatter } = props;
  const { wristTemp, wristTempDelta } = summary.night;
  const unit = formatter.formatTemperatureUnit();
  if (wristTemp === null) return null;
  if (wristTempDelta === null) {
    const value = formatter.formatNumber(
      convertToDisplayUnit(wristTemp, formatter.options.tempUnit),
      1,
    );
    return (
      <MetricHeader
        title={TITLE}
        subtitle="No baseline to compare with yet"
        value={value}
        unit={unit}
      />
    );
  }

  const nightCount = summary.wristTemperatures.length;
  const deltas = summary.wristTemperatures.flatMap(({ deltaCelsius }) => deltaCelsius ?? []);
  const range = [Math.min(...deltas), Math.max(...deltas)]
    .map((delta) => formatter.formatTemperatureDelta(delta))
    .join(' to ');
  return (
    <View>
      <MetricHeader
        title={TITLE}
        subtitle={`Against your baseline, ${nightCount} nights`}
        value={formatter.formatTemperatureDelta(wristTempDelta)}
        unit={unit}
      />
      <ChartFrame
        label={`${TITLE} ranged from ${range} ${unit} against your baseline over ${nightCount} nights.`}
        width={axis.width}
        height={PLOT_HEIGHT + AXIS_HEIGHT}
      >
        <TemperaturePlot {...props} />
      </ChartFrame>
    </View>
  );
}

function TemperaturePlot({ summary, axis: { width }, formatter }: SectionProps): ReactNode {
  const days = summary.wristTemperatures;
  const deltas = days.map(({ deltaCelsius }) =>
    deltaCelsius === null
      ? null
      : convertDeltaToDisplayUnit(deltaCelsius, formatter.options.tempUnit),
  );
  const largestDelta = Math.max(AXIS_STEP_DEGREES, ...deltas.map((delta) => Math.abs(delta ?? 0)));
  const limit = Math.ceil(largestDelta / AXIS_STEP_DEGREES) * AXIS_STEP_DEGREES;
  const getX = createLinearScale(
    [0, days.length - 1],
    [GUTTER_WIDTH + BAR_WIDTH / 2, width - BAR_WIDTH / 2],
  );
  const getY = createLinearScale([-limit, limit], [PLOT_HEIGHT - PLOT_INSET, PLOT_INSET]);
  const dateLabels = days.flatMap(({ wakeDate }, index): PositionedLabel[] => {
    const text = formatter.formatDate(wakeDate, 'monthDay');
    if (index === 0) return [{ text, x: GUTTER_WIDTH, align: 'left' }];
    if (index === days.length - 1) return [{ text, x: width, align: 'right' }];
    return index === Math.floor(days.length / 2) ? [{ text, x: getX(index), align: 'center' }] : [];
  });

  return (
    <>
      <Svg width={width} height={PLOT_HEIGHT}>
        <GridLine isBaseline left={GUTTER_WIDTH} right={width} y={getY(0)} />
        {deltas.map((delta, index) => {
          if (delta === null) return null;
          const height = Math.max(MIN_BAR_HEIGHT, Math.abs(getY(delta) - getY(0)));
          return (
            <Bar
              key={index}
              x={getX(index) - BAR_WIDTH / 2}
              y={getY(delta / 2) - height / 2}
              width={BAR_WIDTH}
              height={height}
              radius={2.5}
              fill={index === days.length - 1 ? colors.primary : colors.chartBar}
            />
          );
        })}
      </Svg>
      {[limit, 0, -limit].map((tick) => (
        <ChartLabel
          key={tick}
          text={formatter.formatSignedNumber(tick, 1)}
          x={0}
          y={getY(tick)}
          align="left"
        />
      ))}
      <AxisLabels labels={dateLabels} plotHeight={PLOT_HEIGHT} />
    </>
  );
}
