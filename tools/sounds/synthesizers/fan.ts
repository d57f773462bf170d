import type { Random } from '../../../dev/generators/random';
import { createModulator, createNoise, type Spectrum } from '../noise';
import {
  calculateSine,
  createSignal,
  LOOP_DURATION_SEC,
  mixLayers,
  modulateLevel,
  roundToLoopFrequency,
  type Signal,
  type StereoSignal,
} from '../signal';

const ROTATION_HZ = roundToLoopFrequency(21);
const BLADE_COUNT = 5;
const BLADE_PASS_HZ = BLADE_COUNT * ROTATION_HZ;
/** The upper harmonics carry the pitch on a phone speaker, which cannot play the first. */
const BLADE_HARMONIC_GAINS = [1, 0.7, 0.45, 0.28, 0.18, 0.1];

/** Broadband turbulence, with two resonances of the housing. */
const AIRFLOW_SPECTRUM: Spectrum = [
  [30, -22],
  [90, -5],
  [200, -1],
  [330, 1.5],
  [480, -2],
  [760, -0.5],
  [1100, -5],
  [2500, -11],
  [6000, -21],
  [15_000, -42],
];

export function synthesizeFan(random: Random): StereoSignal {
  const bladeTone = createHarmonicTone(BLADE_PASS_HZ, BLADE_HARMONIC_GAINS);
  const choppedAirflow = modulateLevel(createNoise(random, AIRFLOW_SPECTRUM), bladeTone, 0.9);
  const rotation = createHarmonicTone(ROTATION_HZ, [1]);
  return mixLayers([
    { signal: modulateLevel(choppedAirflow, rotation, 0.6), levelDb: 0 },
    {
      signal: modulateLevel([bladeTone, bladeTone], createModulator(random, 0.5, 12), 1.2),
      levelDb: -5,
    },
  ]);
}

function createHarmonicTone(fundamentalHz: number, harmonicGains: readonly number[]): Signal {
  return createSignal(LOOP_DURATION_SEC, (timeSec) =>
    harmonicGains.reduce(
      (sum, gain, index) => sum + gain * calculateSine((index + 1) * fundamentalHz, timeSec),
      0,
    ),
  );
}
