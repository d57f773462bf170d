import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { TemperatureUnit } from '../../domain/settings/settings';
import type { Entitlement } from '../../domain/subscription/entitlement';

export const settingsTable = sqliteTable('settings', {
  id: integer().primaryKey(),
  goalMin: integer().notNull(),
  tempUnit: text().$type<TemperatureUnit>().notNull(),
  entitlement: text().$type<Entitlement>().notNull(),
  entitlementExpiresAt: integer(),
  entitlementWillRenew: integer({ mode: 'boolean' }),
  isOnboarded: integer({ mode: 'boolean' }).notNull(),
  firstLaunchAt: integer().notNull(),
  homeId: text(),
  homeTimeZoneId: text(),
  nightLightDeviceId: text(),
  isHubScheduleEnabled: integer({ mode: 'boolean' }).notNull(),
  isBedsideClockHidden: integer({ mode: 'boolean' }).notNull(),
  isBedtimeReminderEnabled: integer({ mode: 'boolean' }).notNull(),
  isNightReadyNotificationEnabled: integer({ mode: 'boolean' }).notNull(),
});
