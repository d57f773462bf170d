import { findBoundaryDefect } from './loop-boundary';
import { calculateSine, createSignal, createStereo } from './signal';
import { Random } from '../../dev/generators/random';

/** Returns 2 s of a tone over faint noise. */
function createHum(frequencyHz) {
  const random = new Random(1);
  return createStereo(() =>
    createSignal(
      2,
      (timeSec) => 0.5 * calculateSine(frequencyHz, timeSec) + random.nextGaussian(0, 0.001),
    ),
  );
}

it('accepts a tone that completes its last cycle', () => {
  expect(findBoundaryDefect(createHum(500))).toBeNull();
});

it('finds the click of a tone that is cut in the middle of a cycle', () => {
  expect(findBoundaryDefect(createHum(500.125))).toBe('click');
});

it('finds the gap that an encoder pads with silence', () => {
  const loop = createHum(500);
  for (const channel of loop) channel.fill(0, -200);

  expect(findBoundaryDefect(loop)).toBe('gap');
});
