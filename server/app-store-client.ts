import {
  APIError,
  APIException,
  AppStoreServerAPIClient,
  Environment,
  type LastTransactionsItem,
} from '@apple/app-store-server-library';
import fetch, { FetchError, type Response } from 'node-fetch';

import { ApiError } from './api-error';
import type { AppStoreConfig } from './config';

/** The library accepts unsigned data in its other environments, Xcode and LocalTesting. */
export type SignedEnvironment = Environment.PRODUCTION | Environment.SANDBOX;

const UNKNOWN_TRANSACTION_ERRORS: readonly (number | null)[] = [
  APIError.ACCOUNT_NOT_FOUND,
  APIError.INVALID_TRANSACTION_ID,
  APIError.ORIGINAL_TRANSACTION_ID_NOT_FOUND,
  APIError.TRANSACTION_ID_NOT_FOUND,
];

/** Apple's App Store Server API client, with the timeout and the address setting that it lacks. */
export class AppStoreClient extends AppStoreServerAPIClient {
  private readonly baseUrl: string;
  private readonly timeoutMs: number;

  constructor(config: AppStoreConfig, environment: SignedEnvironment) {
    super(config.privateKeyPem, config.keyId, config.issuerId, config.bundleId, environment);
    this.baseUrl =
      environment === Environment.PRODUCTION ? config.productionUrl : config.sandboxUrl;
    this.timeoutMs = config.timeoutMs;
  }

  /** Returns the newest transaction of each of the customer's subscriptions. Throws `ApiError`. */
  async listLastTransactions(transactionId: string): Promise<LastTransactionsItem[]> {
    try {
      const { data: groups = [] } = await this.getAllSubscriptionStatuses(transactionId);
      return groups.flatMap((group) => group.lastTransactions ?? []);
    } catch (error) {
      if (error instanceof APIException && UNKNOWN_TRANSACTION_ERRORS.includes(error.apiError)) {
        throw new ApiError('unknown_transaction');
      }
      throw new ApiError('app_store_unavailable', getFailureReason(error));
    }
  }

  protected override makeFetchRequest(
    path: string,
    query: URLSearchParams,
    method: string,
    body: string | Buffer | undefined,
    headers: Record<string, string>,
  ): Promise<Response> {
    const url = new URL(`${path}?${query.toString()}`, this.baseUrl);
    return fetch(url, { method, body, headers, signal: AbortSignal.timeout(this.timeoutMs) });
  }
}

/** Avoids `error.message`, which holds the URL and so the transaction id. */
function getFailureReason(error: unknown): string {
  if (error instanceof APIException) return `http_${error.httpStatusCode}`;
  if (error instanceof FetchError) return error.code ?? error.type;
  return error instanceof Error && error.name === 'AbortError' ? 'timeout' : 'invalid_response';
}
