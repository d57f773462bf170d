import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Database } from '../database/database';
import { findSettings, saveSettings } from '../database/repositories/settings-repository';
import {
  assertValidSettings,
  createDefaultSettings,
  type Settings,
} from '../domain/settings/settings';
import type { Platform } from '../platform/platform';

export class SettingsManager {
  readonly store: StoreApi<Settings>;
  private readonly mutex = new Mutex();

  private constructor(
    private readonly database: Database,
    settings: Settings,
  ) {
    this.store = createStore(() => settings);
  }

  /** Reads the settings, and stores the defaults on the first launch. */
  static async load(
    database: Database,
    { clock, phoneSystem }: Pick<Platform, 'clock' | 'phoneSystem'>,
  ): Promise<SettingsManager> {
    const storedSettings = await database.read(findSettings);
    if (storedSettings) return new SettingsManager(database, storedSettings);

    const defaults = createDefaultSettings(clock.now(), phoneSystem.getLocale().temperatureUnit);
    await database.write((transaction) => saveSettings(transaction, defaults));
    return new SettingsManager(database, defaults);
  }

  getSettings(): Settings {
    return this.store.getState();
  }

  /** Rejects and changes nothing when `changes` is invalid or cannot be stored. */
  updateSettings(changes: Partial<Settings>): Promise<void> {
    return this.mutex.runExclusive(async () => {
      assertValidSettings(changes);
      const settings = { ...this.getSettings(), ...changes };
      await this.database.write((transaction) => saveSettings(transaction, settings));
      this.store.setState(settings);
    });
  }
}
