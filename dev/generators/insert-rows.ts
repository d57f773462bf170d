import type { SQLiteInsertValue, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Transaction } from '../../src/database/database';
import { splitIntoBatches } from '../../src/database/split-into-batches';

/** Batches rows across nights. In a browser, each statement is several round trips to a worker. */
export async function insertRows<Table extends SQLiteTable>(
  transaction: Transaction,
  table: Table,
  rows: readonly SQLiteInsertValue<Table>[],
): Promise<void> {
  for (const batch of splitIntoBatches(rows)) await transaction.insert(table).values(batch);
}
