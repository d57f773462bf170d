import { expect, test } from './support/fixtures';
import { endNight, startNight } from './support/night-setup';
import { addHealthSamples, createPastNights, importHealthSamples } from './support/sleep-history';
import { generateHealthHistory } from '../dev/generators/generate-history';
import { createSleepSample } from '../dev/testing/sleep-fixtures';
import { parseTime, TEST_TIME_ZONE } from '../dev/testing/test-phone';

const NIGHT_CHART = { name: /^Your night from/ };
const NIGHT_ROW = { name: /asleep, score/ };

async function openImportedNight(app, samples, rowIndex = 0) {
  await app.open({ entitlement: 'active' });
  await importHealthSamples(app, samples);
  await app.page.getByRole('tab', { name: 'History' }).click();
  await app.page.getByRole('button', NIGHT_ROW).nth(rowIndex).click();
  await app.page.getByRole('img', NIGHT_CHART).waitFor();
}

test.describe('a started night', () => {
  test.beforeEach(({ app }) => app.open({ entitlement: 'active', startAt: parseTime('22:28') }));

  test('480 of 512 min asleep without biometrics scores 98 @acceptance', async ({ app, page }) => {
    await startNight(app);
    await endNight(app, '07:00');
    await expect(page.getByText('Waiting for your watch.', { exact: true })).toBeVisible();

    await addHealthSamples(app, [
      createSleepSample('deep', '23:00', '00:36'),
      createSleepSample('core', '00:36', '05:14'),
      createSleepSample('rem', '05:14', '07:00'),
    ]);

    await expect(page.getByRole('img', { name: 'Sleep score 98 out of 100' })).toBeVisible();
    await expect(page.getByText('8h 00m of 8h 32m in bed')).toBeVisible();
    await expect(page.getByRole('group', { name: 'Duration, 41 of 41 points' })).toBeVisible();
    await expect(page.getByRole('group', { name: 'Biometrics, not counted' })).toBeVisible();
  });

  test('explains why 20 minutes have no score', async ({ app, page }) => {
    await startNight(app);

    await endNight(app, '22:48');

    await expect(
      page.getByRole('heading', { name: 'This night ended within an hour' }),
    ).toBeVisible();
  });

  test('logs what a recipe did, and shows every row on request', async ({ app, page }) => {
    await app.evaluate(async ({ phone, services }) => {
      await services.deviceRegistry.setRole('lamp', 'light');
      await services.deviceRegistry.setRole('thermostat', 'thermostat');
      await services.recipeLibrary.saveRecipe({
        id: null,
        name: 'Deep calm',
        triggerStage: 'deep',
        transitionSec: 0,
        enabled: true,
        actions: [
          { deviceId: 'lamp', attribute: 'brightness', value: 5 },
          { deviceId: 'thermostat', attribute: 'targetTemp', value: 17 },
        ],
      });
      phone.home.changeDevice('lamp', { reachable: false });
    });
    await startNight(app);
    const times = ['22:30', '22:40', '22:50', '23:00', '23:10', '23:20'];
    for (const [index, stage] of ['deep', 'core', 'deep', 'core', 'deep'].entries()) {
      const sample = createSleepSample(stage, times[index], times[index + 1]);
      await app.evaluate(
        ({ phone }, value) => phone.health.addSamples([value], value.endAt),
        sample,
      );
    }
    await endNight(app, '23:30');

    await page.getByRole('button', { name: 'Show all 6' }).click();

    await expect(page.getByRole('listitem')).toHaveCount(6);
    await expect(page.getByText('Thermostat eased to 17°')).toBeVisible();
    await expect(page.getByText('Deep calm · tried twice')).toBeVisible();
  });
});

test('compares the biometrics with their baselines, in the chosen unit', async ({ app, page }) => {
  await openImportedNight(
    app,
    generateHealthHistory({ nightCount: 7, lastWakeDate: '2027-01-10', timeZone: TEST_TIME_ZONE }),
  );

  await app.evaluate(({ services }) => services.settings.updateSettings({ tempUnit: 'F' }));

  await expect(page.getByText(/^Average, (\d+ (above|below)|the same as) your usual/)).toHaveCount(
    2,
  );
  await expect(page.getByRole('img', { name: /^Wrist temperature ranged .* °F/ })).toBeVisible();
});

test('shows sleep without stages on one row', async ({ app, page }) => {
  await openImportedNight(app, [
    createSleepSample('asleepUnspecified', '23:00', '05:00', { dayOffset: -1 }),
  ]);

  await expect(page.getByText('Recorded without sleep stages')).toBeVisible();
  await expect(page.getByRole('img', NIGHT_CHART)).toHaveText(/^Asleep11:00/);
});

test('hides the parts of last night’s score without a subscription', async ({ app, page }) => {
  await openImportedNight(app, createPastNights(['07:00']));

  await app.evaluate(({ phone }) => phone.billing.expireSubscription());

  await expect(page.getByRole('group', { name: /, locked$/ })).toHaveCount(4);
  await expect(page.getByRole('img', NIGHT_CHART)).toBeVisible();
});

test('locks an older night without a subscription', async ({ app, page }) => {
  await openImportedNight(app, createPastNights(['07:00', '06:00']), 1);

  await app.evaluate(({ phone }) => phone.billing.expireSubscription());

  await expect(page.getByRole('heading', { name: 'This night is saved' })).toBeVisible();
  await expect(page.getByRole('img', NIGHT_CHART)).toBeHidden();
});

test.describe('deleting a night', () => {
  test.beforeEach(async ({ app, page }) => {
    await openImportedNight(app, createPastNights(['07:00', '06:00']));
    await page.getByRole('button', { name: 'More' }).click();
    await page.getByRole('button', { name: 'Delete night' }).click();
  });

  test('removes it from History after a confirmation', async ({ page }) => {
    await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();

    await expect(page.getByRole('button', NIGHT_ROW)).toHaveText([/^Sat, Jan 9/]);
  });

  test('keeps it after Cancel', async ({ page }) => {
    await page.getByRole('alertdialog').getByRole('button', { name: 'Cancel' }).click();
    await page.getByRole('button', { name: 'Back' }).click();

    await expect(page.getByRole('button', NIGHT_ROW)).toHaveCount(2);
  });
});

test('leads from an unknown night to History', async ({ app, page }) => {
  await app.open({ path: '/night/unknown' });

  await page.getByRole('button', { name: 'Open History' }).click();

  await expect(page.getByRole('heading', { name: 'History' })).toBeVisible();
});

test.describe('a finger on the chart', () => {
  test.use({ hasTouch: true });
  test.beforeEach(({ app }) => openImportedNight(app, createPastNights(['07:00'])));

  /** Leaves the finger down. */
  async function dragFinger(page, stepX, stepY) {
    const box = await page.getByRole('img', NIGHT_CHART).boundingBox();
    const session = await page.context().newCDPSession(page);
    // The events are sent together, so that a slow machine cannot turn the drag into a hold.
    await Promise.all(
      Array.from({ length: 10 }, (_, index) =>
        session.send('Input.dispatchTouchEvent', {
          type: index === 0 ? 'touchStart' : 'touchMove',
          touchPoints: [{ x: box.x + 80 + index * stepX, y: box.y + 40 + index * stepY }],
        }),
      ),
    );
  }

  test('scrubs when it moves sideways', async ({ page }) => {
    await dragFinger(page, 15, 0);

    await expect(page.getByText('Core sleep, 11:00 PM–7:00 AM')).toBeVisible();
  });

  test('scrolls when it moves up', async ({ page }) => {
    await dragFinger(page, 0, -40);

    await expect(page.getByText('Time asleep', { exact: true })).not.toBeInViewport();
    await expect(page.getByText('Core sleep, 11:00 PM–7:00 AM')).toBeHidden();
  });
});
