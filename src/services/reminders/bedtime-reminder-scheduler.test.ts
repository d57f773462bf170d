import { createTimeZone } from '../../../dev/fakes/time-zone';
import { createTestApp } from '../../../dev/testing/test-app';
import { parseTime } from '../../../dev/testing/test-phone';

let app;
let phone;

beforeEach(async () => {
  app = await createTestApp({ startAt: parseTime('19:00'), alarm: {} });
  phone = app.phone;
  phone.notifier.setPermission('granted');
  await app.services.settings.updateSettings({ isBedtimeReminderEnabled: true });
  await phone.clock.waitForIdle();
});

async function findNextReminderAt() {
  await phone.clock.waitForIdle();
  return phone.notifier.listScheduled('bedtime').at(0)?.schedule.at ?? null;
}

it('delivers a reminder that opens Tonight while the app does not run', async () => {
  phone.terminateApp();

  await phone.clock.advanceTo(parseTime('23:00'));

  expect(phone.notifier.deliveries).toMatchObject([{ at: parseTime('22:00'), path: '/' }]);
});

it('follows the goal', async () => {
  await app.services.settings.updateSettings({ goalMin: 420 });

  expect(await findNextReminderAt()).toBe(parseTime('23:00'));
});

it('follows the alarm', async () => {
  const { alarmController } = app.services;

  await alarmController.saveAlarm({
    ...alarmController.store.getState().alarm,
    targetTime: '06:00',
  });

  expect(await findNextReminderAt()).toBe(parseTime('21:00'));
});

it('follows the time zone', async () => {
  await phone.lockPhone();
  phone.setTimeZone(createTimeZone('America/Los_Angeles'));

  await app.openApp();

  expect(await findNextReminderAt()).toBe(Date.parse('2027-01-10T22:00-08:00'));
});

it('skips the reminder of a night that has started', async () => {
  await app.services.nightController.startNight();

  expect(await findNextReminderAt()).toBe(parseTime('22:00', 1));
});

it('restores the reminder after an accidental Start', async () => {
  await app.services.nightController.startNight();

  await app.services.nightController.endNight({ skipAlarm: false });

  expect(await findNextReminderAt()).toBe(parseTime('22:00'));
});

it('schedules nothing once it is switched off', async () => {
  await app.services.settings.updateSettings({ isBedtimeReminderEnabled: false });

  expect(await findNextReminderAt()).toBeNull();
});

it('catches up when notifications are allowed again', async () => {
  phone.notifier.setPermission('denied');
  await app.services.settings.updateSettings({ goalMin: 420 });
  await phone.lockPhone();
  phone.notifier.setPermission('granted');

  await app.openApp();

  expect(await findNextReminderAt()).toBe(parseTime('23:00'));
});

it('is removed by Delete data', async () => {
  await app.runtime.deleteAllData();

  expect(await findNextReminderAt()).toBeNull();
});
