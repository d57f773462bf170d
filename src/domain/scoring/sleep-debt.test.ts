import { calculateSleepDebt } from './sleep-debt';
import { createNight } from '../../../dev/testing/sleep-fixtures';

function calculateDebtMin(asleepMinutes) {
  return calculateSleepDebt(
    asleepMinutes.map((asleepMin, index) => createNight({ asleepMin }, index)),
    480,
  ).debtMin;
}

it('sums the deficits', () => {
  expect(calculateDebtMin([420, 480, 360])).toBe(180);
});

it('is not repaid by a long night', () => {
  expect(calculateDebtMin([420, 600])).toBe(60);
});

it('counts the last 14 nights', () => {
  expect(calculateDebtMin([100, ...Array(14).fill(470)])).toBe(140);
});
