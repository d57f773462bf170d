export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs one statement and returns its rows as arrays. Rejects with SQLite's error. */
  execute(sql: string, parameters: readonly SqlValue[]): Promise<SqlValue[][]>;
}
