import { type HistoryOptions, planHistory } from './generate-history';
import { type GeneratedNight, generateNight } from './generate-night';
import { insertRows } from './insert-rows';
import type { Transaction } from '../../src/database/database';
import { listNightsInInterval } from '../../src/database/repositories/night-repository';
import { insertSleepSamples } from '../../src/database/repositories/sleep-sample-repository';
import {
  biometricSamplesTable,
  nightsTable,
  stageSegmentsTable,
} from '../../src/database/schema/nights';
import { calculateBaselines } from '../../src/domain/scoring/baselines';
import { calculateSleepScore } from '../../src/domain/scoring/sleep-score';
import {
  calculateBiometricAverages,
  type NightBiometric,
  selectNightBiometrics,
} from '../../src/domain/sleep/biometrics';
import { buildNights, type NightDefaults } from '../../src/domain/sleep/build-nights';
import type { SleepSample, StageSegment } from '../../src/domain/sleep/health-samples';
import { matchNights } from '../../src/domain/sleep/match-nights';
import { getNightInterval, type Night } from '../../src/domain/sleep/night';
import { buildSessions } from '../../src/domain/sleep/sessions';
import { HOUR_MS } from '../../src/domain/time/duration';
import { hasOverlap } from '../../src/domain/time/intervals';
import { getLocalDate } from '../../src/domain/time/local-time';
import type { ServiceContext } from '../../src/services/service-context';

export interface StoreNightsOptions extends Pick<HistoryOptions, 'nightCount' | 'seed'> {
  /** Only this many of the latest nights get samples, stages and biometrics, which take long. */
  detailedNightCount?: number;
}

export interface StoredNight {
  night: Night;
  segments: StageSegment[];
  biometrics: NightBiometric[];
  sleepSamples: SleepSample[];
}

/** Every generated night has ended by 09:00. */
const LATEST_WAKE_MS = 9 * HOUR_MS;

/**
 * Stores scored nights up to the latest morning, far faster than an import, and returns them oldest
 * first. It skips the times of existing nights, and leaves the health store as it is.
 */
export async function storeGeneratedNights(
  context: Pick<ServiceContext, 'clock' | 'createId' | 'database' | 'settings'>,
  { detailedNightCount = 90, ...options }: StoreNightsOptions,
): Promise<StoredNight[]> {
  const { clock, createId, database, settings } = context;
  const timeZone = clock.getTimeZone();
  const now = clock.now();
  const lastWakeDate = getLocalDate(now - LATEST_WAKE_MS, timeZone.getUtcOffsetMin(now));
  const defaults = { goalMin: settings.getSettings().goalMin, timeZone, createId };
  const existingNights = await database.read((transaction) =>
    listNightsInInterval(transaction, { startAt: 0, endAt: now }),
  );
  const isVacant = ({ night }: StoredNight): boolean =>
    !existingNights.some((other) => hasOverlap(getNightInterval(other), getNightInterval(night)));

  const records = planHistory({ ...options, lastWakeDate, timeZone })
    .flatMap((nightOptions) => buildRecords(generateNight(nightOptions), defaults))
    .filter(isVacant);
  const nights: Night[] = [];
  for (const { night } of records) {
    nights.push(Object.assign(night, calculateSleepScore(night, calculateBaselines(nights))));
  }
  await database.write(async (transaction) => {
    await insertRows(
      transaction,
      nightsTable,
      nights.map((night) => ({ ...night, hasStaleBiometrics: false })),
    );
    await storeDetails(
      transaction,
      records.slice(Math.max(0, records.length - detailedNightCount)),
    );
  });
  return records;
}

function buildRecords(generatedNight: GeneratedNight, defaults: NightDefaults): StoredNight[] {
  const { segments, sleepSamples, biometricSamples } = generatedNight;
  const candidates = buildSessions(sleepSamples, []).map((session) => ({ ...session, session }));
  return buildNights(matchNights(candidates, []), defaults).map(({ night, interval }) => {
    const addId = <T>(sample: T, index: number): T & { id: string } => ({
      ...sample,
      id: `${night.id}-${index}`,
    });
    const biometrics = selectNightBiometrics(biometricSamples.map(addId), interval);
    return {
      night: { ...night, ...calculateBiometricAverages(biometrics) },
      segments,
      biometrics,
      sleepSamples: sleepSamples.map(addId),
    };
  });
}

async function storeDetails(
  transaction: Transaction,
  records: readonly StoredNight[],
): Promise<void> {
  const listRows = <Row>(getRows: (record: StoredNight) => Row[]): (Row & { nightId: string })[] =>
    records.flatMap((record) =>
      getRows(record).map((row) => ({ ...row, nightId: record.night.id })),
    );
  await insertSleepSamples(
    transaction,
    records.flatMap(({ sleepSamples }) => sleepSamples),
  );
  await insertRows(
    transaction,
    stageSegmentsTable,
    listRows(({ segments }) => segments),
  );
  await insertRows(
    transaction,
    biometricSamplesTable,
    listRows(({ biometrics }) => biometrics),
  );
}
