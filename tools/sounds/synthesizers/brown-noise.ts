import type { Random } from '../../../dev/generators/random';
import { createNoise, type Spectrum } from '../noise';
import type { StereoSignal } from '../signal';

/** A 1/f² density loses 3 dB of energy per octave. Below 80 Hz it would only strain a speaker. */
const BROWN_SPECTRUM: Spectrum = [
  [20, -18],
  [80, 0],
  [10_240, -21],
  [16_000, -36],
];

export function synthesizeBrownNoise(random: Random): StereoSignal {
  return createNoise(random, BROWN_SPECTRUM);
}
