import { readFileSync } from 'node:fs';
import path from 'node:path';

import { MINUTE_MS } from '../../src/domain/time/duration';
import { createTestPhone } from '../testing/test-phone';

// AlarmScenarioTests.swift runs the same scenarios against the Swift code that this fake replaces.
// Their times are minutes since the Unix epoch, a Thursday (weekday 4), and the target is 07:00.
function loadFixture(name) {
  const filePath = path.join(__dirname, `../../swift-tests/fixtures/alarm/${name}.json`);
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

async function runSteps(steps) {
  const phone = await createTestPhone({ startAt: 0, timeZoneId: 'UTC' });
  const { alarmScheduler } = phone.launchProcess();
  const { alarms } = phone;
  const listActiveIds = () =>
    alarms.listAlarms().flatMap(({ id, state }) => (state === 'scheduled' ? [] : [id]));
  const actions = {
    applyPlan: ({ plan, stopsActiveAlarms }) =>
      alarmScheduler.applyPlan(
        loadFixture(`plan-${plan}`),
        stopsActiveAlarms ? listActiveIds() : [],
      ),
    stop: () => alarms.stopRinging(),
    snooze: () => alarms.snoozeRinging(),
    dismissFromWatch: ({ targetAtMin, sentAtMin }) =>
      alarms.dismissFromWatch(targetAtMin * MINUTE_MS, sentAtMin * MINUTE_MS),
    snoozeFromWatch: ({ sentAtMin }) => alarms.snoozeFromWatch(sentAtMin * MINUTE_MS),
  };
  alarms.setPermission('granted');
  for (const step of steps) {
    await phone.clock.advanceTo(step.atMin * MINUTE_MS);
    await actions[step.action](step);
  }
  return {
    alarms: alarms.listAlarms().map(describeAlarm).sort(),
    responses: (await alarmScheduler.listResponses())._unsafeUnwrap().map(describeResponse),
  };
}

function describeAlarm({ schedule, state }) {
  return `${schedule.type} ${schedule.weekdays ?? schedule.at / MINUTE_MS} ${state}`;
}

function describeResponse({ type, source, at }) {
  return `${type} ${source} ${at / MINUTE_MS}`;
}

it.each(loadFixture('scenarios'))('$name', async ({ steps, expectedAlarms, expectedResponses }) => {
  expect(await runSteps(steps)).toEqual({ alarms: expectedAlarms, responses: expectedResponses });
});
