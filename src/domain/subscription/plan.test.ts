import { calculateAnnualSavingPercent } from './plan';

const MONTHLY_PLAN = { id: 'monthly', price: 6.99 };

it('rounds the annual saving down', () => {
  expect(calculateAnnualSavingPercent([{ id: 'annual', price: 39.5 }, MONTHLY_PLAN])).toBe(52);
});

it('claims no saving when the annual plan costs more', () => {
  expect(calculateAnnualSavingPercent([{ id: 'annual', price: 90 }, MONTHLY_PLAN])).toBeNull();
});

it('claims no saving without a monthly plan to compare with', () => {
  expect(calculateAnnualSavingPercent([{ id: 'annual', price: 39.99 }])).toBeNull();
});
