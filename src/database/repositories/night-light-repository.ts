import type { Transaction } from '../database';
import { nightLightTable } from '../schema/devices';

export type NightLightSession = typeof nightLightTable.$inferSelect;

export async function findNightLightSession(
  transaction: Transaction,
): Promise<NightLightSession | null> {
  return (await transaction.select().from(nightLightTable).get()) ?? null;
}

export async function replaceNightLightSession(
  transaction: Transaction,
  session: NightLightSession | null,
): Promise<void> {
  await transaction.delete(nightLightTable);
  if (session) await transaction.insert(nightLightTable).values(session);
}
