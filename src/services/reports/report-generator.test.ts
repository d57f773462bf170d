import { HistoryTestApp } from '../../../dev/testing/history-test-app';
import { createSleepSample } from '../../../dev/testing/sleep-fixtures';
import { listReports } from '../../database/repositories/report-repository';
import { RECENT_REPORT_ID } from '../../domain/reports/weekly-report';

// Day offset 0 wakes on Monday 2027-01-11, and 6 on the Sunday after it.
let app;

beforeEach(async () => {
  app = await HistoryTestApp.launch();
});

async function recordNights(dayOffsets) {
  await app.advanceTo('08:00', Math.max(...dayOffsets));
  await app.deliverSamples(
    dayOffsets.map((dayOffset) => createSleepSample('core', '23:00', '06:00', { dayOffset })),
  );
}

function readReports() {
  return app.services.database.read((transaction) => listReports(transaction, 10));
}

it('writes no report before the week has ended', async () => {
  await recordNights([0, 3, 6]);

  await app.advanceTo('23:59', 7);

  expect(await readReports()).toEqual([]);
});

it('writes the report when Monday begins', async () => {
  await recordNights([0, 3, 6]);

  await app.advanceTo('00:00', 7);

  expect(await readReports()).toMatchObject([
    { weekStart: '2027-01-11', weekEnd: '2027-01-17', nightCount: 3 },
  ]);
});

it('leaves the night that ends on Monday to the next report', async () => {
  await recordNights([5, 6, 7]);

  expect(await readReports()).toMatchObject([{ nightCount: 2 }]);
});

it('leaves the report as it is at a later foreground', async () => {
  await recordNights([0, 3, 6, 7]);
  const expectedReports = await readReports();
  await app.phone.lockPhone();
  await app.advanceTo('09:00', 9);

  await app.phone.unlockPhone();

  expect(await readReports()).toEqual(expectedReports);
});

it('writes the reports that became due while the app was terminated', async () => {
  await recordNights([0, 7]);
  app.phone.terminateApp();
  await recordNights([8, 14, 15, 16, 23]);

  await app.relaunch();

  expect((await readReports()).map(({ nightCount }) => nightCount)).toEqual([3, 2, 1]);
});

it('updates the latest report when one of its nights arrives late', async () => {
  await recordNights([0, 1, 7]);
  const [{ id }] = await readReports();

  await recordNights([6]);

  expect(await readReports()).toMatchObject([{ id, nightCount: 3 }]);
});

it('regenerates a report against the current goal', async () => {
  await recordNights([0, 3, 6, 7]);
  const [{ id }] = await readReports();
  await app.services.settings.updateSettings({ goalMin: 420 });

  await app.services.reportGenerator.regenerateReport(id);

  expect(await readReports()).toMatchObject([
    { id, summary: expect.stringContaining('no sleep debt') },
  ]);
});

it.each([
  [[0, 1], 0],
  [[0, 1, 2, 3, 4], 3],
])(
  'gives "Last 7 nights" after the nights %j %i recommendations',
  async (dayOffsets, expectedCount) => {
    await recordNights(dayOffsets);

    const report = await app.services.reportGenerator.regenerateReport(RECENT_REPORT_ID);

    expect(report.recommendations).toHaveLength(expectedCount);
  },
);
