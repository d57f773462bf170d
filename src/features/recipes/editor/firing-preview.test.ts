import { describeFirings, findWindowStart, removeOverlaps } from './firing-preview';
import { createAlarm } from '../../../../dev/testing/alarm-fixtures';
import { createFormatter } from '../../../../dev/testing/format-fixtures';
import { createNight } from '../../../../dev/testing/sleep-fixtures';
import { parseTime } from '../../../../dev/testing/test-phone';

it.each([
  [0, 'Last night, this wouldn’t have run.'],
  [1, 'Last night, this would have run once.'],
  [2, 'Last night, this would have run twice.'],
  [3, 'Last night, this would have run 3 times.'],
])('describes %i firings', (firingCount, expected) => {
  expect(describeFirings(firingCount, '2027-01-11', '2027-01-11', createFormatter())).toBe(
    expected,
  );
});

it('names the evening of an older night', () => {
  expect(describeFirings(1, '2027-01-06', '2027-01-11', createFormatter())).toBe(
    'On the night of Jan 5, this would have run once.',
  );
});

it('finds the start of the wake window on the night’s morning', () => {
  const alarm = createAlarm({ targetTime: '07:00', windowMin: 30 });

  expect(findWindowStart(createNight(), alarm)).toBe(parseTime('06:30'));
});

it('finds no wake window when the alarm skips that weekday', () => {
  expect(findWindowStart(createNight(), createAlarm({ weekdays: [3] }))).toBeNull();
});

it('measures an overlap from the last item that was kept', () => {
  const items = [0, 15, 25, 40].map((x) => ({ x }));

  expect(removeOverlaps(items, 20)).toEqual([{ x: 0 }, { x: 25 }]);
});
