import type { EntitlementGrant } from './entitlement';
import type { PlanId } from './plan';

export interface Subscription extends EntitlementGrant {
  /** For display only. `null` until the first verification after a launch. */
  planId: PlanId | null;
  /** Unlocks nothing in the app. `null` when the App Store has not reported it. */
  willRenew: boolean | null;
}

export const NO_SUBSCRIPTION: Subscription = {
  entitlement: 'none',
  expiresAt: null,
  planId: null,
  willRenew: null,
};
