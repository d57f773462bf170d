import { simulateNight } from './simulate-night';

const SEEDS = Array.from({ length: 12 }, (_, index) => index + 1);

it.each(SEEDS)('misses no alarm and rings none before its window with seed %i', async (seed) => {
  const { violations } = await simulateNight(seed);

  expect(violations).toEqual([]);
});
