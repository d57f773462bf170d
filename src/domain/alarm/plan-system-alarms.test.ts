import { planSystemAlarms, REPLACEMENT_WEEK_COUNT } from './plan-system-alarms';
import { createAlarmContext, createOccurrence } from '../../../dev/testing/alarm-fixtures';
import { parseTime } from '../../../dev/testing/test-phone';

const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

function listFixedTimes(alarms) {
  return alarms.flatMap(({ schedule }) => schedule.at ?? []);
}

function listWeekdays(alarms) {
  return alarms.flatMap(({ schedule }) => schedule.weekdays ?? []);
}

it('plans nothing while the alarm is off', () => {
  const plan = planSystemAlarms(null, createAlarmContext('22:00', { enabled: false }));

  expect(plan).toMatchObject({ current: [], dismissal: null });
});

it('plans one weekly alarm for each chosen weekday', () => {
  const plan = planSystemAlarms(
    createOccurrence(),
    createAlarmContext('22:00', { weekdays: [1, 5] }),
  );

  expect(plan.current.map(({ schedule }) => schedule)).toEqual([
    { type: 'weekly', hour: 7, minute: 0, weekdays: [1] },
    { type: 'weekly', hour: 7, minute: 0, weekdays: [5] },
  ]);
});

it('moves a haptic-only backup that passes midnight to the next weekday', () => {
  const wakeWindow = { startAt: parseTime('23:29'), targetAt: parseTime('23:59') };
  const context = createAlarmContext('22:00', {
    targetTime: '23:59',
    weekdays: [7],
    hapticOnly: true,
  });

  const plan = planSystemAlarms(createOccurrence({ wakeWindow }), context);

  expect(plan.current).toMatchObject([{ schedule: { hour: 0, minute: 1, weekdays: [1] } }]);
});

it('keeps the weekly alarms of the other weekdays after a dismissal', () => {
  const { dismissal } = planSystemAlarms(createOccurrence(), createAlarmContext('22:00'));

  expect(listWeekdays(dismissal.afterDismissal)).toEqual([2, 3, 4, 5, 6, 7]);
});

it('replaces the dismissed weekday with fixed alarms for the following weeks', () => {
  const { dismissal } = planSystemAlarms(createOccurrence(), createAlarmContext('22:00'));

  expect(listFixedTimes(dismissal.afterDismissal)).toEqual(
    Array.from({ length: REPLACEMENT_WEEK_COUNT }, (_, index) =>
      parseTime('07:00', 7 * (index + 1)),
    ),
  );
});

it('uses a fixed alarm for a wall-clock time that daylight saving skips', () => {
  const targetAt = Date.parse('2027-03-14T07:30Z');
  const occurrence = createOccurrence({
    wakeWindow: { startAt: Date.parse('2027-03-14T07:00Z'), targetAt },
  });
  const context = createAlarmContext('22:00', { targetTime: '02:30' });

  const plan = planSystemAlarms(occurrence, { ...context, now: Date.parse('2027-03-14T03:00Z') });

  expect(listFixedTimes(plan.current)[0]).toBe(targetAt);
  expect(listWeekdays(plan.current)).not.toContain(7);
});

it('withholds the weekly alarm until a repeated wall-clock time has passed again', () => {
  const targetAt = Date.parse('2027-11-08T06:30Z');
  const wakeWindow = { startAt: Date.parse('2027-11-08T06:00Z'), targetAt };
  const context = createAlarmContext('22:00', { targetTime: '01:30' });
  const now = Date.parse('2027-11-07T05:35Z');

  const plan = planSystemAlarms(createOccurrence({ wakeWindow }), { ...context, now });

  expect(listWeekdays(plan.current)).not.toContain(7);
});

it('gives each schedule its own UUID', () => {
  const { dismissal } = planSystemAlarms(createOccurrence(), createAlarmContext('22:00'));

  const ids = dismissal.afterDismissal.map(({ id }) => id).filter((id) => UUID_PATTERN.test(id));

  expect(new Set(ids).size).toBe(dismissal.afterDismissal.length);
});
