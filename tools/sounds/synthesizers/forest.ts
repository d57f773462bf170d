import { synthesizeCrickets } from './crickets';
import { synthesizeWind } from './wind';
import type { Random } from '../../../dev/generators/random';
import { mixLayers, type StereoSignal } from '../signal';

/** Hearing is most sensitive at the crickets' pitch, so they need little energy. */
const CRICKETS_LEVEL_DB = -13;

interface ForestLayers {
  wind: StereoSignal;
  crickets: StereoSignal;
}

export function synthesizeForestLayers(random: Random): ForestLayers {
  return { wind: synthesizeWind(random), crickets: synthesizeCrickets(random) };
}

export function mixForest({ wind, crickets }: ForestLayers): StereoSignal {
  return mixLayers([
    { signal: wind, levelDb: 0 },
    { signal: crickets, levelDb: CRICKETS_LEVEL_DB },
  ]);
}
