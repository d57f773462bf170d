import { type DeviceLane, formatLaneValue, getLaneValue, LANE_TITLES } from './device-lanes';
import { formatLongDuration } from '../../domain/format/duration-format';
import type { Formatter } from '../../domain/format/formatter';
import { formatList } from '../../domain/format/text-format';
import type { BiometricReading, StageSegment } from '../../domain/sleep/health-samples';
import { getNightInterval, type Night } from '../../domain/sleep/night';
import { getStageMinutes } from '../../domain/sleep/stage-minutes';
import { RECORDED_STAGES } from '../../domain/sleep/stages';
import { MINUTE_MS } from '../../domain/time/duration';
import { getDurationMs } from '../../domain/time/intervals';
import type { Timestamp } from '../../domain/time/timestamp';
import { LONG_STAGE_LABELS } from '../../ui/stage-labels';

const MAX_HEART_RATE_AGE_MS = 10 * MINUTE_MS;

interface Instant {
  at: Timestamp;
  segment: StageSegment | null;
  lanes: readonly DeviceLane[];
  heartRate: readonly BiometricReading[];
}

/** `Lamp off · Room 18° · Fan 40% · 54 bpm`. Without devices it gives the stage's duration. */
export function describeInstant(
  { at, segment, lanes, heartRate }: Instant,
  formatter: Formatter,
): string {
  const parts = lanes.flatMap((lane) => {
    const value = getLaneValue(lane.points, at);
    return value === null
      ? []
      : `${LANE_TITLES[lane.role]} ${formatLaneValue(lane, value, formatter)}`;
  });
  if (parts.length === 0 && segment)
    parts.push(formatLongDuration(getDurationMs(segment) / MINUTE_MS));
  const reading = heartRate.findLast((candidate) => candidate.at <= at);
  if (reading && at - reading.at <= MAX_HEART_RATE_AGE_MS)
    parts.push(`${formatter.formatNumber(reading.value)} bpm`);
  return parts.join(' · ');
}

/** The spoken summary of the stages and the lanes. */
export function describeNightChart(
  night: Night,
  lanes: readonly DeviceLane[],
  formatter: Formatter,
): string {
  const { startAt, endAt } = getNightInterval(night);
  const stageMinutes = getStageMinutes(night);
  const stageSentences = RECORDED_STAGES.filter((stage) => stageMinutes[stage] > 0).map(
    (stage) => `${LONG_STAGE_LABELS[stage]} ${formatLongDuration(stageMinutes[stage])}.`,
  );
  return [
    `Your night from ${formatter.formatTime(startAt)} to ${formatter.formatTime(endAt)}.`,
    ...stageSentences,
    ...lanes.map((lane) => describeLane(lane, formatter)),
  ].join(' ');
}

/** Says what the lanes cannot: which of several devices they show, and what is unconfirmed. */
export function describeLaneSources(lanes: readonly DeviceLane[]): string | null {
  const deviceNames = lanes.map(({ deviceName }) => deviceName);
  const sentences = [
    lanes.some((lane) => lane.hasOtherDevices) &&
      `Showing ${formatList(deviceNames)}. The rest are in the device log.`,
    lanes.some((lane) => lane.hasScheduledChanges) &&
      'Changes left to your home hub are drawn as planned.',
  ];
  return sentences.filter(Boolean).join(' ') || null;
}

function describeLane(lane: DeviceLane, formatter: Formatter): string {
  const values = lane.points.map(({ value }) => value);
  const lowest = formatLaneValue(lane, Math.min(...values), formatter);
  const highest = formatLaneValue(lane, Math.max(...values), formatter);
  return `${lane.deviceName} ${lowest === highest ? `${lowest} throughout` : `between ${lowest} and ${highest}`}.`;
}
