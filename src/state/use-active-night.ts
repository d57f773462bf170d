import { useStore } from 'zustand';

import { useServices } from './use-services';
import type { ActiveNight } from '../domain/sleep/night';
import { isFeatureUnlocked, type PaidFeature } from '../domain/subscription/entitlement';

export function useActiveNight(): ActiveNight | null {
  return useStore(useServices().nightController.store, (state) => state.night);
}

/** The entitlement at Start night holds for that night. */
export function useIsUnlockedTonight(feature: PaidFeature): boolean {
  const night = useActiveNight();
  const entitlement = useStore(useServices().subscription.store, (state) => state.entitlement);
  return isFeatureUnlocked(night?.entitlement ?? entitlement, feature);
}
