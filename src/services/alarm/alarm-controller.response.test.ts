import { AlarmScenario } from '../../../dev/testing/alarm-scenario';
import { parseTime } from '../../../dev/testing/test-phone';

function listDailyRings(dayCount) {
  return Array.from({ length: dayCount }, (_, index) => `+${index + 1}d 07:00 system`);
}

async function createEarlyRing(time = '06:41') {
  const scenario = await AlarmScenario.createNight();
  await scenario.deliverSample('awake', time);
  return scenario;
}

describe('Stop', () => {
  it('is silent at 07:00 and rings on every later day without the app', async () => {
    const scenario = await createEarlyRing();
    await scenario.advanceTo('06:42');

    await scenario.controller.stopAlarm();
    scenario.phone.terminateApp();
    await scenario.advanceTo('09:00', 56);

    expect(scenario.listRings()).toEqual(['06:41 tone', ...listDailyRings(56)]);
  });

  it('restores the weekly alarm at a later Stop without the app', async () => {
    const scenario = await createEarlyRing();
    await scenario.controller.stopAlarm();
    scenario.phone.terminateApp();
    await scenario.advanceTo('07:01', 1);

    scenario.phone.alarms.stopRinging();
    await scenario.advanceTo('09:00', 120);

    expect(scenario.listRings()).toEqual(['06:41 tone', ...listDailyRings(120)]);
  });

  it('silences the tone and ends the night', async () => {
    const scenario = await createEarlyRing();

    await scenario.controller.stopAlarm();
    await scenario.advanceTo('06:42');

    expect(scenario.phone.audio.isAlarmTonePlaying).toBe(false);
    expect(scenario.isNightActive()).toBe(false);
  });

  it('silences the system alarm from the ringing screen', async () => {
    const scenario = await AlarmScenario.createNight();
    await scenario.advanceTo('07:05');

    await scenario.controller.stopAlarm();

    expect(scenario.phone.alarms.isRinging()).toBe(false);
  });

  it('does not skip the next morning on a double tap', async () => {
    const scenario = await createEarlyRing();

    await scenario.controller.stopAlarm();
    await scenario.advanceTo('06:41:01');
    await scenario.controller.stopAlarm();

    expect(scenario.getState().nextWindow.targetAt).toBe(parseTime('07:00', 1));
  });

  it.each(['07:01', '07:45'])('ends the night from the system alarm at %s', async (time) => {
    const scenario = await AlarmScenario.createNight();
    await scenario.advanceTo(time);

    scenario.phone.alarms.stopRinging();
    await scenario.advanceTo('08:00');

    expect(await scenario.findNightEndAt()).toBe(parseTime(time));
  });

  it('ends the night at the time of a tap that the app finds at its next launch', async () => {
    const scenario = await AlarmScenario.createNight();
    scenario.phone.terminateApp();
    await scenario.advanceTo('07:01');
    scenario.phone.alarms.stopRinging();
    await scenario.advanceTo('07:20');

    await scenario.launchApp();

    expect(await scenario.findNightEndAt()).toBe(parseTime('07:01'));
  });

  it('does not ring from an overdue timer when the phone is unlocked afterwards', async () => {
    const scenario = await AlarmScenario.createNight();
    await scenario.phone.lockPhone();
    await scenario.deliverSample('awake', '06:41');
    await scenario.advanceTo('07:01');
    scenario.phone.alarms.stopRinging();

    await scenario.phone.unlockPhone();
    await scenario.advanceTo('09:00');

    expect(scenario.listRings()).toEqual(['07:00 system']);
  });

  it('does not end the following night', async () => {
    const scenario = await AlarmScenario.createNight();
    await scenario.advanceTo('07:01');
    scenario.phone.alarms.stopRinging();
    await scenario.startNight('08:00');

    await scenario.launchApp();

    expect(scenario.isNightActive()).toBe(true);
  });
});

describe('Snooze', () => {
  it.each([
    ['06:41', '06:50'],
    ['06:55', '07:04'],
  ])('moves the system alarm from a ring at %s to %s', async (ringTime, expectedTime) => {
    const scenario = await createEarlyRing(ringTime);

    await scenario.controller.snoozeAlarm();
    await scenario.advanceTo('09:00');

    expect(scenario.listRings()).toEqual([`${ringTime} tone`, `${expectedTime} system`]);
  });

  it('is silent and keeps the night active', async () => {
    const scenario = await createEarlyRing();

    await scenario.controller.snoozeAlarm();

    expect(scenario.getState()).toMatchObject({
      phase: 'snoozed',
      snoozeEndAt: parseTime('06:50'),
    });
    expect(scenario.phone.audio.isAlarmTonePlaying).toBe(false);
    expect(scenario.isNightActive()).toBe(true);
  });

  it.each([
    ['a termination', (scenario) => scenario.phone.terminateApp()],
    ['a restart', (scenario) => scenario.launchApp()],
  ])('rings again, and on the next day, after %s', async (_name, interruptApp) => {
    const scenario = await createEarlyRing('06:55');
    await scenario.controller.snoozeAlarm();
    await scenario.advanceTo('07:01');

    await interruptApp(scenario);
    await scenario.advanceTo('09:00', 1);

    expect(scenario.listRings()).toEqual(['06:55 tone', '07:04 system', '+1d 07:00 system']);
  });

  it('rings once 9 min after Snooze on the system alarm', async () => {
    const scenario = await AlarmScenario.createNight();
    await scenario.advanceTo('07:01');

    scenario.phone.alarms.snoozeRinging();
    await scenario.advanceTo('09:00');

    expect(scenario.listRings()).toEqual(['07:00 system', '07:10 system']);
  });

  it('moves the backup from the system alarm while JavaScript is suspended', async () => {
    const scenario = await AlarmScenario.createNight();
    scenario.phone.appProcess.setState('background');
    await scenario.deliverSample('awake', '06:54');
    await scenario.phone.lockPhone();
    await scenario.advanceTo('06:55');

    scenario.phone.alarms.snoozeRinging();
    await scenario.advanceTo('09:00');

    expect(scenario.listRings()).toEqual(['06:54:02 system', '07:04 system']);
  });

  it('continues a series of snoozes that began while the app was terminated', async () => {
    const scenario = await AlarmScenario.createNight();
    scenario.phone.terminateApp();
    for (const time of ['07:01', '07:11', '07:21', '07:31', '07:41']) {
      await scenario.advanceTo(time);
      scenario.phone.alarms.snoozeRinging();
    }

    await scenario.launchApp();

    expect(scenario.getState()).toMatchObject({
      phase: 'snoozed',
      snoozeEndAt: parseTime('07:50'),
    });
  });
});

describe('End night before the alarm', () => {
  it.each([
    [true, ['+1d 07:00 system']],
    [false, ['07:00 system', '+1d 07:00 system']],
  ])('with skipAlarm %s leaves the rings %j', async (skipAlarm, expected) => {
    const scenario = await AlarmScenario.createNight();
    await scenario.advanceTo('05:30');

    await scenario.services.nightController.endNight({ skipAlarm });
    await scenario.advanceTo('09:00', 1);

    expect(scenario.listRings()).toEqual(expected);
  });

  it('never skips a morning after the night', async () => {
    const scenario = await AlarmScenario.createNight();
    await scenario.advanceTo('08:00');

    await scenario.services.nightController.endNight({ skipAlarm: true });

    expect(scenario.getState().nextWindow.targetAt).toBe(parseTime('07:00', 1));
  });
});

it('rings, snoozes and stops with a full disk', async () => {
  const scenario = await AlarmScenario.createNight();
  await scenario.advanceTo('06:41');
  scenario.phone.storage.isDiskFull = true;
  const observedAt = parseTime('06:41');

  await scenario.controller.handleObservation({ stage: 'core', source: 'estimate', observedAt });
  await scenario.controller.snoozeAlarm();
  await scenario.advanceTo('06:51');
  await scenario.controller.stopAlarm();
  await scenario.advanceTo('09:00', 1);

  expect(scenario.listRings()).toEqual(['06:41 tone', '06:50 system', '+1d 07:00 system']);
});
