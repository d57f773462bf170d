import { PERSONAL_FEATURE_NAMES } from './personal-model';
import type { Night } from '../../sleep/night';

export const MAX_TRAINING_NIGHT_COUNT = 30;

/** Changes when a night is added, deleted or recomputed, or an app update changes the features. */
export function createFingerprint(nights: readonly Night[]): string {
  const summaries = nights.map(({ startAt, endAt, awakeMin, remMin, coreMin, deepMin, avgHr }) =>
    [startAt, endAt, awakeMin, remMin, coreMin, deepMin, avgHr].join(),
  );
  return [PERSONAL_FEATURE_NAMES.join(), ...summaries].join(';');
}
