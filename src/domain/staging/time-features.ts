import type { Features } from './stage-model';

const MAX_ELAPSED_HOURS = 8;

/** The usual course of a night: falling asleep, then the first cycles of deep and REM sleep. */
export function extractTimeFeatures(elapsedMin: number): Features {
  const features: Features = { elapsedHours: Math.min(elapsedMin / 60, MAX_ELAPSED_HOURS) };
  for (const decayMin of [10, 30, 90]) {
    features[`startDecay${decayMin}Min`] = Math.exp(-elapsedMin / decayMin);
  }
  for (const centerMin of [45, 90, 135, 180]) {
    features[`near${centerMin}Min`] = Math.exp(-0.5 * ((elapsedMin - centerMin) / 22) ** 2);
  }
  return features;
}
