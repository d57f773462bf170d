import type { ReactNode } from 'react';

import { AlarmEditor } from './AlarmEditor';
import { LockedAlarm } from './LockedAlarm';
import { useIsUnlockedTonight } from '../../state/use-active-night';
import { useIsUnlocked } from '../../state/use-paywall-gate';

export function AlarmSheet(): ReactNode {
  const isUnlocked = useIsUnlocked('smartAlarm');
  const isUnlockedTonight = useIsUnlockedTonight('smartAlarm');
  return isUnlocked || isUnlockedTonight ? <AlarmEditor /> : <LockedAlarm />;
}
