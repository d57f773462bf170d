import type { SleepSample, StageSegment } from './health-samples';
import type { TrackingPeriod } from './night';
import {
  calculateStageTotals,
  resolveTimeline,
  type StageSample,
  type StageTotals,
} from './timeline';
import { MINUTE_MS } from '../time/duration';
import {
  calculateUnionMs,
  clipInterval,
  getSpan,
  hasOverlap,
  padInterval,
  sortByStart,
} from '../time/intervals';
import type { Interval } from '../time/timestamp';

export const MAX_SESSION_GAP_MS = 120 * MINUTE_MS;

/** How far outside a session `inBed` time and an End still count as time in bed. */
const IN_BED_MARGIN_MS = 60 * MINUTE_MS;

/** Sleep that begins later than this after Start is probably not what was started. */
const MAX_ONSET_DELAY_MS = 360 * MINUTE_MS;

type SessionSample = Omit<SleepSample, 'id'>;

interface Timeline {
  /** From the first to the last sample other than `inBed`. */
  span: Interval;
  segments: StageSegment[];
  totals: StageTotals;
}

export interface SleepSession extends Timeline {
  /** Empty when the sleeper did not tap Start night. */
  periods: TrackingPeriod[];
  /** `span`, extended to Start and End. */
  interval: Interval;
  inBedMin: number;
}

/** Returns the sessions in time order. */
export function buildSessions(
  samples: readonly SessionSample[],
  periods: readonly TrackingPeriod[],
): SleepSession[] {
  const inBedSamples = samples.filter(({ stage }) => stage === 'inBed');
  const timelines = groupSamples(samples, periods).map((group) => {
    const segments = resolveTimeline(group);
    return { span: getSpan(segments), segments, totals: calculateStageTotals(segments) };
  });
  return timelines.map((timeline) => {
    const { span } = timeline;
    const ownPeriods = periods
      .filter((period) => hasOverlap(span, getPeriodInterval(period)))
      .filter((period) => period.endAt === null || findOwner(period, timelines) === timeline);
    const intervals = [span, ...ownPeriods.map((period) => getInBedInterval(period, span))];
    const inBedBounds = padInterval(span, IN_BED_MARGIN_MS);
    const inBedIntervals = inBedSamples
      .filter((sample) => hasOverlap(sample, inBedBounds))
      .map((sample) => clipInterval(sample, inBedBounds));
    const inBedMin = Math.round(calculateUnionMs([...intervals, ...inBedIntervals]) / MINUTE_MS);
    return { ...timeline, periods: ownPeriods, interval: getSpan(intervals), inBedMin };
  });
}

/** An active period lasts until its automatic end. */
export function getPeriodInterval({ startAt, endAt, automaticEndAt }: TrackingPeriod): Interval {
  return { startAt, endAt: endAt ?? automaticEndAt };
}

function groupSamples(
  samples: readonly SessionSample[],
  periods: readonly TrackingPeriod[],
): StageSample[][] {
  const tappedIntervals = periods
    .filter(({ endReason }) => endReason === 'user' || endReason === 'alarm')
    .map(getPeriodInterval);
  const groups: StageSample[][] = [];
  let groupEndAt = -Infinity;
  for (const { stage, source, startAt, endAt } of sortByStart(samples)) {
    if (stage === 'inBed') continue;
    const continuesGroup =
      startAt - groupEndAt <= MAX_SESSION_GAP_MS ||
      tappedIntervals.some((tapped) => tapped.startAt < groupEndAt && startAt < tapped.endAt);
    if (!continuesGroup) groups.push([]);
    groups.at(-1)?.push({ stage, source, startAt, endAt });
    groupEndAt = Math.max(groupEndAt, endAt);
  }
  return groups;
}

/** A period that ended automatically can overlap several sessions, such as a night and a nap. */
function findOwner(period: TrackingPeriod, timelines: readonly Timeline[]): Timeline | undefined {
  return timelines
    .filter(({ span }) => hasOverlap(span, getPeriodInterval(period)))
    .filter(({ span }, index) => index === 0 || span.startAt - period.startAt <= MAX_ONSET_DELAY_MS)
    .sort((first, second) => second.totals.asleepMin - first.totals.asleepMin)[0];
}

/** An End long after the last sample was forgotten: the sleeper was no longer in bed. */
function getInBedInterval(period: TrackingPeriod, span: Interval): Interval {
  const { startAt, endAt } = getPeriodInterval(period);
  return { startAt, endAt: endAt - span.endAt > IN_BED_MARGIN_MS ? span.endAt : endAt };
}
