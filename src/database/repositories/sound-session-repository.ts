import { getTableColumns } from 'drizzle-orm';

import type { SoundSession } from '../../domain/sounds/sound-session';
import type { Transaction } from '../database';
import { SINGLE_ROW_ID } from '../schema/single-row';
import { soundSessionTable } from '../schema/sounds';

const { id: idColumn, ...sessionColumns } = getTableColumns(soundSessionTable);

export async function findSoundSession(transaction: Transaction): Promise<SoundSession | null> {
  return (await transaction.select(sessionColumns).from(soundSessionTable).get()) ?? null;
}

export async function saveSoundSession(
  transaction: Transaction,
  session: SoundSession,
): Promise<void> {
  await transaction
    .insert(soundSessionTable)
    .values({ id: SINGLE_ROW_ID, ...session })
    .onConflictDoUpdate({ target: idColumn, set: session });
}
