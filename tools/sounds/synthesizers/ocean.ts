import type { Random } from '../../../dev/generators/random';
import { createImpact, type ImpactShape } from '../impact';
import { createModulator, createNoise, type Spectrum } from '../noise';
import { scatterEvents } from '../scatter-events';
import {
  addEvent,
  createSignal,
  createSilentLoop,
  createStereo,
  LOOP_DURATION_SEC,
  mixLayers,
  modulateLevel,
  multiplySignals,
  type StereoSignal,
} from '../signal';

const WAVE_COUNT = 5;
const MAX_WAVE_OFFSET_SEC = 1.8;

const DISTANT_SURF_SPECTRUM: Spectrum = [
  [30, -20],
  [150, -5],
  [450, 0],
  [2000, -8],
  [14_000, -32],
];
const SWELL_SPECTRUM: Spectrum = [
  [30, -22],
  [125, -8],
  [350, 0],
  [1000, -8],
  [4000, -26],
];
const BREAK_SPECTRUM: Spectrum = [
  [50, -26],
  [250, -8.5],
  [500, -1],
  [1000, 0],
  [2000, -4],
  [4000, -9],
  [15_000, -28],
];
const HISS_SPECTRUM: Spectrum = [
  [400, -20],
  [1500, -4],
  [4000, 0],
  [8000, -4],
  [17_000, -10],
];
const FOAM_BUBBLE: ImpactShape = {
  frequencyHz: [1800, 10_000],
  decaySec: [0.0002, 0.001],
  quality: 5,
};

interface Wave {
  breakSec: number;
  gainDb: number;
  /** The side on which it breaks. */
  pan: number;
  timeScale: number;
}

/** The envelope of one part of a wave. */
interface WavePhase {
  /** The start, relative to the break. */
  offsetSec: number;
  riseSec: number;
  decaySec: number;
  /** A negative factor moves this part to the other side, as the water runs along the shore. */
  panFactor: number;
}

const SWELL_PHASE: WavePhase = { offsetSec: -2.8, riseSec: 3.4, decaySec: 1.2, panFactor: 0.6 };
const BREAK_PHASE: WavePhase = { offsetSec: 0, riseSec: 0.9, decaySec: 1.7, panFactor: 1 };
const HISS_PHASE: WavePhase = { offsetSec: 0.4, riseSec: 1.7, decaySec: 1.9, panFactor: -0.5 };
const FOAM_PHASE: WavePhase = { offsetSec: 1.2, riseSec: 2.2, decaySec: 2.2, panFactor: -1 };

export function synthesizeOcean(random: Random): StereoSignal {
  const waves = Array.from({ length: WAVE_COUNT }, (_, index) => createWave(random, index));
  const turbulence = createModulator(random, 1.5, 25);
  const createWater = (spectrum: Spectrum, turbulenceDb: number): StereoSignal =>
    modulateLevel(createNoise(random, spectrum), turbulence, turbulenceDb);
  const foam = scatterEvents(random, { rateHz: 900, levelRangeDb: 20 }, () =>
    createImpact(random, FOAM_BUBBLE),
  );
  return mixLayers([
    { signal: createWater(DISTANT_SURF_SPECTRUM, 0.4), levelDb: -11 },
    { signal: applyWaves(createWater(SWELL_SPECTRUM, 1), waves, SWELL_PHASE), levelDb: -7 },
    { signal: applyWaves(createWater(BREAK_SPECTRUM, 1.1), waves, BREAK_PHASE), levelDb: 0 },
    { signal: applyWaves(createWater(HISS_SPECTRUM, 0.6), waves, HISS_PHASE), levelDb: -5 },
    { signal: applyWaves(foam, waves, FOAM_PHASE), levelDb: -15 },
  ]);
}

function createWave(random: Random, index: number): Wave {
  const offsetSec = random.nextFloat(-MAX_WAVE_OFFSET_SEC, MAX_WAVE_OFFSET_SEC);
  return {
    breakSec: ((index + 0.3) * LOOP_DURATION_SEC) / WAVE_COUNT + offsetSec,
    gainDb: random.nextFloat(-4.5, 0),
    pan: (index % 2 === 0 ? -1 : 1) * random.nextFloat(0.1, 0.35),
    timeScale: random.nextFloat(0.8, 1.25),
  };
}

function applyWaves(signal: StereoSignal, waves: readonly Wave[], phase: WavePhase): StereoSignal {
  const envelopes = createSilentLoop();
  for (const wave of waves) {
    const riseSec = phase.riseSec * wave.timeScale;
    const decaySec = phase.decaySec * wave.timeScale;
    const envelope = createSignal(riseSec + 8 * decaySec, (timeSec) =>
      timeSec < riseSec
        ? Math.sin((Math.PI / 2) * (timeSec / riseSec)) ** 2
        : 1 / Math.cosh((timeSec - riseSec) / decaySec),
    );
    addEvent(envelopes, envelope, {
      startSec: wave.breakSec + phase.offsetSec * wave.timeScale,
      gainDb: wave.gainDb,
      pan: wave.pan * phase.panFactor,
    });
  }
  return createStereo((channelIndex) =>
    multiplySignals(signal[channelIndex], envelopes[channelIndex]),
  );
}
