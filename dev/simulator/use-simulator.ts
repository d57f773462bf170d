import { createContext, useMemo } from 'react';
import { useStore } from 'zustand';

import type { Simulator } from './simulator';
import type { SimulatorState } from './simulator-state';
import { Formatter } from '../../src/domain/format/formatter';
import { useRequiredContext } from '../../src/state/use-required-context';

export const SimulatorContext = createContext<Simulator | null>(null);

export function useSimulator(): Simulator {
  return useRequiredContext(SimulatorContext, 'SimulatorContext');
}

export function useSimulatorState<T>(selector: (state: SimulatorState) => T): T {
  return useStore(useSimulator().store, selector);
}

export function useSimulatorFormatter(): Formatter {
  const options = useSimulatorState((state) => state.formatterOptions);
  return useMemo(() => new Formatter(options), [options]);
}
