import { Mutex } from 'async-mutex';
import { getBrightnessAsync, setBrightnessAsync } from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState, Settings } from 'react-native';

import type { PlatformResult } from '../../platform/platform-result';
import { captureErrors } from '../capture-errors';

const KEEP_AWAKE_TAG = 'bedside';
const SAVED_BRIGHTNESS_KEY = 'brightnessBeforeBedside';
/** `Settings.set` cannot delete a key: React Native omits a `null` before it reaches iOS. */
const NO_SAVED_BRIGHTNESS = 'none';
/** The display can report its lowest level as slightly above 0. */
const DIMMED_BRIGHTNESS_LIMIT = 0.01;

/**
 * Brightness is a system setting that outlives the app. The user's level is therefore restored
 * whenever the app stops being active, and is kept in the user defaults for a launch after a crash.
 */
export class BedsideDisplay {
  private readonly mutex = new Mutex();
  private isEnabled = false;

  constructor() {
    AppState.addEventListener('change', () => void this.updateBrightness());
    void this.updateBrightness();
  }

  async setEnabled(isEnabled: boolean): PlatformResult {
    this.isEnabled = isEnabled;
    const keepAwakeResult = await captureErrors(() =>
      isEnabled ? activateKeepAwakeAsync(KEEP_AWAKE_TAG) : deactivateKeepAwake(KEEP_AWAKE_TAG),
    );
    const brightnessResult = await this.updateBrightness();
    return keepAwakeResult.andThen(() => brightnessResult);
  }

  private updateBrightness(): PlatformResult {
    return captureErrors(() =>
      this.mutex.runExclusive(() =>
        this.isEnabled && isActive() ? dimDisplay() : restoreDisplay(),
      ),
    );
  }
}

async function dimDisplay(): Promise<void> {
  const brightness = await getBrightnessAsync();
  if (brightness <= DIMMED_BRIGHTNESS_LIMIT) return;
  Settings.set({ [SAVED_BRIGHTNESS_KEY]: brightness });
  await setBrightnessAsync(0);
}

async function restoreDisplay(): Promise<void> {
  const savedBrightness: unknown = Settings.get(SAVED_BRIGHTNESS_KEY);
  if (typeof savedBrightness !== 'number') return;
  // A level that the user or iOS has set in the meantime stays.
  if ((await getBrightnessAsync()) <= DIMMED_BRIGHTNESS_LIMIT)
    await setBrightnessAsync(savedBrightness);
  // iOS ignores a change from the background, so the level is kept until the app is active again.
  if (isActive()) Settings.set({ [SAVED_BRIGHTNESS_KEY]: NO_SAVED_BRIGHTNESS });
}

function isActive(): boolean {
  return AppState.currentState === 'active';
}
