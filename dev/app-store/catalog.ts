import type { PlanId } from '../../src/domain/subscription/plan';

interface CatalogEntry {
  price: number;
  displayPrice: string;
  periodDays: number;
}

export const TRIAL_DAYS = 3;

/** Example prices. The real ones are set in App Store Connect. */
export const CATALOG: Readonly<Record<PlanId, CatalogEntry>> = {
  annual: { price: 39.99, displayPrice: '$39.99', periodDays: 365 },
  monthly: { price: 6.99, displayPrice: '$6.99', periodDays: 30 },
  weekly: { price: 2.99, displayPrice: '$2.99', periodDays: 7 },
};
