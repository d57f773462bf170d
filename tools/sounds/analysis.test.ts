import { measureLoudnessLufs, measureProfile, OCTAVE_CENTERS_HZ } from './analysis';
import { calculateSine, convertDbToGain, createSignal, createStereo } from './signal';

function createTone(getLevelDb) {
  return createStereo(() =>
    createSignal(
      2,
      (timeSec) => convertDbToGain(getLevelDb(timeSec)) * calculateSine(997, timeSec),
    ),
  );
}

it('measures a stereo 997 Hz tone at -23 dBFS as -23 LUFS', () => {
  expect(measureLoudnessLufs(createTone(() => -23))).toBeCloseTo(-23, 1);
});

it('finds a tone in its octave band', () => {
  const { bandLevelsDb } = measureProfile(createTone(() => 0));

  expect(OCTAVE_CENTERS_HZ.filter((_, index) => bandLevelsDb[index] > -60)).toEqual([1000]);
});

it('measures the crest of a sine as 3 dB', () => {
  expect(measureProfile(createTone(() => 0)).crestDb).toBeCloseTo(3, 1);
});

it('measures a 10 dB step as 10 dB of variation', () => {
  const tone = createTone((timeSec) => (timeSec < 1 ? -10 : 0));

  expect(measureProfile(tone).variationDb).toBeCloseTo(10, 1);
});
