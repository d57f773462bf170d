import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Sound, TimerMin } from '../../domain/sounds/sound-session';

export const soundSessionTable = sqliteTable('sound_session', {
  id: integer().primaryKey(),
  sound: text().$type<Sound>().notNull(),
  volume: real().notNull(),
  timerMin: integer().$type<TimerMin>(),
  startedAt: integer(),
});
