import { useNavigationContainerRef, usePathname } from 'expo-router';
import { CommonActions } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { openExternalPath } from './external-links';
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
  const { nightController, alarmController } = useServices();
  const navigation = useNavigationContainerRef();
  const { isOnboarded } = useSettings();
  const canNavigate = useIsNavigationReady() && isOnboarded;
  const isNightActive = useStore(nightController.store, ({ night }) => night !== null);
  const endedNightId = useStore(nightController.store, ({ endedNight }) =>
    endedNight && endedNight.reason !== 'automatic' ? endedNight.nightId : null,
  );
  const isAlarmActive = useStore(alarmController.store, ({ phase }) => phase !== 'idle');
  const pathname = usePathname();

  useEffect(() => {
    if (!canNavigate) return;
    if (isNightActive) navigation.dispatch(createResetAction('bedside'));
    else if (endedNightId !== null) {
      navigation.dispatch(createResetAction('night/[id]', { id: endedNightId }));
    }
  }, [canNavigate, isNightActive, endedNightId, navigation]);

  // Only the ringing screen has Stop, so it returns whenever another navigation hides it.
  useEffect(() => {
    if (canNavigate && isAlarmActive && pathname !== '/ringing') {
      navigation.dispatch(createRevealAction('ringing'));
    }
  }, [canNavigate, isAlarmActive, pathname, navigation]);

  useExternalRequests();
  return { isOnboarded, isNightActive, isAlarmActive };
}

/** Follows a tapped notification, and the Start Night intent during a night. */
function useExternalRequests(): void {
  const { alarmController, notifier, startNightShortcut } = useServices();
  const navigation = useNavigationContainerRef();

  useEffect(() => {
    const isAlarmIdle = (): boolean => alarmController.store.getState().phase === 'idle';
    const unsubscribeFromTaps = notifier.subscribeToTaps((path) => {
      if (isAlarmIdle()) openExternalPath(path);
    });
    const unsubscribeFromShortcut = startNightShortcut.events.on('requestDuringNight', () => {
      if (isAlarmIdle()) navigation.dispatch(createRevealAction('bedside'));
    });
    return () => {
      unsubscribeFromTaps();
      unsubscribeFromShortcut();
    };
  }, [alarmController, notifier, startNightShortcut, navigation]);
}

/** The root layout's first effects run before the container accepts actions. */
function useIsNavigationReady(): boolean {
  const navigation = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(() => navigation.isReady());
  useEffect(() => navigation.addListener('ready', () => setIsReady(true)), [navigation]);
  return isReady;
}

/** Leaves only the tabs and `name`. As one action, a discard prompt defers all of it or none. */
function createResetAction(name: string, params?: object): CommonActions.Action {
  return CommonActions.reset({ index: 1, routes: [{ name: '(tabs)' }, { name, params }] });
}

/** Closes the screens above `name`, or opens it if it is not in the stack. */
function createRevealAction(name: string): CommonActions.Action {
  return CommonActions.navigate(name, undefined, { pop: true });
}
