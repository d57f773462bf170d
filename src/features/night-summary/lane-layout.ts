import { type DeviceLane, formatLaneValue, getLaneValue } from './device-lanes';
import { GUTTER_WIDTH, type TimeAxis } from './time-axis';
import type { Formatter } from '../../domain/format/formatter';
import { capitalizeText } from '../../domain/format/text-format';
import type { Interval } from '../../domain/time/timestamp';
import { createLinearScale, type Scale } from '../../ui/charts/chart-scale';
import {
  estimateLabelWidth,
  getLabelBounds,
  LABEL_HEIGHT,
  type PositionedLabel,
  removeCollidingLabels,
} from '../../ui/charts/label-layout';

export const LANE_PITCH = 54;

/** Leaves room for a label above the line's highest point. */
const LINE_TOP = LABEL_HEIGHT + 5;
const LINE_BOTTOM = LANE_PITCH - 3;

/** A temperature has no zero, so its lowest value is drawn this far above the lane's bottom. */
const TEMPERATURE_INSET = 10;
const LABEL_MARGIN = 5;

interface LaneLabel extends PositionedLabel {
  y: number;
}

interface LaneChange extends Interval {
  startValue: number;
  endValue: number;
}

export interface LaneLayout {
  lane: DeviceLane;
  /** The vertical range of the line and its fill. */
  top: number;
  bottom: number;
  getY: Scale;
  labels: LaneLabel[];
}

export function layOutLane(
  lane: DeviceLane,
  laneTop: number,
  axis: TimeAxis,
  formatter: Formatter,
): LaneLayout {
  const top = laneTop + LINE_TOP;
  const bottom = laneTop + LINE_BOTTOM;
  const getY = createValueScale(lane, top, bottom);
  const labels = removeCollidingLabels(listLabels(lane, axis, formatter)).map(
    ({ value, ...label }) => {
      const clearY = getY(findHighestValue(lane, label, axis) ?? value) - LABEL_HEIGHT / 2 - 1;
      return { ...label, y: Math.min(clearY, getY(value)) };
    },
  );
  return { lane, top, bottom, getY, labels };
}

function createValueScale({ role, points }: DeviceLane, top: number, bottom: number): Scale {
  const values = points.map(({ value }) => value);
  const isTemperature = role === 'thermostat';
  const min = isTemperature ? Math.min(...values) : 0;
  const max = Math.max(min + 1, ...values);
  return createLinearScale([min, max], [isTemperature ? bottom - TEMPERATURE_INSET : bottom, top]);
}

/** By priority: the first change, the last one, then the first change to each other value. */
function listLabels(
  lane: DeviceLane,
  axis: TimeAxis,
  formatter: Formatter,
): (PositionedLabel & { value: number })[] {
  const formatValue = (value: number): string => formatLaneValue(lane, value, formatter);
  const [firstChange, ...laterChanges] = listChanges(lane);
  if (!firstChange) {
    return lane.points.slice(-1).map(({ value }) => ({
      text: capitalizeText(formatValue(value)),
      x: axis.width,
      align: 'right',
      value,
    }));
  }

  const changes = [firstChange, ...laterChanges.slice(-1), ...laterChanges.slice(0, -1)];
  return changes
    .filter((change) => change === changes.find(({ endValue }) => endValue === change.endValue))
    .map((change) => {
      const { startValue, endValue } = change;
      const values =
        change === firstChange && startValue !== 0 ? [startValue, endValue] : [endValue];
      const text = capitalizeText(values.map(formatValue).join(' to '));
      return { ...positionLabel(text, change, axis), value: endValue };
    });
}

function listChanges({ points }: DeviceLane): LaneChange[] {
  return points.flatMap((end, index) => {
    const start = points[index - 1];
    if (!start || start.value === end.value) return [];
    return { startAt: start.at, endAt: end.at, startValue: start.value, endValue: end.value };
  });
}

/** After the change, or before it when the chart ends too soon. */
function positionLabel(text: string, change: Interval, { getX, width }: TimeAxis): PositionedLabel {
  const labelWidth = estimateLabelWidth(text);
  const afterX = getX(change.endAt) + LABEL_MARGIN;
  if (afterX + labelWidth <= width) return { text, x: afterX, align: 'left' };
  const beforeX = getX(change.startAt) - LABEL_MARGIN;
  return { text, x: Math.max(beforeX, GUTTER_WIDTH + labelWidth), align: 'right' };
}

/** The highest value of the line within the width of `label`. */
function findHighestValue(
  { points }: DeviceLane,
  label: PositionedLabel,
  { getTime }: TimeAxis,
): number | null {
  const { left, right } = getLabelBounds(label);
  const [startAt, endAt] = [getTime(left), getTime(right)];
  const values = [
    ...[startAt, endAt].flatMap((at) => getLaneValue(points, at) ?? []),
    ...points.filter(({ at }) => at >= startAt && at <= endAt).map(({ value }) => value),
  ];
  return values.length > 0 ? Math.max(...values) : null;
}
