import type { Random } from '../../../dev/generators/random';
import {
  createImpact,
  drawEventLevelDb,
  drawLogUniform,
  type ImpactShape,
  type Range,
} from '../impact';
import { createModulator, createNoise, type Spectrum } from '../noise';
import { scatterEvents } from '../scatter-events';
import {
  addEvent,
  createSilentLoop,
  limitPeaks,
  LOOP_DURATION_SEC,
  mixLayers,
  modulateLevel,
  type StereoSignal,
} from '../signal';

const ROAR_SPECTRUM: Spectrum = [
  [28, -14],
  [60, -1],
  [120, 1],
  [230, -11],
  [500, -16],
  [1000, -22],
  [4000, -30],
];
const STEAM_SPECTRUM: Spectrum = [
  [1500, -16],
  [7000, 0],
  [12_000, 0],
  [17_000, -8],
];
const CRACKLE: ImpactShape = {
  frequencyHz: [5500, 14_000],
  decaySec: [0.0003, 0.002],
  quality: 1.1,
};
const WOOD_POP: ImpactShape = { frequencyHz: [1100, 3600], decaySec: [0.001, 0.005], quality: 2.5 };

const CLUSTER_RATE_HZ = 6;
const MAX_CRACKLES_PER_CLUSTER = 9;
const CRACKLE_GAP_SEC: Range = [0.004, 0.07];

export function synthesizeFireplace(random: Random): StereoSignal {
  const roar = modulateLevel(
    createNoise(random, ROAR_SPECTRUM),
    createModulator(random, 3, 16),
    1.5,
  );
  const steam = modulateLevel(
    createNoise(random, STEAM_SPECTRUM),
    createModulator(random, 0.2, 20),
    3,
  );
  const pops = scatterEvents(random, { rateHz: 3, levelRangeDb: 18 }, () =>
    createImpact(random, WOOD_POP),
  );
  const fire = mixLayers([
    { signal: roar, levelDb: 0 },
    { signal: steam, levelDb: -16 },
    { signal: createCrackles(random), levelDb: -1 },
    { signal: pops, levelDb: -13 },
  ]);
  return limitPeaks(fire, 27);
}

/** Wood splits in bursts: several crackles from one spot, milliseconds apart. */
function createCrackles(random: Random): StereoSignal {
  const loop = createSilentLoop();
  const clusterCount = Math.round(CLUSTER_RATE_HZ * LOOP_DURATION_SEC);
  for (let clusterIndex = 0; clusterIndex < clusterCount; clusterIndex += 1) {
    // A jittered grid is irregular, without the long gaps and pile-ups that would startle.
    let startSec = ((clusterIndex + random.nextFloat(0, 3)) * LOOP_DURATION_SEC) / clusterCount;
    const clusterGainDb = drawEventLevelDb(random, 12);
    const pan = random.nextFloat(-0.5, 0.5);
    const crackleCount = random.nextInteger(2, MAX_CRACKLES_PER_CLUSTER);
    for (let crackleIndex = 0; crackleIndex < crackleCount; crackleIndex += 1) {
      const gainDb = clusterGainDb + drawEventLevelDb(random, 18);
      addEvent(loop, createImpact(random, CRACKLE), { startSec, gainDb, pan });
      startSec += drawLogUniform(random, CRACKLE_GAP_SEC);
    }
  }
  return loop;
}
