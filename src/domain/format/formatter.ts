import { roundToDecimals } from '../math/statistics';
import type { Locale } from '../settings/locale';
import type { TemperatureUnit } from '../settings/settings';
import { convertDeltaToDisplayUnit, convertToDisplayUnit } from '../settings/temperature';
import { MINUTE_MS, MINUTES_PER_DAY } from '../time/duration';
import {
  addDays,
  getMinuteOfDay,
  getZonedDate,
  type LocalDate,
  type TimeZone,
  type Weekday,
} from '../time/local-time';
import type { Interval, Timestamp } from '../time/timestamp';

const DATE_STYLES = {
  /** Jan 14 */
  monthDay: { month: 'short', day: 'numeric' },
  /** January 14 */
  longMonthDay: { month: 'long', day: 'numeric' },
  /** Thu, Jan 14 */
  short: { weekday: 'short', month: 'short', day: 'numeric' },
  /** Thursday, Jan 14 */
  medium: { weekday: 'long', month: 'short', day: 'numeric' },
  /** Thursday, January 14 */
  long: { weekday: 'long', month: 'long', day: 'numeric' },
  /** January 14, 2027 */
  withYear: { year: 'numeric', month: 'long', day: 'numeric' },
  weekday: { weekday: 'long' },
  shortWeekday: { weekday: 'short' },
  narrowWeekday: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const DATE_TIME_STYLES = {
  ...DATE_STYLES,
  time: { hour: 'numeric', minute: '2-digit' },
  hour: { hour: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;
type DateTimeStyle = keyof typeof DATE_TIME_STYLES;

const REFERENCE_SUNDAY: LocalDate = '2023-01-01';
const CLOCK_DIGITS_PATTERN = /\d+\D+\d+/;
const MINUS_SIGN = '\u2212';

/** Constructing an `Intl` format costs far more than using it. */
const dateTimeFormats = new Map<string, Intl.DateTimeFormat>();

export interface FormatterOptions {
  locale: Locale;
  timeZone: TimeZone;
  tempUnit: TemperatureUnit;
}

/**
 * Formats values for one locale, time zone and temperature unit. `utcOffsetMin` defaults to the
 * zone's offset; pass a night's stored offset so that travel does not relabel it.
 */
export class Formatter {
  constructor(readonly options: FormatterOptions) {}

  /** `6:41 AM`, or `06:41` on a 24-hour clock. */
  formatTime(at: Timestamp, utcOffsetMin = this.getUtcOffsetMin(at)): string {
    return this.formatDateTime(at + utcOffsetMin * MINUTE_MS, 'time');
  }

  /** `formatTime` without AM or PM: `6:41`. */
  formatShortTime(at: Timestamp, utcOffsetMin?: number): string {
    const time = this.formatTime(at, utcOffsetMin);
    return CLOCK_DIGITS_PATTERN.exec(time)?.[0] ?? time;
  }

  /** `formatTime` for a wall-clock time without a date. */
  formatMinuteOfDay(minuteOfDay: number): string {
    return this.formatTime(minuteOfDay * MINUTE_MS, 0);
  }

  /** An axis label: `1 AM`, or `01:00` on a 24-hour clock. */
  formatHour(at: Timestamp, utcOffsetMin = this.getUtcOffsetMin(at)): string {
    const style = this.options.locale.uses24HourClock ? 'time' : 'hour';
    return this.formatDateTime(at + utcOffsetMin * MINUTE_MS, style);
  }

  /** `1:08–1:34 AM` or `11:50 PM–12:10 AM`. */
  formatTimeRange({ startAt, endAt }: Interval, utcOffsetMin?: number): string {
    const isMorning = (at: Timestamp): boolean =>
      getMinuteOfDay(at, utcOffsetMin ?? this.getUtcOffsetMin(at)) < MINUTES_PER_DAY / 2;
    const startTime =
      isMorning(startAt) === isMorning(endAt)
        ? this.formatShortTime(startAt, utcOffsetMin)
        : this.formatTime(startAt, utcOffsetMin);
    return `${startTime}–${this.formatTime(endAt, utcOffsetMin)}`;
  }

  /** `6:30–7:00`, or `7:00` for an empty interval. */
  formatShortTimeRange({ startAt, endAt }: Interval, utcOffsetMin?: number): string {
    const times = startAt === endAt ? [endAt] : [startAt, endAt];
    return times.map((at) => this.formatShortTime(at, utcOffsetMin)).join('–');
  }

  formatDate(date: LocalDate, style: DateStyle): string {
    return this.formatDateTime(Date.parse(date), style);
  }

  /** `formatDate` for the local date of an instant. */
  formatDateAt(at: Timestamp, style: DateStyle): string {
    return this.formatDate(getZonedDate(at, this.options.timeZone), style);
  }

  /** `Jan 4–10`, `4–10 Jan` or `Dec 28 – Jan 3`. Hermes has no `formatRange`. */
  formatDateRange(
    startDate: LocalDate,
    endDate: LocalDate,
    style: 'monthDay' | 'longMonthDay' = 'monthDay',
  ): string {
    const startText = this.formatDate(startDate, style);
    const endText = this.formatDate(endDate, style);
    const isSameMonth = startDate.slice(0, 7) === endDate.slice(0, 7);
    // Some locales also write the month as a number.
    const hasOneNumber = endText.match(/\d+/g)?.length === 1;
    if (!isSameMonth || !hasOneNumber) return `${startText} – ${endText}`;
    return endText.replace(/\d+/, (endDay) => `${Number(startDate.slice(8))}–${endDay}`);
  }

  formatWeekday(
    weekday: Weekday,
    style: 'weekday' | 'shortWeekday' | 'narrowWeekday' = 'weekday',
  ): string {
    return this.formatDate(addDays(REFERENCE_SUNDAY, weekday), style);
  }

  /** Rounds to at most `fractionDigits`, with the phone's decimal separator: `18.5` or `18,5`. */
  formatNumber(value: number, fractionDigits = 0): string {
    return String(roundToDecimals(value, fractionDigits))
      .replace('.', this.options.locale.decimalSeparator)
      .replace('-', MINUS_SIGN);
  }

  /** `+0.2`, `−0.5` or `0`. */
  formatSignedNumber(value: number, fractionDigits = 0): string {
    const text = this.formatNumber(value, fractionDigits);
    return value > 0 && text !== '0' ? `+${text}` : text;
  }

  /** `18.5°` or `65°`. */
  formatDegrees(celsius: number): string {
    return `${this.formatTemperatureValue(celsius)}°`;
  }

  /** `18.5` or `65`. */
  formatTemperatureValue(celsius: number): string {
    const { tempUnit } = this.options;
    return this.formatNumber(convertToDisplayUnit(celsius, tempUnit), tempUnit === 'C' ? 1 : 0);
  }

  /** A difference in the display unit, without the unit: `+0.2`. */
  formatTemperatureDelta(deltaCelsius: number): string {
    const delta = convertDeltaToDisplayUnit(deltaCelsius, this.options.tempUnit);
    return this.formatSignedNumber(delta, 1);
  }

  /** `°C` or `°F`. */
  formatTemperatureUnit(): string {
    return `°${this.options.tempUnit}`;
  }

  private getUtcOffsetMin(at: Timestamp): number {
    return this.options.timeZone.getUtcOffsetMin(at);
  }

  /** Formats in UTC on a shifted instant, because Hermes rejects valid zone names. */
  private formatDateTime(wallClockMs: number, style: DateTimeStyle): string {
    const { languageTag, uses24HourClock } = this.options.locale;
    const cacheKey = [languageTag, uses24HourClock, style].join();
    const format =
      dateTimeFormats.get(cacheKey) ??
      new Intl.DateTimeFormat(languageTag, {
        ...DATE_TIME_STYLES[style],
        hourCycle: uses24HourClock ? 'h23' : 'h12',
        timeZone: 'UTC',
      });
    dateTimeFormats.set(cacheKey, format);
    // ICU versions differ in the space character before AM and PM.
    return format.format(wallClockMs).replace(/\s/g, ' ');
  }
}
