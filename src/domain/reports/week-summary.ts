import { formatNightWeekdays, spellCount } from './phrases';
import { IRREGULAR_RANGE_MIN, type WeekMetrics } from './week-metrics';
import type { WeeklyReport } from './weekly-report';
import { formatHoursAndMinutes } from '../format/duration-format';
import type { Formatter } from '../format/formatter';
import { getDeficitMin, isShortNight, SHORT_NIGHT_DEFICIT_MIN } from '../scoring/sleep-debt';
import { RESTLESS_EFFICIENCY_PERCENT } from '../scoring/sleep-score';

export function writeHeadline(
  metrics: WeekMetrics,
): Pick<WeeklyReport, 'headline' | 'highlightDate'> {
  const { nights, goalMin, lateNight } = metrics;
  const shortNights = nights.filter((night) => isShortNight(night, goalMin));
  if (lateNight && shortNights.every((night) => night === lateNight.night)) {
    return {
      headline: 'A steady week, with one late night.',
      highlightDate: lateNight.night.wakeDate,
    };
  }
  const [shortNight, secondShortNight] = shortNights;
  if (shortNight && !secondShortNight) {
    return { headline: 'A solid week, with one short night.', highlightDate: shortNight.wakeDate };
  }
  return { headline: describeWholeWeek(metrics), highlightDate: null };
}

export function writeSummary(metrics: WeekMetrics, formatter: Formatter): string {
  return `Your score averaged ${metrics.averageScore} and ${describeGoal(metrics)}. ${describeDebt(metrics, formatter)}`;
}

function describeWholeWeek(metrics: WeekMetrics): string {
  const { nights, debtMin, debtTrendMin, bedtimes, lowestPart } = metrics;
  if (debtMin / nights.length >= SHORT_NIGHT_DEFICIT_MIN) {
    return debtTrendMin < 0 ? 'Still short of sleep, but catching up.' : 'A week short of sleep.';
  }
  if (lowestPart?.name === 'efficiency' && lowestPart.percent < RESTLESS_EFFICIENCY_PERCENT) {
    return 'A week of restless nights.';
  }
  if (debtMin === 0) return 'A full night, every night.';
  if (bedtimes.rangeMin >= IRREGULAR_RANGE_MIN) return 'A week of shifting bedtimes.';
  if (debtTrendMin < 0) return 'A step closer to your goal.';
  if (debtTrendMin > 0) return 'A step back from the week before.';
  return 'A steady week, close to your goal.';
}

function describeGoal({ nights, goalMetCount }: WeekMetrics): string {
  if (goalMetCount === 0) return 'each night ended short of your goal';
  if (goalMetCount === nights.length) return 'you met your goal every night';
  return `you met your goal on ${spellCount(goalMetCount, 'night')}`;
}

function describeDebt(
  { debtMin, goalMin, mainDebtNight }: WeekMetrics,
  formatter: Formatter,
): string {
  if (debtMin === 0) return 'The week added no sleep debt.';
  const total = `The week added ${formatHoursAndMinutes(debtMin)} of sleep debt`;
  if (!mainDebtNight) return `${total}.`;
  const deficitMin = getDeficitMin(mainDebtNight, goalMin);
  const share = deficitMin === debtMin ? 'all' : formatHoursAndMinutes(deficitMin);
  return `${total}, ${share} of it ${formatNightWeekdays(mainDebtNight, formatter)}.`;
}
