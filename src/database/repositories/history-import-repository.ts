import { getTableColumns } from 'drizzle-orm';

import type { HistoryImport } from '../../domain/sleep/history-import';
import type { Timestamp } from '../../domain/time/timestamp';
import type { Transaction } from '../database';
import { prepareQuery } from '../prepare-query';
import { historyImportTable } from '../schema/health';
import { SINGLE_ROW_ID } from '../schema/single-row';

const { id: idColumn, ...importColumns } = getTableColumns(historyImportTable);

const getImportQuery = prepareQuery((transaction) =>
  transaction.select(importColumns).from(historyImportTable),
);

export async function findHistoryImport(transaction: Transaction): Promise<HistoryImport | null> {
  return (await getImportQuery(transaction).get()) ?? null;
}

export async function saveHistoryImport(
  transaction: Transaction,
  historyImport: HistoryImport,
): Promise<void> {
  await transaction
    .insert(historyImportTable)
    .values({ id: SINGLE_ROW_ID, ...historyImport })
    .onConflictDoUpdate({ target: idColumn, set: historyImport });
}

/** Sleep is recorded from the first launch on, or from as far back as an import has reached. */
export async function readRecordingStartAt(
  transaction: Transaction,
  firstLaunchAt: Timestamp,
): Promise<Timestamp> {
  const historyImport = await findHistoryImport(transaction);
  return Math.min(firstLaunchAt, historyImport?.earliestStartAt ?? firstLaunchAt);
}
