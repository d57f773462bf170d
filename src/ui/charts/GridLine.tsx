import type { ReactNode } from 'react';
import { Line } from 'react-native-svg';

import { colors } from '../theme';

export const DASH_PATTERN = [2, 4];

interface GridLineProps {
  left: number;
  right: number;
  y: number;
  /** A baseline or a goal is dashed, and brighter than the grid. */
  isBaseline?: boolean;
}

export function GridLine({ left, right, y, isBaseline = false }: GridLineProps): ReactNode {
  return (
    <Line
      x1={left}
      x2={right}
      y1={y}
      y2={y}
      stroke={isBaseline ? colors.baseline : colors.gridLine}
      strokeDasharray={isBaseline ? DASH_PATTERN : undefined}
    />
  );
}
