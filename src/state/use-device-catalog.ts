import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useServices } from './use-services';
import type { DeviceCatalog } from '../domain/devices/device';

/** Omits the devices' live states, which change at every step of a ramp. */
export function useDeviceCatalog(): DeviceCatalog {
  return useStore(
    useServices().deviceRegistry.store,
    useShallow(({ homeId, knownDevices }) => ({ homeId, knownDevices })),
  );
}
