import { parseWatchMessage } from '../../domain/watch/parse-watch-message';
import type { ReceivedWatchMessage } from '../../domain/watch/watch-message';
import type { ServiceContext } from '../service-context';

/** A night with a locked phone leaves about 1,000 entries. The screen renders between pages. */
const PAGE_SIZE = 50;

interface InboxContents {
  /** Every entry that was read, those without a usable message included. */
  entryIds: string[];
  /** The valid messages, in the order in which they were sent. */
  receivedMessages: ReceivedWatchMessage[];
}

/** Reads and validates all entries of the native inbox, without removing them. */
export async function readWatchInbox({
  errorReporter,
  watchSession,
}: Pick<ServiceContext, 'errorReporter' | 'watchSession'>): Promise<InboxContents> {
  const entryIds: string[] = [];
  const receivedMessages: ReceivedWatchMessage[] = [];
  let hasNextPage = true;
  while (hasNextPage) {
    const page = await watchSession.readInbox(entryIds.length, PAGE_SIZE);
    if (page.isErr()) errorReporter.reportError('watch_inbox_read_failed', page.error);
    const entries = page.unwrapOr([]);
    for (const { entryId, json, receivedAt } of entries) {
      entryIds.push(entryId);
      const parsed = parseWatchMessage(json);
      if (parsed.type === 'valid') receivedMessages.push({ message: parsed.message, receivedAt });
      if (parsed.type === 'malformed') errorReporter.reportError('watch_message_malformed');
    }
    hasNextPage = entries.length === PAGE_SIZE;
  }
  receivedMessages.sort((first, second) => first.message.sentAt - second.message.sentAt);
  return { entryIds, receivedMessages };
}
