import { AlarmScenario } from '../../../dev/testing/alarm-scenario';
import { createSleepSample } from '../../../dev/testing/sleep-fixtures';
import { parseTime } from '../../../dev/testing/test-phone';

describe('at the target', () => {
  it('rings once at 07:00 when no stage arrives after 05:00', async () => {
    const scenario = await AlarmScenario.createNight();
    await scenario.deliverSample('core', '05:00');

    await scenario.advanceTo('09:00');

    expect(scenario.listRings()).toEqual(['07:00 system']);
  });

  it('shows the ringing phase without adding the tone to the system alarm', async () => {
    const scenario = await AlarmScenario.createNight();

    await scenario.advanceTo('07:01');

    expect(scenario.getState()).toMatchObject({ phase: 'ringing', ring: { reason: 'target' } });
    expect(scenario.phone.audio.isAlarmTonePlaying).toBe(false);
  });

  it('rings when the app was terminated at 02:00', async () => {
    const scenario = await AlarmScenario.createNight();
    await scenario.advanceTo('02:00');
    scenario.phone.terminateApp();

    await scenario.advanceTo('09:00');

    expect(scenario.listRings()).toEqual(['07:00 system']);
  });

  it('rings without Start night', async () => {
    const scenario = await AlarmScenario.createEvening();
    await scenario.deliverSample('awake', '06:41');

    await scenario.advanceTo('09:00');

    expect(scenario.listRings()).toEqual(['07:00 system']);
  });

  it('has neither a ring nor a window on a weekday that is not chosen', async () => {
    const scenario = await AlarmScenario.createNight({ alarm: { weekdays: [2] } });
    await scenario.deliverSample('awake', '06:41');

    expect(scenario.getState().nightWindow).toBeNull();
    await scenario.advanceTo('09:00', 2);
    expect(scenario.listRings()).toEqual(['+1d 07:00 system']);
  });

  it('plays the tone when the system alarm fails silently', async () => {
    const scenario = await AlarmScenario.createNight();
    await scenario.advanceTo('06:59');
    scenario.phone.alarms.setPermission('denied');
    scenario.phone.alarms.setPermission('granted');

    await scenario.advanceTo('07:01');

    expect(scenario.listRings()).toEqual(['07:00:30 tone']);
  });

  it('moves on to the next morning when nobody answers for 30 min', async () => {
    const scenario = await AlarmScenario.createNight();

    await scenario.advanceTo('07:30');

    expect(scenario.getState()).toMatchObject({
      phase: 'idle',
      nextWindow: { targetAt: parseTime('07:00', 1) },
      nightWindow: { targetAt: parseTime('07:00') },
    });
  });

  it('records a ring that happened while the app was terminated', async () => {
    const scenario = await AlarmScenario.createNight();
    scenario.phone.terminateApp();
    await scenario.advanceTo('12:00');

    await scenario.launchApp();

    expect(await scenario.listStoredFirings()).toEqual([
      { at: parseTime('07:00'), source: 'phone', reason: 'target' },
    ]);
  });
});

describe('inside the window', () => {
  it('plays the tone at an awake sample at 06:41', async () => {
    const scenario = await AlarmScenario.createNight();

    await scenario.deliverSample('awake', '06:41');

    expect(scenario.listRings()).toEqual(['06:41 tone']);
  });

  it('stores when and why it rang', async () => {
    const scenario = await AlarmScenario.createNight();

    await scenario.deliverSample('core', '06:41');

    expect(await scenario.listStoredFirings()).toEqual([
      { at: parseTime('06:41'), source: 'phone', reason: 'light_sleep' },
    ]);
  });

  it('rings early once, and keeps the system alarm as the backup', async () => {
    const scenario = await AlarmScenario.createNight();
    await scenario.deliverSample('core', '06:41');
    await scenario.deliverSample('awake', '06:50');

    await scenario.advanceTo('09:00');

    expect(scenario.listRings()).toEqual(['06:41 tone', '07:00 system']);
  });

  it('ignores core from 05:50 to 06:20 that is delivered at 06:31', async () => {
    const scenario = await AlarmScenario.createNight();
    await scenario.advanceTo('06:31');
    scenario.phone.health.addSamples([createSleepSample('core', '05:50', '06:20')]);

    await scenario.advanceTo('09:00');

    expect(scenario.listRings()).toEqual(['07:00 system']);
  });

  it('rings at the target in a night that started inside the window', async () => {
    const scenario = await AlarmScenario.createEvening();
    await scenario.startNight('06:35');
    await scenario.deliverSample('awake', '06:45');

    await scenario.advanceTo('09:00');

    expect(scenario.listRings()).toEqual(['07:00 system']);
  });

  it('rings as a system alarm in the background', async () => {
    const scenario = await AlarmScenario.createNight();
    scenario.phone.appProcess.setState('background');
    await scenario.deliverSample('awake', '06:41');

    await scenario.advanceTo('06:45');

    expect(scenario.listRings()).toEqual(['06:41:02 system']);
  });

  it('rings as a system alarm when the tone cannot play', async () => {
    const scenario = await AlarmScenario.createNight();
    scenario.phone.audio.isFailing = true;
    await scenario.deliverSample('awake', '06:41');

    await scenario.advanceTo('06:45');

    expect(scenario.listRings()).toEqual(['06:41:02 system']);
  });

  it('stops the sleep sound', async () => {
    const scenario = await AlarmScenario.createNight();
    await scenario.advanceTo('06:35');
    await scenario.services.soundPlayer.playSound('rain');

    await scenario.deliverSample('awake', '06:41');

    expect(scenario.phone.audio.getPlayingLoop()).toBeNull();
  });

  it('resumes ringing after a restart without a second firing', async () => {
    const scenario = await AlarmScenario.createNight();
    await scenario.deliverSample('awake', '06:41');

    await scenario.launchApp();

    expect(scenario.phone.audio.isAlarmTonePlaying).toBe(true);
    expect(await scenario.listStoredFirings()).toHaveLength(1);
  });
});

describe('with a lapsed subscription', () => {
  it('rings early in the night during which it expires', async () => {
    const scenario = await AlarmScenario.createNight();
    scenario.phone.billing.setEntitlement('active', parseTime('03:00'));
    await scenario.deliverSample('awake', '06:41');

    await scenario.advanceTo('09:00');

    expect(scenario.listRings()).toEqual(['06:41 tone', '07:00 system']);
  });

  it('rings at the target only in a night that starts after the lapse', async () => {
    const scenario = await AlarmScenario.createEvening();
    scenario.phone.billing.setEntitlement('expired');
    await scenario.startNight('23:00');
    await scenario.deliverSample('awake', '06:41');

    await scenario.advanceTo('09:00');

    expect(scenario.listRings()).toEqual(['07:00 system']);
  });
});
