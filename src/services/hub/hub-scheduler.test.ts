import { createRecipe } from '../../../dev/testing/home-fixtures';
import {
  createHubScenario,
  DRIFT_OFF,
  listScheduledWrites,
  startHubScenario,
  SUNRISE,
} from '../../../dev/testing/hub-fixtures';
import { parseTime } from '../../../dev/testing/test-phone';

const DEEP_FAN = createRecipe('deep', { 'fan.fanSpeed': 20 }, { transitionSec: 600 });

async function lockUntil(scenario, time) {
  await scenario.phone.lockPhone();
  await scenario.advanceTo(time);
  await scenario.phone.unlockPhone();
}

function setOptIn(scenario, isHubScheduleEnabled) {
  return scenario.waitForIdle(scenario.services.settings.updateSettings({ isHubScheduleEnabled }));
}

describe('installing', () => {
  it('installs nothing without the opt-in', async () => {
    const scenario = await startHubScenario({ isHubScheduleEnabled: false });

    expect(scenario.phone.hub.maximumSceneCount).toBe(0);
  });

  it('installs the scenes after an opt-in during the night', async () => {
    const scenario = await startHubScenario({ isHubScheduleEnabled: false });

    await setOptIn(scenario, true);

    expect(scenario.services.hubScheduler.store.getState().status).toBe('installed');
  });

  it('removes the scenes after an opt-out during the night', async () => {
    const scenario = await startHubScenario();

    await setOptIn(scenario, false);

    expect(scenario.phone.hub.scenes).toEqual([]);
  });

  it.each([
    [{ hasHub: false }, 'no_hub'],
    [{ isAdministrator: false }, 'not_administrator'],
  ])('in a home with %j says why it cannot', async (home, availability) => {
    const scenario = await createHubScenario();
    scenario.phone.home.setHome(home);
    await scenario.waitForIdle();

    await scenario.startNight();

    expect(scenario.services.hubScheduler.store.getState()).toEqual({
      availability,
      status: 'idle',
    });
  });

  it('happens at the end of no_data, even after the predicted onset', async () => {
    const scenario = await startHubScenario({ hasHealthData: false });
    await scenario.advanceTo('23:00');

    await scenario.updateConditions({ hasHealthData: true });

    expect(listScheduledWrites(scenario, 'lamp')[0]).toBe('23:01 power 0');
  });

  it('moves the sunrise and the restore with the alarm', async () => {
    const scenario = await startHubScenario();

    await scenario.updateConditions({
      wakeWindow: { startAt: parseTime('05:40'), targetAt: parseTime('06:00') },
    });

    expect(
      listScheduledWrites(scenario, 'lamp').filter((write) => write.includes('power')),
    ).toEqual(['22:20 power 0', '05:41 power 1', '06:30 power 0']);
  });

  it.each([
    ['the alarm is switched off', (scenario) => scenario.updateConditions({ wakeWindow: null })],
    [
      'its recipe is disabled',
      (scenario) => scenario.services.recipeLibrary.setEnabled(SUNRISE.id, false),
    ],
  ])('drops the sunrise when %s', async (_, applyChange) => {
    const scenario = await startHubScenario();

    await scenario.waitForIdle(applyChange(scenario));

    expect(listScheduledWrites(scenario, 'lamp')).toEqual(['22:20 power 0']);
  });

  it('drops a thermostat that a person changes after we set it', async () => {
    const scenario = await startHubScenario({
      recipes: [DRIFT_OFF, createRecipe('rem', { 'thermostat.targetTemp': 17 })],
    });
    await scenario.advanceTo('22:21:30');

    scenario.phone.home.changeDevice('thermostat', { targetTemp: 23 });
    await scenario.waitForIdle();

    expect(listScheduledWrites(scenario, 'thermostat')).toEqual([]);
  });
});

describe('a trigger whose time has passed', () => {
  it('is logged as scheduled without the app running again', async () => {
    const scenario = await startHubScenario();

    scenario.phone.terminateApp();
    await scenario.advanceTo('07:00');

    expect(await scenario.readLog()).toMatchObject([
      { result: 'scheduled', at: parseTime('22:20'), startValue: 100, endValue: 0 },
      { result: 'scheduled', at: parseTime('22:20'), startValue: 22, endValue: 18 },
      { result: 'scheduled', at: parseTime('06:30'), startValue: 0, endValue: 10 },
    ]);
  });

  it("counts as the onset's only firing, and starts a stage's cooldown", async () => {
    const scenario = await startHubScenario({ recipes: [DRIFT_OFF, DEEP_FAN] });
    await lockUntil(scenario, '22:52');

    await scenario.observeStage('deep');
    await scenario.advanceTo('23:30');

    expect(await scenario.readResults()).toEqual(Array(3).fill('scheduled: hub'));
  });

  it('lets the hub finish a sunrise that it began', async () => {
    const scenario = await startHubScenario();

    await lockUntil(scenario, '06:30:30');
    await scenario.advanceTo('07:00');

    expect(scenario.listWrites('lamp', 'app')).toEqual([]);
    expect(scenario.getDeviceState('lamp')).toEqual({ power: 1, brightness: 10 });
  });

  it('is no manual change, and its ramp gives way to a live firing', async () => {
    const scenario = await startHubScenario({
      recipes: [DEEP_FAN, createRecipe('rem', { 'fan.fanSpeed': 70 })],
    });
    await lockUntil(scenario, '22:43');

    await scenario.observeStage('rem');
    await scenario.advanceTo('23:30');

    expect(scenario.getDeviceState('fan').fanSpeed).toBe(70);
  });

  it('is undone by End', async () => {
    const scenario = await startHubScenario();
    await lockUntil(scenario, '05:00');

    await scenario.endNight();

    expect(scenario.listValues('thermostat')).toEqual([20, 18, 22]);
  });

  it("is not undone after a person chose one of its ramp's values while the app was not running", async () => {
    const scenario = await startHubScenario();
    scenario.phone.terminateApp();
    await scenario.advanceTo('03:00');
    scenario.phone.home.changeDevice('thermostat', { targetTemp: 20 });

    await scenario.launchApp();
    await scenario.endNight();

    expect(scenario.getDeviceState('thermostat').targetTemp).toBe(20);
  });
});

describe('cleaning up', () => {
  it('removes the scenes at End, with the rows of those that had not fired', async () => {
    const scenario = await startHubScenario();

    await scenario.endNight();
    await scenario.advanceTo('09:00');

    expect(scenario.phone.hub.scenes).toEqual([]);
    expect(await scenario.readLog()).toEqual([]);
  });

  it('waits for the foreground when the night ends in the background', async () => {
    const scenario = await startHubScenario();
    scenario.phone.appProcess.setState('background');
    await scenario.endNight();

    await lockUntil(scenario, '23:00');

    expect(scenario.phone.hub.scenes).toEqual([]);
    expect(scenario.getDeviceState('thermostat').targetTemp).toBe(22);
  });

  it('removes the scenes of an earlier installation at launch', async () => {
    const scenario = await createHubScenario({ isHubScheduleEnabled: false });
    const writes = [{ deviceId: 'lamp', characteristic: 'power', value: 0 }];
    await scenario.services.homeHub.installScene('home', {
      key: 'Old',
      fireAt: parseTime('23:00'),
      writes,
    });

    await scenario.launchApp();

    expect(scenario.phone.hub).toMatchObject({ maximumSceneCount: 1, scenes: [] });
  });
});
