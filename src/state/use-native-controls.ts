import { createContext } from 'react';

import { useRequiredContext } from './use-required-context';
import type { NativeControls } from '../platform/native-controls';

export const NativeControlsContext = createContext<NativeControls | null>(null);

export function useNativeControls(): NativeControls {
  return useRequiredContext(NativeControlsContext, 'NativeControlsContext');
}
