import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { LineGraph } from 'react-native-graph';

import { colors } from '../theme';
import type { Point } from './chart-scale';

/** The graph rounds to whole points, which shows as steps unless it is drawn larger and shrunk. */
const OVERSAMPLING = 2;

interface GraphRunProps {
  /** At least two, evenly spaced and without a gap: the graph misplaces or drops any others. */
  points: readonly Point[];
  /** The chart's height. */
  height: number;
  lineWidth: number;
}

/** Draws a line through `points`, in the coordinates of its parent. */
export function GraphRun({ points, height, lineWidth }: GraphRunProps): ReactNode {
  const left = points[0]?.x ?? 0;
  const right = points.at(-1)?.x ?? 0;
  // The graph insets its line by the line's width on each side.
  const frame = {
    left: left - lineWidth,
    top: -lineWidth,
    width: Math.round((right - left + 2 * lineWidth) * OVERSAMPLING),
    height: (height + 2 * lineWidth) * OVERSAMPLING,
  };
  return (
    <LineGraph
      animated={false}
      points={points.map(({ y }, index) => ({ date: new Date(index), value: height - y }))}
      range={{ y: { min: 0, max: height } }}
      color={colors.trendLine}
      lineThickness={lineWidth * OVERSAMPLING}
      style={[styles.graph, frame]}
      testID="graph-run"
    />
  );
}

const styles = StyleSheet.create({
  graph: {
    position: 'absolute',
    transformOrigin: 'left top',
    transform: [{ scale: 1 / OVERSAMPLING }],
  },
});
