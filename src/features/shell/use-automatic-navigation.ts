import { useNavigationContainerRef, usePathname } from 'expo-router';
import {
  CommonActions,
  type NavigationState,
  type PartialState,
} from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { openExternalPath } from './external-links';
import { useServices } from '../../state/use-services';
import { useSettings } from '../../state/use-settings';

type Navigation = ReturnType<typeof useNavigationContainerRef>;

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
    if (isNightActive) replaceScreens(navigation, 'bedside');
    else if (endedNightId !== null) replaceScreens(navigation, 'night/[id]', { id: endedNightId });
  }, [canNavigate, isNightActive, endedNightId, navigation]);

  // Only the ringing screen has Stop, so it returns whenever another navigation hides it.
  useEffect(() => {
    if (canNavigate && isAlarmActive && pathname !== '/ringing') {
      revealScreen(navigation, 'ringing');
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
      if (isAlarmIdle()) revealScreen(navigation, 'bedside');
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

/** Leaves only the tabs and `name`. It is one action, so a discard prompt defers all of it. */
function replaceScreens(navigation: Navigation, name: string, params?: object): void {
  // The app's stack, which starts with the tabs, is inside Expo Router's one root route.
  const tabsRoute = navigation.getRootState().routes[0]?.state?.routes[0] ?? { name: '(tabs)' };
  const routes = [tabsRoute, { name, params }] as PartialState<NavigationState>['routes'];
  navigation.dispatch(CommonActions.reset({ index: 1, routes }));
}

/** Closes the screens above `name`, or opens it if it is not in the stack. */
function revealScreen(navigation: Navigation, name: string): void {
  navigation.dispatch(CommonActions.navigate(name, undefined, { pop: true }));
}
