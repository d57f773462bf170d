import { expect, test } from './support/fixtures';
import { openRecipes } from './support/home-setup';
import { createRecipe } from '../dev/testing/home-fixtures';
import { createSleepSample } from '../dev/testing/sleep-fixtures';
import { parseTime } from '../dev/testing/test-phone';

const RECIPE = createRecipe('deep', { 'lamp.brightness': 5 }, { name: 'Low light' });

const getField = (page, name) => page.getByRole('textbox', { name });
const getBrightness = (app) =>
  app.evaluate(({ phone }) => phone.home.getDevice('lamp').state.brightness);

test.beforeEach(async ({ app, page }) => {
  await openRecipes(app, [RECIPE]);
  await app.pressButton('Low light');
});

test('saves a changed trigger, device and temperature', async ({ app, page }) => {
  await page.getByRole('radio', { name: 'REM' }).click();
  await app.pressButton('Bedside lamp');
  await app.pressButton('Change device');
  await app.pressButton('Thermostat');
  await getField(page, 'Temperature').fill('17.5');

  await app.pressButton('Save');

  await expect(
    page.getByRole('button', { name: 'In REM, bring the room to 17.5°.' }),
  ).toBeVisible();
});

test('saves the transition that the slider sets', async ({ app, page }) => {
  await page.getByRole('slider', { name: 'How gradually' }).click({ position: { x: 1, y: 22 } });

  await app.pressButton('Save');

  await expect(page.getByText('Low light · at once')).toBeVisible();
});

test('scrolls to an invalid value when saving is blocked', async ({ app, page }) => {
  await page.setViewportSize({ width: 375, height: 400 });
  await getField(page, 'Brightness').fill('');
  await page.getByRole('button', { name: 'Delete recipe' }).scrollIntoViewIfNeeded();

  await app.pressButton('Save');

  await expect(page.getByRole('heading', { name: 'Then' })).toBeInViewport();
  await expect(page.getByRole('alert')).toBeInViewport();
});

test('notes that the stage can be wrong when a light is turned on', async ({ app, page }) => {
  await app.pressButton('Bedside lamp');
  await app.pressButton('Turn on');

  await expect(page.getByText('your stage is an estimate, and it can be wrong')).toBeVisible();
});

test('requires a name and an action', async ({ app, page }) => {
  await getField(page, 'Recipe name').fill(' ');
  await app.pressButton('Bedside lamp');
  await app.pressButton('Remove action');

  await app.pressButton('Save');

  await expect(page.getByRole('alert')).toHaveText([
    'Give the recipe a name',
    'Add at least one action',
  ]);
});

test('keeps the edits when the user cancels closing', async ({ app, page }) => {
  await getField(page, 'Brightness').fill('12');

  await app.pressButton('Close');
  await app.pressButton('Keep editing');

  await expect(getField(page, 'Brightness')).toHaveValue('12');
});

test('discards the edits after a confirmation', async ({ app, page }) => {
  await getField(page, 'Brightness').fill('12');

  await app.pressButton('Close');
  await app.pressButton('Discard');

  await expect(
    page.getByRole('button', { name: 'In deep sleep, set the lamp to 5%.' }),
  ).toBeVisible();
});

test('saves the same edits after a save has failed', async ({ app, page }) => {
  const setDiskFull = (isFull) =>
    app.evaluate(({ phone }, value) => void (phone.storage.isDiskFull = value), isFull);
  await getField(page, 'Brightness').fill('12');
  await setDiskFull(true);
  await app.pressButton('Save');
  await expect(page.getByText('Your iPhone’s storage is full.')).toBeVisible();

  await setDiskFull(false);
  await app.pressButton(/^Save$/);

  await expect(
    page.getByRole('button', { name: 'In deep sleep, set the lamp to 12%.' }),
  ).toBeVisible();
});

test('keeps the edits while the subscription is lapsed', async ({ app, page }) => {
  await getField(page, 'Brightness').fill('12');
  await app.evaluate(({ phone }) => phone.billing.expireSubscription());
  await expect(getField(page, 'Brightness')).toBeHidden();

  await app.evaluate(({ phone }) => phone.billing.setEntitlement('active'));

  await expect(getField(page, 'Brightness')).toHaveValue('12');
});

test('deletes the recipe after a confirmation', async ({ app, page }) => {
  await app.pressButton('Delete recipe');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();

  await expect(page.getByRole('heading', { name: 'No recipes yet' })).toBeVisible();
});

test('tries the recipe on the lamp and then restores it', async ({ app, page }) => {
  await app.pressButton('Try it now');

  await app.advanceBy(10_000);
  await expect(page.getByText('Bedside lamp followed the recipe')).toBeVisible();
  expect(await getBrightness(app)).toBe(5);

  await app.advanceBy(10_000);
  expect(await getBrightness(app)).toBe(30);
});

test('restores the lamp when the editor closes during a preview', async ({ app }) => {
  await app.pressButton('Try it now');
  await app.advanceBy(4000);
  expect(await getBrightness(app)).toBeLessThan(30);

  await app.pressButton('Close');

  await expect.poll(() => getBrightness(app)).toBe(30);
});

test('shows when the recipe would have run last night', async ({ app, page }) => {
  const samples = [
    createSleepSample('core', '23:00', '23:30'),
    createSleepSample('deep', '23:30', '00:10'),
    createSleepSample('core', '00:10', '01:30'),
    createSleepSample('deep', '01:30', '02:00'),
    createSleepSample('core', '02:00', '06:30'),
  ];
  await app.advanceTo(parseTime('09:00'));

  await app.evaluate(({ phone }, value) => void phone.health.addSamples(value), samples);

  await expect(page.getByText('Last night, this would have run twice.')).toBeVisible();
  await expect(page.getByRole('img', { name: 'at 11:30 PM and 1:30 AM' })).toBeVisible();
});

test('says that a linked recipe does not exist', async ({ app, page }) => {
  await app.openPath('/recipe/unknown');

  await expect(page.getByRole('heading', { name: 'Recipe not found' })).toBeVisible();
});
