import { and, eq, gte, isNull, lte, or } from 'drizzle-orm';

import type { ActiveNight, NightEnd, TrackingPeriod } from '../../domain/sleep/night';
import type { Interval } from '../../domain/time/timestamp';
import type { Transaction } from '../database';
import { prepareQuery } from '../prepare-query';
import { trackingPeriodsTable } from '../schema/nights';

const { id, nightId, startAt, automaticEndAt, endAt, endReason, entitlement, isAway } =
  trackingPeriodsTable;

const getActiveNightQuery = prepareQuery((transaction) =>
  transaction
    .select({ id, startAt, automaticEndAt, entitlement, isAway })
    .from(trackingPeriodsTable)
    .where(isNull(endAt)),
);

export async function findActiveNight(transaction: Transaction): Promise<ActiveNight | null> {
  return (await getActiveNightQuery(transaction).get()) ?? null;
}

/** Includes the active period unless it starts after `interval`. */
export function listTrackingPeriods(
  transaction: Transaction,
  interval: Interval,
): Promise<TrackingPeriod[]> {
  return transaction
    .select({ id, nightId, startAt, automaticEndAt, endAt, endReason })
    .from(trackingPeriodsTable)
    .where(and(or(isNull(endAt), gte(endAt, interval.startAt)), lte(startAt, interval.endAt)));
}

/** A period keeps the id of the night that it started, even after it moves to another. */
export async function insertTrackingPeriod(
  transaction: Transaction,
  night: ActiveNight,
): Promise<void> {
  await transaction.insert(trackingPeriodsTable).values({ ...night, nightId: night.id });
}

export async function endTrackingPeriod(
  transaction: Transaction,
  periodId: string,
  { reason, at }: NightEnd,
): Promise<void> {
  await transaction
    .update(trackingPeriodsTable)
    .set({ endAt: at, endReason: reason })
    .where(eq(id, periodId));
}

export async function moveTrackingPeriod(
  transaction: Transaction,
  periodId: string,
  targetNightId: string,
): Promise<void> {
  await transaction
    .update(trackingPeriodsTable)
    .set({ nightId: targetNightId })
    .where(eq(id, periodId));
}
