import { and, asc, getTableColumns, gt, lte } from 'drizzle-orm';

import type { Alarm } from '../../domain/alarm/alarm';
import type { AlarmFiring } from '../../domain/alarm/alarm-firing';
import type { AlarmState } from '../../domain/alarm/alarm-state';
import type { Night } from '../../domain/sleep/night';
import { MINUTE_MS } from '../../domain/time/duration';
import type { Transaction } from '../database';
import { alarmFiringsTable, alarmTable } from '../schema/alarm';
import { SINGLE_ROW_ID } from '../schema/single-row';
import { splitIntoBatches } from '../split-into-batches';

/** A night without Start ends with its last sample, which can precede the ring. */
const FIRING_AFTER_NIGHT_MS = 30 * MINUTE_MS;

const { id: idColumn, ...alarmColumns } = getTableColumns(alarmTable);

export interface AlarmRecord {
  alarm: Alarm;
  state: AlarmState;
}

export async function findAlarmRecord(transaction: Transaction): Promise<AlarmRecord | null> {
  const row = await transaction.select(alarmColumns).from(alarmTable).get();
  if (!row) return null;
  const { state, ...alarm } = row;
  return { alarm, state };
}

export async function saveAlarmRecord(
  transaction: Transaction,
  { alarm, state }: AlarmRecord,
): Promise<void> {
  const values = { ...alarm, state };
  await transaction
    .insert(alarmTable)
    .values({ id: SINGLE_ROW_ID, ...values })
    .onConflictDoUpdate({ target: idColumn, set: values });
}

/** Ignores a firing that is already stored. */
export async function insertAlarmFirings(
  transaction: Transaction,
  firings: readonly AlarmFiring[],
): Promise<void> {
  const rows = firings.map(({ at, source, reason }) => ({ at, source, reason }));
  for (const batch of splitIntoBatches(rows)) {
    await transaction.insert(alarmFiringsTable).values(batch).onConflictDoNothing();
  }
}

/** Returns the rings of an ended night in time order. */
export async function listNightFirings(
  transaction: Transaction,
  { startAt, endAt }: Pick<Night, 'startAt' | 'endAt'>,
): Promise<AlarmFiring[]> {
  if (endAt === null) return [];
  const { at } = alarmFiringsTable;
  return transaction
    .select()
    .from(alarmFiringsTable)
    .where(and(gt(at, startAt), lte(at, endAt + FIRING_AFTER_NIGHT_MS)))
    .orderBy(asc(at));
}
