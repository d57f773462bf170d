import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import {
  measureLoudnessLufs,
  measureProfile,
  OCTAVE_CENTERS_HZ,
  type SoundProfile,
} from './analysis';
import { encodeFlac, encodeMonoWav } from './audio-formats';
import { listDeviations, REFERENCE_PROFILES } from './reference-profiles';
import { convertDbToGain, createStereo, scaleSignal, type StereoSignal } from './signal';
import { synthesizeAlarmTone } from './synthesizers/alarm-tone';
import { synthesizeBrownNoise } from './synthesizers/brown-noise';
import { synthesizeFan } from './synthesizers/fan';
import { synthesizeFireplace } from './synthesizers/fireplace';
import { mixForest, synthesizeForestLayers } from './synthesizers/forest';
import { synthesizeOcean } from './synthesizers/ocean';
import { synthesizeRain } from './synthesizers/rain';
import { Random } from '../../dev/generators/random';
import { SOUNDS, type Sound } from '../../src/domain/sounds/sound-session';

const SEED = 1;
/** The highest loudness at which the fireplace's crackles do not clip. */
const LOUDNESS_LUFS = -24;
const DEFAULT_OUTPUT_DIRECTORY = path.join(__dirname, '../../assets/sounds');

async function generateSounds(outputDirectory: string): Promise<void> {
  // Each sound has its own generator, so changing one leaves the other files as they are.
  const forestLayers = synthesizeForestLayers(new Random(SEED));
  const loops: Record<Sound, StereoSignal> = {
    rain: synthesizeRain(new Random(SEED)),
    brown: synthesizeBrownNoise(new Random(SEED)),
    ocean: synthesizeOcean(new Random(SEED)),
    fan: synthesizeFan(new Random(SEED)),
    forest: mixForest(forestLayers),
    fireplace: synthesizeFireplace(new Random(SEED)),
  };
  reportProfiles({ ...loops, ...forestLayers });

  await mkdir(outputDirectory, { recursive: true });
  for (const sound of SOUNDS) {
    const bytes = await encodeFlac(normalizeLoudness(loops[sound]));
    await writeFile(path.join(outputDirectory, `${sound}.flac`), bytes);
  }
  await writeFile(path.join(outputDirectory, 'alarm.wav'), encodeMonoWav(synthesizeAlarmTone()));
}

function normalizeLoudness(signal: StereoSignal): StereoSignal {
  const gain = convertDbToGain(LOUDNESS_LUFS - measureLoudnessLufs(signal));
  return createStereo((channelIndex) => scaleSignal(signal[channelIndex], gain));
}

/** Prints one row for each signal. A deviation from its reference makes the process exit with 1. */
function reportProfiles(signals: Record<string, StereoSignal>): void {
  const references: Partial<Record<string, SoundProfile>> = REFERENCE_PROFILES;
  printRow('dB', [...OCTAVE_CENTERS_HZ.map(String), 'crest', 'var.']);
  for (const [name, signal] of Object.entries(signals)) {
    const profile = measureProfile(signal);
    const figuresDb = [...profile.bandLevelsDb, profile.crestDb, profile.variationDb];
    printRow(
      name,
      figuresDb.map((figureDb) => figureDb.toFixed(1)),
    );

    const deviations = references[name] ? listDeviations(profile, references[name]) : [];
    if (deviations.length > 0) {
      console.error(`${name} deviates from its reference profile: ${deviations.join(', ')}.`);
      process.exitCode = 1;
    }
  }
}

function printRow(name: string, cells: readonly string[]): void {
  console.log(name.padEnd(10) + cells.map((cell) => cell.padStart(7)).join(''));
}

void generateSounds(process.argv[2] ?? DEFAULT_OUTPUT_DIRECTORY);
