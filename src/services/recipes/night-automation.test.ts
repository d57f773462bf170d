import { startScenario } from '../../../dev/testing/automation-scenario';
import { createRecipe } from '../../../dev/testing/home-fixtures';

const COOL_AND_DIM = createRecipe('deep', { 'thermostat.targetTemp': 21, 'lamp.brightness': 98 });

describe('recovery after a restart', () => {
  it('logs an interrupted ramp once and does not replay it', async () => {
    const scenario = await startScenario({ recipes: [COOL_AND_DIM] });
    await scenario.observeStage('deep', '23:00');
    await scenario.advanceTo('23:01:30');

    await scenario.launchApp();
    await scenario.launchApp();
    await scenario.observeStage('deep', '23:30');
    await scenario.advanceTo('23:40');

    expect(scenario.listValues('lamp')).toEqual([99]);
    expect(await scenario.readResults()).toEqual([
      'cancelled: interrupted',
      'cancelled: interrupted',
    ]);
  });

  it('keeps the cooldown and the onset', async () => {
    const recipes = [
      createRecipe('asleep_onset', { 'lamp.power': 0 }),
      createRecipe('deep', { 'fan.fanSpeed': 20 }),
    ];
    const scenario = await startScenario({ recipes });
    await scenario.observeStage('deep', '23:00');
    await scenario.observeStage('awake', '23:05');

    await scenario.launchApp();
    await scenario.observeStage('deep', '23:10');
    await scenario.advanceTo('23:30');

    expect(await scenario.readResults()).toEqual(['ok', 'ok']);
  });

  it('logs each started action once and restores the home, whichever call the process dies in', async () => {
    for (let callCount = 0, hasCrashed = true; hasCrashed; callCount += 1) {
      const scenario = await startScenario({ recipes: [COOL_AND_DIM], isHubScheduleEnabled: true });
      scenario.phone.appProcess.terminateAfterCalls(callCount);
      await scenario.observeStage('deep', '22:10');
      await scenario.advanceTo('22:15');
      const hasStarted = scenario.phone.home.writes.length > 0;
      await scenario.endNight();
      hasCrashed = scenario.phone.appProcess.getState() === 'terminated';

      await scenario.launchApp();

      expect(hasStarted ? [2] : [0, 2]).toContain((await scenario.readLog()).length);
      expect(scenario.getDeviceState('thermostat').targetTemp).toBe(22);
      expect(scenario.phone.hub.scenes).toEqual([]);
    }
  });
});

describe('the action log', () => {
  it('outlives a deleted recipe and device', async () => {
    const scenario = await startScenario({ recipes: [COOL_AND_DIM] });
    await scenario.observeStage('deep', '23:00');
    await scenario.advanceTo('23:10');

    scenario.phone.home.removeDevice('lamp');
    await scenario.waitForIdle(scenario.services.recipeLibrary.deleteRecipe(COOL_AND_DIM.id));

    expect(await scenario.readLog()).toContainEqual(
      expect.objectContaining({ recipeName: 'deep', deviceName: 'Bedside lamp' }),
    );
  });

  it('gets the rows of actions that ran on a full disk once space is freed', async () => {
    const scenario = await startScenario({ recipes: [COOL_AND_DIM] });
    scenario.phone.storage.isDiskFull = true;
    await scenario.observeStage('deep', '23:00');
    await scenario.advanceTo('23:10');

    scenario.phone.storage.isDiskFull = false;
    await scenario.endNight();

    expect(await scenario.readResults()).toEqual(['ok', 'ok']);
  });
});

describe('removeExternalData', () => {
  it('resolves with the devices restored, the night light off and no scene left', async () => {
    const scenario = await startScenario({ recipes: [COOL_AND_DIM], isHubScheduleEnabled: true });
    await scenario.observeStage('deep', '22:10');
    scenario.services.nightLight.toggleLight();
    await scenario.advanceTo('22:11:30');

    await scenario.services.nightAutomation.removeExternalData();

    expect(scenario.listValues('thermostat')).toEqual([21.5, 22]);
    expect(scenario.getDeviceState('lamp').power).toBe(0);
    expect(scenario.phone.hub.scenes).toEqual([]);
  });
});
