import { calculateSleepScore } from './sleep-score';
import { createNight } from '../../../dev/testing/sleep-fixtures';

const BASELINES = { avgHr: 50, hrv: 50, wristTemp: 35.5 };

function scoreNight(overrides, baselines = BASELINES) {
  return calculateSleepScore(createNight(overrides), baselines);
}

it('weighs the four parts 35, 25, 25 and 15', () => {
  const result = scoreNight({
    asleepMin: 300,
    goalMin: 600,
    deepMin: 30,
    remMin: 66,
    coreMin: 204,
    efficiency: 90,
    avgHr: 56,
  });

  expect(result).toMatchObject({
    score: 66,
    scoreParts: { duration: 50, balance: 80, efficiency: 90, biometrics: 40 },
  });
});

it('spreads the weight of missing biometrics over the other parts', () => {
  const result = scoreNight({ efficiency: (100 * 480) / 512 });

  expect(result).toMatchObject({ score: 98, scoreParts: { biometrics: null } });
});

it('gives 78 for four hours of sleep', () => {
  expect(scoreNight({ asleepMin: 240, deepMin: 48, remMin: 53, coreMin: 139 }).score).toBe(78);
});

it('gives no extra points for sleep beyond the goal', () => {
  expect(scoreNight({ goalMin: 420 }).scoreParts.duration).toBe(100);
});

it.each([
  [400, 100],
  [401, null],
])('with 200 staged of %i min, gives the balance %p', (asleepMin, balance) => {
  expect(scoreNight({ asleepMin, deepMin: 40, remMin: 44, coreMin: 116 }).scoreParts.balance).toBe(
    balance,
  );
});

it('floors the balance at 0', () => {
  expect(scoreNight({ deepMin: 480, remMin: 0, coreMin: 0 }).scoreParts.balance).toBe(0);
});

it.each([
  [{ avgHr: 52 }, 80],
  [{ avgHr: 45 }, 100],
  [{ avgHr: 70 }, 0],
  [{ hrv: 45 }, 80],
  [{ hrv: 60 }, 100],
  [{ hrv: 10 }, 0],
  [{ avgHr: 45, hrv: 40 }, 80],
])('against medians of 50, gives %j the biometrics part %i', (averages, expectedPart) => {
  expect(scoreNight(averages).scoreParts.biometrics).toBe(expectedPart);
});

it('compares nothing without a baseline', () => {
  const result = scoreNight(
    { avgHr: 52, hrv: 45, wristTemp: 36 },
    { avgHr: null, hrv: null, wristTemp: null },
  );

  expect(result).toMatchObject({ scoreParts: { biometrics: null }, wristTempDelta: null });
});

it('reports the wrist temperature difference without scoring it', () => {
  expect(scoreNight({ wristTemp: 37 })).toEqual({ ...scoreNight({}), wristTempDelta: 1.5 });
});
