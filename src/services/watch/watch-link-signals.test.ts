import { Random } from '../../../dev/generators/random';
import { parseTime } from '../../../dev/testing/test-phone';
import { createContextContent, launchWatchLink } from '../../../dev/testing/watch-fixtures';
import { listWatchSignals } from '../../database/repositories/watch-signal-repository';
import { watchMessagesTable } from '../../database/schema/watch';
import { EPOCH_MS } from '../../domain/staging/epoch';
import { DAY_MS, MINUTE_MS } from '../../domain/time/duration';

const START_AT = parseTime('22:00');

function createSignals(epochCount) {
  const times = Array.from({ length: epochCount }, (_, index) => START_AT + (index + 1) * EPOCH_MS);
  return {
    heartRate: times.map((at) => ({ at, bpm: 54 })),
    motion: times.map((at) => ({ at, motionPeakG: 0.004 })),
  };
}

async function startTracking(epochCount) {
  const link = await launchWatchLink();
  link.phone.watch.app.setSignals(createSignals(epochCount), 30);
  link.phone.watch.app.openApp();
  const night = { startAt: START_AT, observation: null };
  await link.watchLink.publishContext(createContextContent({ night }));
  await link.phone.clock.waitForIdle();
  return link;
}

function readStoredSignals({ database }) {
  const interval = { startAt: START_AT, endAt: parseTime('09:00') };
  return database.read((transaction) => listWatchSignals(transaction, interval));
}

function readMessageRows({ database }) {
  return database.read((transaction) => transaction.select().from(watchMessagesTable));
}

it('emits each delivery as it arrives', async () => {
  const { phone, emittedSignals } = await startTracking(5);

  await phone.clock.advanceBy(EPOCH_MS);

  expect(emittedSignals).toEqual([createSignals(1)]);
});

it('emits the backlog of a locked phone as one event', async () => {
  const { phone, emittedSignals } = await startTracking(120);
  await phone.lockPhone();
  await phone.clock.advanceTo(parseTime('23:00'));

  await phone.unlockPhone();

  expect(emittedSignals).toEqual([createSignals(120)]);
  expect(phone.watch.inbox).toEqual([]);
});

it('stores and emits each reading once despite late, duplicate and reordered messages', async () => {
  const { phone, context, emittedSignals } = await startTracking(60);
  phone.watch.transport.injectFaults({
    random: new Random(1),
    lossProbability: 0,
    duplicateProbability: 0.5,
    delayProbability: 0.5,
    maxDelayMs: 10 * MINUTE_MS,
  });

  await phone.clock.advanceTo(parseTime('23:00'));

  expect(await readStoredSignals(context)).toEqual(createSignals(60));
  expect(emittedSignals.flatMap(({ motion }) => motion)).toHaveLength(60);
});

it.each([0, 1, 2, 3, 4, 5])('loses no reading in a crash after %i native calls', async (count) => {
  const { phone } = await startTracking(1);
  phone.appProcess.terminateAfterCalls(count);
  await phone.clock.advanceBy(EPOCH_MS);
  expect(phone.appProcess.getState()).toBe('terminated');

  const { context } = await launchWatchLink(phone);

  expect(await readStoredSignals(context)).toEqual(createSignals(1));
  expect(phone.watch.inbox).toEqual([]);
});

it('emits the readings that a full disk cannot store', async () => {
  const { phone, emittedSignals } = await startTracking(1);
  phone.storage.isDiskFull = true;

  await phone.clock.advanceBy(EPOCH_MS);

  expect(emittedSignals).toEqual([createSignals(1)]);
});

it('stores the readings that arrived during a full disk once it has space', async () => {
  const { phone, context } = await startTracking(3);
  phone.storage.isDiskFull = true;
  await phone.clock.advanceBy(2 * EPOCH_MS);

  phone.storage.isDiskFull = false;
  await phone.clock.advanceBy(EPOCH_MS);

  expect(await readStoredSignals(context)).toEqual(createSignals(3));
});

it('records when the first copy of a message was sent and received', async () => {
  const { phone, context } = await startTracking(1);
  phone.watch.transport.getDelaysMs = () => [5000, 20_000];

  await phone.clock.advanceBy(MINUTE_MS);

  const rows = await readMessageRows(context);
  expect(rows.filter(({ type }) => type === 'signals')).toMatchObject([
    { sentAt: parseTime('22:00:30'), receivedAt: parseTime('22:00:35') },
  ]);
});

it('deletes signals and messages after 14 days', async () => {
  const { phone } = await startTracking(1);
  await phone.clock.advanceBy(14 * DAY_MS + MINUTE_MS);

  const { context } = await launchWatchLink(phone);

  expect(await readStoredSignals(context)).toEqual({ heartRate: [], motion: [] });
  expect(await readMessageRows(context)).toEqual([]);
});
