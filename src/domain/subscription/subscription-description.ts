import type { PlanId } from './plan';
import type { Subscription } from './subscription';
import type { Formatter } from '../format/formatter';

export const SUBSCRIPTION_NAME = 'Sleep Home Plus';
export const UNLOCK_LABEL = `Unlock with ${SUBSCRIPTION_NAME}`;
export const MANAGE_SUBSCRIPTION_URL = 'https://apps.apple.com/account/subscriptions';

export const PLAN_LABELS: Readonly<Record<PlanId, { name: string; period: string }>> = {
  annual: { name: 'Annual', period: 'year' },
  monthly: { name: 'Monthly', period: 'month' },
  weekly: { name: 'Weekly', period: 'week' },
};

/** The line under `SUBSCRIPTION_NAME`, such as `Annual · renews January 17, 2028`. */
export function describeSubscription(
  { entitlement, expiresAt, planId, willRenew }: Subscription,
  formatter: Formatter,
): string {
  if (entitlement === 'none') return 'Recipes, the smart alarm and more';
  const date = expiresAt === null ? null : formatter.formatDateAt(expiresAt, 'withYear');
  if (entitlement === 'expired') return date ? `Ended ${date}` : 'Ended';

  const planName = planId ? PLAN_LABELS[planId].name : 'Active';
  if (entitlement === 'trial') {
    if (!date) return 'Free trial';
    return willRenew ? `${planName} · free until ${date}` : `Free trial · ends ${date}`;
  }
  if (!date) return planName;
  if (willRenew === null) return `${planName} · until ${date}`;
  return `${planName} · ${willRenew ? 'renews' : 'ends'} ${date}`;
}
