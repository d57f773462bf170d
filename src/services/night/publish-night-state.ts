import { canRunRecipes } from '../../domain/automation/night-session';
import { listActiveRecipes } from '../../domain/recipes/active-recipes';
import { subscribeToFields } from '../subscribe-to-fields';
import { getAutomationConditions } from './automation-conditions';
import type { NightController } from './night-controller';
import type { NightServices } from './night-services';
import type { Recipe } from '../../domain/recipes/recipe';

type Dependencies = NightServices & { nightController: NightController };

/** Keeps the alarm's sunrise length and the watch's context current, from now on. */
export function publishNightState(dependencies: Dependencies): void {
  const { alarmController, awaySwitch, healthAccess, nightController, nightLight } = dependencies;
  const { deviceRegistry, recipeLibrary, stageTracker, subscription, tasks } = dependencies;
  const publishChanges = (): void =>
    tasks.runInBackground('night_publish_failed', () => publishCurrentState(dependencies));

  const sources = [
    alarmController,
    awaySwitch,
    healthAccess,
    nightController,
    nightLight,
    recipeLibrary,
    stageTracker,
    subscription,
  ];
  for (const { store } of sources) store.subscribe(publishChanges);
  subscribeToFields(deviceRegistry.store, ['devices'], publishChanges);
  publishChanges();
}

function publishCurrentState(dependencies: Dependencies): Promise<void> {
  const { alarmController, nightController, nightLight, stageTracker, watchLink } = dependencies;
  const recipes = listRunnableRecipes(dependencies);
  const sunrises = recipes.filter(({ triggerStage }) => triggerStage === 'wake_window');
  alarmController.setSunriseSec(Math.max(0, ...sunrises.map(({ transitionSec }) => transitionSec)));

  const { night } = nightController.store.getState();
  const { observation } = stageTracker.store.getState();
  return watchLink.publishContext({
    night: night && { startAt: night.startAt, observation },
    alarm: alarmController.store.getState().watchAlarm,
    recipeCount: recipes.length,
    nightLight: nightLight.store.getState().status,
  });
}

/** The recipes that can fire in the active night, or else in a night started now. */
function listRunnableRecipes(dependencies: Dependencies): Recipe[] {
  const { awaySwitch, deviceRegistry, nightController, recipeLibrary, subscription } = dependencies;
  const night = nightController.store.getState().night ?? {
    entitlement: subscription.store.getState().entitlement,
    isAway: awaySwitch.store.getState().isAway,
  };
  const { hasHealthData } = getAutomationConditions(dependencies);
  if (!canRunRecipes({ night, hasHealthData })) return [];
  return listActiveRecipes(recipeLibrary.store.getState().recipes, deviceRegistry.store.getState());
}
