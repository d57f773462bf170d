import { getTableName, sql } from 'drizzle-orm';

import type { SqlValue } from '../../platform/sql-connection';
import type { Transaction } from '../database';
import { nightsTable } from '../schema/nights';

// These functions find the tables in SQLite's catalog, so that a new table is never left out.

export interface RowPage {
  rows: Record<string, SqlValue>[];
  /** The `afterRowId` of the next page. `null` on the last page. */
  nextRowId: number | null;
}

export async function listTableNames(transaction: Transaction): Promise<string[]> {
  const rows = await transaction.values<[string]>(
    sql`select name from sqlite_master where type = 'table' and name not like 'sqlite_%' order by name`,
  );
  return rows.map(([name]) => name);
}

export async function readRowPage(
  transaction: Transaction,
  tableName: string,
  limit: number,
  afterRowId: number | null,
): Promise<RowPage> {
  const columns = await transaction.values<[string]>(
    sql`select name from pragma_table_info(${tableName}) order by cid`,
  );
  const filter = afterRowId === null ? sql`` : sql`where rowid > ${afterRowId}`;
  const rows = await transaction.values<[number, ...SqlValue[]]>(
    sql`select rowid, * from ${sql.identifier(tableName)} ${filter} order by rowid limit ${limit}`,
  );
  return {
    rows: rows.map((row) =>
      Object.fromEntries(columns.map(([name], index) => [name, row[index + 1] ?? null])),
    ),
    nextRowId: rows[limit - 1]?.[0] ?? null,
  };
}

export async function deleteAllRows(transaction: Transaction): Promise<void> {
  // Foreign keys are checked at the commit, when every table is empty.
  await transaction.run(sql`pragma defer_foreign_keys = on`);
  for (const tableName of await listTableNames(transaction)) {
    await transaction.run(sql`delete from ${sql.identifier(tableName)}`);
  }
}

/** A row stays with its night when the target already has one with the same key. */
export async function moveNightReferences(
  transaction: Transaction,
  sourceNightId: string,
  targetNightId: string,
): Promise<void> {
  const references = await transaction.values<[string, string]>(
    sql`select tables.name, keys."from"
        from sqlite_master as tables, pragma_foreign_key_list(tables.name) as keys
        where tables.type = 'table' and keys."table" = ${getTableName(nightsTable)}`,
  );
  for (const [tableName, columnName] of references) {
    const column = sql.identifier(columnName);
    await transaction.run(
      sql`update or ignore ${sql.identifier(tableName)} set ${column} = ${targetNightId} where ${column} = ${sourceNightId}`,
    );
  }
}
