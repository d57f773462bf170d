import { and, asc, eq, inArray } from 'drizzle-orm';

import type { NightBiometric } from '../../domain/sleep/biometrics';
import type { BiometricReading, BiometricType } from '../../domain/sleep/health-samples';
import type { Transaction } from '../database';
import { biometricSamplesTable } from '../schema/nights';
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

export async function replaceBiometrics(
  transaction: Transaction,
  nightId: string,
  biometrics: readonly NightBiometric[],
): Promise<void> {
  await transaction.delete(biometricSamplesTable).where(eq(biometricSamplesTable.nightId, nightId));
  for (const batch of splitIntoBatches(biometrics)) {
    await transaction
      .insert(biometricSamplesTable)
      .values(batch.map((biometric) => ({ ...biometric, nightId })));
  }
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
