import fc from 'fast-check';

import { calculateScoreBreakdown } from './score-breakdown';
import { calculateSleepScore } from './sleep-score';
import { createNight } from '../../../dev/testing/sleep-fixtures';
import { calculateSum } from '../math/statistics';

it('gives the points of a missing part to the others', () => {
  const parts = calculateScoreBreakdown(100, {
    duration: 100,
    balance: 100,
    efficiency: 100,
    biometrics: null,
  });

  expect(parts.map(({ maxPoints }) => maxPoints)).toEqual([41, 30, 29, 0]);
});

it('always adds up to the score', () => {
  const nightArbitrary = fc.record({
    goalMin: fc.integer({ min: 400, max: 660 }),
    coreMin: fc.constantFrom(0, 200, 278),
    efficiency: fc.integer({ min: 50, max: 100 }),
    avgHr: fc.option(fc.integer({ min: 45, max: 62 })),
  });

  const property = fc.property(nightArbitrary, (overrides) => {
    const { score, scoreParts } = calculateSleepScore(createNight(overrides), {
      avgHr: 50,
      hrv: null,
      wristTemp: null,
    });
    const parts = calculateScoreBreakdown(score, scoreParts);
    expect(calculateSum(parts.map(({ points, maxPoints }) => Math.min(points, maxPoints)))).toBe(
      score,
    );
  });

  fc.assert(property, { seed: 20270111, numRuns: 1000 });
});
