import { expect, test } from './support/fixtures';
import { listSavedRecipes, openRecipes } from './support/home-setup';
import { createRecipe } from '../dev/testing/home-fixtures';

const BREEZE = createRecipe('deep', { 'fan.fanSpeed': 40 }, { name: 'Deep breeze' });
const HUB_SWITCH = { name: 'Home hub backup' };

test('a brightness of 120 blocks saving @acceptance', async ({ app, page }) => {
  await openRecipes(app);
  await app.pressButton('New recipe');
  await page.getByRole('textbox', { name: 'Recipe name' }).fill('Too bright');
  await app.pressButton('Add action');
  await app.pressButton('Bedside lamp');

  await page.getByRole('textbox', { name: 'Brightness' }).fill('120');
  await app.pressButton('Save');

  await expect(page.getByRole('alert')).toHaveText('Brightness must be 0–100');
  expect(await listSavedRecipes(app)).toEqual([]);
});

test('"+" opens the paywall, then the editor after a purchase @acceptance', async ({
  app,
  page,
}) => {
  await app.open({ path: '/recipes' });

  await app.pressButton('New recipe');
  await expect(page.getByRole('heading', { name: 'Let the room do the rest' })).toBeVisible();
  await app.pressButton('Try free');

  await expect(page.getByRole('textbox', { name: 'Recipe name' })).toBeVisible();
});

test('leads to Devices when nothing is mapped', async ({ app, page }) => {
  await app.open({ path: '/recipes', entitlement: 'active' });

  await app.pressButton('Go to Devices');

  await expect(page).toHaveURL('/devices');
});

test('replaces a starter’s tile with its sentence once it is saved', async ({ app, page }) => {
  await openRecipes(app);

  await app.pressButton('Add Drift off');
  await app.pressButton('Save');

  await expect(
    page.getByRole('button', { name: 'When I fall asleep, fade the lamp off.' }),
  ).toBeVisible();
  await expect(page.getByRole('button', { name: 'Add Drift off' })).toBeHidden();
});

test('saves one recipe for a double tap', async ({ app, page }) => {
  await openRecipes(app);
  await app.pressButton('Add Drift off');

  await page.getByRole('button', { name: 'Save' }).dblclick();

  await expect(page.getByRole('textbox', { name: 'Recipe name' })).toBeHidden();
  expect(await listSavedRecipes(app)).toHaveLength(1);
});

test('says that recipes cannot run when Home access is denied', async ({ app, page }) => {
  await openRecipes(app, [BREEZE]);

  await app.evaluate(({ phone }) => phone.home.setAccessDenied(true));

  await expect(page.getByText('Your recipes can’t run.')).toBeVisible();
});

test('switches a recipe off', async ({ app, page }) => {
  await openRecipes(app, [BREEZE]);

  await page.getByRole('switch', { name: 'Deep breeze' }).click();

  await expect(page.getByRole('switch', { name: 'Deep breeze' })).not.toBeChecked();
  expect(await listSavedRecipes(app)).toMatchObject([{ enabled: false }]);
});

test('shows a badge when a recipe’s device is removed from Home', async ({ app, page }) => {
  await openRecipes(app, [BREEZE]);

  await app.evaluate(({ phone }) => phone.home.removeDevice('fan'));

  await expect(page.getByText('Ceiling fan was removed from Home', { exact: true })).toBeVisible();
});

test('keeps the recipes listed as paused after the subscription ends', async ({ app, page }) => {
  await openRecipes(app, [BREEZE]);

  await app.evaluate(({ phone }) => phone.billing.expireSubscription());

  await expect(page.getByRole('heading', { name: 'Your recipes are paused' })).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'In deep sleep, run the fan at 40%.' }),
  ).toBeVisible();
});

for (const { answer, expected } of [
  { answer: 'Allow', expected: true },
  { answer: 'Not now', expected: false },
]) {
  test(`sets the hub schedule to ${expected} after the answer "${answer}"`, async ({
    app,
    page,
  }) => {
    await openRecipes(app, [BREEZE]);

    await page.getByRole('switch', HUB_SWITCH).click();
    await page.getByRole('alertdialog').getByRole('button', { name: answer }).click();

    await expect(page.getByRole('alertdialog')).toBeHidden();
    await expect(page.getByRole('switch', HUB_SWITCH)).toBeChecked({ checked: expected });
  });
}

for (const { home, expected } of [
  { home: { hasHub: false }, expected: 'Your home has no hub' },
  { home: { isAdministrator: false }, expected: 'Only an administrator' },
]) {
  test(`disables the hub schedule with the reason "${expected}"`, async ({ app, page }) => {
    await openRecipes(app, [BREEZE]);

    await app.evaluate(({ phone }, changes) => phone.home.setHome(changes), home);

    await expect(page.getByText(expected)).toBeVisible();
    await expect(page.getByRole('switch', HUB_SWITCH)).toBeDisabled();
  });
}
