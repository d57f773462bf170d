import {
  type AutomationScenario,
  createScenario,
  type ScenarioOptions,
  WAKE_WINDOW,
} from './automation-scenario';
import { createRecipe } from './home-fixtures';
import { formatTime } from './test-phone';

export const DRIFT_OFF = createRecipe('asleep_onset', {
  'lamp.power': 0,
  'thermostat.targetTemp': 18,
});
export const SUNRISE = createRecipe(
  'wake_window',
  { 'lamp.brightness': 10 },
  { transitionSec: 180 },
);

/** By default with both recipes above and an alarm window from 06:30 to 07:00. */
export function createHubScenario(options: ScenarioOptions = {}): Promise<AutomationScenario> {
  return createScenario({
    recipes: [DRIFT_OFF, SUNRISE],
    wakeWindow: WAKE_WINDOW,
    isHubScheduleEnabled: true,
    ...options,
  });
}

export async function startHubScenario(options: ScenarioOptions = {}): Promise<AutomationScenario> {
  const scenario = await createHubScenario(options);
  await scenario.startNight();
  return scenario;
}

/** What the hub holds for one device, in time order, each as `22:20 power 0`. */
export function listScheduledWrites({ phone }: AutomationScenario, deviceId: string): string[] {
  const scenes = [...phone.hub.scenes].sort((first, second) => first.fireAt - second.fireAt);
  return scenes.flatMap(({ fireAt, writes }) => {
    return writes
      .filter((write) => write.deviceId === deviceId)
      .map((write) => `${formatTime(fireAt)} ${write.characteristic} ${write.value}`);
  });
}
