import { and, gte, lt } from 'drizzle-orm';

import type { Interval, Timestamp } from '../../domain/time/timestamp';
import type { WatchSignals } from '../../domain/watch/watch-message';
import type { Transaction } from '../database';
import { watchSignalsTable } from '../schema/watch';
import { splitIntoBatches } from '../split-into-batches';

type SignalRow = typeof watchSignalsTable.$inferSelect;

/** Returns the readings in `interval`, in time order. */
export async function listWatchSignals(
  transaction: Transaction,
  { startAt, endAt }: Interval,
): Promise<WatchSignals> {
  const rows = await transaction
    .select()
    .from(watchSignalsTable)
    .where(and(gte(watchSignalsTable.at, startAt), lt(watchSignalsTable.at, endAt)));
  return convertToSignals(rows);
}

/** Returns the readings that were not stored before, in time order. */
export async function insertWatchSignals(
  transaction: Transaction,
  deliveries: readonly WatchSignals[],
): Promise<WatchSignals> {
  const newRows: SignalRow[] = [];
  for (const rows of splitIntoBatches(deliveries.flatMap(convertToRows))) {
    const insert = transaction.insert(watchSignalsTable).values(rows);
    newRows.push(...(await insert.onConflictDoNothing().returning()));
  }
  return convertToSignals(newRows);
}

export async function deleteWatchSignalsBefore(
  transaction: Transaction,
  at: Timestamp,
): Promise<void> {
  await transaction.delete(watchSignalsTable).where(lt(watchSignalsTable.at, at));
}

function convertToRows({ heartRate, motion }: WatchSignals): SignalRow[] {
  return [
    ...heartRate.map(({ at, bpm }): SignalRow => ({ at, type: 'heartRate', value: bpm })),
    ...motion.map(({ at, motionPeakG }): SignalRow => ({ at, type: 'motion', value: motionPeakG })),
  ];
}

function convertToSignals(rows: SignalRow[]): WatchSignals {
  const signals: WatchSignals = { heartRate: [], motion: [] };
  for (const { at, type, value } of rows.sort((first, second) => first.at - second.at)) {
    if (type === 'heartRate') signals.heartRate.push({ at, bpm: value });
    else signals.motion.push({ at, motionPeakG: value });
  }
  return signals;
}
