import { useStore } from 'zustand';

import { useActiveNight, useIsUnlockedTonight } from './use-active-night';
import { useFormatter } from './use-formatter';
import { useServices } from './use-services';
import type { WakeWindow } from '../domain/alarm/alarm';
import { getAutomaticEndAt } from '../domain/sleep/night-lifecycle';
import type { Timestamp } from '../domain/time/timestamp';

interface NextWakeWindow {
  /** Without the smart alarm it cannot ring early, so `startAt` equals `targetAt`. */
  nextWindow: WakeWindow | null;
  /** Whether it belongs to the active night, or to one that starts at `now`. */
  isTonight: boolean;
}

export function useNextWakeWindow(now: Timestamp): NextWakeWindow {
  const wakeWindow = useStore(useServices().alarmController.store, (state) => state.nextWindow);
  const night = useActiveNight();
  const canRingEarly = useIsUnlockedTonight('smartAlarm');
  const { timeZone } = useFormatter().options;
  if (!wakeWindow) return { nextWindow: null, isTonight: false };

  const { targetAt } = wakeWindow;
  return {
    nextWindow: canRingEarly ? wakeWindow : { startAt: targetAt, targetAt },
    isTonight: targetAt <= (night?.automaticEndAt ?? getAutomaticEndAt(now, timeZone)),
  };
}
