import { expect, test } from './support/fixtures';
import { mapDevices, saveRecipes } from './support/home-setup';
import {
  addHealthHistory,
  addHeartRateSample,
  holdEndNight,
  pressStartNight,
  saveAlarm,
} from './support/night-setup';
import { createRecipe } from '../dev/testing/home-fixtures';
import { parseTime } from '../dev/testing/test-phone';

const RECIPES = [
  createRecipe('wake_window', { 'lamp.brightness': 60 }),
  createRecipe('asleep_onset', { 'lamp.power': 0, 'thermostat.targetTemp': 18 }),
];

async function openPreparedEvening(app) {
  await app.open({ entitlement: 'active' });
  await addHeartRateSample(app);
  await mapDevices(app);
  await saveRecipes(app, RECIPES);
  await saveAlarm(app);
}

test('shows the wake window and the bedtime that meets the goal', async ({ app, page }) => {
  await openPreparedEvening(app);

  await expect(page.getByRole('button', { name: 'Wake between 6:30–7:00' })).toContainText(
    'Asleep by 10:30 gives you a full 8 hours.',
  );
});

test('names the day of an alarm that does not ring tomorrow', async ({ app, page }) => {
  await app.open({ entitlement: 'active' });

  await saveAlarm(app, { weekdays: [2] });

  await expect(page.getByRole('button', { name: 'No alarm until Tuesday' })).toBeVisible();
});

test('lists the recipes in the order of the night', async ({ app, page }) => {
  await openPreparedEvening(app);

  await expect(page.getByRole('listitem')).toHaveText([/Asleep.*Lamp off, 18°/, /6:30.*Lamp 60%/]);
});

test('leads to Devices when none is mapped', async ({ app, page }) => {
  await app.open({ entitlement: 'active' });

  await page.getByRole('button', { name: 'Choose your devices' }).click();

  await expect(page).toHaveURL('/devices');
});

test('shows a fixed alarm and paused recipes after a lapse', async ({ app, page }) => {
  await openPreparedEvening(app);

  await app.evaluate(({ phone }) => phone.billing.expireSubscription());

  await expect(page.getByRole('button', { name: 'Wake at 7:00' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Your recipes are paused' })).toBeVisible();
});

test('opens the summary of last night', async ({ app, page }) => {
  await app.open();
  await addHealthHistory(app, 1);
  await app.evaluate(({ services }) => services.historyImporter.importHistory());

  await page.getByRole('button', { name: /Last night.*asleep/ }).click();

  await expect(page).toHaveURL(/\/night\//);
});

test('shows that last night is waiting for its samples', async ({ app, page }) => {
  await app.open();
  await pressStartNight(app);
  await app.advanceTo(parseTime('06:00'));
  await holdEndNight(app);

  await page.getByRole('button', { name: 'Back' }).click();

  await expect(
    page.getByRole('button', { name: 'Last night Waiting for your watch' }),
  ).toBeVisible();
});

test('starts a night away from home', async ({ app, page }) => {
  await openPreparedEvening(app);

  await page.getByRole('switch', { name: 'Away tonight' }).click();
  await pressStartNight(app);

  await expect(page.getByText('Away tonight. Your home is left alone.')).toBeVisible();
});

test.describe('readiness', () => {
  test('says before the first night to leave the phone open and charging', async ({
    app,
    page,
  }) => {
    await openPreparedEvening(app);

    await page.getByRole('button', { name: 'Leave your iPhone open and charging' }).click();

    await expect(page.getByText('Your 2 recipes follow your sleep.')).toBeVisible();
    await expect(page.getByText('Recipes stop, because')).toBeVisible();
  });

  test('warns when the phone is unplugged', async ({ app, page }) => {
    await openPreparedEvening(app);

    await app.evaluate(({ phone }) => phone.system.setBattery({ percent: 41, isCharging: false }));

    await expect(page.getByRole('button', { name: 'Plug in your iPhone' })).toBeVisible();
  });

  test('leads from an offline device to Devices', async ({ app, page }) => {
    await openPreparedEvening(app);
    await app.evaluate(({ phone }) => phone.home.setReachable('lamp', false));
    await page.getByRole('button', { name: 'Bedside lamp is offline' }).click();

    await page.getByRole('button', { name: 'Open Devices' }).click();

    await expect(page.getByRole('tab', { selected: true })).toHaveText('Devices');
    await expect(page.getByText('Before you sleep')).toHaveCount(0);
  });

  test('describes the hub schedule after the opt-in', async ({ app, page }) => {
    await openPreparedEvening(app);
    await app.openPath('/readiness');

    await page.getByRole('switch', { name: 'Home hub backup' }).click();
    await page.getByRole('button', { name: 'Allow' }).click();

    await expect(page.getByText('Your home hub runs your recipes once')).toBeVisible();
  });
});

test('says that a lone wake window recipe needs an alarm', async ({ app, page }) => {
  await app.open({ entitlement: 'active' });
  await mapDevices(app);

  await saveRecipes(app, [createRecipe('wake_window', { 'lamp.brightness': 60 })]);

  await expect(page.getByText('Needs alarm')).toBeVisible();
});

test('says when a subscription that was bought during the night begins', async ({ app, page }) => {
  await app.open();
  await pressStartNight(app);
  await app.pressButton('Show controls');
  await app.pressButton('Back to the app');

  await app.setEntitlement('trial');

  await expect(page.getByText('Plus begins with your next night')).toBeVisible();
});
