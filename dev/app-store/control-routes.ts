import type { FastifyInstance } from 'fastify';

import type { FakeAppStore, FakeTransaction } from './fake-app-store';
import { PLAN_IDS } from '../../src/domain/subscription/plan';

/** Lets a developer act as the customer. Each route returns the signed transaction as text. */
export function addControlRoutes(server: FastifyInstance, appStore: FakeAppStore): void {
  for (const planId of PLAN_IDS) {
    server.post(`/purchase/${planId}`, () =>
      appStore.signTransaction(appStore.purchasePlan(planId)),
    );
  }
  const changes: Record<string, () => FakeTransaction> = {
    '/renew': () => appStore.renewSubscription(),
    '/grace-period': () => appStore.startGracePeriod(),
    '/expire': () => appStore.expireSubscription(),
    '/refund': () => appStore.refundSubscription(),
  };
  for (const [path, applyChange] of Object.entries(changes)) {
    server.post(path, (_request, reply) =>
      appStore.transactions.length === 0
        ? reply.code(409).send('No subscription exists. POST /purchase/annual first.\n')
        : appStore.signTransaction(applyChange()),
    );
  }
}
