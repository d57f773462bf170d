import { calculateKappa } from './calculate-kappa';

function createOutcomes(...groups) {
  return groups.flatMap(([recorded, estimated, count]) =>
    Array(count).fill({ recorded, estimated }),
  );
}

describe('calculateKappa', () => {
  it('discounts the agreement expected by chance', () => {
    const outcomes = createOutcomes(
      ['core', 'core', 20],
      ['core', 'rem', 5],
      ['rem', 'core', 10],
      ['rem', 'rem', 15],
    );

    expect(calculateKappa(outcomes)).toBeCloseTo(0.4);
  });

  it('is 0 for a constant estimate', () => {
    expect(calculateKappa(createOutcomes(['core', 'core', 9], ['rem', 'core', 1]))).toBeCloseTo(0);
  });

  it('counts an unknown stage as a disagreement', () => {
    const outcomes = createOutcomes(['core', 'core', 2], ['rem', 'rem', 1], ['rem', null, 1]);

    expect(calculateKappa(outcomes)).toBeCloseTo(0.6);
  });
});
