import { router } from 'expo-router';
import { useStore } from 'zustand';

import { useServices } from './use-services';
import { isFeatureUnlocked, type PaidFeature } from '../domain/subscription/entitlement';

export function useIsUnlocked(feature: PaidFeature): boolean {
  const { subscription } = useServices();
  return useStore(subscription.store, ({ entitlement }) => isFeatureUnlocked(entitlement, feature));
}

/** After a purchase the paywall opens `nextPath`, or closes when there is none. */
export function openPaywall(nextPath?: string): void {
  router.navigate({ pathname: '/paywall', params: nextPath ? { next: nextPath } : {} });
}

/** Returns a function that opens a path, by way of the paywall while `feature` is locked. */
export function usePaywallGate(feature: PaidFeature): (path: string) => void {
  const isUnlocked = useIsUnlocked(feature);
  return isUnlocked ? (path) => router.navigate(path) : openPaywall;
}
