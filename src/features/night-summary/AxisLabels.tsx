import type { ReactNode } from 'react';

import { ChartLabel } from '../../ui/charts/ChartLabel';
import type { PositionedLabel } from '../../ui/charts/label-layout';
import { colors } from '../../ui/theme';

/** The space that the labels need below a plot. */
export const AXIS_HEIGHT = 26;

const LABEL_OFFSET = 16;

interface AxisLabelsProps {
  labels: readonly PositionedLabel[];
  plotHeight: number;
}

/** The labels below a plot. Those at its two ends are brighter. */
export function AxisLabels({ labels, plotHeight }: AxisLabelsProps): ReactNode {
  return labels.map((label) => (
    <ChartLabel
      key={label.x}
      {...label}
      y={plotHeight + LABEL_OFFSET}
      color={label.align === 'center' ? colors.tertiary : colors.secondary}
    />
  ));
}
