import { calculateSum } from '../math/statistics';
import type { Night } from '../sleep/night';
import type { LocalDate } from '../time/local-time';

export const DEBT_NIGHT_COUNT = 14;

/** Texts call a night short from this deficit on. */
export const SHORT_NIGHT_DEFICIT_MIN = 60;

/** Keeps the bar of a deficit of a few minutes small when it is the largest. */
const MIN_FULL_BAR_DEFICIT_MIN = 90;

export interface SleepDebt {
  debtMin: number;
  /** One for each counted night, oldest first. */
  deficits: { wakeDate: LocalDate; deficitMin: number }[];
}

/** `completeNights` is oldest first. */
export function calculateSleepDebt(completeNights: readonly Night[], goalMin: number): SleepDebt {
  const deficits = completeNights
    .slice(-DEBT_NIGHT_COUNT)
    .map((night) => ({ wakeDate: night.wakeDate, deficitMin: getDeficitMin(night, goalMin) }));
  return { debtMin: calculateSum(deficits.map(({ deficitMin }) => deficitMin)), deficits };
}

/** A long night does not repay a short one. */
export function getDeficitMin({ asleepMin }: Night, goalMin: number): number {
  return Math.max(0, goalMin - asleepMin);
}

export function isShortNight(night: Night, goalMin: number): boolean {
  return getDeficitMin(night, goalMin) >= SHORT_NIGHT_DEFICIT_MIN;
}

/** The 14 bars of the debt chart as fractions of its height, oldest first. A missing night is 0. */
export function calculateDeficitFractions(deficits: SleepDebt['deficits']): number[] {
  const deficitsMin = deficits.map(({ deficitMin }) => deficitMin);
  const fullBarMin = Math.max(MIN_FULL_BAR_DEFICIT_MIN, ...deficitsMin);
  return Array.from(
    { length: DEBT_NIGHT_COUNT },
    (_, index) => (deficitsMin.at(index - DEBT_NIGHT_COUNT) ?? 0) / fullBarMin,
  );
}
