import { startScenario, WAKE_WINDOW } from '../../../dev/testing/automation-scenario';
import { AUTO_THERMOSTAT, createRecipe, FAN, LAMP } from '../../../dev/testing/home-fixtures';

const COOL = createRecipe('deep', { 'thermostat.targetTemp': 18 });
const WARM_IN_REM = createRecipe('rem', { 'thermostat.targetTemp': 19 });

async function coolRoom(options = {}) {
  const scenario = await startScenario({ recipes: [COOL, WARM_IN_REM], ...options });
  await scenario.observeStage('deep', '23:00');
  await scenario.advanceTo('23:10');
  return scenario;
}

describe('the restore', () => {
  it('returns thermostats and fans, but not lamps, to their values before the first write', async () => {
    const recipes = [
      createRecipe('deep', { 'thermostat.targetTemp': 18, 'fan.power': 0, 'lamp.power': 0 }),
      WARM_IN_REM,
    ];
    const scenario = await coolRoom({ devices: [LAMP, AUTO_THERMOSTAT, FAN], recipes });
    await scenario.observeStage('rem', '01:00');
    await scenario.advanceTo('07:00');

    await scenario.endNight();

    expect(scenario.getDeviceState('thermostat')).toMatchObject({
      heatingThreshold: 20,
      coolingThreshold: 24,
    });
    expect(scenario.getDeviceState('fan')).toEqual({ power: 1, fanSpeed: 50 });
    expect(scenario.getDeviceState('lamp').power).toBe(0);
  });

  it('raises the cooling threshold before the heating threshold', async () => {
    const scenario = await coolRoom({ devices: [AUTO_THERMOSTAT] });

    await scenario.endNight();

    expect(scenario.listValues('thermostat').slice(-2)).toEqual([24, 20]);
  });

  it('turns off a fan that was off, with its stored speed', async () => {
    const scenario = await coolRoom({
      devices: [{ ...FAN, power: false }],
      recipes: [createRecipe('deep', { 'fan.fanSpeed': 20 })],
    });

    await scenario.endNight();

    expect(scenario.getDeviceState('fan')).toEqual({ power: 0, fanSpeed: 50 });
  });

  it('undoes a ramp that End cancelled', async () => {
    const scenario = await startScenario({ recipes: [COOL] });
    await scenario.observeStage('deep', '23:00');
    await scenario.advanceTo('23:00:35');

    await scenario.endNight();
    await scenario.advanceTo('23:10');

    expect(scenario.listValues('thermostat')).toEqual([21.5, 21, 22]);
  });

  it.each(['06:30:05', '06:31', '07:00'])(
    'leaves what a wake window recipe sets, with End at %s',
    async (endTime) => {
      const recipes = [COOL, createRecipe('wake_window', { 'thermostat.targetTemp': 20 })];
      const scenario = await coolRoom({ recipes, wakeWindow: WAKE_WINDOW });
      await scenario.advanceTo(endTime);

      await scenario.endNight();
      await scenario.advanceTo('08:00');

      expect(scenario.getDeviceState('thermostat').targetTemp).toBe(20);
    },
  );

  it('stays pending across a restart until the device is reachable', async () => {
    const scenario = await coolRoom();
    scenario.phone.home.setReachable('thermostat', false);
    await scenario.endNight();
    await scenario.launchApp();
    await scenario.advanceTo('09:00');

    scenario.phone.home.setReachable('thermostat', true);
    await scenario.waitForIdle();

    expect(scenario.getDeviceState('thermostat').targetTemp).toBe(22);
  });

  it('retries a timeout by itself', async () => {
    const scenario = await coolRoom();
    scenario.phone.home.getDevice('thermostat').writeLatencyMs = 60_000;
    await scenario.endNight();

    scenario.phone.home.getDevice('thermostat').writeLatencyMs = 0;
    await scenario.advanceTo('23:12');

    expect(scenario.getDeviceState('thermostat').targetTemp).toBe(22);
  });

  it('waits for the foreground when the night ends in the background', async () => {
    const scenario = await coolRoom();
    scenario.phone.appProcess.setState('background');
    await scenario.endNight();

    await scenario.phone.unlockPhone();

    expect(scenario.getDeviceState('thermostat').targetTemp).toBe(22);
  });
});

describe('a manual change to a thermostat', () => {
  it.each([
    ['the app is running', () => undefined],
    ['the app is not running', (scenario) => scenario.phone.terminateApp()],
  ])('holds for the night and after it when %s', async (_, prepareScenario) => {
    const scenario = await coolRoom();
    prepareScenario(scenario);
    scenario.phone.home.changeDevice('thermostat', { targetTemp: 20 });
    await scenario.waitForIdle();
    await scenario.launchApp();

    await scenario.observeStage('rem', '01:00');
    await scenario.advanceTo('07:00');
    await scenario.endNight();

    expect(scenario.getDeviceState('thermostat').targetTemp).toBe(20);
    expect(await scenario.readResults()).toEqual(['ok', 'skipped: manual_change']);
  });

  it('becomes the value to restore when it precedes our first write', async () => {
    const scenario = await startScenario({ recipes: [COOL] });
    scenario.phone.home.changeDevice('thermostat', { targetTemp: 19 });

    await scenario.observeStage('deep', '23:00');
    await scenario.advanceTo('07:00');
    await scenario.endNight();

    expect(scenario.listValues('thermostat')).toEqual([18.5, 18, 19]);
  });

  it('does not affect the next night', async () => {
    const scenario = await coolRoom();
    scenario.phone.home.changeDevice('thermostat', { targetTemp: 20 });
    await scenario.endNight();

    await scenario.startNight();
    await scenario.observeStage('deep');
    await scenario.advanceTo('23:20');

    expect(scenario.getDeviceState('thermostat').targetTemp).toBe(18);
  });
});
