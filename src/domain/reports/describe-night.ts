import { formatLongDuration } from '../format/duration-format';
import { calculateSum } from '../math/statistics';
import { getDeficitMin, SHORT_NIGHT_DEFICIT_MIN } from '../scoring/sleep-debt';
import { calculateStageShares, RESTLESS_EFFICIENCY_PERCENT } from '../scoring/sleep-score';
import type { StageSegment } from '../sleep/health-samples';
import type { Night } from '../sleep/night';
import { isAsleep } from '../sleep/stages';
import { HOUR_MS, MINUTE_MS } from '../time/duration';
import { getDurationMs } from '../time/intervals';

const VERY_SHORT_NIGHT_DEFICIT_MIN = 180;
const ON_GOAL_TOLERANCE_MIN = 5;
const SETTLED_EFFICIENCY_PERCENT = 90;
const PLENTIFUL_DEEP_PERCENT = 20;
const PLENTIFUL_REM_PERCENT = 25;
const EARLY_DEEP_WINDOW_MS = 3 * HOUR_MS;
const MIN_EARLY_DEEP_MS = 50 * MINUTE_MS;

/** The one sentence on a night's summary. */
export function describeNight(night: Night, segments: readonly StageSegment[]): string {
  switch (night.state) {
    case 'active':
      return 'This night is still going.';
    case 'processing':
      return 'Waiting for your watch.';
    case 'nap':
      return `A nap of ${formatLongDuration(night.asleepMin)}. Naps aren’t scored.`;
    case 'incomplete':
      if (night.asleepMin === 0) return 'No sleep was recorded, so this night has no score.';
      return `Only ${formatLongDuration(night.asleepMin)} of sleep, too little for a score.`;
    case 'complete':
      return `${describeSleep(night, segments)}, ${describeGoal(night)}.`;
  }
}

/** Duration comes first, because four efficient hours still score 78. */
function describeSleep(night: Night, segments: readonly StageSegment[]): string {
  const deficitMin = getDeficitMin(night, night.goalMin);
  const isRestless = night.efficiency < RESTLESS_EFFICIENCY_PERCENT;
  if (deficitMin >= VERY_SHORT_NIGHT_DEFICIT_MIN) return 'A very short night';
  if (deficitMin >= SHORT_NIGHT_DEFICIT_MIN) {
    return isRestless ? 'A short and restless night' : 'A short night';
  }
  if (isRestless) return 'A restless night';

  const opening =
    night.efficiency >= SETTLED_EFFICIENCY_PERCENT ? 'A settled night' : 'A fair night';
  const highlight = findHighlight(night, segments);
  return highlight ? `${opening} with ${highlight}` : opening;
}

/** Only ever good news: a low share of a stage is common in healthy sleep. */
function findHighlight(night: Night, segments: readonly StageSegment[]): string | null {
  const shares = calculateStageShares(night);
  if (!shares) return null;
  if (shares.deep >= PLENTIFUL_DEEP_PERCENT) return 'plenty of deep sleep';
  if (shares.rem >= PLENTIFUL_REM_PERCENT) return 'plenty of REM sleep';

  const onsetAt = segments.find(({ stage }) => isAsleep(stage))?.startAt ?? night.startAt;
  const earlyDeepSegments = segments.filter(
    ({ stage, startAt }) => stage === 'deep' && startAt < onsetAt + EARLY_DEEP_WINDOW_MS,
  );
  const earlyDeepMs = calculateSum(earlyDeepSegments.map(getDurationMs));
  return earlyDeepMs >= MIN_EARLY_DEEP_MS ? 'early deep sleep' : null;
}

function describeGoal({ asleepMin, goalMin }: Night): string {
  if (asleepMin < goalMin) return `${formatLongDuration(goalMin - asleepMin)} under your goal`;
  if (asleepMin - goalMin <= ON_GOAL_TOLERANCE_MIN) return 'right on your goal';
  return `${formatLongDuration(asleepMin - goalMin)} over your goal`;
}
