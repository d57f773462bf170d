import type { PlatformResult, Unsubscribe } from './platform-result';
import type { Timestamp } from '../domain/time/timestamp';

export interface StorePeriod {
  unit: 'day' | 'week' | 'month' | 'year';
  value: number;
}

export interface StoreProduct {
  id: string;
  price: number;
  displayPrice: string;
  /** The period of the introductory offer when its payment mode is `freeTrial`. */
  freeTrialPeriod: StorePeriod | null;
  isEligibleForIntroOffer: boolean;
}

export interface StoreTransaction {
  productId: string;
  purchasedAt: Timestamp;
  /** `VerificationResult.jwsRepresentation`. The server verifies it, not the phone. */
  signedTransaction: string;
  /** From the renewal information of `Transaction.subscriptionStatus`, when available. */
  willAutoRenew: boolean | null;
}

export type StorePurchaseResult =
  | { type: 'purchased'; transaction: StoreTransaction }
  | { type: 'pending' }
  | { type: 'cancelled' };

/** The StoreKit 2 calls behind the `Billing` adapter. Only `finishTransaction` finishes one. */
export interface StoreKit {
  /** `Product.products(for:)`, which omits an unknown id. */
  getProducts(productIds: readonly string[]): PlatformResult<StoreProduct[]>;
  /** Fails with `denied` for `purchaseNotAllowed` and `unreachable` for a network error. */
  purchaseProduct(productId: string): PlatformResult<StorePurchaseResult>;
  /** `Transaction.latest(for:)`, which includes expired, revoked and finished transactions. */
  findLatestTransaction(productId: string): PlatformResult<StoreTransaction | null>;
  /** `Transaction.unfinished`. */
  listUnfinishedTransactionIds(): PlatformResult<string[]>;
  /** Does nothing for a transaction that is already finished. */
  finishTransaction(transactionId: string): PlatformResult;
  /** `AppStore.sync()`, which shows the Apple Account prompt. */
  syncTransactions(): PlatformResult<'synced' | 'cancelled'>;
  /** `Transaction.updates`, which Swift iterates from launch. */
  subscribeToUpdates(listener: () => void): Unsubscribe;
}
