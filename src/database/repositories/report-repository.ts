import { desc, eq, lt } from 'drizzle-orm';

import type { WeeklyReport } from '../../domain/reports/weekly-report';
import type { LocalDate } from '../../domain/time/local-time';
import type { Transaction } from '../database';
import { weeklyReportsTable } from '../schema/reports';

const { id, weekStart } = weeklyReportsTable;

export async function findReport(
  transaction: Transaction,
  reportId: string,
): Promise<WeeklyReport | null> {
  return (
    (await transaction.select().from(weeklyReportsTable).where(eq(id, reportId)).get()) ?? null
  );
}

/** Newest first. `beforeWeekStart` is the last week of the previous page. */
export function listReports(
  transaction: Transaction,
  limit: number,
  beforeWeekStart: LocalDate | null = null,
): Promise<WeeklyReport[]> {
  return transaction
    .select()
    .from(weeklyReportsTable)
    .where(beforeWeekStart === null ? undefined : lt(weekStart, beforeWeekStart))
    .orderBy(desc(weekStart))
    .limit(limit);
}

export async function saveReport(transaction: Transaction, report: WeeklyReport): Promise<void> {
  await transaction
    .insert(weeklyReportsTable)
    .values(report)
    .onConflictDoUpdate({ target: id, set: report });
}
