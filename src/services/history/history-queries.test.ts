import { readLastNight, readNightDetail, readNightPage, readScoreTrend } from './history-queries';
import { storeGeneratedNights } from '../../../dev/generators/store-generated-nights';
import { HistoryTestApp } from '../../../dev/testing/history-test-app';
import { createNight } from '../../../dev/testing/sleep-fixtures';
import { saveNight } from '../../database/repositories/night-repository';
import { calculateMedian } from '../../domain/math/statistics';

async function launchWithNights(nightCount) {
  const app = await HistoryTestApp.launch();
  const records = await storeGeneratedNights(app.services, { nightCount, detailedNightCount: 1 });
  const read = (query, ...parameters) =>
    app.services.database.read((transaction) => query(transaction, ...parameters));
  return { app, records, read };
}

it('reads an empty history on a fresh install', async () => {
  const { app, read } = await launchWithNights(0);

  expect(await read(readNightPage)).toEqual({ nights: [], nextCursor: null });
  expect(await read(readLastNight)).toBeNull();
  expect(await app.readDebtMin()).toBe(0);
});

it('lists each night once across pages, newest first', async () => {
  const { records, read } = await launchWithNights(60);

  const firstPage = await read(readNightPage);
  const secondPage = await read(readNightPage, firstPage.nextCursor);

  expect([...firstPage.nights, ...secondPage.nights]).toEqual(
    records.map(({ night }) => night).reverse(),
  );
  expect(secondPage.nextCursor).toBeNull();
});

it('reads the scores of the dates up to today', async () => {
  const { records, read } = await launchWithNights(10);

  const { points } = await read(readScoreTrend, '2027-01-11', 7);

  expect(points.map(({ score }) => score)).toEqual([
    ...records.slice(-6).map(({ night }) => night.score),
    null,
  ]);
});

it('calculates the debt against the current goal', async () => {
  const { app } = await launchWithNights(0);
  await app.services.database.write((transaction) => saveNight(transaction, createNight()));

  await app.services.settings.updateSettings({ goalMin: 540 });

  expect(await app.readDebtMin()).toBe(60);
});

describe('readNightDetail', () => {
  it('compares a night with the 30 nights before it', async () => {
    const { records, read } = await launchWithNights(40);

    const { baselines } = await read(readNightDetail, records[35].night.id);

    expect(baselines.avgHr).toBe(
      calculateMedian(records.slice(5, 35).map(({ night }) => night.avgHr)),
    );
  });

  it('reads the stages and 14 nights of wrist temperature', async () => {
    const { records, read } = await launchWithNights(20);

    const detail = await read(readNightDetail, records[19].night.id);

    expect(detail.segments).toEqual(records[19].segments);
    expect(detail.wristTemperatures).toEqual(
      records
        .slice(-14)
        .map(({ night }) => ({ wakeDate: night.wakeDate, deltaCelsius: night.wristTempDelta })),
    );
  });

  it('returns null for a night that no longer exists', async () => {
    const { read } = await launchWithNights(0);

    expect(await read(readNightDetail, 'deleted')).toBeNull();
  });
});
