import {
  addDays,
  countDaysBetween,
  getLocalDate,
  getMinuteOfDay,
  getWeekday,
  resolveLocalTime,
} from './local-time';
import { createTimeZone } from '../../../dev/fakes/time-zone';

const NEW_YORK = createTimeZone('America/New_York');

describe('resolveLocalTime', () => {
  it.each([
    ['2027-03-14', '2027-03-14T11:00Z'],
    ['2027-11-07', '2027-11-07T12:00Z'],
  ])('uses the new offset for 07:00 on %s', (date, expected) => {
    expect(resolveLocalTime(date, 7 * 60, NEW_YORK)).toBe(Date.parse(expected));
  });

  it('moves a skipped time forward by the gap', () => {
    expect(resolveLocalTime('2027-03-14', 150, NEW_YORK)).toBe(
      Date.parse('2027-03-14T03:30-04:00'),
    );
  });

  it('resolves a repeated time to its first occurrence', () => {
    expect(resolveLocalTime('2027-11-07', 90, NEW_YORK)).toBe(Date.parse('2027-11-07T01:30-04:00'));
  });

  it('supports an offset that is not a whole hour', () => {
    const at = resolveLocalTime('2027-01-11', 7 * 60, createTimeZone('Asia/Kolkata'));

    expect(at).toBe(Date.parse('2027-01-11T01:30Z'));
  });
});

it('takes the local date from the offset', () => {
  expect(getLocalDate(Date.parse('2027-01-11T03:00Z'), -300)).toBe('2027-01-10');
});

it('takes the minute of the day from the offset', () => {
  expect(getMinuteOfDay(Date.parse('2027-01-11T03:15:59Z'), -300)).toBe(22 * 60 + 15);
});

it('adds days across the end of a year', () => {
  expect(addDays('2026-12-30', 3)).toBe('2027-01-02');
});

it('counts a leap day', () => {
  expect(countDaysBetween('2028-02-28', '2028-03-01')).toBe(2);
});

it('numbers Sunday as 7', () => {
  expect(getWeekday('2027-01-10')).toBe(7);
});
