import type { Timestamp } from '../time/timestamp';

export const ENTITLEMENTS = ['none', 'trial', 'active', 'expired'] as const;
export type Entitlement = (typeof ENTITLEMENTS)[number];

/** The entitlement server's answer. */
export interface EntitlementGrant {
  entitlement: Entitlement;
  expiresAt: Timestamp | null;
}

export type PaidFeature =
  'recipes' | 'smartAlarm' | 'history' | 'scoreBreakdown' | 'weeklyReports' | 'widgets';

type FreeFeature = 'devices' | 'sounds' | 'lastNight' | 'sleepDebt' | 'dataExport';

const FREE_FEATURES: ReadonlySet<PaidFeature | FreeFeature> = new Set<FreeFeature>([
  'devices',
  'sounds',
  'lastNight',
  'sleepDebt',
  'dataExport',
]);

export function isSubscribed(entitlement: Entitlement): boolean {
  return entitlement === 'trial' || entitlement === 'active';
}

/** The one function that decides what an entitlement unlocks. */
export function isFeatureUnlocked(
  entitlement: Entitlement,
  feature: PaidFeature | FreeFeature,
): boolean {
  return FREE_FEATURES.has(feature) || isSubscribed(entitlement);
}

/** Applies `expiresAt` to a cached entitlement. */
export function getCurrentEntitlement(
  entitlement: Entitlement,
  expiresAt: Timestamp | null,
  now: Timestamp,
): Entitlement {
  const hasExpired = entitlement !== 'none' && expiresAt !== null && now >= expiresAt;
  return hasExpired ? 'expired' : entitlement;
}
