import type { DeviceLane } from './device-lanes';
import { LANE_PITCH, type LaneLayout, layOutLane } from './lane-layout';
import type { TimeAxis } from './time-axis';
import type { Formatter } from '../../domain/format/formatter';
import type { StageSegment } from '../../domain/sleep/health-samples';
import { type RecordedStage, SLEEP_STAGES } from '../../domain/sleep/stages';
import { HYPNOGRAM_METRICS } from '../../ui/hypnogram-layout';

export const STAGE_ROW_HEIGHT = HYPNOGRAM_METRICS.full.rowHeight;

const UNSTAGED_ROWS: readonly RecordedStage[] = ['awake', 'asleepUnspecified'];

export interface NightChartLayout {
  axis: TimeAxis;
  segments: readonly StageSegment[];
  hasStages: boolean;
  /** From the top: all four stages or, without stages, only the rows that have samples. */
  rows: readonly RecordedStage[];
  lanes: LaneLayout[];
  plotHeight: number;
}

export function layOutNightChart(
  segments: readonly StageSegment[],
  lanes: readonly DeviceLane[],
  axis: TimeAxis,
  formatter: Formatter,
): NightChartLayout {
  const hasStages = segments.some(({ stage }) => !UNSTAGED_ROWS.includes(stage));
  const rows = hasStages
    ? SLEEP_STAGES
    : UNSTAGED_ROWS.filter((row) => segments.some(({ stage }) => stage === row));
  const getLaneTop = (index: number): number => rows.length * STAGE_ROW_HEIGHT + index * LANE_PITCH;
  return {
    axis,
    segments,
    hasStages,
    rows,
    lanes: lanes.map((lane, index) => layOutLane(lane, getLaneTop(index), axis, formatter)),
    plotHeight: getLaneTop(lanes.length),
  };
}

/** Among stages, sleep without a stage shares the core row. */
export function getRowCenterY({ rows }: NightChartLayout, stage: RecordedStage): number {
  return (rows.indexOf(rows.includes(stage) ? stage : 'core') + 0.5) * STAGE_ROW_HEIGHT;
}
