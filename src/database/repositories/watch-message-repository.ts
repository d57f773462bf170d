import { isNotNull, lt, sql } from 'drizzle-orm';

import type { Timestamp } from '../../domain/time/timestamp';
import type { ReceivedWatchMessage, WatchMessage } from '../../domain/watch/watch-message';
import type { Transaction } from '../database';
import { watchMessagesTable } from '../schema/watch';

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
  const rows = receivedMessages.map(({ message, receivedAt }) => {
    const content = message.type === 'signals' ? null : message;
    return [message.id, message.type, message.sentAt, receivedAt, content];
  });
  // One JSON parameter, as in `insertWatchSignals`.
  await transaction.run(sql`insert into "watch_messages" (id, type, sent_at, received_at, content)
    select value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4
    from json_each(${JSON.stringify(rows)})
    where true on conflict do nothing`);
}

export async function deleteWatchMessagesBefore(
  transaction: Transaction,
  at: Timestamp,
): Promise<void> {
  await transaction.delete(watchMessagesTable).where(lt(watchMessagesTable.sentAt, at));
}
