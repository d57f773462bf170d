import { createContext } from 'react';

import { useRequiredContext } from './use-required-context';
import type { AppRuntime } from '../services/app-runtime';

export const RuntimeContext = createContext<AppRuntime | null>(null);

export function useRuntime(): AppRuntime {
  return useRequiredContext(RuntimeContext, 'RuntimeContext');
}
