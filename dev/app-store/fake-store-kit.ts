import { err, ok } from 'neverthrow';

import { CATALOG, TRIAL_DAYS } from './catalog';
import type { FakeAppStore, FakeTransaction } from './fake-app-store';
import { findPlanId, PLAN_IDS, type PlanId, PRODUCT_IDS } from '../../src/domain/subscription/plan';
import type { PlatformResult, Unsubscribe } from '../../src/platform/platform-result';
import type {
  StoreKit,
  StoreProduct,
  StorePurchaseResult,
  StoreTransaction,
} from '../../src/platform/store-kit';
import type { PurchaseBehavior } from '../fakes/fake-billing';

/** StoreKit on one phone that is signed in to the fake App Store's account. */
export class FakeStoreKit implements StoreKit {
  purchaseBehavior: PurchaseBehavior = 'approve';
  availablePlanIds: readonly PlanId[] = PLAN_IDS;
  /** A phone that is not synced sees no transaction until `syncTransactions`. */
  isSynced = true;
  isSignInCancelled = false;
  signInPromptCount = 0;
  private readonly finishedIds = new Set<string>();

  constructor(private readonly appStore: FakeAppStore) {}

  getProducts(productIds: readonly string[]): PlatformResult<StoreProduct[]> {
    const products = this.availablePlanIds.map((planId): StoreProduct => ({
      id: PRODUCT_IDS[planId],
      price: CATALOG[planId].price,
      displayPrice: CATALOG[planId].displayPrice,
      freeTrialPeriod: { unit: 'day', value: TRIAL_DAYS },
      isEligibleForIntroOffer: this.appStore.transactions.length === 0,
    }));
    return Promise.resolve(ok(products.filter(({ id }) => productIds.includes(id))));
  }

  async purchaseProduct(productId: string): PlatformResult<StorePurchaseResult> {
    const planId = findPlanId(productId);
    if (!planId) return err({ code: 'not_found' });
    if (this.purchaseBehavior === 'refuse') return err({ code: 'failed' });
    if (this.purchaseBehavior === 'defer') return ok({ type: 'pending' });
    if (this.purchaseBehavior === 'cancel') return ok({ type: 'cancelled' });
    const transaction = await this.convertTransaction(this.appStore.purchasePlan(planId));
    return ok({ type: 'purchased', transaction });
  }

  async findLatestTransaction(productId: string): PlatformResult<StoreTransaction | null> {
    const transaction = this.listTransactions().findLast((entry) => entry.productId === productId);
    return ok(transaction ? await this.convertTransaction(transaction) : null);
  }

  listUnfinishedTransactionIds(): PlatformResult<string[]> {
    const ids = this.listTransactions().map(({ transactionId }) => transactionId);
    return Promise.resolve(ok(ids.filter((id) => !this.finishedIds.has(id))));
  }

  finishTransaction(transactionId: string): PlatformResult {
    this.finishedIds.add(transactionId);
    return Promise.resolve(ok());
  }

  syncTransactions(): PlatformResult<'synced' | 'cancelled'> {
    this.signInPromptCount += 1;
    if (this.isSignInCancelled) return Promise.resolve(ok('cancelled'));
    this.isSynced = true;
    return Promise.resolve(ok('synced'));
  }

  subscribeToUpdates(listener: () => void): Unsubscribe {
    return this.appStore.events.on('update', listener);
  }

  private listTransactions(): FakeTransaction[] {
    return this.isSynced ? this.appStore.transactions : [];
  }

  private async convertTransaction(transaction: FakeTransaction): Promise<StoreTransaction> {
    return {
      productId: transaction.productId,
      purchasedAt: transaction.purchaseDate,
      signedTransaction: await this.appStore.signTransaction(transaction),
      willAutoRenew: this.appStore.willAutoRenew,
    };
  }
}
