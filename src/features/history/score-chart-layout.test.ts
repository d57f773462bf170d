import { findNearestMark, layOutScoreChart } from './score-chart-layout';
import { createFormatter } from '../../../dev/testing/format-fixtures';
import { addDays } from '../../domain/time/local-time';

/** The last score is that of Thursday 2027-01-14. */
function layOutScores(scores) {
  const points = scores.map((score, index) => ({
    wakeDate: addDays('2027-01-14', index + 1 - scores.length),
    nightId: null,
    score,
  }));
  return layOutScoreChart(points, 335, createFormatter());
}

describe('layOutScoreChart', () => {
  it.each([
    [75, [60, 80, 100]],
    [59, [40, 60, 80, 100]],
  ])('gives a lowest score of %d the axis %j', (lowestScore, expectedTicks) => {
    const { ticks } = layOutScores([90, lowestScore]);

    expect(ticks.map(({ score }) => score)).toEqual(expectedTicks);
  });

  it('breaks the line at a date without a score', () => {
    const { runs } = layOutScores([90, 91, null, 92, null, 93, 94]);

    expect(runs.map((run) => run.length)).toEqual([2, 1, 2]);
  });

  it('draws the weekly average over 90 days', () => {
    const scores = Array.from({ length: 90 }, (_, index) => (index === 40 ? 62 : 83));

    const { runs, ticks } = layOutScores(scores);

    expect(runs[0][40].y).toBeCloseTo(ticks.find(({ score }) => score === 80).y);
  });

  it('breaks the weekly average only at a week without a score', () => {
    const missingIndexes = [10, 11, 50, 51, 52, 53, 54, 55, 56];
    const scores = Array.from({ length: 90 }, (_, index) =>
      missingIndexes.includes(index) ? null : 90,
    );

    expect(layOutScores(scores).runs.map((run) => run.length)).toEqual([48, 33]);
  });

  it.each([
    [7, ['Thu', 'Wed', 'Tue', 'Mon', 'Sun', 'Sat', 'Fri']],
    [30, ['Jan 14', 'Jan 7', 'Dec 31', 'Dec 24', 'Dec 17']],
  ])('labels %d days, counting back from today', (dayCount, expectedTexts) => {
    const { dateLabels } = layOutScores(Array(dayCount).fill(90));

    expect(dateLabels.map(({ text }) => text)).toEqual(expectedTexts);
  });
});

describe('findNearestMark', () => {
  it('selects the closest scored night from inside a gap', () => {
    const { marks } = layOutScores([70, null, null, null, null, 95, 80]);

    expect(findNearestMark(marks, 170).score).toBe(95);
  });
});
