import type { FastifyInstance } from 'fastify';

import type { ServerConfig } from './config';
import { EntitlementService } from './entitlement-service';
import {
  ENTITLEMENT_PATH,
  type EntitlementRequest,
  type EntitlementResponse,
} from '../src/domain/subscription/entitlement-api';
import { MINUTE_MS } from '../src/domain/time/duration';

const requestSchema = {
  type: 'object',
  required: ['deviceId', 'signedTransaction'],
  properties: {
    deviceId: { type: 'string', minLength: 1, maxLength: 128 },
    signedTransaction: { type: 'string', minLength: 1 },
  },
};

export function addEntitlementRoute(server: FastifyInstance, config: ServerConfig): void {
  const service = new EntitlementService(config.appStore);
  server.post<{ Body: EntitlementRequest }>(
    ENTITLEMENT_PATH,
    {
      schema: { body: requestSchema },
      // The limit is per address, because a client can choose any `deviceId`.
      config: { rateLimit: { max: config.rateLimitPerMinute, timeWindow: MINUTE_MS } },
    },
    async (request): Promise<EntitlementResponse> => {
      const { entitlement, expiresAt } = await service.getGrant(request.body.signedTransaction);
      return {
        entitlement,
        expiresAt: expiresAt === null ? null : new Date(expiresAt).toISOString(),
      };
    },
  );
}
