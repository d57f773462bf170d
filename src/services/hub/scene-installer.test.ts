import {
  createHubScenario,
  listScheduledWrites,
  startHubScenario,
  SUNRISE,
} from '../../../dev/testing/hub-fixtures';

/** Runs `action` once for each native call in it, with the process dying in that call. */
async function forEachCrashPoint(prepareScenario, action, checkScenario) {
  for (let callCount = 0, hasCrashed = true; hasCrashed; callCount += 1) {
    const scenario = await prepareScenario();
    scenario.phone.appProcess.terminateAfterCalls(callCount);
    await action(scenario);
    hasCrashed = scenario.phone.appProcess.getState() === 'terminated';
    await checkScenario(scenario);
  }
}

async function failInstall() {
  const scenario = await createHubScenario();
  scenario.phone.hub.isFailing = true;
  await scenario.startNight();
  await scenario.advanceTo('22:25');
  return scenario;
}

describe('SceneInstaller', () => {
  it('completes an interrupted install at the next launch', async () => {
    const expectedWrites = listScheduledWrites(await startHubScenario(), 'lamp');

    await forEachCrashPoint(
      () => startHubScenario({ hasHealthData: false }),
      (scenario) => scenario.updateConditions({ hasHealthData: true }),
      async (scenario) => {
        await scenario.launchApp();
        expect(listScheduledWrites(scenario, 'lamp')).toEqual(expectedWrites);
      },
    );
  });

  it('leaves the room restorable when the replacement of a ramp is interrupted', async () => {
    await forEachCrashPoint(
      () => startHubScenario(),
      (scenario) => scenario.observeStage('core', '22:10'),
      async (scenario) => {
        await scenario.advanceTo('23:00');
        await scenario.launchApp();
        await scenario.endNight();
        expect(scenario.getDeviceState('thermostat').targetTemp).toBe(22);
      },
    );
  });

  it("keeps a sunrise's first steps when its removal is interrupted", async () => {
    const startSunrise = () => startHubScenario({ recipes: [SUNRISE] });
    const listSunriseWrites = (scenario) => listScheduledWrites(scenario, 'lamp').slice(0, -1);
    const allWrites = listSunriseWrites(await startSunrise());

    await forEachCrashPoint(
      startSunrise,
      (scenario) => scenario.endNight(),
      (scenario) => {
        const remainingWrites = listSunriseWrites(scenario);
        expect(remainingWrites).toEqual(allWrites.slice(0, remainingWrites.length));
      },
    );
  });

  it("keeps a sunrise's steps in order when its postponement is interrupted", async () => {
    await forEachCrashPoint(
      async () => {
        const scenario = await startHubScenario({ recipes: [SUNRISE] });
        await scenario.advanceTo('06:00');
        return scenario;
      },
      (scenario) => scenario.advanceTo('06:29'),
      async (scenario) => {
        expect(
          listScheduledWrites(scenario, 'lamp').map((write) => write.slice('HH:mm '.length)),
        ).toEqual(['brightness 1', 'power 1', 'brightness 7', 'brightness 10', 'power 0']);
      },
    );
  });

  it('reports a failed install', async () => {
    const scenario = await failInstall();

    expect(scenario.services.hubScheduler.store.getState().status).toBe('failed');
  });

  it('logs no action for a failed install', async () => {
    const scenario = await failInstall();

    expect(await scenario.readLog()).toEqual([]);
  });

  it('retries a failed install', async () => {
    const scenario = await failInstall();

    scenario.phone.hub.isFailing = false;
    await scenario.advanceTo('23:30');

    expect(scenario.services.hubScheduler.store.getState().status).toBe('installed');
  });
});
