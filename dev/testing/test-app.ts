import { createNanoEvents } from 'nanoevents';

import { createAlarm } from './alarm-fixtures';
import { createTestPhone, type TestPhoneOptions } from './test-phone';
import { Database, type Transaction } from '../../src/database/database';
import type { Alarm } from '../../src/domain/alarm/alarm';
import type { RecipeInput } from '../../src/domain/recipes/recipe';
import type { Settings } from '../../src/domain/settings/settings';
import type { Entitlement } from '../../src/domain/subscription/entitlement';
import type { Timestamp } from '../../src/domain/time/timestamp';
import { AppRuntime } from '../../src/services/app-runtime';
import type { Services } from '../../src/services/create-services';
import { createServiceContext } from '../../src/services/service-context';
import type { DeviceDefinition } from '../fakes/fake-home-device';
import type { SimulatedPhone } from '../fakes/simulated-phone';

export interface TestAppSetup {
  /** Defaults to `active`. */
  entitlement?: Entitlement;
  entitlementExpiresAt?: Timestamp;
  settings?: Partial<Settings>;
  /** Each is mapped to its suggested role. */
  devices?: readonly DeviceDefinition[];
  /** Enabled. A later entry was updated more recently. */
  recipes?: readonly Omit<RecipeInput, 'id' | 'enabled'>[];
  /** Enabled, and by default every day at 07:00 with a window of 30 min. */
  alarm?: Partial<Alarm>;
}

/** The whole app without its screens, on a simulated phone. */
export class TestApp {
  readonly events = createNanoEvents<{ launch: (services: Services) => void }>();
  private currentRuntime: AppRuntime | null = null;

  constructor(readonly phone: SimulatedPhone) {}

  get runtime(): AppRuntime {
    if (!this.currentRuntime) throw new Error('launchApp has not been called.');
    return this.currentRuntime;
  }

  /** The services of the latest launch. */
  get services(): Services {
    const state = this.runtime.store.getState();
    if (state.status !== 'ready') throw new Error(`Runtime status is "${state.status}".`);
    return state.services;
  }

  isTerminated(): boolean {
    return this.phone.appProcess?.getState() === 'terminated';
  }

  /** Performs the first launch, as an onboarded user who has granted access. */
  async installApp(setup: TestAppSetup): Promise<void> {
    const { phone } = this;
    phone.billing.setEntitlement(setup.entitlement ?? 'active', setup.entitlementExpiresAt);
    for (const device of setup.devices ?? []) phone.home.addDevice(device);
    const { settings } = await createServiceContext(phone.launchProcess());
    await settings.updateSettings({ isOnboarded: true, ...setup.settings });
    await this.launchApp();

    const { alarmController, deviceRegistry, recipeLibrary } = this.services;
    for (const { id, suggestedRole } of deviceRegistry.store.getState().devices) {
      await deviceRegistry.setRole(id, suggestedRole);
    }
    for (const recipe of setup.recipes ?? []) {
      await recipeLibrary.saveRecipe({ id: null, enabled: true, ...recipe });
    }
    if (setup.alarm) await alarmController.saveAlarm(createAlarm(setup.alarm));
    await phone.clock.waitForIdle();
  }

  /** Terminates the running process, if any. */
  async launchApp(): Promise<void> {
    this.currentRuntime = new AppRuntime(this.phone.launchProcess());
    this.currentRuntime.store.subscribe((state) => {
      if (state.status === 'ready') this.events.emit('launch', state.services);
    });
    // Not awaited: the promise never settles if the process is terminated during the launch.
    void this.currentRuntime.launch();
    await this.phone.clock.waitForIdle();
  }

  /** Brings the app to the foreground from any state, as a tap on its icon does. */
  async openApp(): Promise<void> {
    await (this.isTerminated() ? this.launchApp() : this.phone.unlockPhone());
  }

  /** Reads the database from outside, so that it also works while the app does not run. */
  async readDatabase<T>(query: (transaction: Transaction) => Promise<T>): Promise<T> {
    await this.phone.clock.waitForIdle();
    return new Database(this.phone.storage.connection).read(query);
  }
}

export async function createTestApp(
  options: TestPhoneOptions & TestAppSetup = {},
): Promise<TestApp> {
  const app = new TestApp(await createTestPhone(options));
  await app.installApp(options);
  return app;
}
