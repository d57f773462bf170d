import { getTableColumns } from 'drizzle-orm';

import type { Settings } from '../../domain/settings/settings';
import type { Transaction } from '../database';
import { settingsTable } from '../schema/settings';
import { SINGLE_ROW_ID } from '../schema/single-row';

const { id: idColumn, ...settingsColumns } = getTableColumns(settingsTable);

export async function findSettings(transaction: Transaction): Promise<Settings | null> {
  return (await transaction.select(settingsColumns).from(settingsTable).get()) ?? null;
}

export async function saveSettings(transaction: Transaction, settings: Settings): Promise<void> {
  await transaction
    .insert(settingsTable)
    .values({ id: SINGLE_ROW_ID, ...settings })
    .onConflictDoUpdate({ target: idColumn, set: settings });
}
