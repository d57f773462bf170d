import type { Night } from './night';
import type { RecordedStage } from './stages';

/** The totals are rounded one by one, so a remainder this small is not sleep without a stage. */
const ROUNDING_TOLERANCE_MIN = 2;

export function getStageMinutes(night: Night): Record<RecordedStage, number> {
  const { asleepMin, awakeMin, remMin, coreMin, deepMin } = night;
  const remainingMin = asleepMin - remMin - coreMin - deepMin;
  return {
    awake: awakeMin,
    rem: remMin,
    core: coreMin,
    deep: deepMin,
    asleepUnspecified: remainingMin > ROUNDING_TOLERANCE_MIN ? remainingMin : 0,
  };
}
