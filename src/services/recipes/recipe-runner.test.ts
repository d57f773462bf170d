import {
  createScenario,
  startScenario,
  WAKE_WINDOW,
} from '../../../dev/testing/automation-scenario';
import { createRecipe, FAN, LAMP } from '../../../dev/testing/home-fixtures';
import { parseTime } from '../../../dev/testing/test-phone';

const DEEP_FAN = createRecipe('deep', { 'fan.fanSpeed': 20 });
const FADE_OUT = createRecipe('asleep_onset', { 'lamp.power': 0 });
const SUNRISE = createRecipe('wake_window', { 'lamp.brightness': 60 }, { transitionSec: 480 });
const DARK_LAMP = { ...LAMP, power: false };

describe('stage recipes', () => {
  it('fires again on a re-entry only after 15 min', async () => {
    const scenario = await startScenario({ recipes: [DEEP_FAN] });

    for (const time of ['23:00', '23:14', '23:15']) {
      await scenario.observeStage('core', time);
      await scenario.observeStage('deep');
    }
    await scenario.observeStage('deep', '23:50');

    expect((await scenario.readLog()).map(({ at }) => at)).toEqual([
      parseTime('23:00'),
      parseTime('23:15'),
    ]);
  });

  it('does not take a return from unknown to the same stage as an entry', async () => {
    const scenario = await startScenario({ recipes: [DEEP_FAN] });
    await scenario.observeStage('deep', '23:00');
    scenario.services.stageTracker.store.setState({ observation: null });

    await scenario.observeStage('deep', '01:00');
    await scenario.advanceTo('01:10');

    expect(await scenario.readResults()).toEqual(['ok']);
  });

  it.each([
    ['the sleeper is away', {}, { isAway: true }],
    ['the night began without an entitlement', {}, { entitlement: 'expired' }],
    ['health access is no_data', { hasHealthData: false }, {}],
    ['the recipes are disabled', { recipes: [{ ...DEEP_FAN, enabled: false }] }, {}],
  ])('leaves the home alone when %s', async (_, options, night) => {
    const scenario = await createScenario({
      recipes: [DEEP_FAN, SUNRISE],
      wakeWindow: WAKE_WINDOW,
      isHubScheduleEnabled: true,
      ...options,
    });
    await scenario.startNight(night);

    await scenario.observeStage('deep', '23:00');
    await scenario.advanceTo('08:00');

    expect(scenario.phone.home.writes).toEqual([]);
    expect(await scenario.readLog()).toEqual([]);
  });

  it('settles a conflict between onset and the stage that fires with it', async () => {
    const scenario = await startScenario({
      recipes: [DEEP_FAN, createRecipe('asleep_onset', { 'fan.fanSpeed': 70 })],
    });

    await scenario.observeStage('deep', '23:00');
    await scenario.advanceTo('23:10');

    expect(scenario.getDeviceState('fan').fanSpeed).toBe(70);
    expect(await scenario.readResults()).toEqual(['skipped: overridden', 'ok']);
  });

  it('counts a lamp that is ramping to off as off', async () => {
    const scenario = await startScenario({
      recipes: [FADE_OUT, createRecipe('deep', { 'lamp.brightness': 5 })],
    });
    await scenario.observeStage('core', '23:00');

    await scenario.observeStage('deep', '23:01');
    await scenario.advanceTo('23:10');

    expect(scenario.getDeviceState('lamp').power).toBe(0);
    expect(await scenario.readResults()).toEqual(['ok', 'skipped: light_off']);
  });

  it('runs the valid actions of a recipe with a deleted device', async () => {
    const scenario = await startScenario({
      recipes: [createRecipe('deep', { 'lamp.power': 0, 'fan.fanSpeed': 20 })],
    });
    scenario.phone.home.removeDevice('lamp');

    await scenario.observeStage('deep', '23:00');
    await scenario.advanceTo('23:10');

    expect(await scenario.readResults()).toEqual(['skipped: device_deleted', 'ok']);
  });

  it('runs a cancelled onset action at the first sleep observation 15 min later, once', async () => {
    const scenario = await startScenario({ recipes: [FADE_OUT] });
    await scenario.observeStage('core', '23:00');
    await scenario.advanceTo('23:01');
    scenario.phone.home.changeDevice('lamp', { brightness: 80 });

    await scenario.observeStage('core', '23:15');
    await scenario.observeStage('awake', '23:17');
    await scenario.observeStage('core', '23:20');
    await scenario.observeStage('core', '23:40');

    expect(await scenario.readLog()).toMatchObject([
      { result: 'cancelled' },
      { result: 'ok', at: parseTime('23:20'), startValue: 80, endValue: 0 },
    ]);
  });
});

describe('wake window recipes', () => {
  const startSunriseScenario = (...recipes) =>
    startScenario({
      devices: [DARK_LAMP, FAN],
      recipes: [SUNRISE, ...recipes],
      wakeWindow: WAKE_WINDOW,
    });

  it('turns the lamp on when the window opens, although the stage is unknown', async () => {
    const scenario = await startSunriseScenario();

    await scenario.advanceTo('07:00');

    expect(scenario.getDeviceState('lamp')).toEqual({ power: 1, brightness: 60 });
    expect(await scenario.readLog()).toMatchObject([
      { at: parseTime('06:30'), endAt: parseTime('06:38') },
    ]);
  });

  it('keeps stage recipes away from its devices only', async () => {
    const scenario = await startSunriseScenario(
      createRecipe('core', { 'lamp.power': 0, 'fan.power': 0 }),
    );

    await scenario.observeStage('core', '06:32');
    await scenario.advanceTo('07:00');

    expect(await scenario.readResults()).toEqual(['ok', 'skipped: wake_window', 'ok']);
  });

  it('follows a change of the alarm, and fires once', async () => {
    const scenario = await startSunriseScenario();

    await scenario.updateConditions({
      wakeWindow: { startAt: parseTime('05:00'), targetAt: parseTime('05:30') },
    });
    await scenario.advanceTo('05:20');
    await scenario.updateConditions({ wakeWindow: WAKE_WINDOW });
    await scenario.advanceTo('07:00');

    expect(await scenario.readLog()).toMatchObject([{ at: parseTime('05:00') }]);
  });

  it('does not replay a window that opened while the phone was locked', async () => {
    const scenario = await startSunriseScenario();
    await scenario.phone.lockPhone();
    await scenario.advanceTo('06:45');

    await scenario.phone.unlockPhone();
    await scenario.advanceTo('07:00');

    expect(scenario.phone.home.writes).toEqual([]);
  });

  it('does not fire for a night that starts inside the window', async () => {
    const scenario = await createScenario({
      recipes: [SUNRISE],
      wakeWindow: WAKE_WINDOW,
      isHubScheduleEnabled: true,
    });
    await scenario.advanceTo('06:30:20');

    await scenario.startNight();
    await scenario.advanceTo('08:00');

    expect(scenario.phone.home.writes).toEqual([]);
  });

  it('finishes its ramp after End, which cancels the others', async () => {
    const scenario = await startSunriseScenario(DEEP_FAN);
    await scenario.observeStage('deep', '06:31');
    await scenario.advanceTo('06:32');

    await scenario.endNight();
    await scenario.advanceTo('07:00');

    expect(scenario.getDeviceState('lamp').brightness).toBe(60);
    expect(await scenario.readResults()).toEqual(['ok', 'cancelled: night_ended']);
  });
});
