import { HOUR_MS } from '../../src/domain/time/duration';
import { parseTime } from '../testing/test-phone';
import { createContextContent, createWatchAlarm, launchWatchLink } from '../testing/watch-fixtures';

/** Sets a 07:00 alarm, with the watch app opened and then left in the background. */
async function prepareAlarm(motionTimes = []) {
  const link = await launchWatchLink();
  const { app } = link.phone.watch;
  const motion = motionTimes.map((time) => ({ at: parseTime(time), motionPeakG: 0.5 }));
  app.setSignals({ heartRate: [], motion });
  await link.watchLink.publishContext(createContextContent({ alarm: createWatchAlarm() }));
  app.openApp();
  app.setState('background');
  return link;
}

it('delivers all signals up to each interval, counted from the start of the night', async () => {
  const { phone, watchLink, emittedSignals } = await launchWatchLink();
  const heartRate = ['22:10', '22:22', '22:23'].map((time) => ({ at: parseTime(time), bpm: 60 }));
  phone.watch.app.setSignals({ heartRate, motion: [] }, 900);
  phone.watch.app.openApp();
  await phone.clock.advanceTo(parseTime('22:07'));
  const night = { startAt: parseTime('22:07'), observation: null };
  await watchLink.publishContext(createContextContent({ night }));

  await phone.clock.advanceTo(parseTime('22:36:59'));

  expect(emittedSignals).toEqual([{ heartRate: heartRate.slice(0, 2), motion: [] }]);
});

it('rings once, at the first motion after the sunrise', async () => {
  const { phone } = await prepareAlarm(['06:20', '06:40', '06:44:30', '06:50']);

  await phone.clock.advanceTo(parseTime('08:00'));

  expect(phone.watch.firings).toMatchObject([{ at: parseTime('06:44:30'), reason: 'motion' }]);
});

it('rings at the target without motion', async () => {
  const { phone } = await prepareAlarm();

  await phone.clock.advanceTo(parseTime('08:00'));

  expect(phone.watch.firings).toMatchObject([{ at: parseTime('07:00'), reason: 'deadline' }]);
});

it('rings again 9 min after Snooze', async () => {
  const { phone } = await prepareAlarm(['06:55', '06:58']);
  await phone.clock.advanceTo(parseTime('06:56'));

  phone.watch.app.snoozeAlarm();
  phone.watch.app.setState('background');
  await phone.clock.advanceTo(parseTime('08:00'));

  expect(phone.watch.firings.map(({ at }) => at)).toEqual([parseTime('06:55'), parseTime('07:05')]);
});

it('does not ring with an empty battery', async () => {
  const { phone } = await prepareAlarm();

  phone.watch.app.setState('dead');
  await phone.clock.advanceTo(parseTime('08:00'));

  expect(phone.watch.firings).toEqual([]);
});

it('neither confirms nor rings an alarm that moved while its app was in the background', async () => {
  const { phone, watchLink } = await prepareAlarm();
  const alarm = createWatchAlarm({
    windowStartAt: parseTime('08:30'),
    motionStartAt: parseTime('08:30'),
    targetAt: parseTime('09:00'),
  });

  await watchLink.publishContext(createContextContent({ alarm }));
  await phone.clock.advanceTo(parseTime('10:00'));

  expect(watchLink.store.getState().confirmedTargetAt).toBeNull();
  expect(phone.watch.firings).toEqual([]);
});

it.each([
  ['06:29', false],
  ['06:35', true],
])('answers a ring request at %s with isOk %s', async (time, isOk) => {
  const { phone, context } = await prepareAlarm();
  await phone.clock.advanceTo(parseTime(time));

  const result = await context.watchSession.sendHaptic();

  expect(result.isOk()).toBe(isOk);
});

it('does not skip an alarm that is 16 h after the start of the night', async () => {
  const { phone, watchLink } = await prepareAlarm();
  const alarm = createWatchAlarm();
  const night = { startAt: alarm.targetAt - 16 * HOUR_MS, observation: null };
  await watchLink.publishContext(createContextContent({ alarm, night }));

  phone.watch.app.endNight({ skipAlarm: true });

  expect(phone.watch.app.alarm.phase).toBe('scheduled');
});

it('passes Stop to the native side while the phone app is terminated', async () => {
  const { phone } = await prepareAlarm(['06:41']);
  const dismissedTargets = [];
  phone.watch.events.on('alarmDismissal', (targetAt) => dismissedTargets.push(targetAt));
  phone.terminateApp();
  await phone.clock.advanceTo(parseTime('06:42'));

  phone.watch.app.stopAlarm();

  expect(dismissedTargets).toEqual([parseTime('07:00')]);
});
