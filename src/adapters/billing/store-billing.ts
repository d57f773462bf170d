import { err, ok, Result } from 'neverthrow';

import { type EntitlementClientOptions, fetchGrant } from './entitlement-client';
import {
  findPlanId,
  type Plan,
  PLAN_IDS,
  type PlanId,
  PRODUCT_IDS,
} from '../../domain/subscription/plan';
import { NO_SUBSCRIPTION } from '../../domain/subscription/subscription';
import type { Billing, PurchaseResult, RestoreResult, Verification } from '../../platform/billing';
import type { PlatformResult, Unsubscribe } from '../../platform/platform-result';
import type {
  StoreKit,
  StorePeriod,
  StoreProduct,
  StoreTransaction,
} from '../../platform/store-kit';

const DAYS_PER_UNIT: Record<StorePeriod['unit'], number> = {
  day: 1,
  week: 7,
  month: 30,
  year: 365,
};

/** Buys through StoreKit, and has the entitlement server verify each transaction. */
export class StoreBilling implements Billing {
  constructor(
    private readonly storeKit: StoreKit,
    private readonly clientOptions: EntitlementClientOptions,
  ) {}

  async getPlans(): PlatformResult<Plan[]> {
    const products = await this.storeKit.getProducts(Object.values(PRODUCT_IDS));
    if (products.isErr()) return err(products.error);
    const plans = PLAN_IDS.flatMap((planId) => {
      const product = products.value.find(({ id }) => id === PRODUCT_IDS[planId]);
      return product ? [createPlan(planId, product)] : [];
    });
    return plans.length > 0 ? ok(plans) : err({ code: 'unavailable' });
  }

  async purchase(planId: PlanId): PlatformResult<PurchaseResult> {
    const result = await this.storeKit.purchaseProduct(PRODUCT_IDS[planId]);
    if (result.isErr()) return err(result.error);
    if (result.value.type !== 'purchased') {
      return ok({ type: result.value.type === 'pending' ? 'deferred' : 'cancelled' });
    }
    const verification = await this.verifyTransaction(result.value.transaction);
    // The user has paid, so no later failure may look like a refused payment.
    return verification.orElse((error) => ok({ type: 'unconfirmed' as const, error }));
  }

  async restore(): PlatformResult<RestoreResult> {
    const result = await this.storeKit.syncTransactions();
    if (result.isErr()) return err(result.error);
    return result.value === 'cancelled' ? ok({ type: 'cancelled' }) : this.refresh();
  }

  async refresh(): PlatformResult<Verification> {
    const transactions = Result.combine(
      await Promise.all(
        Object.values(PRODUCT_IDS).map((id) => this.storeKit.findLatestTransaction(id)),
      ),
    );
    if (transactions.isErr()) return err(transactions.error);
    const [newestTransaction] = transactions.value
      .filter((transaction) => transaction !== null)
      .sort((first, second) => second.purchasedAt - first.purchasedAt);
    if (!newestTransaction) return ok({ type: 'verified', subscription: NO_SUBSCRIPTION });
    return this.verifyTransaction(newestTransaction);
  }

  subscribeToUpdates(listener: () => void): Unsubscribe {
    return this.storeKit.subscribeToUpdates(listener);
  }

  /**
   * A transaction stays unfinished until the server has answered. StoreKit keeps it across
   * launches and reinstalls, so the app needs no queue of its own.
   */
  private async verifyTransaction(transaction: StoreTransaction): PlatformResult<Verification> {
    const unfinishedIds = (await this.storeKit.listUnfinishedTransactionIds()).unwrapOr([]);
    const grant = await fetchGrant(transaction.signedTransaction, this.clientOptions);
    if (grant.isErr()) {
      const { error } = grant;
      return unfinishedIds.length > 0 ? ok({ type: 'unconfirmed', error }) : err(error);
    }
    // The next verification repeats a finish that fails.
    await Promise.all(unfinishedIds.map((id) => this.storeKit.finishTransaction(id)));
    const planId = findPlanId(transaction.productId);
    const subscription = { ...grant.value, planId, willRenew: transaction.willAutoRenew };
    return ok({ type: 'verified', subscription });
  }
}

function createPlan(id: PlanId, product: StoreProduct): Plan {
  const { price, displayPrice, freeTrialPeriod, isEligibleForIntroOffer } = product;
  const trialDays =
    freeTrialPeriod && isEligibleForIntroOffer
      ? freeTrialPeriod.value * DAYS_PER_UNIT[freeTrialPeriod.unit]
      : null;
  return { id, price, displayPrice, trialDays };
}
