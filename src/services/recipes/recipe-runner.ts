import type { ActionExecutor } from './action-executor';
import type { AutomationStateStore } from './automation-state-store';
import type { RecipeLibrary } from './recipe-library';
import {
  findNightSkipReason,
  listOnsetRerunKeys,
  type NightProgress,
  updateProgress,
} from '../../domain/automation/automation-state';
import { canRunRecipes, type NightSession } from '../../domain/automation/night-session';
import type { DeviceCommand } from '../../domain/devices/ramp';
import type { HubTrigger } from '../../domain/hub/hub-scene';
import type { ActionReason } from '../../domain/recipes/action-log';
import {
  type FiredAction,
  isWakeAction,
  listFiredActions,
} from '../../domain/recipes/fired-action';
import type { TriggerStage } from '../../domain/recipes/recipe';
import {
  canRecipeFire,
  canWakeWindowFire,
  detectTriggers,
} from '../../domain/recipes/recipe-triggers';
import { selectRecipeActions } from '../../domain/recipes/select-recipe-actions';
import type { StageObservation } from '../../domain/sleep/live-stage';
import { isAsleep } from '../../domain/sleep/stages';
import type { DeviceRegistry } from '../devices/device-registry';
import type { NightLight } from '../devices/night-light';
import type { StageTracker } from '../night/stage-tracker';
import type { ServiceContext } from '../service-context';
import type { DeadlineTimer } from '../task-runner';

interface RunnerDependencies extends Pick<ServiceContext, 'clock' | 'tasks'> {
  actionExecutor: ActionExecutor;
  automationState: AutomationStateStore;
  deviceRegistry: DeviceRegistry;
  nightLight: NightLight;
  recipeLibrary: RecipeLibrary;
  stageTracker: Pick<StageTracker, 'store'>;
}

/** Decides which recipes fire, from stage observations and the wake window's clock. */
export class RecipeRunner {
  private readonly wakeWindowTimer: DeadlineTimer;
  private session: NightSession | null = null;

  constructor(private readonly dependencies: RunnerDependencies) {
    this.wakeWindowTimer = dependencies.tasks.createTimer('wake_window_failed', () => {
      if (this.isWakeWindowPending()) this.fireRecipes(['wake_window'], []);
    });
  }

  /** `null` ends the night, which cancels every ramp except a wake window recipe's. */
  setSession(session: NightSession | null): void {
    this.session = session;
    this.wakeWindowTimer.setDeadline(session?.wakeWindow?.startAt ?? null);
    if (session) return;
    for (const { actions, ramp } of this.dependencies.actionExecutor.listRunningTasks()) {
      if (!actions.some(isWakeAction)) ramp.cancel('night_ended');
    }
  }

  handleObservation(observation: StageObservation): void {
    const progress = this.getActiveProgress();
    if (!progress) return;

    const { state: triggerState, triggers } = detectTriggers(progress.triggerState, observation);
    const rerunKeys = isAsleep(observation.stage)
      ? listOnsetRerunKeys(progress, observation.observedAt)
      : [];
    void this.dependencies.automationState.updateState((state) =>
      updateProgress(state, progress.nightId, () => ({ triggerState })),
    );
    this.fireRecipes(triggers, rerunKeys);
  }

  /** Whether the app, left in the foreground, is running `trigger`'s recipes or still can. */
  canRunLive(trigger: HubTrigger): boolean {
    const { actionExecutor, stageTracker } = this.dependencies;
    const runningActions = actionExecutor.listRunningTasks().flatMap((task) => task.actions);
    if (runningActions.some(({ recipe }) => recipe.triggerStage === trigger)) return true;
    if (trigger === 'wake_window') return this.isWakeWindowPending();
    const progress = this.getActiveProgress();
    const isOnsetOver =
      progress?.triggerState.hasOnsetFired && progress.cancelledOnsetActions.length === 0;
    if (trigger === 'asleep_onset' && isOnsetOver) return false;
    return stageTracker.store.getState().observation !== null;
  }

  private getActiveProgress(): NightProgress | null {
    const isActive = this.session !== null && canRunRecipes(this.session);
    return isActive ? this.dependencies.automationState.getState().progress : null;
  }

  private isWakeWindowPending(): boolean {
    if (!this.session?.wakeWindow) return false;
    const { night, wakeWindow } = this.session;
    return canWakeWindowFire(wakeWindow.startAt, night.startAt, this.dependencies.clock.now());
  }

  private fireRecipes(triggers: readonly TriggerStage[], rerunKeys: readonly string[]): void {
    const { actionExecutor, clock, deviceRegistry, recipeLibrary } = this.dependencies;
    const progress = this.getActiveProgress();
    if (!progress || triggers.length + rerunKeys.length === 0) return;

    const catalog = deviceRegistry.store.getState();
    const isDue = ({ key, recipe }: FiredAction): boolean =>
      rerunKeys.includes(key) ||
      (triggers.includes(recipe.triggerStage) &&
        canRecipeFire(recipe, progress.lastFiringTimes[recipe.id] ?? null, clock.now()));
    const actions = listFiredActions(recipeLibrary.listEnabledRecipes(), catalog).filter(isDue);
    if (actions.length === 0) return;

    const selection = selectRecipeActions(
      actions,
      catalog,
      (fired, power) =>
        findNightSkipReason(progress, fired) ?? this.findLampSkipReason(fired, power),
    );
    actionExecutor.executeActions(progress.nightId, selection);
  }

  private findLampSkipReason(
    fired: FiredAction,
    power: DeviceCommand['power'],
  ): ActionReason | null {
    const { actionExecutor, nightLight } = this.dependencies;
    if (nightLight.isUsingLamp(fired.device.id) && !isWakeAction(fired)) return 'night_light';
    const isRampingToOff = actionExecutor
      .listRunningTasks()
      .some(({ device, command }) => device.id === fired.device.id && command.power === 'off');
    return isRampingToOff && power === 'keep' ? 'light_off' : null;
  }
}
