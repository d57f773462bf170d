import { expect, test } from './support/fixtures';
import { mapDevices, saveRecipes } from './support/home-setup';
import {
  addHeartRateSample,
  holdEndNight,
  listOpenedUrls,
  observeStage,
  pressStartNight,
  saveAlarm,
} from './support/night-setup';
import { createRecipe } from '../dev/testing/home-fixtures';
import { parseTime } from '../dev/testing/test-phone';

async function openBedside(app) {
  await addHeartRateSample(app);
  await pressStartNight(app);
}

async function pressControl(page, name) {
  await page.getByText('Stage unknown').click();
  await page.getByRole('button', { name, exact: true }).click();
}

function listWrittenValues(app) {
  return app.evaluate(({ phone }) => phone.home.writes.map(({ value }) => value));
}

function getDeviceState(app, deviceId) {
  return app.evaluate(({ phone }, id) => phone.home.getDevice(id).state, deviceId);
}

function getNextAlarmAt(app) {
  return app.evaluate(
    ({ services }) => services.alarmController.store.getState().nextWindow.targetAt,
  );
}

function expectBedsideDisplay(app, isEnabled) {
  return expect
    .poll(() => app.evaluate(({ phone }) => phone.system.isBedsideDisplayEnabled))
    .toBe(isEnabled);
}

test.beforeEach(async ({ app }) => {
  await app.open({ entitlement: 'active' });
  await mapDevices(app);
  await saveRecipes(app, [createRecipe('deep', { 'lamp.brightness': 5 }, { transitionSec: 120 })]);
});

test('a deep sample dims the lamp to 5% within 130 s @acceptance', async ({ app, page }) => {
  await openBedside(app);

  await observeStage(app, 'deep', '23:30');
  await app.advanceBy(130_000);

  expect(await listWrittenValues(app)).toEqual(
    Array.from({ length: 25 }, (_, index) => 29 - index),
  );
  await expect(page.getByText('Bedside lamp dimmed to 5% at 11:30')).toBeVisible();
  await holdEndNight(app);
  await expect(page.getByRole('listitem').filter({ hasText: 'Bedside lamp' })).toHaveText([
    /dimmed to 5%/,
  ]);
});

test('an unplugged lamp is logged as unreachable after one retry @acceptance', async ({
  app,
  page,
}) => {
  await openBedside(app);
  await app.evaluate(({ phone }) => phone.home.setReachable('lamp', false));

  await observeStage(app, 'deep', '23:30');
  await app.advanceBy(29_000);
  await expect(page.getByText('Deep sleep · from Health')).toBeVisible();
  await expect(page.getByText('unreachable')).toBeHidden();
  await app.advanceBy(1000);

  await expect(page.getByText('Bedside lamp was unreachable at 11:30')).toBeVisible();
  await holdEndNight(app);
  await expect(page.getByRole('listitem').filter({ hasText: 'Bedside lamp' })).toHaveText([
    /was unreachable.*tried twice/,
  ]);
});

test('denied health access shows a card and fires no recipe @acceptance', async ({ app, page }) => {
  await app.evaluate(({ phone }) => phone.health.setAccessDenied(true));

  await openBedside(app);
  await observeStage(app, 'deep', '23:30');
  await app.advanceBy(130_000);

  const card = page.getByRole('alert').filter({ hasText: 'No sleep data found' });
  await card.getByRole('button', { name: 'Open Settings' }).click();
  expect(await listOpenedUrls(app)).toEqual(['app-settings:']);
  expect(await listWrittenValues(app)).toEqual([]);
});

test.describe('during a night', () => {
  test.beforeEach(({ app }) => openBedside(app));

  test('shows the stage with its source and age', async ({ app, page }) => {
    await observeStage(app, 'deep', '23:30');

    await app.advanceTo(parseTime('23:42'));

    await expect(page.getByText('Deep sleep · from Health 12 min ago')).toBeVisible();
  });

  test('shows an unknown stage 45 min after the last observation', async ({ app, page }) => {
    await observeStage(app, 'deep', '23:30');
    await page.getByText('Deep sleep · from Health').waitFor();

    await app.advanceTo(parseTime('00:15'));

    await expect(page.getByText('Stage unknown')).toBeVisible();
  });

  test('hides the clock', async ({ page }) => {
    await pressControl(page, 'Hide clock');

    await expect(page.getByRole('heading')).toHaveText('Sleep well');
  });

  test('hides the controls after 30 s', async ({ app, page }) => {
    await page.getByRole('button', { name: 'Show controls' }).click();
    await page.getByRole('button', { name: 'Sound' }).waitFor();

    await app.advanceBy(30_000);

    await expect(page.getByRole('button', { name: 'Sound' })).toBeHidden();
  });

  test('releases the display while the tabs are shown', async ({ app, page }) => {
    await pressControl(page, 'Back to the app');
    await expectBedsideDisplay(app, false);

    await page.getByRole('button', { name: 'Back to bedside' }).click();
    await expectBedsideDisplay(app, true);
  });

  test('releases the display while the app is in the background', async ({ app }) => {
    await app.evaluate(({ phone }) => phone.lockPhone());
    await expectBedsideDisplay(app, false);

    await app.evaluate(({ phone }) => phone.unlockPhone());
    await expectBedsideDisplay(app, true);
  });

  test('keeps the display awake and dim under the sound sheet', async ({ app, page }) => {
    await pressControl(page, 'Sound');

    await expect(page.getByRole('heading', { name: 'Sound' })).toBeVisible();
    await expectBedsideDisplay(app, true);
  });

  test('turns the night light on at 5%', async ({ app, page }) => {
    await page.getByRole('switch', { name: 'Night light' }).click();

    await expect(page.getByRole('switch', { name: 'Night light' })).toBeChecked();
    await expect.poll(() => getDeviceState(app, 'lamp')).toEqual({ power: 1, brightness: 5 });
  });

  test('asks for the night light’s lamp when there are several', async ({ app, page }) => {
    await mapDevices(app, ['ceiling-light']);

    await page.getByRole('switch', { name: 'Night light' }).click();
    await page.getByRole('button', { name: 'Bedside lamp' }).click();

    await expect.poll(() => getDeviceState(app, 'lamp')).toEqual({ power: 1, brightness: 5 });
  });

  test('says when the night light does not respond', async ({ app, page }) => {
    await app.evaluate(({ phone }) => phone.home.setReachable('lamp', false));

    await page.getByRole('switch', { name: 'Night light' }).click();

    await expect(page.getByText('Bedside lamp didn’t respond')).toBeVisible();
  });

  test('ends the night under a thumb that moves during the hold', async ({ page }) => {
    const { x, y } = await page.getByRole('button', { name: 'End night' }).boundingBox();
    await page.mouse.move(x + 100, y + 30);

    await page.mouse.down();
    await page.mouse.move(x + 130, y + 30);

    await expect(page).toHaveURL(/\/night\//);
  });

  test('ignores a short press of End night', async ({ app, page }) => {
    await page.getByRole('button', { name: 'End night' }).click({ delay: 300 });
    await app.advanceBy(60_000);

    await expect(page.getByText('1m since you started')).toBeVisible();
  });

  for (const [choice, expectedAlarmAt] of [
    ['End and skip alarm', parseTime('07:00', 1)],
    ['End and keep alarm', parseTime('07:00')],
  ]) {
    test(`applies "${choice}" to a pending alarm`, async ({ app, page }) => {
      await saveAlarm(app);

      await holdEndNight(app);
      await page.getByRole('button', { name: choice }).click();

      await expect(page).toHaveURL(/\/night\//);
      expect(await getNextAlarmAt(app)).toBe(expectedAlarmAt);
    });
  }

  test('says when the end of the night cannot be stored', async ({ app, page }) => {
    await app.evaluate(({ phone }) => (phone.storage.isDiskFull = true));

    await holdEndNight(app);

    await expect(page.getByText('Couldn’t save. Check your storage')).toBeVisible();
  });
});
