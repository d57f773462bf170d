import { useStore } from 'zustand';

import { useServices } from './use-services';
import type { Alarm } from '../domain/alarm/alarm';

export function useAlarm(): Alarm {
  return useStore(useServices().alarmController.store, (state) => state.alarm);
}
