import Hourglass from 'lucide-react-native/icons/hourglass';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { BillingTimeline } from './BillingTimeline';
import { describeOffer, describePlanBenefits, getPurchaseLabel } from './offer-description';
import { PlanCard } from './PlanCard';
import type { Plan } from '../../domain/subscription/plan';
import { showStoreOutcome } from '../../state/store-outcome-toast';
import { useServices } from '../../state/use-services';
import { Button } from '../../ui/Button';
import { playHaptic } from '../../ui/haptics';
import { NoticeCard } from '../../ui/NoticeCard';
import { Span, Text } from '../../ui/Text';
import { colors, spacing } from '../../ui/theme';

interface PlanOfferProps {
  plans: readonly Plan[];
  defaultPlan: Plan;
  isCompact: boolean;
}

export function PlanOffer({ plans, defaultPlan, isCompact }: PlanOfferProps): ReactNode {
  const { subscription } = useServices();
  const { operation, pendingPurchase } = useStore(subscription.store);
  const [selectedPlan, setSelectedPlan] = useState(defaultPlan);

  const selectPlan = (plan: Plan): void => {
    if (operation) return;
    playHaptic('selection');
    setSelectedPlan(plan);
  };
  const purchasePlan = async (): Promise<void> =>
    showStoreOutcome('purchase', await subscription.purchasePlan(selectedPlan.id));

  return (
    <View style={[styles.offer, { gap: isCompact ? spacing.sm : spacing.xl }]}>
      <View style={styles.status}>
        {pendingPurchase === 'approval' ? (
          <NoticeCard
            icon={Hourglass}
            iconColor={colors.secondary}
            title="Waiting for approval"
            message="Plus unlocks as soon as it’s approved."
            style={styles.notice}
          />
        ) : (
          <BillingTimeline plan={selectedPlan} />
        )}
      </View>
      <View role="radiogroup" aria-label="Plan" style={{ gap: isCompact ? 6 : 10 }}>
        {plans.map((plan) => (
          <PlanCard
            key={plan.id}
            plan={plan}
            benefits={describePlanBenefits(plan, plans)}
            isSelected={plan.id === selectedPlan.id}
            isCompact={isCompact}
            onSelect={() => selectPlan(plan)}
          />
        ))}
      </View>
      <View style={styles.purchase}>
        <Button
          label={getPurchaseLabel(selectedPlan)}
          isLoading={operation === 'purchase'}
          disabled={operation === 'restore'}
          onPress={purchasePlan}
        />
        <Text variant="note" align="center">
          <Span color={colors.primary} font="medium">
            {describeOffer(selectedPlan)}
          </Span>{' '}
          Renews unless you cancel in Settings at least 24 hours before renewal.
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  offer: { flexGrow: 1 },
  status: { flexGrow: 1, justifyContent: 'center' },
  notice: { paddingVertical: spacing.md, gap: spacing.xxs },
  purchase: { gap: spacing.sm },
});
