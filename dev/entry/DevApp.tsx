import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { useStore } from 'zustand';

import { browserNativeControls } from './browser-native-controls';
import { BrowserDialogHost } from './BrowserDialogHost';
import { DevSession } from './dev-session';
import { PhoneFrame } from './PhoneFrame';
import { iosNativeControls } from '../../src/adapters/ios-native-controls';
import { App } from '../../src/App';

// Fast Refresh runs this module again, and a second session could not open the database.
const session = (globalThis.devSession ??= startSession());

function startSession(): DevSession {
  const newSession = new DevSession(globalThis.devSessionOptions);
  newSession.start();
  return newSession;
}

export function DevApp(): ReactNode {
  const runtime = useStore(session.store, (state) => state.runtime);
  const launchCount = useStore(session.store, (state) => state.launchCount);

  if (Platform.OS !== 'web')
    return <App key={launchCount} runtime={runtime} nativeControls={iosNativeControls} />;
  return (
    <PhoneFrame>
      <App key={launchCount} runtime={runtime} nativeControls={browserNativeControls} />
      <BrowserDialogHost />
    </PhoneFrame>
  );
}
