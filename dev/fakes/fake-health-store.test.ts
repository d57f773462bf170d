import { createSleepSample } from '../testing/sleep-fixtures';
import { createTestPhone, parseTime } from '../testing/test-phone';

const SAMPLE = createSleepSample('core', '23:00', '06:00');

let phone;
let healthStore;

beforeEach(async () => {
  phone = await createTestPhone();
  ({ healthStore } = phone.launchProcess());
});

it('reports samples with one createdAt once, at that time', async () => {
  const reportTimes = [];
  healthStore.subscribe(() => reportTimes.push(phone.clock.now()));
  for (const time of ['07:30', '07:00', '07:00'])
    phone.health.addSamples([SAMPLE], parseTime(time));

  await phone.clock.advanceTo(parseTime('08:00'));

  expect(reportTimes).toEqual([parseTime('07:00'), parseTime('07:30')]);
});

it('fails with locked from 10 min after the phone locks', async () => {
  phone.lock.setLocked(true);
  await phone.clock.advanceTo(parseTime('22:10'));

  expect(await healthStore.querySamples(SAMPLE, ['sleep'])).toMatchObject({
    error: { code: 'locked' },
  });
});

it('answers a denied read with no samples and no error', async () => {
  phone.health.addSamples([SAMPLE]);
  phone.health.setAccessDenied(true);

  expect(await healthStore.querySamples(SAMPLE, ['sleep'])).toMatchObject({ value: [] });
});
