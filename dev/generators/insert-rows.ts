import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Transaction } from '../../src/database/database';
import { selectJsonRows } from '../../src/database/select-json-rows';

/** One statement for all nights. In a browser, each one is several round trips to a worker. */
export async function insertRows<Table extends SQLiteTable>(
  transaction: Transaction,
  table: Table,
  rows: readonly Table['$inferSelect'][],
): Promise<void> {
  await transaction
    .insert(table)
    .select(selectJsonRows(table))
    .run({ rowsJson: JSON.stringify(rows) });
}
