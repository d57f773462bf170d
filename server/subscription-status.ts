import {
  type JWSTransactionDecodedPayload,
  type LastTransactionsItem,
  OfferDiscountType,
  Status,
} from '@apple/app-store-server-library';

import { type EntitlementGrant, isSubscribed } from '../src/domain/subscription/entitlement';
import type { Timestamp } from '../src/domain/time/timestamp';

/** One verified entry of Apple's status response. */
export interface SubscriptionStatus {
  status: LastTransactionsItem['status'];
  transaction: JWSTransactionDecodedPayload;
  gracePeriodExpiresAt: Timestamp | null;
}

/** Returns the longest current grant, else the latest expired one, else `null`. */
export function selectGrant(
  statuses: readonly SubscriptionStatus[],
  now: Timestamp,
): EntitlementGrant | null {
  const grants = statuses
    .map((status) => calculateGrant(status, now))
    .sort((first, second) => (second.expiresAt ?? 0) - (first.expiresAt ?? 0));
  return grants.find((grant) => isSubscribed(grant.entitlement)) ?? grants[0] ?? null;
}

/** Apple's verifier checks neither expiry nor revocation, so this does. */
function calculateGrant(
  { status, transaction, gracePeriodExpiresAt }: SubscriptionStatus,
  now: Timestamp,
): EntitlementGrant {
  if (transaction.revocationDate !== undefined) {
    return { entitlement: 'expired', expiresAt: transaction.revocationDate };
  }
  const expiresAt = gracePeriodExpiresAt ?? transaction.expiresDate ?? null;
  const isCurrent = status === Status.ACTIVE || status === Status.BILLING_GRACE_PERIOD;
  if (!isCurrent || expiresAt === null || expiresAt <= now) {
    return { entitlement: 'expired', expiresAt };
  }
  const isTrial =
    status === Status.ACTIVE && transaction.offerDiscountType === OfferDiscountType.FREE_TRIAL;
  return { entitlement: isTrial ? 'trial' : 'active', expiresAt };
}
