import { formatBedtimeWeekday, roundMinutes } from './phrases';
import { adviseOnWeakPart, describeWeakPart } from './score-part-advice';
import { calculateAverage, IRREGULAR_RANGE_MIN, type WeekMetrics } from './week-metrics';
import type { Recommendation } from './weekly-report';
import { formatLongDuration, formatShortDuration } from '../format/duration-format';
import type { Formatter } from '../format/formatter';
import { isShortNight } from '../scoring/sleep-debt';
import { DAYS_PER_WEEK } from '../time/duration';

type Rule = (metrics: WeekMetrics, formatter: Formatter) => Recommendation | null;

const RECOMMENDATION_COUNT = 3;
const MIN_BEDTIME_SHIFT_MIN = 10;

/** A larger step than this is hard to keep. */
const MAX_BEDTIME_SHIFT_MIN = 45;

/**
 * In order of importance: what to change, then what to keep. Bedtime, duration and wake time each
 * have one rule of either kind that applies, so every week gets three.
 */
const RULES: readonly Rule[] = [
  adviseOnBedtime,
  adviseOnDebt,
  adviseOnWeakPart,
  adviseOnWakeTime,
  adviseRepeatingBestNight,
  adviseKeepingBedtime,
  adviseKeepingDuration,
  adviseKeepingWakeTime,
];

export function selectRecommendations(
  metrics: WeekMetrics,
  formatter: Formatter,
): Recommendation[] {
  return RULES.flatMap((rule) => rule(metrics, formatter) ?? []).slice(0, RECOMMENDATION_COUNT);
}

function adviseOnBedtime(
  { bedtimes, lateNight }: WeekMetrics,
  formatter: Formatter,
): Recommendation | null {
  const usualTime = formatter.formatMinuteOfDay(roundMinutes(bedtimes.usualMinute));
  if (lateNight) {
    const { night, delayMin } = lateNight;
    const bedtime = formatter.formatTime(night.startAt, night.startUtcOffsetMin);
    return {
      title: `Keep ${formatBedtimeWeekday(night, formatter)} close to ${usualTime}`,
      text: `You went to bed at ${bedtime}, about ${formatLongDuration(roundMinutes(delayMin))} later than on your other nights.`,
    };
  }
  if (bedtimes.rangeMin < IRREGULAR_RANGE_MIN) return null;
  return {
    title: `Aim for ${usualTime} every night`,
    text: `Your earliest and latest bedtimes were ${formatLongDuration(bedtimes.rangeMin)} apart. Try to stay within half an hour of one time.`,
  };
}

function adviseOnDebt(metrics: WeekMetrics, formatter: Formatter): Recommendation | null {
  const { nights, goalMin, debtMin, debtTrendMin, mainDebtNight, lateNight } = metrics;
  const hasShortNight = mainDebtNight && isShortNight(mainDebtNight, goalMin);
  if (hasShortNight && mainDebtNight !== lateNight?.night) {
    return {
      title: `Leave more room on ${formatBedtimeWeekday(mainDebtNight, formatter)}`,
      text: `You slept ${formatShortDuration(mainDebtNight.asleepMin)}, which added more debt than the rest of the week together.`,
    };
  }

  const shiftMin = Math.min(roundMinutes(debtMin / nights.length), MAX_BEDTIME_SHIFT_MIN);
  if (shiftMin < MIN_BEDTIME_SHIFT_MIN) return null;
  if (debtTrendMin < 0) {
    return {
      title: `Find ${shiftMin} more minutes`,
      text: `You came ${formatLongDuration(-debtTrendMin)} a night closer to your goal than the week before. Keep moving bedtime in small steps.`,
    };
  }
  const weeklyGain = formatShortDuration(shiftMin * DAYS_PER_WEEK);
  const benefit = `An earlier start adds ${weeklyGain} a week without moving your alarm.`;
  return {
    title: `Start ${shiftMin} minutes earlier`,
    text: `${describeShortfall(metrics)} ${benefit}`,
  };
}

function describeShortfall(metrics: WeekMetrics): string {
  if (metrics.debtTrendMin > 0) {
    return `You fell ${formatLongDuration(metrics.debtTrendMin)} a night further behind than the week before.`;
  }
  const finding = metrics.lowestPart?.name === 'duration' ? describeWeakPart(metrics) : null;
  return finding ?? `You averaged ${formatShortDuration(metrics.averageAsleepMin)}.`;
}

function adviseOnWakeTime({ wakeTimes }: WeekMetrics, formatter: Formatter): Recommendation | null {
  if (wakeTimes.rangeMin < IRREGULAR_RANGE_MIN) return null;
  return {
    title: `Get up near ${formatter.formatMinuteOfDay(roundMinutes(wakeTimes.usualMinute))}`,
    text: `Your wake times were up to ${formatLongDuration(wakeTimes.rangeMin)} apart. A regular morning makes a regular bedtime easier.`,
  };
}

function adviseRepeatingBestNight(
  { nights, averageScore }: WeekMetrics,
  formatter: Formatter,
): Recommendation | null {
  const bestScore = Math.max(...nights.map(({ score }) => score ?? 0));
  const night = nights.findLast(({ score }) => score === bestScore);
  if (!night || bestScore <= averageScore) return null;
  const bedtime = formatter.formatTime(night.startAt, night.startUtcOffsetMin);
  return {
    title: `Repeat your ${formatBedtimeWeekday(night, formatter)}`,
    text: `It scored ${bestScore}, your best of the week. You went to bed at ${bedtime} and slept ${formatShortDuration(night.asleepMin)}.`,
  };
}

function adviseKeepingBedtime(metrics: WeekMetrics, formatter: Formatter): Recommendation | null {
  if (adviseOnBedtime(metrics, formatter)) return null;
  const usualTime = formatter.formatMinuteOfDay(roundMinutes(metrics.bedtimes.usualMinute));
  return {
    title: 'Keep your bedtime',
    text: `You went to bed around ${usualTime} all week. Hold on to that on days off too.`,
  };
}

function adviseKeepingDuration(metrics: WeekMetrics, formatter: Formatter): Recommendation | null {
  if (adviseOnDebt(metrics, formatter)) return null;
  const { nights, averageAsleepMin, goalMin } = metrics;
  const inBedMin = roundMinutes(calculateAverage(nights, (night) => night.inBedMin));
  return {
    title: `Keep ${formatShortDuration(inBedMin)} free for bed`,
    text: `That gave you ${formatShortDuration(averageAsleepMin)} of sleep a night, against your goal of ${formatShortDuration(goalMin)}.`,
  };
}

function adviseKeepingWakeTime(metrics: WeekMetrics, formatter: Formatter): Recommendation | null {
  if (adviseOnWakeTime(metrics, formatter)) return null;
  const usualTime = formatter.formatMinuteOfDay(roundMinutes(metrics.wakeTimes.usualMinute));
  return {
    title: 'Step outside after waking',
    text: `You got up around ${usualTime} all week. Some daylight soon after helps that rhythm hold.`,
  };
}
