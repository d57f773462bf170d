import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Recommendation, ReportDay } from '../../domain/reports/weekly-report';

export const weeklyReportsTable = sqliteTable('weekly_reports', {
  id: text().primaryKey(),
  weekStart: text().notNull().unique('weekly_reports_week_start'),
  weekEnd: text().notNull(),
  createdAt: integer().notNull(),
  nightCount: integer().notNull(),
  goalMin: integer().notNull(),
  averageAsleepMin: integer(),
  days: text({ mode: 'json' }).$type<ReportDay[]>().notNull(),
  highlightDate: text(),
  headline: text().notNull(),
  summary: text().notNull(),
  recommendations: text({ mode: 'json' }).$type<Recommendation[]>().notNull(),
});
