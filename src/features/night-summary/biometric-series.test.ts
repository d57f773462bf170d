import { buildReadingRuns, describeAverage } from './biometric-series';
import { parseTime } from '../../../dev/testing/test-phone';

const interval = { startAt: parseTime('23:00'), endAt: parseTime('07:00') };

function createReadings(valuesByTime) {
  return Object.entries(valuesByTime).map(([time, value]) => ({ at: parseTime(time), value }));
}

describe('buildReadingRuns', () => {
  it('breaks at a 30 min gap but not at a 15 min one', () => {
    const readings = createReadings({ '23:00': 60, '23:15': 58, '23:45': 55, '23:55': 54 });

    expect(buildReadingRuns(readings, interval)).toEqual([readings.slice(0, 2), readings.slice(2)]);
  });

  it('averages readings that are too close to draw apart', () => {
    const readings = createReadings({ '23:01': 60, '23:03': 70 });

    expect(buildReadingRuns(readings, interval)).toEqual([createReadings({ '23:02': 65 })]);
  });
});

describe('describeAverage', () => {
  it.each([
    [56.4, 53.6, 'Average, 2 above your usual 54'],
    [44, 48, 'Average, 4 below your usual 48'],
    [54.4, 53.6, 'Average, the same as your usual'],
    [54, null, 'Average, still learning your usual'],
  ])('compares %d with the baseline %p', (average, baseline, expectedText) => {
    expect(describeAverage(average, baseline)).toBe(expectedText);
  });
});
