import {
  and,
  asc,
  between,
  count,
  desc,
  eq,
  getTableColumns,
  gt,
  gte,
  inArray,
  lt,
  lte,
  ne,
  type SQL,
  sql,
} from 'drizzle-orm';

import type { Night, NightBounds } from '../../domain/sleep/night';
import type { LocalDate } from '../../domain/time/local-time';
import type { Interval } from '../../domain/time/timestamp';
import type { Transaction } from '../database';
import { prepareQuery } from '../prepare-query';
import { nightsTable } from '../schema/nights';
import { splitIntoBatches } from '../split-into-batches';

/** The last night of the previous page. */
export type NightCursor = Pick<Night, 'startAt' | 'id'>;

const { hasStaleBiometrics, ...nightColumns } = getTableColumns(nightsTable);
const { id, state, wakeDate, startAt, endAt } = nightColumns;
const isComplete = eq(state, 'complete');

function selectNights(transaction: Transaction) {
  return transaction.select(nightColumns).from(nightsTable);
}

function matchInterval(interval: Interval): SQL | undefined {
  return and(gte(endAt, interval.startAt), lte(startAt, interval.endAt));
}

export async function findNight(transaction: Transaction, nightId: string): Promise<Night | null> {
  return (await selectNights(transaction).where(eq(id, nightId)).get()) ?? null;
}

/** Newest first. With `beforeDate`, only nights with an earlier wake date. */
export function listLatestCompleteNights(
  transaction: Transaction,
  limit: number,
  beforeDate?: LocalDate,
): Promise<Night[]> {
  return selectNights(transaction)
    .where(and(isComplete, beforeDate === undefined ? undefined : lt(wakeDate, beforeDate)))
    .orderBy(desc(wakeDate))
    .limit(limit);
}

/** Oldest first. */
export function listCompleteNightsAfter(
  transaction: Transaction,
  afterDate: LocalDate,
  limit: number,
): Promise<Night[]> {
  return selectNights(transaction)
    .where(and(isComplete, gt(wakeDate, afterDate)))
    .orderBy(asc(wakeDate))
    .limit(limit);
}

/** Oldest first. Both wake dates are included. */
export function listCompleteNightsBetween(
  transaction: Transaction,
  firstDate: LocalDate,
  lastDate: LocalDate,
): Promise<Night[]> {
  return selectNights(transaction)
    .where(and(isComplete, between(wakeDate, firstDate, lastDate)))
    .orderBy(asc(wakeDate));
}

export async function countCompleteNights(
  transaction: Transaction,
  interval: Interval,
): Promise<number> {
  const row = await transaction
    .select({ nightCount: count() })
    .from(nightsTable)
    .where(and(isComplete, between(endAt, interval.startAt, interval.endAt)))
    .get();
  return row?.nightCount ?? 0;
}

/** Newest first, in every state but `active`. The cost does not depend on the cursor's depth. */
export function listEndedNights(
  transaction: Transaction,
  limit: number,
  cursor: NightCursor | null = null,
): Promise<Night[]> {
  const isBeforeCursor = cursor
    ? sql`(${startAt}, ${id}) < (${cursor.startAt}, ${cursor.id})`
    : undefined;
  return selectNights(transaction)
    .where(and(ne(state, 'active'), isBeforeCursor))
    .orderBy(desc(startAt), desc(id))
    .limit(limit);
}

/** Ended nights that overlap or touch `interval`. */
export function listNightsInInterval(
  transaction: Transaction,
  interval: Interval,
): Promise<Night[]> {
  return selectNights(transaction).where(matchInterval(interval)).orderBy(asc(endAt));
}

export async function listNightIdsInInterval(
  transaction: Transaction,
  interval: Interval,
): Promise<string[]> {
  const rows = await transaction.select({ id }).from(nightsTable).where(matchInterval(interval));
  return rows.map((row) => row.id);
}

const getProcessingNightsQuery = prepareQuery((transaction) =>
  transaction.select({ id, startAt, endAt }).from(nightsTable).where(eq(state, 'processing')),
);

export function listProcessingNights(transaction: Transaction): Promise<NightBounds[]> {
  return getProcessingNightsQuery(transaction).all();
}

/** Oldest first. */
export function listNightsWithStaleBiometrics(
  transaction: Transaction,
  limit: number,
): Promise<Night[]> {
  // SQLite matches a partial index against a literal, not against a bound parameter.
  return selectNights(transaction)
    .where(sql`${hasStaleBiometrics} = 1`)
    .orderBy(asc(startAt))
    .limit(limit);
}

export async function markBiometricsStale(
  transaction: Transaction,
  nightIds: readonly string[],
): Promise<void> {
  for (const batch of splitIntoBatches(nightIds)) {
    await transaction
      .update(nightsTable)
      .set({ hasStaleBiometrics: true })
      .where(inArray(id, batch));
  }
}

export async function saveNight(transaction: Transaction, night: Night): Promise<void> {
  await transaction
    .insert(nightsTable)
    .values(night)
    .onConflictDoUpdate({ target: id, set: night });
}

export async function updateNight(
  transaction: Transaction,
  nightId: string,
  changes: Partial<typeof nightsTable.$inferInsert>,
): Promise<void> {
  await transaction.update(nightsTable).set(changes).where(eq(id, nightId));
}

/** Also deletes every row that references the night. */
export async function deleteNight(transaction: Transaction, nightId: string): Promise<void> {
  await transaction.delete(nightsTable).where(eq(id, nightId));
}

/** Whether the sleeper has tapped Start night for any stored night. */
export async function hasStartedNight(transaction: Transaction): Promise<boolean> {
  const isStarted = eq(nightColumns.isStarted, true);
  const rows = await transaction.select({ id }).from(nightsTable).where(isStarted).limit(1);
  return rows.length > 0;
}
