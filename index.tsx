// First, because it installs the `URL` polyfill that joi needs when it is imported.
import { registerRootComponent, requireNativeModule } from 'expo';
import Constants from 'expo-constants';

import { MODULE_NAME, type SleepHomeModule } from './modules/sleep-home/sleep-home-module';
import { createIosPlatform } from './src/adapters/create-ios-platform';
import { iosNativeControls } from './src/adapters/ios-native-controls';
import { createRollbarErrorReporter } from './src/adapters/monitoring/rollbar-error-reporter';
import { App } from './src/App';
import { AppRuntime } from './src/services/app-runtime';

/** `extra` in app.config.ts, which validates these when the app is built. */
interface BuildSettings {
  appVersion: string;
  entitlementServerUrl: string;
  rollbarToken?: string;
}

const { appVersion, entitlementServerUrl, rollbarToken } = Constants.expoConfig
  ?.extra as BuildSettings;

const runtime = new AppRuntime(
  createIosPlatform({
    errorReporter: createRollbarErrorReporter({ accessToken: rollbarToken, appVersion }),
    nativeModule: requireNativeModule<SleepHomeModule>(MODULE_NAME),
    entitlementServerUrl,
  }),
);
void runtime.launch();

registerRootComponent(() => <App runtime={runtime} nativeControls={iosNativeControls} />);
