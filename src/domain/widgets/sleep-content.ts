import { createStageBars } from './stage-bars';
import type { DebtContent, NightContent, ScoreArcShare } from './widget-snapshot';
import {
  formatDuration,
  formatHoursAndMinutes,
  formatLongDuration,
  getDurationParts,
} from '../format/duration-format';
import type { Formatter } from '../format/formatter';
import { roundToDecimals } from '../math/statistics';
import { layOutScoreArcs } from '../scoring/score-arcs';
import { calculateDeficitFractions, type SleepDebt } from '../scoring/sleep-debt';
import type { StageSegment } from '../sleep/health-samples';
import { getNightInterval, type Night, type ScoreParts } from '../sleep/night';

export interface NightWithSegments {
  night: Night;
  segments: readonly StageSegment[];
}

interface ContentOptions {
  formatter: Formatter;
  isStale: boolean;
}

/** `night` is complete, and so has a score. */
export function createNightContent(
  { night, segments }: NightWithSegments,
  { formatter, isStale }: ContentOptions,
): NightContent {
  const interval = getNightInterval(night);
  const scoreText = String(night.score);
  const durationText = formatDuration(night.asleepMin);
  const spokenTitle = isStale ? formatter.formatDate(night.wakeDate, 'long') : 'Last night';
  const spokenDuration = formatLongDuration(night.asleepMin);
  const shortDate = formatter.formatDate(night.wakeDate, 'monthDay');
  return {
    title: isStale ? formatter.formatDate(night.wakeDate, 'short') : 'Last night',
    isStale,
    scoreText,
    scoreArcs: night.scoreParts ? createScoreArcs(night.scoreParts) : [],
    durationText,
    durationParts: getDurationParts(night.asleepMin),
    summaryText: isStale ? `${durationText} · ${shortDate}` : `${durationText} asleep`,
    startText: formatter.formatShortTime(interval.startAt, night.startUtcOffsetMin),
    endText: formatter.formatShortTime(interval.endAt, night.endUtcOffsetMin),
    stageBars: createStageBars(segments, interval),
    accessibilityLabel: `${spokenTitle}: ${spokenDuration} asleep, sleep score ${scoreText}`,
    path: `/night/${night.id}`,
  };
}

export function createDebtContent(
  { debtMin, deficits }: SleepDebt,
  { formatter, isStale }: ContentOptions,
): DebtContent {
  const latestDate = deficits.at(-1)?.wakeDate;
  const period = deficits.length === 1 ? 'Last night' : `Last ${deficits.length} nights`;
  const caption =
    isStale && latestDate ? `As of ${formatter.formatDate(latestDate, 'monthDay')}` : period;
  return {
    isStale,
    debtText: formatHoursAndMinutes(debtMin),
    caption,
    barFractions: calculateDeficitFractions(deficits).map(roundFraction),
    accessibilityLabel: `Sleep debt: ${formatLongDuration(debtMin)}. ${caption}`,
    path: '/history',
  };
}

function createScoreArcs(scoreParts: ScoreParts): ScoreArcShare[] {
  return layOutScoreArcs(scoreParts, 1, 0).map((arc) => ({
    part: arc.part,
    startFraction: roundFraction(arc.startOffset),
    endFraction: roundFraction(arc.startOffset + arc.trackLength),
    filledFraction: roundFraction(arc.filledLength / arc.trackLength),
  }));
}

function roundFraction(fraction: number): number {
  return roundToDecimals(fraction, 3);
}
