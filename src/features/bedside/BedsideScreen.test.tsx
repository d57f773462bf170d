import { fireEvent, screen } from '@testing-library/react-native';

import { createRecipe, LAMP } from '../../../dev/testing/home-fixtures';
import { renderApp } from '../../../dev/testing/render-app';
import { createBiometricSample, createSleepSample } from '../../../dev/testing/sleep-fixtures';
import { parseTime } from '../../../dev/testing/test-phone';

/** Starts a night at 22:00 with a recipe that dims the lamp over 120 s, and advances to 22:10. */
async function renderBedside() {
  const app = await renderApp();
  const { phone, services } = app;
  await app.runAction(async () => {
    phone.health.addSamples([createBiometricSample('heartRate', '21:00', 60)]);
    phone.home.addDevice(LAMP);
    await services.deviceRegistry.refreshDevices();
    await services.deviceRegistry.setRole('lamp', 'light');
    await services.recipeLibrary.saveRecipe(createRecipe('deep', { 'lamp.brightness': 5 }));
    await services.nightController.startNight();
  });
  await app.runAction(() => phone.clock.advanceTo(parseTime('22:10')));
  await screen.findByText('10m since you started');
  return app;
}

/** Advances one second at a time, so that React cannot batch updates of different seconds. */
async function countCommits(app, durationSec) {
  const initialCount = app.getCommitCount();
  for (let second = 0; second < durationSec; second++) {
    await app.runAction(() => app.phone.clock.advanceBy(1000));
  }
  return app.getCommitCount() - initialCount;
}

it('renders once a minute when idle', async () => {
  const app = await renderBedside();

  expect(await countCommits(app, 180)).toBe(3);
});

it('does not render at the steps of a ramp', async () => {
  const app = await renderBedside();
  await app.runAction(() =>
    app.phone.health.addSamples([createSleepSample('deep', '22:05', '22:10')]),
  );
  await screen.findByText('Deep sleep');

  const commitCount = await countCommits(app, 55);

  expect(app.phone.home.writes.length).toBeGreaterThan(40);
  expect(commitCount).toBe(0);
});

it('ends the night on a VoiceOver double tap', async () => {
  const app = await renderBedside();

  await app.runAction(() =>
    fireEvent(screen.getByRole('button', { name: 'End night' }), 'accessibilityTap'),
  );

  expect(app.services.nightController.store.getState().night).toBeNull();
});
