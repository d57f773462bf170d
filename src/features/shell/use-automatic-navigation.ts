import { router, useNavigationContainerRef } from 'expo-router';
import { CommonActions, StackActions } from 'expo-router/react-navigation';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../state/use-services';
import { useSettings } from '../../state/use-settings';

interface RouteGuards {
  isOnboarded: boolean;
  isNightActive: boolean;
  /** The alarm rings or is snoozed. */
  isAlarmActive: boolean;
}

/**
 * Opens the screens that follow the services' state, whether a tap, the watch or a restart changed
 * it. Returns the guards with which the stack closes them again.
 */
export function useAutomaticNavigation(): RouteGuards {
  const { nightController, alarmController, notifier, startNightShortcut } = useServices();
  const navigation = useNavigationContainerRef();
  const { isOnboarded } = useSettings();
  const isNightActive = useStore(nightController.store, ({ night }) => night !== null);
  const isAlarmActive = useStore(alarmController.store, ({ phase }) => phase !== 'idle');
  const nightPath = useStore(nightController.store, ({ night, endedNight }) => {
    if (night) return '/bedside';
    return endedNight && endedNight.reason !== 'automatic' ? `/night/${endedNight.nightId}` : null;
  });

  useEffect(() => {
    if (!isOnboarded || nightPath === null) return;
    // Unlike `router.dismissAll`, this also succeeds when a guard has just closed the last screen.
    if (navigation.isReady()) navigation.dispatch(StackActions.popTo('(tabs)'));
    router.navigate(nightPath);
  }, [isOnboarded, nightPath, navigation]);

  // Also runs after the effect above, which dismisses the ringing screen with all others.
  useEffect(() => {
    if (isOnboarded && isAlarmActive) router.navigate('/ringing');
  }, [isOnboarded, isAlarmActive, nightPath]);

  useEffect(
    () =>
      notifier.subscribeToTaps((path) => {
        if (alarmController.store.getState().phase === 'idle') router.navigate(path);
      }),
    [notifier, alarmController],
  );

  useEffect(
    () =>
      startNightShortcut.events.on('requestDuringNight', () => {
        if (alarmController.store.getState().phase !== 'idle') return;
        // Unlike `router.navigate`, this returns to a bedside screen that lies under a sheet.
        navigation.dispatch(CommonActions.navigate('bedside', undefined, { pop: true }));
      }),
    [startNightShortcut, alarmController, navigation],
  );

  return { isOnboarded, isNightActive, isAlarmActive };
}
