import { err, ok } from 'neverthrow';

import { RENEWAL_TIMEOUT_MS, SubscriptionManager } from './subscription-manager';
import { createTestPhone, parseTime } from '../../../dev/testing/test-phone';
import { NO_SUBSCRIPTION } from '../../domain/subscription/subscription';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/time/duration';
import { createServiceContext } from '../service-context';

const EXPIRES_AT = parseTime('22:00', 1);

let phone, context, manager;

async function launchApp() {
  context = await createServiceContext(phone.launchProcess());
  manager = new SubscriptionManager(context);
  manager.start();
  await phone.clock.waitForIdle();
}

async function grantSubscription() {
  phone.billing.setEntitlement('active', EXPIRES_AT);
  await phone.clock.waitForIdle();
}

function getEntitlement() {
  return manager.store.getState().entitlement;
}

function recordEntitlements() {
  const entitlements = new Set();
  manager.store.subscribe((state) => entitlements.add(state.entitlement));
  return entitlements;
}

beforeEach(async () => {
  phone = await createTestPhone();
  await launchApp();
});

describe('purchase', () => {
  it('starts a 3-day trial and stores it in the settings', async () => {
    const outcome = await manager.purchasePlan('annual');

    expect(outcome).toBe('subscribed');
    expect(context.settings.getSettings()).toMatchObject({
      entitlement: 'trial',
      entitlementExpiresAt: phone.clock.now() + 3 * DAY_MS,
    });
  });

  it('shows one payment sheet for a double tap', async () => {
    await Promise.all([manager.purchasePlan('annual'), manager.purchasePlan('annual')]);

    expect(phone.billing.requestedPlanIds).toEqual(['annual']);
  });

  it.each([
    ['refuse', 'failed'],
    ['cancel', 'cancelled'],
  ])('changes nothing after the %s outcome', async (behavior, expectedOutcome) => {
    const initialState = manager.store.getState();
    phone.billing.purchaseBehavior = behavior;

    expect(await manager.purchasePlan('annual')).toBe(expectedOutcome);
    expect(manager.store.getState()).toEqual(initialState);
  });

  it('keeps a deferred purchase pending across a refresh', async () => {
    phone.billing.purchaseBehavior = 'defer';
    await manager.purchasePlan('annual');

    await manager.refreshEntitlement();

    expect(manager.store.getState().pendingPurchase).toBe('approval');
  });

  it('unlocks when a deferred purchase is approved', async () => {
    phone.billing.purchaseBehavior = 'defer';
    await manager.purchasePlan('annual');

    phone.billing.approveDeferredPurchase();
    await phone.clock.waitForIdle();

    expect(manager.store.getState()).toMatchObject({ entitlement: 'trial', pendingPurchase: null });
  });

  it('unlocks when the disk is full', async () => {
    phone.storage.isDiskFull = true;

    expect(await manager.purchasePlan('annual')).toBe('subscribed');
  });

  it('is not undone by a slow refresh that started before it', async () => {
    let resolveRefresh;
    context.billing.refresh = () => new Promise((resolve) => (resolveRefresh = resolve));
    const refresh = manager.refreshEntitlement();
    await manager.purchasePlan('annual');

    resolveRefresh(ok({ type: 'verified', subscription: NO_SUBSCRIPTION }));
    await refresh;

    expect(getEntitlement()).toBe('trial');
  });
});

describe('a purchase during a server outage', () => {
  beforeEach(async () => {
    phone.billing.isServerAvailable = false;
    await manager.purchasePlan('annual');
  });

  it('is still pending after a restart', async () => {
    await launchApp();

    expect(manager.store.getState().pendingPurchase).toBe('confirmation');
  });

  it('is confirmed by the first retry', async () => {
    phone.billing.isServerAvailable = true;

    await phone.clock.advanceBy(MINUTE_MS);

    expect(manager.store.getState()).toMatchObject({ entitlement: 'trial', pendingPurchase: null });
  });

  it('is confirmed within an hour of the end of a day-long outage', async () => {
    await phone.clock.advanceBy(DAY_MS);
    phone.billing.isServerAvailable = true;

    await phone.clock.advanceBy(HOUR_MS);

    expect(getEntitlement()).toBe('trial');
  });
});

describe('restore', () => {
  it('finds nothing for an account without a subscription', async () => {
    expect(await manager.restorePurchases()).toBe('not_subscribed');
  });

  it('reports an unreachable store', async () => {
    phone.billing.isStoreAvailable = false;

    expect(await manager.restorePurchases()).toBe('unreachable');
  });

  it('is automatic at a launch with an empty database', async () => {
    phone = await createTestPhone();
    phone.billing.setEntitlement('active', EXPIRES_AT);

    await launchApp();

    expect(getEntitlement()).toBe('active');
  });
});

describe('a cached entitlement', () => {
  beforeEach(grantSubscription);

  it('holds through an outage and a restart', async () => {
    phone.billing.isServerAvailable = false;

    await launchApp();
    await phone.clock.advanceTo(EXPIRES_AT - 1);

    expect(getEntitlement()).toBe('active');
  });

  it('holds when the server refuses the transaction, which is reported', async () => {
    context.billing.refresh = async () => err({ code: 'failed' });

    await manager.refreshEntitlement();

    expect(getEntitlement()).toBe('active');
    expect(phone.errorReporter.reportedCodes).toEqual(['entitlement_verification_failed']);
  });

  it('expires on time during an outage', async () => {
    phone.billing.isServerAvailable = false;

    await phone.clock.advanceTo(EXPIRES_AT);

    expect(getEntitlement()).toBe('expired');
  });

  it('expires at an offline launch after its expiry', async () => {
    phone.terminateApp();
    phone.billing.isServerAvailable = false;
    await phone.clock.advanceTo(EXPIRES_AT);

    await launchApp();

    expect(context.settings.getSettings().entitlement).toBe('expired');
  });

  it('expires when the renewal check never answers', async () => {
    context.billing.refresh = () => new Promise(() => undefined);

    await phone.clock.advanceTo(EXPIRES_AT + RENEWAL_TIMEOUT_MS);

    expect(getEntitlement()).toBe('expired');
  });

  it('renews without a locked moment', async () => {
    const entitlements = recordEntitlements();
    phone.billing.renewSubscription();

    await phone.clock.advanceTo(EXPIRES_AT + HOUR_MS);

    expect([...entitlements]).toEqual(['active']);
  });

  it('renews without a locked moment when the app was suspended at its expiry', async () => {
    const entitlements = recordEntitlements();
    await phone.lockPhone();
    phone.billing.renewSubscription();
    await phone.clock.advanceTo(EXPIRES_AT + HOUR_MS);

    await phone.unlockPhone();

    expect([...entitlements]).toEqual(['active']);
  });

  it('is refreshed on foreground', async () => {
    await phone.lockPhone();
    phone.billing.renewSubscription();

    await phone.unlockPhone();

    expect(manager.store.getState().expiresAt).toBe(EXPIRES_AT + 365 * DAY_MS);
  });

  it('ends at a store update for a refund', async () => {
    phone.billing.expireSubscription();
    await phone.clock.waitForIdle();

    expect(getEntitlement()).toBe('expired');
  });
});
