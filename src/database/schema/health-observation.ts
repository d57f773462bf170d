import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { RecordedStage } from '../../domain/sleep/stages';

/** The active night's newest health sample, which is not delivered again after a restart. */
export const healthObservationTable = sqliteTable('health_observation', {
  id: integer().primaryKey(),
  stage: text().$type<RecordedStage>().notNull(),
  observedAt: integer().notNull(),
  stageStartAt: integer().notNull(),
});
