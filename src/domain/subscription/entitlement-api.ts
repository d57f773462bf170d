import type { Entitlement } from './entitlement';

export const ENTITLEMENT_PATH = '/v1/entitlement';

export interface EntitlementRequest {
  deviceId: string;
  signedTransaction: string;
}

export interface EntitlementResponse {
  entitlement: Entitlement;
  /** ISO 8601, in UTC. */
  expiresAt: string | null;
}
