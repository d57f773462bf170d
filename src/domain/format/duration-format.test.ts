import {
  formatDuration,
  formatHoursAndMinutes,
  formatLongDuration,
  formatSeconds,
  formatShortDuration,
} from './duration-format';

it.each([
  [444, '7h 24m'],
  [484, '8h 04m'],
  [25, '25m'],
  [0, '0m'],
  [119.7, '2h 00m'],
])('formats %d min as %s', (durationMin, expected) => {
  expect(formatDuration(durationMin)).toBe(expected);
});

it.each([
  [480, '8h'],
  [450, '7h 30m'],
])('shortens %d min to %s', (durationMin, expected) => {
  expect(formatShortDuration(durationMin)).toBe(expected);
});

it.each([
  [61, '1 hour 1 minute'],
  [480, '8 hours'],
  [36, '36 minutes'],
])('spells out %d min as %s', (durationMin, expected) => {
  expect(formatLongDuration(durationMin)).toBe(expected);
});

it.each([
  [0, '0:00'],
  [363, '6:03'],
  [1500, '25:00'],
])('formats %d min in h:mm as %s', (durationMin, expected) => {
  expect(formatHoursAndMinutes(durationMin)).toBe(expected);
});

it.each([
  [30, '30 sec'],
  [120, '2 min'],
  [90, '1 min 30 sec'],
])('formats %d s as %s', (durationSec, expected) => {
  expect(formatSeconds(durationSec)).toBe(expected);
});
