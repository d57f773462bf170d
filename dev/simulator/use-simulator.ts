import { createContext, use, useMemo } from 'react';
import { useStore } from 'zustand';

import type { Simulator } from './simulator';
import type { SimulatorState } from './simulator-state';
import { Formatter } from '../../src/domain/format/formatter';

export const SimulatorContext = createContext<Simulator | null>(null);

export function useSimulator(): Simulator {
  const simulator = use(SimulatorContext);
  if (!simulator) throw new Error('useSimulator must be called inside SimulatorContext.');
  return simulator;
}

export function useSimulatorState<T>(selector: (state: SimulatorState) => T): T {
  return useStore(useSimulator().store, selector);
}

export function useSimulatorFormatter(): Formatter {
  const options = useSimulatorState((state) => state.formatterOptions);
  return useMemo(() => new Formatter(options), [options]);
}
