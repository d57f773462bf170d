/** In the paywall's order. */
export const PLAN_IDS = ['annual', 'monthly', 'weekly'] as const;
export type PlanId = (typeof PLAN_IDS)[number];

/** The auto-renewable products of the app's one subscription group in App Store Connect. */
export const PRODUCT_IDS: Readonly<Record<PlanId, string>> = {
  annual: 'sleephome.plus.annual',
  monthly: 'sleephome.plus.monthly',
  weekly: 'sleephome.plus.weekly',
};

const MONTHS_PER_YEAR = 12;

export interface Plan {
  id: PlanId;
  /** In the storefront's currency. For comparing plans only: show `displayPrice`. */
  price: number;
  displayPrice: string;
  /** `null` when the plan has no free trial or the Apple Account has already used one. */
  trialDays: number | null;
}

export function findPlanId(productId: string | undefined): PlanId | null {
  return PLAN_IDS.find((planId) => PRODUCT_IDS[planId] === productId) ?? null;
}

/** Compares a year of the annual plan with a year of the monthly plan, rounding down. */
export function calculateAnnualSavingPercent(plans: readonly Plan[]): number | null {
  const annualPlan = plans.find((plan) => plan.id === 'annual');
  const monthlyPlan = plans.find((plan) => plan.id === 'monthly');
  if (!annualPlan || !monthlyPlan) return null;
  const percent = Math.floor(100 * (1 - annualPlan.price / (MONTHS_PER_YEAR * monthlyPlan.price)));
  return percent > 0 ? percent : null;
}
