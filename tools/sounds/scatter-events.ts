import { drawEventLevelDb } from './impact';
import {
  addEvent,
  createSilentLoop,
  LOOP_DURATION_SEC,
  type Signal,
  type StereoSignal,
} from './signal';
import type { Random } from '../../dev/generators/random';

interface Distribution {
  rateHz: number;
  levelRangeDb: number;
}

/** Returns a loop of events at independent random times, levels and stereo positions. */
export function scatterEvents(
  random: Random,
  { rateHz, levelRangeDb }: Distribution,
  createEvent: () => Signal,
): StereoSignal {
  const loop = createSilentLoop();
  for (let index = 0; index < rateHz * LOOP_DURATION_SEC; index += 1) {
    addEvent(loop, createEvent(), {
      startSec: random.nextFloat(0, LOOP_DURATION_SEC),
      gainDb: drawEventLevelDb(random, levelRangeDb),
      pan: random.nextFloat(-0.85, 0.85),
    });
  }
  return loop;
}
