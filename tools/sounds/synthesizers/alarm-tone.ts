import {
  addWrapped,
  calculatePeak,
  calculateSine,
  convertDbToGain,
  countFrames,
  createSignal,
  scaleSignal,
  type Signal,
} from '../signal';

/** Ascending arpeggios in D major as MIDI notes, in the range where a phone speaker is loud. */
const PHRASES = [
  [74, 78, 81, 86, 81, 86, 90],
  [74, 79, 83, 86, 83, 86, 91],
  [74, 78, 83, 86, 83, 86, 90],
  [76, 81, 85, 88, 85, 88, 93],
];
const PHRASE_DURATION_SEC = 3.5;
/** Makes 28 s. iOS replaces a notification sound of 30 s or more with its default. */
const REPEAT_COUNT = 2;
const NOTE_INTERVAL_SEC = PHRASE_DURATION_SEC / 12;
const RELEASE_SEC = 0.6;
const ATTACK_SEC = 0.005;
const PEAK_DB = -1;

/** A struck bar: its upper partials decay first. */
const PARTIALS = [
  { ratio: 1, gain: 1, decaySec: 0.6 },
  { ratio: 2, gain: 0.3, decaySec: 0.35 },
  { ratio: 3, gain: 0.1, decaySec: 0.2 },
  { ratio: 4.02, gain: 0.12, decaySec: 0.09 },
];

/** Returns a mono loop at an even level. The player adds the rise; a system alarm needs none. */
export function synthesizeAlarmTone(): Signal {
  const phrases = Array.from({ length: REPEAT_COUNT }, () => PHRASES).flat();
  const tone = new Float32Array(countFrames(phrases.length * PHRASE_DURATION_SEC));
  phrases.forEach((notes, phraseIndex) => {
    notes.forEach((midiNote, noteIndex) => {
      const offsetSec = noteIndex * NOTE_INTERVAL_SEC;
      const note = createNote(midiNote, PHRASE_DURATION_SEC - offsetSec);
      addWrapped(tone, note, phraseIndex * PHRASE_DURATION_SEC + offsetSec, 1);
    });
  });
  return scaleSignal(tone, convertDbToGain(PEAK_DB) / calculatePeak([tone]));
}

/** The note ends at 0, so the file starts and ends in silence. */
function createNote(midiNote: number, durationSec: number): Signal {
  const frequencyHz = 440 * 2 ** ((midiNote - 69) / 12);
  return createSignal(durationSec, (timeSec) => {
    const envelope = Math.min(1, timeSec / ATTACK_SEC, (durationSec - timeSec) / RELEASE_SEC);
    return PARTIALS.reduce(
      (sum, { ratio, gain, decaySec }) =>
        sum +
        envelope *
          gain *
          Math.exp(-timeSec / decaySec) *
          calculateSine(ratio * frequencyHz, timeSec),
      0,
    );
  });
}
