import { useStore } from 'zustand';

import { showStoreOutcome } from './store-outcome-toast';
import { useServices } from './use-services';

interface RestorePurchases {
  /** Shows the outcome in a toast. Never rejects. */
  restorePurchases: () => Promise<void>;
  isRestoring: boolean;
}

export function useRestorePurchases(): RestorePurchases {
  const { subscription } = useServices();
  return {
    restorePurchases: async () =>
      showStoreOutcome('restore', await subscription.restorePurchases()),
    isRestoring: useStore(subscription.store, ({ operation }) => operation === 'restore'),
  };
}
