import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { BenefitList } from './BenefitList';
import { PlanOffer } from './PlanOffer';
import { usePlans } from './use-plans';
import { showStoreOutcome } from '../../state/store-outcome-toast';
import { useServices } from '../../state/use-services';
import { LoadingState } from '../../ui/LoadingState';
import { NoticeCard } from '../../ui/NoticeCard';
import { colors } from '../../ui/theme';

export function PaywallContent({ isCompact }: { isCompact: boolean }): ReactNode {
  const { subscription } = useServices();
  const { pendingPurchase } = useStore(subscription.store);
  const { plans, isLoading, reloadPlans } = usePlans();
  const [defaultPlan] = plans;

  const confirmPurchase = async (): Promise<void> => {
    await subscription.refreshEntitlement();
    if (subscription.store.getState().pendingPurchase) showStoreOutcome('purchase', 'unconfirmed');
  };

  if (pendingPurchase === 'confirmation') {
    return (
      <>
        <NoticeCard
          icon={Hourglass}
          iconColor={colors.secondary}
          title="Confirming your purchase"
          message="The App Store has your purchase, so there’s no need to buy again. Plus unlocks as soon as we can confirm it."
          actions={[{ label: 'Check again', onPress: confirmPurchase }]}
        />
        <BenefitList />
      </>
    );
  }
  if (defaultPlan)
    return <PlanOffer plans={plans} defaultPlan={defaultPlan} isCompact={isCompact} />;
  if (isLoading) return <LoadingState label="Loading plans" />;
  return (
    <>
      <NoticeCard
        title="The App Store isn’t available"
        message="We couldn’t load the plans. Check your connection and try again."
        actions={[{ label: 'Try again', onPress: reloadPlans }]}
      />
      <BenefitList />
    </>
  );
}
