// Turning over raises the heart rate for a minute, which resembles REM sleep. These filters drop
// such readings, so that the model can compare the heart rate with and without them.
import type { NightSignals } from './night-signals';
import { calculateDecay, createSeries, WINDOW_MIN, type Series } from './series';

const SPIKE_BPM = 10;
const SPIKE_BASELINE_HALF_LIFE_MIN = 10;
const MOVEMENT_G = 0.05;

/** Drops each value that is more than `SPIKE_BPM` above the recent mean before it. */
export function removeSpikes(bpm: Series): Series {
  const decay = calculateDecay(SPIKE_BASELINE_HALF_LIFE_MIN);
  const filtered = [...bpm];
  let weightSum = 0;
  let sum = 0;
  for (let age = bpm.length - 1; age >= 0; age -= 1) {
    const value = bpm[age] ?? null;
    if (value !== null && weightSum > 0 && value - sum / weightSum > SPIKE_BPM)
      filtered[age] = null;
    sum = sum * decay + (value ?? 0);
    weightSum = weightSum * decay + (value === null ? 0 : 1);
  }
  return filtered.slice(filtered.findIndex((value) => value !== null));
}

/** The heart rate of the epochs without movement in them or in the minute before them. */
export function createStillSeries(signals: NightSignals, epochIndex: number): Series | null {
  const isMoving = (index: number): boolean =>
    (signals.getEpoch(index)?.motionPeakG ?? 0) > MOVEMENT_G;
  const getStillBpm = (index: number): number | null => {
    const bpm = signals.getEpoch(index)?.meanBpm ?? null;
    return bpm === null || isMoving(index) || isMoving(index - 1) || isMoving(index - 2)
      ? null
      : bpm;
  };
  return createSeries(getStillBpm, epochIndex, WINDOW_MIN);
}
