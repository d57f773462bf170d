import { and, between, gte, inArray, lte, sql } from 'drizzle-orm';

import type { SleepSample } from '../../domain/sleep/health-samples';
import { containsInterval, getSpan } from '../../domain/time/intervals';
import type { Interval } from '../../domain/time/timestamp';
import type { Transaction } from '../database';
import { prepareQuery } from '../prepare-query';
import { sleepSamplesTable } from '../schema/health';
import { deletedIntervalsTable } from '../schema/nights';
import { selectJsonRows } from '../select-json-rows';
import { splitIntoBatches } from '../split-into-batches';

const { id, stage, source, startAt, endAt } = sleepSamplesTable;

export async function listSleepSamples(
  transaction: Transaction,
  interval: Interval,
): Promise<Omit<SleepSample, 'id'>[]> {
  const rows = await transaction
    .select({ stage, source, startAt, endAt })
    .from(sleepSamplesTable)
    .where(and(gte(endAt, interval.startAt), lte(startAt, interval.endAt)));
  return rows.map((row) => ({ ...row, type: 'sleep' }));
}

const getStoredIdsQuery = prepareQuery((transaction) =>
  transaction
    .select({ id })
    .from(sleepSamplesTable)
    .where(sql`${id} in (select value from json_each(${sql.placeholder('idsJson')}))`),
);

export async function filterUnstoredSamples(
  transaction: Transaction,
  samples: readonly SleepSample[],
): Promise<SleepSample[]> {
  const idsJson = JSON.stringify(samples.map((sample) => sample.id));
  const rows = await getStoredIdsQuery(transaction).all({ idsJson });
  const storedIds = new Set(rows.map((row) => row.id));
  return samples.filter((sample) => !storedIds.has(sample.id));
}

const getSamplesInsert = prepareQuery((transaction) =>
  transaction
    .insert(sleepSamplesTable)
    .select(selectJsonRows(sleepSamplesTable))
    .onConflictDoNothing(),
);

/** Skips samples that are stored already, and those of a deleted night. */
export async function insertSleepSamples(
  transaction: Transaction,
  samples: readonly SleepSample[],
): Promise<void> {
  if (samples.length === 0) return;
  const deletedIntervals = await listDeletedIntervals(transaction, getSpan(samples));
  const keptSamples = samples.filter(
    (sample) => !deletedIntervals.some((interval) => containsInterval(interval, sample)),
  );
  for (const batch of splitIntoBatches(keptSamples)) {
    await getSamplesInsert(transaction).run({ rowsJson: JSON.stringify(batch) });
  }
}

/** Returns the intervals of the samples that were stored. */
export async function deleteSleepSamples(
  transaction: Transaction,
  sampleIds: readonly string[],
): Promise<Interval[]> {
  const intervals: Interval[] = [];
  for (const ids of splitIntoBatches(sampleIds)) {
    const deletion = transaction.delete(sleepSamplesTable).where(inArray(id, ids));
    intervals.push(...(await deletion.returning({ startAt, endAt })));
  }
  return intervals;
}

/** Deletes the samples inside `interval`, and keeps them from being stored again. */
export async function markIntervalDeleted(
  transaction: Transaction,
  interval: Interval,
): Promise<void> {
  await transaction.insert(deletedIntervalsTable).values(interval);
  await transaction
    .delete(sleepSamplesTable)
    .where(and(between(endAt, interval.startAt, interval.endAt), gte(startAt, interval.startAt)));
}

const getDeletedIntervalsQuery = prepareQuery((transaction) =>
  transaction
    .select()
    .from(deletedIntervalsTable)
    .where(
      and(
        gte(deletedIntervalsTable.endAt, sql.placeholder('startAt')),
        lte(deletedIntervalsTable.startAt, sql.placeholder('endAt')),
      ),
    ),
);

export function listDeletedIntervals(
  transaction: Transaction,
  interval: Interval,
): Promise<Interval[]> {
  return getDeletedIntervalsQuery(transaction).all({ ...interval });
}
