import { calculatePeak, createSignal, scaleSignal, type Signal } from './signal';
import type { Random } from '../../dev/generators/random';
import { SAMPLE_RATE_HZ } from '../../src/domain/sounds/sound-session';

/** After this many time constants a decay has fallen by 70 dB. */
const DECAY_COUNT = 8;

export type Range = readonly [min: number, max: number];

export interface ImpactShape {
  frequencyHz: Range;
  decaySec: Range;
  /** The resonance's Q: about 1 is a dry tick, and 5 has a pitch. */
  quality: number;
}

/** Draws a value that is equally likely in each octave of the range. */
export function drawLogUniform(random: Random, [min, max]: Range): number {
  return min * (max / min) ** random.nextFloat();
}

/** Draws a level from `-rangeDb` to 0. Quiet events are far more common than loud ones. */
export function drawEventLevelDb(random: Random, rangeDb: number): number {
  return -rangeDb * Math.sqrt(random.nextFloat());
}

/** Returns one drop or crackle with a peak of 1: decaying noise through a band-pass biquad. */
export function createImpact(random: Random, shape: ImpactShape): Signal {
  const frequencyHz = drawLogUniform(random, shape.frequencyHz);
  const decaySec = drawLogUniform(random, shape.decaySec);
  const ringSec = shape.quality / (Math.PI * frequencyHz);
  const angle = (2 * Math.PI * frequencyHz) / SAMPLE_RATE_HZ;
  const alpha = Math.sin(angle) / (2 * shape.quality);
  const firstFeedback = (2 * Math.cos(angle)) / (1 + alpha);
  const secondFeedback = (alpha - 1) / (1 + alpha);

  let firstState = 0;
  let secondState = 0;
  const impact = createSignal(DECAY_COUNT * (decaySec + ringSec), (timeSec) => {
    const input = random.nextFloat(-1, 1) * Math.exp(-timeSec / decaySec);
    const state = input + firstFeedback * firstState + secondFeedback * secondState;
    const output = state - secondState;
    secondState = firstState;
    firstState = state;
    return output;
  });
  return scaleSignal(impact, 1 / calculatePeak([impact]));
}
