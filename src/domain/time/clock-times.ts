import { MINUTES_PER_DAY } from './duration';
import { calculateMedian, calculateSum } from '../math/statistics';

export interface ClockTimeSpread {
  /** The median, as a minute of the day. */
  usualMinute: number;
  /** For each time, how much later than `usualMinute` it is. */
  offsetsMin: number[];
  /** From the earliest to the latest time. */
  rangeMin: number;
}

const RADIANS_PER_MINUTE = (2 * Math.PI) / MINUTES_PER_DAY;

/** Treats the day as a circle, on which 23:50 and 00:10 are 20 min apart. */
export function calculateClockTimeSpread(minutesOfDay: readonly number[]): ClockTimeSpread {
  const angles = minutesOfDay.map((minute) => minute * RADIANS_PER_MINUTE);
  const meanAngle = Math.atan2(
    calculateSum(angles.map(Math.sin)),
    calculateSum(angles.map(Math.cos)),
  );
  const meanMinute = meanAngle / RADIANS_PER_MINUTE;
  // Moves each time by whole days to within 12 h of the mean.
  const minutes = minutesOfDay.map(
    (minute) => minute - MINUTES_PER_DAY * Math.round((minute - meanMinute) / MINUTES_PER_DAY),
  );
  const medianMinute = Math.round(calculateMedian(minutes) ?? 0);
  return {
    usualMinute: (medianMinute + MINUTES_PER_DAY) % MINUTES_PER_DAY,
    offsetsMin: minutes.map((minute) => minute - medianMinute),
    rangeMin: Math.max(...minutes) - Math.min(...minutes),
  };
}
