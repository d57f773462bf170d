import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { HealthSampleType, SleepSample } from '../../domain/sleep/health-samples';

/**
 * A copy of the health store's sleep samples. Nights are computed from it, because the store
 * reports a deletion by id alone, and returns nothing once access is withdrawn.
 */
export const sleepSamplesTable = sqliteTable(
  'sleep_samples',
  {
    id: text().primaryKey(),
    stage: text().$type<SleepSample['stage']>().notNull(),
    source: text().$type<SleepSample['source']>().notNull(),
    startAt: integer().notNull(),
    endAt: integer().notNull(),
  },
  (table) => [index('sleep_samples_end_at').on(table.endAt, table.startAt)],
);

export const healthAnchorsTable = sqliteTable('health_anchors', {
  type: text().$type<HealthSampleType>().primaryKey(),
  anchor: text().notNull(),
});

export const healthAccessTable = sqliteTable('health_access', {
  id: integer().primaryKey(),
  watchHeartRateAt: integer().notNull(),
});

export const historyImportTable = sqliteTable('history_import', {
  id: integer().primaryKey(),
  earliestStartAt: integer().notNull(),
  startAt: integer().notNull(),
  endAt: integer().notNull(),
  cursorAt: integer().notNull(),
});
