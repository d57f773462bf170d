import { expect, test } from './support/fixtures';
import { listOpenedUrls } from './support/night-setup';

const PAYWALL_HEADING = { name: 'Let the room do the rest' };
const TRIAL_BUTTON = { name: 'Try free, then $39.99 a year' };

async function openPaywall(app, billingChanges = {}, next = '/reports') {
  await app.open();
  await app.evaluate(
    ({ phone }, changes) => void Object.assign(phone.billing, changes),
    billingChanges,
  );
  await app.openPath(`/paywall?next=${encodeURIComponent(next)}`);
}

test('buys the selected plan once for a double tap, and opens the next screen', async ({
  app,
  page,
}) => {
  await openPaywall(app);

  await page.getByRole('radio', { name: 'Monthly' }).click();
  await page.getByRole('button', { name: 'Try free, then $6.99 a month' }).dblclick();

  await expect(page).toHaveURL('/reports');
  expect(await app.evaluate(({ phone }) => phone.billing.requestedPlanIds)).toEqual(['monthly']);
});

test('stays in the app when the next screen is an external address', async ({ app, page }) => {
  await openPaywall(app, {}, 'otherapp://home');

  await page.getByRole('button', TRIAL_BUTTON).click();

  await expect(page).toHaveURL('/');
});

test('shows the three plans and the trial’s dates', async ({ app, page }) => {
  await openPaywall(app);

  await expect(page.getByRole('radio')).toHaveText([
    /Annual.*save 52%.*\$39\.99/,
    /Monthly.*\$6\.99/,
    /Weekly.*\$2\.99/,
  ]);
  await expect(page.getByText('By Jan 12')).toBeVisible();
  await expect(page.getByText('Jan 13')).toBeVisible();
});

test('mentions no trial to an account that is not eligible', async ({ app, page }) => {
  await openPaywall(app, { isEligibleForTrial: false });

  await expect(page.getByRole('button', { name: 'Subscribe for $39.99 a year' })).toBeVisible();
  await expect(page.getByText(/free/).filter({ visible: true })).toHaveCount(0);
});

test('shows a toast and stays open after a refused purchase', async ({ app, page }) => {
  await openPaywall(app, { purchaseBehavior: 'refuse' });

  await page.getByRole('button', TRIAL_BUTTON).click();

  await expect(page.getByText('The purchase didn’t go through')).toBeVisible();
  await expect(page.getByRole('heading', PAYWALL_HEADING)).toBeVisible();
});

test('opens the next screen when a deferred purchase is approved', async ({ app, page }) => {
  await openPaywall(app, { purchaseBehavior: 'defer' });
  await page.getByRole('button', TRIAL_BUTTON).click();
  await expect(page.getByText('Waiting for approval')).toBeVisible();

  await app.evaluate(({ phone }) => phone.billing.approveDeferredPurchase());

  await expect(page).toHaveURL('/reports');
});

test('confirms a purchase made during a server outage', async ({ app, page }) => {
  await openPaywall(app, { isServerAvailable: false });
  await page.getByRole('button', TRIAL_BUTTON).click();
  await expect(page.getByText('Confirming your purchase')).toBeVisible();

  await app.evaluate(({ phone }) => (phone.billing.isServerAvailable = true));
  await page.getByRole('button', { name: 'Check again' }).click();

  await expect(page).toHaveURL('/reports');
});

test('loads the plans on retry after the store was unavailable', async ({ app, page }) => {
  await openPaywall(app, { isStoreAvailable: false });
  await expect(page.getByText('The App Store isn’t available')).toBeVisible();

  await app.evaluate(({ phone }) => (phone.billing.isStoreAvailable = true));
  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(page.getByRole('button', TRIAL_BUTTON)).toBeVisible();
});

test('says when there is nothing to restore', async ({ app, page }) => {
  await openPaywall(app);

  await page.getByRole('button', { name: 'Restore' }).click();

  await expect(page.getByText('Nothing to restore')).toBeVisible();
});

test('restores a subscription that the phone had not heard of', async ({ app, page }) => {
  await openPaywall(app);
  await app.evaluate(({ phone }) => phone.billing.renewSubscription());

  await page.getByRole('button', { name: 'Restore' }).click();

  await expect(page.getByText('Subscription restored')).toBeVisible();
  await expect(page).toHaveURL('/reports');
});

test('opens Apple’s standard terms', async ({ app, page }) => {
  await openPaywall(app);

  await page.getByRole('link', { name: 'Terms' }).click();

  expect(await listOpenedUrls(app)).toEqual([
    'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/',
  ]);
});

test('opens the privacy page', async ({ app, page }) => {
  await openPaywall(app);

  await page.getByRole('button', { name: 'Privacy' }).click();

  await expect(page.getByRole('heading', { name: 'Error reports' })).toBeVisible();
});
