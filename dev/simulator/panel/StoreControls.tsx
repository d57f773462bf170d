import type { ReactNode } from 'react';

import { ActionChips } from './ActionChips';
import { ControlGroup } from './ControlGroup';
import { SwitchList } from './SwitchList';
import { SegmentedControl } from '../../../src/ui/SegmentedControl';
import { setEntitlement } from '../store-actions';
import { useSimulator, useSimulatorState } from '../use-simulator';

const ENTITLEMENT_OPTIONS = [
  { value: 'none', label: 'Free' },
  { value: 'trial', label: 'Trial' },
  { value: 'active', label: 'Active' },
  { value: 'expired', label: 'Expired' },
] as const;

const PURCHASE_OPTIONS = [
  { value: 'approve', label: 'Approve' },
  { value: 'refuse', label: 'Refuse' },
  { value: 'defer', label: 'Defer' },
  { value: 'cancel', label: 'Cancel' },
] as const;

export function StoreControls(): ReactNode {
  const simulator = useSimulator();
  const { billing } = simulator.phone;
  const { appStore, subscription } = useSimulatorState(({ world }) => world);
  const updateAppStore = (changes: Partial<typeof appStore>): Promise<void> =>
    simulator.runAction(() => Object.assign(billing, changes));
  return (
    <>
      <ControlGroup
        title="Subscription"
        description="A trial lapses after three days on the simulated clock."
      >
        <SegmentedControl
          label="Entitlement"
          options={ENTITLEMENT_OPTIONS}
          value={subscription.entitlement}
          onChange={(value) => simulator.runAction(() => setEntitlement(simulator.phone, value))}
        />
      </ControlGroup>
      <ControlGroup
        title="Payment sheet"
        description="How the next purchase ends. Defer is Ask to Buy."
      >
        <SegmentedControl
          label="Purchase outcome"
          options={PURCHASE_OPTIONS}
          value={appStore.purchaseBehavior}
          onChange={(purchaseBehavior) => updateAppStore({ purchaseBehavior })}
        />
        {appStore.deferredPlanId !== null && (
          <ActionChips
            actions={[
              {
                label: 'Approve the deferred purchase',
                variant: 'prominent',
                onPress: () => billing.approveDeferredPurchase(),
              },
            ]}
          />
        )}
      </ControlGroup>
      <ControlGroup title="Network">
        <SwitchList
          items={[
            {
              label: 'App Store',
              description: 'Lists the plans and takes payments',
              value: appStore.isStoreAvailable,
              onChange: (isStoreAvailable) => updateAppStore({ isStoreAvailable }),
            },
            {
              label: 'Entitlement server',
              description: 'Confirms each purchase',
              value: appStore.isServerAvailable,
              onChange: (isServerAvailable) => updateAppStore({ isServerAvailable }),
            },
          ]}
        />
      </ControlGroup>
    </>
  );
}
