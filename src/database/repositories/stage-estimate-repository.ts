import { asc, eq, sql } from 'drizzle-orm';

import { listStageSegments } from './stage-repository';
import {
  calculateEstimateAgreement,
  type EstimateAgreement,
} from '../../domain/staging/estimate-agreement';
import { collapseRuns, type StageEstimate } from '../../domain/staging/estimate-stages';
import type { Transaction } from '../database';
import { stageEstimatesTable } from '../schema/staging';
import { splitIntoBatches } from '../split-into-batches';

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

export async function saveEstimates(
  transaction: Transaction,
  nightId: string,
  estimates: readonly StageEstimate[],
): Promise<void> {
  for (const runs of splitIntoBatches(collapseRuns(estimates))) {
    await transaction
      .insert(stageEstimatesTable)
      .values(runs.map((run) => ({ ...run, nightId })))
      .onConflictDoUpdate({
        target: [stageEstimatesTable.nightId, stageEstimatesTable.stageStartAt],
        set: {
          observedAt: sql`excluded.observed_at`,
          evidence: sql`excluded.evidence`,
          recentChangeCount: sql`excluded.recent_change_count`,
        },
      });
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
