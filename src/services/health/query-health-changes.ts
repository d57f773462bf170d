import { err, ok } from 'neverthrow';

import { findHealthAnchor } from '../../database/repositories/health-sync-repository';
import { readRecordingStartAt } from '../../database/repositories/history-import-repository';
import type { HealthSample, HealthSampleType } from '../../domain/sleep/health-samples';
import { DAY_MS } from '../../domain/time/duration';
import type { Timestamp } from '../../domain/time/timestamp';
import type { PlatformResult } from '../../platform/platform-result';
import type { ServiceContext } from '../service-context';

/** A query reaches this far past its interval, to read whole sessions and whole wake dates. */
export const QUERY_MARGIN_MS = 2 * DAY_MS;

/** A new night reads its biometrics by interval. Anchors only have to catch late ones. */
const LATE_BIOMETRICS_WINDOW_MS = 30 * DAY_MS;

export interface PendingChanges {
  samples: HealthSample[];
  deletedIds: string[];
  /**
   * `null` when nothing changed. A denied read is empty too, and storing its anchor would skip the
   * samples that it hid.
   */
  anchor: string | null;
}

type Dependencies = Pick<ServiceContext, 'clock' | 'database' | 'healthStore' | 'settings'>;

/** Reads every page since the stored anchor, so that a delivery is never handled in part. */
export async function queryHealthChanges(
  type: HealthSampleType,
  dependencies: Dependencies,
): PlatformResult<PendingChanges> {
  const { database, healthStore } = dependencies;
  const sinceAt = await readSinceAt(type, dependencies);
  let anchor = await database.read((transaction) => findHealthAnchor(transaction, type));
  const samples: HealthSample[] = [];
  const deletedIds: string[] = [];
  let hasMore = true;
  while (hasMore) {
    const page = await healthStore.queryChanges(type, anchor, sinceAt);
    if (page.isErr()) return err(page.error);
    samples.push(...page.value.samples);
    deletedIds.push(...page.value.deletedIds);
    ({ anchor, hasMore } = page.value);
  }
  const hasChanges = samples.length > 0 || deletedIds.length > 0;
  return ok({ samples, deletedIds, anchor: hasChanges ? anchor : null });
}

async function readSinceAt(
  type: HealthSampleType,
  { clock, database, settings }: Dependencies,
): Promise<Timestamp> {
  const { firstLaunchAt } = settings.getSettings();
  if (type !== 'sleep') {
    return Math.max(firstLaunchAt - QUERY_MARGIN_MS, clock.now() - LATE_BIOMETRICS_WINDOW_MS);
  }
  const recordingStartAt = await database.read((transaction) =>
    readRecordingStartAt(transaction, firstLaunchAt),
  );
  return recordingStartAt - QUERY_MARGIN_MS;
}
