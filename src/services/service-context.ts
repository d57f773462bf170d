import { SettingsManager } from './settings-manager';
import { TaskRunner } from './task-runner';
import type { Database } from '../database/database';
import { openDatabase } from '../database/open-database';
import type { Platform } from '../platform/platform';

/** What any service may depend on. Each one picks the members that it uses. */
export interface ServiceContext extends Platform {
  database: Database;
  settings: SettingsManager;
  tasks: TaskRunner;
}

export async function createServiceContext(platform: Platform): Promise<ServiceContext> {
  const database = await openDatabase(platform.sqlConnection);
  const settings = await SettingsManager.load(database, platform);
  return { ...platform, database, settings, tasks: new TaskRunner(platform) };
}
