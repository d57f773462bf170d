import { predictStageTimes } from './predict-stage-times';
import { MINUTE_MS } from '../time/duration';

/** `stageMinutes` maps each stage to its first minute after the night's start. */
function createPastNight(stageMinutes, isStarted = true) {
  const segments = Object.entries(stageMinutes).map(([stage, minute]) => ({
    stage,
    startAt: minute * MINUTE_MS,
    endAt: (minute + 1) * MINUTE_MS,
  }));
  return { startAt: 0, isStarted, segments };
}

const predictMinutes = (nights) =>
  Object.values(predictStageTimes(nights)).map((durationMs) => durationMs / MINUTE_MS);

describe('predictStageTimes', () => {
  it('uses the defaults with fewer than 3 nights', () => {
    expect(predictMinutes(Array(2).fill(createPastNight({ core: 5, deep: 10, rem: 50 })))).toEqual([
      20, 20, 80,
    ]);
  });

  it('uses the medians from 3 nights on', () => {
    const nights = [
      createPastNight({ awake: 0, core: 10, deep: 25, rem: 70 }),
      createPastNight({ core: 12, deep: 42, rem: 102 }),
      createPastNight({ core: 90, deep: 100, rem: 190 }),
    ];

    expect(predictMinutes(nights)).toEqual([12, 15, 90]);
  });

  it('takes no onset latency from unstarted nights that begin asleep', () => {
    expect(
      predictMinutes(Array(3).fill(createPastNight({ core: 0, deep: 10, rem: 50 }, false))),
    ).toEqual([20, 10, 50]);
  });
});
