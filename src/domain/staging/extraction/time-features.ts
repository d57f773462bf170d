import type { Feature } from '../stage-model';

const MAX_ELAPSED_HOURS = 8;
const EARLIEST_REM_MIN = 65;
const EARLIEST_REM_SPREAD_MIN = 8;

/** The usual course of a night: awake at first, deep sleep early, more REM toward the morning. */
export function extractTimeFeatures(elapsedMin: number): Feature[] {
  return [
    ['time.elapsedHours', Math.min(elapsedMin / 60, MAX_ELAPSED_HOURS)],
    ['time.decay.10min', Math.exp(-elapsedMin / 10)],
    ['time.decay.90min', Math.exp(-elapsedMin / 90)],
    [
      'time.beforeFirstRem',
      1 / (1 + Math.exp((elapsedMin - EARLIEST_REM_MIN) / EARLIEST_REM_SPREAD_MIN)),
    ],
  ];
}
