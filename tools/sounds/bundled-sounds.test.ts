import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { measureLoudnessLufs, measureProfile } from './analysis';
import { decodeFlac } from './audio-formats';
import { findBoundaryDefect } from './loop-boundary';
import { listDeviations, REFERENCE_PROFILES } from './reference-profiles';
import { SAMPLE_RATE_HZ, SOUNDS } from '../../src/domain/sounds/sound-session';

const WAV_BYTE_RATE_OFFSET = 28;

function getAssetPath(fileName) {
  return path.join(__dirname, '../../assets/sounds', fileName);
}

describe.each(SOUNDS)('%s.flac', (sound) => {
  let loop;

  beforeAll(() => {
    loop = decodeFlac(readFileSync(getAssetPath(`${sound}.flac`)));
  });

  it('lasts at least 45 s', () => {
    expect(loop[0].length / SAMPLE_RATE_HZ).toBeGreaterThanOrEqual(45);
  });

  it('repeats without a gap or a click', () => {
    expect(findBoundaryDefect(loop)).toBeNull();
  });

  it('has the common loudness of -24 LUFS', () => {
    expect(measureLoudnessLufs(loop)).toBeCloseTo(-24, 1);
  });

  if (sound in REFERENCE_PROFILES) {
    it('matches the profile of its field recording', () => {
      expect(listDeviations(measureProfile(loop), REFERENCE_PROFILES[sound])).toEqual([]);
    });
  }
});

it('keeps the six loops within 30 MB', () => {
  const byteCount = SOUNDS.reduce(
    (sum, sound) => sum + statSync(getAssetPath(`${sound}.flac`)).size,
    0,
  );

  expect(byteCount).toBeLessThanOrEqual(30_000_000);
});

it('keeps the alarm tone under the 30 s limit of a notification sound', () => {
  const bytes = readFileSync(getAssetPath('alarm.wav'));

  expect(bytes.length / bytes.readUInt32LE(WAV_BYTE_RATE_OFFSET)).toBeLessThan(30);
});
