import { and, asc, eq, inArray } from 'drizzle-orm';

import type { NightBiometric } from '../../domain/sleep/biometrics';
import type { BiometricReading, BiometricType } from '../../domain/sleep/health-samples';
import type { Transaction } from '../database';
import { prepareQuery } from '../prepare-query';
import { biometricSamplesTable } from '../schema/nights';
import { selectJsonRows } from '../select-json-rows';
import { splitIntoBatches } from '../split-into-batches';

export function listBiometrics(
  transaction: Transaction,
  nightId: string,
  type: BiometricType,
): Promise<BiometricReading[]> {
  const { at, value } = biometricSamplesTable;
  return transaction
    .select({ at, value })
    .from(biometricSamplesTable)
    .where(and(eq(biometricSamplesTable.nightId, nightId), eq(biometricSamplesTable.type, type)))
    .orderBy(asc(at));
}

const getBiometricsInsert = prepareQuery((transaction) =>
  transaction.insert(biometricSamplesTable).select(selectJsonRows(biometricSamplesTable)),
);

export async function replaceBiometrics(
  transaction: Transaction,
  nightId: string,
  biometrics: readonly NightBiometric[],
): Promise<void> {
  await transaction.delete(biometricSamplesTable).where(eq(biometricSamplesTable.nightId, nightId));
  const rowsJson = JSON.stringify(biometrics.map((biometric) => ({ ...biometric, nightId })));
  await getBiometricsInsert(transaction).run({ rowsJson });
}

export async function listNightIdsOfBiometrics(
  transaction: Transaction,
  sampleIds: readonly string[],
): Promise<string[]> {
  const nightIds: string[] = [];
  for (const batch of splitIntoBatches(sampleIds)) {
    const rows = await transaction
      .selectDistinct({ nightId: biometricSamplesTable.nightId })
      .from(biometricSamplesTable)
      .where(inArray(biometricSamplesTable.sampleId, batch));
    nightIds.push(...rows.map(({ nightId }) => nightId));
  }
  return nightIds;
}
