import { createNanoEvents } from 'nanoevents';
import { ok } from 'neverthrow';

import type { AppProcess } from './app-process';
import type { Locale } from '../../src/domain/settings/locale';
import type { PhoneBattery, PhoneSystem } from '../../src/platform/phone-system';
import type { PlatformResult } from '../../src/platform/platform-result';

export const SETTINGS_URL = 'app-settings:';

export class FakePhoneSystem {
  readonly events = createNanoEvents<{
    batteryChange: () => void;
    openUrl: (url: string) => void;
  }>();
  readonly openedUrls: string[] = [];
  isBedsideDisplayEnabled = false;
  locale: Locale = {
    languageTag: 'en-US',
    uses24HourClock: false,
    decimalSeparator: '.',
    firstWeekday: 1,
    temperatureUnit: 'C',
  };
  private battery: PhoneBattery = { percent: 76, isCharging: true };

  setBattery(battery: PhoneBattery): void {
    this.battery = battery;
    this.events.emit('batteryChange');
  }

  connect(appProcess: AppProcess): PhoneSystem {
    const openUrl = (url: string): PlatformResult =>
      appProcess.callNative(() => {
        this.openedUrls.push(url);
        this.events.emit('openUrl', url);
        return ok();
      });
    return {
      getLocale: () => this.locale,
      readBattery: () => appProcess.callNative(() => ok(this.battery)),
      subscribeToBattery: (listener) =>
        appProcess.subscribe((guarded) => this.events.on('batteryChange', guarded), listener),
      setBedsideDisplay: (isEnabled) =>
        appProcess.callNative(() => {
          this.isBedsideDisplayEnabled = isEnabled;
          return ok();
        }),
      openSettings: () => openUrl(SETTINGS_URL),
      openUrl,
    };
  }
}
