import initSqlJs, { type SqlJsStatic, type Statement } from 'sql.js';

import type { SqlConnection, SqlValue } from '../../src/platform/sql-connection';

let sqlJs: Promise<SqlJsStatic> | undefined;

/** Opens an empty in-memory SQLite database in Node. */
export async function openSqlJsConnection(): Promise<SqlConnection> {
  sqlJs ??= initSqlJs();
  const database = new (await sqlJs).Database();
  // Without these, sql.js emulates a journal file and a lock for every transaction.
  database.run('pragma journal_mode = memory; pragma locking_mode = exclusive');
  const statementsBySql = new Map<string, Statement>();

  function runStatement(sql: string, parameters: readonly SqlValue[]): SqlValue[][] {
    const statement = statementsBySql.get(sql) ?? database.prepare(sql);
    statementsBySql.set(sql, statement);
    statement.bind([...parameters]);
    const rows: SqlValue[][] = [];
    while (statement.step()) rows.push(statement.get() as SqlValue[]);
    return rows;
  }

  return {
    execute: (sql, parameters) => new Promise((resolve) => resolve(runStatement(sql, parameters))),
  };
}
