import { OCTAVE_CENTERS_HZ, type SoundProfile } from './analysis';

const BAND_TOLERANCE_DB = 3;
const VARIATION_TOLERANCE_DB = 2;
/** Transients are softer than a recording's, since the listener is falling asleep. */
const MAX_CREST_REDUCTION_DB = 8;

/** Measured on field recordings. Wind and crickets are the two layers of the forest. */
export const REFERENCE_PROFILES = {
  rain: { bandLevelsDb: [-7, -6, -5, -3, -2, -2, -3, 0, -1], crestDb: 28, variationDb: 5 },
  ocean: { bandLevelsDb: [-17, -11, -5, -1, 0, -2, -3, -7, -14], crestDb: 23, variationDb: 15 },
  wind: { bandLevelsDb: [0, -2, -2, -12, -19, -25, -29, -37, -45], crestDb: 17, variationDb: 10 },
  crickets: {
    bandLevelsDb: [-11, -11, -19, -19, -20, -25, 0, -27, -27],
    crestDb: 17,
    variationDb: 6,
  },
  fireplace: { bandLevelsDb: [-2, -1, -11, -16, -17, -12, -7, 0, -2], crestDb: 34, variationDb: 2 },
} satisfies Record<string, SoundProfile>;

/** Returns the name of each figure of `actual` that is outside its tolerance. */
export function listDeviations(actual: SoundProfile, reference: SoundProfile): string[] {
  const deviations = OCTAVE_CENTERS_HZ.filter((_, index) => {
    const differenceDb = (actual.bandLevelsDb[index] ?? 0) - (reference.bandLevelsDb[index] ?? 0);
    return Math.abs(differenceDb) > BAND_TOLERANCE_DB;
  }).map((centerHz) => `${centerHz} Hz`);

  const crestReductionDb = reference.crestDb - actual.crestDb;
  if (crestReductionDb < 0 || crestReductionDb > MAX_CREST_REDUCTION_DB) deviations.push('crest');
  if (Math.abs(actual.variationDb - reference.variationDb) > VARIATION_TOLERANCE_DB) {
    deviations.push('variation');
  }
  return deviations;
}
