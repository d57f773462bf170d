import { and, eq, gt, lte, sql } from 'drizzle-orm';

import type { ActionLogEntry } from '../../domain/recipes/action-log';
import type { Timestamp } from '../../domain/time/timestamp';
import type { Transaction } from '../database';
import { nightsTable } from '../schema/nights';
import { actionLogTable } from '../schema/recipes';
import { splitIntoBatches } from '../split-into-batches';

/**
 * Lists a night's actions in time order. The hub's actions are stored in advance, because the app
 * may not be running when they are due, so rows after `now` are left out.
 */
export function listActionLog(
  transaction: Transaction,
  nightId: string,
  now: Timestamp,
): Promise<ActionLogEntry[]> {
  return transaction
    .select()
    .from(actionLogTable)
    .where(and(eq(actionLogTable.nightId, nightId), lte(actionLogTable.at, now)))
    .orderBy(actionLogTable.at, sql`rowid`);
}

/** Drops the entries of a deleted night: a sunrise can outlast its night. */
export async function insertActionLog(
  transaction: Transaction,
  entries: readonly ActionLogEntry[],
): Promise<void> {
  for (const nightId of new Set(entries.map((entry) => entry.nightId))) {
    const night = await transaction
      .select({ id: nightsTable.id })
      .from(nightsTable)
      .where(eq(nightsTable.id, nightId))
      .get();
    for (const batch of splitIntoBatches(entries.filter((entry) => entry.nightId === night?.id))) {
      await transaction.insert(actionLogTable).values(batch);
    }
  }
}

/** Replaces the hub's actions that are due after `now` with those of `entries` that are. */
export async function replaceScheduledActions(
  transaction: Transaction,
  entries: readonly ActionLogEntry[],
  now: Timestamp,
): Promise<void> {
  await transaction
    .delete(actionLogTable)
    .where(and(eq(actionLogTable.result, 'scheduled'), gt(actionLogTable.at, now)));
  await insertActionLog(
    transaction,
    entries.filter((entry) => entry.at > now),
  );
}
