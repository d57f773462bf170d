import { and, gte, lt, sql } from 'drizzle-orm';

import type { Interval, Timestamp } from '../../domain/time/timestamp';
import type { WatchSignals } from '../../domain/watch/watch-message';
import type { Transaction } from '../database';
import { watchSignalsTable } from '../schema/watch';

type SignalRow = [at: Timestamp, type: keyof WatchSignals, value: number];

/** Returns the readings in `interval`, in time order. */
export async function listWatchSignals(
  transaction: Transaction,
  { startAt, endAt }: Interval,
): Promise<WatchSignals> {
  const rows = await transaction
    .select()
    .from(watchSignalsTable)
    .where(and(gte(watchSignalsTable.at, startAt), lt(watchSignalsTable.at, endAt)));
  return convertToSignals(rows.map(({ at, type, value }) => [at, type, value]));
}

/** Returns the readings that were not stored before, in time order. */
export async function insertWatchSignals(
  transaction: Transaction,
  deliveries: readonly WatchSignals[],
): Promise<WatchSignals> {
  if (deliveries.length === 0) return convertToSignals([]);
  // This runs every 30 s. Drizzle's builder is slow per value, so the rows are one JSON parameter.
  const insert = sql`insert into "watch_signals" (at, type, value)
    select value ->> 0, value ->> 1, value ->> 2
    from json_each(${JSON.stringify(deliveries.flatMap(convertToRows))})
    where true on conflict do nothing
    returning at, type, value`;
  return convertToSignals(await transaction.values<SignalRow>(insert));
}

export async function deleteWatchSignalsBefore(
  transaction: Transaction,
  at: Timestamp,
): Promise<void> {
  await transaction.delete(watchSignalsTable).where(lt(watchSignalsTable.at, at));
}

function convertToRows({ heartRate, motion }: WatchSignals): SignalRow[] {
  return [
    ...heartRate.map(({ at, bpm }): SignalRow => [at, 'heartRate', bpm]),
    ...motion.map(({ at, motionPeakG }): SignalRow => [at, 'motion', motionPeakG]),
  ];
}

function convertToSignals(rows: SignalRow[]): WatchSignals {
  const signals: WatchSignals = { heartRate: [], motion: [] };
  for (const [at, type, value] of rows.sort(([firstAt], [secondAt]) => firstAt - secondAt)) {
    if (type === 'heartRate') signals.heartRate.push({ at, bpm: value });
    else signals.motion.push({ at, motionPeakG: value });
  }
  return signals;
}
