import type { PlatformResult, Unsubscribe } from './platform-result';
import type { Locale } from '../domain/settings/locale';

export interface PhoneBattery {
  percent: number;
  isCharging: boolean;
}

export interface PhoneSystem {
  getLocale(): Locale;
  readBattery(): PlatformResult<PhoneBattery>;
  subscribeToBattery(listener: () => void): Unsubscribe;
  /** While enabled, the display stays awake at its lowest brightness. */
  setBedsideDisplay(isEnabled: boolean): PlatformResult;
  openSettings(): PlatformResult;
  openUrl(url: string): PlatformResult;
}
