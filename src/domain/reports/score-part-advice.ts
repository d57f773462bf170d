import { calculateAverage, type WeekMetrics } from './week-metrics';
import type { Recommendation } from './weekly-report';
import { formatLongDuration } from '../format/duration-format';
import { formatPercent } from '../format/text-format';
import { SCORE_PART_LABELS } from '../scoring/score-breakdown';
import { calculateStageShares } from '../scoring/sleep-score';

/** A part above this needs no advice, even when it is the lowest. */
const MAX_WEAK_PART_PERCENT = 92;
const MIN_USUAL_REM_PERCENT = 18;

/** `Biometrics was your lowest score part, at 85%.`, or `null` when every part is high. */
export function describeWeakPart({ lowestPart }: WeekMetrics): string | null {
  if (!lowestPart || lowestPart.percent > MAX_WEAK_PART_PERCENT) return null;
  const { name, percent } = lowestPart;
  return `${SCORE_PART_LABELS[name]} was your lowest score part, at ${formatPercent(percent)}.`;
}

/** Duration has no advice here, because the advice on debt covers it. */
export function adviseOnWeakPart(metrics: WeekMetrics): Recommendation | null {
  const finding = describeWeakPart(metrics);
  if (finding === null) return null;
  switch (metrics.lowestPart?.name) {
    case 'efficiency': {
      const awakeMin = calculateAverage(
        metrics.nights,
        (night) => night.inBedMin - night.asleepMin,
      );
      return {
        title: 'Go to bed when you are sleepy',
        text: `${finding} You spent ${formatLongDuration(awakeMin)} a night awake in bed.`,
      };
    }
    case 'balance':
      return adviseOnBalance(metrics, finding);
    case 'biometrics':
      return {
        title: 'Wind down before bed',
        text: `${finding} Try 15 minutes of rain with the lamp low.`,
      };
    default:
      return null;
  }
}

/** Never names deep sleep: healthy adults average about 15%, below the score's target of 20%. */
function adviseOnBalance({ nights }: WeekMetrics, finding: string): Recommendation | null {
  const remPercent = calculateAverage(nights, (night) => calculateStageShares(night)?.rem);
  if (remPercent >= MIN_USUAL_REM_PERCENT) return null;
  return {
    title: 'Protect your last hour',
    text: `${finding} REM made up ${formatPercent(remPercent)} of your sleep, and most of it comes toward morning.`,
  };
}
