import type { StageSegment } from '../domain/sleep/health-samples';
import { type RecordedStage, SLEEP_STAGES } from '../domain/sleep/stages';
import type { Interval } from '../domain/time/timestamp';

export const HYPNOGRAM_METRICS = {
  full: { rowHeight: 42, barHeight: 22, barRadius: 5, minBarWidth: 2.5, connectorWidth: 1.2 },
  medium: { rowHeight: 19, barHeight: 12, barRadius: 4, minBarWidth: 2.5, connectorWidth: 1 },
  compact: { rowHeight: 9, barHeight: 6, barRadius: 2, minBarWidth: 2, connectorWidth: 1 },
};

export type HypnogramVariant = keyof typeof HYPNOGRAM_METRICS;

interface HypnogramLayout {
  bars: { stage: RecordedStage; x: number; y: number; width: number }[];
  connectors: { x: number; y: number; width: number; height: number }[];
}

export function getHypnogramHeight(variant: HypnogramVariant): number {
  return HYPNOGRAM_METRICS[variant].rowHeight * SLEEP_STAGES.length;
}

/** Sleep without a stage shares the core row. */
export function getStageCenterY(stage: RecordedStage, variant: HypnogramVariant): number {
  const rowIndex = SLEEP_STAGES.indexOf(stage === 'asleepUnspecified' ? 'core' : stage);
  return (rowIndex + 0.5) * HYPNOGRAM_METRICS[variant].rowHeight;
}

/** Maps `interval` to x from 0 to `width`. Segments with a gap between them are not connected. */
export function layOutHypnogram(
  segments: readonly StageSegment[],
  interval: Interval,
  width: number,
  variant: HypnogramVariant,
): HypnogramLayout {
  const { barHeight, minBarWidth, connectorWidth } = HYPNOGRAM_METRICS[variant];
  const getX = (at: number): number =>
    ((at - interval.startAt) / (interval.endAt - interval.startAt)) * width;

  const bars = segments.map(({ stage, startAt, endAt }) => {
    const barWidth = Math.max(minBarWidth, getX(endAt) - getX(startAt));
    const x = Math.min(getX(startAt), width - barWidth);
    return { stage, x, y: getStageCenterY(stage, variant) - barHeight / 2, width: barWidth };
  });

  const connectors = segments.flatMap(({ stage, startAt }, index) => {
    const previous = segments[index - 1];
    if (previous?.endAt !== startAt) return [];
    const previousY = getStageCenterY(previous.stage, variant);
    const y = getStageCenterY(stage, variant);
    const x = getX(startAt) - connectorWidth / 2;
    const height = Math.abs(y - previousY);
    return [{ x, y: Math.min(previousY, y), width: connectorWidth, height }];
  });

  return { bars, connectors };
}
