import { AlarmScenario } from '../../../dev/testing/alarm-scenario';
import { parseTime } from '../../../dev/testing/test-phone';
import { MINUTE_MS } from '../../domain/time/duration';

const HAPTIC_ONLY = { hapticOnly: true };

/** The watch app was opened in the evening. `motionTimes` are the ends of epochs with movement. */
async function createWatchNight(alarm = {}, motionTimes = [], setup = {}) {
  const scenario = await AlarmScenario.createNight({ alarm, ...setup });
  const { app } = scenario.phone.watch;
  app.alarm.setMotion(motionTimes.map((time) => ({ at: parseTime(time), motionPeakG: 0.3 })));
  app.openApp();
  app.setState('background');
  await scenario.advanceTo('23:01');
  return scenario;
}

function delayCommands(scenario, delaysMin) {
  scenario.phone.watch.transport.getDelaysMs = ({ type }) =>
    type === 'command' ? delaysMin.map((delayMin) => delayMin * MINUTE_MS) : [0];
}

const APP_STATES = [
  ['in the foreground', () => undefined],
  ['suspended', ({ phone }) => phone.lockPhone()],
  ['terminated', ({ phone }) => phone.terminateApp()],
];

describe('haptic only', () => {
  it('rings early on the watch alone', async () => {
    const scenario = await createWatchNight(HAPTIC_ONLY);

    await scenario.deliverSample('core', '06:41');
    await scenario.advanceTo('07:01');

    expect(scenario.listRings()).toEqual(['06:41 watch']);
  });

  it('rings the watch at the target and the phone 2 min later', async () => {
    const scenario = await createWatchNight(HAPTIC_ONLY);

    await scenario.advanceTo('09:00');

    expect(scenario.listRings()).toEqual(['07:00 watch', '07:02 system']);
  });

  it('rings the phone at 07:02 when the watch dies at 04:00', async () => {
    const scenario = await createWatchNight(HAPTIC_ONLY);
    await scenario.advanceTo('04:00');
    scenario.phone.watch.app.setState('dead');
    await scenario.deliverSample('awake', '06:41');

    await scenario.advanceTo('09:00');

    expect(scenario.listRings()).toEqual(['07:02 system']);
  });

  it('tries the watch again at the next observation', async () => {
    const scenario = await createWatchNight(HAPTIC_ONLY);
    const { transport } = scenario.phone.watch;
    transport.getDelaysMs = () => [];
    await scenario.deliverSample('core', '06:41');

    transport.getDelaysMs = () => [0];
    await scenario.deliverSample('core', '06:47');

    expect(scenario.listRings()).toEqual(['06:47 watch']);
  });

  it('rings the phone at 07:02 without Start night or the watch app', async () => {
    const scenario = await AlarmScenario.createEvening({ alarm: HAPTIC_ONLY });
    scenario.phone.terminateApp();

    await scenario.advanceTo('09:00');

    expect(scenario.listRings()).toEqual(['07:02 system']);
  });

  it('is confirmed only for the target that the watch has scheduled', async () => {
    const scenario = await createWatchNight(HAPTIC_ONLY);
    expect(scenario.getState().isWatchConfirmed).toBe(true);

    await scenario.saveAlarm({ targetTime: '08:00' });

    expect(scenario.getState().isWatchConfirmed).toBe(false);
  });

  it('snoozes the backup for 9 min once the phone is ringing', async () => {
    const scenario = await AlarmScenario.createNight({ alarm: HAPTIC_ONLY });
    await scenario.advanceTo('07:03');

    await scenario.controller.snoozeAlarm();
    await scenario.advanceTo('09:00');

    expect(scenario.listRings()).toEqual(['07:02 system', '07:12 system']);
  });
});

it('records the first motion inside the window as a ring of the watch', async () => {
  const scenario = await createWatchNight({}, ['06:29', '06:44']);

  await scenario.advanceTo('06:45');

  expect(await scenario.listStoredFirings()).toEqual([
    { at: parseTime('06:44'), source: 'watch', reason: 'motion' },
  ]);
});

it('ignores watch motion until the sunrise has finished', async () => {
  const actions = [{ deviceId: 'lamp', attribute: 'brightness', value: 60 }];
  const scenario = await createWatchNight({}, ['06:35', '06:44'], {
    devices: [{ id: 'lamp', serviceType: 'lightbulb', power: false, brightness: 100 }],
    recipes: [{ name: 'Sunrise', triggerStage: 'wake_window', transitionSec: 600, actions }],
  });
  await scenario.deliverSample('deep', '01:00');

  await scenario.advanceTo('06:45');

  expect(scenario.listRings()).toEqual(['06:44 watch']);
});

it('silences the watch on Stop on the phone', async () => {
  const scenario = await createWatchNight({}, ['06:44']);
  await scenario.advanceTo('06:45');

  await scenario.controller.stopAlarm();
  await scenario.advanceTo('06:46');

  expect(scenario.phone.watch.app.alarm.phase).not.toBe('ringing');
});

describe.each(APP_STATES)('with the app %s', (_name, setAppState) => {
  it('skips only that morning on Stop on the watch', async () => {
    const scenario = await createWatchNight({}, ['06:44']);
    await setAppState(scenario);
    await scenario.advanceTo('06:45');

    scenario.phone.watch.app.stopAlarm();
    scenario.phone.watch.app.setState('not_running');
    await scenario.advanceTo('09:00', 1);

    expect(scenario.listRings()).toEqual(['06:44 watch', '+1d 07:00 system']);
  });

  it('silences the system alarm on Stop on the watch', async () => {
    const scenario = await createWatchNight();
    await setAppState(scenario);
    await scenario.advanceTo('07:01');

    scenario.phone.watch.app.stopAlarm();

    expect(scenario.phone.alarms.isRinging()).toBe(false);
  });

  it('ends the night at the time of Stop on the watch', async () => {
    const scenario = await createWatchNight({}, ['06:44']);
    await setAppState(scenario);
    await scenario.advanceTo('06:45');

    scenario.phone.watch.app.stopAlarm();
    await scenario.advanceTo('08:00');
    await scenario.launchApp();

    expect(await scenario.findNightEndAt()).toBe(parseTime('06:45'));
  });

  it('moves the haptic-only backup on Snooze on the watch', async () => {
    const scenario = await createWatchNight(HAPTIC_ONLY);
    await setAppState(scenario);
    await scenario.advanceTo('07:01');

    scenario.phone.watch.app.snoozeAlarm();
    await scenario.advanceTo('09:00');

    expect(scenario.listRings()).toEqual(['07:00 watch', '07:10 watch', '07:12 system']);
  });
});

describe('with unreliable messages', () => {
  it('rings the phone when a Stop is lost', async () => {
    const scenario = await createWatchNight({}, ['06:44']);
    await scenario.advanceTo('06:45');
    delayCommands(scenario, []);

    scenario.phone.watch.app.stopAlarm();
    await scenario.advanceTo('09:00');

    expect(scenario.listRings()).toEqual(['06:44 watch', '07:00 system']);
  });

  it.each(APP_STATES)(
    'ignores a Stop that is a day late with the app %s',
    async (_name, setAppState) => {
      const scenario = await createWatchNight();
      await setAppState(scenario);
      await scenario.advanceTo('07:01');
      delayCommands(scenario, [24 * 60]);

      scenario.phone.watch.app.stopAlarm();
      await scenario.advanceTo('07:02', 1);

      expect(scenario.phone.alarms.isRinging()).toBe(true);
    },
  );

  it('ignores a copy of a skip after the alarm was saved again', async () => {
    const scenario = await createWatchNight();
    await scenario.advanceTo('03:00');
    delayCommands(scenario, [0, 60]);
    scenario.phone.watch.app.endNight({ skipAlarm: true });
    await scenario.advanceTo('03:05');

    await scenario.saveAlarm({});
    scenario.phone.terminateApp();
    await scenario.advanceTo('09:00');

    expect(scenario.listRings()).toContain('07:00 system');
  });

  it('keeps the backup when a Snooze arrives after its own end', async () => {
    const scenario = await createWatchNight({}, ['06:35']);
    await scenario.advanceTo('06:36');
    delayCommands(scenario, [15]);

    scenario.phone.watch.app.snoozeAlarm();
    await scenario.advanceTo('09:00');

    expect(scenario.listRings()).toEqual(['06:35 watch', '06:45 watch', '07:00 system']);
  });

  it('counts a late and repeated Snooze from the time of the tap', async () => {
    const scenario = await createWatchNight({}, ['06:35']);
    await scenario.advanceTo('06:36');
    delayCommands(scenario, [2, 5]);

    scenario.phone.watch.app.snoozeAlarm();
    await scenario.advanceTo('06:42');

    expect(scenario.getState().snoozeEndAt).toBe(parseTime('06:45'));
  });
});
