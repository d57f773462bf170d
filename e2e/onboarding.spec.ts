import { expect, test } from './support/fixtures';
import { addHealthHistory, addHeartRateSample, listOpenedUrls } from './support/night-setup';

function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

async function requestHealthAccess(page) {
  await pressButton(page, 'Get started');
  await pressButton(page, 'Continue');
  await expect(page.getByText('Next, iOS asks which data')).toBeHidden();
}

async function openHomeStep(page) {
  await requestHealthAccess(page);
  await pressButton(page, 'Continue');
  await page.getByRole('heading', { name: 'Connect your bedroom' }).waitFor();
}

async function requestHomeAccess(page) {
  await openHomeStep(page);
  await pressButton(page, 'Continue');
}

function getShownPrompts(app) {
  return app.evaluate(({ phone }) => ({
    health: phone.health.isAccessRequested,
    home: phone.home.hasShownPrompt,
  }));
}

test.beforeEach(({ app }) => app.open({ isOnboarded: false }));

test('explains Health access before any prompt', async ({ app, page }) => {
  await pressButton(page, 'Get started');

  await expect(page.getByText('To estimate your stage as you sleep.')).toBeVisible();
  expect(await getShownPrompts(app)).toEqual({ health: false, home: false });
});

test('explains Home access before its prompt', async ({ app, page }) => {
  await openHomeStep(page);

  expect(await getShownPrompts(app)).toEqual({ health: true, home: false });
});

test('confirms Health access when there is data', async ({ app, page }) => {
  await addHeartRateSample(app);

  await requestHealthAccess(page);

  await expect(page.getByRole('heading', { name: 'Your sleep is connected' })).toBeVisible();
});

test('links to Settings when Health access is denied', async ({ app, page }) => {
  await app.evaluate(({ phone }) => phone.health.setAccessDenied(true));
  await requestHealthAccess(page);

  await pressButton(page, 'Open Settings');

  await expect(page.getByRole('heading', { name: 'No sleep data found' })).toBeVisible();
  expect(await listOpenedUrls(app)).toEqual(['app-settings:']);
});

test('counts the devices that it found', async ({ page }) => {
  await requestHomeAccess(page);

  await expect(page.getByText('We found 5 devices.')).toBeVisible();
  await expect(page.getByText('3 lights')).toBeVisible();
});

test('says that the phone stays open and charging', async ({ page }) => {
  await requestHomeAccess(page);

  await expect(page.getByText('It stays open and charging all night.')).toBeVisible();
});

test('leads to Tonight when Home access is denied', async ({ app, page }) => {
  await app.evaluate(({ phone }) => phone.home.setAccessDenied(true));
  await requestHomeAccess(page);
  await expect(page.getByRole('heading', { name: 'Home access is off' })).toBeVisible();

  await pressButton(page, 'Go to Tonight');

  await expect(page.getByRole('button', { name: 'Start night' })).toBeVisible();
});

test('finds the devices on Check again after Home access is granted', async ({ app, page }) => {
  await app.evaluate(({ phone }) => phone.home.setAccessDenied(true));
  await requestHomeAccess(page);
  await page.getByRole('heading', { name: 'Home access is off' }).waitFor();
  // Unlike `setAccessDenied`, this emits no event that would load the home by itself.
  await app.evaluate(({ phone }) => (phone.home.isAccessDenied = false));

  await pressButton(page, 'Check again');

  await expect(page.getByRole('heading', { name: 'Your bedroom is connected' })).toBeVisible();
});

test('says when the home has no compatible device', async ({ app, page }) => {
  await app.evaluate(({ phone: { home } }) =>
    home.listDevices().forEach(({ id }) => home.removeDevice(id)),
  );

  await requestHomeAccess(page);

  await expect(page.getByRole('heading', { name: 'No compatible devices found' })).toBeVisible();
});

test('imports past nights on the last step', async ({ app, page }) => {
  await addHealthHistory(app, 3);
  await requestHomeAccess(page);

  await pressButton(page, 'Import past nights');

  await expect(page.getByText('Imported 3 nights from Health.')).toBeVisible();
});
