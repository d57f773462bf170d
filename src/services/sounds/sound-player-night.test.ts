import { createTestApp } from '../../../dev/testing/test-app';
import { parseTime } from '../../../dev/testing/test-phone';

async function startUntimedRain() {
  const app = await createTestApp({ alarm: { targetTime: '07:00' } });
  await app.services.soundPlayer.setTimer(null);
  await app.services.soundPlayer.playSound('rain');
  return app;
}

it.each([
  ['during a night', true],
  ['without a night', false],
])('plays on a locked phone until the alarm rings %s', async (_, isNightStarted) => {
  const { phone, services } = await startUntimedRain();
  if (isNightStarted) await services.nightController.startNight();
  await phone.lockPhone();
  await phone.clock.advanceTo(parseTime('06:59:59'));
  expect(phone.audio.getPlayingLoop()?.sound).toBe('rain');

  await phone.clock.advanceTo(parseTime('07:00:05'));

  expect(phone.audio.playback).toBeNull();
});

it('stops when all data is deleted', async () => {
  const { phone, runtime } = await startUntimedRain();

  await runtime.deleteAllData();

  expect(phone.audio.playback).toBeNull();
});
