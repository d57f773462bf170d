import { expect, test } from './support/fixtures';
import { saveAlarm, startNight } from './support/night-setup';
import { parseTime } from '../dev/testing/test-phone';

async function sleepUntilAlarm(app) {
  await saveAlarm(app);
  await startNight(app);
  await app.advanceTo(parseTime('07:00'));
}

test('opens onboarding on the first launch', async ({ app, page }) => {
  await app.open({ isOnboarded: false });

  await expect(page.getByRole('button', { name: 'Get started' })).toBeVisible();
});

test('switches tabs', async ({ app, page }) => {
  await app.open();

  await page.getByRole('tab', { name: 'History' }).click();

  await expect(page).toHaveURL('/history');
  await expect(page.getByRole('tab', { selected: true })).toHaveText('History');
});

test('goes back to the tabs from a deep link', async ({ app, page }) => {
  await app.open();
  await page.goto('/settings');

  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page).toHaveURL('/');
});

test('leads from an unknown link to Tonight', async ({ app, page }) => {
  await app.open({ path: '/unknown' });

  await page.getByRole('button', { name: 'Go to Tonight' }).click();

  await expect(page).toHaveURL('/');
});

test('shows Tonight for a link to the bedside screen without a night', async ({ app, page }) => {
  await app.open();

  await page.goto('/bedside');

  await expect(page.getByRole('tab', { selected: true })).toHaveText('Tonight');
});

test('opens the bedside screen when a night starts under an open sheet', async ({ app, page }) => {
  await app.open({ path: '/sound' });

  await startNight(app);

  await expect(page).toHaveURL('/bedside');
});

test('returns to the bedside screen after a restart during a night', async ({ app, page }) => {
  await app.open();
  await startNight(app);

  await page.goto('/');

  await expect(page).toHaveURL('/bedside');
});

test('opens the summary above the tabs when the sleeper ends the night', async ({ app, page }) => {
  await app.open();
  await startNight(app);
  await app.advanceTo(parseTime('06:00'));

  await app.evaluate(({ services }) => services.nightController.endNight({ skipAlarm: false }));

  await expect(page).toHaveURL(/\/night\//);
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page).toHaveURL('/');
});

test('returns to the tabs when the night ends by itself', async ({ app, page }) => {
  await app.open();
  await startNight(app);
  await page.waitForURL('/bedside');

  await app.advanceTo(parseTime('14:00'));

  await expect(page).toHaveURL('/');
});

test('opens the ringing screen when the alarm rings', async ({ app, page }) => {
  await app.open({ entitlement: 'active' });

  await sleepUntilAlarm(app);

  await expect(page).toHaveURL('/ringing');
});

test('opens the summary when the alarm is stopped', async ({ app, page }) => {
  await app.open({ entitlement: 'active' });
  await sleepUntilAlarm(app);

  await app.evaluate(({ services }) => services.alarmController.stopAlarm());

  await expect(page).toHaveURL(/\/night\//);
});

test('opens the summary when Stop on the system alarm launches the app', async ({ app, page }) => {
  await app.open({ entitlement: 'active' });
  await sleepUntilAlarm(app);
  await app.evaluate(({ phone }) => {
    phone.terminateApp();
    phone.alarms.stopRinging();
  });

  await app.relaunchApp();

  await expect(page).toHaveURL(/\/night\//);
});

test('opens the path of a tapped notification', async ({ app, page }) => {
  await app.open();

  await app.evaluate(({ phone }) => phone.notifier.events.emit('tap', '/history'));

  await expect(page).toHaveURL('/history');
});

test('shows a toast when a write fails on a full disk', async ({ app, page }) => {
  await app.open();

  await app.evaluate(({ phone, services }) => {
    phone.storage.isDiskFull = true;
    return services.settings.updateSettings({ goalMin: 450 }).catch(() => undefined);
  });

  await expect(page.getByText('Your iPhone’s storage is full.')).toBeVisible();
});

test('returns to onboarding after all data is deleted', async ({ app, page }) => {
  await app.open({ path: '/settings' });

  await app.evaluate(({ store }) => store.getState().runtime.deleteAllData());

  await expect(page.getByRole('button', { name: 'Get started' })).toBeVisible();
});
