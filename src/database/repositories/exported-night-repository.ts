import { and, inArray, lte } from 'drizzle-orm';

import { listEndedNights, type NightCursor } from './night-repository';
import type { ExportedNight } from '../../domain/export/nights-csv';
import type { Timestamp } from '../../domain/time/timestamp';
import type { Transaction } from '../database';
import { actionLogTable } from '../schema/recipes';

const NIGHTS_PER_PAGE = 200;

/** Returns one page, newest first. The hub's actions after `now` have not run and are left out. */
export async function listExportedNights(
  transaction: Transaction,
  now: Timestamp,
  cursor?: NightCursor,
): Promise<ExportedNight[]> {
  const nights = await listEndedNights(transaction, NIGHTS_PER_PAGE, cursor);
  const namesByNightId = new Map<string, string[]>(nights.map(({ id }) => [id, []]));
  const { nightId, recipeName, at } = actionLogTable;
  const rows = await transaction
    .selectDistinct({ nightId, recipeName })
    .from(actionLogTable)
    .where(and(inArray(nightId, [...namesByNightId.keys()]), lte(at, now)))
    .orderBy(recipeName);
  for (const row of rows) namesByNightId.get(row.nightId)?.push(row.recipeName);
  return nights.map((night) => ({ ...night, recipeNames: namesByNightId.get(night.id) ?? [] }));
}
