import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { SqlConnection, SqlValue } from '../platform/sql-connection';

/**
 * Opens the file with the first statement, so that a failure to open it fails the launch, which
 * the user can try again. `createDirectory` resolves to the path of the file's directory. Without
 * it, the file is in expo-sqlite's default directory.
 */
export function createSqliteConnection(
  fileName: string,
  createDirectory?: () => Promise<string>,
): SqlConnection {
  let opening: Promise<SQLiteDatabase> | null = null;

  const openDatabase = async (): Promise<SQLiteDatabase> =>
    openDatabaseAsync(fileName, {}, await createDirectory?.());
  const getDatabase = (): Promise<SQLiteDatabase> =>
    (opening ??= openDatabase().catch((error: unknown) => {
      opening = null;
      throw error;
    }));

  return {
    execute: async (sql, parameters) => {
      const statement = await (await getDatabase()).prepareAsync(sql);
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
