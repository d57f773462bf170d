import { createTestApp } from '../../../dev/testing/test-app';
import { parseTime } from '../../../dev/testing/test-phone';

async function findActiveNight(app) {
  await app.phone.clock.waitForIdle();
  return app.services.nightController.store.getState().night;
}

it.each([
  ['open', () => undefined],
  ['suspended', (phone) => phone.lockPhone()],
  ['terminated', (phone) => phone.terminateApp()],
])('starts the night when the app was %s', async (_, leaveApp) => {
  const app = await createTestApp();
  await leaveApp(app.phone);

  app.phone.shortcuts.runStartNight();
  await app.openApp();

  expect(await findActiveNight(app)).toMatchObject({ startAt: parseTime('22:00') });
});

it('keeps the night that is already active', async () => {
  const app = await createTestApp();
  await app.services.nightController.startNight();
  await app.phone.clock.advanceTo(parseTime('23:00'));

  app.phone.shortcuts.runStartNight();

  expect(await findActiveNight(app)).toMatchObject({ startAt: parseTime('22:00') });
});

it('drops a request from before onboarding', async () => {
  const app = await createTestApp({ settings: { isOnboarded: false } });
  app.phone.shortcuts.runStartNight();
  await app.phone.clock.waitForIdle();

  await app.services.settings.updateSettings({ isOnboarded: true });
  await app.launchApp();

  expect(await findActiveNight(app)).toBeNull();
});

it('drops a request that the app receives much later', async () => {
  const app = await createTestApp();
  await app.phone.lockPhone();
  app.phone.shortcuts.runStartNight();
  await app.phone.clock.advanceTo(parseTime('07:00'));

  await app.openApp();

  expect(await findActiveNight(app)).toBeNull();
});

it('does not repeat a request at the next launch', async () => {
  const app = await createTestApp();
  app.phone.shortcuts.runStartNight();
  await app.phone.clock.waitForIdle();
  await app.services.nightController.endNight({ skipAlarm: false });

  await app.launchApp();

  expect(await findActiveNight(app)).toBeNull();
});
