import { Status } from '@apple/app-store-server-library';

import { generateCertificateChain } from '../dev/app-store/certificate-chain';
import { TestBackend } from '../dev/testing/entitlement-server-fixtures';
import { DAY_MS } from '../src/domain/time/duration';

const OUTAGE_RESPONSE = { status: 503, body: { error: 'app_store_unavailable' } };

let backend, appStore, transaction, signedTransaction;

async function createItem(status, changes = {}) {
  const signedTransactionInfo = await appStore.signTransaction({ ...transaction, ...changes });
  return { status, signedTransactionInfo };
}

async function fetchEntitlement() {
  return (await backend.postTransaction(signedTransaction)).body.entitlement;
}

async function restartServer(appStoreChanges) {
  await backend.stopServer();
  Object.assign(backend.config.appStore, appStoreChanges);
  await backend.startServer();
}

beforeEach(async () => {
  backend = await TestBackend.start();
  appStore = backend.appStore;
  transaction = appStore.purchasePlan('annual');
  signedTransaction = await appStore.signTransaction(transaction);
});

afterEach(() => backend.close());

it('answers from Apple’s current status, not from the submitted transaction', async () => {
  const { expiresDate } = appStore.renewSubscription();

  expect(await backend.postTransaction(signedTransaction)).toEqual({
    status: 200,
    body: { entitlement: 'active', expiresAt: new Date(expiresDate).toISOString() },
  });
});

it('grants nothing for a transaction that was signed before its refund', async () => {
  appStore.refundSubscription();

  expect(await fetchEntitlement()).toBe('expired');
});

it.each([
  ['billing retry', Status.BILLING_RETRY, {}],
  ['an active status past its expiry date', Status.ACTIVE, { expiresDate: 1 }],
  ['an active status without an expiry date', Status.ACTIVE, { expiresDate: undefined }],
  ['an active status with a revoked transaction', Status.ACTIVE, { revocationDate: 1 }],
])('treats %s as expired', async (_name, status, changes) => {
  backend.api.fixedItems = [await createItem(status, changes)];

  expect(await fetchEntitlement()).toBe('expired');
});

it('prefers the customer’s current subscription to an expired one', async () => {
  backend.api.fixedItems = [await createItem(Status.EXPIRED), await createItem(Status.ACTIVE)];

  expect(await fetchEntitlement()).toBe('trial');
});

it('ignores the customer’s subscription to an unknown product', async () => {
  backend.api.fixedItems = [
    await createItem(Status.EXPIRED),
    await createItem(Status.ACTIVE, { productId: 'sleephome.other' }),
  ];

  expect(await fetchEntitlement()).toBe('expired');
});

it('accepts a transaction whose signing certificate has since expired', async () => {
  const endAt = Date.now() - 30 * DAY_MS;
  const chain = await generateCertificateChain({ startAt: endAt - 365 * DAY_MS, endAt });
  await restartServer({
    rootCertificates: [appStore.chain.rootCertificate, chain.rootCertificate],
  });
  signedTransaction = await chain.signPayload({ ...transaction, signedDate: endAt - DAY_MS });

  expect(await fetchEntitlement()).toBe('trial');
});

describe('answers 503', () => {
  it.each([401, 429, 500, 503])('when Apple answers %i', async (statusCode) => {
    backend.api.failureStatusCode = statusCode;

    expect(await backend.postTransaction(signedTransaction)).toEqual(OUTAGE_RESPONSE);
  });

  it('when Apple refuses the connection', async () => {
    await backend.api.server.close();

    expect(await backend.postTransaction(signedTransaction)).toEqual(OUTAGE_RESPONSE);
  });

  it('when Apple exceeds the timeout', async () => {
    await restartServer({ timeoutMs: 50 });
    backend.api.latencyMs = 120_000;

    expect(await backend.postTransaction(signedTransaction)).toEqual(OUTAGE_RESPONSE);
  });

  it('when the status has an untrusted signature', async () => {
    const signedTransactionInfo = await (await generateCertificateChain()).signPayload(transaction);
    backend.api.fixedItems = [{ status: Status.ACTIVE, signedTransactionInfo }];

    expect(await backend.postTransaction(signedTransaction)).toEqual(OUTAGE_RESPONSE);
  });

  it('when the grace period belongs to another subscription', async () => {
    appStore.startGracePeriod();
    const signedRenewalInfo = await appStore.chain.signPayload({
      environment: 'Production',
      originalTransactionId: '7',
      gracePeriodExpiresDate: Date.now() + DAY_MS,
    });
    backend.api.fixedItems = [{ ...(await appStore.signStatus()), signedRenewalInfo }];

    expect(await backend.postTransaction(signedTransaction)).toEqual(OUTAGE_RESPONSE);
  });

  it('when the expired status predates the submitted purchase', async () => {
    appStore.expireSubscription();
    backend.api.fixedItems = [await appStore.signStatus()];

    expect(await backend.postTransaction(await backend.signPurchase())).toEqual(OUTAGE_RESPONSE);
  });
});
