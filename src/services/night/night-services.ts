import type { AwaySwitch } from './away-switch';
import type { StageTracker } from './stage-tracker';
import type { AlarmController } from '../alarm/alarm-controller';
import type { DeviceRegistry } from '../devices/device-registry';
import type { NightLight } from '../devices/night-light';
import type { HealthAccessMonitor } from '../health/health-access-monitor';
import type { HealthSync } from '../health/health-sync';
import type { NightRecorder } from '../history/night-recorder';
import type { NightAutomation } from '../recipes/night-automation';
import type { RecipeLibrary } from '../recipes/recipe-library';
import type { ServiceContext } from '../service-context';
import type { SoundPlayer } from '../sounds/sound-player';
import type { StageEstimator } from '../staging/stage-estimator';
import type { SubscriptionManager } from '../subscription/subscription-manager';
import type { WatchLink } from '../watch/watch-link';

/** The services that take part in a night. */
export interface NightServices extends ServiceContext {
  alarmController: AlarmController;
  awaySwitch: AwaySwitch;
  deviceRegistry: DeviceRegistry;
  healthAccess: HealthAccessMonitor;
  healthSync: HealthSync;
  nightAutomation: NightAutomation;
  nightLight: NightLight;
  nightRecorder: NightRecorder;
  recipeLibrary: RecipeLibrary;
  soundPlayer: SoundPlayer;
  stageEstimator: StageEstimator;
  stageTracker: StageTracker;
  subscription: SubscriptionManager;
  watchLink: WatchLink;
}
