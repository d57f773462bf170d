import { UnsecuredJWT } from 'jose';
import { ok } from 'neverthrow';

import { generateCertificateChain } from '../dev/app-store/certificate-chain';
import { FakeStoreKit } from '../dev/app-store/fake-store-kit';
import { TestBackend } from '../dev/testing/entitlement-server-fixtures';
import { StoreBilling } from '../src/adapters/billing/store-billing';

let backend, transaction;

function signChanges(changes) {
  return backend.appStore.signTransaction({ ...transaction, ...changes });
}

function encodeUnsigned(changes) {
  return new UnsecuredJWT({ ...transaction, ...changes }).encode();
}

async function replacePayload(changes) {
  const [header, , signature] = (await signChanges({})).split('.');
  return [header, encodeUnsigned(changes).split('.')[1], signature].join('.');
}

async function signWithUntrustedChain() {
  return (await generateCertificateChain()).signPayload(transaction);
}

beforeAll(async () => {
  backend = await TestBackend.start();
  transaction = backend.appStore.purchasePlan('annual');
});

afterAll(() => backend.close());

describe.each([
  ['a tampered payload', 'invalid_signature', () => replacePayload({ expiresDate: 4e12 })],
  ['an unsigned payload', 'invalid_signature', () => encodeUnsigned({})],
  ['unsigned Xcode data', 'invalid_signature', () => encodeUnsigned({ environment: 'Xcode' })],
  [
    'unsigned LocalTesting data',
    'invalid_signature',
    () => encodeUnsigned({ environment: 'LocalTesting' }),
  ],
  ['signed Xcode data', 'invalid_environment', () => signChanges({ environment: 'Xcode' })],
  [
    'signed LocalTesting data',
    'invalid_environment',
    () => signChanges({ environment: 'LocalTesting' }),
  ],
  ['an untrusted root', 'invalid_signature', signWithUntrustedChain],
  ['text that is not a JWS', 'invalid_signature', () => 'not a transaction'],
  ['another bundle id', 'invalid_bundle_id', () => signChanges({ bundleId: 'com.example.other' })],
  ['an unknown product', 'unknown_product', () => signChanges({ productId: 'sleephome.tip' })],
  [
    'a transaction that Apple does not know',
    'unknown_transaction',
    () => signChanges({ originalTransactionId: '7' }),
  ],
])('%s', (_name, expectedCode, createSignedTransaction) => {
  it(`is refused with ${expectedCode}`, async () => {
    const response = await backend.postTransaction(await createSignedTransaction());

    expect(response).toEqual({ status: 422, body: { error: expectedCode } });
  });

  it('gives the app no entitlement', async () => {
    const signedTransaction = await createSignedTransaction();
    const storeKit = new FakeStoreKit(backend.appStore);
    storeKit.findLatestTransaction = async (productId) =>
      ok({ productId, signedTransaction, purchasedAt: 0, willAutoRenew: true });
    const billing = new StoreBilling(storeKit, { serverUrl: backend.url, deviceId: 'device' });

    expect(await billing.refresh()).toEqual(ok({ type: 'unconfirmed', error: { code: 'failed' } }));
  });
});
