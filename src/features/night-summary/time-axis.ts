import type { Formatter } from '../../domain/format/formatter';
import { HOUR_MS, MINUTE_MS } from '../../domain/time/duration';
import { getDurationMs } from '../../domain/time/intervals';
import type { Interval, Timestamp } from '../../domain/time/timestamp';
import { createLinearScale, type Scale } from '../../ui/charts/chart-scale';
import { type PositionedLabel, removeCollidingLabels } from '../../ui/charts/label-layout';

/** The space for row and value labels, to the left of every plot. */
export const GUTTER_WIDTH = 48;

const MAX_HOUR_LABEL_COUNT = 5;

/** Shared by the stages, the device lanes, heart rate and HRV. */
export interface TimeAxis {
  interval: Interval;
  /** The chart's width, with the gutter. */
  width: number;
  getX: Scale;
  getTime: Scale;
  /** The start, the end, and the whole hours that fit between them, which are centered. */
  labels: PositionedLabel[];
}

export function createTimeAxis(interval: Interval, width: number, formatter: Formatter): TimeAxis {
  const { startAt, endAt } = interval;
  const getX = createLinearScale([startAt, endAt], [GUTTER_WIDTH, width]);
  const getTime = createLinearScale([GUTTER_WIDTH, width], [startAt, endAt]);
  const labels = removeCollidingLabels<PositionedLabel>([
    { text: formatter.formatShortTime(startAt), x: GUTTER_WIDTH, align: 'left' },
    { text: formatter.formatShortTime(endAt), x: width, align: 'right' },
    ...listHourTicks(interval, formatter).map((at) => ({
      text: formatter.formatHour(at),
      x: getX(at),
      align: 'center' as const,
    })),
  ]);
  return { interval, width, getX, getTime, labels };
}

function listHourTicks(interval: Interval, { options }: Formatter): Timestamp[] {
  const offsetMs = options.timeZone.getUtcOffsetMin(interval.startAt) * MINUTE_MS;
  const firstHourAt = Math.ceil((interval.startAt + offsetMs) / HOUR_MS) * HOUR_MS - offsetMs;
  const stepHours = Math.ceil(getDurationMs(interval) / HOUR_MS / MAX_HOUR_LABEL_COUNT);
  const stepMs = Math.max(1, stepHours) * HOUR_MS;
  const tickCount = Math.ceil((interval.endAt - firstHourAt) / stepMs);
  return Array.from({ length: tickCount }, (_, index) => firstHourAt + index * stepMs);
}
