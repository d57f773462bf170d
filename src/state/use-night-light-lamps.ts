import { useDeviceCatalog } from './use-device-catalog';
import { useSettings } from './use-settings';
import { useUpdateSettings } from './use-update-settings';
import type { Device } from '../domain/devices/device';
import { listNightLightCandidates, selectNightLight } from '../domain/devices/night-light';

interface NightLightLamps {
  /** The lamps that can be the night light. */
  lamps: Device[];
  selectedLamp: Device | null;
  /** Resolves to whether the choice was stored. */
  selectLamp: (deviceId: string) => Promise<boolean>;
}

export function useNightLightLamps(): NightLightLamps {
  const updateSettings = useUpdateSettings();
  const catalog = useDeviceCatalog();
  const { nightLightDeviceId } = useSettings();
  return {
    lamps: listNightLightCandidates(catalog),
    selectedLamp: selectNightLight(catalog, nightLightDeviceId),
    selectLamp: (deviceId) => updateSettings({ nightLightDeviceId: deviceId }),
  };
}
