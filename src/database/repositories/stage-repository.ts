import { asc, eq } from 'drizzle-orm';

import type { StageSegment } from '../../domain/sleep/health-samples';
import type { Transaction } from '../database';
import { stageSegmentsTable } from '../schema/nights';
import { splitIntoBatches } from '../split-into-batches';

export function listStageSegments(
  transaction: Transaction,
  nightId: string,
): Promise<StageSegment[]> {
  const { stage, startAt, endAt } = stageSegmentsTable;
  return transaction
    .select({ stage, startAt, endAt })
    .from(stageSegmentsTable)
    .where(eq(stageSegmentsTable.nightId, nightId))
    .orderBy(asc(startAt));
}

export async function replaceStageSegments(
  transaction: Transaction,
  nightId: string,
  segments: readonly StageSegment[],
): Promise<void> {
  await transaction.delete(stageSegmentsTable).where(eq(stageSegmentsTable.nightId, nightId));
  for (const batch of splitIntoBatches(segments)) {
    await transaction
      .insert(stageSegmentsTable)
      .values(batch.map((segment) => ({ ...segment, nightId })));
  }
}
