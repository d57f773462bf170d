import { isNotNull, lt } from 'drizzle-orm';

import type { Timestamp } from '../../domain/time/timestamp';
import type { ReceivedWatchMessage, WatchMessage } from '../../domain/watch/watch-message';
import type { Transaction } from '../database';
import { watchMessagesTable } from '../schema/watch';
import { splitIntoBatches } from '../split-into-batches';

/** Returns the stored messages other than `signals`, in the order in which they were sent. */
export async function listWatchMessages(transaction: Transaction): Promise<WatchMessage[]> {
  const rows = await transaction
    .select({ content: watchMessagesTable.content })
    .from(watchMessagesTable)
    .where(isNotNull(watchMessagesTable.content))
    .orderBy(watchMessagesTable.sentAt);
  return rows.flatMap(({ content }) => content ?? []);
}

/** A copy of a stored message changes nothing. */
export async function insertWatchMessages(
  transaction: Transaction,
  receivedMessages: readonly ReceivedWatchMessage[],
): Promise<void> {
  const rows = receivedMessages.map(({ message, receivedAt }) => ({
    id: message.id,
    type: message.type,
    sentAt: message.sentAt,
    receivedAt,
    content: message.type === 'signals' ? null : message,
  }));
  for (const batch of splitIntoBatches(rows)) {
    await transaction.insert(watchMessagesTable).values(batch).onConflictDoNothing();
  }
}

export async function deleteWatchMessagesBefore(
  transaction: Transaction,
  at: Timestamp,
): Promise<void> {
  await transaction.delete(watchMessagesTable).where(lt(watchMessagesTable.sentAt, at));
}
