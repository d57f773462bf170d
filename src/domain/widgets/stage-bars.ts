import type { StageBar } from './widget-snapshot';
import { clamp } from '../math/statistics';
import type { StageSegment } from '../sleep/health-samples';
import { getDurationMs } from '../time/intervals';
import type { Interval, Timestamp } from '../time/timestamp';

/** About one for each point of the widest chart. It bounds the snapshot that the watch receives. */
export const COLUMN_COUNT = 200;

/** Rounds `segments` to columns of `interval`, and joins the neighbors that then share a stage. */
export function createStageBars(segments: readonly StageSegment[], interval: Interval): StageBar[] {
  const getFraction = (at: Timestamp): number => {
    const fraction = clamp((at - interval.startAt) / getDurationMs(interval), 0, 1);
    return Math.round(fraction * COLUMN_COUNT) / COLUMN_COUNT;
  };

  const bars: StageBar[] = [];
  for (const { stage, startAt, endAt } of segments) {
    const bar = { stage, startFraction: getFraction(startAt), endFraction: getFraction(endAt) };
    const previous = bars.at(-1);
    if (previous?.stage === stage && previous.endFraction === bar.startFraction) {
      previous.endFraction = bar.endFraction;
    } else if (bar.startFraction < bar.endFraction) {
      bars.push(bar);
    }
  }
  return bars;
}
