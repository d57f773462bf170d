import { ActionExecutor } from './action-executor';
import { AutomationStateStore } from './automation-state-store';
import { DeviceRestorer } from './device-restorer';
import { NightAutomation } from './night-automation';
import { RecipeLibrary } from './recipe-library';
import { RecipePreview } from './recipe-preview';
import { RecipeRunner } from './recipe-runner';
import { DeviceController } from '../devices/device-controller';
import { DeviceRegistry } from '../devices/device-registry';
import { NightLight } from '../devices/night-light';
import { HubScheduler } from '../hub/hub-scheduler';
import type { StageTracker } from '../night/stage-tracker';
import type { ServiceContext } from '../service-context';

/** Start the first four in this order. The other two need no start of their own. */
export interface AutomationServices {
  deviceRegistry: DeviceRegistry;
  recipeLibrary: RecipeLibrary;
  nightLight: NightLight;
  nightAutomation: NightAutomation;
  hubScheduler: HubScheduler;
  recipePreview: RecipePreview;
}

/** Builds the services that drive the home, with the collaborators that only they use. */
export function createAutomationServices(
  context: ServiceContext & { stageTracker: StageTracker },
): AutomationServices {
  const deviceRegistry = new DeviceRegistry(context);
  const recipeLibrary = new RecipeLibrary(context);
  const shared = {
    ...context,
    deviceRegistry,
    recipeLibrary,
    automationState: new AutomationStateStore(context),
    deviceController: new DeviceController({
      ...context,
      stateTracker: deviceRegistry.stateTracker,
    }),
  };
  const nightLight = new NightLight(shared);
  const deviceRestorer = new DeviceRestorer(shared);
  const actionExecutor = new ActionExecutor({ ...shared, deviceRestorer });
  const recipeRunner = new RecipeRunner({ ...shared, actionExecutor, nightLight });
  const hubScheduler = new HubScheduler({ ...shared, recipeRunner });
  return {
    deviceRegistry,
    recipeLibrary,
    nightLight,
    nightAutomation: new NightAutomation({
      ...shared,
      actionExecutor,
      deviceRestorer,
      hubScheduler,
      nightLight,
      recipeRunner,
    }),
    hubScheduler,
    recipePreview: new RecipePreview({ ...shared, deviceRestorer, nightLight }),
  };
}
