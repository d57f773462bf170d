import { failDatabaseReads, remountScreens } from './support/database-faults';
import { expect, test } from './support/fixtures';
import { addHealthSamples, createPastNights, importHealthSamples } from './support/sleep-history';
import { createSleepSample } from '../dev/testing/sleep-fixtures';

const IMPORT_BUTTON = { name: 'Import past nights from Health' };
const NIGHT_ROW = { name: /asleep, score/ };

test('a fresh install shows the empty state and a debt of 0:00 @acceptance', async ({
  app,
  page,
}) => {
  await app.open();

  await page.getByRole('tab', { name: 'History' }).click();

  await expect(page.getByRole('heading', { name: 'Your nights will gather here' })).toBeVisible();
  await expect(page.getByRole('group', { name: /^Sleep debt/ })).toHaveText('Sleep debt0:00');
});

test('nights of 420, 480 and 360 min leave a debt of 3:00 @acceptance', async ({ app, page }) => {
  await app.open({ path: '/history' });
  await addHealthSamples(app, createPastNights(['06:00', '07:00', '05:00']));

  await page.getByRole('button', IMPORT_BUTTON).click();

  await expect(page.getByRole('group', { name: /^Sleep debt/ })).toHaveText('Sleep debt3:00');
});

test('says so when Health has no nights to import', async ({ app, page }) => {
  await app.open({ path: '/history' });

  await page.getByRole('button', IMPORT_BUTTON).click();

  await expect(page.getByText('No nights found in the past year.')).toBeVisible();
});

test('continues a failed import', async ({ app, page }) => {
  await app.open({ path: '/history' });
  app.allowConsoleError(/health/);
  await addHealthSamples(app, createPastNights(['07:00']));
  const setFailureCode = (code) =>
    app.evaluate(({ phone }, value) => {
      phone.health.failureCode = value;
    }, code);
  await setFailureCode('timeout');
  await page.getByRole('button', IMPORT_BUTTON).click();
  await page.getByText('The import stopped early.').waitFor();
  await setFailureCode(null);

  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(page.getByRole('button', NIGHT_ROW)).toHaveCount(1);
});

test('shows a free user only the latest night, and the rest after subscribing', async ({
  app,
  page,
}) => {
  await app.open({ path: '/history' });
  await importHealthSamples(app, createPastNights(['06:00', '07:00', '05:00']));
  await expect(page.getByRole('button', { name: 'Unlock with Sleep Home Plus' })).toBeVisible();
  await expect(page.getByRole('button', NIGHT_ROW)).toHaveCount(1);

  await app.evaluate(({ phone }) => phone.billing.setEntitlement('active'));

  await expect(page.getByRole('button', NIGHT_ROW)).toHaveCount(3);
});

test.describe('a subscriber', () => {
  test.beforeEach(({ app }) => app.open({ path: '/history', entitlement: 'active' }));

  test('sees a nap listed without a change to the debt', async ({ app, page }) => {
    const nap = createSleepSample('asleepUnspecified', '14:00', '15:10', { dayOffset: -1 });

    await importHealthSamples(app, [...createPastNights(['06:00']), nap]);

    await expect(page.getByRole('button', { name: /1 hour 10 minutes asleep, Nap/ })).toBeVisible();
    await expect(page.getByRole('group', { name: /^Sleep debt/ })).toHaveText('Sleep debt1:00');
  });

  test('sees older nights in the chart of a longer period', async ({ app, page }) => {
    await importHealthSamples(app, [
      createSleepSample('core', '23:00', '07:00', { dayOffset: -60 }),
    ]);
    await expect(page.getByRole('img', { name: /last 7 days. No scored nights/ })).toBeVisible();

    await page.getByRole('radio', { name: '90 days' }).click();

    await expect(page.getByRole('img', { name: /last 90 days. From one night/ })).toBeVisible();
  });

  test('reads the date of a score by touching the chart', async ({ app, page }) => {
    await importHealthSamples(app, createPastNights(Array(7).fill('07:00')));
    const box = await page.getByRole('img', { name: /last 7 days. Steady/ }).boundingBox();

    await page.mouse.move(box.x + 20, box.y + 50);
    await page.mouse.down();

    await expect(page.getByText('Monday, Jan 4')).toBeVisible();
  });

  test('scrolls to the oldest of 100 nights without mounting them all', async ({ app, page }) => {
    await importHealthSamples(app, createPastNights(Array(100).fill('07:00')));
    await page.getByRole('heading', { name: 'Nights', exact: true }).hover();

    await expect(async () => {
      await page.mouse.wheel(0, 3000);
      await expect(page.getByText('Sat, Oct 3', { exact: true })).toBeInViewport({ timeout: 500 });
    }).toPass();

    expect(await page.getByRole('button', NIGHT_ROW).count()).toBeLessThan(50);
  });
});

test('recovers from a failed read with Try again', async ({ app, page }) => {
  await app.open();
  await failDatabaseReads(app);
  await remountScreens(app);
  await page.getByRole('tab', { name: 'History' }).click();
  await page.getByRole('heading', { name: 'Your nights didn’t load' }).waitFor();
  await app.evaluate(({ services }) => delete services.database.read);

  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(page.getByRole('heading', { name: 'Your nights will gather here' })).toBeVisible();
});
