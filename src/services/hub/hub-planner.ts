import { listLatestCompleteNights } from '../../database/repositories/night-repository';
import { listStageSegments } from '../../database/repositories/stage-repository';
import { getOnsetRerunAt, updateProgress } from '../../domain/automation/automation-state';
import type { NightSession } from '../../domain/automation/night-session';
import { HUB_TRIGGERS, type PlannedScene } from '../../domain/hub/hub-scene';
import {
  applyWakeWindow,
  createHubTiming,
  delayOnset,
  type HubTiming,
  postponeTriggers,
} from '../../domain/hub/hub-timing';
import { planHubSchedule } from '../../domain/hub/plan-hub-schedule';
import {
  type PastNight,
  PREDICTION_NIGHT_COUNT,
  predictStageTimes,
  type StagePredictions,
} from '../../domain/hub/predict-stage-times';
import type { DeviceRegistry } from '../devices/device-registry';
import type { AutomationStateStore } from '../recipes/automation-state-store';
import type { RecipeLibrary } from '../recipes/recipe-library';
import type { RecipeRunner } from '../recipes/recipe-runner';
import type { ServiceContext } from '../service-context';

export interface HubPlannerDependencies extends Pick<ServiceContext, 'clock' | 'database'> {
  automationState: AutomationStateStore;
  deviceRegistry: DeviceRegistry;
  recipeLibrary: RecipeLibrary;
  recipeRunner: RecipeRunner;
}

/** Keeps the night's trigger times, and gathers the inputs of `planHubSchedule`. */
export class HubPlanner {
  constructor(private readonly dependencies: HubPlannerDependencies) {}

  /** Also postpones the triggers that are due. Returns `null` if the home has no room. */
  async planScenes(
    { night, wakeWindow }: NightSession,
    otherSceneCount: number,
  ): Promise<PlannedScene[] | null> {
    const { automationState, clock, deviceRegistry, recipeLibrary, recipeRunner } =
      this.dependencies;
    const storedTiming =
      automationState.getState().progress?.hubTiming ??
      createHubTiming(await this.loadPredictions(), night.startAt, clock.now());

    const { progress, ...state } = automationState.getState();
    if (progress?.nightId !== night.id) return [];

    const now = clock.now();
    const liveTriggers = HUB_TRIGGERS.filter((trigger) => recipeRunner.canRunLive(trigger));
    const dueTiming = delayOnset(
      applyWakeWindow(storedTiming, wakeWindow),
      getOnsetRerunAt(progress),
    );
    const timing = postponeTriggers(dueTiming, liveTriggers, now);
    this.setTiming(night.id, timing);

    const catalog = deviceRegistry.store.getState();
    return planHubSchedule({
      ...state,
      progress,
      timing,
      catalog,
      states: catalog.states,
      recipes: recipeLibrary.listEnabledRecipes(),
      nightStartAt: night.startAt,
      otherSceneCount,
      now,
    });
  }

  /** With `null`, the next plan predicts its times afresh. */
  setTiming(nightId: string, hubTiming: HubTiming | null): void {
    void this.dependencies.automationState.updateState((state) =>
      updateProgress(state, nightId, () => ({ hubTiming })),
    );
  }

  private loadPredictions(): Promise<StagePredictions> {
    return this.dependencies.database.read(async (transaction) => {
      const pastNights: PastNight[] = [];
      for (const night of await listLatestCompleteNights(transaction, PREDICTION_NIGHT_COUNT)) {
        pastNights.push({ ...night, segments: await listStageSegments(transaction, night.id) });
      }
      return predictStageTimes(pastNights);
    });
  }
}
