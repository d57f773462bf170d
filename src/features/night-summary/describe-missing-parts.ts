import { MIN_BASELINE_NIGHT_COUNT } from '../../domain/scoring/baselines';
import type { Night } from '../../domain/sleep/night';

/** Says why a part of the score is not counted. Returns `null` when all four are. */
export function describeMissingParts({ scoreParts, avgHr, hrv }: Night): string | null {
  const causes: string[] = [];
  if (scoreParts?.balance === null) causes.push('Most of this night has no sleep stages.');
  if (scoreParts?.biometrics === null) {
    causes.push(
      avgHr === null && hrv === null
        ? 'No heart rate was recorded.'
        : `Biometrics count once ${MIN_BASELINE_NIGHT_COUNT} earlier nights show what is usual for you.`,
    );
  }
  return causes.length > 0 ? `${causes.join(' ')} The other parts share the points.` : null;
}
