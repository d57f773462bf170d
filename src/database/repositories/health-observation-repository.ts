import type { StageObservation } from '../../domain/sleep/live-stage';
import type { Transaction } from '../database';
import { healthObservationTable } from '../schema/health-observation';
import { SINGLE_ROW_ID } from '../schema/single-row';

export async function findHealthObservation(
  transaction: Transaction,
): Promise<StageObservation | null> {
  const row = await transaction.select().from(healthObservationTable).get();
  if (!row) return null;
  const { stage, observedAt, stageStartAt } = row;
  return { source: 'health', stage, observedAt, stageStartAt };
}

export async function saveHealthObservation(
  transaction: Transaction,
  { stage, observedAt, stageStartAt }: StageObservation,
): Promise<void> {
  const values = { stage, observedAt, stageStartAt };
  await transaction
    .insert(healthObservationTable)
    .values({ id: SINGLE_ROW_ID, ...values })
    .onConflictDoUpdate({ target: healthObservationTable.id, set: values });
}

export async function deleteHealthObservation(transaction: Transaction): Promise<void> {
  await transaction.delete(healthObservationTable);
}
