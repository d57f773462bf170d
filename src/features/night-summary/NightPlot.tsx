import { Fragment, type ReactNode } from 'react';
import Svg, { Line } from 'react-native-svg';

import { AXIS_HEIGHT, AxisLabels } from './AxisLabels';
import { LANE_TITLES } from './device-lanes';
import { LaneShapes } from './LaneShapes';
import { getRowCenterY, type NightChartLayout, STAGE_ROW_HEIGHT } from './night-chart-layout';
import { StageShapes } from './StageShapes';
import { ChartFrame } from '../../ui/charts/ChartFrame';
import { ChartLabel } from '../../ui/charts/ChartLabel';
import { DASH_PATTERN, GridLine } from '../../ui/charts/GridLine';
import { ROLE_ICONS } from '../../ui/device-roles';
import { STAGE_LABELS } from '../../ui/stage-labels';
import { colors } from '../../ui/theme';

interface NightPlotProps {
  layout: NightChartLayout;
  /** The spoken summary. */
  label: string;
}

/** The stages and the device lanes on one time axis. */
export function NightPlot({ layout, label }: NightPlotProps): ReactNode {
  const { axis, rows, lanes, plotHeight } = layout;
  const hourLabels = axis.labels.filter(({ align }) => align === 'center');
  return (
    <ChartFrame label={label} width={axis.width} height={plotHeight + AXIS_HEIGHT}>
      <Svg width={axis.width} height={plotHeight + 1}>
        {rows.map((stage, index) => (
          <GridLine key={stage} left={0} right={axis.width} y={(index + 1) * STAGE_ROW_HEIGHT} />
        ))}
        {hourLabels.map(({ x }) => (
          <Line
            key={x}
            x1={x}
            x2={x}
            y1={0}
            y2={plotHeight}
            stroke={colors.separator}
            strokeDasharray={DASH_PATTERN}
          />
        ))}
        <StageShapes layout={layout} />
        {lanes.map((laneLayout) => (
          <LaneShapes key={laneLayout.lane.role} layout={laneLayout} getX={axis.getX} />
        ))}
      </Svg>
      {rows.map((stage) => (
        <ChartLabel
          key={stage}
          text={STAGE_LABELS[stage]}
          x={0}
          y={getRowCenterY(layout, stage)}
          align="left"
          color={colors.secondary}
        />
      ))}
      {lanes.map(({ lane: { role }, top, bottom, labels }) => (
        <Fragment key={role}>
          <ChartLabel
            text={LANE_TITLES[role]}
            x={0}
            y={(top + bottom) / 2}
            align="left"
            color={ROLE_ICONS[role].color}
          />
          {labels.map((valueLabel, index) => (
            <ChartLabel
              key={index}
              {...valueLabel}
              color={role === 'light' ? colors.accent : colors.secondary}
            />
          ))}
        </Fragment>
      ))}
      <AxisLabels labels={axis.labels} plotHeight={plotHeight} />
    </ChartFrame>
  );
}
