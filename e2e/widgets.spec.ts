import { expect, test } from './support/fixtures';
import { startNight } from './support/night-setup';
import { addHealthSamples } from './support/sleep-history';
import { createSleepSample } from '../dev/testing/sleep-fixtures';
import { parseTime } from '../dev/testing/test-phone';

test('opens the bedside screen for the Start Night intent', async ({ app, page }) => {
  await app.open({ path: '/settings' });

  await app.evaluate(({ phone }) => phone.shortcuts.runStartNight());

  await expect(page).toHaveURL('/bedside');
});

test('opens the bedside screen when the intent launches the app', async ({ app, page }) => {
  await app.open();
  await app.evaluate(({ phone }) => {
    phone.terminateApp();
    phone.shortcuts.runStartNight();
  });

  await app.relaunchApp();

  await expect(page).toHaveURL('/bedside');
});

test('returns to the bedside screen for the intent during a night', async ({ app, page }) => {
  await app.open();
  await startNight(app);
  await expect(page).toHaveURL('/bedside');
  await app.openPath('/sound');
  await expect(page).toHaveURL('/sound');

  await app.evaluate(({ phone }) => phone.shortcuts.runStartNight());

  await expect(page).toHaveURL('/bedside');
});

for (const path of ['/bedside', '/start-night']) {
  test(`starts no night for a link to ${path}`, async ({ app }) => {
    await app.open({ path, entitlement: 'active' });
    await app.advanceBy(1000);

    const night = await app.evaluate(({ services }) => services.nightRecorder.findActiveNight());

    expect(night).toBeNull();
  });
}

test('opens Tonight from the bedtime reminder', async ({ app, page }) => {
  await app.open({ path: '/settings' });
  await app.evaluate(async ({ services }) => {
    await services.notifier.requestPermission();
    await services.settings.updateSettings({ isBedtimeReminderEnabled: true });
  });
  await app.advanceTo(parseTime('22:30'));

  await app.evaluate(({ phone }) => phone.notifier.tapLatestDelivery());

  await expect(page.getByRole('button', { name: 'Start night' })).toBeVisible();
});

test('opens the new night from "Your night is ready"', async ({ app, page }) => {
  await app.open();
  await app.evaluate(async ({ services }) => {
    await services.notifier.requestPermission();
    await services.settings.updateSettings({ isNightReadyNotificationEnabled: true });
  });
  await app.advanceTo(parseTime('07:00'));
  await app.evaluate(({ phone }) => phone.lockPhone());
  const sample = createSleepSample('core', '23:00', '06:24');
  await addHealthSamples(app, [sample]);

  await app.evaluate(async ({ phone }) => {
    phone.notifier.tapLatestDelivery();
    await phone.unlockPhone();
  });

  await expect(page).toHaveURL(/\/night\//);
  await expect(page.getByRole('heading', { name: 'Monday, Jan 11' })).toBeVisible();
});

test('opens History for the last night when there is none', async ({ app, page }) => {
  await app.open({ path: '/last-night' });

  await expect(page).toHaveURL('/history');
});

test('opens the bedside screen for the last night while it is active', async ({ app, page }) => {
  await app.open();
  await startNight(app);
  await expect(page).toHaveURL('/bedside');
  await app.openPath('/sound');
  await expect(page).toHaveURL('/sound');

  await app.openPath('/last-night');

  await expect(page).toHaveURL('/bedside');
});
