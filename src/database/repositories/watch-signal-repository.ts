import { and, gte, lt } from 'drizzle-orm';

import { sortByTime, type Interval, type Timestamp } from '../../domain/time/timestamp';
import type { WatchSignals } from '../../domain/watch/watch-message';
import type { Transaction } from '../database';
import { prepareQuery } from '../prepare-query';
import { watchSignalsTable } from '../schema/watch';
import { selectJsonRows } from '../select-json-rows';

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

const getSignalsInsert = prepareQuery((transaction) =>
  transaction
    .insert(watchSignalsTable)
    .select(selectJsonRows(watchSignalsTable))
    .onConflictDoNothing()
    .returning(),
);

/** Returns the readings that were not stored before, in time order. */
export async function insertWatchSignals(
  transaction: Transaction,
  signals: WatchSignals,
): Promise<WatchSignals> {
  const rowsJson = JSON.stringify(convertToRows(signals));
  return convertToSignals(await getSignalsInsert(transaction).all({ rowsJson }));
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
  for (const { at, type, value } of sortByTime(rows)) {
    if (type === 'heartRate') signals.heartRate.push({ at, bpm: value });
    else signals.motion.push({ at, motionPeakG: value });
  }
  return signals;
}
