import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getTableName } from 'drizzle-orm';

import { nightsTable } from '../../database/schema/nights';
import { weeklyReportsTable } from '../../database/schema/reports';
import type { WeeklyReport } from '../../domain/reports/weekly-report';
import { useServices } from '../../state/use-services';
import { useSettings } from '../../state/use-settings';

/** `data` is `null` for an unknown `id`. "Last 7 nights" follows the nights and the goal. */
export function useReport(id: string): UseQueryResult<WeeklyReport | null> {
  const { reportGenerator } = useServices();
  const { goalMin } = useSettings();
  return useQuery({
    queryKey: ['report', id, goalMin],
    queryFn: () => reportGenerator.readReport(id),
    meta: { tableNames: [getTableName(weeklyReportsTable), getTableName(nightsTable)] },
  });
}
