import { asc, eq, sql } from 'drizzle-orm';

import { listStageSegments } from './stage-repository';
import {
  calculateEstimateAgreement,
  type EstimateAgreement,
} from '../../domain/staging/estimate-agreement';
import { collapseRuns, type StageEstimate } from '../../domain/staging/estimate-stages';
import type { Transaction } from '../database';
import { prepareQuery } from '../prepare-query';
import { stageEstimatesTable } from '../schema/staging';

/** Returns the newest estimate of each run of one stage, oldest first. */
export function listEstimateRuns(
  transaction: Transaction,
  nightId: string,
): Promise<StageEstimate[]> {
  const { stage, stageStartAt, observedAt, evidence, recentChangeCount } = stageEstimatesTable;
  return transaction
    .select({ stage, stageStartAt, observedAt, evidence, recentChangeCount })
    .from(stageEstimatesTable)
    .where(eq(stageEstimatesTable.nightId, nightId))
    .orderBy(asc(stageStartAt));
}

const getUpsertRunQuery = prepareQuery((transaction) =>
  transaction
    .insert(stageEstimatesTable)
    .values({
      nightId: sql.placeholder('nightId'),
      stage: sql.placeholder('stage'),
      stageStartAt: sql.placeholder('stageStartAt'),
      observedAt: sql.placeholder('observedAt'),
      evidence: sql.placeholder('evidence'),
      recentChangeCount: sql.placeholder('recentChangeCount'),
    })
    .onConflictDoUpdate({
      target: [stageEstimatesTable.nightId, stageEstimatesTable.stageStartAt],
      set: {
        observedAt: sql`excluded.observed_at`,
        evidence: sql`excluded.evidence`,
        recentChangeCount: sql`excluded.recent_change_count`,
      },
    }),
);

export async function saveEstimates(
  transaction: Transaction,
  nightId: string,
  estimates: readonly StageEstimate[],
): Promise<void> {
  for (const run of collapseRuns(estimates)) {
    await getUpsertRunQuery(transaction).run({ ...run, nightId });
  }
}

/** How well the night's estimates agreed with its recorded stages. `null` without enough of both. */
export async function findEstimateAgreement(
  transaction: Transaction,
  nightId: string,
): Promise<EstimateAgreement | null> {
  const runs = await listEstimateRuns(transaction, nightId);
  return calculateEstimateAgreement(runs, await listStageSegments(transaction, nightId));
}
