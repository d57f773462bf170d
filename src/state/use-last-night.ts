import type { UseQueryResult } from '@tanstack/react-query';

import { useDatabaseQuery } from './use-database-query';
import { listStageSegments } from '../database/repositories/stage-repository';
import { nightsTable } from '../database/schema/nights';
import type { StageSegment } from '../domain/sleep/health-samples';
import type { Night } from '../domain/sleep/night';
import { readLastNight } from '../services/history/history-queries';

export interface LastNight {
  night: Night;
  /** Empty until the night's samples arrive. */
  segments: StageSegment[];
}

/** `data` is `null` before the first night. The night can be unscored, and days old. */
export function useLastNight(): UseQueryResult<LastNight | null> {
  return useDatabaseQuery({
    key: ['lastNight'],
    tables: [nightsTable],
    read: async (transaction) => {
      const night = await readLastNight(transaction);
      return night && { night, segments: await listStageSegments(transaction, night.id) };
    },
  });
}
