import { integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { nightsTable } from './nights';
import type { SleepStage } from '../../domain/sleep/stages';
import type { StageModel, StageValues } from '../../domain/staging/stage-model';

/** One row per run of an estimated stage, holding the run's newest estimate. */
export const stageEstimatesTable = sqliteTable(
  'stage_estimates',
  {
    nightId: text()
      .notNull()
      .references(() => nightsTable.id, { onDelete: 'cascade' }),
    stage: text().$type<SleepStage>().notNull(),
    stageStartAt: integer().notNull(),
    observedAt: integer().notNull(),
    evidence: text({ mode: 'json' }).$type<StageValues>().notNull(),
    recentChangeCount: real().notNull(),
  },
  (table) => [primaryKey({ columns: [table.nightId, table.stageStartAt] })],
);

/** The result of the last training, in one row. */
export const personalModelTable = sqliteTable('personal_model', {
  id: integer().primaryKey(),
  fingerprint: text().notNull(),
  usableNightCount: integer().notNull(),
  model: text({ mode: 'json' }).$type<StageModel>(),
});
