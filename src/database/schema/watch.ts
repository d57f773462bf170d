import { index, integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { WatchMessage } from '../../domain/watch/watch-message';

/** Keyed by time, not by night: a reading can arrive before its night starts or after it ends. */
export const watchSignalsTable = sqliteTable(
  'watch_signals',
  {
    at: integer().notNull(),
    type: text().$type<'heartRate' | 'motion'>().notNull(),
    /** Beats per minute or `motionPeakG`, according to `type`. */
    value: real().notNull(),
  },
  (table) => [primaryKey({ columns: [table.at, table.type] })],
);

/** The first copy of each message. In an export, it shows the latency and the battery drain. */
export const watchMessagesTable = sqliteTable(
  'watch_messages',
  {
    id: text().primaryKey(),
    type: text().$type<WatchMessage['type']>().notNull(),
    sentAt: integer().notNull(),
    receivedAt: integer().notNull(),
    /** `null` for a `signals` message, whose readings are in `watch_signals`. */
    content: text({ mode: 'json' }).$type<WatchMessage>(),
  },
  (table) => [index('watch_messages_sent_at').on(table.sentAt)],
);
