import { calculateStageTotals, countAwakenings, resolveTimeline } from './timeline';
import { createSleepSample } from '../../../dev/testing/sleep-fixtures';

function resolveTotals(samples) {
  return calculateStageTotals(resolveTimeline(samples));
}

it('counts three overlapping copies of a night once', () => {
  const copies = ['watch', 'phone', 'other'].map((source) =>
    createSleepSample('asleepUnspecified', '23:00', '06:19', { source }),
  );

  expect(resolveTotals(copies).asleepMin).toBe(439);
});

it("prefers another app's stage to the watch's unspecified sleep", () => {
  const totals = resolveTotals([
    createSleepSample('asleepUnspecified', '23:00', '06:00'),
    createSleepSample('awake', '02:00', '02:20', { source: 'other' }),
  ]);

  expect(totals).toMatchObject({ asleepMin: 400, awakeMin: 20 });
});

it("prefers the watch's stage to another app's stage", () => {
  const totals = resolveTotals([
    createSleepSample('rem', '23:00', '01:00', { source: 'other' }),
    createSleepSample('deep', '23:30', '00:00'),
  ]);

  expect(totals).toMatchObject({ deepMin: 30, remMin: 90 });
});

it('prefers the lighter stage when the watch contradicts itself', () => {
  const totals = resolveTotals([
    createSleepSample('deep', '23:00', '23:30'),
    createSleepSample('awake', '23:20', '23:30'),
  ]);

  expect(totals).toMatchObject({ deepMin: 20, awakeMin: 10 });
});

it('rounds the sum of the segments, not each segment', () => {
  const totals = resolveTotals([
    createSleepSample('core', '23:00', '23:00:30'),
    createSleepSample('core', '23:05', '23:05:30'),
  ]);

  expect(totals.coreMin).toBe(1);
});

it('counts only the awakenings between falling asleep and the final waking', () => {
  const segments = resolveTimeline([
    createSleepSample('awake', '23:00', '23:10'),
    createSleepSample('core', '23:10', '02:00'),
    createSleepSample('awake', '02:00', '02:05'),
    createSleepSample('core', '02:05', '04:00'),
    createSleepSample('rem', '04:00', '06:00'),
    createSleepSample('awake', '06:00', '06:10'),
  ]);

  expect(countAwakenings(segments)).toBe(1);
});
