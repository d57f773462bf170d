import type { TemperatureUnit } from './settings';
import type { Weekday } from '../time/local-time';

/** The phone's regional preferences. */
export interface Locale {
  /** BCP 47, such as `en-GB`. */
  languageTag: string;
  uses24HourClock: boolean;
  decimalSeparator: string;
  firstWeekday: Weekday;
  temperatureUnit: TemperatureUnit;
}
