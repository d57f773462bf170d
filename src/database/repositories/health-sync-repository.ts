import { eq, sql } from 'drizzle-orm';

import type { HealthSampleType } from '../../domain/sleep/health-samples';
import type { Timestamp } from '../../domain/time/timestamp';
import type { Transaction } from '../database';
import { prepareQuery } from '../prepare-query';
import { healthAccessTable, healthAnchorsTable } from '../schema/health';
import { SINGLE_ROW_ID } from '../schema/single-row';

const getAnchorQuery = prepareQuery((transaction) =>
  transaction
    .select()
    .from(healthAnchorsTable)
    .where(eq(healthAnchorsTable.type, sql.placeholder('type'))),
);

export async function findHealthAnchor(
  transaction: Transaction,
  type: HealthSampleType,
): Promise<string | null> {
  const row = await getAnchorQuery(transaction).get({ type });
  return row?.anchor ?? null;
}

const getAnchorUpsert = prepareQuery((transaction) =>
  transaction
    .insert(healthAnchorsTable)
    .values({ type: sql.placeholder('type'), anchor: sql.placeholder('anchor') })
    .onConflictDoUpdate({ target: healthAnchorsTable.type, set: { anchor: sql`excluded.anchor` } }),
);

export async function saveHealthAnchor(
  transaction: Transaction,
  type: HealthSampleType,
  anchor: string,
): Promise<void> {
  await getAnchorUpsert(transaction).run({ type, anchor });
}

export async function findWatchHeartRateAt(transaction: Transaction): Promise<Timestamp | null> {
  const row = await transaction.select().from(healthAccessTable).get();
  return row?.watchHeartRateAt ?? null;
}

export async function saveWatchHeartRateAt(
  transaction: Transaction,
  watchHeartRateAt: Timestamp,
): Promise<void> {
  await transaction
    .insert(healthAccessTable)
    .values({ id: SINGLE_ROW_ID, watchHeartRateAt })
    .onConflictDoUpdate({ target: healthAccessTable.id, set: { watchHeartRateAt } });
}
