import { sql } from 'drizzle-orm';

import type { Device } from '../../domain/devices/device';
import type { Transaction } from '../database';
import { devicesTable } from '../schema/devices';
import { splitIntoBatches } from '../split-into-batches';

export function listDevices(transaction: Transaction): Promise<Device[]> {
  return transaction
    .select()
    .from(devicesTable)
    .orderBy(sql`rowid`);
}

export async function replaceDevices(
  transaction: Transaction,
  devices: readonly Device[],
): Promise<void> {
  await transaction.delete(devicesTable);
  for (const batch of splitIntoBatches(devices)) {
    await transaction.insert(devicesTable).values(batch);
  }
}
