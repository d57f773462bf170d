import { createRecipe } from '../../../dev/testing/home-fixtures';
import {
  createHubScenario,
  DRIFT_OFF,
  listScheduledWrites,
  startHubScenario,
} from '../../../dev/testing/hub-fixtures';
import { createNight, createSleepSample } from '../../../dev/testing/sleep-fixtures';
import { saveNight } from '../../database/repositories/night-repository';
import { replaceStageSegments } from '../../database/repositories/stage-repository';

const AT_ONCE = { transitionSec: 0 };

describe('the schedule at Start', () => {
  it('has each stage at its default time, never awake, and the restore 10 h after Start', async () => {
    const speeds = { core: 10, deep: 20, rem: 30, awake: 40 };
    const recipes = Object.entries(speeds).map(([stage, speed]) =>
      createRecipe(stage, { 'fan.fanSpeed': speed }, AT_ONCE),
    );

    const scenario = await startHubScenario({ recipes, wakeWindow: null });

    expect(
      listScheduledWrites(scenario, 'fan').filter((write) => write.includes('fanSpeed')),
    ).toEqual(['22:20 fanSpeed 10', '22:40 fanSpeed 20', '23:40 fanSpeed 30', '08:00 fanSpeed 50']);
  });

  it('predicts the onset from the last 14 nights only', async () => {
    const scenario = await createHubScenario();
    await scenario.services.database.write(async (transaction) => {
      for (let dayOffset = -1; dayOffset >= -30; dayOffset -= 1) {
        const night = createNight({}, dayOffset);
        const segment = createSleepSample('core', dayOffset >= -14 ? '23:07' : '23:50', '07:00', {
          dayOffset,
        });
        await saveNight(transaction, night);
        await replaceStageSegments(transaction, night.id, [segment]);
      }
    });

    await scenario.startNight();

    expect(listScheduledWrites(scenario, 'lamp')[0]).toBe('22:07 power 0');
  });

  it('turns a ramp into whole-minute steps, and restores 30 min after the alarm', async () => {
    expect(listScheduledWrites(await startHubScenario(), 'thermostat')).toEqual([
      '22:21 targetTemp 20',
      '22:22 targetTemp 18',
      '07:30 targetTemp 22',
    ]);
  });

  it("writes a sunrise's minimum level one scene before power, and turns the lamp off afterwards", async () => {
    expect(listScheduledWrites(await startHubScenario(), 'lamp')).toEqual([
      '22:20 power 0',
      '06:30 brightness 1',
      '06:31 power 1',
      '06:32 brightness 7',
      '06:33 brightness 10',
      '07:30 power 0',
    ]);
  });

  it('neither dims a lamp nor turns it on before the wake window', async () => {
    const recipes = [
      createRecipe('deep', { 'lamp.brightness': 5 }),
      createRecipe('rem', { 'lamp.power': 1, 'lamp.brightness': 5 }),
    ];

    expect((await startHubScenario({ recipes })).phone.hub.scenes).toEqual([]);
  });

  it('lets the newer recipe win between onset and core', async () => {
    const recipes = [
      createRecipe('core', { 'thermostat.targetTemp': 16 }),
      { ...DRIFT_OFF, ...AT_ONCE },
    ];

    expect(listScheduledWrites(await startHubScenario({ recipes }), 'thermostat')).toEqual([
      '22:20 targetTemp 18',
      '07:30 targetTemp 22',
    ]);
  });

  it('does not restore a device that a wake window recipe sets', async () => {
    const recipes = [
      DRIFT_OFF,
      createRecipe('wake_window', { 'thermostat.targetTemp': 20 }, AT_ONCE),
    ];

    expect(listScheduledWrites(await startHubScenario({ recipes }), 'thermostat').at(-1)).toBe(
      '06:30 targetTemp 20',
    );
  });

  it("keeps a fan's speed out of the scene that turns it off", async () => {
    const scenario = await startHubScenario({
      recipes: [createRecipe('core', { 'fan.power': 0 })],
    });

    await scenario.advanceTo('23:00');

    expect(scenario.getDeviceState('fan').power).toBe(0);
  });
});

describe('the scene limit', () => {
  const LONG_RECIPES = [
    createRecipe('asleep_onset', { 'lamp.power': 0, 'thermostat.targetTemp': 16 }),
    createRecipe('core', { 'fan.fanSpeed': 10 }),
    createRecipe('deep', { 'fan.fanSpeed': 90 }),
    createRecipe('rem', { 'fan.fanSpeed': 20 }),
    createRecipe('wake_window', { 'lamp.brightness': 80 }),
  ].map((recipe) => ({ ...recipe, transitionSec: 900 }));

  async function startWithOtherScenes(otherSceneCount) {
    const scenario = await createHubScenario({ recipes: LONG_RECIPES });
    scenario.phone.hub.otherSceneCount = otherSceneCount;
    await scenario.startNight();
    return scenario;
  }

  it.each([
    [0, 20],
    [92, 8],
  ])(
    "with %d of the user's scenes reaches every target in %d scenes",
    async (otherSceneCount, expectedCount) => {
      const scenario = await startWithOtherScenes(otherSceneCount);

      await scenario.phone.lockPhone();
      await scenario.advanceTo('07:00');

      expect(scenario.phone.hub.maximumSceneCount).toBe(expectedCount);
      expect(scenario.phone.home.listDevices().map(({ state }) => state)).toMatchObject([
        { power: 1, brightness: 80 },
        { targetTemp: 16 },
        { fanSpeed: 20 },
      ]);
    },
  );

  it('installs nothing, and says so, when the home has no room', async () => {
    const scenario = await startWithOtherScenes(93);

    expect(scenario.phone.hub.scenes).toEqual([]);
    expect(scenario.services.hubScheduler.store.getState().status).toBe('limit_reached');
  });
});

describe('postponing', () => {
  it.each([
    ['22:17:59', '22:20 power 0'],
    ['22:18', '22:30 power 0'],
    ['22:28', '22:40 power 0'],
  ])('by %s has moved the onset to "%s" while the stage is live', async (time, expectedWrite) => {
    const scenario = await startHubScenario();
    await scenario.observeStage('awake', '22:05');

    await scenario.advanceTo(time);

    expect(listScheduledWrites(scenario, 'lamp')[0]).toBe(expectedWrite);
  });

  it('leaves stage recipes to the hub while the stage is unknown, but not the sunrise', async () => {
    const scenario = await startHubScenario();

    await scenario.advanceTo('07:00');

    expect(await scenario.readResults()).toEqual(['scheduled: hub', 'scheduled: hub', 'ok']);
    expect(scenario.listValues('lamp', 'hub')).toEqual([0]);
  });

  it('continues during a long live ramp', async () => {
    const scenario = await startHubScenario({ recipes: [{ ...DRIFT_OFF, transitionSec: 900 }] });

    await scenario.observeStage('core', '22:17');
    await scenario.advanceTo('06:00');

    expect(scenario.phone.home.writes.filter(({ origin }) => origin === 'hub')).toEqual([]);
  });

  it('leaves an onset ramp that a crash interrupted to the hub', async () => {
    const scenario = await startHubScenario();
    await scenario.observeStage('core', '22:10');
    await scenario.advanceTo('22:11');

    await scenario.launchApp();
    await scenario.observeStage('core', '22:12');
    await scenario.advanceTo('22:30');

    expect(scenario.getDeviceState('lamp').power).toBe(0);
    expect(scenario.getDeviceState('thermostat').targetTemp).toBe(18);
  });
});
