import { isNotNull, lt } from 'drizzle-orm';

import type { Timestamp } from '../../domain/time/timestamp';
import type { ReceivedWatchMessage, WatchMessage } from '../../domain/watch/watch-message';
import type { Transaction } from '../database';
import { prepareQuery } from '../prepare-query';
import { watchMessagesTable } from '../schema/watch';
import { selectJsonRows } from '../select-json-rows';

/** Returns the stored messages other than `signals`, in the order in which they were sent. */
export async function listWatchMessages(transaction: Transaction): Promise<WatchMessage[]> {
  const rows = await transaction
    .select({ content: watchMessagesTable.content })
    .from(watchMessagesTable)
    .where(isNotNull(watchMessagesTable.content))
    .orderBy(watchMessagesTable.sentAt);
  return rows.flatMap(({ content }) => content ?? []);
}

const getMessagesInsert = prepareQuery((transaction) =>
  transaction
    .insert(watchMessagesTable)
    .select(selectJsonRows(watchMessagesTable))
    .onConflictDoNothing(),
);

/** A copy of a stored message changes nothing. */
export async function insertWatchMessages(
  transaction: Transaction,
  receivedMessages: readonly ReceivedWatchMessage[],
): Promise<void> {
  const rows = receivedMessages.map(({ message, receivedAt }) => {
    const { id, type, sentAt } = message;
    return { id, type, sentAt, receivedAt, content: type === 'signals' ? null : message };
  });
  await getMessagesInsert(transaction).run({ rowsJson: JSON.stringify(rows) });
}

export async function deleteWatchMessagesBefore(
  transaction: Transaction,
  at: Timestamp,
): Promise<void> {
  await transaction.delete(watchMessagesTable).where(lt(watchMessagesTable.sentAt, at));
}
