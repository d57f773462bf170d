import { openDatabase } from './open-database';
import { openSqlJsConnection } from '../../dev/fakes/sql-js-connection';

const CREATE_NOTES = ['create table notes (body text)', "insert into notes values ('first')"];
const ADD_NOTE = ["insert into notes values ('second')"];
const DELETE_NOTES_AND_FAIL = ['delete from notes', 'not valid sql'];

async function openConnectionWithNotes() {
  const connection = await openSqlJsConnection();
  await openDatabase(connection, [CREATE_NOTES]);
  return connection;
}

async function listNotes(connection) {
  return (await connection.execute('select body from notes', [])).flat();
}

it('applies only the pending migrations', async () => {
  const connection = await openConnectionWithNotes();

  await openDatabase(connection, [CREATE_NOTES, ADD_NOTE]);

  expect(await listNotes(connection)).toEqual(['first', 'second']);
});

it('leaves the data intact when a migration fails', async () => {
  const connection = await openConnectionWithNotes();

  await expect(openDatabase(connection, [CREATE_NOTES, DELETE_NOTES_AND_FAIL])).rejects.toThrow();

  expect(await listNotes(connection)).toEqual(['first']);
});

it('attempts a failed version again at the next launch', async () => {
  const connection = await openConnectionWithNotes();
  await Promise.allSettled([openDatabase(connection, [CREATE_NOTES, DELETE_NOTES_AND_FAIL])]);

  await openDatabase(connection, [CREATE_NOTES, ADD_NOTE]);

  expect(await listNotes(connection)).toEqual(['first', 'second']);
});

it('refuses a database of a newer app version', async () => {
  const connection = await openConnectionWithNotes();

  await expect(openDatabase(connection, [])).rejects.toThrow('version 1 is newer');
});
