import type { PlatformError, PlatformResult, Unsubscribe } from './platform-result';
import type { Plan, PlanId } from '../domain/subscription/plan';
import type { Subscription } from '../domain/subscription/subscription';

export type Verification =
  | { type: 'verified'; subscription: Subscription }
  /** The App Store holds a payment that the server has not confirmed. `refresh` retries it. */
  | { type: 'unconfirmed'; error: PlatformError };

/** `deferred` awaits a parent's or a bank's approval, which arrives as a store update. */
export type PurchaseResult = Verification | { type: 'deferred' } | { type: 'cancelled' };

export type RestoreResult = Verification | { type: 'cancelled' };

/** An error result says nothing about the subscription, so it must not change the entitlement. */
export interface Billing {
  /** Returns at least one plan, in the order of `PLAN_IDS`. */
  getPlans(): PlatformResult<Plan[]>;
  /** A refused payment is an error: `denied` when purchases are restricted, else `failed`. */
  purchase(planId: PlanId): PlatformResult<PurchaseResult>;
  /** Shows the Apple Account prompt, so call it only from a Restore button. */
  restore(): PlatformResult<RestoreResult>;
  /** Verifies the newest transaction on the phone, without a prompt. */
  refresh(): PlatformResult<Verification>;
  /** Signals a renewal, a refund, an approval or a purchase on another device. */
  subscribeToUpdates(listener: () => void): Unsubscribe;
}
