import initSqlJs, { type SqlJsStatic } from 'sql.js';

import type { SqlConnection, SqlValue } from '../../src/platform/sql-connection';

let sqlJs: Promise<SqlJsStatic> | undefined;

/** Opens an empty in-memory SQLite database in Node. */
export async function openSqlJsConnection(): Promise<SqlConnection> {
  sqlJs ??= initSqlJs();
  const database = new (await sqlJs).Database();
  return {
    execute: (sql, parameters) =>
      new Promise((resolve) => {
        const [result] = database.exec(sql, [...parameters]);
        resolve((result?.values ?? []) as SqlValue[][]);
      }),
  };
}
