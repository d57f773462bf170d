import FFT from 'fft.js';

import {
  calculatePeak,
  calculateRms,
  convertGainToDb,
  countFrames,
  type Signal,
  type StereoSignal,
} from './signal';
import { calculateSum } from '../../src/domain/math/statistics';
import { SAMPLE_RATE_HZ } from '../../src/domain/sounds/sound-session';

export const OCTAVE_CENTERS_HZ = [63, 125, 250, 500, 1000, 2000, 4000, 8000, 16_000];

const FFT_SIZE = 8192;
const HOP_SIZE = FFT_SIZE / 2;
const LEVEL_WINDOW_SEC = 0.5;

/** The K-weighting filter of ITU-R BS.1770: a high shelf and a high-pass, defined at 48 kHz. */
const K_WEIGHTING_RATE_HZ = 48_000;
const K_WEIGHTING_STAGES = [
  {
    numerator: [1.53512485958697, -2.69169618940638, 1.19839281085285],
    denominator: [1, -1.69065929318241, 0.73248077421585],
  },
  { numerator: [1, -2, 1], denominator: [1, -1.99004745483398, 0.99007225036621] },
];
const LOUDNESS_OFFSET_DB = -0.691;

export interface SoundProfile {
  /** Energy at each of `OCTAVE_CENTERS_HZ`, relative to the loudest band. */
  bandLevelsDb: number[];
  /** Peak over RMS. */
  crestDb: number;
  /** The range from the 5th to the 95th percentile of 0.5 s RMS levels. */
  variationDb: number;
}

export function measureProfile(signal: StereoSignal): SoundProfile {
  const spectrum = calculatePowerSpectrum(signal);
  const bandPowers = OCTAVE_CENTERS_HZ.map((centerHz) =>
    sumWeightedPower(spectrum, (frequencyHz) =>
      Math.abs(Math.log2(frequencyHz / centerHz)) < 0.5 ? 1 : 0,
    ),
  );
  return {
    bandLevelsDb: bandPowers.map((power) => 10 * Math.log10(power / Math.max(...bandPowers))),
    crestDb: convertGainToDb(calculatePeak(signal) / calculateRms(signal)),
    variationDb: measureVariationDb(signal),
  };
}

/** BS.1770 loudness without its gate, since a loop has no silence to exclude. */
export function measureLoudnessLufs(signal: StereoSignal): number {
  const power = sumWeightedPower(calculatePowerSpectrum(signal), (frequencyHz) =>
    K_WEIGHTING_STAGES.reduce(
      (weight, { numerator, denominator }) =>
        (weight * calculatePowerResponse(numerator, frequencyHz)) /
        calculatePowerResponse(denominator, frequencyHz),
      1,
    ),
  );
  return LOUDNESS_OFFSET_DB + 10 * Math.log10(power);
}

/** Returns the RMS level of each whole window. */
export function measureWindowLevelsDb(signal: StereoSignal, windowSec: number): number[] {
  const frameCount = countFrames(windowSec);
  return Array.from({ length: Math.floor(signal[0].length / frameCount) }, (_, index) => {
    const channels = signal.map((channel) =>
      channel.subarray(index * frameCount, (index + 1) * frameCount),
    );
    return convertGainToDb(calculateRms(channels));
  });
}

function measureVariationDb(signal: StereoSignal): number {
  const levelsDb = measureWindowLevelsDb(signal, LEVEL_WINDOW_SEC).sort(
    (first, second) => first - second,
  );
  const getQuantile = (fraction: number): number =>
    levelsDb[Math.round(fraction * (levelsDb.length - 1))] ?? 0;
  return getQuantile(0.95) - getQuantile(0.05);
}

/** Averages Hann-windowed blocks. The bins add up to the sum of the channels' mean squares. */
function calculatePowerSpectrum(channels: readonly Signal[]): Float64Array {
  const transform = new FFT(FFT_SIZE);
  const window = new Float32Array(FFT_SIZE).map(
    (_, index) => Math.sin((Math.PI * index) / FFT_SIZE) ** 2,
  );
  const bins = new Float64Array(2 * FFT_SIZE);
  const spectrum = new Float64Array(FFT_SIZE / 2);
  for (const channel of channels) {
    const blockCount = Math.floor((channel.length - FFT_SIZE) / HOP_SIZE) + 1;
    const scale = 2 / (blockCount * (FFT_SIZE * calculateRms([window])) ** 2);
    for (let blockIndex = 0; blockIndex < blockCount; blockIndex += 1) {
      const block = window.map(
        (gain, index) => gain * (channel[blockIndex * HOP_SIZE + index] ?? 0),
      );
      transform.realTransform(bins, block);
      spectrum.forEach((power, index) => {
        spectrum[index] =
          power + scale * ((bins[2 * index] ?? 0) ** 2 + (bins[2 * index + 1] ?? 0) ** 2);
      });
    }
  }
  return spectrum;
}

function sumWeightedPower(
  spectrum: Float64Array,
  getWeight: (frequencyHz: number) => number,
): number {
  return spectrum.reduce(
    (sum, power, index) => sum + power * getWeight((index * SAMPLE_RATE_HZ) / FFT_SIZE),
    0,
  );
}

function calculatePowerResponse(coefficients: readonly number[], frequencyHz: number): number {
  const angle = (2 * Math.PI * frequencyHz) / K_WEIGHTING_RATE_HZ;
  const real = calculateSum(coefficients.map((value, delay) => value * Math.cos(delay * angle)));
  const imaginary = calculateSum(
    coefficients.map((value, delay) => value * Math.sin(delay * angle)),
  );
  return real ** 2 + imaginary ** 2;
}
