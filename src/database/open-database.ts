import { sql } from 'drizzle-orm';

import { Database } from './database';
import type { SqlConnection } from '../platform/sql-connection';
import bundledMigrations from './migrations/bundle.json';

/** The statements of one schema version. */
type Migration = readonly string[];

/**
 * Applies the pending migrations, each in its own transaction. SQLite's `user_version` holds the
 * number of applied migrations and rolls back with a failed one.
 */
export async function openDatabase(
  connection: SqlConnection,
  migrations: readonly Migration[] = bundledMigrations,
): Promise<Database> {
  await connection.execute('pragma foreign_keys = on', []);
  // Overwrites deleted rows, so that deleted health data does not stay in the file.
  await connection.execute('pragma secure_delete = on', []);
  const schemaVersion = Number((await connection.execute('pragma user_version', []))[0]?.[0]);
  if (schemaVersion > migrations.length) {
    throw new Error(
      `Database schema version ${schemaVersion} is newer than this app's ${migrations.length}.`,
    );
  }

  const database = new Database(connection);
  for (const [index, statements] of migrations.entries()) {
    if (index < schemaVersion) continue;
    await database.write(async (transaction) => {
      for (const statement of statements) await transaction.run(sql.raw(statement));
      await transaction.run(sql.raw(`pragma user_version = ${index + 1}`));
    });
  }
  return database;
}
