import {
  addBatteryLevelListener,
  addBatteryStateListener,
  BatteryState,
  getPowerStateAsync,
} from 'expo-battery';
import { getCalendars, getLocales } from 'expo-localization';
import { err, ok } from 'neverthrow';
import { Linking } from 'react-native';

import { BedsideDisplay } from './bedside-display';
import { convertFromCalendarWeekday } from './calendar-weekday';
import type { Locale } from '../../domain/settings/locale';
import type { PhoneBattery, PhoneSystem } from '../../platform/phone-system';
import type { PlatformResult, Unsubscribe } from '../../platform/platform-result';
import { captureErrors } from '../capture-errors';

export function createIosPhoneSystem(): PhoneSystem {
  const bedsideDisplay = new BedsideDisplay();
  return {
    getLocale,
    readBattery,
    subscribeToBattery,
    setBedsideDisplay: (isEnabled) => bedsideDisplay.setEnabled(isEnabled),
    openSettings: () => captureErrors(() => Linking.openSettings()),
    openUrl: (url) =>
      captureErrors(async () => {
        await Linking.openURL(url);
      }),
  };
}

function getLocale(): Locale {
  const [{ languageTag, decimalSeparator, temperatureUnit }] = getLocales();
  const [{ uses24hourClock, firstWeekday }] = getCalendars();
  return {
    languageTag,
    uses24HourClock: uses24hourClock ?? false,
    decimalSeparator: decimalSeparator ?? '.',
    firstWeekday: firstWeekday === null ? 1 : convertFromCalendarWeekday(firstWeekday),
    temperatureUnit: temperatureUnit === 'fahrenheit' ? 'F' : 'C',
  };
}

async function readBattery(): PlatformResult<PhoneBattery> {
  const result = await captureErrors(getPowerStateAsync);
  if (result.isErr()) return err(result.error);
  const { batteryLevel, batteryState } = result.value;
  if (batteryState === BatteryState.UNKNOWN) return err({ code: 'unavailable' });
  return ok({
    percent: Math.round(batteryLevel * 100),
    // A full battery on its charger lasts the night too.
    isCharging: batteryState !== BatteryState.UNPLUGGED,
  });
}

function subscribeToBattery(listener: () => void): Unsubscribe {
  const subscriptions = [addBatteryLevelListener(listener), addBatteryStateListener(listener)];
  return () => {
    for (const subscription of subscriptions) subscription.remove();
  };
}
