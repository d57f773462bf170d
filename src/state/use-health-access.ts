import { useStore } from 'zustand';

import { useServices } from './use-services';
import type { HealthAccess } from '../services/health/health-access-monitor';

export function useHealthAccess(): HealthAccess {
  return useStore(useServices().healthAccess.store, (state) => state.access);
}
