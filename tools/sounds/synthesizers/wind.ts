import type { Random } from '../../../dev/generators/random';
import { createModulator, createNoise, type Spectrum } from '../noise';
import { limitPeaks, mixLayers, modulateLevel, type StereoSignal } from '../signal';

const RUMBLE_SPECTRUM: Spectrum = [
  [28, -14],
  [60, 0],
  [125, -3.5],
  [250, -6],
  [500, -21],
  [2000, -40],
];
const TRUNK_SPECTRUM: Spectrum = [
  [140, -16],
  [250, 0],
  [400, -11],
  [1000, -22],
  [3000, -36],
];
const LEAF_SPECTRUM: Spectrum = [
  [400, -8],
  [800, 0],
  [2000, -3],
  [4000, -6],
  [8000, -14],
  [17_000, -22],
];

/** Higher layers follow the gusts more strongly, so a gust brightens the wind as it swells. */
export function synthesizeWind(random: Random): StereoSignal {
  const gusts = createModulator(random, 0.05, 0.35);
  const leaves = modulateLevel(
    createNoise(random, LEAF_SPECTRUM),
    createModulator(random, 4, 40),
    1.5,
  );
  const wind = mixLayers([
    { signal: modulateLevel(createNoise(random, RUMBLE_SPECTRUM), gusts, 2.8), levelDb: 0 },
    { signal: modulateLevel(createNoise(random, TRUNK_SPECTRUM), gusts, 3.8), levelDb: -7 },
    { signal: modulateLevel(leaves, gusts, 5), levelDb: -23.5 },
  ]);
  return limitPeaks(wind, 19);
}
