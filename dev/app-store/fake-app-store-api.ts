import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';

import {
  APIError,
  type LastTransactionsItem,
  type StatusResponse,
} from '@apple/app-store-server-library';
import Fastify, { type FastifyReply, type FastifyRequest } from 'fastify';
import { jwtVerify } from 'jose';

import { FAKE_BUNDLE_ID, type FakeAppStore } from './fake-app-store';

const APP_APPLE_ID = 1_234_567_890;

interface StatusRoute {
  Params: { transactionId: string };
}

/** The status endpoint of the App Store Server API, on 127.0.0.1, with a generated API key. */
export class FakeAppStoreApi {
  readonly server = Fastify({ forceCloseConnections: true });
  /** The HTTP status of every response during a simulated outage. */
  failureStatusCode: number | null = null;
  latencyMs = 0;
  /** Replaces the subscription's real status. */
  fixedItems: LastTransactionsItem[] | null = null;
  requestCount = 0;
  private readonly apiKey = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  private readonly issuerId = randomUUID();

  constructor(private readonly appStore: FakeAppStore) {
    this.server.get<StatusRoute>('/inApps/v1/subscriptions/:transactionId', (request, reply) =>
      this.sendStatus(request, reply),
    );
  }

  /** Listens, and returns the environment variables that point the entitlement server here. */
  async start(): Promise<Record<string, string>> {
    const directory = mkdtempSync(join(tmpdir(), 'fake-app-store-'));
    const keyFile = join(directory, 'api-key.p8');
    const certificateFile = join(directory, 'root.cer');
    writeFileSync(keyFile, this.apiKey.privateKey.export({ type: 'pkcs8', format: 'pem' }));
    writeFileSync(certificateFile, this.appStore.chain.rootCertificate);
    this.server.addHook('onClose', (_server, done) => {
      rmSync(directory, { recursive: true });
      done();
    });

    const url = await this.server.listen({ host: '127.0.0.1', port: 0 });
    return {
      APP_BUNDLE_ID: FAKE_BUNDLE_ID,
      APP_APPLE_ID: String(APP_APPLE_ID),
      APP_STORE_ISSUER_ID: this.issuerId,
      APP_STORE_KEY_ID: 'FAKEKEY001',
      APP_STORE_PRIVATE_KEY_FILE: keyFile,
      APPLE_ROOT_CERTIFICATE_FILES: certificateFile,
      APP_STORE_PRODUCTION_URL: url,
      APP_STORE_SANDBOX_URL: url,
    };
  }

  private async sendStatus(
    request: FastifyRequest<StatusRoute>,
    reply: FastifyReply,
  ): Promise<FastifyReply> {
    this.requestCount += 1;
    if (this.latencyMs > 0) await setTimeout(this.latencyMs, undefined, { ref: false });
    if (this.failureStatusCode !== null) return reply.code(this.failureStatusCode).send();
    if (!(await this.isAuthorized(request))) return reply.code(401).send();
    const { transactions, environment } = this.appStore;
    if (!transactions.some(({ transactionId }) => transactionId === request.params.transactionId)) {
      return reply.code(404).send({ errorCode: APIError.TRANSACTION_ID_NOT_FOUND });
    }
    const lastTransactions = this.fixedItems ?? [await this.appStore.signStatus()];
    return reply.send({
      environment,
      bundleId: FAKE_BUNDLE_ID,
      appAppleId: APP_APPLE_ID,
      data: [{ subscriptionGroupIdentifier: '1', lastTransactions }],
    } satisfies StatusResponse);
  }

  private isAuthorized({ headers }: FastifyRequest): Promise<boolean> {
    const token = headers.authorization?.replace('Bearer ', '') ?? '';
    const claims = { issuer: this.issuerId, audience: 'appstoreconnect-v1' };
    return jwtVerify(token, this.apiKey.publicKey, claims).then(
      ({ payload }) => payload.bid === FAKE_BUNDLE_ID,
      () => false,
    );
  }
}
