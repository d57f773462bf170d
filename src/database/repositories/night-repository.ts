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
  isNotNull,
  lt,
  lte,
  ne,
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

const MAX_DATE: LocalDate = '9999-12-31';

const { hasStaleBiometrics, ...nightColumns } = getTableColumns(nightsTable);
const { id, state, wakeDate, startAt, endAt } = nightColumns;
const isComplete = eq(state, 'complete');
const isInInterval = and(
  gte(endAt, sql.placeholder('startAt')),
  lte(startAt, sql.placeholder('endAt')),
);

function selectNights(transaction: Transaction) {
  return transaction.select(nightColumns).from(nightsTable);
}

const getNightQuery = prepareQuery((transaction) =>
  selectNights(transaction).where(eq(id, sql.placeholder('nightId'))),
);

export async function findNight(transaction: Transaction, nightId: string): Promise<Night | null> {
  return (await getNightQuery(transaction).get({ nightId })) ?? null;
}

const getCompleteBeforeQuery = prepareQuery((transaction) =>
  selectNights(transaction)
    .where(and(isComplete, lt(wakeDate, sql.placeholder('beforeDate'))))
    .orderBy(desc(wakeDate))
    .limit(sql.placeholder('limit')),
);

/** Newest first. With `beforeDate`, only nights with an earlier wake date. */
export function listLatestCompleteNights(
  transaction: Transaction,
  limit: number,
  beforeDate = MAX_DATE,
): Promise<Night[]> {
  return getCompleteBeforeQuery(transaction).all({ beforeDate, limit });
}

const getCompleteAfterQuery = prepareQuery((transaction) =>
  selectNights(transaction)
    .where(and(isComplete, gt(wakeDate, sql.placeholder('afterDate'))))
    .orderBy(asc(wakeDate))
    .limit(sql.placeholder('limit')),
);

/** Oldest first. */
export function listCompleteNightsAfter(
  transaction: Transaction,
  afterDate: LocalDate,
  limit: number,
): Promise<Night[]> {
  return getCompleteAfterQuery(transaction).all({ afterDate, limit });
}

const getCompleteBetweenQuery = prepareQuery((transaction) =>
  selectNights(transaction)
    .where(
      and(isComplete, between(wakeDate, sql.placeholder('firstDate'), sql.placeholder('lastDate'))),
    )
    .orderBy(asc(wakeDate)),
);

/** Oldest first. Both wake dates are included. */
export function listCompleteNightsBetween(
  transaction: Transaction,
  firstDate: LocalDate,
  lastDate: LocalDate,
): Promise<Night[]> {
  return getCompleteBetweenQuery(transaction).all({ firstDate, lastDate });
}

/** Newest first: the complete nights with heart rate and at least `minStagedMin` of staged sleep. */
export function listLatestStagedNights(
  transaction: Transaction,
  limit: number,
  minStagedMin: number,
): Promise<Night[]> {
  const { avgHr, coreMin, deepMin, remMin } = nightColumns;
  const stagedMin = sql`${deepMin} + ${coreMin} + ${remMin}`;
  return selectNights(transaction)
    .where(and(isComplete, isNotNull(avgHr), gte(stagedMin, minStagedMin)))
    .orderBy(desc(wakeDate))
    .limit(limit);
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

const getIntervalQuery = prepareQuery((transaction) =>
  selectNights(transaction).where(isInInterval).orderBy(asc(endAt)),
);

/** Ended nights that overlap or touch `interval`. */
export function listNightsInInterval(
  transaction: Transaction,
  interval: Interval,
): Promise<Night[]> {
  return getIntervalQuery(transaction).all({ ...interval });
}

const getProcessingNightsQuery = prepareQuery((transaction) =>
  transaction.select({ id, startAt, endAt }).from(nightsTable).where(eq(state, 'processing')),
);

export function listProcessingNights(transaction: Transaction): Promise<NightBounds[]> {
  return getProcessingNightsQuery(transaction).all();
}

const getStaleBiometricsQuery = prepareQuery((transaction) =>
  // SQLite matches a partial index against a literal, not against a bound parameter.
  selectNights(transaction)
    .where(sql`${hasStaleBiometrics} = 1`)
    .orderBy(asc(startAt))
    .limit(sql.placeholder('limit')),
);

/** Oldest first. */
export function listNightsWithStaleBiometrics(
  transaction: Transaction,
  limit: number,
): Promise<Night[]> {
  return getStaleBiometricsQuery(transaction).all({ limit });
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
