import { calculateSum } from '../../src/domain/math/statistics';
import { SLEEP_STAGES, type SleepStage } from '../../src/domain/sleep/stages';

export interface EpochOutcome {
  recorded: SleepStage;
  /** `null` while the live stage is unknown, which counts as a disagreement. */
  estimated: SleepStage | null;
}

/** Four-class Cohen's kappa: 0 is the agreement expected by chance, and 1 is full agreement. */
export function calculateKappa(outcomes: readonly EpochOutcome[]): number {
  const calculateShare = (predicate: (outcome: EpochOutcome) => boolean): number =>
    outcomes.filter(predicate).length / outcomes.length;
  const observed = calculateShare(({ recorded, estimated }) => recorded === estimated);
  const expected = calculateSum(
    SLEEP_STAGES.map(
      (stage) =>
        calculateShare(({ recorded }) => recorded === stage) *
        calculateShare(({ estimated }) => estimated === stage),
    ),
  );
  return expected === 1 ? 0 : (observed - expected) / (1 - expected);
}
