import type { ExpoConfig } from 'expo/config';
import Joi from 'joi';

import packageJson from './package.json';

/** AlarmKit's alert without a custom stop button needs iOS 26.1. */
const DEPLOYMENT_TARGET = '26.1';
const BACKGROUND_COLOR = '#070A14';

interface Environment {
  APP_BUNDLE_ID: string;
  APPLE_TEAM_ID: string;
  EXPO_PUBLIC_ENTITLEMENT_SERVER_URL: string;
  EXPO_PUBLIC_ROLLBAR_TOKEN?: string;
  EXPO_PUBLIC_USE_RN_FETCH?: string;
}

const settingSchema = Joi.string().trim().empty('');
const environmentSchema = Joi.object<Environment>({
  APP_BUNDLE_ID: settingSchema.pattern(/^[a-z0-9-]+(\.[a-z0-9-]+)+$/i, 'reverse DNS').required(),
  APPLE_TEAM_ID: settingSchema.alphanum().uppercase().length(10).required(),
  EXPO_PUBLIC_ENTITLEMENT_SERVER_URL: settingSchema.uri({ scheme: 'https' }).required(),
  EXPO_PUBLIC_ROLLBAR_TOKEN: settingSchema,
  // Rollbar sends `Content-Length` as a number, for which Expo's own `fetch` rejects every report.
  EXPO_PUBLIC_USE_RN_FETCH: Joi.when('EXPO_PUBLIC_ROLLBAR_TOKEN', {
    is: Joi.exist(),
    then: Joi.valid('1').required(),
  }),
}).unknown();

function readEnvironment(): Environment {
  const validation = environmentSchema.validate({ ...process.env }, { abortEarly: false });
  if (validation.error) throw new Error(`${validation.error.message}. See .env.example.`);
  return validation.value;
}

const environment = readEnvironment();

const USAGE_DESCRIPTIONS = {
  NSAlarmKitUsageDescription:
    'Sleep Home sets an alarm that rings even when your iPhone is muted or the app is closed.',
  NSHealthShareUsageDescription:
    'Sleep Home reads your sleep, heart rate, heart rate variability and wrist temperature to run your recipes and score your nights. They stay on your iPhone.',
  // App Store validation requires this key of every app that requests Health access.
  NSHealthUpdateUsageDescription:
    'Continuous tracking on your watch runs a workout session to measure your heart rate more often. No workout is saved.',
  NSHomeKitUsageDescription:
    'Sleep Home adjusts your bedroom lights, thermostat and fan as you sleep.',
  // Never shown. App Store validation requires it, since react-native-audio-api links a recorder.
  NSMicrophoneUsageDescription: 'Sleep Home only plays sounds. It never uses your microphone.',
  // The watch app's motion prompt reads its text from the iPhone app too.
  NSMotionUsageDescription:
    'Sleep Home uses wrist movement to estimate your sleep stage and to wake you in light sleep.',
};

/** docs/privacy.md lists the fields behind each type. */
const COLLECTED_DATA_TYPES = ['PurchaseHistory', 'DeviceID', 'CrashData', 'OtherDiagnosticData'];

/** Used by React Native and the Expo modules, which are linked statically. */
const API_REASONS = {
  UserDefaults: 'CA92.1',
  FileTimestamp: 'C617.1',
  SystemBootTime: '35F9.1',
  DiskSpace: 'E174.1',
};

const config: ExpoConfig = {
  name: 'Sleep Home',
  slug: 'sleep-home',
  version: packageJson.version,
  scheme: 'sleephome',
  platforms: ['ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: environment.APP_BUNDLE_ID,
    appleTeamId: environment.APPLE_TEAM_ID,
    deploymentTarget: DEPLOYMENT_TARGET,
    config: { usesNonExemptEncryption: false },
    entitlements: {
      'com.apple.developer.healthkit': true,
      'com.apple.developer.healthkit.background-delivery': true,
      'com.apple.developer.homekit': true,
      'com.apple.developer.usernotifications.time-sensitive': true,
      'com.apple.security.application-groups': [`group.${environment.APP_BUNDLE_ID}`],
    },
    infoPlist: { ...USAGE_DESCRIPTIONS, NSSupportsLiveActivities: true },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((type) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
        NSPrivacyCollectedDataTypeLinked: false,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
      })),
      NSPrivacyAccessedAPITypes: Object.entries(API_REASONS).map(([category, reason]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: [reason],
      })),
    },
  },
  plugins: [
    '@bacons/apple-targets',
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-notifications', { sounds: ['./assets/sounds/alarm.wav'] }],
    'expo-router',
    [
      'expo-splash-screen',
      { image: './assets/images/splash.png', imageWidth: 120, backgroundColor: BACKGROUND_COLOR },
    ],
    [
      'react-native-audio-api',
      { iosBackgroundMode: true, disableFFmpeg: true, disableStaticExternalLibs: true },
    ],
    './plugins/with-app-target-sources',
    './plugins/with-release-source-map',
    './plugins/with-storekit-configuration',
  ],
  extra: {
    appVersion: packageJson.version,
    entitlementServerUrl: environment.EXPO_PUBLIC_ENTITLEMENT_SERVER_URL,
    rollbarToken: environment.EXPO_PUBLIC_ROLLBAR_TOKEN,
  },
};

export default config;
