import { useStore } from 'zustand';

import { useRunAction } from './use-run-action';
import { useServices } from './use-services';
import type { HealthAccess } from '../services/health/health-access-monitor';
import { showInfoToast } from '../ui/toasts';

export function useHealthAccess(): HealthAccess {
  return useStore(useServices().healthAccess.store, (state) => state.access);
}

/** Returns a function that queries Health again. iOS prompts only if it never has. */
export function useRecheckHealthAccess(): () => Promise<boolean> {
  const { healthAccess } = useServices();
  const runAction = useRunAction();
  return () =>
    runAction('health_access_failed', async () => {
      await healthAccess.requestAccess();
      if (healthAccess.store.getState().access === 'no_data') showInfoToast('Still no sleep data');
    });
}
