import { openDatabase } from './open-database';
import { findSettings, saveSettings } from './repositories/settings-repository';
import { openSqlJsConnection } from '../../dev/fakes/sql-js-connection';
import { createDefaultSettings } from '../domain/settings/settings';

const SETTINGS = createDefaultSettings(0, 'C');

async function openDatabaseWithSettings() {
  const connection = await openSqlJsConnection();
  const database = await openDatabase(connection);
  await database.write((transaction) => saveSettings(transaction, SETTINGS));
  return { connection, database };
}

async function addToGoal(transaction) {
  const settings = await findSettings(transaction);
  await saveSettings(transaction, { ...settings, goalMin: settings.goalMin + 15 });
}

async function addToGoalAndFail(transaction) {
  await addToGoal(transaction);
  throw new Error('Injected failure.');
}

it('rolls back a write that throws', async () => {
  const { database } = await openDatabaseWithSettings();

  await expect(database.write(addToGoalAndFail)).rejects.toMatchObject({ code: 'storage_failed' });

  expect(await database.read(findSettings)).toEqual(SETTINGS);
});

it('runs overlapping writes one after the other', async () => {
  const { database } = await openDatabaseWithSettings();

  await Promise.all([database.write(addToGoal), database.write(addToGoal)]);

  expect(await database.read(findSettings)).toMatchObject({ goalMin: 510 });
});

it('hides uncommitted rows from a concurrent read', async () => {
  const { database } = await openDatabaseWithSettings();

  const [, read] = await Promise.allSettled([
    database.write(addToGoalAndFail),
    database.read(findSettings),
  ]);

  expect(read.value).toEqual(SETTINGS);
});

it('announces the tables of a committed write', async () => {
  const { database } = await openDatabaseWithSettings();
  const changes = [];
  database.events.on('change', (tableNames) => changes.push([...tableNames]));

  await database.write(addToGoal);

  expect(changes).toEqual([['settings']]);
});

it("reports SQLite's full-disk error as storage_full and keeps the stored data", async () => {
  const { connection, database } = await openDatabaseWithSettings();
  await connection.execute('pragma max_page_count = 1', []);

  const write = database.write((transaction) =>
    saveSettings(transaction, { ...SETTINGS, homeId: 'x'.repeat(100_000) }),
  );

  await expect(write).rejects.toMatchObject({ code: 'storage_full' });
  expect(await database.read(findSettings)).toEqual(SETTINGS);
});

it('rejects a write after close', async () => {
  const { database } = await openDatabaseWithSettings();

  database.close();

  await expect(database.write(addToGoal)).rejects.toThrow('closed');
});
