import type { AppDriver } from './app-driver';
import { mapDevices, saveRecipes } from './home-setup';
import { addHeartRateSample, saveAlarm } from './night-setup';
import { createRecipe } from '../../dev/testing/home-fixtures';

/** Gives a calm last night, in a week with two short ones. */
const HISTORY_SEED = 32;
const RENEWAL_AT = Date.parse('2027-10-12T12:00:00Z');

const BEDROOM_RECIPES = [
  createRecipe(
    'asleep_onset',
    { 'lamp.power': 0, 'thermostat.targetTemp': 18 },
    { id: 'drift-off', name: 'Drift off', transitionSec: 600 },
  ),
  createRecipe('deep', { 'fan.fanSpeed': 40 }, { id: 'deep-breeze', name: 'Deep breeze' }),
  createRecipe('rem', { 'fan.fanSpeed': 15 }, { id: 'quiet-dreams', name: 'Quiet dreams' }),
  createRecipe(
    'wake_window',
    { 'lamp.brightness': 60, 'thermostat.targetTemp': 21 },
    { id: 'sunrise', name: 'Sunrise', transitionSec: 480 },
  ),
];

/** Opens the app of a subscriber with three devices, four recipes, an alarm, a watch and nights. */
export async function openAsEstablishedUser(
  app: AppDriver,
  { path = '/', nightCount = 1 } = {},
): Promise<void> {
  await app.open({ entitlement: 'active' });
  await addHeartRateSample(app);
  await mapDevices(app);
  await saveRecipes(app, BEDROOM_RECIPES);
  await saveAlarm(app, { weekdays: [1, 2, 3, 4, 5], hapticOnly: true });
  await loadHistory(app, nightCount);
  await app.evaluate(({ phone }, renewalAt) => {
    phone.billing.setEntitlement('active', renewalAt);
    phone.watch.app.openApp();
  }, RENEWAL_AT);
  await app.advanceBy(0);
  await app.openPath(path);
}

export async function loadHistory(app: AppDriver, nightCount: number): Promise<void> {
  await app.evaluate(
    async (session, options) => {
      await session.loadHistory(options);
      // Tonight shows a first-evening hint until a night has been started.
      await session.services.database.write(async (transaction) => {
        await transaction.run('update "nights" set "is_started" = 1');
      });
    },
    { nightCount, seed: HISTORY_SEED },
  );
}
