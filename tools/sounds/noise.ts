import FFT from 'fft.js';

import {
  calculateRms,
  convertDbToGain,
  createStereo,
  LOOP_DURATION_SEC,
  LOOP_FRAME_COUNT,
  scaleSignal,
  type Signal,
  type StereoSignal,
} from './signal';
import type { Random } from '../../dev/generators/random';

/** Fully independent channels sound hollow on headphones. */
const CROSSFEED_GAIN = 0.2;

/** Energy per octave at ascending frequencies. It is interpolated between them, and 0 outside. */
export type Spectrum = readonly (readonly [frequencyHz: number, levelDb: number])[];

const loopTransform = new FFT(LOOP_FRAME_COUNT);

/** Returns noise with an RMS of 1. It is a sum of the loop's harmonics, so it has no seam. */
export function createNoise(random: Random, spectrum: Spectrum): StereoSignal {
  const bins = new Float64Array(2 * LOOP_FRAME_COUNT);
  for (let harmonic = 1; harmonic < LOOP_FRAME_COUNT / 2; harmonic += 1) {
    const magnitude = calculateMagnitude(spectrum, harmonic / LOOP_DURATION_SEC);
    if (magnitude === 0) continue;
    // Unrelated phases at +f and -f make the real and imaginary outputs two independent noises.
    for (const binIndex of [harmonic, LOOP_FRAME_COUNT - harmonic]) {
      const phase = random.nextFloat(0, 2 * Math.PI);
      bins[2 * binIndex] = magnitude * Math.cos(phase);
      bins[2 * binIndex + 1] = magnitude * Math.sin(phase);
    }
  }
  const samples = new Float64Array(2 * LOOP_FRAME_COUNT);
  loopTransform.inverseTransform(samples, bins);

  return createStereo((channelIndex) => {
    const channel = new Float32Array(LOOP_FRAME_COUNT).map(
      (_, index) =>
        (samples[2 * index + channelIndex] ?? 0) +
        CROSSFEED_GAIN * (samples[2 * index + 1 - channelIndex] ?? 0),
    );
    return scaleSignal(channel, 1 / calculateRms([channel]));
  });
}

/** Returns a random periodic curve with a mean of 0 and a standard deviation of 1. */
export function createModulator(random: Random, minHz: number, maxHz: number): Signal {
  return createNoise(random, [
    [minHz, 0],
    [maxHz, -9],
  ])[0];
}

function calculateMagnitude(spectrum: Spectrum, frequencyHz: number): number {
  const upperIndex = spectrum.findIndex(([pointHz]) => pointHz > frequencyHz);
  const lowerPoint = spectrum[upperIndex - 1];
  const upperPoint = spectrum[upperIndex];
  if (!lowerPoint || !upperPoint) return 0;

  const [lowerHz, lowerDb] = lowerPoint;
  const [upperHz, upperDb] = upperPoint;
  const fraction = Math.log(frequencyHz / lowerHz) / Math.log(upperHz / lowerHz);
  // The number of bins in an octave is proportional to its frequency.
  return convertDbToGain(lowerDb + fraction * (upperDb - lowerDb)) / Math.sqrt(frequencyHz);
}
