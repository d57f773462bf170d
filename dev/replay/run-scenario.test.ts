import example from './examples/deep-sleep.json';
import { parseScenario } from './parse-scenario';
import { runScenario } from './run-scenario';
import { generateNight } from '../generators/generate-night';
import { parseTime } from '../testing/test-phone';

const SCENARIO = parseScenario(JSON.stringify(example)).value;

function addEvents(...events) {
  const addedEvents = events.map(([time, type]) => ({ at: parseTime(time), type }));
  return { ...SCENARIO, events: [...SCENARIO.events, ...addedEvents] };
}

it('reports the night and its debt', async () => {
  expect(await runScenario(SCENARIO)).toMatchObject({
    nights: [{ wakeDate: '2027-01-11', state: 'complete', asleepMin: 430, inBedMin: 462 }],
    debtMin: 50,
  });
});

it('gives the same result on every run', async () => {
  expect(await runScenario(SCENARIO)).toEqual(await runScenario(SCENARIO));
});

it('lets a device become too slow to respond', async () => {
  const changes = { writeLatencyMs: 60_000 };
  const event = { at: example.startAt, type: 'changeDevice', deviceId: 'lamp', changes };
  const text = JSON.stringify({ ...example, events: [event, ...example.events] });

  const { actionLog } = await runScenario(parseScenario(text).value);

  expect(actionLog[0].result).toBe('unreachable');
});

it('reports every write of a ramp', async () => {
  expect((await runScenario(SCENARIO)).deviceWrites).toHaveLength(95);
});

it('reports a stage and its timeout', async () => {
  const { liveStages } = await runScenario(SCENARIO);

  expect(liveStages.slice(0, 2)).toMatchObject([
    { at: parseTime('23:40'), stage: 'core', source: 'health' },
    { at: parseTime('00:25'), stage: 'unknown' },
  ]);
});

it("reports a night's first stage although the night before ended in it", async () => {
  const sleepSamples = ['23:10', '23:30'].map((time) => {
    const end = parseTime(time);
    return { stage: 'awake', start: end - 1000, end, source: 'watch' };
  });

  const { liveStages } = await runScenario({
    ...addEvents(['23:15', 'endNight'], ['23:20', 'startNight']),
    health: { ...SCENARIO.health, sleepSamples },
  });

  expect(liveStages.map(({ stage }) => stage)).toEqual(['awake', 'awake', 'unknown']);
});

it('reports an early ring once', async () => {
  const { alarmFirings } = await runScenario(SCENARIO);

  expect(alarmFirings).toEqual([{ at: parseTime('06:41'), source: 'phone' }]);
});

it('writes nothing while the phone is locked', async () => {
  const { deviceWrites } = await runScenario(addEvents(['23:05', 'lockPhone']));

  expect(deviceWrites).toEqual([]);
});

it('reads the result of an app that is terminated at endAt', async () => {
  const { nights } = await runScenario(addEvents(['08:00', 'terminateApp']));

  expect(nights).toMatchObject([{ state: 'complete' }]);
});

it('fires a recipe from watch signals alone', async () => {
  const { heartRate, motion } = generateNight({ seed: 1, bedtimeAt: parseTime('23:00') });

  const { actionLog } = await runScenario({
    ...SCENARIO,
    health: { ...SCENARIO.health, sleepSamples: [] },
    watch: { deliveryIntervalSec: 300, heartRate, motion },
  });

  expect(actionLog[0]).toMatchObject({ deviceId: 'lamp', result: 'ok' });
});
