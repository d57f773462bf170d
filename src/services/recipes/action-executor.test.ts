import { startScenario } from '../../../dev/testing/automation-scenario';
import { createRecipe, LAMP } from '../../../dev/testing/home-fixtures';
import { parseTime } from '../../../dev/testing/test-phone';

const DIM = createRecipe('deep', { 'lamp.brightness': 5 });

/** Fires the deep recipes at 23:00. */
async function fireRecipes(options = {}) {
  const scenario = await startScenario({ recipes: [DIM], ...options });
  await scenario.observeStage('deep', '23:00');
  return scenario;
}

function getMinimumGapMs(writes) {
  return Math.min(...writes.slice(1).map((write, index) => write.at - writes[index].at));
}

describe('a ramp', () => {
  it('dims from 100% to 5% in 95 writes within 130 s, with one row', async () => {
    const scenario = await fireRecipes();

    await scenario.advanceTo('23:02:10');

    expect(scenario.listValues('lamp')).toEqual(
      Array.from({ length: 95 }, (_, index) => 99 - index),
    );
    expect(await scenario.readLog()).toMatchObject([
      {
        result: 'ok',
        startValue: 100,
        endValue: 5,
        at: parseTime('23:00'),
        endAt: parseTime('23:02'),
      },
    ]);
  });

  it('writes nothing to a lamp that is off', async () => {
    const scenario = await fireRecipes({ devices: [{ ...LAMP, power: false }] });

    await scenario.advanceTo('23:10');

    expect(scenario.listWrites('lamp')).toEqual([]);
    expect(await scenario.readResults()).toEqual(['skipped: light_off']);
  });

  it('never exceeds 10% when it turns on a lamp with 100% stored', async () => {
    const recipes = [createRecipe('deep', { 'lamp.power': 1, 'lamp.brightness': 10 })];
    const scenario = await fireRecipes({ devices: [{ ...LAMP, power: false }], recipes });

    await scenario.advanceTo('23:10');

    expect(scenario.listValues('lamp')).toEqual([1, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10]);
    expect(await scenario.readResults()).toEqual(['ok', 'ok']);
  });

  it('logs ok without a write when the value is already set', async () => {
    const scenario = await fireRecipes({ devices: [{ ...LAMP, brightness: 5 }] });

    expect(await scenario.readResults()).toEqual(['ok: already_set']);
  });

  it('takes longer on a slow device, with one write in flight', async () => {
    const scenario = await fireRecipes({ devices: [{ ...LAMP, writeLatencyMs: 3000 }] });

    await scenario.advanceTo('23:10');

    expect(scenario.listWrites('lamp')).toHaveLength(95);
    expect(getMinimumGapMs(scenario.listWrites('lamp'))).toBe(3000);
  });

  it('gives way to a later firing, which continues from the current value', async () => {
    const scenario = await fireRecipes({
      devices: [{ ...LAMP, brightness: 9, writeLatencyMs: 3000 }],
      recipes: [DIM, createRecipe('rem', { 'lamp.brightness': 10 }, { transitionSec: 1 })],
    });

    await scenario.observeStage('rem', '23:01:01');
    await scenario.advanceTo('23:10');

    expect(scenario.listValues('lamp')).toEqual([8, 7, 8, 9, 10]);
    expect(getMinimumGapMs(scenario.listWrites('lamp'))).toBe(3000);
    expect(await scenario.readResults()).toEqual(['cancelled: superseded', 'ok']);
  });

  it.each([{ power: false }, { brightness: 90 }])(
    'stops at the manual change %j after 35 s',
    async (changes) => {
      const scenario = await fireRecipes();
      await scenario.advanceTo('23:00:35');

      scenario.phone.home.changeDevice('lamp', changes);
      await scenario.advanceTo('23:10');

      expect(scenario.listWrites('lamp').at(-1).at).toBeLessThan(parseTime('23:00:35'));
      expect(await scenario.readResults()).toEqual(['cancelled: manual_change']);
    },
  );

  it('stops when a slow lamp is switched off before it has confirmed its power-on', async () => {
    const scenario = await fireRecipes({
      devices: [{ ...LAMP, power: false, writeLatencyMs: 4000, echoDelayMs: null }],
      recipes: [createRecipe('deep', { 'lamp.power': 1, 'lamp.brightness': 10 })],
    });
    await scenario.advanceTo('23:00:06');

    scenario.phone.home.changeDevice('lamp', { power: false });
    await scenario.advanceTo('23:10');

    expect(scenario.getDeviceState('lamp').power).toBe(0);
  });

  it.each([8000, null])(
    'finishes when its writes are reported back after %s ms',
    async (echoDelayMs) => {
      const scenario = await fireRecipes({ devices: [{ ...LAMP, echoDelayMs }] });

      await scenario.advanceTo('23:10');

      expect(await scenario.readResults()).toEqual(['ok']);
    },
  );
});

describe('an unreachable device', () => {
  async function fireWithUnpluggedLamp(...otherRecipes) {
    const scenario = await startScenario({ recipes: [DIM, ...otherRecipes] });
    scenario.phone.home.setReachable('lamp', false);
    await scenario.observeStage('deep', '23:00');
    return scenario;
  }

  it('gets one retry after 30 s', async () => {
    const scenario = await fireWithUnpluggedLamp();

    await scenario.advanceTo('23:10');

    expect(scenario.listWrites('lamp').map(({ at }) => at)).toEqual([
      parseTime('23:00'),
      parseTime('23:00:30'),
    ]);
    expect(await scenario.readResults()).toEqual(['unreachable: no_response']);
  });

  it("is not attempted again by that action, but is by another recipe's", async () => {
    const scenario = await fireWithUnpluggedLamp(createRecipe('rem', { 'lamp.brightness': 90 }));
    await scenario.advanceTo('23:10');
    scenario.phone.home.setReachable('lamp', true);

    await scenario.observeStage('rem', '23:20');
    await scenario.observeStage('deep', '23:40');

    expect(await scenario.readResults()).toEqual([
      'unreachable: no_response',
      'ok',
      'skipped: unreachable_earlier',
    ]);
  });

  it('continues the ramp at its pace when the retry succeeds', async () => {
    const scenario = await fireRecipes();
    await scenario.advanceTo('23:01');
    scenario.phone.home.setReachable('lamp', false);
    await scenario.advanceTo('23:01:10');

    scenario.phone.home.setReachable('lamp', true);
    await scenario.advanceTo('23:02:31');

    expect(scenario.listWrites('lamp').filter(({ accepted }) => accepted)).toHaveLength(95);
    expect(await scenario.readResults()).toEqual(['ok']);
  });

  it('includes one that times out', async () => {
    const scenario = await fireRecipes({ devices: [{ ...LAMP, writeLatencyMs: 60_000 }] });

    await scenario.advanceTo('23:10');

    expect(scenario.listWrites('lamp')).toHaveLength(2);
    expect(await scenario.readResults()).toEqual(['unreachable: no_response']);
  });

  it('excludes a background refusal, which fails without a retry and runs again later', async () => {
    const scenario = await fireRecipes();
    scenario.phone.appProcess.setState('background');
    await scenario.observeStage('core', '23:20');

    await scenario.phone.unlockPhone();
    await scenario.observeStage('deep');
    await scenario.advanceTo('23:30');

    expect(scenario.listWrites('lamp').filter(({ accepted }) => !accepted)).toHaveLength(1);
    expect(await scenario.readResults()).toEqual(['failed: background', 'ok']);
  });
});

describe('a suspension in mid-ramp', () => {
  async function lockDuringRamp() {
    const scenario = await fireRecipes();
    await scenario.advanceTo('23:00:30');
    await scenario.phone.lockPhone();
    await scenario.advanceTo('23:05');
    return scenario;
  }

  it('continues at the same pace after a few minutes', async () => {
    const scenario = await lockDuringRamp();

    await scenario.phone.unlockPhone();
    await scenario.advanceTo('23:10');

    expect(scenario.listWrites('lamp')).toHaveLength(95);
    expect(getMinimumGapMs(scenario.listWrites('lamp'))).toBeGreaterThan(1200);
  });

  it('does not continue the next morning', async () => {
    const scenario = await lockDuringRamp();
    await scenario.advanceTo('07:00');

    await scenario.phone.unlockPhone();
    await scenario.advanceTo('07:10');

    expect(scenario.listWrites('lamp').at(-1).at).toBeLessThan(parseTime('23:01'));
    expect(await scenario.readLog()).toMatchObject([
      { result: 'failed', detail: 'background', endAt: scenario.listWrites('lamp').at(-1).at },
    ]);
  });

  it('notices a manual change that was never reported', async () => {
    const scenario = await lockDuringRamp();
    scenario.phone.home.getDevice('lamp').state = { power: 0, brightness: 77 };

    await scenario.phone.unlockPhone();
    await scenario.advanceTo('23:10');

    expect(scenario.getDeviceState('lamp').power).toBe(0);
    expect(await scenario.readResults()).toEqual(['cancelled: manual_change']);
  });
});
