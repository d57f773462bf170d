import { err, ok } from 'neverthrow';

import { replaceBiometrics } from '../../database/repositories/biometric-repository';
import {
  findNight,
  listNightsWithStaleBiometrics,
  updateNight,
} from '../../database/repositories/night-repository';
import {
  calculateBiometricAverages,
  type NightBiometric,
  selectNightBiometrics,
} from '../../domain/sleep/biometrics';
import { BIOMETRIC_TYPES } from '../../domain/sleep/health-samples';
import { getSessionSpan, hasNightChanged, type Night } from '../../domain/sleep/night';
import type { LocalDate } from '../../domain/time/local-time';
import type { HealthStore } from '../../platform/health-store';
import type { PlatformResult } from '../../platform/platform-result';
import { rescoreNights } from '../history/rescore-nights';
import type { ServiceContext } from '../service-context';

const NIGHTS_PER_BATCH = 20;

/** Reads the biometrics of a batch of marked nights again, and returns the number of nights. */
export async function refreshBiometricsBatch({
  database,
  healthStore,
}: Pick<ServiceContext, 'database' | 'healthStore'>): PlatformResult<number> {
  const nights = await database.read((transaction) =>
    listNightsWithStaleBiometrics(transaction, NIGHTS_PER_BATCH),
  );
  if (nights.length === 0) return ok(0);

  const biometricsByNight = new Map<Night, NightBiometric[]>();
  for (const night of nights) {
    const result = await queryBiometrics(healthStore, night);
    if (result.isErr()) return err(result.error);
    biometricsByNight.set(night, result.value);
  }
  await database.write(async (transaction) => {
    const changedDates: LocalDate[] = [];
    for (const [{ id, sessionStartAt, sessionEndAt }, biometrics] of biometricsByNight) {
      // The sleeper may have deleted or extended the night during the queries.
      const night = await findNight(transaction, id);
      if (!night || hasNightChanged(night, { sessionStartAt, sessionEndAt })) continue;
      await replaceBiometrics(transaction, id, biometrics);
      const averages = calculateBiometricAverages(biometrics);
      await updateNight(transaction, id, { ...averages, hasStaleBiometrics: false });
      if (hasNightChanged(night, averages)) changedDates.push(night.wakeDate);
    }
    await rescoreNights(transaction, changedDates);
  });
  return ok(nights.length);
}

async function queryBiometrics(
  healthStore: HealthStore,
  night: Night,
): PlatformResult<NightBiometric[]> {
  const span = getSessionSpan(night);
  if (!span) return ok([]);
  const result = await healthStore.querySamples(span, BIOMETRIC_TYPES);
  return result
    .map((samples) => samples.filter((sample) => sample.type !== 'sleep'))
    .map((samples) => selectNightBiometrics(samples, span));
}
