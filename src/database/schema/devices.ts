import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type {
  DeviceKind,
  DeviceRanges,
  DeviceRole,
  ServiceType,
} from '../../domain/devices/device';

export const devicesTable = sqliteTable('devices', {
  id: text().primaryKey(),
  homeId: text().notNull(),
  name: text().notNull(),
  room: text().notNull(),
  serviceType: text().$type<ServiceType>().notNull(),
  kind: text().$type<DeviceKind>().notNull(),
  role: text().$type<DeviceRole>().notNull(),
  suggestedRole: text().$type<DeviceRole>().notNull(),
  isRoleConfirmed: integer({ mode: 'boolean' }).notNull(),
  reachable: integer({ mode: 'boolean' }).notNull(),
  isDeleted: integer({ mode: 'boolean' }).notNull(),
  ranges: text({ mode: 'json' }).$type<DeviceRanges>().notNull(),
});

/** Holds one row while the night light is on. */
export const nightLightTable = sqliteTable('night_light', {
  deviceId: text().primaryKey(),
  offAt: integer().notNull(),
});
