import type { Page, Route } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { parseTime } from '../dev/testing/test-phone';

const NIGHT_TIMEOUT_MS = 240_000;

test.use({ viewport: { width: 1440, height: 900 } });

const getPanel = (page: Page) => page.getByRole('region', { name: 'Simulator' });
const getPhone = (page: Page) => page.getByTestId('phone-display');

async function pressControl(page: Page, section: string, name: string, role = 'button') {
  const panel = getPanel(page);
  await panel.getByRole('radio', { name: section, exact: true }).click();
  await panel.getByRole(role, { name, exact: true }).click();
}

async function playFirstNight(page: Page) {
  await page.getByRole('button', { name: 'Set up and play a night' }).click();
  await expect(page.getByTestId('stage-readout')).not.toHaveText('No night');
}

async function chooseFile(page: Page, text: string) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressControl(page, 'Night', 'Choose a file');
  await (
    await fileChooser
  ).setFiles({ name: 'night.json', mimeType: 'application/json', buffer: Buffer.from(text) });
}

async function waitForRestart(page: Page) {
  await page.waitForFunction(() => globalThis.devSession?.isReady(), null, { timeout: 100_000 });
}

test('a new visitor sees a recipe dim the lamp within a minute', async ({ app, page }) => {
  const openedAt = Date.now();
  await app.open({ hasSimulator: true, isOnboarded: false, clockSpeed: 1 });
  const lamp = page.getByTestId('lamp-readout');
  await expect(lamp).toHaveText('80%');

  await playFirstNight(page);

  await expect(lamp).toHaveText(/^[1-7]\d%$/);
  await expect(lamp).toHaveText('Off');
  await expect(page.getByTestId('lamp-glow')).toHaveAttribute('opacity', '0');
  expect(Date.now() - openedAt).toBeLessThan(60_000);
});

test('a press before the app has launched plays the night once it has', async ({ page }) => {
  const sqliteRequest = new Promise<Route>((resolve) =>
    page.context().route(/sqlite.*\.wasm/, resolve),
  );
  await page.goto('/');

  await page.getByRole('button', { name: 'Set up and play a night' }).click();
  await (await sqliteRequest).continue();

  await expect(getPhone(page).getByRole('button', { name: 'End night' })).toBeVisible();
});

test('a night without Start appears on Tonight', async ({ app, page }) => {
  await app.open({ hasSimulator: true });

  await pressControl(page, 'Night', 'Sleep without Start');

  await expect(getPhone(page).getByRole('button', { name: /Last night.*asleep/ })).toBeVisible();
});

test('the driver shows no simulator by default', async ({ app, page }) => {
  await app.open();

  await expect(page.getByText('Simulator')).toHaveCount(0);
});

test('opens as a sheet from the status bar of a narrow window', async ({ app, page }) => {
  await page.setViewportSize({ width: 393, height: 852 });
  await app.open({ hasSimulator: true });
  const button = page.getByRole('button', { name: 'Open simulator' });
  const { y, height } = await button.boundingBox();

  await button.click();
  await expect(getPanel(page)).toBeVisible();
  await page.getByRole('button', { name: 'Close simulator' }).click();

  await expect(getPanel(page)).toBeHidden();
  expect(y + height).toBeLessThanOrEqual(59);
});

test.describe('with the panel', () => {
  test.beforeEach(({ app }) => app.open({ hasSimulator: true, isOnboarded: false }));

  const queryRows = (app, sql: string) =>
    app.evaluate(({ phone }, text) => phone.storage.connection.execute(text, []), sql);

  test('starts with nights in Health and none in History', async ({ app }) => {
    const initialRows = await queryRows(app, 'select id from nights');

    await app.evaluate(({ services }) => services.historyImporter.importHistory());

    expect(initialRows).toEqual([]);
    expect(await queryRows(app, 'select id from nights')).toHaveLength(21);
  });

  test('plays a night up to the alarm, and delivers its stages after Stop', async ({
    app,
    page,
  }) => {
    test.slow();
    await playFirstNight(page);
    await expect(page.getByText('The alarm is ringing')).toBeVisible({ timeout: NIGHT_TIMEOUT_MS });
    const ringAt = await app.evaluate(({ phone }) => phone.clock.now());

    await getPhone(page).getByRole('button', { name: 'Stop' }).last().click();

    expect(ringAt).toBeGreaterThan(parseTime('06:30'));
    expect(ringAt).toBeLessThan(parseTime('07:01'));
    await expect.poll(() => queryRows(app, 'select state from nights')).toEqual([['complete']]);
  });

  test('pauses and resumes a night', async ({ app, page }) => {
    const getSpeed = () => app.evaluate(({ store }) => store.getState().clockSpeed);
    await playFirstNight(page);

    await page.getByRole('button', { name: 'Pause' }).click();
    await expect.poll(getSpeed).toBe(1);
    await page.getByRole('button', { name: 'Resume' }).click();

    await expect.poll(getSpeed).toBeGreaterThan(1);
  });

  test('shows each injected stage on a held clock', async ({ page }) => {
    await pressControl(page, 'Night', 'Deep');
    await expect(page.getByTestId('stage-readout')).toHaveText('Deep sleep');

    await pressControl(page, 'Night', 'REM');

    await expect(page.getByTestId('stage-readout')).toHaveText('REM sleep');
  });

  test('replays a file at its times of day tonight', async ({ app, page }) => {
    await chooseFile(page, '\uFEFF[{ "stage": "deep", "start": "02:10", "end": "02:41" }]');

    await expect(page.getByTestId('stage-readout')).toHaveText('Deep sleep');
    await expect(page.getByTestId('lamp-readout')).toHaveText('Off');
    const { observation } = await app.evaluate(({ services }) =>
      services.stageTracker.store.getState(),
    );
    expect(observation.observedAt).toBe(parseTime('02:41'));
  });

  test('names the invalid field of a file, and starts no night', async ({ page }) => {
    await chooseFile(page, '[{ "stage": "light", "start": "02:10", "end": "02:41" }]');

    await expect(getPanel(page).getByRole('alert')).toContainText(
      'night.json: [0].stage: must be one of',
    );
    await expect(page.getByTestId('stage-readout')).toHaveText('No night');
  });

  test('refuses a file over the size limit', async ({ page }) => {
    await chooseFile(page, ' '.repeat(1_000_001));

    await expect(getPanel(page).getByRole('alert')).toContainText('limit of 1 MB');
  });

  test('logs an unplugged lamp as unreachable', async ({ app, page }) => {
    await pressControl(page, 'Night', 'Awake');
    await expect(page.getByTestId('stage-readout')).toHaveText('Awake');
    await pressControl(page, 'Home', 'Unplug');

    await pressControl(page, 'Night', 'Core');
    await expect(page.getByTestId('stage-readout')).toHaveText('Core sleep');
    await pressControl(page, 'Night', '+1 min');

    await expect
      .poll(() => queryRows(app, "select result from action_log where device_id = 'lamp'"))
      .toEqual([['unreachable']]);
  });

  test('answers Open Settings with the switch that grants access again', async ({ app, page }) => {
    await app.evaluate(({ services }) => services.settings.updateSettings({ isOnboarded: true }));
    await page.getByRole('tab', { name: 'Devices' }).click();
    await pressControl(page, 'Phone', 'Home data', 'switch');

    await getPhone(page).getByRole('button', { name: 'Open Settings' }).click();
    await getPhone(page).getByRole('switch', { name: 'Home data' }).click();
    await page.getByRole('button', { name: 'Back to Sleep Home' }).click();

    await expect(getPhone(page).getByText('Bedside lamp')).toBeVisible();
  });

  test('denies Health access to the running app', async ({ app, page }) => {
    await pressControl(page, 'Phone', 'Health', 'switch');

    await expect
      .poll(() => app.evaluate(({ services }) => services.healthAccess.store.getState().access))
      .toBe('no_data');
  });

  test('rings the system alarm on the lock screen without the app', async ({ app, page }) => {
    await pressControl(page, 'Night', 'Deep');
    await expect(page.getByTestId('stage-readout')).toHaveText('Deep sleep');
    await pressControl(page, 'Phone', 'Terminate app');
    await pressControl(page, 'Phone', 'Lock phone');
    await app.advanceTo(parseTime('07:00'));
    const alarm = page.getByRole('group', { name: 'System alarm' });

    await alarm.getByRole('button', { name: 'Snooze' }).click();
    await expect(alarm).toContainText('snoozed');
    await alarm.getByRole('button', { name: 'Stop' }).click();

    await expect(page.getByRole('region', { name: 'Lock screen' })).toBeHidden();
    await expect(page).toHaveURL(/\/night\//);
  });

  test('ends the night from the watch', async ({ page }) => {
    await pressControl(page, 'Night', 'Awake');

    await pressControl(page, 'Watch', 'End night');

    await expect(page.getByTestId('stage-readout')).toHaveText('No night');
  });

  test('switches Away on in another time zone', async ({ app, page }) => {
    await pressControl(page, 'Night', 'Awake');
    await pressControl(page, 'Watch', 'End night');

    await pressControl(page, 'Phone', 'Tokyo', 'radio');

    await expect(page.getByTestId('clock-readout')).toHaveText('12:12 PM');
    expect(await app.evaluate(({ services }) => services.awaySwitch.store.getState().isAway)).toBe(
      true,
    );
  });

  test('shows why an action failed on a full disk', async ({ app, page }) => {
    app.allowConsoleError(/disk is full/);
    await pressControl(page, 'Data', 'Full disk', 'switch');

    await pressControl(page, 'Data', 'Load 90 nights');

    await expect(getPanel(page).getByRole('alert')).toContainText('disk is full');
  });

  test('loads 90 nights with device logs', async ({ app, page }) => {
    await pressControl(page, 'Data', 'Load 90 nights');

    await expect(getPanel(page).getByRole('alert')).toHaveText('Added 90 nights to History.');
    expect(await queryRows(app, 'select distinct night_id from action_log')).toHaveLength(90);
  });

  test('downloads an export', async ({ app, page }) => {
    const download = page.waitForEvent('download');

    await app.evaluate(({ services }) => services.dataExporter.exportData('csv'));

    expect((await download).suggestedFilename()).toMatch(/\.csv$/);
  });

  test('keeps the clock, the night and the fakes across a reload', async ({ app, page }) => {
    const readState = () =>
      app.evaluate(({ phone, services }) => ({
        now: phone.clock.now(),
        world: globalThis.devSimulator.store.getState().world,
        nightId: services.nightController.store.getState().night.id,
        entitlement: services.subscription.store.getState().entitlement,
      }));
    await pressControl(page, 'Night', 'Deep');
    await expect(page.getByTestId('stage-readout')).toHaveText('Deep sleep');
    await pressControl(page, 'Home', 'Add a second home');
    await pressControl(page, 'Home', 'Delete');
    await pressControl(page, 'Phone', 'Alarms', 'switch');
    await pressControl(page, 'Store', 'Active', 'radio');
    await app.advanceTo(parseTime('23:30'));
    const { now, ...expectedState } = await readState();

    await page.reload();
    await waitForRestart(page);

    const state = await readState();
    expect(state).toMatchObject(expectedState);
    expect(state.now).toBeGreaterThanOrEqual(now);
  });

  test('delivers new Health samples after a reload', async ({ page }) => {
    await pressControl(page, 'Night', 'Deep');
    await expect(page.getByTestId('stage-readout')).toHaveText('Deep sleep');
    await page.reload();
    await waitForRestart(page);

    await pressControl(page, 'Night', 'REM');

    await expect(page.getByTestId('stage-readout')).toHaveText('REM sleep');
  });

  test('resets everything', async ({ app, page }) => {
    await playFirstNight(page);
    await pressControl(page, 'Data', 'Reset everything');

    await Promise.all([page.waitForEvent('load'), pressControl(page, 'Data', 'Delete and reset')]);
    await waitForRestart(page);

    await expect(page.getByTestId('clock-readout')).toHaveText('10:12 PM');
    await expect(page.getByRole('button', { name: 'Get started' })).toBeVisible();
    expect(await queryRows(app, 'select id from nights union select id from recipes')).toEqual([]);
  });
});
