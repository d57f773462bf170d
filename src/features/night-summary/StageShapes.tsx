import type { ReactNode } from 'react';
import { G } from 'react-native-svg';

import { getRowCenterY, type NightChartLayout } from './night-chart-layout';
import { GUTTER_WIDTH } from './time-axis';
import { Bar } from '../../ui/charts/Bar';
import { FadingFill } from '../../ui/charts/FadingFill';
import { HypnogramShapes } from '../../ui/Hypnogram';
import { HYPNOGRAM_METRICS, layOutHypnogram } from '../../ui/hypnogram-layout';
import { stageColors } from '../../ui/theme';

const { barHeight, barRadius } = HYPNOGRAM_METRICS.full;

/** The stage bars, and the bands that carry deep sleep down through the device lanes. */
export function StageShapes({ layout }: { layout: NightChartLayout }): ReactNode {
  const { axis, segments, hasStages, lanes, plotHeight } = layout;
  const plotWidth = axis.width - GUTTER_WIDTH;
  const { bars } = layOutHypnogram(segments, axis.interval, plotWidth, 'full');
  const bands = lanes.length > 0 ? bars.filter(({ stage }) => stage === 'deep') : [];
  const bandTop = getRowCenterY(layout, 'deep');

  return (
    <G transform={`translate(${GUTTER_WIDTH} 0)`}>
      <FadingFill
        color={stageColors.deep}
        top={bandTop}
        bottom={plotHeight}
        topOpacity={0.22}
        bottomOpacity={0.06}
      >
        {bands.map(({ x, width }, index) => (
          <Bar key={index} x={x} y={bandTop} width={width} height={plotHeight - bandTop} />
        ))}
      </FadingFill>
      {hasStages ? (
        <HypnogramShapes segments={segments} interval={axis.interval} width={plotWidth} />
      ) : (
        bars.map(({ stage, x, width }, index) => (
          <Bar
            key={index}
            x={x}
            y={getRowCenterY(layout, stage) - barHeight / 2}
            width={width}
            height={barHeight}
            radius={barRadius}
            fill={stageColors[stage]}
          />
        ))
      )}
    </G>
  );
}
