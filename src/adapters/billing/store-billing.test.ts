import { randomUUID } from 'node:crypto';

import { err, ok } from 'neverthrow';

import { StoreBilling } from './store-billing';
import { GRACE_PERIOD_MS } from '../../../dev/app-store/fake-app-store';
import { FakeStoreKit } from '../../../dev/app-store/fake-store-kit';
import { TestBackend } from '../../../dev/testing/entitlement-server-fixtures';
import { NO_SUBSCRIPTION } from '../../domain/subscription/subscription';

let backend, appStore, storeKit, billing;

function createBilling(phoneStoreKit, options = {}) {
  return new StoreBilling(phoneStoreKit, {
    serverUrl: backend.url,
    deviceId: randomUUID(),
    ...options,
  });
}

function expectVerified(result, subscription) {
  expect(result._unsafeUnwrap()).toMatchObject({ type: 'verified', subscription });
}

beforeEach(async () => {
  backend = await TestBackend.start();
  appStore = backend.appStore;
  storeKit = new FakeStoreKit(appStore);
  billing = createBilling(storeKit);
});

afterEach(() => backend.close());

describe('getPlans', () => {
  it('lists the three plans with the store’s prices and the trial', async () => {
    expect(await billing.getPlans()).toEqual(
      ok([
        { id: 'annual', price: 39.99, displayPrice: '$39.99', trialDays: 3 },
        { id: 'monthly', price: 6.99, displayPrice: '$6.99', trialDays: 3 },
        { id: 'weekly', price: 2.99, displayPrice: '$2.99', trialDays: 3 },
      ]),
    );
  });

  it('offers no trial to an account that has had one', async () => {
    appStore.purchasePlan('weekly');

    const plans = (await billing.getPlans())._unsafeUnwrap();

    expect(plans.map((plan) => plan.trialDays)).toEqual([null, null, null]);
  });

  it('fails when the store returns no product', async () => {
    storeKit.availablePlanIds = [];

    expect(await billing.getPlans()).toEqual(err({ code: 'unavailable' }));
  });
});

describe('purchase', () => {
  it('grants the trial', async () => {
    const result = await billing.purchase('monthly');

    expectVerified(result, {
      entitlement: 'trial',
      expiresAt: appStore.transactions[0].expiresDate,
      planId: 'monthly',
      willRenew: true,
    });
  });

  it('finishes the transaction after the server confirms it', async () => {
    await billing.purchase('monthly');

    expect(await storeKit.listUnfinishedTransactionIds()).toEqual(ok([]));
  });

  it('accepts a Sandbox transaction, as App Review sends', async () => {
    appStore.environment = 'Sandbox';

    expectVerified(await billing.purchase('annual'), { entitlement: 'trial' });
  });

  it('accepts a server address with a trailing slash', async () => {
    billing = createBilling(storeKit, { serverUrl: `${backend.url}/` });

    expectVerified(await billing.purchase('annual'), { entitlement: 'trial' });
  });

  it.each([
    ['defer', ok({ type: 'deferred' })],
    ['cancel', ok({ type: 'cancelled' })],
    ['refuse', err({ code: 'failed' })],
  ])('reports the payment sheet’s %s outcome', async (behavior, expected) => {
    storeKit.purchaseBehavior = behavior;

    expect(await billing.purchase('annual')).toEqual(expected);
  });
});

describe('refresh', () => {
  it('needs no server when the account has no transaction', async () => {
    await backend.stopServer();

    expectVerified(await billing.refresh(), NO_SUBSCRIPTION);
  });

  it('extends the entitlement after a renewal', async () => {
    await billing.purchase('annual');
    const { expiresDate } = appStore.renewSubscription();

    expectVerified(await billing.refresh(), { entitlement: 'active', expiresAt: expiresDate });
  });

  it('stays active until the end of the grace period', async () => {
    await billing.purchase('annual');
    const { expiresDate } = appStore.startGracePeriod();

    expectVerified(await billing.refresh(), {
      entitlement: 'active',
      expiresAt: expiresDate + GRACE_PERIOD_MS,
    });
  });

  it('reports an expiry', async () => {
    await billing.purchase('annual');
    const { expiresDate } = appStore.expireSubscription();

    expectVerified(await billing.refresh(), { entitlement: 'expired', expiresAt: expiresDate });
  });

  it('ends the entitlement at a refund', async () => {
    await billing.purchase('annual');
    const { revocationDate } = appStore.refundSubscription();

    expectVerified(await billing.refresh(), { entitlement: 'expired', expiresAt: revocationDate });
  });

  it('names the newest plan after a plan change', async () => {
    await billing.purchase('annual');
    appStore.purchasePlan('weekly');

    expectVerified(await billing.refresh(), { planId: 'weekly' });
  });

  it('shows no Apple Account prompt', async () => {
    appStore.purchasePlan('annual');

    await billing.refresh();

    expect(storeKit.signInPromptCount).toBe(0);
  });
});

describe('restore', () => {
  it('works from a new device id with auto-renewal off', async () => {
    await billing.purchase('annual');
    appStore.renewSubscription();
    appStore.willAutoRenew = false;
    const newStoreKit = new FakeStoreKit(appStore);
    newStoreKit.isSynced = false;

    const result = await createBilling(newStoreKit).restore();

    expectVerified(result, { entitlement: 'active', planId: 'annual', willRenew: false });
  });

  it('finds nothing for an account without a purchase', async () => {
    expectVerified(await billing.restore(), NO_SUBSCRIPTION);
  });

  it('reports a dismissed Apple Account prompt', async () => {
    storeKit.isSignInCancelled = true;

    expect(await billing.restore()).toEqual(ok({ type: 'cancelled' }));
  });
});

describe('during an outage', () => {
  it('leaves a purchase unfinished while the server is down', async () => {
    await backend.stopServer();

    const result = await billing.purchase('annual');

    expect(result).toEqual(ok({ type: 'unconfirmed', error: { code: 'unreachable' } }));
    expect((await storeKit.listUnfinishedTransactionIds())._unsafeUnwrap()).toHaveLength(1);
  });

  it('confirms that purchase in a later launch, once the server is back', async () => {
    await backend.stopServer();
    await billing.purchase('annual');
    await backend.startServer();

    expectVerified(await createBilling(storeKit).refresh(), { entitlement: 'trial' });
  });

  it('returns an error instead of an entitlement when Apple is down', async () => {
    await billing.purchase('annual');
    backend.api.failureStatusCode = 500;

    expect(await billing.refresh()).toEqual(err({ code: 'unavailable' }));
  });

  it('times out on a slow server', async () => {
    await billing.purchase('annual');
    backend.api.latencyMs = 2000;

    const result = await createBilling(storeKit, { timeoutMs: 50 }).refresh();

    expect(result).toEqual(err({ code: 'timeout' }));
  });
});
