import { NightPlayer, PLAYBACK_SPEEDS } from './night-player';
import { planGeneratedNight } from './playback-plan';
import { addSampleDevices } from '../../fakes/sample-home';
import { createTestPhone, parseTime } from '../../testing/test-phone';
import { HealthJournal } from '../persistence/health-journal';

let phone, journal, player, clockSpeed;

beforeEach(async () => {
  phone = await createTestPhone();
  addSampleDevices(phone.home);
  journal = new HealthJournal(phone.health);
  player = new NightPlayer({ phone, setClockSpeed: (speed) => (clockSpeed = speed) }, journal);
  phone.clock.events.on('advance', () => player.updateClockSpeed());
  player.loadPlan(
    planGeneratedNight({ seed: 1, bedtimeAt: parseTime('22:00'), wakeAt: parseTime('07:00') }),
  );
  player.resumePlayback();
});

it('slows the clock only while a device is being written', async () => {
  phone.home.applyWrite({ deviceId: 'lamp', characteristic: 'brightness', value: 29 }, 'app');

  await phone.clock.advanceTo(parseTime('22:00:10'));
  const rampSpeed = clockSpeed;
  await phone.clock.advanceTo(parseTime('22:01'));

  expect([rampSpeed, clockSpeed]).toEqual([PLAYBACK_SPEEDS.ramping, PLAYBACK_SPEEDS.sleeping]);
});

it('writes the stages to Health as one batch after waking', async () => {
  await phone.clock.advanceTo(parseTime('07:07'));
  const earlyEntries = journal.entries;
  await phone.clock.advanceTo(parseTime('07:08'));

  expect([earlyEntries.length, journal.entries.length]).toEqual([0, 1]);
});

it('returns to real time after the last delivery', async () => {
  await phone.clock.advanceTo(parseTime('07:08'));

  expect([player.getPhase(), clockSpeed]).toEqual(['idle', 1]);
});

it('drops the sleep after an early end of the night', async () => {
  await phone.clock.advanceTo(parseTime('03:00'));

  player.handleNightEnd();
  await phone.clock.advanceTo(parseTime('03:08'));

  const endTimes = journal.entries[0].samples.map(({ endAt }) => endAt);
  expect(Math.max(...endTimes)).toBe(parseTime('03:00'));
});

it('keeps a chosen speed while paused', async () => {
  player.pausePlayback(10);

  await phone.clock.advanceTo(parseTime('23:00'));

  expect([player.getPhase(), clockSpeed]).toEqual(['paused', 10]);
});
