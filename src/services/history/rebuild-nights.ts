import { dequal } from 'dequal';

import { rescoreNights } from './rescore-nights';
import type { Transaction } from '../../database/database';
import { readRecordingStartAt } from '../../database/repositories/history-import-repository';
import {
  deleteNight,
  listNightsInInterval,
  markBiometricsStale,
  saveNight,
} from '../../database/repositories/night-repository';
import {
  listDeletedIntervals,
  listSleepSamples,
} from '../../database/repositories/sleep-sample-repository';
import {
  listStageSegments,
  replaceStageSegments,
} from '../../database/repositories/stage-repository';
import { moveNightReferences } from '../../database/repositories/table-repository';
import {
  listTrackingPeriods,
  moveTrackingPeriod,
} from '../../database/repositories/tracking-period-repository';
import type { BuiltNight } from '../../domain/sleep/build-nights';
import { hasNightChanged } from '../../domain/sleep/night';
import { getRequiredInterval, type NightPlan, planNights } from '../../domain/sleep/plan-nights';
import { containsInterval } from '../../domain/time/intervals';
import type { Interval } from '../../domain/time/timestamp';
import type { ServiceContext } from '../service-context';

export type RebuildDependencies = Pick<ServiceContext, 'clock' | 'createId' | 'settings'>;

/**
 * Recomputes the nights around `changedInterval` from the stored samples and tracking periods.
 * Repeating it writes nothing. Returns whether a night changed.
 */
export async function rebuildNights(
  transaction: Transaction,
  changedInterval: Interval,
  dependencies: RebuildDependencies,
): Promise<boolean> {
  const { nights, obsoleteNights } = await loadPlan(transaction, changedInterval, dependencies);
  const changedNights = [...obsoleteNights];
  for (const { id } of obsoleteNights) await deleteNight(transaction, id);
  for (const builtNight of nights) {
    if (await isStored(transaction, builtNight)) continue;
    await storeNight(transaction, builtNight);
    const { night, storedNight, mergedNights } = builtNight;
    changedNights.push(night, storedNight ?? night, ...mergedNights);
  }
  const changedDates = changedNights.map(({ wakeDate }) => wakeDate);
  await rescoreNights(transaction, changedDates);
  return changedDates.length > 0;
}

async function loadPlan(
  transaction: Transaction,
  changedInterval: Interval,
  dependencies: RebuildDependencies,
  loadedInterval = getRequiredInterval(changedInterval),
): Promise<NightPlan> {
  const { clock, createId, settings } = dependencies;
  const { goalMin, firstLaunchAt } = settings.getSettings();
  const records = {
    samples: await listSleepSamples(transaction, loadedInterval),
    periods: await listTrackingPeriods(transaction, loadedInterval),
    storedNights: await listNightsInInterval(transaction, loadedInterval),
    deletedIntervals: await listDeletedIntervals(transaction, loadedInterval),
    recordingStartAt: await readRecordingStartAt(transaction, firstLaunchAt),
  };
  const timeZone = clock.getTimeZone();
  const plan = planNights(records, changedInterval, { goalMin, timeZone, createId });
  if (containsInterval(loadedInterval, plan.requiredInterval)) return plan;
  // A session longer than a day may continue outside the loaded records.
  return loadPlan(transaction, changedInterval, dependencies, plan.requiredInterval);
}

async function isStored(transaction: Transaction, builtNight: BuiltNight): Promise<boolean> {
  const { night, storedNight, mergedNights, session } = builtNight;
  if (!storedNight || mergedNights.length > 0 || hasNightChanged(storedNight, night)) return false;
  const storedSegments = await listStageSegments(transaction, night.id);
  return dequal(storedSegments, session?.segments ?? []);
}

async function storeNight(transaction: Transaction, builtNight: BuiltNight): Promise<void> {
  const { night, storedNight, mergedNights, session, periods } = builtNight;
  const { id, sessionStartAt, sessionEndAt } = night;
  await saveNight(transaction, night);
  for (const period of periods) {
    if (period.nightId !== id) await moveTrackingPeriod(transaction, period.id, id);
  }
  for (const mergedNight of mergedNights) {
    await moveNightReferences(transaction, mergedNight.id, id);
    await deleteNight(transaction, mergedNight.id);
  }
  await replaceStageSegments(transaction, id, session?.segments ?? []);
  if (!storedNight || hasNightChanged(storedNight, { sessionStartAt, sessionEndAt })) {
    await markBiometricsStale(transaction, [id]);
  }
}
