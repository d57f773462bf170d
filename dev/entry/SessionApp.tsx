import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { useStore } from 'zustand';

import { browserNativeControls } from './browser-native-controls';
import { BrowserDialogHost } from './BrowserDialogHost';
import type { DevSession } from './dev-session';
import { iosNativeControls } from '../../src/adapters/ios-native-controls';
import { App } from '../../src/App';

/** The app of the session's latest launch. */
export function SessionApp({ session }: { session: DevSession }): ReactNode {
  const runtime = useStore(session.store, (state) => state.runtime);
  const launchCount = useStore(session.store, (state) => state.launchCount);
  const isBrowser = Platform.OS === 'web';
  return (
    <>
      <App
        key={launchCount}
        runtime={runtime}
        nativeControls={isBrowser ? browserNativeControls : iosNativeControls}
      />
      {isBrowser && <BrowserDialogHost />}
    </>
  );
}
