import { setImmediate } from 'node:timers/promises';

import { createCoalescedTask } from './coalesced-task';

describe('createCoalescedTask', () => {
  it('serves all calls made during a run with one more run', async () => {
    const events = [];
    const laterCalls = [];
    const runTask = createCoalescedTask(async () => {
      if (events.push('start') === 1) laterCalls.push(runTask(), runTask());
      await setImmediate();
      events.push('end');
    });

    await runTask();
    await Promise.all(laterCalls);

    expect(events).toEqual(['start', 'end', 'start', 'end']);
  });

  it('runs again after a failure', async () => {
    const errors = [new Error('first run')];
    const runTask = createCoalescedTask(async () => {
      if (errors.length > 0) throw errors.pop();
    });

    await expect(runTask()).rejects.toThrow('first run');
    await expect(runTask()).resolves.toBeUndefined();
  });
});
