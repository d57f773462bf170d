import { calculateFadeGain, calculateStopAt } from './sleep-timer';
import { DEFAULT_SOUND_SESSION } from './sound-session';

describe('calculateFadeGain', () => {
  it.each([
    [61_000, 1],
    [60_000, 1],
    [45_000, 0.75],
    [30_000, 0.5],
    [0, 0],
    [-1000, 0],
  ])('with %d ms remaining returns %d', (remainingMs, expectedGain) => {
    expect(calculateFadeGain(remainingMs)).toBe(expectedGain);
  });
});

describe('calculateStopAt', () => {
  it('counts the timer from the start', () => {
    expect(calculateStopAt({ ...DEFAULT_SOUND_SESSION, startedAt: 1000, timerMin: 15 })).toBe(
      901_000,
    );
  });

  it('returns null when the timer is off', () => {
    expect(
      calculateStopAt({ ...DEFAULT_SOUND_SESSION, startedAt: 1000, timerMin: null }),
    ).toBeNull();
  });
});
