import Joi from 'joi';
import { err, ok, type Result } from 'neverthrow';

import { type EntitlementGrant, ENTITLEMENTS } from '../../domain/subscription/entitlement';
import {
  ENTITLEMENT_PATH,
  type EntitlementRequest,
  type EntitlementResponse,
} from '../../domain/subscription/entitlement-api';
import { SECOND_MS } from '../../domain/time/duration';
import type { PlatformError, PlatformResult } from '../../platform/platform-result';

/** Longer than the server's own timeout for Apple, so that its 503 arrives first. */
const DEFAULT_TIMEOUT_MS = 10 * SECOND_MS;
const TOO_MANY_REQUESTS_STATUS = 429;

export interface EntitlementClientOptions {
  serverUrl: string;
  /** A random id that identifies neither the phone nor its owner. */
  deviceId: string;
  timeoutMs?: number;
}

const responseSchema = Joi.object<EntitlementResponse>({
  entitlement: Joi.valid(...ENTITLEMENTS).required(),
  expiresAt: Joi.string()
    .isoDate()
    .required()
    .when('entitlement', { is: Joi.valid('none', 'expired'), then: Joi.allow(null) }),
})
  .unknown()
  .required();

/** Asks the entitlement server for the current state of the subscription behind a transaction. */
export async function fetchGrant(
  signedTransaction: string,
  { serverUrl, deviceId, timeoutMs = DEFAULT_TIMEOUT_MS }: EntitlementClientOptions,
): PlatformResult<EntitlementGrant> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    const response = await fetch(serverUrl.replace(/\/$/, '') + ENTITLEMENT_PATH, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ deviceId, signedTransaction } satisfies EntitlementRequest),
      credentials: 'omit',
      signal: controller.signal,
    });
    if (response.ok) return parseGrant(await response.json());
    const isTemporary = response.status >= 500 || response.status === TOO_MANY_REQUESTS_STATUS;
    return err({ code: isTemporary ? 'unavailable' : 'failed' });
  } catch {
    return err({ code: controller.signal.aborted ? 'timeout' : 'unreachable' });
  } finally {
    clearTimeout(timer);
  }
}

function parseGrant(body: unknown): Result<EntitlementGrant, PlatformError> {
  const result = responseSchema.validate(body);
  if (result.error) return err({ code: 'invalid_payload' });
  const { entitlement, expiresAt } = result.value;
  return ok({ entitlement, expiresAt: expiresAt === null ? null : Date.parse(expiresAt) });
}
