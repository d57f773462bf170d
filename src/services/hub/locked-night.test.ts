import { WAKE_WINDOW } from '../../../dev/testing/automation-scenario';
import { LAMP, THERMOSTAT } from '../../../dev/testing/home-fixtures';
import { startHubScenario } from '../../../dev/testing/hub-fixtures';
import { parseTime } from '../../../dev/testing/test-phone';
import { MINUTE_MS } from '../../domain/time/duration';

/** The app sees these only until the phone is locked. */
const OBSERVATIONS = [
  ['awake', '22:02'],
  ['core', '22:27'],
  ['deep', '22:45'],
  ['core', '06:20'],
];

function listMinutes(startTime, endTime, stepMin = 1) {
  const count = (parseTime(endTime) - parseTime(startTime)) / (stepMin * MINUTE_MS);
  return Array.from(
    { length: count },
    (_, index) => parseTime(startTime) + index * stepMin * MINUTE_MS,
  );
}

async function lockPhoneAt(lockAt) {
  const scenario = await startHubScenario({ devices: [{ ...LAMP, brightness: 10 }, THERMOSTAT] });
  for (const [stage, time] of OBSERVATIONS) {
    if (parseTime(time) <= lockAt) await scenario.observeStage(stage, time);
  }
  await scenario.phone.clock.advanceTo(lockAt);
  await scenario.phone.lockPhone();
  return scenario;
}

describe('a night with the hub schedule', () => {
  it.each([
    ['each minute around onset', listMinutes('22:00', '22:45')],
    ['the hours between, where nothing is due', listMinutes('23:00', '06:30', 90)],
    ['each minute around the sunrise', listMinutes('06:26', '06:42')],
  ])('darkens, cools, wakes and cleans up when the phone is locked in %s', async (_, lockTimes) => {
    for (const lockAt of lockTimes) {
      const scenario = await lockPhoneAt(lockAt);
      await scenario.advanceTo('07:00');
      const morningStates = [
        scenario.getDeviceState('lamp'),
        scenario.getDeviceState('thermostat'),
      ];

      await scenario.phone.unlockPhone();
      await scenario.endNight();

      const nightWrites = scenario.listWrites('lamp').filter(({ at }) => at < WAKE_WINDOW.startAt);
      expect(nightWrites.at(-1)).toMatchObject({ attribute: 'power', value: 0 });
      expect(nightWrites.at(-1).at).toBeLessThanOrEqual(parseTime('22:40'));
      expect(morningStates).toMatchObject([{ power: 1, brightness: 10 }, { targetTemp: 18 }]);
      expect(scenario.getDeviceState('thermostat').targetTemp).toBe(22);
      expect(scenario.phone.hub.scenes).toEqual([]);
    }
  });

  it('never runs a finished onset recipe again', async () => {
    const scenario = await lockPhoneAt(parseTime('22:29'));

    await scenario.advanceTo('06:00');

    expect(scenario.phone.home.writes.filter(({ origin }) => origin === 'hub')).toEqual([]);
  });

  it('turns a lamp off 15 min after a manual change cancelled its fade', async () => {
    const scenario = await startHubScenario();
    await scenario.observeStage('core', '22:10');
    await scenario.advanceTo('22:11');
    scenario.phone.home.changeDevice('lamp', { brightness: 100 });
    await scenario.advanceTo('22:12');
    await scenario.phone.lockPhone();

    await scenario.advanceTo('06:00');

    expect(scenario.listWrites('lamp', 'hub')).toMatchObject([
      { at: parseTime('22:26'), attribute: 'power', value: 0 },
    ]);
  });

  it('finishes a sunrise that the lock stopped, without dimming the lamp first', async () => {
    const scenario = await lockPhoneAt(parseTime('06:31:30'));

    await scenario.advanceTo('07:00');

    expect(scenario.listValues('lamp', 'hub')).toEqual([7, 10]);
  });

  it('finishes a cooling ramp that the lock stopped, without warming the room first', async () => {
    const scenario = await lockPhoneAt(parseTime('22:28:30'));

    await scenario.advanceTo('06:00');

    expect(scenario.listValues('thermostat')).toEqual([21.5, 21, 20.5, 20, 19.5, 19, 18]);
  });
});
