import type { Transaction } from '../../database/database';
import {
  listEndedNights,
  listLatestCompleteNights,
} from '../../database/repositories/night-repository';
import { listDeletedIntervals } from '../../database/repositories/sleep-sample-repository';
import { listStageSegments } from '../../database/repositories/stage-repository';
import { DEBT_NIGHT_COUNT } from '../../domain/scoring/sleep-debt';
import { DAY_MS } from '../../domain/time/duration';
import type { Timestamp } from '../../domain/time/timestamp';
import type { MorningInput } from '../../domain/widgets/mornings';
import type { SleepTimelineInput } from '../../domain/widgets/sleep-timelines';
import { readLastNight } from '../history/history-queries';

/** Covers one morning's night, naps and accidental Starts. */
const RECENT_NIGHT_COUNT = 5;

type WidgetNights = Pick<SleepTimelineInput, 'lastNight' | 'completeNights'> &
  Pick<MorningInput, 'knownSleepEndAt'>;

export async function readWidgetNights(
  transaction: Transaction,
  { firstLaunchAt, now }: { firstLaunchAt: Timestamp; now: Timestamp },
): Promise<WidgetNights> {
  const night = await readLastNight(transaction);
  const recentNights = await listEndedNights(transaction, RECENT_NIGHT_COUNT);
  const deletions = await listDeletedIntervals(transaction, { startAt: now - DAY_MS, endAt: now });
  return {
    lastNight: night && { night, segments: await listStageSegments(transaction, night.id) },
    completeNights: await listLatestCompleteNights(transaction, DEBT_NIGHT_COUNT),
    knownSleepEndAt: Math.max(
      firstLaunchAt,
      ...recentNights.flatMap(({ sessionEndAt }) => sessionEndAt ?? []),
      ...deletions.map(({ endAt }) => endAt),
    ),
  };
}
