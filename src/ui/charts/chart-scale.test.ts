import { calculateValueAxis } from './chart-scale';

describe('calculateValueAxis', () => {
  it('rounds outward to the step', () => {
    expect(calculateValueAxis([52, 66], 10).ticks).toEqual([50, 60, 70]);
  });

  it('widens the step for a wide range', () => {
    expect(calculateValueAxis([48, 131], 10).ticks).toEqual([40, 80, 120, 160]);
  });

  it('spans one step when all values lie on one tick', () => {
    expect(calculateValueAxis([60, 60], 10).ticks).toEqual([60, 70]);
  });
});
