import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { AlarmEditor } from './AlarmEditor';
import { LockedAlarm } from './LockedAlarm';
import { isFeatureUnlocked } from '../../domain/subscription/entitlement';
import { useIsUnlocked } from '../../state/use-paywall-gate';
import { useServices } from '../../state/use-services';

export function AlarmSheet(): ReactNode {
  const { nightController } = useServices();
  const isUnlocked = useIsUnlocked('smartAlarm');
  const isNightUnlocked = useStore(
    nightController.store,
    ({ night }) => night !== null && isFeatureUnlocked(night.entitlement, 'smartAlarm'),
  );
  return isUnlocked || isNightUnlocked ? <AlarmEditor /> : <LockedAlarm />;
}
