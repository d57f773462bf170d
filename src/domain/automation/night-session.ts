import type { WakeWindow } from '../alarm/alarm';
import type { ActiveNight } from '../sleep/night';
import { isFeatureUnlocked } from '../subscription/entitlement';

export interface AutomationConditions {
  /** False while health access is `no_data`. */
  hasHealthData: boolean;
  wakeWindow: WakeWindow | null;
}

export interface NightSession extends AutomationConditions {
  night: ActiveNight;
}

export function canRunRecipes({
  night,
  hasHealthData,
}: {
  night: Pick<ActiveNight, 'entitlement' | 'isAway'>;
  hasHealthData: boolean;
}): boolean {
  return hasHealthData && !night.isAway && isFeatureUnlocked(night.entitlement, 'recipes');
}
