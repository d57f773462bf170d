import type { Random } from '../../../dev/generators/random';
import { createModulator, createNoise, type Spectrum } from '../noise';
import {
  addEvent,
  calculateSine,
  countFrames,
  createSignal,
  createSilentLoop,
  limitPeaks,
  LOOP_DURATION_SEC,
  mixLayers,
  modulateLevel,
  type Signal,
  type StereoSignal,
} from '../signal';

interface Cricket {
  carrierHz: number;
  chirpRateHz: number;
  /** Wing strokes per chirp. */
  pulseCount: number;
  gainDb: number;
  pan: number;
}

const CRICKETS: readonly Cricket[] = [
  { carrierHz: 4350, chirpRateHz: 1.9, pulseCount: 4, gainDb: -1, pan: -0.3 },
  { carrierHz: 3900, chirpRateHz: 1.45, pulseCount: 5, gainDb: -2, pan: 0.4 },
  { carrierHz: 4720, chirpRateHz: 2.6, pulseCount: 3, gainDb: -4, pan: 0.15 },
  { carrierHz: 3150, chirpRateHz: 1.1, pulseCount: 9, gainDb: -8, pan: -0.8 },
  { carrierHz: 4520, chirpRateHz: 2.2, pulseCount: 4, gainDb: -7, pan: 0.85 },
];

const PULSE_PERIOD_SEC = 0.032;
const PULSE_DURATION_SEC = 0.022;
const CHIRP_JITTER_SEC = 0.015;
const LEVEL_DRIFT_DB = 1.8;
const ECHO_COUNT = 10;
const MAX_ECHO_DELAY_SEC = 0.3;

const DISTANT_CHORUS_SPECTRUM: Spectrum = [
  [2900, -30],
  [3700, -5],
  [4300, 0],
  [4900, -9],
  [5700, -32],
];
const AMBIENCE_SPECTRUM: Spectrum = [
  [30, -10],
  [63, 0],
  [125, 0],
  [250, -8],
  [1000, -9],
  [2000, -14],
  [8000, -18],
  [17_000, -16],
];

export function synthesizeCrickets(random: Random): StereoSignal {
  const chirps = createSilentLoop();
  for (const cricket of CRICKETS) addCricket(chirps, cricket, random);
  const crickets = mixLayers([
    { signal: chirps, levelDb: 0 },
    { signal: createNoise(random, DISTANT_CHORUS_SPECTRUM), levelDb: -10 },
    { signal: createNoise(random, AMBIENCE_SPECTRUM), levelDb: -6.5 },
  ]);
  return limitPeaks(modulateLevel(crickets, createModulator(random, 0.04, 0.15), 1.5), 19);
}

function addCricket(loop: StereoSignal, cricket: Cricket, random: Random): void {
  const levelDrift = createModulator(random, 0.04, 0.3);
  const chirpCount = Math.round(cricket.chirpRateHz * LOOP_DURATION_SEC);
  for (let chirpIndex = 0; chirpIndex < chirpCount; chirpIndex += 1) {
    const gridSec = (chirpIndex * LOOP_DURATION_SEC) / chirpCount;
    const startSec = random.nextGaussian(gridSec, CHIRP_JITTER_SEC);
    const gainDb = cricket.gainDb + LEVEL_DRIFT_DB * (levelDrift[countFrames(gridSec)] ?? 0);
    const chirp = createChirp(cricket, random);
    addEvent(loop, chirp, { startSec, gainDb, pan: cricket.pan });

    // Reflections from the trees. A dry chirp sounds like an electronic beep.
    for (let echoIndex = 0; echoIndex < ECHO_COUNT; echoIndex += 1) {
      const distance = random.nextFloat(0.05, 1);
      addEvent(loop, chirp, {
        startSec: startSec + distance * MAX_ECHO_DELAY_SEC,
        gainDb: gainDb - 12 - 20 * distance,
        pan: random.nextFloat(-1, 1),
      });
    }
  }
}

/** Each wing stroke is one pulse, whose pitch falls as the wing slows. */
function createChirp(cricket: Cricket, random: Random): Signal {
  const pulseCount = cricket.pulseCount - (random.nextBoolean(0.2) ? 1 : 0);
  const durationSec = pulseCount * PULSE_PERIOD_SEC;
  const carrierHz = cricket.carrierHz * random.nextGaussian(1, 0.003);
  return createSignal(durationSec, (timeSec) => {
    const pulseTimeSec = timeSec % PULSE_PERIOD_SEC;
    const pulseProgress = Math.min(1, pulseTimeSec / PULSE_DURATION_SEC);
    const frequencyHz = carrierHz * (1.03 - 0.03 * pulseProgress);
    const tone =
      calculateSine(frequencyHz, pulseTimeSec) +
      0.025 * calculateSine(2 * frequencyHz, pulseTimeSec);
    const chirpGain = 0.7 + 0.3 * Math.sin((Math.PI * timeSec) / durationSec);
    return chirpGain * Math.sin(Math.PI * pulseProgress) * tone;
  });
}
