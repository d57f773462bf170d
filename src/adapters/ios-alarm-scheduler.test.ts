import { ok } from 'neverthrow';

import { createIosAlarmScheduler } from './ios-alarm-scheduler';
import { connectAdapter } from '../../dev/testing/adapter-fixtures';
import { createAlarmContext, createOccurrence } from '../../dev/testing/alarm-fixtures';
import { planSystemAlarms } from '../domain/alarm/plan-system-alarms';

const plan = planSystemAlarms(createOccurrence(), createAlarmContext('23:00'));

it('hands Swift the whole plan and the alarms to stop', async () => {
  const { adapter, native } = connectAdapter(createIosAlarmScheduler);

  await adapter.applyPlan(plan, ['a']);

  expect(native.calls).toEqual([['applyAlarmPlan', JSON.stringify(plan), ['a']]]);
});

it('lists an alarm under the id of the plan, although Swift encodes it in uppercase', async () => {
  const { adapter, native } = connectAdapter(createIosAlarmScheduler);
  const [{ id }] = plan.current;
  native.setPayload('listAlarms', [{ id: id.toUpperCase(), state: 'alerting' }]);

  expect(await adapter.listAlarms()).toEqual(ok([{ id, state: 'alerting' }]));
});

it('reads an omitted targetAt as null', async () => {
  const { adapter, native } = connectAdapter(createIosAlarmScheduler);
  const response = { type: 'stop', source: 'phone', at: 1000 };
  native.setPayload('listAlarmResponses', [response]);

  expect(await adapter.listResponses()).toEqual(ok([{ ...response, targetAt: null }]));
});

it('returns a refused prompt as a permission, not as an error', async () => {
  const { adapter, native } = connectAdapter(createIosAlarmScheduler);
  native.setPayload('requestAlarmPermission', 'denied');

  expect(await adapter.requestPermission()).toEqual(ok('denied'));
});
