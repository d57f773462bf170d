import { asc, eq, sql } from 'drizzle-orm';

import type { StageSegment } from '../../domain/sleep/health-samples';
import type { Transaction } from '../database';
import { prepareQuery } from '../prepare-query';
import { stageSegmentsTable } from '../schema/nights';
import { selectJsonRows } from '../select-json-rows';

const { stage, startAt, endAt } = stageSegmentsTable;

const getSegmentsQuery = prepareQuery((transaction) =>
  transaction
    .select({ stage, startAt, endAt })
    .from(stageSegmentsTable)
    .where(eq(stageSegmentsTable.nightId, sql.placeholder('nightId')))
    .orderBy(asc(startAt)),
);

export function listStageSegments(
  transaction: Transaction,
  nightId: string,
): Promise<StageSegment[]> {
  return getSegmentsQuery(transaction).all({ nightId });
}

const getSegmentsInsert = prepareQuery((transaction) =>
  transaction.insert(stageSegmentsTable).select(selectJsonRows(stageSegmentsTable)),
);

export async function replaceStageSegments(
  transaction: Transaction,
  nightId: string,
  segments: readonly StageSegment[],
): Promise<void> {
  await transaction.delete(stageSegmentsTable).where(eq(stageSegmentsTable.nightId, nightId));
  const rowsJson = JSON.stringify(segments.map((segment) => ({ ...segment, nightId })));
  await getSegmentsInsert(transaction).run({ rowsJson });
}
