import { useStore } from 'zustand';

import { useServices } from './use-services';
import type { Settings } from '../domain/settings/settings';

export function useSettings(): Settings {
  return useStore(useServices().settings.store);
}
