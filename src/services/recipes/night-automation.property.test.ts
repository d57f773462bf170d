import fc from 'fast-check';

import {
  devicesArbitrary,
  nightEventArbitrary,
  recipeArbitrary,
} from '../../../dev/testing/automation-arbitraries';
import { startScenario } from '../../../dev/testing/automation-scenario';
import { parseTime } from '../../../dev/testing/test-phone';
import { MINUTE_MS, SECOND_MS } from '../../domain/time/duration';

const WAKE_WINDOW = { startAt: parseTime('23:00'), targetAt: parseTime('23:30') };
const ROUNDING_TOLERANCE = 0.01;

/** Each fault begins before its event's delay and ends after it. */
const FAULTS = {
  disconnect: [
    ({ phone }, deviceId) => phone.home.setReachable(deviceId, false),
    ({ phone }, deviceId) => phone.home.setReachable(deviceId, true),
  ],
  switchOff: [() => undefined, ({ phone }) => phone.home.changeDevice('lamp', { power: false })],
  lock: [({ phone }) => phone.lockPhone(), ({ phone }) => phone.unlockPhone()],
  background: [
    ({ phone }) => phone.appProcess.setState('background'),
    ({ phone }) => phone.unlockPhone(),
  ],
  restart: [() => undefined, (scenario) => scenario.launchApp()],
};

/** Returns each write that a device accepted, with its state before and after. */
function recordTransitions({ home }) {
  const transitions = [];
  const states = new Map(home.listDevices().map((device) => [device.id, device.state]));
  const recordedWrites = new Set();
  home.events.on('change', () => {
    const write = home.writes.at(-1);
    if (write?.accepted && !recordedWrites.has(write)) {
      const { state, ranges } = home.getDevice(write.deviceId);
      transitions.push({
        ...write,
        range: ranges[write.attribute],
        before: states.get(write.deviceId),
        after: state,
      });
      recordedWrites.add(write);
    }
    for (const device of home.listDevices()) states.set(device.id, device.state);
  });
  return transitions;
}

async function runNight(devices, recipes, events) {
  const scenario = await startScenario({ devices, recipes, wakeWindow: WAKE_WINDOW });
  const transitions = recordTransitions(scenario.phone);
  for (const { type, delaySec, deviceId } of events) {
    const [beginEvent, endEvent] = FAULTS[type] ?? [
      () => undefined,
      () => scenario.observeStage(type),
    ];
    await beginEvent(scenario, deviceId);
    await scenario.phone.clock.advanceBy(delaySec * SECOND_MS);
    await scenario.waitForIdle(endEvent(scenario, deviceId));
  }
  await scenario.phone.clock.advanceBy(120 * MINUTE_MS);
  return {
    transitions,
    log: await scenario.readLog(),
    errorCodes: scenario.phone.errorReporter.reportedCodes,
  };
}

function exceedsStepLimit({ attribute, value, range, before }) {
  const change = Math.abs(value - before[attribute]) - ROUNDING_TOLERANCE;
  if (attribute === 'power') return false;
  if (attribute !== 'brightness' && attribute !== 'fanSpeed')
    return change > Math.max(0.5, range.step);
  if (value === 0) return true;
  if (before.power === 0) return value !== (range.min || range.step);
  return attribute === 'brightness' && change > Math.max(range.max / 100, range.step);
}

function isUnrequestedPowerOn({ deviceId, at, before, after }, recipes, log) {
  if (deviceId === 'fan' || before.power !== 0 || after.power !== 1) return false;
  const canTurnOn = ({ triggerStage, actions }) =>
    triggerStage === 'wake_window' ||
    actions.some(
      (action) =>
        action.deviceId === deviceId && action.attribute === 'power' && action.value === 1,
    );
  return !log.some(
    (entry) =>
      entry.deviceId === deviceId &&
      entry.at <= at &&
      (at <= entry.endAt || entry.detail === 'interrupted') &&
      canTurnOn(recipes.find(({ id }) => id === entry.recipeId)),
  );
}

describe('a night with random stages, recipes, device ranges and faults', () => {
  it('exceeds no step limit, and turns a lamp on only by a power-on action or a wake window recipe', async () => {
    let writeCount = 0;
    const property = fc.asyncProperty(
      devicesArbitrary,
      fc.array(recipeArbitrary, { minLength: 2, maxLength: 6 }),
      fc.array(nightEventArbitrary, { minLength: 10, maxLength: 25 }),
      async (devices, recipes, events) => {
        const { transitions, log, errorCodes } = await runNight(devices, recipes, events);

        writeCount += transitions.length;
        expect(transitions.filter(exceedsStepLimit)).toEqual([]);
        expect(
          transitions.filter((transition) => isUnrequestedPowerOn(transition, recipes, log)),
        ).toEqual([]);
        expect(errorCodes).toEqual([]);
      },
    );

    await fc.assert(property, { seed: 2027, numRuns: 60 });

    expect(writeCount).toBeGreaterThan(1000);
  });
});
