import { DEVICES, RECIPES } from './bedroom';
import { CrashDriver } from './crash-driver';
import { findViolations } from './find-violations';
import { HOUR_MS, MINUTE_MS } from '../../../src/domain/time/duration';
import { generateNight } from '../../generators/generate-night';
import { Random } from '../../generators/random';
import { createTestApp } from '../../testing/test-app';
import { parseTime } from '../../testing/test-phone';
import type { NightResult } from '../run-simulation';

const BEDTIME_AT = parseTime('23:00');
const WAKE_AT = parseTime('07:00');

/** Writes the recipes, starts a night, sleeps and ends it, with crashes at random points. */
export async function simulateNight(seed: number): Promise<NightResult> {
  const random = new Random(seed);
  const night = generateNight({ seed, bedtimeAt: BEDTIME_AT, wakeAt: WAKE_AT });
  const app = await createTestApp({
    startAt: BEDTIME_AT,
    devices: DEVICES,
    alarm: {},
    settings: { isHubScheduleEnabled: random.nextBoolean(0.7) },
  });
  const { clock, health } = app.phone;
  health.addSamples([
    { type: 'heartRate', value: 60, startAt: BEDTIME_AT - HOUR_MS, endAt: BEDTIME_AT },
  ]);
  for (const sample of night.sleepSamples) health.addSamples([sample], sample.endAt);

  const driver = new CrashDriver(app, random);
  for (const recipe of RECIPES) {
    await driver.tapUntil(
      ({ recipeLibrary }) =>
        recipeLibrary.listEnabledRecipes().some(({ name }) => name === recipe.name),
      ({ recipeLibrary }) => recipeLibrary.saveRecipe(recipe),
    );
  }
  await driver.tapUntil(
    ({ nightController }) => nightController.store.getState().night !== null,
    ({ nightController }) => nightController.startNight(),
  );
  await driver.sleepUntil(WAKE_AT + 5 * MINUTE_MS);
  await driver.tapUntil(
    ({ nightController }) => nightController.store.getState().night === null,
    ({ nightController }) => nightController.endNight({ skipAlarm: true }),
  );
  await driver.sleepUntil(WAKE_AT + HOUR_MS);
  await clock.advanceBy(HOUR_MS);

  const violations = await findViolations(app, night.segments, driver.committedLogIds);
  return { violations, outcome: `Nights with ${String(driver.crashCount).padStart(2)} crashes` };
}
