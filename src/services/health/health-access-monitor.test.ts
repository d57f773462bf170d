import { HistoryTestApp } from '../../../dev/testing/history-test-app';
import { createBiometricSample, createSleepSample } from '../../../dev/testing/sleep-fixtures';

const RECENT_SLEEP = createSleepSample('core', '23:00', '06:00', { dayOffset: -1 });

let app;

beforeEach(async () => {
  app = await HistoryTestApp.launch();
});

function getAccess() {
  return app.services.healthAccess.store.getState().access;
}

it.each([
  ['no_data', 'no sample', []],
  ['no_data', 'only HRV', [createBiometricSample('hrv', '03:00', 48, -1)]],
  [
    'no_data',
    'heart rate from 31 days ago',
    [createBiometricSample('heartRate', '22:00', 55, -31)],
  ],
  [
    'receiving',
    'heart rate from 29 days ago',
    [createBiometricSample('heartRate', '22:00', 55, -29)],
  ],
  ['receiving', 'recent sleep', [RECENT_SLEEP]],
])('is %s at launch with %s', async (expectedAccess, _name, samples) => {
  await app.deliverSamples(samples);

  await app.relaunch();

  expect(getAccess()).toBe(expectedAccess);
});

it('shows a denial as no_data', async () => {
  app.phone.health.setAccessDenied(true);
  await app.deliverSamples([RECENT_SLEEP]);

  await app.services.healthAccess.requestAccess();

  expect(getAccess()).toBe('no_data');
});

it('notices at the next foreground that access was granted', async () => {
  app.phone.health.setAccessDenied(true);
  await app.deliverSamples([RECENT_SLEEP]);
  await app.phone.lockPhone();
  app.phone.health.setAccessDenied(false);

  await app.phone.unlockPhone();

  expect(getAccess()).toBe('receiving');
});

it('notices at the next foreground that access was revoked', async () => {
  await app.deliverSamples([RECENT_SLEEP]);
  await app.phone.lockPhone();
  app.phone.health.setAccessDenied(true);

  await app.phone.unlockPhone();

  expect(getAccess()).toBe('no_data');
});

it('is receiving by the time the first delivery is emitted', async () => {
  let accessAtDelivery;
  app.services.healthSync.events.on('sleepSamples', () => (accessAtDelivery = getAccess()));

  await app.deliverSamples([RECENT_SLEEP]);

  expect(accessAtDelivery).toBe('receiving');
});

it('remembers heart rate from the watch across a restart', async () => {
  app.services.healthAccess.recordHeartRate(app.phone.clock.now());
  await app.phone.clock.waitForIdle();

  await app.relaunch();

  expect(getAccess()).toBe('receiving');
});

it('does not take a locked store for a denial', async () => {
  app.phone.health.failureCode = 'locked';

  await app.relaunch();

  expect(getAccess()).toBe('unknown');
});

it('shows no permission sheet at launch', () => {
  expect(app.phone.health.isAccessRequested).toBe(false);
});
