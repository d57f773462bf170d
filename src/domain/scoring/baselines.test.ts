import { calculateBaselines } from './baselines';

function calculateHeartRateBaseline(values) {
  return calculateBaselines(values.map((avgHr) => ({ avgHr, hrv: null, wristTemp: null }))).avgHr;
}

it('is the median of 5 nights', () => {
  expect(calculateHeartRateBaseline([50, 90, 52, 51, 53])).toBe(52);
});

it('is missing when only 4 nights have the measurement', () => {
  expect(calculateHeartRateBaseline([50, null, 52, 51, 53])).toBeNull();
});

it('ignores nights before the last 30', () => {
  expect(calculateHeartRateBaseline([...Array(5).fill(50), ...Array(26).fill(null)])).toBeNull();
});
