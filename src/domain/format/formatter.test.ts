import { createFormatter } from '../../../dev/testing/format-fixtures';
import { parseTime } from '../../../dev/testing/test-phone';

const US_LOCALE = { languageTag: 'en-US', uses24HourClock: false, decimalSeparator: '.' };
const BRITISH_LOCALE = { languageTag: 'en-GB', uses24HourClock: true, decimalSeparator: '.' };
const GERMAN_LOCALE = { languageTag: 'de-DE', uses24HourClock: true, decimalSeparator: ',' };

describe('times', () => {
  it('formats an instant in the time zone', () => {
    expect(createFormatter().formatTime(parseTime('06:41'))).toBe('6:41 AM');
  });

  it('prefers a stored UTC offset to the time zone', () => {
    expect(createFormatter().formatTime(parseTime('06:41'), 330)).toBe('5:11 PM');
  });

  it('follows daylight saving time', () => {
    expect(createFormatter().formatTime(Date.parse('2027-03-14T11:00Z'))).toBe('7:00 AM');
  });

  it('prefers the 24-hour setting to the convention of the language', () => {
    const formatter = createFormatter({ locale: { ...US_LOCALE, uses24HourClock: true } });

    expect(formatter.formatTime(parseTime('00:05'))).toBe('00:05');
  });

  it('omits AM and PM from a short time', () => {
    expect(createFormatter().formatShortTime(parseTime('22:30'))).toBe('10:30');
  });

  it.each([
    ['01:08', '01:34', '1:08–1:34 AM'],
    ['23:50', '00:10', '11:50 PM–12:10 AM'],
  ])('formats %s to %s as %s', (startTime, endTime, expected) => {
    const interval = { startAt: parseTime(startTime), endAt: parseTime(endTime) };

    expect(createFormatter().formatTimeRange(interval)).toBe(expected);
  });

  it.each([
    ['11 PM', US_LOCALE],
    ['23:00', BRITISH_LOCALE],
  ])('labels an hour as %s', (expected, locale) => {
    expect(createFormatter({ locale }).formatHour(parseTime('23:00'))).toBe(expected);
  });
});

describe('dates', () => {
  it('does not shift a calendar date in a zone west of UTC', () => {
    expect(createFormatter().formatDate('2027-01-14', 'medium')).toBe('Thursday, Jan 14');
  });

  it('uses the local date of an instant', () => {
    expect(createFormatter().formatDateAt(parseTime('23:00'), 'monthDay')).toBe('Jan 10');
  });

  it.each([
    ['Jan 4–10', US_LOCALE],
    ['4–10 Jan', BRITISH_LOCALE],
  ])('names the month of a range once: %s', (expected, locale) => {
    expect(createFormatter({ locale }).formatDateRange('2027-01-04', '2027-01-10')).toBe(expected);
  });

  it('names both months of a range that spans two', () => {
    expect(createFormatter().formatDateRange('2026-12-28', '2027-01-03')).toBe('Dec 28 – Jan 3');
  });

  it.each([
    [1, 'Monday'],
    [7, 'Sunday'],
  ])('names weekday %d %s', (weekday, expected) => {
    expect(createFormatter().formatWeekday(weekday)).toBe(expected);
  });
});

describe('temperatures', () => {
  it('uses the decimal separator of the phone', () => {
    expect(createFormatter({ locale: GERMAN_LOCALE }).formatDegrees(18.5)).toBe('18,5°');
  });

  it('rounds °F to whole degrees', () => {
    expect(createFormatter({ tempUnit: 'F' }).formatDegrees(18.5)).toBe('65°');
  });

  it.each([
    [0.21, '+0.2'],
    [-0.5, '−0.5'],
    [-0.01, '0'],
    [0.01, '0'],
  ])('formats a difference of %d °C as %s', (deltaCelsius, expected) => {
    expect(createFormatter().formatTemperatureDelta(deltaCelsius)).toBe(expected);
  });
});
