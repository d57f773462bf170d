import { Mutex } from 'async-mutex';
import { getTableName, type Table } from 'drizzle-orm';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import { createNanoEvents } from 'nanoevents';

import { StorageError } from './storage-error';
import type { SqlConnection, SqlValue } from '../platform/sql-connection';

/** The first parameter of every repository function. */
export type Transaction = SqliteRemoteDatabase;

interface DatabaseEvents {
  /** A transaction that wrote to these tables was committed. Cascades are not listed. */
  change: (tableNames: ReadonlySet<string>) => void;
  writeFailure: (error: StorageError) => void;
}

const WRITTEN_TABLE_PATTERN = /^(?:insert into|update|delete from) "(\w+)"/i;

/**
 * Runs one read or write at a time. There is one connection, so overlapping transactions would
 * reject and a concurrent read would see uncommitted rows. A callback must therefore not call
 * `read` or `write` itself, and should not wait for anything but its own statements.
 */
export class Database {
  readonly events = createNanoEvents<DatabaseEvents>();
  private readonly mutex = new Mutex();
  private readonly transaction: Transaction;
  private writtenTableNames = new Set<string>();
  private isClosed = false;

  constructor(private readonly connection: SqlConnection) {
    this.transaction = drizzle(
      async (sql, parameters: SqlValue[], method) => {
        const tableName = WRITTEN_TABLE_PATTERN.exec(sql)?.[1];
        if (tableName) this.writtenTableNames.add(tableName);
        const rows = await connection.execute(sql, parameters);
        // Drizzle expects the row itself for `get`, and `undefined` when there is none.
        return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
      },
      // No batch callback. Drizzle reads `casing` only from the third argument.
      undefined,
      { casing: 'snake_case' },
    );
  }

  read<T>(query: (transaction: Transaction) => Promise<T>): Promise<T> {
    return this.runExclusive(() => query(this.transaction));
  }

  /** Commits everything that `update` does, or nothing and rejects with a `StorageError`. */
  write<T>(update: (transaction: Transaction) => Promise<T>): Promise<T> {
    return this.runExclusive(async () => {
      this.writtenTableNames = new Set();
      const result = await this.runTransaction(update);
      if (this.writtenTableNames.size > 0) this.events.emit('change', this.writtenTableNames);
      return result;
    });
  }

  subscribeToTable(table: Table, listener: () => void): void {
    this.events.on('change', (tableNames) => {
      if (tableNames.has(getTableName(table))) listener();
    });
  }

  /** Rejects every read and write that has not begun. The connection stays open. */
  close(): void {
    this.isClosed = true;
  }

  private runExclusive<T>(operation: () => Promise<T>): Promise<T> {
    return this.mutex.runExclusive(async () => {
      if (this.isClosed) throw new Error('Database is closed.');
      return operation();
    });
  }

  private async runTransaction<T>(update: (transaction: Transaction) => Promise<T>): Promise<T> {
    try {
      await this.connection.execute('begin', []);
      const result = await update(this.transaction);
      await this.connection.execute('commit', []);
      return result;
    } catch (cause) {
      // After SQLITE_FULL, SQLite may have rolled back already, which makes this statement fail.
      await this.connection.execute('rollback', []).catch(() => undefined);
      const error = new StorageError(cause);
      this.events.emit('writeFailure', error);
      throw error;
    }
  }
}
