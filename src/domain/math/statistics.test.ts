import { calculateMedian } from './statistics';

describe('calculateMedian', () => {
  it('sorts numerically', () => {
    expect(calculateMedian([100, 9, 20])).toBe(20);
  });

  it('averages the two middle values of an even count', () => {
    expect(calculateMedian([4, 1, 3, 2])).toBe(2.5);
  });

  it('returns null for no values', () => {
    expect(calculateMedian([])).toBeNull();
  });
});
