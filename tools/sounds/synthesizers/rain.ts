import type { Random } from '../../../dev/generators/random';
import { createImpact, drawLogUniform, type ImpactShape } from '../impact';
import { createModulator, createNoise, type Spectrum } from '../noise';
import { scatterEvents } from '../scatter-events';
import {
  calculateSine,
  createSignal,
  limitPeaks,
  mixLayers,
  modulateLevel,
  type Signal,
  type StereoSignal,
} from '../signal';

/** Drops that are too far away to be heard one by one. */
const DISTANT_RAIN_SPECTRUM: Spectrum = [
  [25, -20],
  [50, -7],
  [250, -5.5],
  [700, -3.5],
  [2000, -5],
  [4000, -8],
  [12_000, -9],
  [18_000, -16],
];

interface DropSize extends ImpactShape {
  rateHz: number;
  levelRangeDb: number;
  levelDb: number;
}

/** From spray to the heavy drips of a gutter. Larger drops are rarer, lower and longer. */
const DROP_SIZES: readonly DropSize[] = [
  {
    frequencyHz: [7000, 15_000],
    decaySec: [0.0002, 0.0012],
    quality: 1.4,
    rateHz: 600,
    levelRangeDb: 30,
    levelDb: -4,
  },
  {
    frequencyHz: [1100, 4500],
    decaySec: [0.0005, 0.003],
    quality: 1.5,
    rateHz: 110,
    levelRangeDb: 28,
    levelDb: -8,
  },
  {
    frequencyHz: [350, 1300],
    decaySec: [0.002, 0.007],
    quality: 2.5,
    rateHz: 18,
    levelRangeDb: 20,
    levelDb: -12,
  },
];

export function synthesizeRain(random: Random): StereoSignal {
  const rain = mixLayers([
    { signal: createNoise(random, DISTANT_RAIN_SPECTRUM), levelDb: -2 },
    ...DROP_SIZES.map((size) => ({
      signal: scatterEvents(random, size, () => createImpact(random, size)),
      levelDb: size.levelDb,
    })),
    {
      signal: scatterEvents(random, { rateHz: 9, levelRangeDb: 20 }, () => createBubble(random)),
      levelDb: -19,
    },
  ]);
  return limitPeaks(modulateLevel(rain, createModulator(random, 0.05, 0.5), 1.6), 25);
}

/** A drop in a puddle traps a bubble, whose pitch rises as it nears the surface. */
function createBubble(random: Random): Signal {
  const frequencyHz = drawLogUniform(random, [1100, 4200]);
  const decaySec = 14 / frequencyHz;
  return createSignal(8 * decaySec, (timeSec) => {
    const decayCount = timeSec / decaySec;
    return Math.exp(-decayCount) * calculateSine(frequencyHz * (1 + 0.04 * decayCount), timeSec);
  });
}
