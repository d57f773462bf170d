import { planBedtimeReminders } from './bedtime-reminders';
import { createFormatter } from '../../../dev/testing/format-fixtures';
import { createNight } from '../../../dev/testing/sleep-fixtures';
import { parseTime } from '../../../dev/testing/test-phone';
import { createAlarmInput } from '../../../dev/testing/widget-fixtures';

const SUNDAY_NOON = parseTime('12:00', -1);
const NO_ALARM = createAlarmInput(SUNDAY_NOON, { enabled: false });

function planReminders(overrides = {}) {
  return planBedtimeReminders({
    ...createAlarmInput(SUNDAY_NOON),
    activeNight: null,
    completeNights: [],
    goalMin: 480,
    formatter: createFormatter(),
    ...overrides,
  });
}

function createNights(bedtimes) {
  return bedtimes.map((time, index) =>
    createNight({ startAt: parseTime(time, -1 - index) }, -1 - index),
  );
}

it('reminds 30 minutes before the goal must begin to end with the wake window', () => {
  expect(planReminders({ goalMin: 450 })[0]).toEqual({
    at: parseTime('22:30'),
    message: 'Be asleep by 11:00 PM to get 7 hours 30 minutes before your alarm.',
  });
});

it('uses the usual bedtime without an alarm', () => {
  const completeNights = createNights(['23:00', '23:15', '01:00']);

  expect(planReminders({ ...NO_ALARM, completeNights })[0]).toEqual({
    at: parseTime('22:45'),
    message: 'You usually go to bed around 11:15 PM.',
  });
});

it('reminds before midnight of a usual bedtime just after it', () => {
  const completeNights = createNights(['23:50', '00:10', '00:20']);

  expect(planReminders({ ...NO_ALARM, completeNights })[0].at).toBe(parseTime('23:40'));
});

it('assumes waking at 07:00 with neither an alarm nor a history', () => {
  expect(planReminders(NO_ALARM)[0]).toEqual({
    at: parseTime('22:30'),
    message: 'Be asleep by 11:00 PM to get 8 hours before 7:00 AM.',
  });
});

it('uses the usual bedtime before a day on which the alarm does not ring', () => {
  const reminders = planReminders({
    ...createAlarmInput(SUNDAY_NOON, { weekdays: [1, 3] }),
    completeNights: createNights(['00:45', '00:45', '00:45']),
  });

  expect(reminders.slice(0, 3).map(({ at }) => at)).toEqual([
    parseTime('22:00'),
    parseTime('00:15', 1),
    parseTime('22:00', 2),
  ]);
});

it('reminds an hour earlier in the night that loses an hour', () => {
  const [reminder] = planReminders(createAlarmInput(Date.parse('2027-03-13T12:00-05:00')));

  expect(reminder.at).toBe(Date.parse('2027-03-13T21:00-05:00'));
});

it('plans two weeks ahead', () => {
  expect(planReminders()).toHaveLength(14);
});
