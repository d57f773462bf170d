import type { HomeSummary } from '../../../src/domain/devices/device';
import type { HubScene } from '../../../src/domain/hub/hub-scene';
import type { Subscription } from '../../../src/domain/subscription/subscription';
import type { Permission } from '../../../src/platform/permission';
import { AppProcess } from '../../fakes/app-process';
import type { FakeBilling } from '../../fakes/fake-billing';
import type { FakeDevice } from '../../fakes/fake-home-device';
import type { SimulatedPhone } from '../../fakes/simulated-phone';
import { findTravelZone } from '../travel-zones';
import { setWatchDead } from '../watch-actions';

/** The state of the fakes that the app's database depends on, as JSON. */
export interface World {
  /** `null` is the zone of the real device. */
  travelZoneId: string | null;
  homes: HomeSummary[];
  devices: FakeDevice[];
  hubScenes: (HubScene & { homeId: string })[];
  isHealthDenied: boolean;
  isHomeDenied: boolean;
  alarmPermission: Permission;
  notificationPermission: Permission;
  subscription: Subscription;
  appStore: Pick<
    FakeBilling,
    'purchaseBehavior' | 'deferredPlanId' | 'isStoreAvailable' | 'isServerAvailable'
  >;
  isWatchDead: boolean;
}

export function readWorld(phone: SimulatedPhone): World {
  const { purchaseBehavior, deferredPlanId, isStoreAvailable, isServerAvailable } = phone.billing;
  const { timeZone } = phone.clock;
  return {
    travelZoneId: timeZone === findTravelZone(timeZone.id) ? timeZone.id : null,
    homes: phone.home.listHomes(),
    devices: phone.home.listDevices().map((device) => ({ ...device })),
    hubScenes: phone.hub.scenes.map(({ homeId, key, fireAt, writes }) => {
      return { homeId, key, fireAt, writes };
    }),
    isHealthDenied: phone.health.isAccessDenied,
    isHomeDenied: phone.home.isAccessDenied,
    alarmPermission: phone.alarms.permission,
    notificationPermission: phone.notifier.permission,
    subscription: phone.billing.getSubscription(),
    appStore: { purchaseBehavior, deferredPlanId, isStoreAvailable, isServerAvailable },
    isWatchDead: phone.watch.app.state === 'dead',
  };
}

/** Call before the app is launched. The app schedules its alarms again by itself. */
export function restoreWorld(phone: SimulatedPhone, world: World): void {
  phone.setTimeZone(findTravelZone(world.travelZoneId) ?? phone.clock.timeZone);
  restoreHome(phone, world);
  phone.health.setAccessDenied(world.isHealthDenied);
  phone.alarms.setPermission(world.alarmPermission);
  phone.notifier.setPermission(world.notificationPermission);
  const { entitlement, expiresAt, planId } = world.subscription;
  phone.billing.setEntitlement(entitlement, expiresAt, planId ?? undefined);
  Object.assign(phone.billing, world.appStore);
  setWatchDead(phone, world.isWatchDead);
}

function restoreHome({ home, hub }: SimulatedPhone, world: World): void {
  for (const summary of world.homes) home.setHome(summary);
  for (const { id } of home.listDevices()) home.removeDevice(id);
  for (const device of world.devices) {
    home.addDevice(device);
    Object.assign(home.getDevice(device.id), device);
  }
  const homeHub = hub.connect(new AppProcess());
  for (const scene of world.hubScenes) void homeHub.installScene(scene.homeId, scene);
  home.setAccessDenied(world.isHomeDenied);
}
