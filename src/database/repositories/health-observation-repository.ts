import { sql } from 'drizzle-orm';

import type { StageObservation } from '../../domain/sleep/live-stage';
import type { Transaction } from '../database';
import { prepareQuery } from '../prepare-query';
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

const getObservationUpsert = prepareQuery((transaction) =>
  transaction
    .insert(healthObservationTable)
    .values({
      id: SINGLE_ROW_ID,
      stage: sql.placeholder('stage'),
      observedAt: sql.placeholder('observedAt'),
      stageStartAt: sql.placeholder('stageStartAt'),
    })
    .onConflictDoUpdate({
      target: healthObservationTable.id,
      set: {
        stage: sql`excluded.stage`,
        observedAt: sql`excluded.observed_at`,
        stageStartAt: sql`excluded.stage_start_at`,
      },
    }),
);

export async function saveHealthObservation(
  transaction: Transaction,
  observation: StageObservation,
): Promise<void> {
  await getObservationUpsert(transaction).run({ ...observation });
}

export async function deleteHealthObservation(transaction: Transaction): Promise<void> {
  await transaction.delete(healthObservationTable);
}
