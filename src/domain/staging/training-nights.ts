import { MIN_TRAINING_NIGHT_MIN, PERSONAL_FEATURE_NAMES } from './personal-model';
import type { Night } from '../sleep/night';

export const MAX_TRAINING_NIGHT_COUNT = 30;

/** Picks the latest nights that have stages and heart rate. `nights` is newest first. */
export function selectTrainingNights(nights: readonly Night[]): Night[] {
  return nights
    .filter(({ avgHr }) => avgHr !== null)
    .filter(({ deepMin, coreMin, remMin }) => deepMin + coreMin + remMin >= MIN_TRAINING_NIGHT_MIN)
    .slice(0, MAX_TRAINING_NIGHT_COUNT);
}

/** Changes when a night is added, deleted or recomputed, or an app update changes the features. */
export function createFingerprint(nights: readonly Night[]): string {
  const summaries = nights.map(({ startAt, endAt, awakeMin, remMin, coreMin, deepMin, avgHr }) =>
    [startAt, endAt, awakeMin, remMin, coreMin, deepMin, avgHr].join(),
  );
  return [PERSONAL_FEATURE_NAMES.join(), ...summaries].join(';');
}
