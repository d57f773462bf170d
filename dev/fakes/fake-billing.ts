import { createNanoEvents } from 'nanoevents';
import { err, ok, type Result } from 'neverthrow';

import type { AppProcess } from './app-process';
import type { VirtualClock } from './virtual-clock';
import { type Entitlement, getCurrentEntitlement } from '../../src/domain/subscription/entitlement';
import { type Plan, PLAN_IDS, type PlanId } from '../../src/domain/subscription/plan';
import { NO_SUBSCRIPTION, type Subscription } from '../../src/domain/subscription/subscription';
import { DAY_MS } from '../../src/domain/time/duration';
import type { Timestamp } from '../../src/domain/time/timestamp';
import type { Billing, PurchaseResult, Verification } from '../../src/platform/billing';
import type { PlatformError, PlatformResult } from '../../src/platform/platform-result';
import { CATALOG, TRIAL_DAYS } from '../app-store/catalog';

/** What happens in the App Store's payment sheet. */
export type PurchaseBehavior = 'approve' | 'refuse' | 'defer' | 'cancel';

/** The Apple Account and the entitlement server. Both outlive the app and its data. */
export class FakeBilling {
  readonly events = createNanoEvents<{ change: () => void; storeUpdate: () => void }>();
  /** One entry for each payment sheet that was shown. */
  readonly requestedPlanIds: PlanId[] = [];
  purchaseBehavior: PurchaseBehavior = 'approve';
  isEligibleForTrial = true;
  isStoreAvailable = true;
  isServerAvailable = true;
  deferredPlanId: PlanId | null = null;
  private subscription = NO_SUBSCRIPTION;
  private hasUnfinishedTransaction = false;

  constructor(private readonly clock: VirtualClock) {}

  getSubscription(): Subscription {
    const { entitlement, expiresAt } = this.subscription;
    return {
      ...this.subscription,
      entitlement: getCurrentEntitlement(entitlement, expiresAt, this.clock.now()),
    };
  }

  /** An `expiresAt` of `null` never expires. */
  setEntitlement(
    entitlement: Entitlement,
    expiresAt: Timestamp | null = null,
    planId: PlanId = this.subscription.planId ?? 'annual',
  ): void {
    this.isEligibleForTrial = entitlement === 'none';
    this.subscription =
      entitlement === 'none'
        ? NO_SUBSCRIPTION
        : { entitlement, expiresAt, planId, willRenew: entitlement !== 'expired' };
    this.emitStoreUpdate();
  }

  /** Turns auto-renewal off. The entitlement holds until it expires. */
  cancelSubscription(): void {
    this.subscription = { ...this.subscription, willRenew: false };
    this.emitStoreUpdate();
  }

  expireSubscription(): void {
    this.setEntitlement('expired', this.clock.now());
  }

  /** Extends the subscription without a store update, as when the phone has not heard of it yet. */
  renewSubscription(): void {
    const { planId, expiresAt } = this.subscription;
    this.chargePlan(planId ?? 'annual', Math.max(expiresAt ?? 0, this.clock.now()));
  }

  approveDeferredPurchase(): void {
    if (this.deferredPlanId === null) return;
    this.chargePlan(this.deferredPlanId, this.clock.now());
    this.emitStoreUpdate();
  }

  connect(appProcess: AppProcess): Billing {
    const callStore = <T>(operation: () => Result<T, PlatformError>): PlatformResult<T> =>
      appProcess.callNative(() =>
        this.isStoreAvailable ? operation() : err({ code: 'unreachable' as const }),
      );
    return {
      getPlans: () => callStore(() => ok(this.listPlans())),
      purchase: (planId) => callStore(() => this.purchasePlan(planId)),
      restore: () => callStore(() => this.verifySubscription()),
      refresh: () => appProcess.callNative(() => this.verifySubscription()),
      subscribeToUpdates: (listener) =>
        appProcess.subscribe((guarded) => this.events.on('storeUpdate', guarded), listener),
    };
  }

  private listPlans(): Plan[] {
    return PLAN_IDS.map((id) => ({
      id,
      price: CATALOG[id].price,
      displayPrice: CATALOG[id].displayPrice,
      trialDays: this.isEligibleForTrial ? TRIAL_DAYS : null,
    }));
  }

  private purchasePlan(planId: PlanId): Result<PurchaseResult, PlatformError> {
    this.requestedPlanIds.push(planId);
    switch (this.purchaseBehavior) {
      case 'refuse':
        return err({ code: 'failed' });
      case 'cancel':
        return ok({ type: 'cancelled' });
      case 'defer':
        this.deferredPlanId = planId;
        this.events.emit('change');
        return ok({ type: 'deferred' });
      case 'approve':
        this.chargePlan(planId, this.clock.now());
        return this.verifySubscription();
    }
  }

  private chargePlan(planId: PlanId, startAt: Timestamp): void {
    const periodDays = this.isEligibleForTrial ? TRIAL_DAYS : CATALOG[planId].periodDays;
    this.subscription = {
      entitlement: this.isEligibleForTrial ? 'trial' : 'active',
      expiresAt: startAt + periodDays * DAY_MS,
      planId,
      willRenew: true,
    };
    this.isEligibleForTrial = false;
    this.deferredPlanId = null;
    this.hasUnfinishedTransaction = true;
    this.events.emit('change');
  }

  private verifySubscription(): Result<Verification, PlatformError> {
    // Without a transaction the real adapter sends no request.
    if (!this.isServerAvailable && this.subscription.entitlement !== 'none') {
      const error: PlatformError = { code: 'unavailable' };
      return this.hasUnfinishedTransaction ? ok({ type: 'unconfirmed', error }) : err(error);
    }
    this.hasUnfinishedTransaction = false;
    return ok({ type: 'verified', subscription: this.getSubscription() });
  }

  private emitStoreUpdate(): void {
    this.events.emit('storeUpdate');
    this.events.emit('change');
  }
}
