// Turning over raises the heart rate for a minute, which resembles REM sleep. These filters drop
// such readings, so that the model can compare the heart rate with and without them.
import type { NightSignals } from '../night-signals';
import { filterSeries, type Series } from './series';
import { calculateDecay } from './series-statistics';

const SPIKE_BPM = 10;
const SPIKE_BASELINE_HALF_LIFE_MIN = 10;
const MAX_STILL_PEAK_G = 0.05;

/** Drops each value that is more than `SPIKE_BPM` above the recent mean before it. */
export function removeSpikes(bpm: Series): Series {
  const decay = calculateDecay(SPIKE_BASELINE_HALF_LIFE_MIN);
  let previousIndex = 0;
  let weightSum = 0;
  let sum = 0;
  return filterSeries(bpm, (value, epochIndex) => {
    const isSpike = weightSum > 0 && value - sum / weightSum > SPIKE_BPM;
    const factor = decay ** (epochIndex - previousIndex);
    sum = sum * factor + value;
    weightSum = weightSum * factor + 1;
    previousIndex = epochIndex;
    return !isSpike;
  });
}

/** Drops each value with movement in its epoch or the minute before, unless none would remain. */
export function removeMovement(bpm: Series, signals: NightSignals): Series {
  const isStill = (epochIndex: number): boolean =>
    (signals.getEpoch(epochIndex)?.motionPeakG ?? 0) <= MAX_STILL_PEAK_G;
  const filtered = filterSeries(
    bpm,
    (_, epochIndex) => isStill(epochIndex) && isStill(epochIndex - 1) && isStill(epochIndex - 2),
  );
  return filtered.values.length > 0 ? filtered : bpm;
}
