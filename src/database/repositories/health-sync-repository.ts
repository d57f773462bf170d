import { eq } from 'drizzle-orm';

import type { HealthSampleType } from '../../domain/sleep/health-samples';
import type { Timestamp } from '../../domain/time/timestamp';
import type { Transaction } from '../database';
import { healthAccessTable, healthAnchorsTable } from '../schema/health';
import { SINGLE_ROW_ID } from '../schema/single-row';

export async function findHealthAnchor(
  transaction: Transaction,
  type: HealthSampleType,
): Promise<string | null> {
  const row = await transaction
    .select()
    .from(healthAnchorsTable)
    .where(eq(healthAnchorsTable.type, type))
    .get();
  return row?.anchor ?? null;
}

export async function saveHealthAnchor(
  transaction: Transaction,
  type: HealthSampleType,
  anchor: string,
): Promise<void> {
  await transaction
    .insert(healthAnchorsTable)
    .values({ type, anchor })
    .onConflictDoUpdate({ target: healthAnchorsTable.type, set: { anchor } });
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
