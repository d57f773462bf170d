import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { colors } from '../theme';
import type { Point } from './chart-scale';
import { FadingFill } from './FadingFill';
import { GraphRun } from './GraphRun';
import { resampleRun } from './line-runs';
import { createAreaPath, createLinePath } from './svg-paths';

const SAMPLE_STEP = 2;
const FILL_OPACITY = 0.26;

/** Each graph owns a GPU surface, so only this many runs get one. SVG strokes the shorter ones. */
const MAX_GRAPH_COUNT = 3;

interface TrendLineProps {
  /** Each is drawn as one unbroken line. */
  runs: readonly (readonly Point[])[];
  width: number;
  /** The fill fades out at this height. */
  height: number;
  lineWidth?: number;
}

/** A smooth line over a fading fill, as a layer of a chart. */
export function TrendLine({ runs, width, height, lineWidth = 2 }: TrendLineProps): ReactNode {
  if (runs.length === 0) return null;
  const sampledRuns = runs
    .map((run) => resampleRun(run, SAMPLE_STEP))
    .sort((first, second) => second.length - first.length);
  const graphRuns = sampledRuns.slice(0, MAX_GRAPH_COUNT).filter((run) => run.length > 1);
  // The empty segment gives a run of one point its round cap.
  const shortRunPaths = sampledRuns
    .slice(graphRuns.length)
    .map((run) => `${createLinePath(run)}h0`);
  const top = Math.min(...runs.flat().map(({ y }) => y));

  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width={width} height={height + lineWidth}>
        <FadingFill color={colors.trendFill} top={top} bottom={height} topOpacity={FILL_OPACITY}>
          <Path d={sampledRuns.map((run) => createAreaPath(run, height)).join('')} />
        </FadingFill>
        <Path
          d={shortRunPaths.join('')}
          fill="none"
          stroke={colors.trendLine}
          strokeWidth={lineWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
      {graphRuns.map((run, index) => (
        <GraphRun key={index} points={run} height={height} lineWidth={lineWidth} />
      ))}
    </View>
  );
}
