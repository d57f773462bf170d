import { AppState, type AppStateStatus } from 'react-native';

import type { AppLifecycle } from '../../platform/app-lifecycle';

export const iosLifecycle: AppLifecycle = {
  isForeground: () => isForegroundState(AppState.currentState),
  subscribe: (listener) => {
    let isForeground = isForegroundState(AppState.currentState);
    const subscription = AppState.addEventListener('change', (state) => {
      if (isForegroundState(state) === isForeground) return;
      isForeground = !isForeground;
      listener(isForeground);
    });
    return () => subscription.remove();
  },
};

/** An `inactive` app is behind a prompt or Control Center, and keeps running. */
function isForegroundState(state: AppStateStatus): boolean {
  return state !== 'background';
}
