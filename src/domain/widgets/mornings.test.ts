import { listPendingMornings } from './mornings';
import { createNight } from '../../../dev/testing/sleep-fixtures';
import { parseTime, TEST_TIME_ZONE } from '../../../dev/testing/test-phone';

function findFirstMorning(overrides) {
  const input = { completeNights: [], knownSleepEndAt: 0, now: parseTime('09:00') };
  return listPendingMornings({ ...input, timeZone: TEST_TIME_ZONE, ...overrides })[0];
}

it('lasts from 04:00 to 14:00 without a history', () => {
  expect(findFirstMorning({})).toEqual({
    wakeDate: '2027-01-11',
    startAt: parseTime('04:00'),
    endAt: parseTime('14:00'),
  });
});

it('follows the usual wake time of a day sleeper', () => {
  const completeNights = [-1, -2, -3].map((dayOffset) =>
    createNight({ sessionEndAt: parseTime('16:00', dayOffset) }, dayOffset),
  );

  expect(findFirstMorning({ completeNights }).startAt).toBe(parseTime('13:00'));
});

it('leaves out a morning whose night is recorded', () => {
  expect(findFirstMorning({ completeNights: [createNight()] }).wakeDate).toBe('2027-01-12');
});

it('starts after the sleep that the app has seen', () => {
  const knownSleepEndAt = parseTime('05:00');

  expect(findFirstMorning({ knownSleepEndAt }).startAt).toBe(knownSleepEndAt + 1);
});
