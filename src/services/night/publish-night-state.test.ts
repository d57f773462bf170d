import { createRecipe, LAMP } from '../../../dev/testing/home-fixtures';
import { createTestApp } from '../../../dev/testing/test-app';
import { parseTime } from '../../../dev/testing/test-phone';

it.each([
  ['light', '06:35'],
  ['ignore', '06:30'],
])('with the sunrise lamp set to %s, lets motion ring the alarm from %s', async (role, time) => {
  const recipes = [createRecipe('wake_window', { 'lamp.brightness': 40 }, { transitionSec: 300 })];
  const { phone, services } = await createTestApp({ alarm: {}, devices: [LAMP], recipes });
  services.healthAccess.recordHeartRate(phone.clock.now());
  await services.nightController.startNight();

  await services.deviceRegistry.setRole(LAMP.id, role);

  expect(services.alarmController.store.getState().watchAlarm.motionStartAt).toBe(parseTime(time));
});
