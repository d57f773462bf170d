import {
  Environment,
  type JWSTransactionDecodedPayload,
  type LastTransactionsItem,
  SignedDataVerifier,
  Status,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';

import { ApiError } from './api-error';
import { AppStoreClient, type SignedEnvironment } from './app-store-client';
import type { AppStoreConfig } from './config';
import { selectGrant, type SubscriptionStatus } from './subscription-status';
import type { EntitlementGrant } from '../src/domain/subscription/entitlement';
import { findPlanId } from '../src/domain/subscription/plan';

/** App Review and TestFlight send Sandbox transactions to the production server. */
const ENVIRONMENTS: readonly SignedEnvironment[] = [Environment.PRODUCTION, Environment.SANDBOX];

/**
 * Online checks test a certificate against today instead of the signing date, which refuses an
 * annual subscriber's transaction once Apple's signing certificate expires. That transaction only
 * names the subscription: the entitlement always comes from Apple's live answer over TLS.
 */
const ENABLE_ONLINE_CHECKS = false;

interface EnvironmentClients {
  verifier: SignedDataVerifier;
  client: AppStoreClient;
}

export function createVerifier(
  { rootCertificates, bundleId, appAppleId }: AppStoreConfig,
  environment: SignedEnvironment,
): SignedDataVerifier {
  return new SignedDataVerifier(
    rootCertificates,
    ENABLE_ONLINE_CHECKS,
    environment,
    bundleId,
    appAppleId,
  );
}

/** Turns a phone's signed transaction into its customer's current entitlement. */
export class EntitlementService {
  private readonly environments: EnvironmentClients[];

  constructor(config: AppStoreConfig) {
    this.environments = ENVIRONMENTS.map((environment) => ({
      verifier: createVerifier(config, environment),
      client: new AppStoreClient(config, environment),
    }));
  }

  /** Throws an `ApiError`: a 4xx for `signedTransaction`, a 503 for a fault on Apple's side. */
  async getGrant(signedTransaction: string): Promise<EntitlementGrant> {
    const { transaction, verifier, client } = await this.verifyTransaction(signedTransaction);
    if (!findPlanId(transaction.productId)) throw new ApiError('unknown_product');
    if (!transaction.originalTransactionId) throw new ApiError('unknown_transaction');

    const items = await client.listLastTransactions(transaction.originalTransactionId);
    const statuses = await Promise.all(items.map((item) => verifyStatus(item, verifier)));
    const planStatuses = statuses.filter((status) => findPlanId(status.transaction.productId));
    const grant = selectGrant(planStatuses, Date.now());
    if (!grant) throw new ApiError('unknown_transaction');

    // Just after a purchase, Apple's answer can still describe the lapsed period before it.
    const isStale = planStatuses.every(
      (status) => (status.transaction.purchaseDate ?? 0) < (transaction.purchaseDate ?? 0),
    );
    if (isStale && grant.entitlement === 'expired') {
      throw new ApiError('app_store_unavailable', 'stale_status');
    }
    return grant;
  }

  private async verifyTransaction(
    signedTransaction: string,
  ): Promise<EnvironmentClients & { transaction: JWSTransactionDecodedPayload }> {
    for (const clients of this.environments) {
      try {
        const transaction = await clients.verifier.verifyAndDecodeTransaction(signedTransaction);
        return { ...clients, transaction };
      } catch (error) {
        if (!(error instanceof VerificationException)) throw error;
        if (error.status === VerificationStatus.INVALID_ENVIRONMENT) continue;
        const isOtherApp = error.status === VerificationStatus.INVALID_APP_IDENTIFIER;
        throw new ApiError(isOtherApp ? 'invalid_bundle_id' : 'invalid_signature');
      }
    }
    throw new ApiError('invalid_environment');
  }
}

async function verifyStatus(
  { status, signedTransactionInfo = '', signedRenewalInfo = '' }: LastTransactionsItem,
  verifier: SignedDataVerifier,
): Promise<SubscriptionStatus> {
  const transaction = await verifier
    .verifyAndDecodeTransaction(signedTransactionInfo)
    .catch(rejectStatus);
  if (status !== Status.BILLING_GRACE_PERIOD) {
    return { status, transaction, gracePeriodExpiresAt: null };
  }
  const renewal = await verifier.verifyAndDecodeRenewalInfo(signedRenewalInfo).catch(rejectStatus);
  // The verifier accepts the renewal information of any subscription.
  if (renewal.originalTransactionId !== transaction.originalTransactionId) rejectStatus();
  return { status, transaction, gracePeriodExpiresAt: renewal.gracePeriodExpiresDate ?? null };
}

function rejectStatus(): never {
  throw new ApiError('app_store_unavailable', 'unverified_status');
}
