import { expect, test } from './support/fixtures';
import { createPastNights, importHealthSamples } from './support/sleep-history';
import { parseTime } from '../dev/testing/test-phone';

const FIVE_NIGHTS = createPastNights(['06:00', '07:00', '05:00', '06:30', '07:10']);

test('a report needs more than 2 nights, and has 3 recommendations with 5 @acceptance', async ({
  app,
  page,
}) => {
  await app.open({ path: '/history', entitlement: 'active' });
  await importHealthSamples(app, FIVE_NIGHTS.slice(0, 2));
  await page.getByRole('button', { name: /^Weekly report/ }).click();

  await page.getByRole('button', { name: 'Regenerate' }).click();

  await expect(page.getByText('Report is up to date')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Not enough nights yet' })).toBeVisible();

  await importHealthSamples(app, FIVE_NIGHTS.slice(2));
  await page.getByRole('button', { name: 'Regenerate' }).click();

  await expect(page.getByText('Written on your iPhone from 5 nights')).toBeVisible();
  await expect(page.getByText(/Your score averaged \d+/)).toBeVisible();
  await expect(page.getByRole('listitem')).toHaveCount(3);
});

test('regenerates the report of a past week against a new goal', async ({ app, page }) => {
  await app.open({ path: '/reports', entitlement: 'active', startAt: parseTime('09:00') });
  await importHealthSamples(app, FIVE_NIGHTS);
  await page.getByRole('button', { name: /^January 4–10/ }).click();
  await app.evaluate(({ services }) => services.settings.updateSettings({ goalMin: 420 }));
  await expect(page.getByRole('img', { name: /your goal of 8 hours/ })).toBeVisible();

  await page.getByRole('button', { name: 'Regenerate' }).click();

  await expect(page.getByRole('img', { name: /your goal of 7 hours/ })).toBeVisible();
});

test('offers the last 7 nights before the first Monday', async ({ app, page }) => {
  await app.open({ path: '/reports', entitlement: 'active' });
  await importHealthSamples(app, FIVE_NIGHTS);

  await page.getByRole('button', { name: /Last 7 nights/ }).click();

  await expect(page.getByRole('heading', { name: 'Three things to try' })).toBeVisible();
});

test('locks a report for a free user', async ({ app, page }) => {
  await app.open();
  await importHealthSamples(app, FIVE_NIGHTS);

  await app.openPath('/report/recent');

  await expect(page.getByRole('heading', { name: 'Your week, explained' })).toBeVisible();
  await expect(page.getByRole('listitem')).toHaveCount(0);
});
