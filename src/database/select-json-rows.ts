import { getTableColumns, type SQL, sql, type Table } from 'drizzle-orm';

/**
 * The source of a prepared `insert(table).select(…)`. It reads a JSON array of complete rows from
 * the placeholder `rowsJson`, because Drizzle takes longer to bind a value than SQLite to store it.
 */
export function selectJsonRows(table: Table): SQL {
  const values = Object.keys(getTableColumns(table)).map((key) => `value ->> '${key}'`);
  // Without a `where`, SQLite would read a following `on conflict` as a join condition.
  return sql`select ${sql.raw(values.join(', '))}
    from json_each(${sql.placeholder('rowsJson')}) where true`;
}
