import type { ActionExecutor } from './action-executor';
import type { AutomationStateStore } from './automation-state-store';
import type { DeviceRestorer } from './device-restorer';
import type { RecipeRunner } from './recipe-runner';
import { createNightProgress } from '../../domain/automation/automation-state';
import type { AutomationConditions, NightSession } from '../../domain/automation/night-session';
import type { StageObservation } from '../../domain/sleep/live-stage';
import type { ActiveNight } from '../../domain/sleep/night';
import type { DeviceController } from '../devices/device-controller';
import type { NightLight } from '../devices/night-light';
import type { HubScheduler } from '../hub/hub-scheduler';

interface AutomationDependencies {
  actionExecutor: ActionExecutor;
  automationState: AutomationStateStore;
  deviceController: DeviceController;
  deviceRestorer: DeviceRestorer;
  hubScheduler: HubScheduler;
  nightLight: NightLight;
  recipeRunner: RecipeRunner;
}

/** Everything that a night does to the home: live recipes, the hub schedule and the restore. */
export class NightAutomation {
  private night: ActiveNight | null = null;

  constructor(private readonly dependencies: AutomationDependencies) {}

  async start(): Promise<void> {
    const { actionExecutor, automationState, deviceController, deviceRestorer, hubScheduler } =
      this.dependencies;
    await automationState.start();
    deviceController.start();
    await actionExecutor.start();
    deviceRestorer.start();
    hubScheduler.start();
  }

  /** Also resumes a night after a restart. */
  async beginNight(night: ActiveNight, conditions: AutomationConditions): Promise<void> {
    const saving = this.dependencies.automationState.updateState((state) =>
      state.progress?.nightId === night.id
        ? state
        : { ...state, progress: createNightProgress(night.id) },
    );
    this.setSession({ night, ...conditions });
    this.dependencies.deviceRestorer.requestRestore();
    await saving;
  }

  updateConditions(conditions: AutomationConditions): void {
    if (this.night) this.setSession({ night: this.night, ...conditions });
  }

  handleObservation(observation: StageObservation): void {
    this.dependencies.recipeRunner.handleObservation(observation);
  }

  /**
   * The restore and the removal of the hub's scenes follow in the background. A launch without an
   * active night calls it too, to finish what is still pending.
   */
  async endNight(): Promise<void> {
    const saving = this.dependencies.automationState.updateState((state) => ({
      ...state,
      progress: null,
    }));
    this.setSession(null);
    this.dependencies.deviceRestorer.requestRestore();
    await saving;
  }

  /** Waits for the restore and the scenes' removal, because their records are about to be wiped. */
  async removeExternalData(): Promise<void> {
    const { actionExecutor, deviceRestorer, hubScheduler, nightLight } = this.dependencies;
    const ramps = actionExecutor.listRunningTasks().map((task) => task.ramp);
    for (const ramp of ramps) ramp.cancel('night_ended');
    await Promise.all([
      this.endNight(),
      nightLight.turnOff(),
      ...ramps.map((ramp) => ramp.outcome),
    ]);
    await Promise.all([deviceRestorer.restoreDevices(), hubScheduler.syncScenes()]);
  }

  private setSession(session: NightSession | null): void {
    const { hubScheduler, nightLight, recipeRunner } = this.dependencies;
    this.night = session?.night ?? null;
    nightLight.setAway(session?.night.isAway ?? false);
    recipeRunner.setSession(session);
    hubScheduler.setSession(session);
  }
}
