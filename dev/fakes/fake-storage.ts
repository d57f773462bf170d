import type { AppProcess } from './app-process';
import type { VirtualClock } from './virtual-clock';
import type { SqlConnection, SqlValue } from '../../src/platform/sql-connection';

const WRITE_STATEMENT_PATTERN = /^(insert|update|delete|create|alter|drop)\b/i;

/** A real SQLite database on a disk that can fill up, and that outlives each launch. */
export class FakeStorage {
  isDiskFull = false;

  constructor(
    readonly connection: SqlConnection,
    private readonly clock: VirtualClock,
  ) {}

  connect(appProcess: AppProcess): SqlConnection {
    appProcess.events.on('stateChange', (state) => {
      // SQLite discards the open transaction of a killed process. Without one, this fails.
      if (state === 'terminated') this.execute('rollback', []).catch(() => undefined);
    });
    return {
      execute: (sql, parameters) => appProcess.callNative(() => this.execute(sql, parameters)),
    };
  }

  private async execute(sql: string, parameters: readonly SqlValue[]): Promise<SqlValue[][]> {
    if (this.isDiskFull && WRITE_STATEMENT_PATTERN.test(sql)) {
      throw new Error('database or disk is full');
    }
    return this.clock.trackOperation(this.connection.execute(sql, parameters));
  }
}
