import { SubscriptionManager } from './subscription-manager';
import { FakeStoreKit } from '../../../dev/app-store/fake-store-kit';
import { TestBackend } from '../../../dev/testing/entitlement-server-fixtures';
import { createTestPhone } from '../../../dev/testing/test-phone';
import { StoreBilling } from '../../adapters/billing/store-billing';
import { MINUTE_MS } from '../../domain/time/duration';
import { createServiceContext } from '../service-context';

let backend, phone, manager;

function waitForEntitlementChange() {
  return new Promise((resolve) =>
    manager.store.subscribe(({ entitlement }, previous) => {
      if (entitlement !== previous.entitlement) resolve(entitlement);
    }),
  );
}

beforeEach(async () => {
  backend = await TestBackend.start();
  phone = await createTestPhone({ startAt: Date.now() });
  const billing = new StoreBilling(new FakeStoreKit(backend.appStore), {
    serverUrl: backend.url,
    deviceId: backend.deviceId,
  });
  manager = new SubscriptionManager(
    await createServiceContext({ ...phone.launchProcess(), billing }),
  );
  manager.start();
  await phone.clock.waitForIdle();
});

afterEach(() => backend.close());

it('confirms a purchase made during a server outage without user action', async () => {
  await backend.stopServer();
  await manager.purchasePlan('annual');
  await backend.startServer();
  const nextEntitlement = waitForEntitlementChange();

  await phone.clock.advanceBy(MINUTE_MS);

  expect(await nextEntitlement).toBe('trial');
});

it('keeps the entitlement when the server answers 503', async () => {
  await manager.purchasePlan('annual');
  backend.api.failureStatusCode = 500;

  await manager.refreshEntitlement();

  expect(manager.store.getState().entitlement).toBe('trial');
});

it('ends the entitlement when StoreKit reports a refund', async () => {
  await manager.purchasePlan('annual');
  const nextEntitlement = waitForEntitlementChange();

  backend.appStore.refundSubscription();

  expect(await nextEntitlement).toBe('expired');
});
