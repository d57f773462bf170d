import { createScenario, startScenario } from '../../../dev/testing/automation-scenario';
import { createRecipe, LAMP } from '../../../dev/testing/home-fixtures';

const RECIPE = createRecipe(
  'deep',
  { 'lamp.power': 0, 'thermostat.targetTemp': 18, 'fan.fanSpeed': 20 },
  { transitionSec: 900 },
);

async function startPreview(recipe = RECIPE, options = {}) {
  const scenario = await createScenario(options);
  const listStates = () => scenario.phone.home.listDevices().map((device) => device.state);
  const originalStates = listStates();
  const { recipePreview } = scenario.services;
  recipePreview.startPreview(recipe);
  return { scenario, recipePreview, listStates, originalStates };
}

describe('RecipePreview', () => {
  it('reaches the targets in 8 s', async () => {
    const { scenario, listStates } = await startPreview();

    await scenario.advanceTo('22:00:08');

    expect(listStates()).toMatchObject([{ power: 0 }, { targetTemp: 18 }, { fanSpeed: 20 }]);
  });

  it.each([
    ['it has finished', ({ scenario }) => scenario.advanceTo('22:00:12')],
    ['it is cancelled', ({ recipePreview }) => recipePreview.cancelPreview()],
    ['the app is restarted', ({ scenario }) => scenario.launchApp()],
  ])('restores every device when %s', async (_, endPreview) => {
    const preview = await startPreview();
    await preview.scenario.advanceTo('22:00:04');

    await endPreview(preview);
    await preview.scenario.waitForIdle();

    expect(preview.listStates()).toEqual(preview.originalStates);
    expect(preview.scenario.services.recipePreview.store.getState().status).toBe('idle');
  });

  it('turns a lamp that was off back off, without a flash of its stored level', async () => {
    const sunrise = createRecipe('wake_window', { 'lamp.brightness': 40 });
    const { scenario } = await startPreview(sunrise, { devices: [{ ...LAMP, power: false }] });

    await scenario.advanceTo('22:01');

    expect(Math.max(...scenario.listValues('lamp'))).toBe(40);
    expect(scenario.getDeviceState('lamp').power).toBe(0);
  });

  it('does not turn a lamp back on hours after the phone was locked', async () => {
    const { scenario } = await startPreview();
    await scenario.advanceTo('22:00:10');
    await scenario.phone.lockPhone();
    await scenario.advanceTo('03:00');

    await scenario.phone.unlockPhone();
    await scenario.advanceTo('03:01');

    expect(scenario.getDeviceState('lamp').power).toBe(0);
  });

  it('keeps a change that the user makes meanwhile', async () => {
    const { scenario } = await startPreview();
    await scenario.advanceTo('22:00:04');

    scenario.phone.home.changeDevice('lamp', { brightness: 70 });
    await scenario.advanceTo('22:01');

    expect(scenario.getDeviceState('lamp')).toEqual({ power: 1, brightness: 70 });
  });

  it('says why a device did not change', async () => {
    const dim = createRecipe('deep', { 'lamp.brightness': 5 });
    const { scenario, recipePreview } = await startPreview(dim, {
      devices: [{ ...LAMP, power: false }],
    });

    await scenario.waitForIdle();

    expect(recipePreview.store.getState()).toMatchObject({
      status: 'idle',
      outcomes: [{ deviceName: 'Bedside lamp', result: 'skipped', reason: 'light_off' }],
    });
  });

  it("refuses to interrupt a night's ramp", async () => {
    const scenario = await startScenario({ recipes: [RECIPE] });
    await scenario.observeStage('deep', '23:00');

    expect(scenario.services.recipePreview.startPreview(RECIPE)).toBe('busy');
  });

  it("leaves the night's restore intact when the night ends during a preview", async () => {
    const scenario = await startScenario({ recipes: [RECIPE] });
    await scenario.observeStage('deep', '23:00');
    await scenario.advanceTo('23:30');
    scenario.services.recipePreview.startPreview(
      createRecipe('rem', { 'thermostat.targetTemp': 25 }),
    );
    await scenario.advanceTo('23:30:10');

    await scenario.endNight();
    await scenario.advanceTo('23:31');

    expect(scenario.getDeviceState('thermostat').targetTemp).toBe(22);
  });
});
