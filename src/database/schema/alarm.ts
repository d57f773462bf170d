import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { AlarmFiring } from '../../domain/alarm/alarm-firing';
import type { AlarmState } from '../../domain/alarm/alarm-state';
import type { Weekday } from '../../domain/time/local-time';

export const alarmTable = sqliteTable('alarm', {
  id: integer().primaryKey(),
  targetTime: text().notNull(),
  windowMin: integer().notNull(),
  weekdays: text({ mode: 'json' }).$type<Weekday[]>().notNull(),
  hapticOnly: integer({ mode: 'boolean' }).notNull(),
  enabled: integer({ mode: 'boolean' }).notNull(),
  state: text({ mode: 'json' }).$type<AlarmState>().notNull(),
});

/** Keyed by time and not by night, because the alarm also rings without Start night. */
export const alarmFiringsTable = sqliteTable(
  'alarm_firings',
  {
    at: integer().notNull(),
    source: text().$type<AlarmFiring['source']>().notNull(),
    reason: text().$type<AlarmFiring['reason']>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.at, table.source] })],
);
