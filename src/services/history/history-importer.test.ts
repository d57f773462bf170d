import { generateHealthHistory } from '../../../dev/generators/generate-history';
import { HistoryTestApp } from '../../../dev/testing/history-test-app';
import { createSleepSample } from '../../../dev/testing/sleep-fixtures';
import { parseTime, TEST_TIME_ZONE } from '../../../dev/testing/test-phone';

const SAMPLES = generateHealthHistory({
  nightCount: 21,
  lastWakeDate: '2027-01-11',
  timeZone: TEST_TIME_ZONE,
});
const PAST_SAMPLES = SAMPLES.filter(({ endAt }) => endAt < parseTime('18:00'));
const NEXT_NIGHT_SAMPLES = SAMPLES.filter(({ endAt }) => endAt >= parseTime('18:00'));

async function launchWithHistory(samples = PAST_SAMPLES) {
  const app = await HistoryTestApp.launch();
  await app.deliverSamples(samples);
  return app;
}

/** Calls `interrupt` once, when the import has stored some of the nights. */
function interruptImport({ services }, interrupt) {
  const unsubscribe = services.historyImporter.store.subscribe(({ nightCount }) => {
    if (nightCount === 0) return;
    unsubscribe();
    interrupt();
  });
}

it('adds the nights of the previous 365 days and no earlier one', async () => {
  const app = await launchWithHistory(
    [-366, -365, -1].map((dayOffset) => createSleepSample('core', '23:00', '06:00', { dayOffset })),
  );

  await app.services.historyImporter.importHistory();

  expect(await app.listNights()).toMatchObject([
    { wakeDate: '2026-01-11' },
    { wakeDate: '2027-01-10' },
  ]);
});

it('reports rising progress and the number of nights', async () => {
  const { historyImporter } = (await launchWithHistory()).services;
  const progressValues = [];
  historyImporter.store.subscribe(({ progress }) => progressValues.push(progress));

  await historyImporter.importHistory();

  expect(new Set(progressValues).size).toBeGreaterThan(20);
  expect(progressValues).toEqual([...progressValues].sort((first, second) => first - second));
  expect(historyImporter.store.getState()).toEqual({
    status: 'finished',
    progress: 1,
    nightCount: 20,
  });
});

it('writes nothing but its own position when it is repeated', async () => {
  const app = await launchWithHistory();
  await app.services.historyImporter.importHistory();
  await app.phone.clock.waitForIdle();
  const writtenTables = [];
  app.services.database.events.on('change', (tableNames) => writtenTables.push(...tableNames));

  await app.services.historyImporter.importHistory();

  expect(new Set(writtenTables)).toEqual(new Set(['history_import']));
});

it('runs once on a double tap', async () => {
  const { historyImporter } = (await launchWithHistory([])).services;
  let finishCount = 0;
  historyImporter.events.on('finished', () => (finishCount += 1));

  await Promise.all([historyImporter.importHistory(), historyImporter.importHistory()]);

  expect(finishCount).toBe(1);
});

it('resumes at the next launch after the app was terminated', async () => {
  const app = await launchWithHistory();
  interruptImport(app, () => app.phone.appProcess.terminateAfterCalls(20));
  void app.services.historyImporter.importHistory();
  await app.phone.clock.waitForIdle();
  const interruptedNightCount = app.services.historyImporter.store.getState().nightCount;

  await app.relaunch();

  expect(interruptedNightCount).toBeLessThan(20);
  expect((await app.listNights()).filter(({ avgHr }) => avgHr !== null)).toHaveLength(20);
});

it('pauses while the store is locked and resumes at the next foreground', async () => {
  const app = await launchWithHistory();
  const { historyImporter } = app.services;
  interruptImport(app, () => (app.phone.health.failureCode = 'locked'));
  await historyImporter.importHistory();
  const interruptedStatus = historyImporter.store.getState().status;
  await app.phone.lockPhone();

  app.phone.health.failureCode = null;
  await app.phone.unlockPhone();

  expect(interruptedStatus).toBe('paused');
  expect(historyImporter.store.getState()).toMatchObject({ status: 'finished', nightCount: 20 });
});

it('fails on a full disk and keeps the nights that it has stored', async () => {
  const app = await launchWithHistory();
  interruptImport(app, () => (app.phone.storage.isDiskFull = true));

  await app.services.historyImporter.importHistory();

  expect(app.services.historyImporter.store.getState().status).toBe('failed');
  expect(await app.listNights()).not.toEqual([]);
});

it('gives the same scores whether it runs before or after a later night', async () => {
  const recordNextNight = async (app) => {
    await app.advanceTo('09:00');
    await app.deliverSamples(NEXT_NIGHT_SAMPLES);
  };
  const listNightsWithoutIds = async (app) =>
    (await app.listNights()).map((night) => ({ ...night, id: null }));
  const [earlyApp, lateApp] = [await launchWithHistory(), await launchWithHistory()];

  await earlyApp.services.historyImporter.importHistory();
  await recordNextNight(earlyApp);
  await recordNextNight(lateApp);
  await lateApp.services.historyImporter.importHistory();

  const expectedNights = await listNightsWithoutIds(earlyApp);
  expect(expectedNights.at(-1).scoreParts.biometrics).not.toBeNull();
  expect(await listNightsWithoutIds(lateApp)).toEqual(expectedNights);
});
