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

export function canRunRecipes({ night, hasHealthData }: NightSession): boolean {
  return hasHealthData && !night.isAway && isFeatureUnlocked(night.entitlement, 'recipes');
}
