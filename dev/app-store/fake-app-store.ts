import {
  AutoRenewStatus,
  Environment,
  type JWSRenewalInfoDecodedPayload,
  type JWSTransactionDecodedPayload,
  type LastTransactionsItem,
  OfferDiscountType,
  OfferType,
  Status,
  Type,
} from '@apple/app-store-server-library';
import { createNanoEvents } from 'nanoevents';

import { CATALOG, TRIAL_DAYS } from './catalog';
import type { CertificateChain } from './certificate-chain';
import { type PlanId, PRODUCT_IDS } from '../../src/domain/subscription/plan';
import { DAY_MS } from '../../src/domain/time/duration';
import type { Timestamp } from '../../src/domain/time/timestamp';

export const FAKE_BUNDLE_ID = 'com.example.sleephome';
const ORIGINAL_TRANSACTION_ID = 2_000_000_000_000_001;
export const GRACE_PERIOD_MS = 6 * DAY_MS;

export interface FakeTransaction extends JWSTransactionDecodedPayload {
  transactionId: string;
  productId: string;
  purchaseDate: Timestamp;
  expiresDate: Timestamp;
}

/** Apple's record of one customer's subscription, signed with a generated chain. */
export class FakeAppStore {
  readonly events = createNanoEvents<{ update: () => void }>();
  /** Oldest first. */
  readonly transactions: FakeTransaction[] = [];
  environment = Environment.PRODUCTION;
  willAutoRenew = true;
  private planId: PlanId = 'annual';
  private status = Status.ACTIVE;

  constructor(readonly chain: CertificateChain) {}

  /** The customer's first purchase is a free trial. */
  purchasePlan(planId: PlanId): FakeTransaction {
    const isTrial = this.transactions.length === 0;
    const purchaseDate = Math.max(Date.now(), (this.transactions.at(-1)?.purchaseDate ?? 0) + 1);
    const transaction: FakeTransaction = {
      transactionId: String(ORIGINAL_TRANSACTION_ID + this.transactions.length),
      originalTransactionId: String(ORIGINAL_TRANSACTION_ID),
      bundleId: FAKE_BUNDLE_ID,
      environment: this.environment,
      type: Type.AUTO_RENEWABLE_SUBSCRIPTION,
      productId: PRODUCT_IDS[planId],
      purchaseDate,
      expiresDate: purchaseDate + (isTrial ? TRIAL_DAYS : CATALOG[planId].periodDays) * DAY_MS,
      ...(isTrial && {
        offerType: OfferType.INTRODUCTORY_OFFER,
        offerDiscountType: OfferDiscountType.FREE_TRIAL,
      }),
    };
    this.transactions.push(transaction);
    this.planId = planId;
    this.status = Status.ACTIVE;
    this.willAutoRenew = true;
    return transaction;
  }

  renewSubscription(): FakeTransaction {
    const transaction = this.purchasePlan(this.planId);
    this.events.emit('update');
    return transaction;
  }

  startGracePeriod(): FakeTransaction {
    return this.updateSubscription(Status.BILLING_GRACE_PERIOD, { expiresDate: Date.now() });
  }

  expireSubscription(): FakeTransaction {
    this.willAutoRenew = false;
    return this.updateSubscription(Status.EXPIRED, { expiresDate: Date.now() });
  }

  refundSubscription(): FakeTransaction {
    const transaction = this.updateSubscription(Status.REVOKED, { revocationDate: Date.now() });
    this.events.emit('update');
    return transaction;
  }

  signTransaction(transaction: JWSTransactionDecodedPayload): Promise<string> {
    return this.chain.signPayload({ signedDate: Date.now(), ...transaction });
  }

  /** Returns the subscription as the App Store Server API lists it. */
  async signStatus(): Promise<LastTransactionsItem> {
    const transaction = this.getLatestTransaction();
    const { originalTransactionId, productId, environment, expiresDate } = transaction;
    const renewal: JWSRenewalInfoDecodedPayload = {
      originalTransactionId,
      productId,
      environment,
      signedDate: Date.now(),
      autoRenewStatus: this.willAutoRenew ? AutoRenewStatus.ON : AutoRenewStatus.OFF,
      ...(this.status === Status.BILLING_GRACE_PERIOD && {
        gracePeriodExpiresDate: expiresDate + GRACE_PERIOD_MS,
      }),
    };
    return {
      originalTransactionId,
      status: this.status,
      signedTransactionInfo: await this.signTransaction(transaction),
      signedRenewalInfo: await this.chain.signPayload(renewal),
    };
  }

  private updateSubscription(status: Status, changes: Partial<FakeTransaction>): FakeTransaction {
    this.status = status;
    return Object.assign(this.getLatestTransaction(), changes);
  }

  private getLatestTransaction(): FakeTransaction {
    const transaction = this.transactions.at(-1);
    if (!transaction)
      throw new Error('The fake App Store has no transaction: purchase a plan first.');
    return transaction;
  }
}
