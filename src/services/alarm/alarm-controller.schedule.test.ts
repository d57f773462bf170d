import { createTimeZone } from '../../../dev/fakes/time-zone';
import { AlarmScenario } from '../../../dev/testing/alarm-scenario';
import { parseTime } from '../../../dev/testing/test-phone';
import { HOUR_MS } from '../../domain/time/duration';

describe('saving', () => {
  it('reports system delivery after reading the alarms back', async () => {
    const scenario = await AlarmScenario.createEvening();

    expect(scenario.getState().delivery).toBe('system');
    expect(scenario.phone.notifier.listScheduled('alarm')).toEqual([]);
  });

  it.each(['error', 'ignored'])('falls back to a notification on the fault "%s"', async (fault) => {
    const scenario = await AlarmScenario.createEvening({ alarm: { enabled: false } });
    scenario.phone.alarms.schedulingFault = fault;

    await scenario.saveAlarm({ enabled: true });

    expect(scenario.getState().delivery).toBe('notification');
  });

  it('removes every system alarm when the alarm is switched off', async () => {
    const scenario = await AlarmScenario.createNight();

    await scenario.saveAlarm({ enabled: false });

    expect(scenario.getState().delivery).toBe('off');
    expect(scenario.phone.alarms.listAlarms()).toEqual([]);
  });

  it('rejects an invalid alarm and keeps the old one', async () => {
    const scenario = await AlarmScenario.createEvening();

    await expect(scenario.saveAlarm({ targetTime: '25:00' })).rejects.toThrow('targetTime');

    expect(scenario.getState().alarm.targetTime).toBe('07:00');
  });

  it('rejects an edit on a full disk and rings the old alarm', async () => {
    const scenario = await AlarmScenario.createEvening();
    scenario.phone.storage.isDiskFull = true;

    await expect(scenario.saveAlarm({ targetTime: '06:00' })).rejects.toThrow('disk is full');
    await scenario.advanceTo('09:00');

    expect(scenario.listRings()).toEqual(['07:00 system']);
  });

  it('moves the window on an edit during the night', async () => {
    const scenario = await AlarmScenario.createNight();
    await scenario.advanceTo('03:00');

    await scenario.saveAlarm({ targetTime: '08:00' });
    await scenario.deliverSample('core', '06:41');
    await scenario.deliverSample('core', '07:41');

    expect(scenario.listRings()).toEqual(['07:41 tone']);
  });

  it.each([
    [{ windowMin: 10 }, ['06:41 tone']],
    [{ targetTime: '07:05' }, ['06:41 tone', '07:05 system']],
  ])('after Stop, the edit %j leaves the rings %j', async (changes, expected) => {
    const scenario = await AlarmScenario.createNight();
    await scenario.deliverSample('awake', '06:41');
    await scenario.controller.stopAlarm();

    await scenario.saveAlarm(changes);
    await scenario.advanceTo('09:00');

    expect(scenario.listRings()).toEqual(expected);
  });

  it('keeps a snooze when the time is unchanged', async () => {
    const scenario = await AlarmScenario.createNight();
    await scenario.advanceTo('07:01');
    await scenario.controller.snoozeAlarm();

    await scenario.saveAlarm({ weekdays: [1, 2] });
    await scenario.advanceTo('09:00');

    expect(scenario.listRings()).toEqual(['07:00 system', '07:10 system']);
  });
});

describe('without alarm permission', () => {
  async function createDeniedScenario() {
    const scenario = await AlarmScenario.createNight({ alarm: { enabled: false } });
    scenario.phone.alarms.setPermission('denied');
    await scenario.saveAlarm({ enabled: true });
    return scenario;
  }

  it('delivers a notification at the target', async () => {
    const scenario = await createDeniedScenario();
    scenario.phone.terminateApp();

    await scenario.advanceTo('09:00');

    expect(scenario.listRings()).toEqual(['07:00 notification']);
  });

  it('also plays the tone, which a muted phone does not silence, while the app runs', async () => {
    const scenario = await createDeniedScenario();

    await scenario.advanceTo('07:01');

    expect(scenario.listRings().sort()).toEqual(['07:00 notification', '07:00 tone']);
  });

  it('skips only the notification of a stopped morning', async () => {
    const scenario = await createDeniedScenario();
    await scenario.deliverSample('awake', '06:41');

    await scenario.controller.stopAlarm();
    scenario.phone.terminateApp();
    await scenario.advanceTo('09:00', 1);

    expect(scenario.listRings()).toEqual(['06:41 tone', '+1d 07:00 notification']);
  });

  it('switches to system alarms on returning from Settings', async () => {
    const scenario = await createDeniedScenario();
    await scenario.phone.lockPhone();
    scenario.phone.alarms.setPermission('granted');

    await scenario.phone.unlockPhone();
    await scenario.advanceTo('09:00');

    expect(scenario.listRings()).toEqual(['07:00 system']);
  });

  it('reports a failure when notifications are denied too', async () => {
    const scenario = await createDeniedScenario();
    scenario.phone.notifier.setPermission('denied');

    await scenario.controller.refreshAlarm();

    expect(scenario.getState().delivery).toBe('failed');
  });
});

describe('wall-clock time', () => {
  it.each([
    ['07:00', '2027-03-14T03:00Z', '2027-03-14T11:00Z'],
    ['07:00', '2027-11-07T02:00Z', '2027-11-07T12:00Z'],
    ['02:30', '2027-03-14T03:00Z', '2027-03-14T07:30Z'],
    ['01:30', '2027-11-07T02:00Z', '2027-11-07T05:30Z'],
  ])('rings %s once in the night from %s, at %s', async (targetTime, start, expected) => {
    const startAt = Date.parse(start);
    const scenario = await AlarmScenario.createEvening({ alarm: { targetTime }, startAt });
    await scenario.services.nightController.startNight();

    await scenario.phone.clock.advanceBy(12 * HOUR_MS);

    expect(scenario.rings).toEqual([{ at: Date.parse(expected), output: 'system' }]);
  });

  it('moves the window with a change of time zone during the night', async () => {
    const scenario = await AlarmScenario.createNight();
    await scenario.advanceTo('03:00');

    scenario.phone.setTimeZone(createTimeZone('America/Halifax'));
    await scenario.deliverSample('core', '05:41');
    await scenario.advanceTo('09:00');

    expect(scenario.listRings()).toEqual(['05:41 tone', '06:00 system']);
  });

  it('does not ring at the old instant after a change to an earlier zone', async () => {
    const scenario = await AlarmScenario.createNight();

    scenario.phone.setTimeZone(createTimeZone('America/Chicago'));
    await scenario.advanceTo('09:00');

    expect(scenario.listRings()).toEqual(['08:00 system']);
  });

  it('keeps the original instant for a sleeper when the change jumps over the target', async () => {
    const scenario = await AlarmScenario.createNight();
    await scenario.advanceTo('04:00');

    scenario.phone.setTimeZone(createTimeZone('Europe/London'));
    await scenario.controller.refreshAlarm();
    await scenario.advanceTo('09:00');

    expect(scenario.rings).toEqual([{ at: parseTime('07:00'), output: 'system' }]);
  });

  it('rings the next morning after the clock was a week ahead', async () => {
    const scenario = await AlarmScenario.createEvening();
    const nowSpy = jest
      .spyOn(scenario.services.clock, 'now')
      .mockReturnValue(parseTime('12:00', 7));
    await scenario.controller.refreshAlarm();
    nowSpy.mockRestore();

    await scenario.controller.refreshAlarm();

    expect(scenario.getState().nextWindow.targetAt).toBe(parseTime('07:00'));
  });
});

it('removes a ringing system alarm with the rest on Delete data', async () => {
  const scenario = await AlarmScenario.createNight();
  await scenario.advanceTo('07:01');

  await scenario.controller.removeExternalData();

  expect(scenario.phone.alarms.listAlarms()).toEqual([]);
});
