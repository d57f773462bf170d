import { simulateNight } from './simulate-night';

const SEEDS = Array.from({ length: 8 }, (_, index) => index + 1);

it.each(SEEDS)('loses and duplicates nothing across crashes with seed %i', async (seed) => {
  expect((await simulateNight(seed)).violations).toEqual([]);
});
