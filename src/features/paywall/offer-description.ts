import type { Formatter } from '../../domain/format/formatter';
import { capitalizeText, formatCount, formatPercent } from '../../domain/format/text-format';
import { calculateAnnualSavingPercent, type Plan } from '../../domain/subscription/plan';
import { PLAN_LABELS } from '../../domain/subscription/subscription-description';
import { DAY_MS } from '../../domain/time/duration';
import type { Timestamp } from '../../domain/time/timestamp';

/** The App Store can charge up to this long before a period ends. */
const CANCELLATION_NOTICE_MS = DAY_MS;

interface TimelineStep {
  type: 'unlock' | 'cancel' | 'charge';
  title: string;
  detail: string;
}

export function describePlanBenefits(plan: Plan, plans: readonly Plan[]): string {
  const savingPercent = plan.id === 'annual' ? calculateAnnualSavingPercent(plans) : null;
  const benefits = [
    plan.trialDays !== null && describeTrial(plan.trialDays),
    savingPercent !== null && `save ${formatPercent(savingPercent)}`,
  ];
  return capitalizeText(benefits.filter(Boolean).join(' · '));
}

export function getPurchaseLabel(plan: Plan): string {
  return `${plan.trialDays === null ? 'Subscribe for' : 'Try free, then'} ${describePrice(plan)}`;
}

export function describeOffer(plan: Plan): string {
  return plan.trialDays === null
    ? `${describePrice(plan)}, billed today.`
    : `${describeTrial(plan.trialDays)}, then ${describePrice(plan)}.`;
}

export function listTimelineSteps(
  plan: Plan,
  now: Timestamp,
  formatter: Formatter,
): TimelineStep[] {
  const charge = `${plan.displayPrice} billed`;
  if (plan.trialDays === null) {
    return [
      { type: 'unlock', title: 'Today', detail: charge },
      { type: 'cancel', title: 'Any time', detail: 'Cancel in Settings' },
      { type: 'charge', title: `Every ${PLAN_LABELS[plan.id].period}`, detail: 'Renews' },
    ];
  }
  const trialEndAt = now + plan.trialDays * DAY_MS;
  const cancelDate = formatter.formatDateAt(trialEndAt - CANCELLATION_NOTICE_MS, 'monthDay');
  return [
    { type: 'unlock', title: 'Today', detail: 'Full access' },
    { type: 'cancel', title: `By ${cancelDate}`, detail: 'Cancel for free' },
    { type: 'charge', title: formatter.formatDateAt(trialEndAt, 'monthDay'), detail: charge },
  ];
}

function describePrice({ id, displayPrice }: Plan): string {
  return `${displayPrice} a ${PLAN_LABELS[id].period}`;
}

function describeTrial(trialDays: number): string {
  return `${formatCount(trialDays, 'day')} free`;
}
