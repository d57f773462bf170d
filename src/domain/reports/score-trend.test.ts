import { calculateScoreTrend } from './score-trend';
import { createNight } from '../../../dev/testing/sleep-fixtures';

function calculateTrend(scores, shortIndexes = []) {
  const nights = scores.map((score, index) =>
    createNight({ score, asleepMin: shortIndexes.includes(index) ? 390 : 470 }, index),
  );
  return calculateScoreTrend(nights, '2027-01-11', 7);
}

it('averages only the dates that have a night', () => {
  expect(calculateTrend([80, 90]).averageScore).toBe(85);
});

it.each([
  ['No scored nights in this period.', [], []],
  ['From two nights so far.', [90, 91], []],
  ['Steady from night to night.', [90, 92, 89, 91], []],
  ['Steady, apart from two short nights.', [89, 75, 91, 96, 83, 98, 92], [1, 4]],
  ['Mixed, with three short nights.', [80, 95, 95, 80, 95, 95, 80], [0, 3, 6]],
  ['Most nights were short of your goal.', [80, 80, 95], [0, 1]],
  ['Rising, up 10 points lately.', [80, 81, 82, 90, 91, 92], []],
  ['Slipping, down 10 points lately.', [92, 91, 90, 82, 81, 80], []],
  ['Up and down from night to night.', [78, 96, 80, 97], []],
])('says "%s"', (expectedSentence, scores, shortIndexes) => {
  expect(calculateTrend(scores, shortIndexes).sentence).toBe(expectedSentence);
});
