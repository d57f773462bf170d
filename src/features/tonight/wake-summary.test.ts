import { summarizeWakeWindow } from './wake-summary';
import { createFormatter } from '../../../dev/testing/format-fixtures';
import { parseTime } from '../../../dev/testing/test-phone';

function createWindow(dayOffset = 0) {
  return { startAt: parseTime('06:30', dayOffset), targetAt: parseTime('07:00', dayOffset) };
}

function getSummary(overrides) {
  const input = {
    now: parseTime('22:12'),
    goalMin: 480,
    nextWindow: createWindow(),
    isTonight: true,
    nightStartAt: null,
  };
  return summarizeWakeWindow({ ...input, ...overrides }, createFormatter());
}

it('counts the goal back from the start of the window', () => {
  expect(getSummary()).toEqual({
    label: 'Wake between',
    value: '6:30–7:00',
    sentence: 'Asleep by 10:30 gives you a full 8 hours.',
  });
});

it('states a goal that has minutes', () => {
  expect(getSummary({ goalMin: 465 }).sentence).toBe('Asleep by 10:45 gives you a full 7h 45m.');
});

it('moves the bedtime an hour earlier when the clocks go forward', () => {
  const dayOffset = 62; // The morning of 2027-03-14.

  const summary = getSummary({
    now: parseTime('20:00', dayOffset),
    nextWindow: createWindow(dayOffset),
  });

  expect(summary.sentence).toContain('Asleep by 9:30');
});

it('states the remaining sleep once the goal is out of reach', () => {
  expect(getSummary({ now: parseTime('23:20') }).sentence).toBe(
    'Falling asleep now gives you 7h 10m.',
  );
});

it('states no remaining sleep inside the window', () => {
  expect(getSummary({ now: parseTime('06:30') }).sentence).toBe('Your wake window is open.');
});

it('shows one time for an alarm that cannot ring early', () => {
  const nextWindow = { startAt: parseTime('07:00'), targetAt: parseTime('07:00') };

  expect(getSummary({ nextWindow })).toMatchObject({ label: 'Wake at', value: '7:00' });
});

it('names the weekday of an alarm after this night', () => {
  expect(getSummary({ nextWindow: createWindow(2), isTonight: false })).toEqual({
    label: 'No alarm until',
    value: 'Wednesday',
    sentence: 'It’s set for 7:00 AM on Jan 13.',
  });
});

it('says that there is no alarm', () => {
  expect(getSummary({ nextWindow: null, isTonight: false }).value).toBe('No alarm');
});

it('names tomorrow after this morning’s alarm was stopped', () => {
  const summary = getSummary({ now: parseTime('06:45'), nextWindow: createWindow(1) });

  expect(summary.label).toBe('Tomorrow, wake between');
});

it('replaces the bedtime with the start of an active night', () => {
  expect(getSummary({ nightStartAt: parseTime('22:05') }).sentence).toBe(
    'Your night started at 10:05 PM.',
  );
});
