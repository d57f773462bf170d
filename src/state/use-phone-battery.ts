import { useEffect, useState } from 'react';

import { useServices } from './use-services';
import type { PhoneBattery } from '../platform/phone-system';

/** Returns `null` until the battery has been read, and when it cannot be. */
export function usePhoneBattery(): PhoneBattery | null {
  const { phoneSystem, lifecycle } = useServices();
  const [battery, setBattery] = useState<PhoneBattery | null>(null);

  useEffect(() => {
    const refreshBattery = (): void => {
      void phoneSystem.readBattery().then((result) => setBattery(result.unwrapOr(null)));
    };
    refreshBattery();
    const unsubscribeFromBattery = phoneSystem.subscribeToBattery(refreshBattery);
    // A suspended app receives no battery events.
    const unsubscribeFromLifecycle = lifecycle.subscribe(refreshBattery);
    return () => {
      unsubscribeFromBattery();
      unsubscribeFromLifecycle();
    };
  }, [phoneSystem, lifecycle]);

  return battery;
}
