import { deleteAllRows, listTableNames, readRowPage } from './table-repository';
import { storeGeneratedNights } from '../../../dev/generators/store-generated-nights';
import { HistoryTestApp } from '../../../dev/testing/history-test-app';

it('deletes the rows of every table', async () => {
  const app = await HistoryTestApp.launch();
  const { database } = app.services;
  await storeGeneratedNights(app.services, { nightCount: 2 });
  await app.startNight();

  await database.write(deleteAllRows);

  const tableNames = await database.read(listTableNames);
  const pages = await Promise.all(
    tableNames.map((name) =>
      database.read((transaction) => readRowPage(transaction, name, 1, null)),
    ),
  );
  expect(tableNames).toContain('nights');
  expect(pages.flatMap(({ rows }) => rows)).toEqual([]);
});
