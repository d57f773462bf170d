import { measureWindowLevelsDb } from './analysis';
import { countFrames, createStereo, type Signal, type StereoSignal } from './signal';
import { calculateMedian } from '../../src/domain/math/statistics';

const WINDOW_SEC = 0.002;
/** The number of windows on each side of the boundary with which it is compared. */
const CONTEXT_WINDOW_COUNT = 250;
const GAP_DEPTH_DB = 12;

/**
 * Joins the end of `loop` to its start, and compares the two windows at the joint with the second
 * around it. A gap is far below its median level. A click has more treble than any of it.
 */
export function findBoundaryDefect(loop: StereoSignal): 'gap' | 'click' | null {
  const frameCount = CONTEXT_WINDOW_COUNT * countFrames(WINDOW_SEC);
  const joint = createStereo((channelIndex) =>
    Float32Array.from([
      ...loop[channelIndex].subarray(-frameCount),
      ...loop[channelIndex].subarray(0, frameCount),
    ]),
  );

  const levels = splitLevels(joint);
  const medianDb = calculateMedian(levels.contextDb) ?? 0;
  if (Math.min(...levels.boundaryDb) < medianDb - GAP_DEPTH_DB) return 'gap';

  const treble = splitLevels(createStereo((channelIndex) => emphasizeTreble(joint[channelIndex])));
  return Math.max(...treble.boundaryDb) > Math.max(...treble.contextDb) ? 'click' : null;
}

function splitLevels(joint: StereoSignal): { boundaryDb: number[]; contextDb: number[] } {
  const levelsDb = measureWindowLevelsDb(joint, WINDOW_SEC);
  const boundaryDb = levelsDb.splice(CONTEXT_WINDOW_COUNT - 1, 2);
  return { boundaryDb, contextDb: levelsDb };
}

/** The second difference, in which a step stands out from the signal around it. */
function emphasizeTreble(signal: Signal): Signal {
  return signal.map(
    (sample, index) => (signal[index - 1] ?? sample) - 2 * sample + (signal[index + 1] ?? sample),
  );
}
