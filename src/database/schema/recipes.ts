import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { nightsTable } from './nights';
import type { AutomationState } from '../../domain/automation/automation-state';
import type { DeviceRole } from '../../domain/devices/device';
import type { ActionReason, ActionResult } from '../../domain/recipes/action-log';
import type { ActionAttribute, ActionUnit, TriggerStage } from '../../domain/recipes/recipe';

export const recipesTable = sqliteTable('recipes', {
  id: text().primaryKey(),
  name: text().notNull(),
  triggerStage: text().$type<TriggerStage>().notNull(),
  enabled: integer({ mode: 'boolean' }).notNull(),
  transitionSec: integer().notNull(),
  createdAt: integer().notNull(),
  updatedAt: integer().notNull(),
});

export const recipeActionsTable = sqliteTable(
  'recipe_actions',
  {
    id: text().primaryKey(),
    recipeId: text()
      .notNull()
      .references(() => recipesTable.id, { onDelete: 'cascade' }),
    deviceId: text().notNull(),
    attribute: text().$type<ActionAttribute>().notNull(),
    value: real().notNull(),
    unit: text().$type<ActionUnit>().notNull(),
  },
  (table) => [index('recipe_actions_recipe_id').on(table.recipeId)],
);

/** `recipeId` and `deviceId` are not foreign keys, because a row outlives both. */
export const actionLogTable = sqliteTable(
  'action_log',
  {
    id: text().primaryKey(),
    nightId: text()
      .notNull()
      .references(() => nightsTable.id, { onDelete: 'cascade' }),
    recipeId: text().notNull(),
    recipeName: text().notNull(),
    deviceId: text().notNull(),
    deviceName: text().notNull(),
    deviceRole: text().$type<DeviceRole>().notNull(),
    attribute: text().$type<ActionAttribute>().notNull(),
    startValue: real(),
    endValue: real(),
    at: integer().notNull(),
    endAt: integer().notNull(),
    result: text().$type<ActionResult>().notNull(),
    detail: text().$type<ActionReason>(),
  },
  (table) => [index('action_log_night_id').on(table.nightId), index('action_log_at').on(table.at)],
);

/** One row with what the automation needs to continue after a restart. It is never queried. */
export const automationStateTable = sqliteTable('automation_state', {
  id: integer().primaryKey(),
  state: text({ mode: 'json' }).$type<AutomationState>().notNull(),
});
