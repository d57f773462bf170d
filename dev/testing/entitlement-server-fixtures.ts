import { randomUUID } from 'node:crypto';

import type { FastifyInstance } from 'fastify';

import { loadConfig, type ServerConfig } from '../../server/config';
import { createServer } from '../../server/create-server';
import { ENTITLEMENT_PATH } from '../../src/domain/subscription/entitlement-api';
import { generateCertificateChain } from '../app-store/certificate-chain';
import { FakeAppStore } from '../app-store/fake-app-store';
import { FakeAppStoreApi } from '../app-store/fake-app-store-api';

interface TestResponse {
  status: number;
  body: unknown;
}

/** The real entitlement server and a fake App Store, each on a free port of 127.0.0.1. */
export class TestBackend {
  readonly deviceId = randomUUID();
  readonly logLines: string[] = [];
  url = '';
  private server: FastifyInstance | null = null;
  private port = 0;

  private constructor(
    readonly appStore: FakeAppStore,
    readonly api: FakeAppStoreApi,
    readonly variables: Record<string, string>,
    readonly config: ServerConfig,
  ) {}

  static async start(overrides: Record<string, string> = {}): Promise<TestBackend> {
    const appStore = new FakeAppStore(await generateCertificateChain());
    const api = new FakeAppStoreApi(appStore);
    const variables = { ...(await api.start()), ...overrides };
    const backend = new TestBackend(appStore, api, variables, loadConfig(variables));
    await backend.startServer();
    return backend;
  }

  /** After `stopServer`, listens on the same port again. */
  async startServer(): Promise<void> {
    this.server = await createServer(this.config, { write: (line) => this.logLines.push(line) });
    this.url = await this.server.listen({ host: '127.0.0.1', port: this.port });
    this.port = Number(new URL(this.url).port);
  }

  async stopServer(): Promise<void> {
    await this.server?.close();
    this.server = null;
  }

  async close(): Promise<void> {
    await this.stopServer();
    await this.api.server.close();
  }

  /** Buys the annual plan and returns its signed transaction. */
  signPurchase(): Promise<string> {
    return this.appStore.signTransaction(this.appStore.purchasePlan('annual'));
  }

  postTransaction(
    signedTransaction: string,
    headers: Record<string, string> = {},
  ): Promise<TestResponse> {
    return this.postBody(JSON.stringify({ deviceId: this.deviceId, signedTransaction }), headers);
  }

  async postBody(body: string, headers: Record<string, string> = {}): Promise<TestResponse> {
    const response = await fetch(this.url + ENTITLEMENT_PATH, {
      method: 'POST',
      headers: { 'content-type': 'application/json', ...headers },
      body,
    });
    return { status: response.status, body: await response.json() };
  }
}
