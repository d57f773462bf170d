import { useDeviceCatalog } from './use-device-catalog';
import { useSettings } from './use-settings';
import type { Device } from '../domain/devices/device';
import { listNightLightCandidates, selectNightLight } from '../domain/devices/night-light';

/** The lamps that can be the night light, and the one that is. */
export function useNightLightLamps(): { lamps: Device[]; selectedLamp: Device | null } {
  const catalog = useDeviceCatalog();
  const { nightLightDeviceId } = useSettings();
  return {
    lamps: listNightLightCandidates(catalog),
    selectedLamp: selectNightLight(catalog, nightLightDeviceId),
  };
}
