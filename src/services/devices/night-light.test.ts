import {
  createScenario,
  startScenario,
  WAKE_WINDOW,
} from '../../../dev/testing/automation-scenario';
import { createRecipe, LAMP, OUTLET } from '../../../dev/testing/home-fixtures';
import { parseTime } from '../../../dev/testing/test-phone';

const DARK_LAMP = { ...LAMP, power: false };

async function toggleAt(scenario, time) {
  await scenario.advanceTo(time);
  scenario.services.nightLight.toggleLight();
  await scenario.waitForIdle();
}

async function turnOnAt(time, options = {}) {
  const scenario = await startScenario({ devices: [DARK_LAMP], ...options });
  await toggleAt(scenario, time);
  return scenario;
}

const getState = (scenario) => scenario.services.nightLight.store.getState();

describe('NightLight', () => {
  it('turns the chosen lamp on at 5% at once, level first', async () => {
    const scenario = await startScenario({ devices: [{ ...DARK_LAMP, id: 'ceiling' }, DARK_LAMP] });
    await scenario.services.settings.updateSettings({ nightLightDeviceId: 'lamp' });

    await toggleAt(scenario, '03:00');

    expect(scenario.phone.home.writes).toMatchObject([
      { deviceId: 'lamp', attribute: 'brightness', value: 5 },
      { deviceId: 'lamp', attribute: 'power', value: 1 },
    ]);
    expect(getState(scenario).status).toBe('on');
  });

  it.each([
    ['after 10 min', '03:10', () => undefined],
    ['after 10 min across a restart', '03:10', (scenario) => scenario.launchApp()],
    ['at the next toggle', '03:02', (scenario) => toggleAt(scenario, '03:02')],
  ])('turns off %s', async (_, expectedTime, interact) => {
    const scenario = await turnOnAt('03:00');

    await interact(scenario);
    await scenario.advanceTo('04:00');

    expect(scenario.listWrites('lamp').slice(2)).toMatchObject([
      { attribute: 'power', value: 0, at: parseTime(expectedTime) },
    ]);
    expect(getState(scenario).status).toBe('off');
  });

  it('ends off after a double tap on a slow lamp', async () => {
    const scenario = await turnOnAt('03:00', { devices: [{ ...DARK_LAMP, writeLatencyMs: 2000 }] });

    await toggleAt(scenario, '03:00:01');
    await scenario.advanceTo('03:01');

    expect(scenario.getDeviceState('lamp').power).toBe(0);
  });

  it.each([
    ['running', () => undefined],
    ['not running', (scenario) => scenario.phone.terminateApp()],
  ])('leaves a lamp on that was turned up while the app was %s', async (_, prepareScenario) => {
    const scenario = await turnOnAt('03:00');
    prepareScenario(scenario);

    scenario.phone.home.changeDevice('lamp', { brightness: 60 });
    await scenario.advanceTo('03:20');
    await scenario.launchApp();
    await scenario.advanceTo('04:00');

    expect(scenario.getDeviceState('lamp')).toEqual({ power: 1, brightness: 60 });
  });

  it('takes over from an onset ramp, which does not run again', async () => {
    const scenario = await startScenario({
      recipes: [createRecipe('asleep_onset', { 'lamp.power': 1, 'lamp.brightness': 20 })],
    });
    await scenario.observeStage('core', '23:00');

    await toggleAt(scenario, '23:01');
    await scenario.observeStage('core', '23:30');
    await scenario.advanceTo('23:40');

    expect(scenario.getDeviceState('lamp').power).toBe(0);
    expect(await scenario.readResults()).toEqual([
      'cancelled: night_light',
      'cancelled: night_light',
    ]);
  });

  it('is not turned off by a stage recipe', async () => {
    const scenario = await turnOnAt('03:00', {
      recipes: [createRecipe('core', { 'lamp.power': 0 })],
    });

    await scenario.observeStage('core', '03:01');

    expect(await scenario.readResults()).toEqual(['skipped: night_light']);
  });

  it('gives way to a sunrise, and does not turn it off', async () => {
    const recipes = [
      createRecipe('wake_window', { 'lamp.brightness': 60 }, { transitionSec: 900 }),
    ];
    const scenario = await turnOnAt('06:25', { recipes, wakeWindow: WAKE_WINDOW });

    await scenario.advanceTo('07:00');

    expect(scenario.getDeviceState('lamp')).toEqual({ power: 1, brightness: 60 });
  });

  it('reports an unreachable lamp and does not light it later', async () => {
    const scenario = await turnOnAt('03:00', { devices: [{ ...DARK_LAMP, reachable: false }] });

    scenario.phone.home.setReachable('lamp', true);
    await scenario.advanceTo('03:05');

    expect(scenario.getDeviceState('lamp').power).toBe(0);
    expect(getState(scenario)).toMatchObject({ status: 'off', hasFailed: true });
  });

  it('keeps trying to turn off a lamp that became unreachable', async () => {
    const scenario = await turnOnAt('03:00');
    scenario.phone.home.setReachable('lamp', false);
    await scenario.advanceTo('03:15');

    scenario.phone.home.setReachable('lamp', true);
    await scenario.advanceTo('03:16');

    expect(scenario.getDeviceState('lamp').power).toBe(0);
  });

  it.each([
    ['no mapped light dims', [{ ...OUTLET, role: 'light' }], false],
    ['the sleeper is away', [DARK_LAMP], true],
  ])('is unavailable when %s', async (_, devices, isAway) => {
    const scenario = await createScenario({ devices });
    await scenario.startNight({ isAway });

    await toggleAt(scenario, '03:00');

    expect(getState(scenario).status).toBe('unavailable');
    expect(scenario.phone.home.writes).toEqual([]);
  });
});
