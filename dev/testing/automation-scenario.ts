import { FAN, LAMP, type MappedDeviceDefinition, THERMOSTAT } from './home-fixtures';
import { createNight } from './sleep-fixtures';
import { createTestPhone, parseTime } from './test-phone';
import { Database } from '../../src/database/database';
import { listActionLog } from '../../src/database/repositories/action-log-repository';
import { saveNight } from '../../src/database/repositories/night-repository';
import type { WakeWindow } from '../../src/domain/alarm/alarm';
import type { AutomationConditions } from '../../src/domain/automation/night-session';
import type { DeviceState } from '../../src/domain/devices/device';
import type { ActionLogEntry } from '../../src/domain/recipes/action-log';
import type { RecipeInput } from '../../src/domain/recipes/recipe';
import type { ActiveNight } from '../../src/domain/sleep/night';
import type { RecordedStage } from '../../src/domain/sleep/stages';
import { DAY_MS, MINUTE_MS } from '../../src/domain/time/duration';
import { StageTracker } from '../../src/services/night/stage-tracker';
import {
  type AutomationServices,
  createAutomationServices,
} from '../../src/services/recipes/create-automation-services';
import { createServiceContext, type ServiceContext } from '../../src/services/service-context';
import type { DeviceWrite } from '../fakes/fake-home';
import type { SimulatedPhone } from '../fakes/simulated-phone';

export const WAKE_WINDOW: WakeWindow = {
  startAt: parseTime('06:30'),
  targetAt: parseTime('07:00'),
};

type ScenarioServices = ServiceContext & AutomationServices & { stageTracker: StageTracker };

export interface ScenarioOptions extends Partial<AutomationConditions> {
  /** Defaults to a lamp at 100%, a thermostat at 22 °C and a fan at 50%. */
  devices?: readonly MappedDeviceDefinition[];
  /** A later entry was updated more recently. */
  recipes?: readonly RecipeInput[];
  isHubScheduleEnabled?: boolean;
}

/** The services that drive the home, with the test in the place of the night controller. */
export class AutomationScenario {
  private currentServices: ScenarioServices | null = null;
  private activeNight: ActiveNight | null = null;
  private nightId = '';

  constructor(
    readonly phone: SimulatedPhone,
    private conditions: AutomationConditions,
  ) {}

  get services(): ScenarioServices {
    if (!this.currentServices) throw new Error('launchApp has not been called.');
    return this.currentServices;
  }

  /** Terminates the running process, if any. */
  async launchApp(): Promise<void> {
    const context = await createServiceContext(this.phone.launchProcess());
    const dependencies = { ...context, stageTracker: new StageTracker(context) };
    this.currentServices = { ...dependencies, ...createAutomationServices(dependencies) };
    const { deviceRegistry, recipeLibrary, nightLight, nightAutomation } = this.currentServices;
    for (const service of [deviceRegistry, recipeLibrary, nightLight, nightAutomation])
      await service.start();
    await this.waitForIdle(
      this.activeNight
        ? nightAutomation.beginNight(this.activeNight, this.conditions)
        : nightAutomation.endNight(),
    );
  }

  async startNight(overrides: Partial<ActiveNight> = {}): Promise<void> {
    const { clock, createId, database, nightAutomation } = this.services;
    const [id, startAt] = [createId(), clock.now()];
    this.nightId = id;
    this.activeNight = {
      id,
      startAt,
      automaticEndAt: startAt + DAY_MS,
      entitlement: 'active',
      isAway: false,
      ...overrides,
    };
    await database.write((transaction) =>
      saveNight(transaction, createNight({ id, startAt, state: 'active' })),
    );
    await this.waitForIdle(nightAutomation.beginNight(this.activeNight, this.conditions));
  }

  endNight(): Promise<void> {
    this.activeNight = null;
    return this.waitForIdle(this.services.nightAutomation.endNight());
  }

  updateConditions(changes: Partial<AutomationConditions>): Promise<void> {
    this.conditions = { ...this.conditions, ...changes };
    this.services.nightAutomation.updateConditions(this.conditions);
    return this.waitForIdle();
  }

  /** `time` is that of `parseTime`. */
  advanceTo(time: string): Promise<void> {
    return this.phone.clock.advanceTo(parseTime(time));
  }

  /** Delivers a health sample that ends at `time`, or now. The live stage then stays known. */
  async observeStage(stage: RecordedStage, time?: string): Promise<void> {
    if (time) await this.advanceTo(time);
    const observedAt = this.phone.clock.now();
    const observation = {
      stage,
      source: 'health' as const,
      observedAt,
      stageStartAt: observedAt - MINUTE_MS,
    };
    this.services.stageTracker.store.setState({ observation });
    this.services.nightAutomation.handleObservation(observation);
    await this.waitForIdle();
  }

  getDeviceState(deviceId: string): DeviceState {
    return this.phone.home.getDevice(deviceId).state;
  }

  listWrites(deviceId: string, origin?: DeviceWrite['origin']): DeviceWrite[] {
    return this.phone.home.writes.filter(
      (write) => write.deviceId === deviceId && write.origin === (origin ?? write.origin),
    );
  }

  listValues(deviceId: string, origin?: DeviceWrite['origin']): number[] {
    return this.listWrites(deviceId, origin).map((write) => write.value);
  }

  /** The latest night's rows, read from outside so that it works while the app does not run. */
  readLog(): Promise<ActionLogEntry[]> {
    const { clock, storage } = this.phone;
    return new Database(storage.connection).read((transaction) =>
      listActionLog(transaction, this.nightId, clock.now()),
    );
  }

  /** Each row as `result` or `result: reason`. */
  async readResults(): Promise<string[]> {
    return (await this.readLog()).map(({ result, detail }) =>
      detail ? `${result}: ${detail}` : result,
    );
  }

  /** Does not await `operation`, which never settles if the process is terminated during it. */
  async waitForIdle(operation?: Promise<unknown>): Promise<void> {
    const idle = this.phone.clock.waitForIdle();
    await Promise.race([operation, idle]);
    await idle;
  }
}

/** An onboarded app at 22:00, with its devices mapped and its recipes saved. */
export async function createScenario(options: ScenarioOptions = {}): Promise<AutomationScenario> {
  const { devices = [LAMP, THERMOSTAT, FAN], recipes = [], isHubScheduleEnabled = false } = options;
  const { hasHealthData = true, wakeWindow = null } = options;
  const scenario = new AutomationScenario(await createTestPhone(), { hasHealthData, wakeWindow });
  const roles = new Map(options.devices?.map(({ id, role }) => [id, role]));
  for (const device of devices) scenario.phone.home.addDevice(device);
  await scenario.launchApp();

  const { deviceRegistry, recipeLibrary, settings } = scenario.services;
  await scenario.waitForIdle(settings.updateSettings({ isOnboarded: true, isHubScheduleEnabled }));
  for (const { id, suggestedRole } of deviceRegistry.store.getState().devices) {
    await deviceRegistry.setRole(id, roles.get(id) ?? suggestedRole);
  }
  for (const recipe of recipes) await recipeLibrary.saveRecipe(recipe);
  await scenario.waitForIdle();
  return scenario;
}

/** `createScenario`, with a night started at 22:00. */
export async function startScenario(options: ScenarioOptions = {}): Promise<AutomationScenario> {
  const scenario = await createScenario(options);
  await scenario.startNight();
  return scenario;
}
