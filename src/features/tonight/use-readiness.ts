import { useStore } from 'zustand';

import { listMappedDevices } from '../../domain/devices/device-roles';
import type { AlarmReadiness, ReadinessInput } from '../../domain/readiness/readiness';
import { listActiveRecipes } from '../../domain/recipes/active-recipes';
import type { Timestamp } from '../../domain/time/timestamp';
import { useActiveNight, useIsUnlockedTonight } from '../../state/use-active-night';
import { useCurrentMinute } from '../../state/use-current-minute';
import { useDeviceCatalog } from '../../state/use-device-catalog';
import { useHealthAccess } from '../../state/use-health-access';
import { useNextWakeWindow } from '../../state/use-next-wake-window';
import { usePhoneBattery } from '../../state/use-phone-battery';
import { useRecipes } from '../../state/use-recipes';
import { useServices } from '../../state/use-services';
import { useSettings } from '../../state/use-settings';

export function useReadiness(): ReadinessInput {
  const { awaySwitch, deviceRegistry, watchLink } = useServices();
  const now = useCurrentMinute();
  const night = useActiveNight();
  const catalog = useDeviceCatalog();
  const isAway = useStore(awaySwitch.store, (state) => state.isAway);
  const { connection, ...watchStatus } = useStore(watchLink.store);

  return {
    now,
    phoneBattery: usePhoneBattery(),
    watch: { ...connection, ...watchStatus },
    hasHealthData: useHealthAccess() !== 'no_data',
    alarm: useAlarmReadiness(now),
    homeStatus: useStore(deviceRegistry.store, ({ access, status }) =>
      access === 'denied' ? access : status,
    ),
    mappedDevices: listMappedDevices(catalog),
    isAway: night?.isAway ?? isAway,
    areRecipesUnlocked: useIsUnlockedTonight('recipes'),
    recipeCount: listActiveRecipes(useRecipes(), catalog).length,
    hubStatus: useHubStatus(),
  };
}

function useAlarmReadiness(now: Timestamp): AlarmReadiness | null {
  const { alarmController, watchLink } = useServices();
  const { alarm, delivery, ...alarmStatus } = useStore(alarmController.store);
  // The watch's last confirmation outlives the removal of its app.
  const isWatchConfirmed = useStore(
    watchLink.store,
    ({ connection }) =>
      alarmStatus.isWatchConfirmed && connection.isPaired && connection.isAppInstalled,
  );
  const { nextWindow, isTonight } = useNextWakeWindow(now);
  if (!nextWindow || !isTonight) return null;
  return { wakeWindow: nextWindow, delivery, hapticOnly: alarm.hapticOnly, isWatchConfirmed };
}

function useHubStatus(): ReadinessInput['hubStatus'] {
  const { isHubScheduleEnabled } = useSettings();
  const canInstall = useStore(
    useServices().hubScheduler.store,
    ({ availability, status }) =>
      availability === 'available' && status !== 'failed' && status !== 'limit_reached',
  );
  if (!isHubScheduleEnabled) return 'off';
  return canInstall ? 'ready' : 'failing';
}
