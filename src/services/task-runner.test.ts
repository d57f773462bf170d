import { TaskRunner } from './task-runner';
import { createTestPhone, parseTime } from '../../dev/testing/test-phone';

async function createRunner() {
  const phone = await createTestPhone();
  const runTimes = [];
  const recordRun = () => runTimes.push(phone.clock.now());
  return { phone, tasks: new TaskRunner(phone.launchProcess()), runTimes, recordRun };
}

it('reports a failed task by its code', async () => {
  const { phone, tasks } = await createRunner();

  await tasks.runGuarded('example_failed', () => Promise.reject(new Error('Injected failure.')));

  expect(phone.errorReporter.reportedCodes).toEqual(['example_failed']);
});

it('fires a timer only at its latest deadline', async () => {
  const { phone, tasks, runTimes, recordRun } = await createRunner();
  const timer = tasks.createTimer('example_failed', recordRun);

  timer.setDeadline(parseTime('23:00'));
  timer.setDeadline(parseTime('23:30'));
  await phone.clock.advanceTo(parseTime('01:00'));

  expect(runTimes).toEqual([parseTime('23:30')]);
});

it('ends a wait when its signal aborts', async () => {
  const { tasks } = await createRunner();
  const abortController = new AbortController();
  const wait = tasks.waitUntil(parseTime('23:00'), abortController.signal);

  abortController.abort();

  await expect(wait).resolves.toBeUndefined();
});

it('runs a foreground task when the phone is unlocked', async () => {
  const { phone, tasks, runTimes, recordRun } = await createRunner();
  tasks.runOnForeground('example_failed', recordRun);

  await phone.lockPhone();
  await phone.clock.advanceTo(parseTime('23:00'));
  await phone.unlockPhone();

  expect(runTimes).toEqual([parseTime('23:00')]);
});

it('cancels its timers on dispose', async () => {
  const { phone, tasks, runTimes, recordRun } = await createRunner();
  tasks.createTimer('example_failed', recordRun).setDeadline(parseTime('23:00'));

  tasks.dispose();
  await phone.clock.advanceTo(parseTime('01:00'));

  expect(runTimes).toEqual([]);
});
