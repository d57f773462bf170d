import type { PendingChanges } from './query-health-changes';
import type { Transaction } from '../../database/database';
import { listNightIdsOfBiometrics } from '../../database/repositories/biometric-repository';
import { saveHealthAnchor } from '../../database/repositories/health-sync-repository';
import {
  listNightsInInterval,
  listProcessingNights,
  markBiometricsStale,
  updateNight,
} from '../../database/repositories/night-repository';
import {
  deleteSleepSamples,
  insertSleepSamples,
} from '../../database/repositories/sleep-sample-repository';
import { findActiveNight } from '../../database/repositories/tracking-period-repository';
import type { BiometricType, SleepSample } from '../../domain/sleep/health-samples';
import { groupIntoChunks } from '../../domain/sleep/history-import';
import { getNightInterval } from '../../domain/sleep/night';
import { getProcessingDeadline } from '../../domain/sleep/night-lifecycle';
import { getSpan, hasOverlap } from '../../domain/time/intervals';
import type { Interval, Timestamp } from '../../domain/time/timestamp';
import { type RebuildDependencies, rebuildNights } from '../history/rebuild-nights';

interface SleepChanges extends PendingChanges {
  samples: SleepSample[];
  /** Every sample that the health store held at this time has been read. */
  queriedAt: Timestamp;
}

/** Stores the changes and anchor, and ends overdue processing. Returns whether a night changed. */
export async function storeSleepChanges(
  transaction: Transaction,
  { samples, deletedIds, anchor, queriedAt }: SleepChanges,
  dependencies: RebuildDependencies,
): Promise<boolean> {
  await insertSleepSamples(transaction, samples);
  const deletedSamples = await deleteSleepSamples(transaction, deletedIds);
  if (anchor !== null) await saveHealthAnchor(transaction, 'sleep', anchor);

  const chunks = await listChunksToRebuild(transaction, [...samples, ...deletedSamples]);
  if (chunks.length === 0) return false;

  let hasChanged = false;
  for (const chunk of chunks) {
    if (await rebuildNights(transaction, chunk, dependencies)) hasChanged = true;
  }
  for (const night of await listProcessingNights(transaction)) {
    if (getProcessingDeadline(night) > queriedAt) continue;
    await updateNight(transaction, night.id, { state: 'incomplete' });
    hasChanged = true;
  }
  return hasChanged;
}

/** Marks the nights that the changes touch, and stores the anchor with the marks. */
export async function storeBiometricChanges(
  transaction: Transaction,
  type: BiometricType,
  { samples, deletedIds, anchor }: PendingChanges,
): Promise<void> {
  const nights =
    samples.length > 0 ? await listNightsInInterval(transaction, getSpan(samples)) : [];
  await markBiometricsStale(transaction, [
    ...nights.map(({ id }) => id),
    ...(await listNightIdsOfBiometrics(transaction, deletedIds)),
  ]);
  if (anchor !== null) await saveHealthAnchor(transaction, type, anchor);
}

/** The samples of an active night wait for its end, which puts it among the processing nights. */
async function listChunksToRebuild(
  transaction: Transaction,
  changedSamples: readonly Interval[],
): Promise<Interval[]> {
  const night = await findActiveNight(transaction);
  const activeInterval = night && { startAt: night.startAt, endAt: night.automaticEndAt };
  return groupIntoChunks([
    ...changedSamples.filter((sample) => !activeInterval || !hasOverlap(sample, activeInterval)),
    ...(await listProcessingNights(transaction)).map(getNightInterval),
  ]);
}
