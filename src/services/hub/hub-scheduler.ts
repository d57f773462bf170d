import { dequal } from 'dequal';
import { createStore } from 'zustand/vanilla';

import { HubPlanner, type HubPlannerDependencies } from './hub-planner';
import { SceneInstaller } from './scene-installer';
import { replaceScheduledActions } from '../../database/repositories/action-log-repository';
import type { AutomationState } from '../../domain/automation/automation-state';
import { canRunRecipes, type NightSession } from '../../domain/automation/night-session';
import type { HomeSummary } from '../../domain/devices/device';
import { assignSceneKeys } from '../../domain/hub/assign-scene-keys';
import { getHubAvailability, type HubAvailability } from '../../domain/hub/hub-availability';
import type { PlannedScene, ScheduledScene } from '../../domain/hub/hub-scene';
import { getNextPostponementAt } from '../../domain/hub/hub-timing';
import { createCoalescedTask } from '../coalesced-task';
import type { DeviceRegistryState } from '../devices/device-registry';
import type { StageTracker } from '../night/stage-tracker';
import { RetryTimer } from '../retry-timer';
import type { ServiceContext } from '../service-context';
import type { DeadlineTimer } from '../task-runner';

export interface HubSchedulerState {
  /** Of the selected home. */
  availability: HubAvailability;
  /** `idle` when there is nothing to schedule, `limit_reached` when the home has too many scenes. */
  status: 'idle' | 'installing' | 'installed' | 'limit_reached' | 'failed';
}

interface SchedulerDependencies
  extends
    HubPlannerDependencies,
    Pick<ServiceContext, 'createId' | 'homeHub' | 'lifecycle' | 'settings' | 'tasks'> {
  stageTracker: Pick<StageTracker, 'store'>;
}

/** Plans the hub's scenes again whenever an input changes, and installs the difference. */
export class HubScheduler {
  readonly store = createStore<HubSchedulerState>(() => ({
    availability: 'no_home',
    status: 'idle',
  }));
  readonly syncScenes = createCoalescedTask(() => this.runSync());
  private readonly planner: HubPlanner;
  private readonly installer: SceneInstaller;
  private readonly postponeTimer: DeadlineTimer;
  private readonly retryTimer: RetryTimer;
  private session: NightSession | null = null;
  /** False at launch until it is known whether a night is active, and so whether scenes must stay. */
  private isSessionKnown = false;

  constructor(private readonly dependencies: SchedulerDependencies) {
    this.planner = new HubPlanner(dependencies);
    this.installer = new SceneInstaller(dependencies.homeHub);
    this.postponeTimer = dependencies.tasks.createTimer('hub_sync_failed', this.syncScenes);
    this.retryTimer = new RetryTimer(dependencies, 'hub_sync_failed', this.syncScenes);
  }

  start(): void {
    const { automationState, deviceRegistry, recipeLibrary, settings, stageTracker, tasks } =
      this.dependencies;
    const requestSync = (): void => this.requestSync();
    tasks.runOnForeground('hub_sync_failed', this.syncScenes);
    automationState.events.on('change', (state, previous) => {
      if (needsNewPlan(state, previous)) requestSync();
    });
    recipeLibrary.store.subscribe(requestSync);
    settings.store.subscribe(requestSync);
    deviceRegistry.stateTracker.events.on('externalChange', requestSync);
    deviceRegistry.store.subscribe((registry, previous) => {
      const wakeDeviceIds = automationState.getState().progress?.wakeDeviceIds ?? [];
      if (hasRegistryChanged(registry, previous, wakeDeviceIds)) requestSync();
    });
    stageTracker.store.subscribe((_, previous) => {
      if (!previous.observation) requestSync();
    });
    deviceRegistry.stateTracker.expectHubScenes(automationState.getState().hubScenes);
    requestSync();
  }

  /** With `null`, every scene of ours is removed. */
  setSession(session: NightSession | null): void {
    if (session?.night.id !== this.session?.night.id) this.installer.expireInventory();
    this.session = session;
    this.isSessionKnown = true;
    this.requestSync();
  }

  private requestSync(): void {
    this.dependencies.tasks.runInBackground('hub_sync_failed', this.syncScenes);
  }

  private async runSync(): Promise<void> {
    const { automationState, clock, deviceRegistry, lifecycle } = this.dependencies;
    const { access, hasReadStates, homes, homeId } = deviceRegistry.store.getState();
    const home = access === 'granted' ? (homes.find(({ id }) => id === homeId) ?? null) : null;
    this.publishState({ availability: getHubAvailability(home) });
    if (!home || !hasReadStates || !this.isSessionKnown || !lifecycle.isForeground()) return;

    const startedAt = clock.now();
    const status = await this.installScenes(home);
    this.publishState({ status });

    const { hubScenes, progress } = automationState.getState();
    const timing = progress?.hubTiming ?? null;
    this.postponeTimer.setDeadline(timing && getNextPostponementAt(timing, hubScenes, startedAt));
    const hasFailed = status === 'failed';
    if (hasFailed) this.installer.expireInventory();
    this.retryTimer.recordAttempt({ hasFailed });
  }

  private async installScenes(home: HomeSummary): Promise<HubSchedulerState['status']> {
    const { automationState, createId } = this.dependencies;
    const inventory = await this.installer.loadInventory(automationState.getState().hubScenes);
    if (inventory.isErr()) return 'failed';

    const plannedScenes = await this.planScenes(home);
    const scenes = assignSceneKeys(
      plannedScenes ?? [],
      automationState.getState().hubScenes,
      home.id,
      createId,
    );
    // Stored first: after a crash, a scene that the app does not know of would never be undone.
    await this.saveScenes(scenes);
    const result = await this.installer.installSchedule(scenes);
    if (result.isErr()) {
      await this.saveScenes(this.installer.listInstalledScenes());
      return 'failed';
    }
    await automationState.updateState((state) => ({ ...state, outdatedHubScenes: [] }));
    if (!plannedScenes) return 'limit_reached';
    return scenes.length > 0 ? 'installed' : 'idle';
  }

  private async planScenes(home: HomeSummary): Promise<PlannedScene[] | null> {
    const { session } = this;
    if (!session) return [];
    const isEnabled = this.dependencies.settings.getSettings().isHubScheduleEnabled;
    if (!isEnabled || !canRunRecipes(session) || getHubAvailability(home) !== 'available') {
      this.planner.setTiming(session.night.id, null);
      return [];
    }
    return this.planner.planScenes(session, this.installer.countOtherScenes(home.id));
  }

  private async saveScenes(scenes: readonly ScheduledScene[]): Promise<void> {
    const { automationState, clock, deviceRegistry } = this.dependencies;
    const now = clock.now();
    const hubScenes = scenes.filter((scene) => scene.fireAt > now);
    deviceRegistry.stateTracker.expectHubScenes(hubScenes);
    if (dequal(hubScenes, automationState.getState().hubScenes)) return;
    if (this.store.getState().status === 'idle' && hubScenes.length > 0)
      this.publishState({ status: 'installing' });
    const entries = hubScenes.flatMap((scene) => scene.logEntries);
    await automationState.updateState(
      (state) => ({
        ...state,
        hubScenes,
        outdatedHubScenes: [...state.outdatedHubScenes, ...state.hubScenes],
      }),
      (transaction) => replaceScheduledActions(transaction, entries, now),
    );
  }

  private publishState(changes: Partial<HubSchedulerState>): void {
    const state = this.store.getState();
    if (!dequal(state, { ...state, ...changes })) this.store.setState(changes);
  }
}

/** A live ramp's steps need no new plan, except a sunrise's, which the hub would continue. */
function hasRegistryChanged(
  registry: DeviceRegistryState,
  previous: DeviceRegistryState,
  wakeDeviceIds: readonly string[],
): boolean {
  const isOtherFieldChanged = registry.states === previous.states;
  const isFirstRead = Object.keys(registry.states).length !== Object.keys(previous.states).length;
  const isSunriseStep = wakeDeviceIds.some((id) => registry.states[id] !== previous.states[id]);
  return isOtherFieldChanged || isFirstRead || isSunriseStep;
}

/**
 * A repeated firing changes only the states that the hub's ramps start from, so one plan after its
 * last action is enough.
 */
function needsNewPlan(state: AutomationState, previous: AutomationState): boolean {
  const isOwnChange = state.hubScenes !== previous.hubScenes;
  const listPlanInputs = ({
    progress,
    restorePoints,
    runningActions,
  }: AutomationState): unknown[] => [
    progress,
    restorePoints.map((point) => point.originalState),
    runningActions.length > 0,
  ];
  return !isOwnChange && !dequal(listPlanInputs(state), listPlanInputs(previous));
}
