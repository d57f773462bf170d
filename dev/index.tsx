import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { lazy, Suspense } from 'react';

import { loadSkia } from './entry/load-skia';

// Skia's modules read the engine when they are imported, so the app is imported after it loads.
const DevApp = lazy(async () => {
  await loadSkia();
  return { default: (await import('./entry/DevApp')).DevApp };
});

registerRootComponent(() => (
  <Suspense>
    <DevApp />
  </Suspense>
));
