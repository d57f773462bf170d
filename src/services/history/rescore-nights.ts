import type { Transaction } from '../../database/database';
import {
  listCompleteNightsAfter,
  listCompleteNightsBetween,
  listLatestCompleteNights,
  updateNight,
} from '../../database/repositories/night-repository';
import { BASELINE_NIGHT_COUNT, calculateBaselines } from '../../domain/scoring/baselines';
import { calculateSleepScore } from '../../domain/scoring/sleep-score';
import { hasNightChanged } from '../../domain/sleep/night';
import type { LocalDate } from '../../domain/time/local-time';

/**
 * Scores the nights of `changedDates` and the later nights whose baselines include them, so that
 * a score does not depend on the order in which nights were stored.
 */
export async function rescoreNights(
  transaction: Transaction,
  changedDates: readonly LocalDate[],
): Promise<void> {
  const sortedDates = [...changedDates].sort();
  const [firstDate] = sortedDates;
  const lastDate = sortedDates.at(-1);
  if (firstDate === undefined || lastDate === undefined) return;

  const earlierNights = await listLatestCompleteNights(
    transaction,
    BASELINE_NIGHT_COUNT,
    firstDate,
  );
  earlierNights.reverse();
  const affectedNights = [
    ...(await listCompleteNightsBetween(transaction, firstDate, lastDate)),
    ...(await listCompleteNightsAfter(transaction, lastDate, BASELINE_NIGHT_COUNT)),
  ];
  for (const night of affectedNights) {
    const nightScore = calculateSleepScore(night, calculateBaselines(earlierNights));
    if (hasNightChanged(night, nightScore)) await updateNight(transaction, night.id, nightScore);
    earlierNights.push(night);
  }
}
