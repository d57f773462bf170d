import { type AutomationScenario, createScenario, WAKE_WINDOW } from './automation-scenario';
import { createRecipe } from './home-fixtures';
import { TEST_TIME_ZONE } from './test-phone';
import { MINUTE_MS } from '../../src/domain/time/duration';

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
export function createHubScenario(
  options: Parameters<typeof createScenario>[0] = {},
): Promise<AutomationScenario> {
  return createScenario({
    recipes: [DRIFT_OFF, SUNRISE],
    wakeWindow: WAKE_WINDOW,
    isHubScheduleEnabled: true,
    ...options,
  });
}

export async function startHubScenario(
  options: Parameters<typeof createScenario>[0] = {},
): Promise<AutomationScenario> {
  const scenario = await createHubScenario(options);
  await scenario.startNight();
  return scenario;
}

/** What the hub holds for one device, in time order, each as `22:20 power 0`. */
export function listScheduledWrites({ phone }: AutomationScenario, deviceId: string): string[] {
  const scenes = [...phone.hub.scenes].sort((first, second) => first.fireAt - second.fireAt);
  return scenes.flatMap(({ fireAt, writes }) => {
    const localDate = new Date(fireAt + TEST_TIME_ZONE.getUtcOffsetMin(fireAt) * MINUTE_MS);
    return writes
      .filter((write) => write.deviceId === deviceId)
      .map(
        (write) =>
          `${localDate.toISOString().slice(11, 16)} ${write.characteristic} ${write.value}`,
      );
  });
}
