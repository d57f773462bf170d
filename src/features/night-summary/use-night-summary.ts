import type { UseQueryResult } from '@tanstack/react-query';

import { listActionLog } from '../../database/repositories/action-log-repository';
import { listNightFirings } from '../../database/repositories/alarm-repository';
import { findEstimateAgreement } from '../../database/repositories/stage-estimate-repository';
import { alarmFiringsTable } from '../../database/schema/alarm';
import { nightsTable } from '../../database/schema/nights';
import { actionLogTable } from '../../database/schema/recipes';
import type { AlarmFiring } from '../../domain/alarm/alarm-firing';
import type { ActionLogEntry } from '../../domain/recipes/action-log';
import { mergePowerEntries } from '../../domain/recipes/describe-log-entry';
import type { EstimateAgreement } from '../../domain/staging/estimate-agreement';
import {
  type NightDetail,
  readLastNight,
  readNightDetail,
} from '../../services/history/history-queries';
import { useDatabaseQuery } from '../../state/use-database-query';
import { useServices } from '../../state/use-services';

export interface NightSummary extends NightDetail {
  logEntries: ActionLogEntry[];
  alarmFirings: AlarmFiring[];
  agreement: EstimateAgreement | null;
  /** Only a subscriber can open such a night. */
  isBeforeLastNight: boolean;
}

/** `data` is `null` for a night that was deleted, or merged into another. */
export function useNightSummary(nightId: string): UseQueryResult<NightSummary | null> {
  const { clock } = useServices();
  return useDatabaseQuery({
    key: ['nightSummary', nightId],
    tables: [nightsTable, actionLogTable, alarmFiringsTable],
    read: async (transaction) => {
      const detail = await readNightDetail(transaction, nightId);
      if (!detail) return null;
      const lastNight = await readLastNight(transaction);
      return {
        ...detail,
        logEntries: mergePowerEntries(await listActionLog(transaction, nightId, clock.now())),
        alarmFirings: await listNightFirings(transaction, detail.night),
        agreement: await findEstimateAgreement(transaction, nightId),
        isBeforeLastNight: lastNight !== null && detail.night.wakeDate < lastNight.wakeDate,
      };
    },
  });
}
