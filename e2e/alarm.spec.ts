import { expect, test } from './support/fixtures';
import { saveAlarm, startNight } from './support/night-setup';
import { addHealthSamples } from './support/sleep-history';
import { createSleepSample } from '../dev/testing/sleep-fixtures';
import { parseTime } from '../dev/testing/test-phone';

async function openWithAlarm(app, overrides = {}) {
  await app.open({ entitlement: 'active' });
  await saveAlarm(app, overrides);
}

function listSystemFirings(app) {
  return app.evaluate(({ phone }) => phone.alarms.firings.map(({ at }) => at));
}

test('rings at an awake sample at 06:41 for 07:00 with a 30 min window @acceptance', async ({
  app,
  page,
}) => {
  await app.open({ path: '/alarm', entitlement: 'active' });
  await page.getByRole('radio', { name: '30 minutes' }).click();
  await page.getByRole('button', { name: 'Save alarm' }).click();
  await expect(page.getByText('Alarm set for tomorrow at 7:00 AM')).toBeVisible();
  await startNight(app);
  await app.advanceTo(parseTime('06:41'));

  await addHealthSamples(app, [createSleepSample('awake', '06:40', '06:41')]);

  await expect(page.getByRole('heading', { name: /You were already waking up/ })).toBeVisible();
  await expect(page.getByLabel('6:41 AM').last()).toBeVisible();
  expect(await app.evaluate(({ phone }) => phone.audio.isAlarmTonePlaying)).toBe(true);
});

test('schedules the edited time, weekdays and haptic backup', async ({ app, page }) => {
  await app.open({ path: '/alarm', entitlement: 'active' });
  await page.getByRole('spinbutton', { name: 'Hour' }).press('ArrowUp');
  await page.getByRole('checkbox', { name: 'Monday' }).click();
  await page.getByRole('switch', { name: 'Haptic only' }).click();

  await page.getByRole('button', { name: 'Save alarm' }).click();
  await expect(page.getByRole('heading', { name: 'Smart alarm' })).toBeHidden();
  await app.advanceTo(parseTime('09:00', 1));

  expect(await listSystemFirings(app)).toEqual([parseTime('08:02', 1)]);
});

test('snoozes for 9 min and then stops', async ({ app, page }) => {
  await openWithAlarm(app);
  await app.advanceTo(parseTime('07:00'));

  await page.getByRole('button', { name: 'Snooze 9 min' }).click();
  await expect(page.getByText('Rings again at 7:09.')).toBeVisible();
  await app.advanceTo(parseTime('07:09'));
  await expect(page.getByText('Your snooze is over.')).toBeVisible();
  await page.getByRole('button', { name: 'Stop', exact: true }).click();

  await expect(page.getByRole('button', { name: 'Snooze 9 min' })).toBeHidden();
  expect(await app.evaluate(({ phone }) => phone.alarms.isRinging())).toBe(false);
});

test('says that the watch has confirmed once its app is opened', async ({ app, page }) => {
  await openWithAlarm(app, { hapticOnly: true });
  await app.openPath('/alarm');
  await expect(page.getByText('Open the watch app to set it')).toBeVisible();

  await app.evaluate(({ phone }) => phone.watch.app.openApp());

  await expect(page.getByText('Set on your watch · 82% battery')).toBeVisible();
});

test('blocks Save without a weekday', async ({ app, page }) => {
  await openWithAlarm(app, { weekdays: [1] });
  await app.openPath('/alarm');

  await page.getByRole('checkbox', { name: 'Monday' }).click();

  await expect(page.getByText('Choose at least one day.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Save alarm' })).toBeDisabled();
});

test('asks before discarding an edit', async ({ app, page }) => {
  await openWithAlarm(app);
  await app.openPath('/alarm');
  await page.getByRole('radio', { name: '10 minutes' }).click();

  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Discard' }).click();
  await expect(page.getByRole('heading', { name: 'Smart alarm' })).toBeHidden();
  await app.openPath('/alarm');

  await expect(page.getByRole('radio', { name: '30 minutes' })).toBeChecked();
});

test('explains the notification, and does not say "set", when alarms are denied', async ({
  app,
  page,
}) => {
  await app.open({ path: '/alarm', entitlement: 'active' });
  await app.evaluate(({ phone }) => phone.alarms.setPermission('denied'));

  await page.getByRole('button', { name: 'Save alarm' }).click();

  await expect(
    page.getByText(/A notification wakes you instead, and a muted iPhone/),
  ).toBeVisible();
  await expect(page.getByText(/set for tomorrow/i)).toBeHidden();
});

test('switches an enabled alarm off after a lapse, without the paywall', async ({ app, page }) => {
  await openWithAlarm(app);
  await app.evaluate(({ phone }) => phone.billing.setEntitlement('expired'));
  await app.openPath('/alarm');
  await expect(page.getByText(/This alarm still rings on time/)).toBeVisible();

  await page.getByRole('switch', { name: 'Alarm', exact: true }).click();

  await expect(page.getByText('Alarm switched off')).toBeVisible();
  expect(await app.evaluate(({ phone }) => phone.alarms.listAlarms())).toEqual([]);
});
