import Papa from 'papaparse';

import { storeGeneratedNights } from '../../../dev/generators/store-generated-nights';
import { HistoryTestApp } from '../../../dev/testing/history-test-app';
import { listTableNames } from '../../database/repositories/table-repository';

async function exportNights(format, nightCount) {
  const app = await HistoryTestApp.launch();
  const records = await storeGeneratedNights(app.services, { nightCount, detailedNightCount: 12 });
  await app.services.dataExporter.exportData(format);
  return { app, records, file: app.phone.fileSharer.lastSharedFile };
}

it('names the file after the local date', async () => {
  const { file } = await exportNights('csv', 0);

  expect(file.name).toBe('sleep-home-2027-01-10.csv');
});

it('exports every table as JSON', async () => {
  const { app, file } = await exportNights('json', 0);

  const { tables } = JSON.parse(file.text);

  expect(Object.keys(tables)).toEqual(await app.services.database.read(listTableNames));
  expect(tables.settings).toMatchObject([{ goal_min: 480 }]);
});

it('exports each row of a table that fills several pages', async () => {
  const { records, file } = await exportNights('json', 12);

  const sampleIds = JSON.parse(file.text).tables.biometric_samples.map((row) => row.sample_id);

  expect(sampleIds.length).toBeGreaterThan(1000);
  expect(sampleIds).toEqual(
    records.flatMap(({ biometrics }) => biometrics.map(({ sampleId }) => sampleId)),
  );
});

it('exports one CSV row for each night, newest first', async () => {
  const { records, file } = await exportNights('csv', 250);

  const { data } = Papa.parse(file.text, { header: true, skipEmptyLines: true });

  expect(data.map((row) => row.wake_date)).toEqual(
    records.map(({ night }) => night.wakeDate).reverse(),
  );
});
