import { expect, test } from './support/fixtures';
import { MINUTE_MS } from '../src/domain/time/duration';

function readPlayingLoop(app) {
  return app.evaluate(({ phone }) => phone.audio.getPlayingLoop());
}

function readFadeGain(app) {
  return app.evaluate(({ phone }) => phone.audio.getFadeGain());
}

test.beforeEach(({ app }) => app.open({ path: '/sound' }));

test('a 15 min timer starts to fade rain at 14:00 and stops it at 15:00 @acceptance', async ({
  app,
  page,
}) => {
  await page.getByRole('button', { name: 'Play rain' }).click();
  await page.getByRole('radio', { name: '15 minutes' }).click();
  await expect(page.getByText(/stops at 10:27\sPM/)).toBeVisible();

  await app.advanceBy(14 * MINUTE_MS);
  expect(await readFadeGain(app)).toBe(1);
  await app.advanceBy(MINUTE_MS / 2);
  expect(await readFadeGain(app)).toBe(0.5);
  await app.advanceBy(MINUTE_MS / 2);

  expect(await readPlayingLoop(app)).toBeNull();
  await expect(page.getByRole('button', { name: 'Play rain' })).toBeVisible();
});

test('a tile plays its bundled sound for a free user', async ({ app, page }) => {
  const fileResponse = page.waitForResponse(/ocean.*\.flac/);

  await page.getByRole('radio', { name: 'Ocean' }).click();

  await expect(page.getByRole('button', { name: 'Pause ocean' })).toBeVisible();
  expect(await readPlayingLoop(app)).toMatchObject({ sound: 'ocean' });
  expect((await fileResponse).ok()).toBe(true);
});

test('the playing tile pauses its sound', async ({ app, page }) => {
  await page.getByRole('button', { name: 'Play rain' }).click();

  await page.getByRole('radio', { name: 'Rain' }).click();

  await expect.poll(() => readPlayingLoop(app)).toBeNull();
});

test('dragging the slider changes the volume', async ({ app, page }) => {
  await page.getByRole('button', { name: 'Play rain' }).click();
  const slider = page.getByRole('slider', { name: 'Volume' });
  const { width, height } = await slider.boundingBox();

  await slider.dragTo(slider, { targetPosition: { x: 0.2 * width, y: height / 2 } });

  expect((await readPlayingLoop(app)).volume).toBeCloseTo(0.2, 1);
});

test('the choice survives a relaunch', async ({ app, page }) => {
  await page.getByRole('radio', { name: 'Fireplace' }).click();
  await page.getByRole('radio', { name: '90 minutes' }).click();
  await app.advanceBy(0);

  await app.relaunchApp();
  await page.getByRole('heading').first().waitFor();
  await app.openPath('/sound');

  await expect(page.getByRole('radio', { name: 'Fireplace' })).toBeChecked();
  await expect(page.getByRole('radio', { name: '90 minutes' })).toBeChecked();
});

test('a call shows why the sound is paused', async ({ app, page }) => {
  await page.getByRole('button', { name: 'Play rain' }).click();

  await app.evaluate(({ phone }) => phone.audio.beginInterruption());

  await expect(page.getByText('Paused for a call')).toBeVisible();
});

test('a sound that could not play says so and can be retried', async ({ app, page }) => {
  app.allowConsoleError(/sound_play_failed/);
  await app.evaluate(({ phone }) => phone.audio.beginInterruption());
  await page.getByRole('button', { name: 'Play rain' }).click();
  await expect(page.getByText('Couldn’t play.')).toBeVisible();
  await app.evaluate(({ phone }) => phone.audio.endInterruption());

  await page.getByRole('radio', { name: 'Rain' }).click();

  await expect(page.getByRole('button', { name: 'Pause rain' })).toBeVisible();
  await expect(page.getByText('Couldn’t play.')).toBeHidden();
});
