import { expect, test } from './support/fixtures';
import { mapDevices } from './support/home-setup';

const getRow = (page, name) => page.getByRole('group', { name, exact: true });

function getSavedRole(app, deviceId) {
  return app.evaluate(
    ({ services }, id) =>
      services.deviceRegistry.store.getState().knownDevices.find((device) => device.id === id).role,
    deviceId,
  );
}

test.beforeEach(({ app }) => app.open({ path: '/devices' }));

test('one tap confirms a lightbulb’s suggested role @acceptance', async ({ app, page }) => {
  const row = getRow(page, 'Bedside lamp');
  await expect(row).toContainText('Suggested: light');

  await row.getByRole('button', { name: 'Use as light' }).click();

  await expect(row.getByRole('button')).toHaveText('Light');
  await app.relaunchApp();
  expect(await getSavedRole(app, 'lamp')).toBe('light');
});

test('opens the role choices on a later tap', async ({ app, page }) => {
  await mapDevices(app, ['lamp']);

  await page.getByRole('button', { name: 'Bedside lamp: Light' }).click();
  await page.getByRole('radio', { name: 'Ignore' }).click();

  await expect(getRow(page, 'Bedside lamp')).toContainText('Never changed at night');
});

test('maps an outlet as a fan', async ({ app, page }) => {
  await page.getByRole('button', { name: 'Smart plug: Ignore' }).click();
  await page.getByRole('radio', { name: 'Fan' }).click();

  await expect.poll(() => getSavedRole(app, 'plug')).toBe('fan');
});

test('shows a change that was made at the device', async ({ app, page }) => {
  await mapDevices(app, ['lamp']);
  await expect(getRow(page, 'Bedside lamp')).toContainText('On · 30%');

  await app.evaluate(({ phone }) => phone.home.changeDevice('lamp', { brightness: 70 }));

  await expect(getRow(page, 'Bedside lamp')).toContainText('On · 70%');
});

test('marks an unplugged device as unreachable and not ready', async ({ app, page }) => {
  await mapDevices(app);

  await app.evaluate(({ phone }) => phone.home.setReachable('fan', false));

  await expect(getRow(page, 'Ceiling fan')).toContainText('Unreachable');
  await expect(page.getByText('2 ready')).toBeVisible();
});

test('lists the devices of the chosen home', async ({ app, page }) => {
  await app.evaluate(({ phone }) => {
    phone.home.setHome({ id: 'cabin', name: 'Cabin' });
    phone.home.addDevice({
      id: 'lantern',
      name: 'Lantern',
      serviceType: 'lightbulb',
      homeId: 'cabin',
    });
  });

  await page.getByRole('button', { name: 'Home: Home' }).click();
  await page.getByRole('radio', { name: 'Cabin' }).click();

  await expect(page.getByRole('group')).toHaveText([/Lantern/]);
});

test('points to the Home app when there are no devices', async ({ app, page }) => {
  await app.evaluate(({ phone }) => {
    for (const { id } of phone.home.listDevices()) phone.home.removeDevice(id);
  });

  await expect(page.getByRole('heading', { name: 'No compatible devices found.' })).toBeVisible();
});

test('links to Settings when Home access is denied', async ({ app, page }) => {
  await app.evaluate(({ phone }) => phone.home.setAccessDenied(true));

  await page.getByRole('button', { name: 'Open Settings' }).click();

  await expect.poll(() => app.evaluate(({ phone }) => phone.system.openedUrls)).toHaveLength(1);
});
