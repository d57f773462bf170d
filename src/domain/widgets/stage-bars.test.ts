import { COLUMN_COUNT, createStageBars } from './stage-bars';
import { createSegment } from '../../../dev/testing/sleep-fixtures';
import { parseTime } from '../../../dev/testing/test-phone';
import { SLEEP_STAGES } from '../sleep/stages';

const INTERVAL = { startAt: parseTime('22:00'), endAt: parseTime('08:00') };

it('keeps a gap between two segments of one stage', () => {
  const segments = [
    createSegment('core', '23:00', '01:00'),
    createSegment('core', '02:00', '08:00'),
  ];

  expect(createStageBars(segments, INTERVAL)).toEqual([
    { stage: 'core', startFraction: 0.1, endFraction: 0.3 },
    { stage: 'core', startFraction: 0.4, endFraction: 1 },
  ]);
});

it('joins the neighbors of a segment that is too short to draw', () => {
  const segments = [
    createSegment('core', '22:00', '01:00'),
    createSegment('awake', '01:00', '01:00:30'),
    createSegment('core', '01:00:30', '08:00'),
  ];

  expect(createStageBars(segments, INTERVAL)).toEqual([
    { stage: 'core', startFraction: 0, endFraction: 1 },
  ]);
});

it('limits the bars of a night that changes stage every 30 seconds', () => {
  const segments = Array.from({ length: 1200 }, (_, index) => ({
    stage: SLEEP_STAGES[index % SLEEP_STAGES.length],
    startAt: INTERVAL.startAt + index * 30_000,
    endAt: INTERVAL.startAt + (index + 1) * 30_000,
  }));

  expect(createStageBars(segments, INTERVAL)).toHaveLength(COLUMN_COUNT);
});
