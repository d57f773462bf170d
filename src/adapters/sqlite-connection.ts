import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { SqlConnection, SqlValue } from '../platform/sql-connection';

/**
 * Opens the file with the first statement, so that a failure to open it fails the launch, which
 * the user can try again.
 */
export function createSqliteConnection(fileName: string): SqlConnection {
  let opening: Promise<SQLiteDatabase> | null = null;

  const openFile = (): Promise<SQLiteDatabase> =>
    (opening ??= openDatabaseAsync(fileName).catch((error: unknown) => {
      opening = null;
      throw error;
    }));

  return {
    execute: async (sql, parameters) => {
      const statement = await (await openFile()).prepareAsync(sql);
      try {
        const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>([
          ...parameters,
        ]);
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
  };
}
