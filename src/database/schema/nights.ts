import { sql } from 'drizzle-orm';
import { index, integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { BiometricType } from '../../domain/sleep/health-samples';
import type { NightEndReason, NightState, ScoreParts } from '../../domain/sleep/night';
import type { RecordedStage } from '../../domain/sleep/stages';
import type { Entitlement } from '../../domain/subscription/entitlement';

export const nightsTable = sqliteTable(
  'nights',
  {
    id: text().primaryKey(),
    state: text().$type<NightState>().notNull(),
    wakeDate: text().notNull(),
    isStarted: integer({ mode: 'boolean' }).notNull(),
    startAt: integer().notNull(),
    endAt: integer(),
    sessionStartAt: integer(),
    sessionEndAt: integer(),
    startUtcOffsetMin: integer().notNull(),
    endUtcOffsetMin: integer().notNull(),
    inBedMin: integer().notNull(),
    asleepMin: integer().notNull(),
    deepMin: integer().notNull(),
    coreMin: integer().notNull(),
    remMin: integer().notNull(),
    awakeMin: integer().notNull(),
    efficiency: real().notNull(),
    goalMin: integer().notNull(),
    score: integer(),
    scoreParts: text({ mode: 'json' }).$type<ScoreParts>(),
    avgHr: real(),
    hrv: real(),
    wristTemp: real(),
    wristTempDelta: real(),
    /** The session's biometrics must be read from the health store again. */
    hasStaleBiometrics: integer({ mode: 'boolean' }).notNull().default(false),
  },
  (table) => [
    index('nights_start_at').on(table.startAt, table.id),
    index('nights_state_wake_date').on(table.state, table.wakeDate),
    index('nights_end_at').on(table.endAt),
    index('nights_stale_biometrics')
      .on(table.startAt)
      .where(sql`has_stale_biometrics = 1`),
  ],
);

export const trackingPeriodsTable = sqliteTable(
  'tracking_periods',
  {
    id: text().primaryKey(),
    nightId: text()
      .notNull()
      .references(() => nightsTable.id, { onDelete: 'cascade' }),
    startAt: integer().notNull(),
    automaticEndAt: integer().notNull(),
    endAt: integer(),
    endReason: text().$type<NightEndReason>(),
    entitlement: text().$type<Entitlement>().notNull(),
    isAway: integer({ mode: 'boolean' }).notNull(),
  },
  (table) => [
    index('tracking_periods_night_id').on(table.nightId),
    index('tracking_periods_end_at').on(table.endAt),
  ],
);

export const stageSegmentsTable = sqliteTable(
  'stage_segments',
  {
    nightId: text()
      .notNull()
      .references(() => nightsTable.id, { onDelete: 'cascade' }),
    stage: text().$type<RecordedStage>().notNull(),
    startAt: integer().notNull(),
    endAt: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.nightId, table.startAt] })],
);

export const biometricSamplesTable = sqliteTable(
  'biometric_samples',
  {
    nightId: text()
      .notNull()
      .references(() => nightsTable.id, { onDelete: 'cascade' }),
    type: text().$type<BiometricType>().notNull(),
    at: integer().notNull(),
    value: real().notNull(),
    /** The health store reports a deletion by this id alone. */
    sampleId: text().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.nightId, table.type, table.at] }),
    index('biometric_samples_sample_id').on(table.sampleId),
  ],
);

/** Where the sleeper deleted a night, so that no later sync or import brings it back. */
export const deletedIntervalsTable = sqliteTable('deleted_intervals', {
  startAt: integer().notNull(),
  endAt: integer().notNull(),
});
