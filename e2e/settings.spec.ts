import { expect, test } from './support/fixtures';
import { listSavedRecipes, mapDevices, saveRecipes } from './support/home-setup';
import { addHealthHistory, listOpenedUrls } from './support/night-setup';
import { createRecipe } from '../dev/testing/home-fixtures';

function expectSettings(app, expectedSettings) {
  return expect
    .poll(() => app.evaluate(({ services }) => services.settings.getSettings()))
    .toMatchObject(expectedSettings);
}

test.beforeEach(({ app }) => app.open({ path: '/settings' }));

test('changes the goal in steps of 15 min', async ({ app, page }) => {
  await page.getByRole('button', { name: 'Decrease goal' }).click();

  await expect(page.getByText('7h 45m')).toBeVisible();
  await expectSettings(app, { goalMin: 465 });
});

test('stops the goal at 11 h', async ({ app, page }) => {
  await app.evaluate(({ services }) => services.settings.updateSettings({ goalMin: 645 }));

  await page.getByRole('button', { name: 'Increase goal' }).click();

  await expect(page.getByRole('button', { name: 'Increase goal' })).toBeDisabled();
});

test('changes the temperature unit', async ({ app, page }) => {
  await page.getByRole('radio', { name: 'Fahrenheit' }).click();

  await expectSettings(app, { tempUnit: 'F' });
});

test('opens the paywall from the plan card of a free user', async ({ page }) => {
  await page.getByRole('button', { name: 'Sleep Home Plus' }).click();

  await expect(page).toHaveURL('/paywall');
});

test('opens the App Store from the plan card of a subscriber', async ({ app, page }) => {
  await app.evaluate(({ phone }) => phone.billing.setEntitlement('active'));

  await page.getByRole('button', { name: 'Sleep Home Plus Annual' }).click();

  expect(await listOpenedUrls(app)).toEqual(['https://apps.apple.com/account/subscriptions']);
});

test('gives the path to Health access before it opens Settings', async ({ app, page }) => {
  await page.getByRole('button', { name: 'Health access No data found' }).click();
  await expect(page.getByRole('alertdialog')).toContainText('Privacy & Security › Health');

  await page.getByRole('button', { name: 'Open Settings' }).click();

  await expect.poll(() => listOpenedUrls(app)).toEqual(['app-settings:']);
});

test('chooses the night light', async ({ app, page }) => {
  await mapDevices(app, ['ceiling-light', 'lamp']);

  await page.getByRole('button', { name: 'Night light' }).click();
  await page.getByRole('radio', { name: 'Bedside lamp' }).click();

  await expectSettings(app, { nightLightDeviceId: 'lamp' });
});

test('asks for permission when a notification is switched on', async ({ app, page }) => {
  await page.getByRole('switch', { name: 'Bedtime reminder' }).click();

  await expectSettings(app, { isBedtimeReminderEnabled: true });
  expect(await app.evaluate(({ phone }) => phone.notifier.permission)).toBe('granted');
});

test('leaves a notification off and says why when permission is denied', async ({ app, page }) => {
  await app.evaluate(({ phone }) => phone.notifier.setPermission('denied'));

  await page.getByRole('switch', { name: 'Your night is ready' }).click();

  await expect(page.getByRole('heading', { name: 'Notifications are off' })).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Your night is ready' })).not.toBeChecked();
});

test('counts the imported nights that the model has learned from', async ({ app, page }) => {
  await addHealthHistory(app, 8);

  await page.getByRole('button', { name: 'Import past nights' }).click();

  await expect(page.getByText('Learned from 8 of your nights')).toBeVisible();
});

for (const format of ['CSV', 'JSON']) {
  test(`shares an export as ${format}`, async ({ app, page }) => {
    await page.getByRole('button', { name: 'Export data' }).click();
    await page.getByRole('dialog').getByRole('button', { name: format }).click();

    await expect
      .poll(() => app.evaluate(({ phone }) => phone.fileSharer.lastSharedFile?.name))
      .toBe(`sleep-home-2027-01-10.${format.toLowerCase()}`);
  });
}

test.describe('Delete data', () => {
  test.beforeEach(async ({ app, page }) => {
    await mapDevices(app);
    await saveRecipes(app, [createRecipe('deep', { 'lamp.brightness': 5 })]);
    await page.getByRole('button', { name: 'Delete data' }).click();
  });

  test('returns to the first launch after confirmation', async ({ app, page }) => {
    await page.getByRole('button', { name: 'Delete', exact: true }).click();

    await expect(page.getByRole('button', { name: 'Get started' })).toBeVisible();
    expect(await listSavedRecipes(app)).toEqual([]);
  });

  test('keeps the data when cancelled', async ({ app, page }) => {
    await page.getByRole('button', { name: 'Cancel' }).click();
    await app.advanceBy(0);

    expect(await listSavedRecipes(app)).toHaveLength(1);
  });

  test('says when the data cannot be deleted', async ({ app, page }) => {
    app.allowConsoleError(/disk is full/);
    await app.evaluate(({ phone }) => (phone.storage.isDiskFull = true));

    await page.getByRole('button', { name: 'Delete', exact: true }).click();

    await expect(page.getByRole('alertdialog')).toContainText('Your data wasn’t deleted');
  });
});
